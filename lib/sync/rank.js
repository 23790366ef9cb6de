/**
 * A stop's place in the user's order, as a list of numbers that are compared in turn. There is always room for one
 * between two others, so a move changes no stop but the one that is moved.
 */
import { strToU8 } from 'fflate';

import { hashOf } from '../timetable/columns.js';

/** Until it is moved, a stop is where it was added. The last number settles ties the same way on every device. */
export function placeOf({ id, rank, order, createdAt }) {
    const bytes = strToU8(id);
    return [...(rank ?? [order, Date.parse(createdAt)]), hashOf(bytes, 0, bytes.length)];
}

const firstDifference = (a, b) => (a.length > b.length ? a : b).findIndex((_, i) => (a[i] ?? 0) !== (b[i] ?? 0));

export function comparePlaces(a, b) {
    const i = firstDifference(a, b);
    return i < 0 ? 0 : (a[i] ?? 0) - (b[i] ?? 0);
}

/** A `rank` that comes between two places, either of which may be missing. */
export function rankBetween(before, after) {
    if (!before || !after) return [before ? Math.floor(before[0]) + 1 : Math.ceil(after[0]) - 1];

    const i = Math.max(0, firstDifference(before, after));
    const shared = Array.from({ length: i }, (_, each) => before[each] ?? 0);
    const [low, high] = [before[i] ?? 0, after[i] ?? 0];
    const middle = (low + high) / 2;
    return middle > low && middle < high ? [...shared, middle] : [...shared, low, (before[i + 1] ?? 0) + 1];
}
