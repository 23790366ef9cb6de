import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { t } from '../../lib/text';
import { lookOf } from '../../lib/wall/dimming';
import Glyph from '../ui/Glyph';
import { RADIUS, SPACE, WALL_COLORS } from '../ui/theme';

function Sample({ label, opacity, testID }) {
    return (
        <View style={styles.sample}>
            <View style={styles.screen}>
                <View testID={testID} style={[styles.lit, { opacity }]}>
                    <View style={styles.badge} />
                    <View style={styles.words}>
                        <View style={[styles.word, styles.headsign]} />
                        <View style={[styles.word, styles.tag]} />
                    </View>
                    <Glyph name="bus" color={WALL_COLORS.text} size={40} />
                </View>
            </View>
            <Text variant="labelMedium" style={styles.label}>
                {label}
            </Text>
        </View>
    );
}

/** A row of the board in outline, by day and dimmed to `percent`. */
export default function DimPreview({ percent }) {
    return (
        <View aria-hidden style={styles.pair}>
            <Sample label={t('wall.settings.previewDay')} opacity={1} />
            <Sample label={t('wall.settings.previewNight')} opacity={lookOf(percent / 100)} testID="dim-preview" />
        </View>
    );
}

const styles = StyleSheet.create({
    pair: { flexDirection: 'row', gap: SPACE.md },
    sample: { flex: 1, gap: SPACE.xs },
    screen: {
        padding: SPACE.md,
        borderRadius: RADIUS.badge,
        borderWidth: StyleSheet.hairlineWidth,
        borderColor: WALL_COLORS.outline,
        backgroundColor: WALL_COLORS.background,
    },
    lit: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
    badge: { width: 24, height: 20, borderRadius: 6, borderWidth: 2, borderColor: WALL_COLORS.accent },
    words: { flex: 1, gap: SPACE.xs },
    word: { height: 6, borderRadius: RADIUS.pill },
    headsign: { width: '90%', backgroundColor: WALL_COLORS.text },
    tag: { width: '50%', backgroundColor: WALL_COLORS.live },
    label: { textAlign: 'center' },
});
