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
// From this width, a bus's tag and whereabouts share a line in every language.
const INLINE_FROM = 500;

function Figure({ arrival: { figure, unit }, size, style, testID }) {
    return (
        <View style={[styles.figure, style]}>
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

function Status({ arrival: { tag, tone }, where, inline, trailing }) {
    const side = trailing ? styles.trailing : styles.leading;

    return (
        <View style={inline ? [styles.inline, trailing && styles.reversed] : [styles.status, side]}>
            <Tag label={tag} tone={tone} />
            <MutedText style={trailing && styles.flushRight}>{where ?? ' '}</MutedText>
        </View>
    );
}

/** A row's next bus in huge type and the one after. Sizes follow `width` alone, so nothing jumps as figures change. */
export default function ArrivalTimes({ arrivals: [first, second], width }) {
    const { textScale, form } = useScreenSize();
    const beside = width / textScale >= SIDE_BY_SIDE_FROM;
    const inline = width / textScale >= INLINE_FROM;
    const widest = Math.max(emWidth(t('arrival.now')), emWidth('00:00'));
    const size = Math.min((form === 'tablet' ? 88 : 60) * textScale, (width * (beside ? 0.62 : 1)) / widest);
    const height = size * LINE_HEIGHT;

    return (
        <>
            <View style={beside ? styles.pair : styles.stack}>
                <View style={beside && styles.first}>
                    <Figure testID="next-time" arrival={first} size={size} style={{ height }} />
                    <Status arrival={first} where={first.where} inline={inline} />
                </View>
                {second && (
                    <View style={beside && [styles.second, styles.trailing]}>
                        <Figure
                            arrival={second}
                            size={size * 0.5}
                            style={beside && { height, paddingBottom: size * 0.1 }}
                        />
                        <Status arrival={second} where={second.whereShort} inline={inline} trailing={beside} />
                    </View>
                )}
            </View>
            <MutedText style={beside && styles.flushRight}>{second?.headsign && t('board.thenTo', second)}</MutedText>
        </>
    );
}

const styles = StyleSheet.create({
    pair: { flexDirection: 'row', justifyContent: 'space-between' },
    stack: { gap: SPACE.sm },
    first: { flex: 1 },
    second: { maxWidth: '44%' },
    leading: { alignItems: 'flex-start' },
    trailing: { alignItems: 'flex-end' },
    flushRight: { textAlign: 'right' },
    figure: { justifyContent: 'flex-end' },
    baseline: { flexDirection: 'row', alignItems: 'baseline' },
    digits: { fontFamily: FONT.heavy, fontVariant: ['tabular-nums'], flexShrink: 0 },
    unit: { fontFamily: FONT.heavy },
    status: { gap: SPACE.xs / 2 },
    inline: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
    reversed: { flexDirection: 'row-reverse' },
});
