import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { t } from '../../lib/text';
import Glyph from './Glyph';
import RoundButton from './RoundButton';
import { RADIUS, SPACE, TOUCH_TARGET } from './theme';

/** A pill-shaped field, with a button that clears it. */
export default function TextField({ label, icon, value, onChangeText, style, ...props }) {
    const { colors, fonts } = useTheme();
    const { fontFamily, fontSize } = fonts.bodyLarge;
    const look = { fontFamily, fontSize, color: colors.text, borderColor: colors.outline, outlineColor: colors.accent };

    return (
        <View style={[styles.field, style]}>
            <TextInput
                aria-label={label}
                value={value}
                onChangeText={onChangeText}
                placeholderTextColor={colors.mutedText}
                style={[styles.input, look, value !== '' && styles.clearable]}
                {...props}
            />
            <View style={styles.icon}>
                <Glyph name={icon} color={colors.mutedText} />
            </View>
            {value !== '' && (
                <RoundButton
                    plain
                    icon="close"
                    label={t('find.clear')}
                    style={styles.clear}
                    onPress={() => onChangeText('')}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { justifyContent: 'center' },
    input: {
        minHeight: TOUCH_TARGET + SPACE.xs,
        paddingLeft: TOUCH_TARGET,
        paddingRight: SPACE.md,
        borderWidth: 1,
        borderRadius: RADIUS.card,
    },
    clearable: { paddingRight: TOUCH_TARGET },
    icon: { position: 'absolute', left: SPACE.lg, pointerEvents: 'none' },
    clear: { position: 'absolute', right: SPACE.xs },
});
