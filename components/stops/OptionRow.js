import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import Glyph from '../ui/Glyph';
import Tappable from '../ui/Tappable';
import { RADIUS, SPACE, TOUCH_TARGET } from '../ui/theme';

const ICONS = {
    button: () => 'chevron-right',
    checkbox: checked => (checked ? 'checkbox-marked' : 'checkbox-blank-outline'),
    radio: checked => (checked ? 'radiobox-marked' : 'radiobox-blank'),
};

/** A rounded row around any content, which acts as a button, a checkbox or a radio button. */
export default function OptionRow({ role = 'button', checked, children, ...props }) {
    const { colors } = useTheme();
    const backgroundColor = checked ? colors.softAccent : colors.mutedSurface;

    return (
        <Tappable role={role} aria-checked={checked} style={[styles.row, { backgroundColor }]} {...props}>
            <View style={styles.content}>{children}</View>
            <Glyph name={ICONS[role](checked)} color={checked ? colors.accent : colors.mutedText} />
        </Tappable>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: TOUCH_TARGET,
        paddingHorizontal: SPACE.lg,
        paddingVertical: SPACE.md,
        borderRadius: RADIUS.row,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.md,
    },
    content: { flex: 1 },
});
