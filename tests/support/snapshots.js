/** Snapshots of the demo town, made as the app makes them. */
import { demoFeed } from '../../lib/demo/feeds.js';
import { buildSnapshot } from '../../lib/glance/snapshot.js';
import { receiveRealtime } from '../../lib/realtime/receive.js';
import { runToEnd } from '../../lib/steps.js';
import { openZip } from './openZip.js';
import { FISH_MARKET, MARKET_SQUARE } from './demoTown.js';

/** A Tuesday morning. */
export const MORNING = Date.parse('2026-03-10T08:00:00Z');

export const HOME = { ...MARKET_SQUARE, id: 'home', customName: 'Home' };
export const WORK = { ...FISH_MARKET, id: 'work', customName: null };

export const demoTimetable = openZip(demoFeed('static', MORNING));

export const demoRealtime = now =>
    receiveRealtime({
        timetable: demoTimetable,
        lineIds: demoTimetable.lines.map(line => line.id),
        tripUpdates: demoFeed('trip-updates', now),
        vehiclePositions: demoFeed('vehicle-positions', now),
        previous: null,
        now,
    });

/** The first stop is the selected one. */
export function demoSnapshot(savedStops, options = {}) {
    const { now = MORNING, timetable = demoTimetable, realtime = demoRealtime(now), ...rest } = options;
    const feeds = new Map([['demo', { timetable, realtime }]]);
    return runToEnd(buildSnapshot({ savedStops, selected: savedStops[0], feeds, now, perLine: 2, ...rest }));
}

export const sampleSnapshots = () => [demoSnapshot([HOME, WORK]), demoSnapshot([])];
