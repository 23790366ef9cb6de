/** What a rider needs to know of the buses beyond a line's two slots. */
import { entryOf } from '../dictionary.js';
import { leastBy } from '../leastBy.js';
import { dayAt, HOUR } from '../time.js';
import { firstCallFrom, LOOK_AHEAD } from './arrivals.js';

const LONG_GAP = 4 * HOUR;

/** Whether no bus follows one of a line's shown `calls` in its direction for a long time. */
export function isLastBus(query, stopKey, call, calls) {
    const { timetable } = query;
    const direction = call.direction ?? undefined;
    const follows = other => other.direction === call.direction && other.at - call.at < LONG_GAP;
    if (calls.slice(calls.indexOf(call) + 1).some(follows)) return false;

    const next = firstCallFrom(query, { stopKey, lineId: call.lineId, direction }, call.at + 1);
    // Nothing is known of what follows the timetable's end.
    return next ? next.at - call.at >= LONG_GAP : dayAt(call.at + LONG_GAP, timetable.timezone) <= timetable.lastDay;
}

/** The soonest bus of `lineArrivals`' result, or beyond it, that a walk of `walk` ms still reaches, or null. */
export function busToCatch(query, { stopKey, directions }, lines, walk) {
    const from = query.now + walk;
    const firsts = lines
        .filter(({ closure, calls }) => !closure && calls.length > 0)
        .map(
            ({ lineId, calls }) =>
                calls.find(call => call.at >= from) ??
                firstCallFrom(query, { stopKey, lineId, direction: entryOf(directions, lineId) }, from),
        )
        .filter(call => call && call.at <= query.now + LOOK_AHEAD);

    return leastBy(firsts, call => call.at) ?? null;
}
