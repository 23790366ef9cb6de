import { StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { t } from '../../lib/text';
import Glyph from '../ui/Glyph';
import Tag from '../ui/Tag';
import Tappable from '../ui/Tappable';
import { RADIUS, SPACE } from '../ui/theme';

/** The first of `alerts` on one line, with a count of the rest. */
export default function AlertLine({ alerts, onPress }) {
    const { colors } = useTheme();

    return (
        <Tappable
            testID="alert-line"
            accessibilityHint={t('alert.hint')}
            style={[styles.line, { borderColor: colors.warning }]}
            onPress={onPress}
        >
            <Glyph name="bullhorn-outline" color={colors.warning} size={20} />
            <Text variant="labelLarge" numberOfLines={1} style={styles.title}>
                {alerts[0].title}
            </Text>
            {alerts.length > 1 && <Tag tone="warning" label={t('alert.more', { count: alerts.length - 1 })} />}
            <Glyph name="chevron-right" color={colors.warning} />
        </Tappable>
    );
}

const styles = StyleSheet.create({
    line: {
        minHeight: 44,
        paddingLeft: SPACE.md,
        paddingRight: SPACE.sm,
        borderWidth: StyleSheet.hairlineWidth,
        borderRadius: RADIUS.badge + SPACE.xs,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.sm,
    },
    title: { flex: 1 },
});
