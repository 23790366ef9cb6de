import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { LABEL, MARK_RADIUS } from '../../lib/map/marks';
import { t } from '../../lib/text';
import Glyph from '../ui/Glyph';
import { FONT, RADIUS, SPACE } from '../ui/theme';

const ALIGN = { left: 'flex-end', centre: 'center', right: 'flex-start' };

export function MarkLabel({ mark: { kind, label } }) {
    const { colors } = useTheme();
    const type = {
        fontSize: (LABEL.fontSize * label.height) / LABEL.height,
        lineHeight: label.height,
        fontFamily: { place: FONT.medium, stop: FONT.regular, focus: FONT.heavy }[kind],
        color: kind === 'place' ? colors.mutedText : colors.text,
        backgroundColor: kind === 'place' ? undefined : colors.land,
    };

    return (
        <View aria-hidden style={{ width: label.width, alignItems: ALIGN[label.side] }}>
            <Text allowFontScaling={false} numberOfLines={1} style={[styles.name, type]}>
                {label.text}
            </Text>
        </View>
    );
}

/** The dot for a 'stop', the 'focus' stop or the 'user'. */
export const MarkDot = memo(function MarkDot({ kind }) {
    const { colors } = useTheme();
    if (kind === 'user') {
        const fill = { backgroundColor: colors.live, borderColor: colors.liveSurface };
        return <View accessible role="img" aria-label={t('map.you')} style={[styles.dot, styles.user, fill]} />;
    }

    const across = 2 * MARK_RADIUS[kind];
    const [backgroundColor, borderColor] = kind === 'focus' ? [colors.accent, colors.land] : [colors.land, colors.text];

    return (
        <View style={[styles.dot, { width: across, height: across, backgroundColor, borderColor }]}>
            {kind === 'focus' && <Glyph name="bus-stop" color={colors.onAccent} size={20} />}
        </View>
    );
});

const styles = StyleSheet.create({
    name: { maxWidth: '100%', paddingHorizontal: SPACE.xs, borderRadius: RADIUS.tag, overflow: 'hidden' },
    dot: { borderRadius: RADIUS.pill, borderWidth: 2, alignItems: 'center', justifyContent: 'center' },
    user: { width: 24, height: 24, borderWidth: 5 },
});
