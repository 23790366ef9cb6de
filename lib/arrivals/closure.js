import { getDistance } from 'geolib';

import { leastBy } from '../leastBy.js';
import { noServiceUntil } from './alerts.js';

const FEWEST_SKIPS = 2;

/** The stops at which a bus takes passengers, by key. */
const stopsServed = ({ pattern, skipped }) =>
    pattern.stopKeys.filter((_, place) => pattern.canBoardAt(place) && !skipped.includes(place));

/** The nearest other stop that all these buses serve, or failing that the first of them, as `{ stop, metres }` or null. */
function nearestServed(query, { stopKey, lineId }, buses) {
    const { timetable } = query;
    const home = timetable.stop(stopKey);
    if (home.lat === null) return null;

    const [first, ...others] = buses.map(stopsServed);
    const ways = [buses[0].pattern.direction];
    const open = first
        .filter(key => !timetable.isAt(timetable.stopNumber(key), timetable.stopNumber(stopKey)))
        .map(key => timetable.stop(key))
        .filter(stop => stop.lat !== null && noServiceUntil(query, stop.stopKey, lineId, ways) === null);
    const shared = open.filter(stop => others.every(keys => keys.includes(stop.stopKey)));
    const stop = leastBy(shared.length > 0 ? shared : open, each => getDistance(home, each));
    return stop ? { stop, metres: getDistance(home, stop) } : null;
}

/**
 * Whether a line is not stopping at a stop, given its `patterns` and `ways` there and its Calls still to come: null, or
 * `{ until, nearest }`. It holds at least `until` that instant if no news comes.
 */
export function closureOf(query, line, calls) {
    const running = calls.filter(call => call.status === 'running');
    if (running.some(call => call.estimatedAt !== null)) return null;

    const skips = [...new Map(calls.filter(call => call.status === 'skipped').map(call => [call.run, call])).values()];
    const allSkip = skips.length >= FEWEST_SKIPS && !running.some(call => call.run.sightingAt(query.now));
    const until = allSkip
        ? skips.at(-FEWEST_SKIPS).leavesAt
        : noServiceUntil(query, line.stopKey, line.lineId, line.ways);
    if (until === null) return null;

    const buses =
        skips.length > 0
            ? skips.map(({ run }) => ({ pattern: run.pattern, skipped: run.record.update.skipped }))
            : [{ pattern: line.patterns[0], skipped: [] }];
    return { until, nearest: nearestServed(query, line, buses) };
}
