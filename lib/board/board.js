/**
 * A Board is all that a screen needs to draw one stop:
 * - `selection` (null until there is a timetable), `stopName`, `stopCode`, `demo` and `timezone`.
 * - `status`, as `healthOf` gives it, `dataAt`, and the `banner` or null.
 * - `rows`, or while there is no timetable, `pending`: `{ title, message }`.
 * - `leave`, which is null with no walk time, and `alerts`, each of which says whether it is `dismissed`.
 */
import { alertsAt } from '../arrivals/alerts.js';
import { lineArrivals } from '../arrivals/arrivals.js';
import { busToCatch } from '../arrivals/outlook.js';
import { healthOf, STALE_AFTER } from '../freshness/status.js';
import { resolveTarget } from '../stops/refind.js';
import { watchedLines } from '../stops/watchedLines.js';
import { t } from '../text/index.js';
import { MINUTE } from '../time.js';
import { stopName } from '../timetable/names.js';
import { describeAlert, describeLeave } from './advice.js';
import { describeBanner } from './banner.js';
import { describeLostLine, describeRow } from './rows.js';

/** What to show for a Holding that has no timetable yet. */
export function describePending({ phase, fault }, region) {
    const failed = phase === 'idle';
    const name = region?.name ?? '';

    return {
        title: t(`timetable.${failed && fault?.code === 'cancelled' ? 'cancelled' : failed ? 'failed' : phase}`, {
            name,
        }),
        message: fault?.message ?? t('timetable.once'),
    };
}

/** The next instant at which a figure turns over, a bus leaves, or data lapses. */
function nextChange(calls, feed, now) {
    const instants = calls.flatMap(({ at, leavesAt, liveUntil }) => [now + ((at - now) % MINUTE), leavesAt, liveUntil]);
    return Math.min(...[...instants, feed.dataAt + STALE_AFTER].filter(instant => instant >= now)) + 1;
}

/** `{ rows, leave, alerts }`, and the `calls` that they rest on. */
function describeLines(query, dismissed) {
    const { timetable, selection, walk } = query;
    const lines = lineArrivals(query);
    const shown = watchedLines(timetable, selection.lineIds);
    const toCatch = walk > 0 ? busToCatch(query, selection, lines, walk) : null;
    const leave = toCatch && describeLeave(query, toCatch);
    const alerts = alertsAt(query, selection.stopKey, lines).map(alert => ({
        ...describeAlert(alert),
        dismissed: dismissed.includes(alert.key),
    }));

    const nextAt = ({ closure, calls, later }) =>
        (closure ? undefined : (calls[0] ?? later)?.at) ?? Number.MAX_SAFE_INTEGER;
    const byNextBus = [...lines].sort((a, b) => nextAt(a) - nextAt(b));
    const rows = lines.map(entry => {
        const count = alerts.filter(alert => !alert.dismissed && alert.lineIds.includes(entry.lineId)).length;
        const more = [leave?.lineId === entry.lineId && leave.spoken, count > 0 && t('alert.count', { count })];
        return { ...describeRow(query, entry, shown.get(entry.lineId), more), turn: byNextBus.indexOf(entry) };
    });
    return { rows, leave, alerts, calls: [...lines.flatMap(line => line.calls), ...(toCatch ? [toCatch] : [])] };
}

/**
 * A target's `{ board, changesAt }` at `now`, from its region's state. `limit` is the number of buses in a row, and
 * `dismissed` lists the keys of alerts.
 */
export function describeBoard({ target, limit, dismissed = [], ...state }) {
    const { region, holding, feed, offline, clockOffset, now } = state;
    const { timetable } = holding;
    const { selection = null, stopLost, lostLines } = timetable ? resolveTarget(timetable, target, now) : {};
    const stop = selection && !stopLost ? timetable.stop(selection.stopKey) : target;
    const header = {
        selection,
        stopName: stop.name === undefined ? stop.stopKey : stopName(stop),
        stopCode: stop.code ?? null,
        demo: Boolean(region?.demo),
        timezone: timetable?.timezone ?? null,
        dataAt: feed.dataAt,
    };
    if (!timetable) {
        const status = holding.phase !== 'idle' ? 'loading' : offline ? 'offline' : 'error';
        const pending = describePending(holding, region);
        const board = { ...header, status, banner: null, rows: null, leave: null, alerts: [], pending };
        return { board, changesAt: Infinity };
    }

    const health = healthOf(state);
    const walk = (target.walkMinutes ?? 0) * MINUTE;
    const query = { timetable, realtime: feed.realtime, alerts: feed.alerts, selection, now, limit };
    const { rows, calls, ...advice } = describeLines({ ...query, muted: health.muted, walk }, dismissed);
    const banner = describeBanner({
        health,
        feed,
        timetable,
        timetableFault: holding.fault,
        stopLost,
        clockOffset,
        hasArrivals: calls.length > 0,
        predicted: calls.some(call => call.estimatedAt !== null),
        now,
    });
    const content = { rows: [...rows, ...lostLines.map(describeLostLine)], ...advice };

    return {
        board: { ...header, status: health.status, banner, ...content, pending: null },
        changesAt: nextChange(calls, feed, now),
    };
}

/** A Board's rows with the soonest bus first, for a screen that shows one at a time. */
export const soonestFirst = rows => [...rows].sort((a, b) => (a.turn ?? rows.length) - (b.turn ?? rows.length));
