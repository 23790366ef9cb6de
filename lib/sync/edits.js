/** The user's changes to a stop list. Each returns a new list; one that names no stop in it changes nothing. */
import * as v from 'valibot';

import { Fault } from '../Fault.js';
import { MAX_SAVED_STOPS, savedStopSchema } from '../stops/savedStop.js';
import { isoInstant } from '../time.js';
import { EMPTY_LIST, mergeLists } from './stopList.js';

// Later than the version it replaces, which is the latest seen, so a slow clock cannot lose an edit.
const stampAfter = (stop, now) => isoInstant(Math.max(now, Date.parse(stop.updatedAt) + 1));

const changed = (stop, changes, now) => ({ ...stop, ...changes, updatedAt: stampAfter(stop, now) });

// One stop that breaks the schema would make the whole list unreadable, here and on every other device.
const withVersions = (list, stops) =>
    mergeLists(list, { ...EMPTY_LIST, stops: stops.map(stop => v.parse(savedStopSchema, stop)) });

export function withStopAdded(list, fields, now) {
    if (list.stops.length >= MAX_SAVED_STOPS) throw new Fault('tooManyStops', { limit: MAX_SAVED_STOPS });

    const order = (list.stops.at(-1)?.order ?? -1) + 1;
    const stamp = isoInstant(now);
    return withVersions(list, [{ customName: null, ...fields, order, createdAt: stamp, updatedAt: stamp }]);
}

export function withStopChanged(list, id, changes, now) {
    const stop = list.stops.find(each => each.id === id);
    return stop ? withVersions(list, [changed(stop, changes, now)]) : list;
}

/** Stamps only the stops whose `order` changes, since a stamp can beat another device's edit. */
export function withStopMoved(list, id, by, now) {
    const from = list.stops.findIndex(stop => stop.id === id);
    if (from < 0 || !list.stops[from + by]) return list;

    const moved = list.stops.filter(stop => stop.id !== id);
    moved.splice(from + by, 0, list.stops[from]);

    // Stops added on two devices at once can share an order.
    let order = -Infinity;
    const versions = moved.flatMap((stop, index) => {
        order = Math.max(list.stops[index].order, order + 1);
        return stop.order === order ? [] : [changed(stop, { order }, now)];
    });
    return withVersions(list, versions);
}

export function withStopDeleted(list, id, now) {
    const stop = list.stops.find(each => each.id === id);
    return stop ? mergeLists(list, { ...EMPTY_LIST, tombstones: [{ id, updatedAt: stampAfter(stop, now) }] }) : list;
}
