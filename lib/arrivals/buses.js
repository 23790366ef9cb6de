import { memoByObject } from '../memo.js';
import { dayAt } from '../time.js';
import { destinationOf } from './destination.js';
import { metresAtPlace, nearestPasses, placeAlong, pointAlong, routePath } from './routePath.js';
import { keyOf, Run } from './Run.js';
import { earliestDay, indexTrips, liveRunsOf, runsOfDay } from './scheduledRuns.js';

const MOST_PER_WINDOW = 100;

const tripsOfLine = memoByObject((timetable, lineId) =>
    indexTrips(timetable, timetable.patternsOf(lineId), (_, times) => [{ from: times[1], to: times.at(-2) }]),
);

function busAt(pattern, place, position, identity) {
    const path = routePath(pattern);
    const [lat, lon] = position ?? pointAlong(path, metresAtPlace(path, place));
    const atEnd = place.nextStop >= pattern.length;

    return {
        lineId: pattern.lineId,
        ...identity,
        headsign: destinationOf(pattern.timetable.line(pattern.lineId), identity.headsign ?? pattern.headsign),
        pattern,
        nextStop: atEnd ? pattern.length - 1 : place.nextStop,
        progress: atEnd ? 1 : place.progress,
        standing: Boolean(place.standing),
        lat,
        lon,
    };
}

/** A bus with no pattern in the timetable goes on the busiest of `patterns` that passes its position. */
function busPassing(patterns, position, identity) {
    for (const pattern of patterns) {
        const path = routePath(pattern);
        const [metres] = nearestPasses(path, position);
        if (metres !== undefined) return busAt(pattern, placeAlong(path, metres), position, identity);
    }
    return [];
}

function busOfRun(run, now) {
    const vehicle = run.vehicleAt(now);
    const place = vehicle?.place ?? run.placeByTime(now);
    if (!place || (run.live.update?.status ?? 'running') !== 'running') return [];

    const { pattern, timetable } = run;
    const reported = Boolean(vehicle?.place ?? vehicle?.position);
    const identity = { key: run.key, tripId: run.tripId, headsign: pattern.headsign, reported };
    const bus = busAt(pattern, place, vehicle?.position, identity);
    if (!run.live.journey) return bus;

    const nextStopKey = pattern.stopKeys[bus.nextStop];
    const patterns = timetable.patternsOf(pattern.lineId).filter(({ stopKeys }) => stopKeys.includes(nextStopKey));
    return busPassing(patterns, [bus.lat, bus.lon], identity);
}

const busOfStray = (timetable, { id, lineId, position }) =>
    busPassing(timetable.patternsOf(lineId), position, { key: `stray ${id}`, tripId: null, reported: true });

function scheduledRuns(timetable, lineId, taken, now) {
    const index = tripsOfLine(timetable, lineId);
    const runs = [];
    for (let day = earliestDay(index, now); day <= dayAt(now, timetable.timezone) + 1; day++) {
        runs.push(...runsOfDay(index, day, now, now, MOST_PER_WINDOW));
    }
    return runs
        .filter(run => !taken.has(keyOf(run)))
        .map(({ trip, day, start }) => new Run(timetable, { trip, day, start }));
}

/**
 * The buses under way on some lines: `{ key, lineId, tripId, headsign, pattern, nextStop, progress, lat, lon, reported }`.
 * One that is not `reported` was placed by its times.
 */
export function busesOn({ timetable, realtime, lineIds, now }) {
    return lineIds.flatMap(lineId => {
        const { runs, taken } = liveRunsOf(timetable, realtime, lineId);
        const strays = (realtime?.strays ?? []).filter(stray => stray.lineId === lineId && now <= stray.liveUntil);
        // Strays are the very buses that the timetable would place a second time.
        const onlyStrays = strays.length > 0 && runs.length === 0;
        const known = onlyStrays ? [] : [...runs, ...scheduledRuns(timetable, lineId, taken, now)];

        return [...known.flatMap(run => busOfRun(run, now)), ...strays.flatMap(stray => busOfStray(timetable, stray))];
    });
}
