import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { selectStop, useSavedStops } from '../../lib/state/savedStops';
import { useStopHints } from '../../lib/state/stopHints';
import { savedLineName, stopTitle } from '../../lib/stops/savedStop';
import { detailLine, t } from '../../lib/text';
import { splitLineName } from '../../lib/timetable/names';
import ListRow from '../ui/ListRow';
import PillButton from '../ui/PillButton';
import { SPACE } from '../ui/theme';

/** The saved stops as a list, left of the board on a tablet. */
export default function StopPane({ selected }) {
    const { navigate } = useNavigation();
    const stops = useSavedStops();
    const hints = useStopHints(stops);

    return (
        <ScrollView style={styles.pane} contentContainerStyle={styles.list}>
            <Text variant="titleLarge" style={styles.heading}>
                {t('board.savedStops')}
            </Text>
            {stops.map((stop, index) => (
                <ListRow
                    key={stop.id}
                    title={stopTitle(stop)}
                    detail={detailLine(
                        ...stop.lineIds.map(id => splitLineName(savedLineName(stop, id)).badge),
                        hints[index],
                    )}
                    selected={stop.id === selected.id}
                    aria-current={stop.id === selected.id}
                    onPress={() => selectStop(stop.id)}
                />
            ))}
            <PillButton tone="outline" icon="plus" label={t('saved.add')} onPress={() => navigate('FindStop')} />
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    pane: { flexGrow: 0, flexShrink: 0, width: '32%', maxWidth: 340 },
    list: { padding: SPACE.lg, paddingRight: SPACE.xs, gap: SPACE.sm },
    heading: { paddingVertical: SPACE.md },
});
