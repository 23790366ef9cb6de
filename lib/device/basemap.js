import { useEffect, useState } from 'react';

import bundled from '../../assets/basemap';
import { basemapAround, NO_BASEMAP, unpackBasemap } from '../map/basemap';
import { readAsset } from './basemapFile';

const opened = new WeakMap();

async function openBasemap(timetable) {
    const entry = basemapAround(bundled, timetable.stops);
    return entry ? unpackBasemap(await readAsset(entry.asset)) : NO_BASEMAP;
}

/** The water and place names around a timetable's stops. It is empty while they load, and where none are bundled. */
export function useBasemap(timetable) {
    const [loaded, setLoaded] = useState(null);

    useEffect(() => {
        let wanted = true;
        if (!opened.has(timetable)) opened.set(timetable, openBasemap(timetable));
        opened.get(timetable).then(
            basemap => wanted && setLoaded({ timetable, basemap }),
            // The streets make a map on their own. The next map to open tries again.
            () => opened.delete(timetable),
        );
        return () => {
            wanted = false;
        };
    }, [timetable]);

    return loaded?.timetable === timetable ? loaded.basemap : NO_BASEMAP;
}
