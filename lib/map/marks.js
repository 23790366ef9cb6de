import { stopName } from '../timetable/names.js';
import { labeller } from './labels.js';
import { boxHolds, distance, nearest } from './plane.js';

/**
 * The stops and names that fit on a map. A mark is `{ key, kind, x, y }`, where `kind` is 'town', 'stop' or 'focus'.
 * A stop's mark has its `stop` and a `dot`, and a mark with room for its name has a `label`. Both are patches, which
 * labels.js describes.
 */

const THUMB_RADIUS = 24;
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

/** `stops` are `{ x, y, stop }`. The stop with `focusStopKey` always shows. Marks come bottom first. */
export function marksIn({ stops, towns, focusStopKey, focusHeading = null, textScale }, box, scale) {
    const closeUp = scale >= CLOSE_UP_SCALE;
    const { spacing, dot } = closeUp ? STOP_LOOKS.close : STOP_LOOKS.far;
    const inBox = stops.filter(point => boxHolds(box, point));
    const isFocus = ({ stop }) => stop.stopKey === focusStopKey;
    const dots = thinned([...inBox.filter(isFocus), ...inBox], spacing / scale).map(point => ({
        ...point,
        key: `stop-${point.stop.stopKey}`,
        ...(isFocus(point) ? { kind: 'focus', dot: PIN, heading: focusHeading } : { kind: 'stop', dot }),
    }));
    const labelFor = labeller(dots, scale, textScale);

    const stopMarks = closeUp ? dots.map(mark => ({ ...mark, label: labelFor(mark, stopName(mark.stop)) })) : dots;
    const townMarks = towns
        .filter(town => boxHolds(box, town))
        .map(town => ({ ...town, key: `town-${town.name}`, kind: 'town', label: labelFor(town, town.name) }))
        .filter(mark => mark.label);

    return [...townMarks, ...stopMarks.reverse()];
}

/** The stop nearest to a tap at `point`, if a thumb there would cover it. */
export const stopUnderThumb = ({ stops }, point, scale) => nearest(stops, point, THUMB_RADIUS / scale)?.stop;
