import { useEffect } from 'react';

import { inSlices } from '../device/inSlices';
import { logged } from '../device/log';
import { searchIndexSteps } from '../stops/searchIndex';

/** Builds a timetable's search index in slices, ahead of the first keystroke. */
export function useSearchIndex(timetable) {
    useEffect(() => {
        inSlices(searchIndexSteps(timetable)).catch(logged('search'));
    }, [timetable]);
}
