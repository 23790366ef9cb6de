import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { fitText } from '../../lib/text/fitText';
import { SPACE, TOUCH_TARGET } from './theme';
import useScreenSize from './useScreenSize';

const TITLE = { size: 22, least: 16, height: 46 };

/** The width between a header's buttons, as it would be at the default text size. */
export function useTitleWidth() {
    const { width, textScale } = useScreenSize();
    return (width - 2 * (SPACE.lg + TOUCH_TARGET + SPACE.sm)) / textScale;
}

/** A centred heavy title between two round buttons. A long one is smaller, to keep to two lines. */
export default function ScreenHeader({ title, subtitle, left, right }) {
    const { colors, fonts } = useTheme();
    const share = Math.max(TITLE.least, fitText(title, { ...TITLE, width: useTitleWidth() }).fontSize) / TITLE.size;
    const type = { fontSize: fonts.titleLarge.fontSize * share, lineHeight: fonts.titleLarge.lineHeight * share };

    return (
        <View style={styles.header}>
            <View style={styles.side}>{left}</View>
            <View style={styles.titles}>
                <Text
                    variant="titleLarge"
                    role="heading"
                    aria-level={1}
                    numberOfLines={3}
                    style={[styles.centred, type]}
                >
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
    header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.sm },
    side: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
    titles: { flex: 1 },
    centred: { textAlign: 'center' },
});
