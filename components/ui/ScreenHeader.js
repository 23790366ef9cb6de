import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { SPACE, TOUCH_TARGET } from './theme';

/** A centred heavy title between two round buttons. */
export default function ScreenHeader({ title, subtitle, left, right }) {
    const { colors } = useTheme();

    return (
        <View style={styles.header}>
            <View style={styles.side}>{left}</View>
            <View style={styles.titles}>
                <Text variant="titleLarge" role="heading" aria-level={1} numberOfLines={3} style={styles.centred}>
                    {title}
                </Text>
                {subtitle ? (
                    <Text variant="bodyMedium" style={[styles.centred, { color: colors.mutedText }]}>
                        {subtitle}
                    </Text>
                ) : null}
            </View>
            <View style={styles.side}>{right}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.md },
    side: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
    titles: { flex: 1 },
    centred: { textAlign: 'center' },
});
