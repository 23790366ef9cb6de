import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import Glyph from './Glyph';
import Tappable from './Tappable';
import { RADIUS, SPACE, TOUCH_TARGET } from './theme';

/**
 * A rounded, tappable row of a list. `children` go under the title and detail. Paper's List.Item has no room for them, and
 * as a checkbox it ignores the space bar.
 */
export default function ListRow({ icon, title, detail, selected = false, trailing, children, style, ...props }) {
    const { colors } = useTheme();
    const backgroundColor = selected ? colors.softAccent : colors.mutedSurface;

    return (
        <Tappable style={[styles.row, { backgroundColor }, style]} {...props}>
            {icon && <Glyph name={icon} color={colors.text} />}
            <View style={styles.body}>
                {title ? <Text variant="titleMedium">{title}</Text> : null}
                {detail ? (
                    <Text variant="bodyMedium" style={{ color: selected ? colors.text : colors.mutedText }}>
                        {detail}
                    </Text>
                ) : null}
                {children}
            </View>
            {trailing}
        </Tappable>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: TOUCH_TARGET + SPACE.sm,
        paddingHorizontal: SPACE.lg,
        paddingVertical: SPACE.md,
        borderRadius: RADIUS.row,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.md,
    },
    body: { flex: 1, gap: SPACE.xs },
});
