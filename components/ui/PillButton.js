import { StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import Glyph from './Glyph';
import Tappable from './Tappable';
import { FONT, RADIUS, SPACE, TOUCH_TARGET } from './theme';

/** `tone` is 'strong' for a screen's main action, 'soft' or 'outline'. Unlike Paper's button, its label wraps. */
export default function PillButton({ label, icon, tone = 'soft', style, ...props }) {
    const { colors } = useTheme();
    const [backgroundColor, color, borderColor = backgroundColor] = {
        strong: [colors.accent, colors.onAccent],
        soft: [colors.softAccent, colors.text],
        outline: ['transparent', colors.text, colors.outline],
    }[tone];

    return (
        <Tappable style={[styles.button, { backgroundColor, borderColor }, style]} {...props}>
            {icon && <Glyph name={icon} color={color} size={20} />}
            <Text variant="titleMedium" style={[styles.label, { color }]}>
                {label}
            </Text>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: TOUCH_TARGET,
        paddingHorizontal: SPACE.xl,
        paddingVertical: SPACE.sm,
        borderRadius: RADIUS.card,
        borderWidth: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACE.sm,
    },
    label: { flexShrink: 1, fontFamily: FONT.heavy, textAlign: 'center' },
});
