import { create } from 'zustand';

// Apart from the timetable's state, so that each percent redraws a bar and not the screen around it.
const usePercents = create(() => ({}));

/** `share` is from 0 to 1, or null when unknown. */
export function reportProgress(regionId, share) {
    const percent = Math.floor((share ?? 0) * 100);
    if (percent !== usePercents.getState()[regionId]) usePercents.setState({ [regionId]: percent });
}

/** How far a region's download or import has come, in whole percent. 0 when there is none. */
export const usePercentDone = regionId => usePercents(percents => percents[regionId] ?? 0);
