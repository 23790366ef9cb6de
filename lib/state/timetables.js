import { useEffect } from 'react';
import { create } from 'zustand';

import { readFile } from '../device/files';
import { Fault } from '../Fault';
import { isCheckDue, retryDelay } from '../freshness/timetableChecks';
import { openTimetable } from '../timetable/Timetable';
import { boardNow } from './clock';
import { createPauses } from './pauses';
import { refreshRegions, regionById } from './regions';
import { reportProgress } from './timetableProgress';
import { fetchTimetable, lastCheck, timetableFile } from './timetableUpdates';

const UNOPENED = { timetable: null, phase: 'opening', fault: null };
// Faults of the connection pass by themselves, and the live feed's banner already tells of them.
const PASSING_FAULTS = ['timeout', 'unreachable', 'busy'];

/** For each region, `{ timetable, phase, fault }`. `phase` is 'opening', 'downloading', 'importing' or 'idle'. */
export const useTimetables = create(() => ({}));

const openings = new Map();
const downloads = new Map();
const failureCounts = new Map();
const pauses = createPauses();

export const timetableState = regionId => useTimetables.getState()[regionId] ?? UNOPENED;

const update = (regionId, changes) =>
    useTimetables.setState({ [regionId]: { ...timetableState(regionId), ...changes } });

function holdOff(regionId, facts) {
    const failures = (failureCounts.get(regionId) ?? 0) + 1;
    failureCounts.set(regionId, failures);
    pauses.begin(regionId, facts.cancelled ? Infinity : retryDelay({ failures, ...facts }));
}

function forgetFailures(regionId) {
    failureCounts.delete(regionId);
    pauses.lift(regionId);
}

async function open(regionId) {
    try {
        const bytes = await readFile(timetableFile(regionId));
        if (bytes) update(regionId, { timetable: openTimetable(bytes), phase: 'idle' });
    } catch (error) {
        // One of an older format is simply downloaded again.
        if (error.code !== 'timetableVersion') update(regionId, { fault: Fault.from(error) });
    }
    if (!lastCheck(regionId)?.importing) return;

    update(regionId, { fault: new Fault('interrupted') });
    if (timetableState(regionId).timetable) holdOff(regionId, { bytes: 0, hasTimetable: true });
}

/** A region's timetable if the device has it, else null. Never downloads. */
export async function storedTimetable(regionId) {
    if (!openings.has(regionId)) openings.set(regionId, open(regionId));
    await openings.get(regionId);
    return timetableState(regionId).timetable;
}

async function listedRegion(regionId) {
    const listed = regionById(regionId) || (await refreshRegions());
    if (!regionById(regionId)) throw listed ? new Fault('regionNotListed', { id: regionId }) : new Fault('unreachable');
    return regionById(regionId);
}

async function runDownload(regionId, cancel) {
    const { timetable: current } = timetableState(regionId);
    let bytes = 0;

    function report({ phase, progress, received }) {
        bytes = received;
        // An update happens behind the board.
        if (current) return;

        reportProgress(regionId, progress);
        if (phase !== timetableState(regionId).phase) update(regionId, { phase });
    }

    try {
        const result = await fetchTimetable(await listedRegion(regionId), current, { cancel, report });
        forgetFailures(regionId);
        update(regionId, { ...result, phase: 'idle' });
    } catch (error) {
        const fault = Fault.from(error);
        holdOff(regionId, { cancelled: fault.code === 'cancelled', bytes, hasTimetable: Boolean(current) });
        update(regionId, { phase: 'idle', fault: current && PASSING_FAULTS.includes(fault.code) ? null : fault });
    }
    reportProgress(regionId, null);
}

/** Downloads now, or joins the download under way. Never rejects. */
export function downloadTimetable(regionId) {
    if (!downloads.has(regionId)) {
        const controller = new AbortController();
        const done = runDownload(regionId, controller.signal).finally(() => downloads.delete(regionId));
        downloads.set(regionId, { controller, done });
    }
    return downloads.get(regionId).done;
}

export const cancelTimetable = regionId => downloads.get(regionId)?.controller.abort();

/** When a failed download is next tried, by the device's clock. 0 when it may be now, Infinity after a cancel. */
export const timetableRetryAt = pauses.endOf;

/** Lets downloads that failed be tried again at once. */
export function forgetTimetableFailures() {
    for (const regionId of failureCounts.keys()) if (pauses.endOf(regionId) !== Infinity) forgetFailures(regionId);
}

/** A region's timetable, downloaded if the device lacks it. Null when that failed. */
export async function loadTimetable(regionId) {
    if (!(await storedTimetable(regionId)) && !timetableRetryAt(regionId)) await downloadTimetable(regionId);
    return timetableState(regionId).timetable;
}

/** Starts a check for a newer zip if one is due. */
export function keepTimetableCurrent(regionId, { mismatched }) {
    const { timetable } = timetableState(regionId);
    const due = timetable && isCheckDue({ timetable, check: lastCheck(regionId), mismatched, now: boardNow() });
    if (due && !timetableRetryAt(regionId)) downloadTimetable(regionId);
}

/** A region's timetable state. Opens it, or downloads it on first use. */
export function useTimetable(regionId) {
    useEffect(() => {
        if (regionId) loadTimetable(regionId).then(() => keepTimetableCurrent(regionId, { mismatched: false }));
    }, [regionId]);

    return useTimetables(state => state[regionId] ?? UNOPENED);
}
