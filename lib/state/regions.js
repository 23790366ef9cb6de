import * as v from 'valibot';

import { isSameJson } from '../compare';
import { listRegions } from '../device/regionList';
import { createStoredStore } from './stored';

// With a list from before, a launcher that does not answer holds up the first screen no longer than this.
const PATIENCE_MS = 1500;

const Regions = v.array(
    v.looseObject({ id: v.string(), name: v.string(), bbox: v.array(v.number()), staticUrl: v.string() }),
);

/** The list is stored so that a browser can reopen a board while the launcher is down. */
export const useRegions = createStoredStore({
    name: 'regions',
    schema: v.object({ regions: Regions, currentRegionId: v.nullable(v.string()) }),
    initial: { regions: [], currentRegionId: null },
});

export const regionById = id => useRegions.getState().regions.find(region => region.id === id);

export const useRegion = id => useRegions(state => state.regions.find(region => region.id === id));

export function setCurrentRegion(currentRegionId) {
    if (currentRegionId !== useRegions.getState().currentRegionId) useRegions.setState({ currentRegionId });
}

/** Resolves to whether the list could be had. If not, the stored one stays. */
export async function refreshRegions() {
    const listed = v.safeParse(Regions, await listRegions().catch(() => null));
    if (listed.success && !isSameJson(listed.output, useRegions.getState().regions)) {
        useRegions.setState({ regions: listed.output });
    }
    return listed.success;
}

export function loadRegions() {
    const refreshed = refreshRegions();
    if (useRegions.getState().regions.length === 0) return refreshed;

    return new Promise(resolve => {
        const timer = setTimeout(resolve, PATIENCE_MS);
        refreshed.then(resolve).then(() => clearTimeout(timer));
    });
}
