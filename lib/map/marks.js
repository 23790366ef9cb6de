import { stopName } from '../timetable/names.js';
import { labeller, pixelBox } from './labels.js';
import { boxesMeet, boxHolds, distance, nearest } from './plane.js';

/**
 * The stops and names that fit on a map. A mark is `{ key, kind, x, y }`, where `kind` is 'town', 'stop' or 'focus'.
 * A stop's mark has its `stop` and a `dot`, and a mark with room for its name has a `label`. Both are patches, which
 * labels.js describes.
 */

const THUMB_RADIUS = 24;
const LEADING_TOWNS = 3;
const MOST_STOPS = 250;
const CLOSE_UP_SCALE = 0.12;
const STOP_LOOKS = {
    close: { spacing: 13, dot: { width: 12, height: 12, dx: 0, dy: 0 } },
    far: { spacing: 16, dot: { width: 8, height: 8, dx: 0, dy: 0 } },
};
// A pin stands on its point, so a bus at the stop leaves it in sight.
const PIN = { width: 40, height: 40, dx: 0, dy: -17 };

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

/**
 * `stops` are `{ x, y, stop }`. The stop with `focusStopKey` always shows. Marks come bottom first. No
 * label lies across the edge of `frame.window`, or in `frame.covered`, which are boxes of the plane.
 */
export function marksIn({ stops, towns, focusStopKey, focusHeading = null, textScale }, box, scale, frame) {
    const closeUp = scale >= CLOSE_UP_SCALE;
    const { spacing, dot } = closeUp ? STOP_LOOKS.close : STOP_LOOKS.far;
    const inBox = stops.filter(point => boxHolds(box, point));
    const isFocus = ({ stop }) => stop.stopKey === focusStopKey;
    const dots = thinned([...inBox.filter(isFocus), ...inBox], spacing / scale).map(point => ({
        ...point,
        key: `stop-${point.stop.stopKey}`,
        ...(isFocus(point) ? { kind: 'focus', dot: PIN, heading: focusHeading } : { kind: 'stop', dot }),
    }));
    const { labelFor, keepClear } = labeller(scale, textScale, frame);
    const named = (some, isLeading) =>
        some
            .map(town => ({
                ...town,
                key: `town-${town.name}`,
                kind: 'town',
                label: labelFor(town, town.name, isLeading && town === some[0]),
            }))
            .filter(mark => mark.label);
    const inView = towns.filter(town => boxHolds(box, town));

    // From afar the stops lie thickest on the largest towns, whose names matter more.
    keepClear(dots.filter(isFocus));
    const leading = named(inView.slice(0, closeUp ? 0 : LEADING_TOWNS), true);
    const isUnderName = mark =>
        leading.some(town => boxesMeet(pixelBox(town, scale, town.label), pixelBox(mark, scale, mark.dot)));
    const shown = dots.filter(mark => !isUnderName(mark));
    keepClear(shown);
    const stopMarks = closeUp ? shown.map(mark => ({ ...mark, label: labelFor(mark, stopName(mark.stop)) })) : shown;

    return [...leading, ...named(inView), ...stopMarks.reverse()];
}

/**
 * What a tap at `point` is on, of `marksIn`' stops and of `pins` with a `patch`: the topmost that is drawn there, else the
 * nearest that a thumb there would cover.
 */
export function drawnUnder(marks, pins, point, scale) {
    const stops = marks.filter(mark => mark.stop);
    const buses = pins.filter(pin => pin.patch).reverse();
    const pixel = { x: point.x * scale, y: point.y * scale };
    const hit = (items, part) => items.find(item => item[part] && boxHolds(pixelBox(item, scale, item[part]), pixel));

    return (
        hit(
            stops.filter(mark => mark.kind === 'focus'),
            'dot',
        ) ??
        hit(buses, 'patch') ??
        hit(stops, 'dot') ??
        hit(stops, 'label') ??
        nearest([...buses, ...stops], point, THUMB_RADIUS / scale)
    );
}
