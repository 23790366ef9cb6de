import { SECOND } from '../time.js';

export const STALE_AFTER = 90 * SECOND;

/**
 * A Feed is what is known of a region's realtime.
 * - `realtime` and `alerts` are what lib/realtime made of the last replies.
 * - `dataAt` is the time of the newest data in the main feed, and `stamps` are the times in the reply that it came from.
 * - `settled` is false until a poll ends after a start or a return.
 * - `fault` and `failures` describe the failed polls since the last success.
 */
export const NO_FEED = {
    realtime: null,
    alerts: null,
    dataAt: null,
    stamps: null,
    settled: false,
    fault: null,
    failures: 0,
};

/** The feed that the board's freshness rests on. */
export const mainFeedUrl = region => region?.tripUpdatesUrl ?? region?.vehiclePositionsUrl;

/**
 * The `dataAt` after a reply whose header has `headerAt`, and whose newest trip has `tripsAt`. A header counts only while
 * the trips move on too. Trips that merely lag behind it are no sign of a frozen feed.
 */
export function dataTimeOf({ headerAt, tripsAt }, { stamps: before, dataAt }, now) {
    const claimed = Math.min(headerAt ?? now, now);
    if (tripsAt === null) return claimed;
    if (before?.headerAt === headerAt && before.tripsAt === tripsAt) return dataAt;

    const moving =
        before?.tripsAt && claimed - dataAt <= STALE_AFTER
            ? tripsAt > before.tripsAt
            : claimed - tripsAt <= STALE_AFTER;
    return moving ? claimed : Math.min(tripsAt, claimed);
}

/** Whether the data is too old to call current. Data from the future means that the device's clock is behind. */
export const isOld = ({ dataAt }, now) => dataAt === null || Math.abs(now - dataAt) > STALE_AFTER;

function statusOf({ feed, offline, clockInDoubt, now }) {
    const old = isOld(feed, now);
    const slow = feed.fault?.code === 'timeout' && feed.dataAt !== null;

    if (offline) return 'offline';
    if ((old && !feed.settled) || (clockInDoubt && !feed.fault)) return 'loading';
    if (feed.fault && !slow) return 'error';
    return old ? 'stale' : 'fresh';
}

/**
 * The one verdict on a region's live data: `{ status, troubled, muted }`. `status` is 'loading', 'fresh', 'stale',
 * 'offline' or 'error'. While `troubled` there is a banner, and while `muted` nothing is green.
 */
export function healthOf(facts) {
    const { region, feed, clockInDoubt, now } = facts;
    if (region && !mainFeedUrl(region)) return { status: 'fresh', troubled: false, muted: false };

    const status = statusOf(facts);
    // One failed poll is retried in 5 s, long before the data is old.
    const blip = status === 'error' && feed.failures < 2 && !isOld(feed, now);
    const troubled = !(status === 'fresh' || status === 'loading' || blip);
    return { status, troubled, muted: troubled || status === 'loading' || Boolean(clockInDoubt) };
}
