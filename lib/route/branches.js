import { placesAt, runsInDirection } from '../arrivals/arrivals.js';
import { entryOf } from '../dictionary.js';
import { memoByObject } from '../memo.js';
import { resolveTarget } from '../stops/refind.js';
import { MAX_LINES, selectionFromParams } from '../stops/selection.js';
import { watchedLines } from '../stops/watchedLines.js';

const STOPS_PER_SHADE = 3;
const SHADES_PAST_STOP = [0.68, 0.6, 0.53, 0.46, 0.4];

const branchOf = memoByObject((pattern, stopKey) => {
    const calls = placesAt(pattern, stopKey);
    const stopKeys = pattern.stopKeys.map((key, place) => (calls.includes(place) ? stopKey : key));
    return { lineId: pattern.lineId, pattern, calls, stopKeys };
});

/**
 * The patterns of a Selection's lines that serve its stop in the watched direction: by line, then busiest first.
 * Each comes as `{ lineId, pattern, calls, stopKeys }`. `calls` are its places at the user's stop, and at those
 * `stopKeys` names the user's stop even when that is a station and the pattern calls at a platform.
 */
export function branchesAt(timetable, { stopKey, lineIds, directions }) {
    const patterns = timetable.patternsAt(stopKey);
    const isWatched = lineId => pattern =>
        pattern.lineId === lineId && runsInDirection(pattern, entryOf(directions, lineId));

    return lineIds.flatMap(lineId => patterns.filter(isWatched(lineId))).map(pattern => branchOf(pattern, stopKey));
}

/** What to draw for an address: `{ selection, branches, watched }`, or null when none of its lines calls at its stop. */
export function routeOf(timetable, params, now) {
    const resolved = lines => {
        const asked = selectionFromParams({ ...params, lines });
        return resolveTarget(timetable, { ...asked, lineIds: asked.lineIds.slice(0, MAX_LINES) }, now);
    };
    const { selection, stopLost } = resolved(params.lines);
    const branches = stopLost ? [] : branchesAt(timetable, selection);
    if (branches.length === 0) return null;

    const lineIds = [...new Set(branches.map(branch => branch.lineId))];
    const colored = watchedLines(timetable, [
        ...new Set([...resolved(params.among).selection.lineIds, ...selection.lineIds]),
    ]);
    return { selection: { ...selection, lineIds }, branches, watched: lineIds.map(id => colored.get(id)) };
}

/** How strongly to draw the leg that ends at `place`: in full up to the user's stop, then ever fainter. */
export function opacityAt({ calls }, place) {
    const stopsPast = place - calls.at(-1);
    if (stopsPast <= 0) return 1;
    return SHADES_PAST_STOP[Math.floor((stopsPast - 1) / STOPS_PER_SHADE)] ?? SHADES_PAST_STOP.at(-1);
}
