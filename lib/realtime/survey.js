import { decodeFeed } from './decode.js';
import { identifyRun } from './identify.js';

/** How a whole realtime feed fits a timetable: its header's instant, its trips and vehicles, and the trips matched. */
export function surveyRealtime(timetable, bytes, now) {
    const { headerAt, updates, vehicles } = decodeFeed(bytes, { wantsUpdate: () => true, wantsVehicle: () => true });
    const matched = updates.filter(update => identifyRun(timetable, update, Math.min(headerAt ?? now, now)));

    return { headerAt, trips: updates.length, matched: matched.length, vehicles: vehicles.length };
}
