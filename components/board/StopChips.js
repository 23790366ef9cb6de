import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { useStopHints } from '../../lib/state/stopHints';
import { chipLabels } from '../../lib/stops/tellApart';
import { t } from '../../lib/text';
import Glyph from '../ui/Glyph';
import Tappable from '../ui/Tappable';
import { RADIUS, SPACE, TOUCH_TARGET } from '../ui/theme';
import useScreenSize from '../ui/useScreenSize';

const WIDEST = 190;

function Chip({ lines, current, ...props }) {
    const { colors } = useTheme();
    const { textScale } = useScreenSize();
    const look = { maxWidth: WIDEST * textScale, backgroundColor: current ? colors.accent : colors.mutedSurface };

    return (
        <Tappable
            aria-current={current}
            accessibilityState={{ selected: current }}
            style={[styles.chip, look]}
            {...props}
        >
            {lines.map((line, index) => (
                <Text
                    key={index}
                    variant={lines.length > 1 ? 'labelMedium' : 'labelLarge'}
                    numberOfLines={1}
                    style={{ color: current ? colors.onAccent : colors.text }}
                >
                    {line}
                </Text>
            ))}
        </Tappable>
    );
}

/** One chip for each stop, with the selected one in view, and with `onAdd`, a button to add another. */
export default function StopChips({ stops, selectedId, onSelect, onAdd, style }) {
    const { colors } = useTheme();
    const labels = chipLabels(stops, useStopHints(stops));
    const strip = useRef(null);
    const [widths, setWidths] = useState(new Map());
    const [room, setRoom] = useState(0);

    const place = stops.findIndex(stop => stop.id === selectedId);
    const before = stops
        .slice(0, Math.max(0, place))
        .reduce((sum, { id }) => sum + (widths.get(id) ?? 0) + SPACE.sm, 0);
    const centred = Math.max(0, before + ((widths.get(selectedId) ?? 0) - room) / 2);
    const measure = id => event => {
        const { width } = event.nativeEvent.layout;
        setWidths(known => new Map(known).set(id, width));
    };

    useEffect(() => {
        strip.current.scrollTo({ x: centred, animated: false });
    }, [centred]);

    return (
        <View style={[styles.row, style]}>
            <ScrollView
                ref={strip}
                horizontal
                showsHorizontalScrollIndicator={false}
                style={styles.strip}
                contentContainerStyle={styles.chips}
                onLayout={event => setRoom(event.nativeEvent.layout.width)}
            >
                {stops.map((stop, index) => (
                    <Chip
                        key={stop.id}
                        testID="stop-chip"
                        lines={labels[index]}
                        current={stop.id === selectedId}
                        onLayout={measure(stop.id)}
                        onPress={() => onSelect(stop.id)}
                    />
                ))}
            </ScrollView>
            {onAdd && (
                <Tappable
                    aria-label={t('saved.add')}
                    style={[styles.chip, styles.add, { backgroundColor: colors.mutedSurface }]}
                    onPress={onAdd}
                >
                    <Glyph name="plus" color={colors.text} size={20} />
                </Tappable>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACE.sm },
    strip: { flexGrow: 0, flexShrink: 1 },
    chips: { gap: SPACE.sm },
    chip: {
        minWidth: TOUCH_TARGET,
        minHeight: TOUCH_TARGET,
        paddingHorizontal: SPACE.md,
        borderRadius: RADIUS.badge + SPACE.xs,
        justifyContent: 'center',
    },
    add: { alignItems: 'center' },
});
