import { Fault } from './Fault.js';

export const MEGABYTE = 1e6;

/** Each is well above the largest real feed. docs/regions.md states them. */
const SIZES = {
    zip: 300 * MEGABYTE,
    unzipped: 3000 * MEGABYTE,
    realtime: 30 * MEGABYTE,
    alerts: 5 * MEGABYTE,
    text: 100 * MEGABYTE,
};
const COUNTS = {
    stops: 500_000,
    lines: 50_000,
    trips: 3_000_000,
    calls: 2_000,
    distinctCalls: 5_000_000,
    stretches: 8_000_000,
    shapePoints: 12_000_000,
    dates: 10_000_000,
    windows: 200_000,
    runs: 10_000,
    allRuns: 3_000_000,
    stopUpdates: 2_000,
    predictions: 2_000_000,
    entities: 100_000,
};

export const limitOf = kind => SIZES[kind] ?? COUNTS[kind];

export const overLimit = kind =>
    new Fault(`tooLarge.${kind}`, { limit: kind in SIZES ? SIZES[kind] / MEGABYTE : COUNTS[kind] });

export function checkLimit(kind, size) {
    if (size > limitOf(kind)) throw overLimit(kind);
}
