import { readSnapshot } from '../glance/face';
import { readValue, writeValue } from './keyValue';

const NAME = 'glance-snapshot';
const listeners = [];

/** The widget shows the selected stop, with a spare bus a line since its drawing may be half an hour old. */
export const SNAPSHOT_SCOPE = { everyStop: false, perLine: 3 };

export async function shareSnapshot(snapshot) {
    await writeValue(NAME, JSON.stringify(snapshot));
    await Promise.all(listeners.map(listener => listener(snapshot)));
}

export const onSnapshotShared = listener => listeners.push(listener);

export const loadSharedSnapshot = async () => readSnapshot(await readValue(NAME));
