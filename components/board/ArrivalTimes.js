import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { t } from '../../lib/text';
import { emWidth, LINE_HEIGHT } from '../../lib/text/fitText';
import MutedText from '../ui/MutedText';
import Tag from '../ui/Tag';
import { FONT, SPACE } from '../ui/theme';
import useScreenSize from '../ui/useScreenSize';

// Below this width, at the default text size, the second bus goes under the first.
const SIDE_BY_SIDE_FROM = 220;

function Figure({ arrival: { figure, unit }, size, height, testID }) {
    return (
        <View style={[styles.figure, { height }]}>
            <View style={styles.baseline}>
                <Text
                    testID={testID}
                    allowFontScaling={false}
                    style={[styles.digits, { fontSize: size, lineHeight: size * LINE_HEIGHT }]}
                >
                    {figure}
                </Text>
                {unit && (
                    <Text allowFontScaling={false} style={[styles.unit, { fontSize: 8 + size * 0.18 }]}>
                        {` ${unit}`}
                    </Text>
                )}
            </View>
        </View>
    );
}

/** A row's next bus in huge type and the one after. Sizes follow `width` alone, so nothing jumps as figures change. */
export default function ArrivalTimes({ arrivals: [first, second], width }) {
    const { textScale, form } = useScreenSize();
    const stacked = width / textScale < SIDE_BY_SIDE_FROM;
    const widest = Math.max(emWidth(t('arrival.now')), emWidth('00:00'));
    const size = Math.min((form === 'tablet' ? 88 : 60) * textScale, (width * (stacked ? 1 : 0.62)) / widest);
    const height = size * LINE_HEIGHT;
    const side = stacked ? null : styles.right;

    return (
        <View style={stacked ? styles.stack : styles.pair}>
            <View style={!stacked && styles.first}>
                <Figure testID="next-time" arrival={first} size={size} height={height} />
                <Tag label={first.tag} tone={first.tone} style={styles.tag} />
                <MutedText style={styles.where}>{first.where ?? ' '}</MutedText>
            </View>
            {second && (
                <View style={[side, !stacked && styles.second]}>
                    <Figure arrival={second} size={size * 0.5} height={stacked ? undefined : height - size * 0.1} />
                    <Tag
                        label={second.tag}
                        tone={second.tone}
                        style={stacked ? styles.tag : { marginTop: size * 0.1 }}
                    />
                    <MutedText style={[styles.where, !stacked && styles.rightText]}>{second.whereShort}</MutedText>
                    <MutedText style={!stacked && styles.rightText}>
                        {second.headsign && t('board.to', second)}
                    </MutedText>
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    pair: { flexDirection: 'row', justifyContent: 'space-between' },
    stack: { gap: SPACE.sm },
    first: { flex: 1 },
    second: { maxWidth: '44%' },
    right: { alignItems: 'flex-end' },
    rightText: { textAlign: 'right' },
    figure: { justifyContent: 'flex-end' },
    baseline: { flexDirection: 'row', alignItems: 'baseline' },
    digits: { fontFamily: FONT.heavy, fontVariant: ['tabular-nums'], flexShrink: 0 },
    unit: { fontFamily: FONT.heavy },
    tag: { alignSelf: 'flex-start' },
    where: { marginTop: SPACE.xs / 2 },
});
