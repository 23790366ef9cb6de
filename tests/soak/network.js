/** Stands in for lib/device/transport and lib/device/connection: the town's server, behind a network that fails. */
import fc from 'fast-check';

import { HOUR, MINUTE, SECOND } from '../../lib/time';
import { realtimeFeed, timetableZip } from './town';

// `drop` is never reported by the device, and the end of `misreported` is not.
export const OUTAGE_KINDS = ['offline', 'drop', 'misreported', 'hang', '500', '429', 'frozen', 'page'];
const UNREACHABLE = ['offline', 'drop', 'misreported'];

/** What the soak sets, and what the server has seen. */
export const network = {
    outage: null,
    edition: 0,
    editionServed: null,
    zipServedAt: 0,
    heldUntil: 0,
    lastGoodReplyAt: 0,
    requests: 0,
    requestsWhileHeld: 0,
    report: () => {},
};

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

export function setOutage(outage) {
    if (network.outage?.kind === 'offline') network.report(true);
    network.outage = outage;
    if (['offline', 'misreported'].includes(outage?.kind)) network.report(false);
}

export function onConnection(listener) {
    network.report = listener;
}

async function answer(url, sent, serve) {
    const { kind, start, retryAfter } = network.outage ?? {};
    const now = Date.now();
    const reply = (status, bytes, headers) => ({
        status,
        bytes,
        header: name => ({ date: new Date(now).toUTCString(), ...headers })[name] ?? null,
    });
    const isMainFeed = url === 'trip-updates';

    network.requests += 1;
    if (isMainFeed && now < network.heldUntil) network.requestsWhileHeld += 1;

    if (UNREACHABLE.includes(kind)) throw new TypeError('Network request failed');
    if (kind === 'hang') return new Promise(() => {});
    if (kind === '500') return reply(500);
    if (kind === 'page') return reply(200, Buffer.from('<html>Sign in to this network</html>'));
    if (kind === '429') {
        if (isMainFeed) network.heldUntil = now + retryAfter;
        return reply(429, undefined, { 'retry-after': String(retryAfter / SECOND) });
    }

    const etag = `"${network.edition}"`;
    if (sent?.['If-None-Match'] === etag) return reply(304);
    if (isMainFeed && !kind) network.lastGoodReplyAt = now;
    return reply(200, serve(kind === 'frozen' ? start : now), { etag });
}

export const getWhole = url => answer(url, null, time => realtimeFeed(url, time, network.edition));

export async function getStream(url, { headers }) {
    const { bytes, ...reply } = await answer(url, headers, () => {
        Object.assign(network, { editionServed: network.edition, zipServedAt: Date.now() });
        return timetableZip(network.edition);
    });
    const pieces = [bytes];
    return { ...reply, read: async () => pieces.pop() };
}
