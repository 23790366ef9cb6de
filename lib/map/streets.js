import { pathOf } from './paths.js';
import { project } from './projection.js';

// Points within about two metres count as one. Both cell numbers fit in one exact integer.
const CELLS_PER_DEGREE = 50000;
const cellOf = ([lat, lon]) =>
    Math.round((lat + 90) * CELLS_PER_DEGREE) * 2 ** 25 + Math.round((lon + 180) * CELLS_PER_DEGREE);

/** Remembers which pairs have been joined, in either order. Says whether this pair is new. */
function pairMemory() {
    const partners = new Map();

    return function isNew(a, b) {
        const first = a < b ? a : b;
        const second = a < b ? b : a;
        const known = partners.get(first);
        if (known?.includes(second)) return false;
        if (known) known.push(second);
        else partners.set(first, [second]);
        return true;
    };
}

/** Each pattern's course, or none where earlier ones join all its stops. Most patterns add no street. */
function* coursesOf(timetable) {
    const isNewLeg = pairMemory();
    const patterns = timetable.lines.flatMap(line => timetable.patternsOf(line.id));

    for (const pattern of patterns.sort((a, b) => (a.shape < 0) - (b.shape < 0))) {
        const stops = pattern.stopNumbers();
        const newLegs = stops.filter((stop, i) => i > 0 && isNewLeg(stops[i - 1], stop));

        if (newLegs.length === 0) yield [];
        else if (pattern.shape >= 0) yield timetable.shapePoints(pattern.shape);
        else yield stops.map(stop => timetable.stopPosition(stop)).filter(Boolean);
    }
}

/** Returns the streets that a region's lines run along, as paths. A stretch that several lines share comes once. */
export function* streetSteps(timetable) {
    const isNewStretch = pairMemory();
    const paths = [];

    for (const course of coursesOf(timetable)) {
        const cells = course.map(cellOf);
        const streets = [];
        let street = null;
        for (let i = 1; i < course.length; i++) {
            if (cells[i] === cells[i - 1]) continue;
            if (!isNewStretch(cells[i - 1], cells[i])) {
                street = null;
                continue;
            }
            if (!street) streets.push((street = [project(course[i - 1][0], course[i - 1][1])]));
            street.push(project(course[i][0], course[i][1]));
        }
        for (const points of streets) paths.push(pathOf(points));
        yield;
    }
    return paths;
}
