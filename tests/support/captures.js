import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { receiveRealtime } from '../../lib/realtime/receive.js';
import { openZip } from './openZip.js';

/** A real feed in ../shared as `{ timetable, realtime, now }`, at the time of its capture unless told. */
export function openCapture(folder, at) {
    const file = name => path.resolve('../shared', folder, name);
    const bytesOf = name => existsSync(file(name)) && new Uint8Array(readFileSync(file(name)));
    const now = Date.parse(at ?? JSON.parse(readFileSync(file('case.json'), 'utf8')).at);
    const timetable = openZip(bytesOf('gtfs.zip'));
    const feeds = { tripUpdates: bytesOf('trip-updates.pb'), vehiclePositions: bytesOf('vehicle-positions.pb') };

    return { timetable, now, realtime: receiveRealtime({ timetable, lineIds: timetable.lineIds, ...feeds, now }) };
}
