import { useEffect, useMemo, useState } from 'react';

import { hintsFor, namesakesOf } from '../stops/tellApart';
import { boardNow, feeds } from './feeds';

const timetableOf = regionId => feeds.of(regionId).keeper.holding.timetable;

/** What `hintsFor` says of these saved stops. It opens the stored timetables that it needs, and downloads none. */
export function useStopHints(stops) {
    const [known, setKnown] = useState('');

    useEffect(() => {
        const regionIds = new Set(stops.filter(stop => namesakesOf(stop, stops).length > 1).map(stop => stop.regionId));
        const look = () => setKnown([...regionIds].map(id => timetableOf(id)?.id).join());
        regionIds.forEach(id => feeds.of(id).keeper.open());
        look();
        return feeds.subscribe(look);
    }, [stops]);

    return useMemo(() => hintsFor(stops, id => known && timetableOf(id), boardNow()), [stops, known]);
}
