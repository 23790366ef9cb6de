import simplify from 'simplify-js';

import { boxAround, boxesMeet } from './plane.js';

const PIXEL_TOLERANCE = 0.5;

/** A list of points, with its box and room to keep it simplified for each zoom level. */
export const pathOf = points => ({ points, box: boxAround(points), levels: new Map() });

function simplified(path, scale) {
    const level = Math.ceil(Math.log2(scale));
    if (!path.levels.has(level)) path.levels.set(level, simplify(path.points, PIXEL_TOLERANCE / 2 ** level));
    return path.levels.get(level);
}

const sidesPassed = ({ x, y }, box) =>
    (x < box.left ? 1 : 0) | (x > box.right ? 2 : 0) | (y < box.top ? 4 : 0) | (y > box.bottom ? 8 : 0);

/** Drops each point that lies with both its neighbours beyond one side of `box`, which changes nothing inside it. */
function trimmed(points, box) {
    const kept = [points[0]];
    for (let i = 1; i < points.length; i++) {
        const hidden =
            i < points.length - 1 &&
            sidesPassed(kept[kept.length - 1], box) & sidesPassed(points[i], box) & sidesPassed(points[i + 1], box);
        if (!hidden) kept.push(points[i]);
    }
    return kept;
}

/** The fewest points that draw `paths`, open or closed, inside `box` at `scale`. */
export function visiblePaths(paths, box, scale) {
    const fillsAPixel = ({ left, top, right, bottom }) => (right - left + bottom - top) * scale >= 1;

    return paths
        .filter(path => boxesMeet(path.box, box) && fillsAPixel(path.box))
        .map(path => trimmed(simplified(path, scale), box));
}

/** The same path, `gap` to the right of its direction of travel. */
export function shiftedAside(points, gap) {
    if (gap === 0) return points;

    const heading = (from, to) => {
        const length = Math.hypot(to.x - from.x, to.y - from.y) || 1;
        return { x: (to.x - from.x) / length, y: (to.y - from.y) / length };
    };
    return points.map((point, i) => {
        const before = heading(points[i - 1] ?? point, point);
        const after = heading(point, points[i + 1] ?? point);
        const along = heading({ x: -before.x, y: -before.y }, after);
        return { x: point.x - along.y * gap, y: point.y + along.x * gap };
    });
}
