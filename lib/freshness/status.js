import { SECOND } from '../time.js';

export const STALE_AFTER = 90 * SECOND;

/**
 * What is known of a region's realtime feed.
 * - `dataAt` is the header's time in the last success. `settled` is false until a poll ends after a start or a return.
 * - `fault` and `failures` describe the failed polls since then.
 */
export const NO_FEED = { realtime: null, lastSuccessAt: null, dataAt: null, settled: false, fault: null, failures: 0 };

/** The feed that the board's freshness rests on. */
export const mainFeedUrl = region => region?.tripUpdatesUrl ?? region?.vehiclePositionsUrl;

export const isFrozen = ({ lastSuccessAt, dataAt }) => dataAt !== null && lastSuccessAt - dataAt > STALE_AFTER;

/** Whether the feed's data is too old to call current. A success in the future means that the clock was set back. */
export const isOld = (feed, now) =>
    feed.lastSuccessAt === null || Math.abs(now - feed.lastSuccessAt) > STALE_AFTER || isFrozen(feed);

/** 'loading', 'fresh', 'stale', 'offline' or 'error'. */
export function statusOf({ feed, offline, now }) {
    const old = isOld(feed, now);
    const slow = feed.fault?.code === 'timeout' && feed.lastSuccessAt !== null;

    if (offline) return 'offline';
    if (old && !feed.settled) return 'loading';
    if (feed.fault && !slow) return 'error';
    return old ? 'stale' : 'fresh';
}
