import { addTo } from '../addTo.js';

// A line meets the others at the user's stop, whatever else that leaves unmerged.
const HOME_WEIGHT = 10000;
// A line is drawn upward only when that merges this many more stops.
const REVERSAL_GAIN = 3;

/** The heaviest common subsequence of two lists of stops: its weight, and for each of `stops` its row or -1. */
function align(rows, stops, home) {
    const width = stops.length + 1;
    const best = new Int32Array((rows.length + 1) * width);
    const weight = stop => (stop === home ? HOME_WEIGHT : 1);

    for (let r = rows.length - 1; r >= 0; r--) {
        for (let s = stops.length - 1, cell = r * width + s; s >= 0; s--, cell--) {
            const matched = rows[r] === stops[s] ? best[cell + width + 1] + weight(stops[s]) : 0;
            best[cell] = Math.max(matched, best[cell + width], best[cell + 1]);
        }
    }

    const matches = stops.map(() => -1);
    for (let r = 0, s = 0; r < rows.length && s < stops.length;) {
        if (rows[r] === stops[s]) matches[s++] = r++;
        else if (best[(r + 1) * width + s] >= best[r * width + s + 1]) r++;
        else s++;
    }
    return { weight: best[0], matches };
}

/**
 * The same rows, with those of `stops` brought into that order as far as the earlier lists allow. Stretches that no list
 * has yet joined could lie either way round, and it takes a later list to say which.
 */
function reordered(rows, stops) {
    const placed = new Set();
    const places = new Map(rows.map((row, place) => [row, place]));
    const unvisited = new Map();
    for (const row of rows) addTo(unvisited, row.stop, row);

    for (const row of stops.flatMap(stop => unvisited.get(stop)?.shift() ?? [])) {
        const needed = new Set(placed.has(row) ? [] : [row]);
        for (const each of needed) for (const other of each.above) if (!placed.has(other)) needed.add(other);
        [...needed].sort((a, b) => places.get(a) - places.get(b)).forEach(each => placed.add(each));
    }
    return [...new Set([...placed, ...rows])];
}

/** The best alignment of a list with the rows as they are or can be put: `{ rows, stops, weight, matches, isWhole }`. */
function fit(rows, stops, home) {
    const known = new Set(rows.map(row => row.stop));
    const alignedTo = order => {
        const { weight, matches } = align(
            order.map(row => row.stop),
            stops,
            home,
        );
        return {
            rows: order,
            stops,
            weight,
            matches,
            isWhole: stops.every((stop, i) => matches[i] >= 0 || !known.has(stop)),
        };
    };
    const plain = alignedTo(rows);
    const other = plain.isWhole ? plain : alignedTo(reordered(rows, stops));
    return other.weight > plain.weight ? other : plain;
}

/** Adds a row for each unmatched stop, beside the matched one that it follows or leads up to. */
function insertUnmatched(rows, stops, matches) {
    const own = stops.map((stop, i) => rows[matches[i]] ?? { stop, above: new Set() });
    const first = matches.find(row => row >= 0) ?? rows.length;
    const merged = rows.slice(0, first);
    let next = first;

    own.forEach((row, i) => {
        if (matches[i] >= 0) {
            merged.push(...rows.slice(next, matches[i]));
            next = matches[i] + 1;
        }
        merged.push(row);
        if (i > 0) row.above.add(own[i - 1]);
    });
    return { rows: [...merged, ...rows.slice(next)], own };
}

/**
 * Merges lists of stops into one column. Returns each row's stop in `stopKeys`, and in `courses` the rows of each list,
 * which run strictly down, or strictly up for a list that meets the others in the opposite order. A stop has a second
 * row when a list visits it twice, or when lists disagree on its order.
 */
export function mergeIntoRows(lists, homeStopKey) {
    const stopKeys = [...new Set(lists.flat())];
    const numbers = new Map(stopKeys.map((key, number) => [key, number]));
    const home = numbers.get(homeStopKey);
    let rows = [];

    const courses = lists.map(list => {
        const stops = list.map(key => numbers.get(key));
        const down = fit(rows, stops, home);
        const up = down.isWhole ? down : fit(rows, [...stops].reverse(), home);
        const isUpward = up.weight >= down.weight + REVERSAL_GAIN;
        const chosen = isUpward ? up : down;
        const added = insertUnmatched(chosen.rows, chosen.stops, chosen.matches);

        rows = added.rows;
        return isUpward ? added.own.reverse() : added.own;
    });

    const places = new Map(rows.map((row, place) => [row, place]));
    return {
        stopKeys: rows.map(row => stopKeys[row.stop]),
        courses: courses.map(course => course.map(row => places.get(row))),
    };
}
