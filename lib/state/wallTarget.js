import { useEffect, useMemo } from 'react';
import * as v from 'valibot';

import { targetSchema } from '../stops/savedStop';
import { describeBadParam } from '../wall/address';
import { followAddress } from '../wall/addressTarget';
import { boardNow, useTimetable } from './feeds';
import { createStoredStore } from './stored';

const MOST_KEPT = 20;
const UNCHECKED = { target: null, problem: null };

/** What each of the last addresses was found to name, so that a wall finds its stop again when the ids change. */
const useFound = createStoredStore({
    name: 'wall-targets',
    schema: v.object({
        found: v.array(v.object({ key: v.string(), target: targetSchema, problem: v.nullable(v.string()) })),
    }),
    initial: { found: [] },
});

const remember = (key, { target, problem }) =>
    useFound.setState(({ found }) => ({
        found: [...found.filter(each => each.key !== key), { key, target, problem }].slice(-MOST_KEPT),
    }));

/**
 * `{ target, problem }` for the Selection in a wall's address, both null until it can be checked. A new address is checked
 * even while `paused`, which may take a download.
 */
export function useAddressTarget(asked, paused) {
    const key = JSON.stringify(asked);
    const remembered = useFound(({ found }) => found.find(each => each.key === key));
    const { timetable, fault } = useTimetable(paused && remembered ? null : asked?.regionId);
    const result = useMemo(
        () => (timetable ? followAddress(timetable, asked, remembered, boardNow()) : remembered),
        [timetable, asked, remembered],
    );

    useEffect(() => {
        if (result !== remembered && v.is(targetSchema, result.target)) remember(key, result);
    }, [key, result, remembered]);

    const unlisted = fault?.code === 'regionNotListed';
    return result ?? (unlisted ? { target: null, problem: describeBadParam('region', asked.regionId) } : UNCHECKED);
}
