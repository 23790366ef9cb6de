/** Sizes everything in a wall row to fill its box. Lengths are shares of a `unit` that grows with the box. */

import { emWidth, fitText, LINE_HEIGHT } from '../text/fitText.js';

const WIDE_ASPECT = 2.9;
const TALL_ASPECT = 1.1;

// A tag's padding and height, in ems of its label.
const TAG_PADDING = 1.2;
const TAG_HEIGHT = 1.75;

const tagWidth = (label, size) => (emWidth(label) + TAG_PADDING) * size;
const fitTag = (label, width, size) => Math.min(size, width / tagWidth(label, 1));
const fitOptional = (text, box) => (text ? fitText(text, box) : null);
const heightOf = (...parts) => parts.reduce((sum, part) => sum + (part?.height ?? 0), 0);

/** Room for two digits is always kept, so that nothing changes size as the minutes count down. */
const figureEms = ({ figure, unit }, unitShare) =>
    unit ? emWidth('00') + emWidth(` ${unit}`) * unitShare : emWidth(figure);

function fitFigure(arrival, { width, height, unitShare }) {
    const ems = figureEms(arrival, unitShare);
    const fontSize = Math.min(height / LINE_HEIGHT, width / ems);
    return { fontSize, unitSize: fontSize * unitShare, width: fontSize * ems, height: fontSize * LINE_HEIGHT };
}

/** Every row's badge has the same size, set by the longest name. */
function fitBadge(name, names, { height, maxWidth }) {
    const size = height * 0.58;
    const border = height * 0.045;
    const inset = border * 2.5;
    const widest = Math.max(...names.map(emWidth)) * size + inset * 3;
    const width = Math.min(maxWidth, Math.max(height * 1.3, widest));

    return {
        width,
        height,
        border,
        radius: height * 0.24,
        name: fitText(name, { width: width - inset * 2, height: height - inset * 2, size }),
    };
}

/** The next bus's tag with its whereabouts, beside it where they fit and else below, then the row's notes. */
function fitStatus({ arrivals: [next], notes }, width, size) {
    const gap = size * 0.3;
    const tagSize = next ? fitTag(next.tag, width, size * 0.85) : 0;
    const beside = next ? width - tagWidth(next.tag, tagSize) - gap : 0;
    const inline = emWidth(next?.where ?? '') * size * 0.8 <= beside;
    const where = fitOptional(next?.where, { width: inline ? beside : width, height: size * LINE_HEIGHT, size });
    const note = fitOptional(notes.join(' · '), { width, height: size * 1.5, size });

    return { gap, tagSize, inline, where, note, height: tagSize * TAG_HEIGHT + heightOf(!inline && where, note) };
}

function fitSecond(arrival, { width, height }) {
    if (!arrival) return null;

    const size = Math.min(height * 0.13, width * 0.135);
    const tagSize = fitTag(arrival.tag, width, size * 0.82);
    const where = fitOptional(arrival.whereShort, { width, height: size * LINE_HEIGHT, size });
    const headsign = fitOptional(arrival.headsign, { width, height: size * 1.8, size });
    const left = height - tagSize * TAG_HEIGHT - heightOf(where, headsign);
    const figure = fitFigure(arrival, { width, height: Math.min(left, width * 0.42), unitShare: 0.42 });

    return { figure, tagSize, where, headsign, height: tagSize * TAG_HEIGHT + heightOf(figure, where, headsign) };
}

/** The large figure, or in its place the words for a line with no bus. */
function fitNext({ arrivals: [next], empty }, { width, height }) {
    if (next) {
        const figure = fitFigure(next, { width, height, unitShare: 0.23 });
        return { figure, width: figure.width, height: figure.height };
    }

    const size = Math.min(height * 0.33, width * 0.12);
    const title = fitText(empty.title, { width, height: size * LINE_HEIGHT, size });
    const detail = fitOptional(empty.detail, { width, height: size, size: size * 0.7 });
    return { title, detail, width, height: heightOf(title, detail) };
}

/** Badge, words, next bus and second bus, side by side. */
function wideRow(row, names, width, height) {
    const unit = Math.min(height, width / 5.4);
    const gap = unit * 0.11;
    const inner = height * 0.92;
    const badge = fitBadge(row.line.shortName, names, { height: unit * 0.5, maxWidth: unit * 0.8 });
    const secondWidth = unit * 0.95;
    const shared = width - badge.width - secondWidth - gap * 3;
    const next = row.empty
        ? fitNext(row, { width: shared * 0.45 + gap + secondWidth, height: unit })
        : fitNext(row, { width: shared * 0.66, height: height * 0.99 });
    const wordsWidth = row.empty ? shared * 0.55 : shared - next.width;
    const status = fitStatus(row, wordsWidth, unit * 0.13);

    return {
        shape: 'wide',
        gap,
        badge,
        headsign: fitOptional(row.headsign, {
            width: wordsWidth,
            height: Math.min(inner - status.height, unit * 0.55),
            size: unit * 0.22,
        }),
        wordsWidth,
        status,
        next,
        secondWidth,
        second: fitSecond(row.arrivals[1], { width: secondWidth, height: inner }),
    };
}

/** Badge and headsign over the next bus. The second bus is to its right, or in a tall box below it. */
function stackedRow(row, names, width, height) {
    const tall = width / height < TALL_ASPECT;
    const unit = Math.min(height * (names.length === 1 ? 0.8 : 1), width / 1.6);
    const gap = unit * 0.055;
    const badge = fitBadge(row.line.shortName, names, { height: unit * 0.21, maxWidth: width * 0.3 });
    const wordsWidth = width - badge.width - gap;
    const body = height - badge.height - gap * 2;
    const secondWidth = width * (tall ? 0.45 : 0.29);
    const second = fitSecond(row.arrivals[1], { width: secondWidth, height: tall ? body * 0.4 : body * 0.95 });
    const nextWidth = tall || row.empty ? width : width - secondWidth - gap;
    const status = fitStatus(row, nextWidth, unit * 0.078);
    const taken = status.height + (tall ? heightOf(second) + gap : 0);
    // The same for "4 min" as for the smaller "09:20", so that the rest of the row stays where it is.
    const nextHeight = Math.min(body - taken, nextWidth * 0.64);

    return {
        shape: tall ? 'tall' : 'stacked',
        gap,
        badge,
        headsign: fitOptional(row.headsign, { width: wordsWidth, height: badge.height, size: unit * 0.135 }),
        wordsWidth,
        status,
        nextHeight,
        next: fitNext(row, { width: nextWidth, height: nextHeight }),
        secondWidth,
        second,
    };
}

/** One layout for each of a board's rows, which share the box equally. */
export function layoutRows(rows, { width, height }) {
    const rowHeight = height / rows.length;
    const names = rows.map(row => row.line.shortName);
    const layoutRow = width / rowHeight >= WIDE_ASPECT ? wideRow : stackedRow;

    return rows.map(row => layoutRow(row, names, width, rowHeight));
}
