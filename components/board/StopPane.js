import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { selectStop, useSavedStops } from '../../lib/state/savedStops';
import { savedLineName, stopTitle } from '../../lib/stops/savedStop';
import { t } from '../../lib/text';
import ListRow from '../ui/ListRow';
import PillButton from '../ui/PillButton';
import { SPACE } from '../ui/theme';

/** The saved stops as a list, left of the board on a tablet. */
export default function StopPane({ selected }) {
    const { navigate } = useNavigation();
    const stops = useSavedStops();

    return (
        <ScrollView style={styles.pane} contentContainerStyle={styles.list}>
            <Text variant="titleLarge" style={styles.heading}>
                {t('board.savedStops')}
            </Text>
            {stops.map(stop => (
                <ListRow
                    key={stop.id}
                    title={stopTitle(stop)}
                    detail={stop.lineIds.map(id => savedLineName(stop, id)).join(' · ')}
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
