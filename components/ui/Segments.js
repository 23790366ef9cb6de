import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import Glyph from './Glyph';
import Tappable from './Tappable';
import { RADIUS, SPACE, TOUCH_TARGET } from './theme';
import useScreenSize from './useScreenSize';

const NARROWEST = 84;

/** Segmented buttons for `choices` of `{ value, label }`. Unlike Paper's, they tell a browser which one is chosen. */
export default function Segments({ choices, value, onChange }) {
    const { textScale } = useScreenSize();
    const { colors } = useTheme();

    return (
        <View style={[styles.segments, { borderColor: colors.outline }]}>
            {choices.map(choice => {
                const chosen = choice.value === value;

                return (
                    <Tappable
                        key={choice.value}
                        aria-pressed={chosen}
                        accessibilityState={{ selected: chosen }}
                        style={[
                            styles.segment,
                            { flexBasis: NARROWEST * textScale },
                            chosen && { backgroundColor: colors.softAccent },
                        ]}
                        onPress={() => onChange(choice.value)}
                    >
                        {chosen && <Glyph name="check" color={colors.text} size={18} />}
                        <Text variant="labelLarge" style={styles.label}>
                            {choice.label}
                        </Text>
                    </Tappable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    segments: { flexDirection: 'row', flexWrap: 'wrap', borderWidth: 1, borderRadius: RADIUS.card },
    label: { flexShrink: 1, textAlign: 'center' },
    segment: {
        flexGrow: 1,
        minHeight: TOUCH_TARGET,
        paddingHorizontal: SPACE.sm,
        borderRadius: RADIUS.card,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACE.xs,
    },
});
