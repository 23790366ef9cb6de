/** Sizes everything in a wall row to fill its box. Lengths are shares of a `unit` that grows with the box. */

import { emWidth, fitText, LINE_HEIGHT } from '../text/fitText.js';
import { detailLine } from '../text/index.js';
import { splitLineName, underHeadsign } from '../timetable/names.js';

const WIDE_ASPECT = 2.9;
const TALL_ASPECT = 1.1;

// A tag's padding and height, in ems of its label.
const TAG_PADDING = 1.2;
const TAG_HEIGHT = 1.75;
const NOTE_HEIGHT = 1.4;
const UNIT_SHARE = 0.23;
// Room for "Now" is always kept.
const USUAL_FIGURE_EMS = 2.4;

const tagWidth = (label, size) => (emWidth(label) + TAG_PADDING) * size;
const fitTag = (label, width, size) => Math.min(size, width / tagWidth(label, 1));
const fitOptional = (text, box) => (text ? fitText(text, box) : null);
const heightOf = (...parts) => parts.reduce((sum, part) => sum + (part?.height ?? 0), 0);

/** Room for two digits is always kept, so that nothing changes size as the minutes count down. */
const figureEms = ({ figure, unit }, unitShare) =>
    Math.max(emWidth('00'), emWidth(figure)) + (unit ? emWidth(` ${unit}`) * unitShare : 0);

function fitFigure(arrival, { width, height, unitShare }) {
    const ems = figureEms(arrival, unitShare);
    const fontSize = Math.min(height / LINE_HEIGHT, width / ems);
    return { fontSize, unitSize: fontSize * unitShare, width: fontSize * ems, height: fontSize * LINE_HEIGHT };
}

/** Every row's badge has the same size, set by the longest name, and each name is as large as its badge allows. */
function fitBadge(line, names, { height, maxWidth }) {
    const { badge } = splitLineName(line.shortName);
    const border = height * 0.04;
    const inset = border * 2.5;
    const widest = Math.max(...names.map(emWidth)) * height * 0.6 + inset * 2;
    const width = Math.min(maxWidth, Math.max(height * 1.15, widest));
    const fontSize = Math.min((height - border * 2) / LINE_HEIGHT, (width - inset * 2) / emWidth(badge ?? '0'));

    return { width, height, border, radius: height * 0.22, name: badge && { text: badge, fontSize, lines: 1 } };
}

/** The headsign at up to `size`, over its lighter line, in a box. */
function fitHeading(row, { width, height, size, underSize }) {
    const under = fitOptional(underHeadsign(row), {
        width,
        height: Math.min(height * 0.45, underSize * 1.7),
        size: underSize,
    });
    return { headsign: fitOptional(row.headsign, { width, height: height - heightOf(under), size }), under };
}

/** The next bus's tag with its whereabouts, beside it where they fit and else below, then the row's notes. */
function fitStatus({ arrivals: [next], notes }, width, size) {
    const gap = size * 0.3;
    const tagSize = next ? fitTag(next.tag, width, size * 0.85) : 0;
    const beside = next ? width - tagWidth(next.tag, tagSize) - gap : 0;
    const inline = emWidth(next?.where ?? '') * size * 0.8 <= beside;
    const where = fitOptional(next?.where, { width: inline ? beside : width, height: size * LINE_HEIGHT, size });
    const note = fitOptional(detailLine(next?.last, ...notes), { width, height: size * NOTE_HEIGHT, size });
    const height = gap + tagSize * TAG_HEIGHT + heightOf(!inline && where, note);

    return { gap, tagSize, inline, where, note, height, spare: size * NOTE_HEIGHT - heightOf(note) };
}

function fitSecond(arrival, { width, height }) {
    if (!arrival) return null;

    const size = Math.min(height * 0.13, width * 0.135);
    const tagSize = fitTag(arrival.tag, width, size * 0.82);
    const where = fitOptional(arrival.whereShort, { width, height: size * LINE_HEIGHT, size });
    const headsign = fitOptional(detailLine(arrival.last, arrival.headsign), { width, height: size * 1.8, size });
    const left = height - tagSize * TAG_HEIGHT - heightOf(where, headsign);
    const figure = fitFigure(arrival, { width, height: Math.min(left, width * 0.42), unitShare: 0.42 });

    return { figure, tagSize, where, headsign, height: tagSize * TAG_HEIGHT + heightOf(figure, where, headsign) };
}

