import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { readableOn } from '../../lib/lineColors';
import { layoutRows } from '../../lib/wall/rowLayout';
import Tag from '../ui/Tag';
import { FONT, THEMES, WALL_COLORS } from '../ui/theme';
import FittedText from './FittedText';

// Well over WCAG's, since the badge is read from across a room and at night through the dimming.
const BADGE_CONTRAST = 10;

const MutedText = props => <FittedText color={WALL_COLORS.mutedText} font={FONT.regular} {...props} />;

function OutlineBadge({ line, layout: { width, height, border, radius, name } }) {
    const color = useMemo(() => readableOn(line.color, WALL_COLORS.background, BADGE_CONTRAST), [line.color]);

    return (
        <View style={[styles.middle, { width, height, borderWidth: border, borderRadius: radius, borderColor: color }]}>
            <FittedText fit={name} color={color} style={styles.centred} />
        </View>
    );
}

function Figure({ arrival: { figure, unit }, layout: { fontSize, unitSize }, color, testID }) {
    return (
        <View style={[styles.figure, { gap: unitSize * 0.28 }]}>
            <FittedText testID={testID} fit={{ text: figure, fontSize }} color={color} style={styles.tabular} />
            {unit && <FittedText fit={{ text: unit, fontSize: unitSize }} color={color} />}
        </View>
    );
}

function NextBus({ arrival, layout }) {
    if (arrival) return <Figure testID="next-time" arrival={arrival} layout={layout.figure} />;

    return (
        <>
            <FittedText fit={layout.title} color={WALL_COLORS.mutedText} />
            <MutedText fit={layout.detail} />
        </>
    );
}

function Status({ arrival, layout: { gap, tagSize, inline, where, note } }) {
    return (
        <>
            {arrival && (
                <View style={inline ? [styles.across, { gap }] : styles.leading}>
                    <Tag label={arrival.tag} tone={arrival.tone} size={tagSize} />
                    <MutedText fit={where} />
                </View>
            )}
            <FittedText fit={note} color={WALL_COLORS.accent} font={FONT.regular} />
        </>
    );
}

function SecondBus({ arrival, layout, style }) {
    return (
        <View style={[styles.trailing, style]}>
            {arrival && (
                <>
                    <Figure arrival={arrival} layout={layout.figure} color={WALL_COLORS.mutedText} />
                    <Tag label={arrival.tag} tone={arrival.tone} size={layout.tagSize} />
                    <MutedText fit={layout.where} />
                    <MutedText fit={layout.headsign} style={styles.flushRight} />
                </>
            )}
        </View>
    );
}

function WideRow({ row: { line, arrivals, empty }, layout }) {
    return (
        <View style={[styles.across, { gap: layout.gap }]}>
            <OutlineBadge line={line} layout={layout.badge} />
            <View style={{ width: layout.wordsWidth }}>
                <FittedText fit={layout.headsign} />
                <Status arrival={arrivals[0]} layout={layout.status} />
            </View>
            <View style={[styles.fill, styles.trailing]}>
                <NextBus arrival={arrivals[0]} layout={layout.next} />
            </View>
            {!empty && <SecondBus arrival={arrivals[1]} layout={layout.second} style={{ width: layout.secondWidth }} />}
        </View>
    );
}

function StackedRow({ row: { line, arrivals }, layout }) {
    const tall = layout.shape === 'tall';

    return (
        <>
            <View style={[styles.across, { gap: layout.gap }]}>
                <OutlineBadge line={line} layout={layout.badge} />
                <FittedText fit={layout.headsign} style={styles.fill} />
            </View>
            <View style={[!tall && styles.bottomAligned, { gap: layout.gap }]}>
                <View style={!tall && styles.fill}>
                    <View style={[styles.middle, { height: layout.nextHeight }]}>
                        <NextBus arrival={arrivals[0]} layout={layout.next} />
                    </View>
                    <Status arrival={arrivals[0]} layout={layout.status} />
                </View>
                {arrivals[1] && (
                    <SecondBus
                        arrival={arrivals[1]}
                        layout={layout.second}
                        style={[styles.atEnd, { width: layout.secondWidth }]}
                    />
                )}
            </View>
        </>
    );
}

/** A board's rows on black, scaled to fill `width` by `height` without scrolling or clipping. */
function WallRows({ rows, width, height }) {
    if (!rows?.length || !(width > 0 && height > 0)) return null;
    const layouts = layoutRows(rows, { width, height });

    return (
        <ThemeProvider theme={THEMES.black}>
            <View role="list" style={{ width, height }}>
                {rows.map((row, index) => {
                    const Row = layouts[index].shape === 'wide' ? WideRow : StackedRow;
                    return (
                        <View
                            key={row.key}
                            testID="line-row"
                            role="listitem"
                            accessible
                            aria-label={row.spoken}
                            style={[styles.row, index > 0 && styles.ruled]}
                        >
                            <Row row={row} layout={layouts[index]} />
                        </View>
                    );
                })}
            </View>
        </ThemeProvider>
    );
}

export default memo(WallRows);

const styles = StyleSheet.create({
    row: { flex: 1, justifyContent: 'center' },
    ruled: { borderTopWidth: 1, borderColor: WALL_COLORS.hairline },
    fill: { flex: 1 },
    across: { flexDirection: 'row', alignItems: 'center' },
    bottomAligned: { flexDirection: 'row', alignItems: 'flex-end' },
    leading: { alignItems: 'flex-start' },
    trailing: { alignItems: 'flex-end' },
    atEnd: { alignSelf: 'flex-end' },
    middle: { justifyContent: 'center' },
    figure: { flexDirection: 'row', alignItems: 'baseline' },
    tabular: { fontVariant: ['tabular-nums'] },
    centred: { textAlign: 'center' },
    flushRight: { textAlign: 'right' },
});
