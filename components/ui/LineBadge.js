import { useMemo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { textColorOn } from '../../lib/lineColors';
import { FONT } from './theme';
import useScreenSize from './useScreenSize';

/**
 * A line's name on its colour. `size` is the font size at the default text size. A long name wraps. A `wide` badge has
 * room for three characters, so that what follows it lines up down a list.
 */
export default function LineBadge({ line, size = 14, wide = false, style }) {
    const { colors } = useTheme();
    const fontSize = size * useScreenSize().textScale;
    const color = useMemo(() => textColorOn(line.color), [line.color]);
    const shape = {
        minWidth: fontSize * (wide ? 3.375 : 2),
        paddingHorizontal: fontSize * 0.5,
        paddingVertical: fontSize * 0.25,
        borderRadius: fontSize * 0.6,
    };

    return (
        <View style={[styles.badge, shape, { backgroundColor: line.color, borderColor: colors.hairline }, style]}>
            <Text allowFontScaling={false} style={[styles.name, { color, fontSize, lineHeight: fontSize * 1.25 }]}>
                {line.shortName}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: { maxWidth: '100%', borderWidth: StyleSheet.hairlineWidth },
    name: { fontFamily: FONT.heavy, textAlign: 'center' },
});
