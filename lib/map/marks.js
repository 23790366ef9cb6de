import { boxesMeet, boxHolds, distance, nearest } from './plane.js';

/**
 * The stops and names that fit on a map. A mark is `{ key, kind, x, y }`, where `kind` is 'place', 'stop' or 'focus'.
 * A stop's mark has its `stop`. A mark with room for its name has `label`: `{ text, side, width, height, shift }`,
 * where `shift` is the pixels from the mark to the label's middle.
 */

export const LABEL = { fontSize: 12, height: 18, mostWidth: 190 };
export const MARK_RADIUS = { place: 0, stop: 6, focus: 16 };

const THUMB_RADIUS = 24;
const MOST_STOPS = 250;
const STOP_SPACING = 13;
const PLACE_PADDING = 14;
const STOP_NAMES_FROM_SCALE = 0.12;
// Generous for the app's font, so that few names are cut short.
const LETTER_WIDTH = 0.6 * LABEL.fontSize;

/** Earlier points win. Only the neighbouring cells of a grid are searched, since a region has thousands of stops. */
function spacedOut(points, spacing) {
    const cells = new Map();
    const kept = [];

    for (const point of points) {
        const cell = Math.floor(point.x / spacing) * 2 ** 26 + Math.floor(point.y / spacing);
        let crowded = cells.has(cell);
        for (let i = 0; i < 9 && !crowded; i++) {
            const other = cells.get(cell + ((i % 3) - 1) * 2 ** 26 + Math.floor(i / 3) - 1);
            crowded = other !== undefined && distance(other, point) < spacing;
        }
        if (crowded) continue;
        cells.set(cell, point);
        kept.push(point);
    }
    return kept;
}

function thinned(points, spacing) {
    const kept = spacedOut(points, spacing);
    return kept.length <= MOST_STOPS ? kept : thinned(kept, spacing * 1.4);
}

/** Where a mark's dot or label lies, in pixels from the plane's origin. */
export function pixelBox({ x, y }, scale, { width, height, shift = 0 }, padding = 0) {
    const [middleX, middleY] = [x * scale + shift, y * scale];
    const [across, down] = [width / 2 + padding, height / 2 + padding];
    return { left: middleX - across, top: middleY - down, right: middleX + across, bottom: middleY + down };
}

function labeller(dots, scale, textScale) {
    const taken = dots.map(dot => pixelBox(dot, scale, { width: 0, height: 0 }, MARK_RADIUS[dot.kind]));
    const names = new Set();

    return function withLabel(mark, text, sides, padding) {
        if (names.has(text)) return mark;

        const width = Math.min(text.length * LETTER_WIDTH * textScale + 10, LABEL.mostWidth);
        const reach = MARK_RADIUS[mark.kind] + 2 + width / 2;
        const shifts = { left: -reach, centre: 0, right: reach };
        const isFree = wanted => !taken.some(box => boxesMeet(box, wanted));
        const label = sides
            .map(side => ({ text, side, width, height: LABEL.height * textScale, shift: shifts[side] }))
            .find(candidate => isFree(pixelBox(mark, scale, candidate, padding)));
        if (!label) return mark;

        taken.push(pixelBox(mark, scale, label));
        names.add(text);
        return { ...mark, label };
    };
}

/** `stops` are `{ x, y, stop }`. The stop with `focusStopKey` always shows. Marks come bottom first. */
export function marksIn({ stops, places, focusStopKey, textScale }, box, scale) {
    const inBox = stops.filter(point => boxHolds(box, point));
    const isFocus = ({ stop }) => stop.stopKey === focusStopKey;
    const dots = thinned([...inBox.filter(isFocus), ...inBox], STOP_SPACING / scale).map(point => ({
        ...point,
        key: `stop-${point.stop.stopKey}`,
        kind: isFocus(point) ? 'focus' : 'stop',
    }));
    const namesStops = scale >= STOP_NAMES_FROM_SCALE;
    const withLabel = labeller(dots, scale, textScale);

    const stopMarks = dots.map(dot => (namesStops ? withLabel(dot, dot.stop.name, ['right', 'left']) : dot));
    const placeMarks = places
        .filter(place => boxHolds(box, place))
        .map(({ name, x, y }) => ({ key: `place-${name}`, kind: 'place', x, y, name }))
        .map(mark => withLabel(mark, mark.name, ['centre'], namesStops ? 0 : PLACE_PADDING))
        .filter(mark => mark.label);

    return [...placeMarks, ...stopMarks.reverse()];
}

/** The stop nearest to a tap at `point`, if a thumb there would cover it. */
export const stopUnderThumb = ({ stops }, point, scale) => nearest(stops, point, THUMB_RADIUS / scale)?.stop;
