import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { t } from '../../lib/text';
import Glyph from '../ui/Glyph';
import PillButton from '../ui/PillButton';
import Sheet from '../ui/Sheet';
import Tappable from '../ui/Tappable';
import { FONT, RADIUS, SPACE, TOUCH_TARGET } from '../ui/theme';
import useScreenSize from '../ui/useScreenSize';

// The banner does not scroll, so at a larger text size it leaves its detail to the tap.
const DETAIL_UP_TO_SCALE = 1.5;
const ICONS = {
    offline: 'wifi-off',
    clock: 'clock-alert-outline',
    expired: 'calendar-alert',
    stopLost: 'map-marker-question-outline',
};

function Banner({ banner, style }) {
    const { textScale } = useScreenSize();
    const { colors } = useTheme();
    const [explaining, setExplaining] = useState(false);
    const close = () => setExplaining(false);
    const ink = { color: colors.warning };

    return (
        <View aria-live="polite" style={style}>
            <Tappable
                testID="data-banner"
                accessibilityHint={t('banner.hint')}
                style={[styles.banner, { backgroundColor: colors.warningSurface }]}
                onPress={() => setExplaining(true)}
            >
                <Glyph name={ICONS[banner.kind] ?? 'alert-outline'} color={colors.warning} size={20} />
                <View style={styles.words}>
                    <Text variant="titleSmall" style={[styles.title, ink]}>
                        {banner.title}
                    </Text>
                    {textScale <= DETAIL_UP_TO_SCALE && (
                        <Text variant="bodySmall" style={ink}>
                            {banner.detail}
                        </Text>
                    )}
                </View>
                <Glyph name="chevron-right" color={colors.warning} />
            </Tappable>
            {explaining && (
                <Sheet title={banner.title} onDismiss={close}>
                    <Text variant="titleMedium">{banner.detail}</Text>
                    <Text variant="bodyLarge">{banner.explanation}</Text>
                    <PillButton label={t('common.close')} onPress={close} />
                </Sheet>
            )}
        </View>
    );
}

/** Says what is wrong with a board's data, and explains more on a tap. Nothing when `banner` is null. */
export default function DataBanner(props) {
    return props.banner ? <Banner {...props} /> : null;
}

const styles = StyleSheet.create({
    banner: {
        minHeight: TOUCH_TARGET,
        paddingLeft: SPACE.md,
        paddingRight: SPACE.sm,
        paddingVertical: SPACE.xs,
        borderRadius: RADIUS.badge + SPACE.xs,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.sm,
    },
    words: { flex: 1 },
    title: { fontFamily: FONT.heavy },
});
