import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { readableOn, WALL_CONTRAST } from '../../lib/lineColors';
import { layoutRows } from '../../lib/wall/rowLayout';
import Glyph from '../ui/Glyph';
import Tag from '../ui/Tag';
import { FONT, THEMES, WALL_COLORS } from '../ui/theme';
import FittedText from './FittedText';

const MutedText = props => <FittedText color={WALL_COLORS.mutedText} font={FONT.regular} {...props} />;

function OutlineBadge({ line, layout: { width, height, border, radius, name } }) {
    const color = useMemo(() => readableOn(line.color, WALL_COLORS.background, WALL_CONTRAST), [line.color]);

    return (
        <View style={[styles.badge, { width, height, borderWidth: border, borderRadius: radius, borderColor: color }]}>
            {name ? <FittedText fit={name} color={color} /> : <Glyph name="bus" color={color} size={height * 0.7} />}
        </View>
    );
}

function Figure({ arrival: { figure, unit, missed }, layout: { fontSize, unitSize }, ink, testID }) {
    const color = missed ? WALL_COLORS.faded : ink;

    return (
        <View style={[styles.figure, { gap: unitSize * 0.28 }]}>
            <FittedText testID={testID} fit={{ text: figure, fontSize }} color={color} style={styles.tabular} />
            {unit && <FittedText fit={{ text: unit, fontSize: unitSize }} color={color} />}
        </View>
    );
}

function NextBus({
    row: {
        arrivals: [arrival],
        empty,
    },
    layout,
    style,
}) {
    if (arrival) return <Figure testID="next-time" arrival={arrival} layout={layout.figure} />;

    return (
        <>
            <FittedText fit={layout.title} color={empty.closed ? WALL_COLORS.accent : WALL_COLORS.mutedText} />
            <MutedText fit={layout.detail} style={style} />
        </>
    );
}

function Status({
    row: {
        arrivals: [arrival],
        empty,
    },
    layout: { gap, tagSize, inline, where, note },
}) {
    return (
        <>
            {arrival && (
                <View style={[{ marginTop: gap }, inline ? [styles.across, { gap }] : styles.leading]}>
                    <Tag label={arrival.tag} tone={arrival.tone} size={tagSize} />
                    <MutedText fit={where} />
                </View>
            )}
            <FittedText
                fit={note}
                color={empty?.closed ? WALL_COLORS.mutedText : WALL_COLORS.accent}
                font={FONT.regular}
            />
        </>
    );
}

function SecondBus({ arrival, layout, style }) {
    return (
        <View style={[styles.trailing, style]}>
            {arrival && (
                <>
                    <Figure arrival={arrival} layout={layout.figure} ink={WALL_COLORS.mutedText} />
                    <Tag label={arrival.tag} tone={arrival.tone} size={layout.tagSize} />
                    <MutedText fit={layout.where} />
                    <MutedText fit={layout.headsign} style={styles.flushRight} />
                </>
            )}
        </View>
    );
}

function WideRow({ row, layout }) {
    const { line, arrivals, empty } = row;

    return (
        <View style={[styles.across, { gap: layout.gap }]}>
            <OutlineBadge line={line} layout={layout.badge} />
            <View style={{ width: layout.wordsWidth }}>
                <FittedText testID="headsign" fit={layout.headsign} />
                <MutedText fit={layout.under} />
                <Status row={row} layout={layout.status} />
            </View>
            <View style={[styles.fill, styles.trailing]}>
                <NextBus row={row} layout={layout.next} style={styles.flushRight} />
            </View>
            {!empty && <SecondBus arrival={arrivals[1]} layout={layout.second} style={{ width: layout.secondWidth }} />}
        </View>
    );
}

function StackedRow({ row, layout }) {
    const { line, arrivals } = row;
    const tall = layout.shape === 'tall';

    return (
        <>
            <View style={[styles.across, { gap: layout.gap }]}>
                <OutlineBadge line={line} layout={layout.badge} />
                <View style={styles.fill}>
                    <FittedText testID="headsign" fit={layout.headsign} />
                    <MutedText fit={layout.under} />
                </View>
            </View>
            <View style={[!tall && styles.bottomAligned, { gap: layout.gap }]}>
                <View style={!tall && styles.fill}>
                    <View style={[styles.middle, { height: layout.nextHeight }]}>
                        <NextBus row={row} layout={layout.next} />
                    </View>
                    <Status row={row} layout={layout.status} />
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
    badge: { alignItems: 'center', justifyContent: 'center' },
    flushRight: { textAlign: 'right' },
});
