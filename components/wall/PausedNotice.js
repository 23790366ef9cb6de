import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { noticeSpot } from '../../lib/wall/shift';
import { FONT, SPACE, WALL_COLORS } from '../ui/theme';

/** A small notice on black, somewhere new at each `step`. */
export default function PausedNotice({ text, warning, step }) {
    const { x, y } = noticeSpot(step);

    return (
        <View style={styles.screen}>
            <View style={{ flexGrow: y }} />
            <View style={styles.line}>
                <View style={{ flexGrow: x }} />
                <Text variant="titleLarge" role="heading" aria-level={1} style={styles.notice}>
                    {warning ? `${text}\n${warning}` : text}
                </Text>
                <View style={{ flexGrow: 1 - x }} />
            </View>
            <View style={{ flexGrow: 1 - y }} />
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, padding: SPACE.lg },
    line: { flexDirection: 'row' },
    notice: { flexShrink: 1, fontFamily: FONT.regular, color: WALL_COLORS.mutedText },
});
