import { StyleSheet } from 'react-native';
import { Surface, Text, useTheme } from 'react-native-paper';

import { FONT, RADIUS, SPACE } from './theme';

/** The outlined rounded card, with an optional heading. */
export default function Panel({ title, style, children, ...props }) {
    const { colors } = useTheme();

    return (
        <Surface mode="flat" style={[styles.panel, { borderColor: colors.outline }, style]} {...props}>
            {title && (
                <Text variant="titleMedium" role="heading" aria-level={2} style={styles.title}>
                    {title}
                </Text>
            )}
            {children}
        </Surface>
    );
}

const styles = StyleSheet.create({
    panel: { borderWidth: StyleSheet.hairlineWidth, borderRadius: RADIUS.card, padding: SPACE.lg, gap: SPACE.md },
    title: { fontFamily: FONT.heavy },
});
