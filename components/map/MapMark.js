import { colord } from 'colord';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { t } from '../../lib/text';
import Glyph from '../ui/Glyph';
import { FONT, RADIUS } from '../ui/theme';

const ARROW = 20;
const ALIGN = { left: 'flex-start', center: 'center', right: 'flex-end' };
const FAMILY = { town: FONT.medium, stop: FONT.regular, focus: FONT.heavy };

export function MarkLabel({ mark: { kind, label } }) {
    const { colors } = useTheme();
    const type = {
        fontSize: label.fontSize,
        lineHeight: label.lineHeight,
        fontFamily: FAMILY[kind],
        textAlign: label.align,
        color: kind === 'town' ? colors.mutedText : colors.text,
        backgroundColor: kind === 'town' ? undefined : colord(colors.land).alpha(0.8).toRgbString(),
    };

    return (
        <View aria-hidden style={{ width: label.width, alignItems: ALIGN[label.align] }}>
            <Text allowFontScaling={false} numberOfLines={label.rows} style={[styles.name, type]}>
                {label.text}
            </Text>
        </View>
    );
}

/** A stop's dot, or the pin of the stop in focus, with an arrow the way that its buses go. */
export const MarkDot = memo(function MarkDot({ kind, heading, dot: { width, height } }) {
    const { colors } = useTheme();
    if (kind === 'focus') {
        return (
            <View>
                <Glyph name="map-marker" color={colors.accent} size={height} />
                {heading !== null && (
                    <View
                        testID="heading"
                        style={[
                            styles.arrow,
                            { backgroundColor: colors.accent, transform: [{ rotate: `${Math.round(heading)}deg` }] },
                        ]}
                    >
                        <Glyph name="arrow-up-thick" color={colors.onAccent} size={ARROW} />
                    </View>
                )}
            </View>
        );
    }

    return <View style={[styles.dot, { width, height, backgroundColor: colors.land, borderColor: colors.text }]} />;
});

export function UserDot() {
    const { colors } = useTheme();
    const fill = { backgroundColor: colors.live, borderColor: colors.liveSurface };

    return <View accessible role="img" aria-label={t('map.you')} style={[styles.dot, styles.user, fill]} />;
}

const styles = StyleSheet.create({
    name: { maxWidth: '100%', paddingHorizontal: 2, borderRadius: 4, overflow: 'hidden' },
    dot: { borderRadius: RADIUS.pill, borderWidth: 2 },
    arrow: {
        position: 'absolute',
        top: 5,
        alignSelf: 'center',
        width: ARROW,
        height: ARROW,
        borderRadius: RADIUS.pill,
    },
    user: { width: 24, height: 24, borderWidth: 5 },
});
