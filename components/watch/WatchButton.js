import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import Glyph from '../ui/Glyph';
import Tappable from '../ui/Tappable';
import { RADIUS, SPACE, TOUCH_TARGET } from '../ui/theme';

/** A pill narrow enough for a watch. `strong` marks the main action. With `checked` it is a checkbox. */
export default function WatchButton({ label, detail, checked, strong = checked, ...props }) {
    const { colors } = useTheme();
    const checkbox = checked !== undefined;
    const align = !checkbox && styles.centred;

    return (
        <Tappable
            role={checkbox ? 'checkbox' : 'button'}
            aria-checked={checked}
            style={[styles.button, { backgroundColor: strong ? colors.softAccent : colors.mutedSurface }]}
            {...props}
        >
            {checkbox && (
                <Glyph name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'} color={colors.text} size={20} />
            )}
            <View style={styles.words}>
                {label ? (
                    <Text variant="titleSmall" style={align}>
                        {label}
                    </Text>
                ) : null}
                {detail ? (
                    <Text variant="bodySmall" numberOfLines={3} style={align}>
                        {detail}
                    </Text>
                ) : null}
            </View>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: TOUCH_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.sm,
        paddingHorizontal: SPACE.md,
        paddingVertical: SPACE.sm,
        borderRadius: RADIUS.card,
    },
    words: { flex: 1 },
    centred: { textAlign: 'center' },
});
