/** The user's changes to a stop list. Each returns a new list, or the same one when it changes nothing. */
import * as v from 'valibot';

import { isSameJson } from '../compare.js';
import { Fault } from '../Fault.js';
import { MAX_SAVED_STOPS, savedStopSchema } from '../stops/savedStop.js';
import { isoInstant } from '../time.js';
import { placeOf, rankBetween } from './rank.js';
import { EMPTY_LIST, mergeLists } from './stopList.js';
import { shownFor, shownStops, twinsBehind } from './twins.js';

// Later than the stamp it replaces, which is the latest seen, so a slow clock cannot lose a change.
const stampAfter = (stamp, now) => isoInstant(Math.max(now, stamp ? Date.parse(stamp) + 1 : 0));

// One stop that breaks the schema would make the whole list unreadable, here and on every other device.
const withVersion = (list, stop) => mergeLists(list, { ...EMPTY_LIST, stops: [v.parse(savedStopSchema, stop)] });

const without = (list, stops, now) =>
    mergeLists(list, {
        ...EMPTY_LIST,
        tombstones: stops.map(({ id, updatedAt }) => ({ id, updatedAt: stampAfter(updatedAt, now) })),
    });

export function withStopAdded(list, fields, now) {
    if (shownStops(list).length >= MAX_SAVED_STOPS) throw new Fault('tooManyStops', { limit: MAX_SAVED_STOPS });

    const order = list.stops.length > 0 ? Math.floor(placeOf(list.stops.at(-1))[0]) + 1 : 0;
    const stamp = isoInstant(now);
    return withVersion(list, { customName: null, ...fields, order, createdAt: stamp, updatedAt: stamp });
}

export function withStopChanged(list, id, changes, now) {
    const stop = shownFor(list).get(id);
    if (!stop || Object.keys(changes).every(field => isSameJson(changes[field], stop[field]))) return list;

    const changed = { ...stop, ...changes, updatedAt: stampAfter(stop.updatedAt, now) };
    return withVersion(without(list, twinsBehind(list, stop), now), changed);
}

export function withStopMoved(list, id, by, now) {
    const stops = shownStops(list);
    const stop = shownFor(list).get(id);
    const to = stops.indexOf(stop) + by;
    if (!stop || by === 0 || !stops[to]) return list;

    const others = stops.filter(other => other !== stop).map(placeOf);
    const rank = rankBetween(others[to - 1], others[to]);
    return withVersion(list, { ...stop, rank, movedAt: stampAfter(stop.movedAt, now) });
}

export function withStopDeleted(list, id, now) {
    const stop = shownFor(list).get(id);
    return stop ? without(list, [stop, ...twinsBehind(list, stop)], now) : list;
}
