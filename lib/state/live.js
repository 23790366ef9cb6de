import { strFromU8, strToU8 } from 'fflate';
import { create } from 'zustand';

import { readFile, writeFile } from '../device/files';
import { NO_FEED } from '../freshness/status';

const CACHE_VERSION = 1;

/** For each region, what is known of its realtime feeds, shaped like NO_FEED. */
export const useLive = create(() => ({}));

/** `offline` holds from when the device reports no network until it reports one or a poll gets through. */
export const useConnection = create(() => ({ offline: false }));

export const feedOf = regionId => useLive.getState()[regionId] ?? NO_FEED;

export const updateFeed = (regionId, changes) => useLive.setState({ [regionId]: { ...feedOf(regionId), ...changes } });

const cacheFile = regionId => `${regionId}.live`;

// The cache only serves a start with no network, and the next poll replaces it, so its failures are not reported.

export function cacheFeed(regionId) {
    const { realtime, lastSuccessAt, dataAt } = feedOf(regionId);
    const text = JSON.stringify({ version: CACHE_VERSION, feed: { realtime, lastSuccessAt, dataAt } });
    return writeFile(cacheFile(regionId), strToU8(text)).catch(() => {});
}

export async function restoreFeed(regionId) {
    const cached = await readFile(cacheFile(regionId))
        .then(bytes => JSON.parse(strFromU8(bytes)))
        .catch(() => null);
    if (cached?.version === CACHE_VERSION && !feedOf(regionId).realtime) updateFeed(regionId, cached.feed);
}
