import { memoByObject } from '../memo.js';
import { busKeyOf, lineOf, Run } from '../realtime/Run.js';
import { DAY, dayAt, SECOND, serviceDayStart } from '../time.js';

/**
 * The trips of some patterns, ready to search by day. `spans(pattern, times)` lists the parts of a trip that matter, as
 * `{ from, to }` in seconds from its start.
 */
export function indexTrips(timetable, patterns, spans) {
    const byService = new Map();
    let latest = 0;

    for (const pattern of patterns) {
        for (const trip of pattern.trips) {
            const service = timetable.serviceOf(trip);
            const times = timetable.runningTimesOf(trip);
            const start = timetable.startOfTrip(trip);
            const windows = timetable.calendar.frequenciesOf(trip)?.map(window => ({
                first: window.start - times[1],
                end: window.end - times[1],
                headway: window.headway,
            })) ?? [{ first: start, end: start + 1, headway: 1 }];

            if (!byService.has(service)) byService.set(service, []);
            for (const span of spans(pattern, times)) {
                for (const window of windows) {
                    byService.get(service).push({ trip, span, window });
                    latest = Math.max(latest, window.end + span.to);
                }
            }
        }
    }
    return { timetable, byService, latest };
}

/** The first service day whose trips can still matter at `now`. */
export const earliestDay = ({ timetable, latest }, now) =>
    Math.max(timetable.firstDay, dayAt(now, timetable.timezone) - Math.ceil((latest * SECOND) / DAY));

/** A day's runs whose span ends at `from` or later and begins by `to`: at most `most` from each frequency window. */
export function runsOfDay({ timetable, byService }, day, from, to, most) {
    const running = timetable.calendar.servicesOn(day);
    const dayStart = serviceDayStart(day, timetable.timezone);
    const [fromSeconds, toSeconds] = [(from - dayStart) / SECOND, (to - dayStart) / SECOND];
    const found = [];

    for (const [service, entries] of byService) {
        if (!running[service]) continue;
        for (const { trip, span, window } of entries) {
            const { first, end, headway } = window;
            if (end + span.to <= fromSeconds) continue;

            let start = first + headway * Math.max(0, Math.ceil((fromSeconds - span.to - first) / headway));
            for (
                let count = 0;
                count < most && start < end && start + span.from <= toSeconds;
                count++, start += headway
            ) {
                found.push({ trip, day, start, span, at: dayStart + (start + span.from) * SECOND });
            }
        }
    }
    return found;
}

/** The first `most` of `runs`, soonest first, each bus once, and none that realtime has `taken`. */
export function firstUntaken(timetable, runs, taken, most) {
    const seen = new Set();
    const kept = [];
    for (const run of runs.sort((a, b) => a.at - b.at || a.trip - b.trip)) {
        if (kept.length === most) break;
        const bus = busKeyOf(timetable, run);
        const visit = `${bus} ${run.span.place}`;
        if (!taken.has(bus) && !seen.has(visit)) kept.push(run);
        seen.add(visit);
    }
    return kept;
}

const NOTHING_LIVE = { runs: [], taken: new Set() };

const runsByLine = memoByObject(() => new Map());

/** A line's runs that realtime knows of, and the bus keys of the timetable's runs that they stand for. */
export function knownRunsOf(timetable, realtime, lineId) {
    if (realtime?.timetableId !== timetable.id) return NOTHING_LIVE;

    const known = runsByLine(realtime);
    if (!known.has(lineId)) {
        const records = realtime.runs.filter(record => lineOf(timetable, record) === lineId);
        const isDropped = record => Boolean(record.update?.dropped);
        const busesOf = some => new Set(some.map(record => busKeyOf(timetable, record)));
        // A feed may move from one copy of a trip to another.
        const tracked = busesOf(records.filter(record => !isDropped(record)));
        const current = records.filter(record => !isDropped(record) || !tracked.has(busKeyOf(timetable, record)));
        known.set(lineId, { runs: current.map(record => new Run(timetable, record)), taken: busesOf(records) });
    }
    return known.get(lineId);
}
