/**
 * Two devices can each save the same stop and lines. The list keeps both, since either may yet be edited where the other
 * is unknown, and shows them as one. Only a name or walk time that differs keeps them apart.
 */
import { compareText } from '../compare.js';
import { entryOf } from '../dictionary.js';
import { memoByObject } from '../memo.js';

const DETAILS = ['customName', 'walkMinutes'];

/** The same for stops that show the same buses, in whatever order. */
export const boardKeyOf = ({ regionId, stopKey, name, lineIds, directions }) =>
    JSON.stringify([regionId, stopKey, name, [...lineIds].sort().map(id => [id, entryOf(directions, id)])]);

const saysAllOf = (stop, other) => DETAILS.every(field => !other[field] || other[field] === stop[field]);

/** For each stop's id, the stop that is shown for it: itself, or a twin that says all that it does. */
export const shownFor = memoByObject(({ stops }) => {
    const keys = new Map(stops.map(stop => [stop, boardKeyOf(stop)]));
    const detailCount = stop => DETAILS.filter(field => stop[field]).length;
    const oldestFullest = [...stops].sort(
        (a, b) =>
            detailCount(b) - detailCount(a) ||
            Date.parse(a.createdAt) - Date.parse(b.createdAt) ||
            compareText(a.id, b.id),
    );
    const standsFor = stop => oldestFullest.find(other => keys.get(other) === keys.get(stop) && saysAllOf(other, stop));

    return new Map(stops.map(stop => [stop.id, standsFor(stop)]));
});

export const shownStops = memoByObject(list => list.stops.filter(stop => shownFor(list).get(stop.id) === stop));

/** The twins that a shown stop stands for. */
export const twinsBehind = (list, stop) =>
    list.stops.filter(other => other !== stop && shownFor(list).get(other.id) === stop);
