import { Fault } from './Fault.js';

export const MEGABYTE = 1e6;

/** In bytes. Each is well above the largest real feed. */
const LIMITS = { zip: 300 * MEGABYTE, unzipped: 3000 * MEGABYTE, realtime: 30 * MEGABYTE };

export const limitOf = kind => LIMITS[kind];

export const overLimit = kind => new Fault(`tooLarge.${kind}`, { limit: LIMITS[kind] / MEGABYTE });

export function checkLimit(kind, size) {
    if (size > LIMITS[kind]) throw overLimit(kind);
}
