/** What a RunRecord keeps between fetches, so that a bus neither vanishes, returns nor jumps. */
import { HOUR, MINUTE } from '../time.js';
import { Run } from './Run.js';

// A call has come due once the board reads "Now".
const DUE_WITHIN = MINUTE;
const KEPT_AFTER_END = HOUR;

export const isOver = (timetable, record, now) => now > new Run(timetable, record).lastKnownEnd() + KEPT_AFTER_END;

export const hasPredictions = ({ delays }) => delays.some(delay => delay !== null);

/** How many of a run's calls came due while their prediction was live, or were known to be behind the bus before. */
function callsBehind(run, now) {
    const { update, behind = 0 } = run.record;
    if (!update) return behind;

    const dueBy = Math.min(now, update.liveUntil) + DUE_WITHIN;
    for (let place = run.pattern.length - 1; place >= behind; place--) {
        const predicted = run.predicted(place);
        // A late bus that is due within the minute keeps its estimate, and leaves by it.
        const counts =
            predicted?.at < dueBy &&
            (predicted.at <= run.scheduled(place).at || predicted.departure < dueBy - 2 * DUE_WITHIN);
        if (counts) return place + 1;
    }
    return behind;
}

const lapsed = (update, now) => ({ ...update, liveUntil: Math.min(update.liveUntil, now - 1) });

/** The run that a new update is about, with what was known of it before. The new update's predictions overrule that. */
export function withMemory(timetable, fresh, before, now) {
    if (!before) return fresh;

    const { update } = fresh;
    const same = before.update?.sentAt === update.sentAt;
    if (before.update?.sentAt > update.sentAt) return before;
    if (fresh.journey || before.journey) return fresh;

    const behind = callsBehind(new Run(timetable, before), now);
    if (before.update && !hasPredictions(update)) {
        const { status, skipped } = update;
        return { ...before, update: { ...lapsed(before.update, now), status, skipped }, behind };
    }

    const firstPredicted = update.delays.findIndex(delay => delay !== null) >> 1;
    return {
        ...fresh,
        update: same ? { ...update, receivedAt: before.update.receivedAt } : update,
        behind: firstPredicted < 0 ? behind : Math.min(behind, update.direct[0] ?? firstPredicted),
        vehicle: before.vehicle,
    };
}

/**
 * What is kept of a run that the feed no longer mentions, or null. Its predictions stop being live. Feeds drop a
 * cancelled trip once it is due to start, so a cancellation or a skip is taken as withdrawn only before then.
 */
export function remembered(timetable, before, now) {
    if (before.extraId || isOver(timetable, before, now)) return null;
    if (!before.update) return before;

    const run = new Run(timetable, before);
    const withdrawn = now < run.scheduledDeparture(0) && !before.vehicle;
    if (withdrawn && (before.update.status !== 'running' || before.journey || !hasPredictions(before.update)))
        return null;

    const update = { ...lapsed(before.update, now), ...(withdrawn && { skipped: [] }), dropped: true };
    return { ...before, update, behind: callsBehind(run, now) };
}
