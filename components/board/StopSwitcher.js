import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { selectStop, useSavedStops } from '../../lib/state/savedStops';
import { savedLineName, stopTitle } from '../../lib/stops/savedStop';
import { t } from '../../lib/text';
import Glyph from '../ui/Glyph';
import ListRow from '../ui/ListRow';
import PillButton from '../ui/PillButton';
import Tappable from '../ui/Tappable';
import { RADIUS, SPACE, TOUCH_TARGET } from '../ui/theme';

/** One chip for each saved stop, and one to add another. */
export function StopChips({ selected }) {
    const { colors } = useTheme();
    const { navigate } = useNavigation();
    const stops = useSavedStops();

    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.strip}
            contentContainerStyle={styles.chips}
        >
            {stops.map(stop => {
                const current = stop.id === selected.id;
                return (
                    <Tappable
                        key={stop.id}
                        aria-current={current}
                        accessibilityState={{ selected: current }}
                        style={[styles.chip, { backgroundColor: current ? colors.accent : colors.mutedSurface }]}
                        onPress={() => selectStop(stop.id)}
                    >
                        <Text
                            variant="labelLarge"
                            numberOfLines={1}
                            style={{ color: current ? colors.onAccent : colors.text }}
                        >
                            {stopTitle(stop)}
                        </Text>
                    </Tappable>
                );
            })}
            <Tappable
                aria-label={t('saved.add')}
                style={[styles.chip, { backgroundColor: colors.mutedSurface }]}
                onPress={() => navigate('FindStop')}
            >
                <Glyph name="plus" color={colors.text} size={20} />
            </Tappable>
        </ScrollView>
    );
}

/** The same choice as a list, left of the board on a tablet. */
export function StopPane({ selected }) {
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
    strip: { flexGrow: 0, flexShrink: 0 },
    chips: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
    chip: {
        minHeight: TOUCH_TARGET - SPACE.xs,
        maxWidth: 240,
        paddingHorizontal: SPACE.lg,
        borderRadius: RADIUS.badge + SPACE.xs,
        justifyContent: 'center',
    },
    pane: { flexGrow: 0, flexShrink: 0, width: '32%', maxWidth: 340 },
    list: { padding: SPACE.lg, paddingRight: SPACE.xs, gap: SPACE.sm },
    heading: { paddingVertical: SPACE.md },
});
