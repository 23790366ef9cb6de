import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { detailLine, t } from '../../lib/text';
import { emWidth, LINE_HEIGHT } from '../../lib/text/fitText';
import { underHeadsign } from '../../lib/timetable/names';
import LineBadge from '../ui/LineBadge';
import MutedText from '../ui/MutedText';
import Panel from '../ui/Panel';
import RoundButton from '../ui/RoundButton';
import Tappable from '../ui/Tappable';
import { FONT, RADIUS, SPACE, TOUCH_TARGET } from '../ui/theme';
import useScreenSize from '../ui/useScreenSize';
import ArrivalTimes from './ArrivalTimes';

// Heights at the default text size. The figure has what the rest leaves.
const HEADING = 36;
const TAG = 21;
const NOTES = 16;
const PADDING = 6;
// Past this text size, names and notes wrap, and a row grows to hold them.
const FIXED_UP_TO_SCALE = 1.2;
// What a badge and the button take of the heading's width, and the width of an em of the headsign.
const BESIDE_HEADSIGN = 100;
const HEADSIGN_EM = 16;

function Heading({ row, width, fixed }) {
    const under = underHeadsign(row);
    const isLong = emWidth(row.headsign) * HEADSIGN_EM > width - BESIDE_HEADSIGN;

    return (
        <View style={styles.heading}>
            <LineBadge line={row.line} size={18} />
            <View style={styles.names}>
                <Text
                    variant={isLong ? 'labelLarge' : 'titleMedium'}
                    numberOfLines={fixed ? (under ? 1 : 2) : undefined}
                    style={[styles.headsign, fixed && (under || isLong) && styles.close]}
                >
                    {row.headsign}
                </Text>
                <MutedText variant="bodySmall" numberOfLines={fixed ? 1 : undefined}>
                    {under}
                </MutedText>
            </View>
        </View>
    );
}

/** What there is to say of the next bus and the calls that do not come, and to the right, of the second bus. */
function Notes({ row: { arrivals, empty, notes }, fixed }) {
    const { colors } = useTheme();
    const [first, second] = arrivals;
    const common = { variant: 'labelMedium', numberOfLines: fixed ? 1 : undefined };

    return (
        <View style={[styles.notes, !fixed && styles.wraps]}>
            <MutedText {...common} style={[styles.own, !empty?.closed && { color: colors.error }]}>
                {detailLine(first?.last, ...notes)}
            </MutedText>
            <MutedText {...common} style={[styles.ofSecond, second?.last && { color: colors.error }]}>
                {detailLine(second?.last, second?.headsign && t('board.thenTo', second))}
            </MutedText>
        </View>
    );
}

/** One watched line, `width` by `height` whatever it has to say. A screen reader hears it as one sentence. */
export default function LineCard({ row, width, height, onPress }) {
    const { colors } = useTheme();
    const { textScale } = useScreenSize();
    const { line, arrivals, empty, spoken, needsLines } = row;
    const fixed = textScale <= FIXED_UP_TO_SCALE;
    const inner = width - 2 * SPACE.lg;
    const size = (height - (HEADING + TAG + NOTES + 2 * PADDING + 2) * textScale) / LINE_HEIGHT;

    return (
        <View testID="line-row">
            <Tappable style={styles.target} onPress={onPress}>
                <Panel role="img" aria-label={spoken} style={[styles.card, { minHeight: height }]}>
                    <Heading row={row} width={inner} fixed={fixed} />
                    {empty ? (
                        <View>
                            <Text variant="headlineSmall" style={empty.closed && { color: colors.error }}>
                                {empty.title}
                            </Text>
                            <MutedText style={fixed && styles.close} numberOfLines={fixed ? 2 : undefined}>
                                {empty.detail}
                            </MutedText>
                        </View>
                    ) : (
                        <ArrivalTimes arrivals={arrivals} width={inner} size={size} />
                    )}
                    <Notes row={row} fixed={fixed} />
                </Panel>
            </Tappable>
            {!needsLines && (
                <RoundButton
                    plain
                    icon="information-outline"
                    label={t('board.lineInfo', { line: line.shortName })}
                    style={styles.info}
                    onPress={onPress}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    target: { borderRadius: RADIUS.card },
    card: { gap: 0, paddingTop: PADDING + 2, paddingBottom: PADDING - 2, justifyContent: 'space-between' },
    heading: {
        minHeight: HEADING,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: SPACE.sm,
        paddingRight: TOUCH_TARGET - SPACE.lg,
    },
    names: { flexGrow: 1, flexShrink: 1, flexBasis: '45%' },
    headsign: { fontFamily: FONT.heavy },
    close: { lineHeight: HEADING / 2 },
    notes: { minHeight: NOTES, flexDirection: 'row', columnGap: SPACE.sm },
    wraps: { flexWrap: 'wrap' },
    own: { flexShrink: 1 },
    ofSecond: { flexShrink: 4, marginLeft: 'auto' },
    info: { position: 'absolute', top: 2, right: 2 },
});
