/**
 * The list that a device stores and syncs: `{ stops, tombstones, retiredIds }`. An id is in one of the three.
 *
 * A deleted stop leaves a tombstone, which competes with edits by `updatedAt` for 30 days. After that only its id is
 * left, retired for good, so neither a device that was away longer nor its old file can bring the stop back.
 */
import * as v from 'valibot';

import { compareText } from '../compare.js';
import { idSchema, savedStopSchema, stampSchema } from '../stops/savedStop.js';
import { DAY } from '../time.js';

export const TOMBSTONE_MS = 30 * DAY;

export const EMPTY_LIST = { stops: [], tombstones: [], retiredIds: [] };

export const stopListSchema = v.object({
    stops: v.array(savedStopSchema),
    tombstones: v.array(v.object({ id: idSchema, updatedAt: stampSchema })),
    retiredIds: v.array(idSchema),
});

const isStop = entry => 'stopKey' in entry;
const byUserOrder = (a, b) => a.order - b.order || compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);

// A version that does not know a field strips it from its copy, so of two with one stamp the fuller wins. The last term
// only makes every device settle a tie the same way.
const byRecency = (a, b) =>
    Date.parse(a.updatedAt) - Date.parse(b.updatedAt) ||
    isStop(b) - isStop(a) ||
    JSON.stringify(a).length - JSON.stringify(b).length ||
    compareText(JSON.stringify(a), JSON.stringify(b));

/** The latest version of each stop, in the user's order. Neither the order nor the grouping of merges matters. */
export function mergeLists(...lists) {
    const retired = new Set(lists.flatMap(list => list.retiredIds));
    const versions = lists.flatMap(list => [...list.stops, ...list.tombstones]).filter(({ id }) => !retired.has(id));
    const latest = [...new Map(versions.sort(byRecency).map(entry => [entry.id, entry])).values()];

    return {
        stops: latest.filter(isStop).sort(byUserOrder),
        tombstones: latest.filter(entry => !isStop(entry)).sort((a, b) => compareText(a.id, b.id)),
        retiredIds: [...retired].sort(),
    };
}

export function retireOldTombstones(list, now) {
    const old = list.tombstones.filter(({ updatedAt }) => now - Date.parse(updatedAt) > TOMBSTONE_MS);
    return mergeLists(list, { ...EMPTY_LIST, retiredIds: old.map(({ id }) => id) });
}
