import { StyleSheet, Text, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { textColorOn } from '../../lib/lineColors';
import { t } from '../../lib/text';
import { splitLineName } from '../../lib/timetable/names';
import Glyph from '../ui/Glyph';
import { FONT, RADIUS, SPACE } from '../ui/theme';

export const MARKER_WIDTH = 96;
/** What of a map a marker covers, with a usual line name. */
export const MARKER_PATCH = { width: 60, height: 32, dx: 0, dy: 0 };

/** Solid for a bus that is tracked, and dashed, with a clock, for one whose place is a guess. */
export function BusChip({ reported, ink, label, arrow }) {
    const { colors } = useTheme();
    const color = reported ? textColorOn(ink) : colors.text;
    const look = reported
        ? { backgroundColor: ink, borderColor: ink }
        : { backgroundColor: colors.land, borderColor: ink, borderStyle: 'dashed' };

    return (
        <View style={[styles.chip, look]}>
            <Glyph name={reported ? 'bus' : 'clock-outline'} color={color} size={14} />
            <Text allowFontScaling={false} numberOfLines={1} style={[styles.name, { color }]}>
                {label}
            </Text>
            {arrow && <Glyph name={arrow} color={color} size={12} />}
        </View>
    );
}

/** A bus on a map or schematic. Stale data turns it grey, as it does the board's LIVE tags. */
export default function BusMarker({ bus, line, focused }) {
    const { colors } = useTheme();
    const words = { line: line.shortName, headsign: bus.headsign };
    const ring = { backgroundColor: colors.land, borderColor: colors.text };

    return (
        <View
            accessible
            role="img"
            aria-label={[
                t(!bus.estimated ? 'route.busReported' : 'route.busEstimated', words),
                bus.others > 0 && t('route.othersHere', { count: bus.others }),
            ]
                .filter(Boolean)
                .join(', ')}
            testID={focused ? 'focused-bus' : 'bus'}
            style={[styles.marker, { backgroundColor: colors.land }, focused && [styles.focused, ring]]}
        >
            <BusChip
                reported={!bus.estimated}
                ink={bus.muted ? colors.idle : line.ink}
                label={[splitLineName(line.shortName).badge, bus.others > 0 && `+${bus.others}`]
                    .filter(Boolean)
                    .join(' ')}
                arrow={bus.upward && 'arrow-up-thick'}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    marker: { maxWidth: MARKER_WIDTH, padding: 1, borderRadius: RADIUS.pill },
    focused: { padding: 2, borderWidth: 3 },
    chip: {
        height: 26,
        paddingHorizontal: SPACE.xs + 1,
        borderRadius: RADIUS.pill,
        borderWidth: 2,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 2,
    },
    name: { flexShrink: 1, fontFamily: FONT.heavy, fontSize: 13 },
});
