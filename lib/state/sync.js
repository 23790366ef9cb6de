import * as v from 'valibot';
import { create } from 'zustand';

import { onAppVisibility } from '../device/appVisibility';
import { onCloudChanged, openCloud, pickFolder } from '../device/cloud';
import { newId } from '../device/ids';
import { logError } from '../device/log';
import { Fault } from '../Fault';
import { createQueue } from '../queue';
import { EMPTY_LIST } from '../sync/stopList';
import { SyncStore } from '../sync/SyncStore';
import { mergeSyncedList, onSavedStopsChanged } from './savedStops';
import { createStoredStore } from './stored';
import { showToast } from './toast';

const CATCH_UP_MS = 1500;

/** `deviceId` is random, and only names this device's file in the user's own storage. `folder` is Android's. */
const useSyncSettings = createStoredStore({
    name: 'sync',
    schema: v.object({ deviceId: v.nullable(v.string()), folder: v.nullable(v.string()) }),
    initial: { deviceId: null, folder: null },
});

/** `status` is 'starting', 'off', 'synced' or 'failed', with a `fault`. `skipped` lists the files that were left out, and
 * `waiting` is the sync that has yet to begin. */
export const useSync = create(() => ({ status: 'starting', skipped: [], fault: null, waiting: null }));

async function exchangeLists() {
    if (!useSyncSettings.getState().deviceId) useSyncSettings.setState({ deviceId: newId() });

    const { deviceId, folder } = useSyncSettings.getState();
    const store = new SyncStore(openCloud(folder), deviceId);
    const synced = await store.read();
    const list = mergeSyncedList(synced?.list ?? EMPTY_LIST);
    if (!synced) return { status: 'off' };

    await store.write(list);
    return { status: 'synced', skipped: synced.skipped };
}

function failure(error) {
    logError('sync', error);
    return { status: 'failed', fault: error instanceof Fault ? error : new Fault('syncFailed') };
}

const inTurn = createQueue();

/** Syncs after any sync that is under way, so that an edit made meanwhile goes out too. Never rejects. */
export function syncNow() {
    async function sync() {
        useSync.setState({ waiting: null });
        useSync.setState({ skipped: [], fault: null, ...(await exchangeLists().catch(failure)) });
    }
    if (!useSync.getState().waiting) useSync.setState({ waiting: inTurn(sync) });
    return useSync.getState().waiting;
}

/** Resolves once the other devices' changes are in, or too soon for a rider to wonder. An edit that follows keeps theirs. */
export const catchUp = () =>
    new Promise(resolve => {
        const timer = setTimeout(resolve, CATCH_UP_MS);
        syncNow().then(() => resolve(clearTimeout(timer)));
    });

export function startSync() {
    onSavedStopsChanged(syncNow);
    onAppVisibility(visible => visible && syncNow());
    onCloudChanged(syncNow);
    syncNow();
}

function syncThrough(folder) {
    useSyncSettings.setState({ folder });
    return syncNow();
}

export async function chooseSyncFolder() {
    try {
        const folder = await pickFolder();
        if (folder) await syncThrough(folder);
    } catch (error) {
        showToast(Fault.from(error).message);
    }
}

export const forgetSyncFolder = () => syncThrough(null);
