import { memoByObject } from '../memo.js';

// Flat-earth metres are exact enough across a city, and far cheaper than great circles for every segment of a shape.
export const METRES_PER_DEGREE = 111195;
const OFF_ROUTE_METRES = 200;
// Passes of a route whose distances from a position differ by less than this are equally likely.
const AMBIGUOUS_METRES = 40;
// The most stop and segment pairs weighed in fitting stops to a shape.
const MAX_PAIRS = 4e6;

function measure(points) {
    const metresPerLon = METRES_PER_DEGREE * Math.cos((points[0][0] * Math.PI) / 180);
    const xs = points.map(([, lon]) => lon * metresPerLon);
    const ys = points.map(([lat]) => lat * METRES_PER_DEGREE);
    const along = [0];
    for (let i = 1; i < points.length; i++) along.push(along[i - 1] + Math.hypot(xs[i] - xs[i - 1], ys[i] - ys[i - 1]));
    return { points, along, xs, ys, metresPerLon };
}

/** For each segment of a path, how far a position is from it (`gaps`) and where along the path it is nearest. */
function project({ along, xs, ys, metresPerLon }, [lat, lon]) {
    const [x, y] = [lon * metresPerLon, lat * METRES_PER_DEGREE];
    const gaps = new Float32Array(along.length - 1);
    const metres = new Float32Array(along.length - 1);

    for (let i = 0; i < gaps.length; i++) {
        const length = along[i + 1] - along[i];
        const dx = xs[i + 1] - xs[i];
        const dy = ys[i + 1] - ys[i];
        const reach = ((x - xs[i]) * dx + (y - ys[i]) * dy) / (length * length);
        const share = reach > 0 ? (reach < 1 ? reach : 1) : 0;
        const offX = xs[i] + share * dx - x;
        const offY = ys[i] + share * dy - y;
        gaps[i] = (offX * offX + offY * offY) ** 0.5;
        metres[i] = along[i] + share * length;
    }
    return { gaps, metres };
}

/** Each stop's metres along a shape, in order and nearest overall, and off it. Null when the shape is not the stops'. */
function fitStops(path, positions) {
    const segments = path.points.length - 1;
    if (segments * positions.length > MAX_PAIRS) return null;

    // `cost[i]` is the least sum of gaps with the latest stop on segment i. Going backward within a segment counts as a
    // gap, or the stops of a street's way back would all fit its way out.
    const cost = new Float64Array(segments);
    let metresBefore = new Float32Array(segments);
    const steps = positions.map(position => {
        const { gaps, metres } = project(path, position);
        const cameFrom = new Int32Array(segments);
        for (let i = 0, best = 0, least = Infinity; i < segments; i++) {
            const before = cost[i];
            const staying = before + Math.max(0, metresBefore[i] - metres[i]);
            cameFrom[i] = least <= staying ? best : i;
            cost[i] = Math.min(least, staying) + gaps[i];
            if (before < least) {
                best = i;
                least = before;
            }
        }
        metresBefore = metres;
        return { cameFrom, metres, gaps };
    });
    const total = cost.reduce((a, b) => Math.min(a, b));
    if (total / positions.length > OFF_ROUTE_METRES) return null;

    const stopAlong = new Array(positions.length);
    const stopOff = new Array(positions.length);
    for (let stop = positions.length - 1, segment = cost.indexOf(total); stop >= 0; stop--) {
        stopAlong[stop] = Math.min(steps[stop].metres[segment], stopAlong[stop + 1] ?? Infinity);
        stopOff[stop] = steps[stop].gaps[segment];
        segment = steps[stop].cameFrom[segment];
    }
    return { stopAlong, stopOff };
}

/** A pattern's route: its `points`, the metres `along` it at each point, and for each stop the metres `stopAlong` and `stopOff` it. */
export const routePath = memoByObject(pattern => {
    const { timetable } = pattern;
    const known = pattern.stopNumbers().map(stop => timetable.stopPosition(stop));
    let last = known.find(Boolean) ?? [0, 0];
    const positions = known.map(position => (last = position ?? last));

    const shape = pattern.shape >= 0 && measure(timetable.shapePoints(pattern.shape));
    const fitted = shape && fitStops(shape, positions);
    if (fitted) return { ...shape, ...fitted, shaped: true };

    const straight = measure(positions);
    return { ...straight, stopAlong: straight.along, stopOff: positions.map(() => 0), shaped: false };
});

/** The first index at which `values`, which ascend, reach `metres`, and the share of the way to it from the one before. */
function locate(values, metres) {
    const index = values.findIndex(value => value >= metres);
    if (index < 0) return [values.length - 1, 1];
    return [index, index === 0 ? 0 : (metres - values[index - 1]) / (values[index] - values[index - 1])];
}

export function pointAlong({ points, along }, metres) {
    const [index, share] = locate(along, metres);
    const [from, to] = [points[Math.max(0, index - 1)], points[index]];
    return [from[0] + share * (to[0] - from[0]), from[1] + share * (to[1] - from[1])];
}

export function legAlong({ stopAlong }, metres) {
    const [nextStop, progress] = locate(stopAlong, metres);
    return { nextStop, progress };
}

export function metresAtLeg({ stopAlong }, { nextStop, progress }) {
    const from = stopAlong[Math.max(0, nextStop - 1)];
    return from + progress * ((stopAlong[nextStop] ?? from) - from);
}

/** The metres along a path of each pass that it makes by a position. There are none when the position is off it. */
export function nearestPasses(path, position) {
    const { gaps, metres } = project(path, position);
    let least = Infinity;
    for (let i = 0; i < gaps.length; i++) if (gaps[i] < least) least = gaps[i];
    // Without a shape, the street strays from the straight line between two stops.
    const allowed = i => Math.max(OFF_ROUTE_METRES, path.shaped ? 0 : (path.along[i + 1] - path.along[i]) / 2);

    const passes = [];
    for (let i = 0; i < gaps.length; i++) {
        const gap = gaps[i];
        if (gap <= least + AMBIGUOUS_METRES && gap <= allowed(i) && !(gaps[i - 1] < gap) && !(gaps[i + 1] < gap))
            passes.push(metres[i]);
    }
    return passes;
}
