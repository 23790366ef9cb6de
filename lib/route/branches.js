import { refindSelection } from '../stops/refind.js';
import { MAX_LINES } from '../stops/selection.js';

const STOPS_PER_SHADE = 3;
const SHADES_PAST_STOP = [0.68, 0.6, 0.53, 0.46, 0.4];

/**
 * The patterns of a selection's lines that serve its stop in the watched direction: by line, then busiest first.
 * Each comes as `{ lineId, pattern, calls, stopKeys }`. `calls` are its places at the user's stop, and at those
 * `stopKeys` names the user's stop even when that is a station and the pattern calls at a platform.
 */
export function branchesAt(timetable, { stopKey, lineIds, directions }) {
    const patterns = timetable.patternsAt(stopKey);
    const isWatched = ({ lineId, direction }) => (directions?.[lineId] ?? direction) === direction;

    return lineIds
        .flatMap(lineId => patterns.filter(pattern => pattern.lineId === lineId && isWatched(pattern)))
        .map(pattern => {
            const calls = timetable.callsAt(pattern, stopKey);
            const stopKeys = pattern.stopKeys.map((key, place) => (calls.includes(place) ? stopKey : key));
            return { lineId: pattern.lineId, pattern, calls, stopKeys };
        });
}

/**
 * What to draw for a selection taken from an address: `{ selection, branches }` in this timetable's ids, or null when
 * none of its lines calls at its stop. An address has only ids, so a saved stop with the same ones supplies the name
 * and position by which changed ids are found again.
 */
export function routeOf(timetable, asked, savedStops) {
    if (asked.stopKey === undefined) return null;

    const saved = savedStops.find(stop => stop.regionId === asked.regionId && stop.stopKey === asked.stopKey);
    const wanted = { ...saved, ...asked, lineIds: asked.lineIds.slice(0, MAX_LINES) };
    const { selection, stopLost } = refindSelection(timetable, wanted);
    const branches = stopLost ? [] : branchesAt(timetable, selection);
    const lineIds = [...new Set(branches.map(branch => branch.lineId))];

    return branches.length > 0 ? { selection: { ...selection, lineIds }, branches } : null;
}

/** How strongly to draw the leg that ends at `place`: in full up to the user's stop, then ever fainter. */
export function opacityAt({ calls }, place) {
    const stopsPast = place - calls.at(-1);
    if (stopsPast <= 0) return 1;
    return SHADES_PAST_STOP[Math.floor((stopsPast - 1) / STOPS_PER_SHADE)] ?? SHADES_PAST_STOP.at(-1);
}
