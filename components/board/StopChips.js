import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { selectStop, useSavedStops } from '../../lib/state/savedStops';
import { stopTitle } from '../../lib/stops/savedStop';
import { t } from '../../lib/text';
import { emWidth } from '../../lib/text/fitText';
import Glyph from '../ui/Glyph';
import Tappable from '../ui/Tappable';
import { RADIUS, SPACE, TOUCH_TARGET } from '../ui/theme';
import useScreenSize from '../ui/useScreenSize';

const CHIP_HEIGHT = TOUCH_TARGET;
const LABEL_SIZE = 14;
// Chips share the strip until they would be narrower than this. Then it scrolls.
const NARROWEST = 84;

const widthWanted = (stop, textScale) => emWidth(stopTitle(stop)) * LABEL_SIZE * textScale + 2 * SPACE.md;

/** The most that one chip may take of `room`. Those that want less leave the rest to the others. */
function fairShare(wanted, room) {
    const narrow = wanted.filter(width => width <= room / wanted.length);
    if (narrow.length === 0 || narrow.length === wanted.length) return room / wanted.length;

    const left = narrow.reduce((rest, width) => rest - width, room);
    return fairShare(
        wanted.filter(width => !narrow.includes(width)),
        left,
    );
}

function Chip({ stop, current, maxWidth, roomy, onLayout }) {
    const { colors } = useTheme();
    const look = {
        maxWidth,
        paddingHorizontal: roomy ? SPACE.md : SPACE.sm,
        backgroundColor: current ? colors.accent : colors.mutedSurface,
    };

    return (
        <Tappable
            aria-current={current}
            accessibilityState={{ selected: current }}
            style={[styles.chip, look]}
            onLayout={onLayout}
            onPress={() => selectStop(stop.id)}
        >
            <Text
                variant={roomy ? 'labelLarge' : 'labelMedium'}
                numberOfLines={2}
                style={{ color: current ? colors.onAccent : colors.text }}
            >
                {stopTitle(stop)}
            </Text>
        </Tappable>
    );
}

/** One chip for each saved stop, with the selected one in view, and a button to add another. */
export default function StopChips({ selected, width }) {
    const { colors } = useTheme();
    const { textScale } = useScreenSize();
    const { navigate } = useNavigation();
    const stops = useSavedStops();
    const strip = useRef(null);
    const [widths, setWidths] = useState({});

    const room = width - CHIP_HEIGHT;
    const wanted = stops.map(stop => widthWanted(stop, textScale));
    const maxWidth = Math.max(NARROWEST * textScale, fairShare(wanted, room - stops.length * SPACE.sm));
    const before = stops
        .slice(0, stops.indexOf(selected))
        .reduce((sum, { id }) => sum + (widths[id] ?? 0) + SPACE.sm, 0);
    const centred = Math.max(0, before + ((widths[selected.id] ?? 0) - room) / 2);
    const measure = id => event => {
        const chipWidth = event.nativeEvent.layout.width;
        setWidths(known => ({ ...known, [id]: chipWidth }));
    };

    useEffect(() => {
        strip.current.scrollTo({ x: centred, animated: false });
    }, [centred]);

    return (
        <View style={styles.row}>
            <ScrollView
                ref={strip}
                horizontal
                showsHorizontalScrollIndicator={false}
                style={styles.strip}
                contentContainerStyle={styles.chips}
            >
                {stops.map((stop, index) => (
                    <Chip
                        key={stop.id}
                        stop={stop}
                        current={stop === selected}
                        maxWidth={maxWidth}
                        roomy={wanted[index] <= maxWidth}
                        onLayout={measure(stop.id)}
                    />
                ))}
            </ScrollView>
            <Tappable
                aria-label={t('saved.add')}
                style={[styles.chip, styles.add, { backgroundColor: colors.mutedSurface }]}
                onPress={() => navigate('FindStop')}
            >
                <Glyph name="plus" color={colors.text} size={20} />
            </Tappable>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACE.sm, paddingBottom: SPACE.md },
    strip: { flexGrow: 0, flexShrink: 1 },
    chips: { gap: SPACE.sm },
    chip: {
        minWidth: CHIP_HEIGHT,
        minHeight: CHIP_HEIGHT,
        borderRadius: RADIUS.badge + SPACE.xs,
        justifyContent: 'center',
    },
    add: { alignItems: 'center' },
});
