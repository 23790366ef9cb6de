/** The town's server, behind a network that fails. */
import fc from 'fast-check';

import { HOUR, MINUTE, SECOND } from '../../lib/time';
import { realtimeFeed } from './town';

// `drop` is never reported by the device, and the end of `misreported` is not. In `unlisted` the launcher lacks the region.
export const OUTAGE_KINDS = ['offline', 'drop', 'misreported', 'hang', '500', '429', 'frozen', 'page', 'unlisted'];
const UNREACHABLE = ['offline', 'drop', 'misreported'];

export const PAGE = () => ({ bytes: Buffer.from('<html>Sign in to this network</html>') });

/** Outages of every kind in turn, from 10 s to 90 minutes long, in whole steps of 10 s. */
export function planOutages({ from, to, seed }) {
    const tens = (min, max) =>
        fc.noBias(fc.integer({ min: min / (10 * SECOND), max: max / (10 * SECOND) })).map(count => count * 10 * SECOND);
    const anyOutage = fc.record({
        gap: tens(20 * MINUTE, 3 * HOUR),
        length: fc.oneof(tens(10 * SECOND, 5 * MINUTE), tens(5 * MINUTE, 90 * MINUTE)),
        retryAfter: tens(30 * SECOND, 10 * MINUTE),
    });
    let time = from;

    return fc
        .sample(anyOutage, { seed, numRuns: Math.ceil((to - from) / (20 * MINUTE)) })
        .map(({ gap, length, retryAfter }, index) => {
            const start = time + gap;
            time = start + length;
            return { kind: OUTAGE_KINDS[index % OUTAGE_KINDS.length], start, end: time, retryAfter };
        })
        .filter(({ end }) => end < to - HOUR);
}

/**
 * Answers a request at `now`. The soak sets `world`'s `outage`, the `zip` on offer, the edition that is `running`, and
 * `zipFaults` for the next requests of the zip. The rest of `world` is what the server has seen.
 */
export function answer(world, url, headers, now) {
    const { kind, start, retryAfter } = world.outage ?? {};
    const isMainFeed = url === 'trip-updates';

    world.requests += 1;
    if (isMainFeed && now < world.heldUntil) world.requestsWhileHeld += 1;

    if (UNREACHABLE.includes(kind)) throw new TypeError('Network request failed');
    if (kind === 'hang') return new Promise(() => {});
    if (kind === '500') return { status: 500 };
    if (kind === 'unlisted') return { status: 404 };
    if (kind === 'page') return PAGE();
    if (kind === '429') {
        if (isMainFeed) world.heldUntil = now + retryAfter;
        return { status: 429, headers: { 'retry-after': String(retryAfter / SECOND) } };
    }

    if (url === 'static') {
        const { bytes, etag } = world.zip;
        if (world.zipFaults.length > 0) return world.zipFaults.shift()(bytes);
        return headers['If-None-Match'] === etag ? { status: 304 } : { bytes, headers: { etag } };
    }
    const dataAt = kind === 'frozen' ? start : now;
    if (isMainFeed) world.dataAt = dataAt;
    if (isMainFeed && !kind) world.lastGoodReplyAt = now;
    return { bytes: realtimeFeed(url, dataAt, world.running) };
}