/** The large figure, or in its place the words for a line with no bus. */
function fitNext({ arrivals: [next], empty }, { width, height }) {
    if (next) {
        const figure = fitFigure(next, { width, height, unitShare: UNIT_SHARE });
        return { figure, width: figure.width, height: figure.height };
    }

    const size = Math.min(height * 0.33, width * 0.12);
    const title = fitText(empty.title, { width, height: size * LINE_HEIGHT, size });
    const detail = fitOptional(empty.detail, {
        width,
        height: Math.min(size * 1.5, height - title.height),
        size: size * 0.52,
    });
    return { title, detail, width, height: heightOf(title, detail) };
}

/** Badge, words, next bus and second bus, side by side. */
function wideRow(row, { names, widestEms, width, height }) {
    const unit = Math.min(height, width / 5.4);
    const gap = unit * 0.11;
    const inner = height * 0.92;
    const badge = fitBadge(row.line, names, { height: unit * 0.62, maxWidth: unit * 0.95 });
    const secondWidth = unit * 0.95;
    const shared = width - badge.width - secondWidth - gap * 3;
    const figureWidth = Math.min(shared * 0.68, widestEms * Math.min(height / LINE_HEIGHT, width * 0.135));
    const wordsWidth = shared - figureWidth;
    const next = row.empty
        ? fitNext(row, { width: figureWidth + gap + secondWidth, height: unit * 0.9 })
        : fitNext(row, { width: figureWidth, height: height * 0.99 });
    const status = fitStatus(row, wordsWidth, unit * 0.12);

    return {
        shape: 'wide',
        gap,
        badge,
        ...fitHeading(row, {
            width: wordsWidth,
            // Room for a note is kept, so that no headsign changes size as one comes and goes.
            height: Math.min(inner - status.height - status.spare, unit * 0.7),
            size: unit * 0.22,
            underSize: unit * 0.12,
        }),
        wordsWidth,
        status,
        next,
        secondWidth,
        second: fitSecond(row.arrivals[1], { width: secondWidth, height: inner }),
    };
}

/** Badge and headsign over the next bus. The second bus is to its right, or in a tall box below it. */
function stackedRow(row, { names, width, height }) {
    const tall = width / height < TALL_ASPECT;
    const unit = Math.min(height * (names.length === 1 ? 0.8 : 1), width / 1.6);
    const gap = unit * 0.055;
    const badge = fitBadge(row.line, names, { height: unit * 0.23, maxWidth: width * 0.3 });
    const wordsWidth = width - badge.width - gap;
    const body = height - badge.height - gap * 2;
    const secondWidth = width * (tall ? 0.45 : 0.29);
    const second = fitSecond(row.arrivals[1], { width: secondWidth, height: tall ? body * 0.4 : body * 0.95 });
    const nextWidth = tall || row.empty ? width : width - secondWidth - gap;
    const status = fitStatus(row, nextWidth, unit * 0.07);
    const taken = status.height + (tall ? heightOf(second) + gap : 0);
    // The same for "4 min" as for the smaller "09:20", so that the rest of the row stays where it is.
    const nextHeight = Math.min(body - taken, nextWidth * 0.64);

    return {
        shape: tall ? 'tall' : 'stacked',
        gap,
        badge,
        ...fitHeading(row, { width: wordsWidth, height: badge.height, size: unit * 0.135, underSize: unit * 0.07 }),
        wordsWidth,
        status,
        nextHeight,
        next: fitNext(row, { width: nextWidth, height: nextHeight }),
        secondWidth,
        second,
    };
}

/** One layout for each of a board's rows, which share the box equally, and have one size of headsign. */
export function layoutRows(rows, { width, height }) {
    const names = rows.map(row => splitLineName(row.line.shortName).badge ?? '');
    const widestEms = Math.max(
        USUAL_FIGURE_EMS,
        ...rows.map(({ arrivals: [next] }) => (next ? figureEms(next, UNIT_SHARE) : 0)),
    );
    const box = { names, widestEms, width, height: height / rows.length };
    const layoutRow = width / box.height >= WIDE_ASPECT ? wideRow : stackedRow;
    const layouts = rows.map(row => layoutRow(row, box));
    const size = Math.min(...layouts.map(({ headsign }) => headsign?.fontSize ?? Infinity));

    // What fits at a size fits at a smaller one, in no more lines.
    return layouts.map(layout => ({ ...layout, headsign: layout.headsign && { ...layout.headsign, fontSize: size } }));
}
