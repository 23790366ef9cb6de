import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { t, usesTwelveHours } from '../../lib/text';
import { emWidth, LINE_HEIGHT } from '../../lib/text/fitText';
import MutedText from '../ui/MutedText';
import Tag from '../ui/Tag';
import { FONT, SPACE } from '../ui/theme';
import useScreenSize from '../ui/useScreenSize';

// Below this width, at the default text size, the second bus goes under the first.
const SIDE_BY_SIDE_FROM = 220;
const FIRST_SHARE = 0.64;
const SECOND_SIZE = 0.48;
// The width of an em in a tag, and in the words beside it.
const TAG_EM = 12;
const SMALL_EM = 12.5;

const unitSize = size => 8 + size * 0.18;

/** The largest size, up to `size`, at which any figure fits `width`, so that none changes size as time passes. */
function fitFigures(size, width) {
    const period = usesTwelveHours() ? emWidth(` ${t('date.pm')}`) * unitSize(size) : 0;
    return Math.min(size, width / emWidth(t('arrival.now')), (width - period) / emWidth('00:00'));
}

function Figure({ arrival: { figure, unit, missed }, size, testID }) {
    const { colors } = useTheme();
    const type = { color: missed ? colors.faded : colors.text };

    return (
        <View style={styles.baseline}>
            <Text
                testID={testID}
                allowFontScaling={false}
                style={[styles.digits, type, { fontSize: size, lineHeight: size * LINE_HEIGHT }]}
            >
                {figure}
            </Text>
            {unit && (
                <Text
                    allowFontScaling={false}
                    style={[styles.unit, { color: missed ? colors.mutedText : colors.text, fontSize: unitSize(size) }]}
                >
                    {`\u00a0${unit}`}
                </Text>
            )}
        </View>
    );
}

function Bus({ arrival, size, width, testID }) {
    const { textScale } = useScreenSize();
    const { tag, tone, where, whereShort } = arrival;
    const room = width / textScale - (emWidth(tag) + 2) * TAG_EM;

    return (
        <View style={styles.leading}>
            <Figure testID={testID} arrival={arrival} size={size} />
            <View style={styles.status}>
                <Tag label={tag} tone={tone} />
                <MutedText>{emWidth(where ?? '') * SMALL_EM <= room ? where : whereShort}</MutedText>
            </View>
        </View>
    );
}

/** A row's next bus in type of up to `size`, and the one after. Nothing jumps as the figures change. */
export default function ArrivalTimes({ arrivals: [first, second], width, size }) {
    const { textScale } = useScreenSize();

    if (width / textScale < SIDE_BY_SIDE_FROM) {
        const fitted = fitFigures(size, width);
        return (
            <View style={styles.stack}>
                <Bus testID="next-time" arrival={first} size={fitted} width={width} />
                {second && <Bus arrival={second} size={fitted * SECOND_SIZE} width={width} />}
            </View>
        );
    }

    const firstWidth = width * FIRST_SHARE;
    const secondSize = fitFigures(size * SECOND_SIZE, width - firstWidth);

    return (
        <View style={styles.pair}>
            <View style={{ width: firstWidth }}>
                <Bus testID="next-time" arrival={first} size={fitFigures(size, firstWidth)} width={firstWidth} />
            </View>
            {second && (
                <View style={styles.second}>
                    <Figure arrival={second} size={secondSize} />
                    <Tag label={second.tag} tone={second.tone} />
                    <MutedText variant="bodySmall" numberOfLines={1}>
                        {second.whereShort}
                    </MutedText>
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    pair: { flexDirection: 'row', alignItems: 'flex-end' },
    stack: { gap: SPACE.sm },
    leading: { alignItems: 'flex-start' },
    second: { flex: 1, alignItems: 'flex-end' },
    baseline: { flexDirection: 'row', alignItems: 'baseline' },
    digits: { fontFamily: FONT.heavy, fontVariant: ['tabular-nums'], flexShrink: 0 },
    unit: { fontFamily: FONT.heavy },
    status: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
});
