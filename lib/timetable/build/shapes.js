import simplify from 'simplify-js';

import { groupBy, groupOf } from '../columns.js';
import { DEGREE } from '../gtfs/Draft.js';
import { SliceSet } from '../SliceSet.js';

// About two metres.
const TOLERANCE = 2e-5 * DEGREE;
// Simplifying a long shape in parts bounds both its worst case and the length of a step.
const POINTS_PER_STEP = 512;

/** Each distinct shape as `lat, lon` pairs, and for each shape id its number among them (0 for none). */
export function* buildShapes({ shapePoints, shapeIds, lost }) {
    const [sequence, lat, lon] = ['sequence', 'lat', 'lon'].map(name => shapePoints[name].toArray());
    const rowsByShape = yield* groupBy(shapePoints.shape.toArray(), shapeIds.size);
    const shapes = new SliceSet(Int32Array);
    const shapeNumbers = new Int32Array(shapeIds.size);

    for (let shape = 1; shape < shapeIds.size; shape++) {
        const rows = groupOf(rowsByShape, shape);
        if (rows.length < 2 || lost.shapes.has(shape)) continue;
        if (rows.some((row, i) => i > 0 && sequence[row] < sequence[rows[i - 1]])) {
            rows.sort((a, b) => sequence[a] - sequence[b]);
        }

        const kept = [lat[rows[0]], lon[rows[0]]];
        for (let from = 0; from < rows.length - 1; from += POINTS_PER_STEP) {
            const part = Array.from(rows.subarray(from, from + POINTS_PER_STEP + 1), row => ({
                x: lon[row],
                y: lat[row],
            }));
            for (const { x, y } of simplify(part, TOLERANCE, true).slice(1)) kept.push(y, x);
            yield;
        }
        shapeNumbers[shape] = shapes.add(new Int32Array(kept));
    }
    return { shapes: shapes.toGroups(), shapeNumbers };
}
