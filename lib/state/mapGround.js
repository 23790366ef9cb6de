/** What lies under a region's map. Each part is empty until it is ready, so that a map opens at once. */
import { useEffect, useReducer } from 'react';

import bundled from '../../assets/basemap';
import { readAsset } from '../device/basemapFile';
import { inSlices } from '../device/inSlices';
import { logError } from '../device/log';
import { basemapAround, NO_BASEMAP, unpackBasemap } from '../map/basemap';
import { streetSteps } from '../map/streets';

/** A hook that gives what `load(timetable)` resolves to, and `meanwhile` until then. It loads once for a timetable. */
function loadedHook(load, meanwhile) {
    const loads = new WeakMap();
    const results = new WeakMap();

    return function useLoaded(timetable) {
        const [, redraw] = useReducer(count => count + 1, 0);
        const result = results.get(timetable);

        useEffect(() => {
            if (result) return;
            const keep = value => results.set(timetable, value);
            if (!loads.has(timetable)) loads.set(timetable, load(timetable).then(keep));
            // The other parts make a map on their own. The next map to open tries again.
            loads.get(timetable).then(redraw, error => {
                logError('map', error);
                loads.delete(timetable);
            });
        }, [timetable, result]);

        return result ?? meanwhile;
    };
}

/** The water and place names around a timetable's stops, where any are bundled. */
export const useBasemap = loadedHook(async timetable => {
    const entry = basemapAround(bundled, timetable.stopPoints);
    return entry ? unpackBasemap(await readAsset(entry.asset)) : NO_BASEMAP;
}, NO_BASEMAP);

export const useStreets = loadedHook(timetable => inSlices(streetSteps(timetable)), []);
