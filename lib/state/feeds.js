/** The app's one Feeds, on this device's network, files and clock. */
import { useEffect, useSyncExternalStore } from 'react';
import * as v from 'valibot';

import { isAppVisible, onAppVisibility } from '../device/appVisibility';
import { deviceClock } from '../device/clock';
import { onConnection } from '../device/connection';
import { readFile, writeFile } from '../device/files';
import { logError } from '../device/log';
import * as transport from '../device/transport';
import { createZipFile } from '../device/zipFile';
import { dictionarySchema, entryOf, withEntry } from '../dictionary';
import { Feeds } from '../feeds/Feeds';
import { UNOPENED } from '../feeds/TimetableKeeper';
import { refreshRegions, regionById, useRegions } from './regions';
import { savedStops } from './savedStops';
import { createStoredStore } from './stored';

const Check = v.partial(
    v.object({
        timetableId: v.number(),
        checkedAt: v.number(),
        etag: v.nullable(v.string()),
        lastModified: v.nullable(v.string()),
        awaitedDay: v.nullable(v.number()),
        awaitedDelay: v.number(),
        importing: v.boolean(),
    }),
);

/** For each region, when its zip was last checked and what the server said of it. */
const useChecks = createStoredStore({ name: 'timetable-checks', schema: dictionarySchema(Check), initial: {} });

const useClockCorrection = createStoredStore({
    name: 'clock',
    schema: v.object({ last: v.number() }),
    initial: { last: 0 },
});

const checkOf = id => entryOf(useChecks.getState(), id);

export const feeds = new Feeds({
    transport,
    files: { readFile, writeFile, createZipFile },
    clock: deviceClock,
    regions: { find: regionById, refresh: refreshRegions },
    checks: {
        read: checkOf,
        note: (id, facts) =>
            useChecks.setState(withEntry(useChecks.getState(), id, { ...checkOf(id), ...facts }), true),
    },
    clockMemory: {
        read: () => useClockCorrection.getState().last,
        write: last => useClockCorrection.setState({ last }),
    },
    savedStopsIn: id => savedStops().filter(stop => stop.regionId === id),
    log: logError,
});

/** The device's time, corrected when the agency's server has shown it to be wrong. */
export const boardNow = () => feeds.boardClock.now();

export function startFeeds() {
    feeds.setVisible(isAppVisible());
    onAppVisibility(visible => feeds.setVisible(visible));
    onConnection(connected => feeds.setConnected(connected));
    useRegions.subscribe(() => feeds.notify());
}

/** A region's Holding. Opens its timetable, or downloads it on first use. */
export function useTimetable(regionId) {
    useEffect(() => {
        if (regionId) feeds.of(regionId).load();
    }, [regionId]);

    return useSyncExternalStore(feeds.subscribe, () => (regionId ? feeds.of(regionId).keeper.holding : UNOPENED));
}

/** How far a region's first download or import has come, in whole percent. 0 when there is none. */
export const usePercentDone = regionId =>
    useSyncExternalStore(feeds.subscribe, () => (regionId ? feeds.of(regionId).keeper.percent : 0));

const isOnItsWay = ({ keeper }) => ['downloading', 'importing'].includes(keeper.holding.phase);

export const useFirstDownload = () =>
    useSyncExternalStore(feeds.subscribe, () => [...feeds.regions.values()].some(isOnItsWay));

export const downloadTimetable = regionId => feeds.of(regionId).keeper.download();

export const cancelTimetable = regionId => feeds.of(regionId).keeper.cancel();

export const refreshRegion = regionId => feeds.of(regionId).refresh();

export const resumeDownload = regionId => feeds.of(regionId).resumeDownload();
