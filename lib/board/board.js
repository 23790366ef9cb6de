/**
 * A Board is all that a screen needs to draw one stop:
 * - `selection` (null until there is a timetable), `stopName`, `stopCode`, `demo` and `timezone`.
 * - `status`, as `healthOf` gives it, `dataAt`, and the `banner` or null.
 * - `rows`, or while there is no timetable, `pending`: `{ title, message }`.
 *
 * A Row is one watched line: `{ key, line, headsign, arrivals, empty, notes, lost, spoken }`. Each of its `arrivals` is a
 * Call in words. With none, `empty` has a `title` and a `detail`. `spoken` is all of it as one sentence.
 */
import { lineArrivals } from '../arrivals/arrivals.js';
import { healthOf, STALE_AFTER } from '../freshness/status.js';
import { resolveTarget } from '../stops/refind.js';
import { t } from '../text/index.js';
import { MINUTE } from '../time.js';
import { describeBanner } from './banner.js';
import { describeLostLine, describeRows } from './wording.js';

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
function nextChange(lines, feed, now) {
    const instants = lines
        .flatMap(line => line.calls)
        .flatMap(({ at, leavesAt, liveUntil }) => [now + ((at - now) % MINUTE), leavesAt, liveUntil]);
    return Math.min(...[...instants, feed.dataAt + STALE_AFTER].filter(instant => instant >= now)) + 1;
}

/** A target's `{ board, changesAt }` at `now`, from its region's state. */
export function describeBoard({ target, ...state }) {
    const { region, holding, feed, offline, clockOffset, now } = state;
    const { timetable } = holding;
    const { selection = null, stopLost, lostLines } = timetable ? resolveTarget(timetable, target, now) : {};
    const stop = selection && !stopLost ? timetable.stop(selection.stopKey) : target;
    const header = {
        selection,
        stopName: stop.name ?? stop.stopKey,
        stopCode: stop.code ?? null,
        demo: Boolean(region?.demo),
        timezone: timetable?.timezone ?? null,
        dataAt: feed.dataAt,
    };
    if (!timetable) {
        const status = holding.phase !== 'idle' ? 'loading' : offline ? 'offline' : 'error';
        const pending = describePending(holding, region);
        return { board: { ...header, status, banner: null, rows: null, pending }, changesAt: Infinity };
    }

    const health = healthOf(state);
    const lines = lineArrivals({ timetable, realtime: feed.realtime, selection, now });
    const calls = lines.flatMap(line => line.calls);
    const rows = [
        ...describeRows({ timetable, selection, lines, now, muted: health.muted }),
        ...lostLines.map(describeLostLine),
    ];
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

    return {
        board: { ...header, status: health.status, banner, rows, pending: null },
        changesAt: nextChange(lines, feed, now),
    };
}
