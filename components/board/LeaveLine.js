import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import Glyph from '../ui/Glyph';
import { FONT, RADIUS, SPACE } from '../ui/theme';

/** When to leave, on the soft accent, or on grey with its mark when it does not rest on fresh live data. */
export default function LeaveLine({ leave: { text, mark } }) {
    const { colors } = useTheme();

    return (
        <View
            testID="leave"
            accessible
            style={[styles.pill, { backgroundColor: mark ? colors.mutedSurface : colors.softAccent }]}
        >
            <Glyph name="walk" color={colors.text} size={20} />
            <View style={styles.words}>
                <Text variant="titleMedium" style={styles.text}>
                    {text}
                </Text>
                {mark && <Text variant="bodySmall">{mark}</Text>}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    pill: {
        minHeight: 40,
        paddingHorizontal: SPACE.sm,
        borderRadius: RADIUS.badge + SPACE.xs,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACE.xs,
    },
    words: {
        flexShrink: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        justifyContent: 'center',
        columnGap: SPACE.sm,
    },
    text: { fontFamily: FONT.heavy, textAlign: 'center' },
});
