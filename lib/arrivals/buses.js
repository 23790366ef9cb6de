import { leastBy } from '../leastBy.js';
import { memoByObject } from '../memo.js';
import { dayAt } from '../time.js';
import { metresAtPlace, nearestPasses, placeAlong, pointAlong, routePath } from './routePath.js';
import { keyOf, Run } from './Run.js';
import { earliestDay, indexTrips, liveRunsOf, runsOfDay } from './scheduledRuns.js';

const MOST_PER_WINDOW = 100;

const tripsOfLine = memoByObject((timetable, lineId) =>
    indexTrips(timetable, timetable.patternsOf(lineId), (_, times) => [{ from: times[1], to: times.at(-2) }]),
);

function busAt(pattern, place, position, identity) {
    const path = routePath(pattern.timetable, pattern);
    const [lat, lon] = position ?? pointAlong(path, metresAtPlace(path, place));
    const atEnd = place.nextStop >= pattern.length;

    return {
        ...identity,
        lineId: pattern.lineId,
        headsign: pattern.headsign,
        pattern,
        nextStop: atEnd ? pattern.length - 1 : place.nextStop,
        progress: atEnd ? 1 : place.progress,
        lat,
        lon,
    };
}

function busOfRun(run, now) {
    if ((run.live.update?.status ?? 'running') !== 'running') return [];

    const vehicle = run.vehicleAt(now);
    const place = vehicle?.place ?? run.placeByTime(now);
    const reported = Boolean(vehicle?.place ?? vehicle?.position);
    return place ? busAt(run.pattern, place, vehicle?.position, { key: run.key, tripId: run.tripId, reported }) : [];
}

/** A vehicle that names only its line goes on the busiest pattern that passes its position. */
function busOfStray(timetable, { id, lineId, position }) {
    for (const pattern of timetable.patternsOf(lineId)) {
        const path = routePath(timetable, pattern);
        const metres = leastBy(nearestPasses(path, position), pass => pass);
        if (metres !== undefined) {
            return busAt(pattern, placeAlong(path, metres), position, {
                key: `stray ${id}`,
                tripId: null,
                reported: true,
            });
        }
    }
    return [];
}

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
