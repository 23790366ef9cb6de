import { memoByObject } from '../memo.js';
import { Run } from '../realtime/Run.js';
import { dayAt } from '../time.js';
import { earliestDay, firstUntaken, indexTrips, knownRunsOf, runsOfDay } from './scheduledRuns.js';

// Far more than any line has on the road.
const MOST_BY_TIMETABLE = 100;

const tripsOfLine = memoByObject((timetable, lineId) =>
    indexTrips(timetable, timetable.patternsOf(lineId), (_, times) => [{ from: times[1], to: times.at(-2) }]),
);

function scheduledRuns(timetable, lineId, taken, now) {
    const index = tripsOfLine(timetable, lineId);
    const first = earliestDay(index, now);
    const days = Array.from({ length: Math.max(0, dayAt(now, timetable.timezone) + 2 - first) }, (_, i) => first + i);
    const runs = days.flatMap(day => runsOfDay(index, day, now, now, MOST_BY_TIMETABLE));

    return firstUntaken(timetable, runs, taken, MOST_BY_TIMETABLE).map(
        ({ trip, day, start }) => new Run(timetable, { trip, day, start }),
    );
}

/** A line's `runs` that may be under way, and its `strays`: vehicles that name the line but no run. */
export function busesOfLine({ timetable, realtime, lineId, now }) {
    const { runs, taken } = knownRunsOf(timetable, realtime, lineId);
    const strays = (realtime?.strays ?? []).filter(stray => stray.lineId === lineId && now <= stray.liveUntil);
    const isRunning = ({ record: { update, extraId } }) =>
        !update || (update.status === 'running' && !(extraId && now > update.liveUntil));

    // Strays are the very buses that the timetable would place a second time.
    if (strays.length > 0 && runs.length === 0) return { runs, strays };
    return { runs: [...runs.filter(isRunning), ...scheduledRuns(timetable, lineId, taken, now)], strays };
}
