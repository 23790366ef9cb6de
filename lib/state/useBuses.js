import { busesOn } from '../arrivals/buses';
import { SECOND } from '../time';
import { feedOf } from './live';
import { liveSource, useLiveSource } from './liveSource';
import { timetableState } from './timetables';

const MOVE_EVERY = 3 * SECOND;

const sameBus = (a, b) => Object.keys(a).every(field => a[field] === b[field]);

function busSource(selection) {
    const { regionId, lineIds } = selection;

    return liveSource(selection, (now, last) => {
        const { timetable } = timetableState(regionId);
        const buses = timetable ? busesOn({ timetable, realtime: feedOf(regionId).realtime, lineIds, now }) : [];
        const unmoved = last?.length === buses.length && buses.every((bus, i) => sameBus(bus, last[i]));
        return { value: unmoved ? last : buses, changesAt: now + MOVE_EVERY };
    });
}

/** What `busesOn` gives for a selection's lines, from the board's own poller. */
export const useBuses = (selection, { active = true } = {}) => useLiveSource(busSource, selection, active);
