import { describeBanner } from '../freshness/banner.js';
import { isOld, mainFeedUrl, STALE_AFTER, statusOf } from '../freshness/status.js';
import { refindSelection } from '../stops/refind.js';
import { savedLineName } from '../stops/savedStop.js';
import { t } from '../text/index.js';
import { MINUTE } from '../time.js';
import { lineArrivals } from './arrivals.js';
import { describeLostLine, describeRows } from './wording.js';

/** What to show for a timetable `{ phase, fault }` that is not there yet. */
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
    return Math.min(...[...instants, feed.lastSuccessAt + STALE_AFTER].filter(instant => instant >= now)) + 1;
}

/**
 * Everything that a board shows, as `{ board, changesAt }`. `stored` is the region's `{ timetable, phase, fault }`,
 * and `feed` is shaped like NO_FEED.
 */
export function describeBoard({ selection: saved, region, stored, feed, offline, clockOffset, now }) {
    const { timetable } = stored;
    const found = timetable && refindSelection(timetable, saved);
    const stop = found && !found.stopLost ? timetable.stop(found.selection.stopKey) : null;
    const header = {
        selection: found?.selection ?? saved,
        stopName: stop?.name ?? saved.name ?? saved.stopKey,
        stopCode: (stop ?? saved).code ?? null,
        demo: Boolean(region?.demo),
        timezone: timetable?.timezone ?? null,
        lastSuccessAt: feed.lastSuccessAt,
    };
    if (!timetable) {
        const status = stored.phase !== 'idle' ? 'loading' : offline ? 'offline' : 'error';
        const pending = describePending(stored, region);
        return { board: { ...header, status, banner: null, rows: null, pending }, changesAt: Infinity };
    }

    const { selection, stopLost, lostLineIds } = found;
    const { realtime } = feed;
    const lines = stopLost ? [] : lineArrivals({ timetable, realtime, selection, now });
    const calls = lines.flatMap(line => line.calls);
    const status = mainFeedUrl(region) ? statusOf({ feed, offline, now }) : 'fresh';
    const stale = status === 'offline' || isOld(feed, now);
    const rows = [
        ...describeRows({ timetable, selection, lines, now, stale }),
        ...lostLineIds.map(id => describeLostLine(id, savedLineName(saved, id))),
    ];
    const banner = describeBanner({
        status,
        feed,
        timetable,
        timetableFault: stored.fault,
        stopLost,
        clockOffset,
        hasArrivals: calls.length > 0,
        predicted: calls.some(call => call.estimatedAt !== null),
        now,
    });

    return { board: { ...header, status, banner, rows, pending: null }, changesAt: nextChange(lines, feed, now) };
}
