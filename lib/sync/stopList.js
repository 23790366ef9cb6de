/**
 * The list that a device stores and syncs: `{ stops, tombstones, retiredIds }`. An id is in one of the three.
 *
 * A deleted stop leaves a tombstone, which competes with edits by `updatedAt` for 30 days. After that only its id is
 * left, retired for good, so neither a device that was away longer nor its old file can bring the stop back.
 */
import * as v from 'valibot';

import { compareText } from '../compare.js';
import { idSchema, moveFields, savedStopSchema, stampSchema } from '../stops/savedStop.js';
import { DAY } from '../time.js';
import { comparePlaces, placeOf } from './rank.js';

export const TOMBSTONE_MS = 30 * DAY;

export const EMPTY_LIST = { stops: [], tombstones: [], retiredIds: [] };

const tombstoneSchema = v.object({ id: idSchema, updatedAt: stampSchema, ...moveFields });

export const stopListSchema = v.object({
    stops: v.array(savedStopSchema),
    tombstones: v.array(tombstoneSchema),
    retiredIds: v.array(idSchema),
});

const isStop = entry => 'stopKey' in entry;
const byUserOrder = (a, b) => comparePlaces(placeOf(a), placeOf(b)) || compareText(a.id, b.id);
const contentOf = ({ rank, movedAt, ...content }) => JSON.stringify(content);

// A version that does not know a field strips it from its copy, so of two with one stamp the fuller wins. The last term
// only makes every device settle a tie the same way.
const byEdit = (a, b) =>
    Date.parse(a.updatedAt) - Date.parse(b.updatedAt) ||
    isStop(b) - isStop(a) ||
    contentOf(a).length - contentOf(b).length ||
    compareText(contentOf(a), contentOf(b));

const byMove = (a, b) => Date.parse(a.movedAt) - Date.parse(b.movedAt) || comparePlaces(a.rank, b.rank);

const latestById = (versions, order) => new Map([...versions].sort(order).map(entry => [entry.id, entry]));

/** The latest edit of each stop with its latest move, in the user's order. Neither the order nor the grouping of merges matters. */
export function mergeLists(...lists) {
    const retired = new Set(lists.flatMap(list => list.retiredIds));
    const versions = lists.flatMap(list => [...list.stops, ...list.tombstones]).filter(({ id }) => !retired.has(id));
    const moves = latestById(
        versions.filter(({ rank, movedAt }) => rank && movedAt),
        byMove,
    );
    const latest = [...latestById(versions, byEdit).values()].map(entry => {
        const { rank, movedAt } = moves.get(entry.id) ?? entry;
        return rank === entry.rank
            ? entry
            : v.parse(isStop(entry) ? savedStopSchema : tombstoneSchema, { ...entry, rank, movedAt });
    });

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
