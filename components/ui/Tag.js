import { StyleSheet, Text, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { FONT } from './theme';
import useScreenSize from './useScreenSize';

const DEFAULT_SIZE = 12;

/**
 * A status word on a colour. `tone` is 'live', 'neutral', 'idle' or 'warning'.
 * `size` fixes the font size; without it the tag follows the user's text size.
 */
export default function Tag({ label, tone = 'neutral', size, style }) {
    const { colors } = useTheme();
    const { textScale } = useScreenSize();
    const fontSize = size ?? DEFAULT_SIZE * textScale;
    const [backgroundColor, color] = {
        live: [colors.liveSurface, colors.live],
        neutral: [colors.mutedSurface, colors.mutedText],
        idle: [colors.idleSurface, colors.idle],
        warning: [colors.warningSurface, colors.warning],
    }[tone];

    return (
        <View style={[{ backgroundColor, borderRadius: fontSize * 0.55, paddingHorizontal: fontSize * 0.6 }, style]}>
            <Text allowFontScaling={false} style={[styles.label, { color, fontSize, lineHeight: fontSize * 1.75 }]}>
                {label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    label: { fontFamily: FONT.heavy },
});
