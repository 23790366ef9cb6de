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

/** Adds a row for each unmatched stop, beside the matched one that it follows or leads up to. */
function insertUnmatched(rows, stops, matches) {
    const own = stops.map((stop, i) => rows[matches[i]] ?? { stop });
    const first = matches.find(row => row >= 0) ?? rows.length;
    const merged = rows.slice(0, first);
    let next = first;

    own.forEach((row, i) => {
        if (matches[i] >= 0) {
            merged.push(...rows.slice(next, matches[i]));
            next = matches[i] + 1;
        }
        merged.push(row);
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
        const column = rows.map(row => row.stop);
        const [down, up] = [list, [...list].reverse()]
            .map(keys => keys.map(key => numbers.get(key)))
            .map(stops => ({ stops, ...align(column, stops, home) }));
        const chosen = up.weight >= down.weight + REVERSAL_GAIN ? up : down;
        const added = insertUnmatched(rows, chosen.stops, chosen.matches);

        rows = added.rows;
        return chosen === up ? added.own.reverse() : added.own;
    });

    const places = new Map(rows.map((row, place) => [row, place]));
    return {
        stopKeys: rows.map(row => stopKeys[row.stop]),
        courses: courses.map(course => course.map(row => places.get(row))),
    };
}
