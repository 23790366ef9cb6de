import { Run } from '../arrivals/Run.js';
import { HOUR, MINUTE } from '../time.js';

// A call has come due once the board reads "Now".
const DUE_WITHIN = MINUTE;
const KEPT_AFTER_END = HOUR;

export const isOver = (timetable, live, now) => now > new Run(timetable, live).lastKnownEnd() + KEPT_AFTER_END;

/** How many of a run's calls came due while their prediction was live, or were known to be behind the bus before. */
function callsBehind(run, now) {
    const { update, behind = 0 } = run.live;
    if (!update || update.fetchedAt > update.liveUntil) return behind;

    const dueBy = Math.min(now, update.liveUntil) + DUE_WITHIN;
    for (let place = run.pattern.length - 1; place >= behind; place--) {
        const estimate = run.estimate(place);
        if (estimate && estimate.at < dueBy) return place + 1;
    }
    return behind;
}

/** The run that a new update is about, with what was known of it before. The new update's predictions overrule that. */
export function withMemory(timetable, fresh, before, now) {
    if (!before || fresh.journey || before.journey) return fresh;

    const { delays, direct, liveUntil } = fresh.update;
    const firstPredicted = direct[0] ?? (delays[0] === null ? Infinity : 0);
    const behind = Math.min(callsBehind(new Run(timetable, before), now), now <= liveUntil ? firstPredicted : Infinity);
    return { ...fresh, behind, vehicle: before.vehicle };
}

/**
 * What is kept of a run that the feed no longer mentions, or null. Its predictions stop being live. Feeds drop a
 * cancelled trip once it is due to start, so a cancellation is taken as withdrawn only before then.
 */
export function remembered(timetable, before, now) {
    if (before.trip === 0 || isOver(timetable, before, now)) return null;
    if (!before.update) return before;

    const run = new Run(timetable, before);
    if (now < run.scheduledDeparture(0) && !before.vehicle) return null;

    const update = { ...before.update, liveUntil: Math.min(before.update.liveUntil, now - 1) };
    return { ...before, update, behind: callsBehind(run, now) };
}
