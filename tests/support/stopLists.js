import { withStopAdded } from '../../lib/sync/edits.js';
import { EMPTY_LIST } from '../../lib/sync/stopList.js';
import { MARKET_SQUARE } from './demoTown.js';

export const NOON = Date.UTC(2026, 2, 10, 12);
export const DAY = 24 * 60 * 60 * 1000;

export const added = (list, id, now = NOON) => withStopAdded(list, { ...MARKET_SQUARE, id, stopKey: id }, now);

/** A stop list with one stop for each id, in that order. */
export const listOf = (...ids) => ids.reduce((list, id) => added(list, id), EMPTY_LIST);

export const idsOf = list => list.stops.map(stop => stop.id);
