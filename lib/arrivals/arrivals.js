import { entryOf } from '../dictionary.js';
import { memoByObject } from '../memo.js';
import { Run } from '../realtime/Run.js';
import { dayAt, HOUR, isoInstant, serviceDayStart } from '../time.js';
import { callAt, LEAVES_AFTER, shownCall } from './call.js';
import { closureOf } from './closure.js';
import { earliestDay, firstUntaken, indexTrips, knownRunsOf, runsOfDay } from './scheduledRuns.js';

export const LOOK_AHEAD = 12 * HOUR;
const SHOWN_PER_LINE = 2;
const MOST_WAITING = 3;
const NEXT_BUS_WITHIN_DAYS = 56;

/** A trip with no direction_id is in either direction, and with no `direction` asked for, every trip is. */
export const runsInDirection = (pattern, direction) =>
    direction === undefined || [null, direction].includes(pattern.direction);

const byTime = (a, b) => a.at - b.at;

export const placesAt = memoByObject((pattern, stopKey) => pattern.timetable.callsAt(pattern, stopKey));

/** A line at a stop, one way or both: its `patterns` there, their directions as `ways`, and an `index` of their trips. */
const lineAt = memoByObject((timetable, stopKey, lineId, direction) => {
    const patterns = timetable
        .patternsAt(stopKey)
        .filter(pattern => pattern.lineId === lineId && runsInDirection(pattern, direction));
    const index = indexTrips(timetable, patterns, (pattern, times) =>
        placesAt(pattern, stopKey).map(place => ({
            place,
            from: times[place * 2 + (place === 0 ? 1 : 0)],
            to: times[place * 2 + 1],
        })),
    );

    return { stopKey, lineId, direction, patterns, ways: [...new Set(patterns.map(each => each.direction))], index };
});

/** The first `limit` calls, of those that leave `from` on, of runs that realtime says nothing of. Past `until`, one is enough. */
function scheduledCalls(index, taken, { now, from, until, limit }) {
    const { timetable } = index;
    const lastDay = Math.min(timetable.lastDay, dayAt(until, timetable.timezone) + NEXT_BUS_WITHIN_DAYS);
    let found = [];

    for (let day = earliestDay(index, from); day <= lastDay; day++) {
        const enough = found[limit - 1] ?? found.find(({ at }) => at > until);
        if (enough && enough.at < serviceDayStart(day, timetable.timezone)) break;

        const more = runsOfDay(index, day, from, enough?.at ?? Infinity, limit + taken.size);
        found = firstUntaken(timetable, [...found, ...more], taken, limit);
    }
    return found.map(({ trip, day, start, span }) => callAt(new Run(timetable, { trip, day, start }), span.place, now));
}

/** Every Call that realtime knows of, with the timetable's within `range`, soonest first. */
function callsOf({ timetable, realtime, now }, { stopKey, lineId, direction, index }, range) {
    const { runs, taken } = knownRunsOf(timetable, realtime, lineId);
    const liveCalls = runs
        .filter(run => runsInDirection(run.pattern, direction))
        .flatMap(run => placesAt(run.pattern, stopKey).map(place => callAt(run, place, now)));

    return [...liveCalls, ...scheduledCalls(index, taken, { ...range, now })].filter(Boolean).sort(byTime);
}

/** A line's first bus at the instant `from` or later, however far down the list, as a shown Call or null. */
export function firstCallFrom(query, { stopKey, lineId, direction }, from) {
    const line = lineAt(query.timetable, stopKey, lineId, direction);
    // Those that wait at the stop at that instant come first.
    const calls = callsOf(query, line, { from, until: from + LOOK_AHEAD, limit: MOST_WAITING + 1 });
    const first = calls.find(call => call.status === 'running' && call.at >= from);
    return first ? shownCall(first, query.now) : null;
}

/**
 * The arrivals of a selection `{ stopKey, lineIds, directions }` at `now`. `realtime` and `alerts` may be null. For each line:
 * - `calls`: the next `limit` within `horizon`, soonest first.
 * - `notes`: the cancelled and skipped calls that would have come before the last of those.
 * - `later`: when there are no calls, the first one past the horizon, or null.
 * - `served`: whether the timetable has the line calling at this stop at all, and `ways`, in which directions.
 * - `closure`: what `closureOf` says.
 */
export function lineArrivals({ selection, limit = SHOWN_PER_LINE, horizon = LOOK_AHEAD, ...query }) {
    const { timetable, now } = query;
    const until = now + horizon;

    return selection.lineIds.map(lineId => {
        const line = lineAt(timetable, selection.stopKey, lineId, entryOf(selection.directions, lineId));
        const all = callsOf(query, line, { from: now - LEAVES_AFTER, until, limit });
        const running = all.filter(call => call.status === 'running');
        const calls = running.filter(call => call.at <= until).slice(0, limit);
        const notesUntil = calls[limit - 1]?.at ?? until;

        return {
            lineId,
            calls: calls.map(call => shownCall(call, now)),
            notes: all
                .filter(call => call.status !== 'running' && call.at <= notesUntil)
                .map(({ status, at, run }) => ({ status, at, tripId: run.tripId, day: run.record.day })),
            later: calls.length === 0 && running.length > 0 ? shownCall(running[0], now) : null,
            served: line.patterns.length > 0,
            ways: line.ways,
            closure: closureOf(query, line, all),
        };
    });
}

/** A call as an Arrival record. */
export function toArrival(
    { routeId, tripId, headsign, scheduledAt, estimatedAt, stopsAway, vehicleProgress },
    fetchedAt,
) {
    return {
        lineId: routeId,
        tripId,
        headsign,
        scheduledAt: isoInstant(scheduledAt),
        estimatedAt: estimatedAt === null ? null : isoInstant(estimatedAt),
        kind: estimatedAt === null ? 'scheduled' : 'live',
        stopsAway,
        vehicleProgress,
        fetchedAt: isoInstant(fetchedAt),
    };
}
