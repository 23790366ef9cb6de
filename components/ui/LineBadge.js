import { useMemo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { textColorOn, toned } from '../../lib/lineColors';
import { splitLineName } from '../../lib/timetable/names';
import Glyph from './Glyph';
import { FONT } from './theme';
import useScreenSize from './useScreenSize';

/**
 * A line's name on its colour. `size` is the font size at the default text size. Of a long name it has only the
 * number, or a bus, unless `whole`. A `wide` badge has room for three characters, so that what follows it lines up.
 */
export default function LineBadge({ line, size = 14, wide = false, whole = false, style }) {
    const { colors } = useTheme();
    const fontSize = size * useScreenSize().textScale;
    const fill = useMemo(() => toned(line.color), [line.color]);
    const color = useMemo(() => textColorOn(fill), [fill]);
    const name = whole ? line.shortName : splitLineName(line.shortName).badge;
    const shape = {
        minWidth: fontSize * (wide ? 3.375 : 2),
        paddingHorizontal: fontSize * 0.5,
        paddingVertical: fontSize * 0.25,
        borderRadius: fontSize * 0.6,
    };

    return (
        <View style={[styles.badge, shape, { backgroundColor: fill, borderColor: colors.hairline }, style]}>
            {name ? (
                <Text allowFontScaling={false} style={[styles.name, { color, fontSize, lineHeight: fontSize * 1.25 }]}>
                    {name}
                </Text>
            ) : (
                <Glyph name="bus" color={color} size={fontSize * 1.25} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    badge: { maxWidth: '100%', alignItems: 'center', borderWidth: StyleSheet.hairlineWidth },
    name: { fontFamily: FONT.heavy, textAlign: 'center' },
});
