import { createStore, get, set } from 'idb-keyval';

import { Fault } from '../Fault';

const store = createStore('bus-board', 'feeds');

export const readFile = async name => (await get(name, store)) ?? null;

/** Replaces a file whole or not at all. */
export async function writeFile(name, bytes) {
    try {
        await set(name, bytes, store);
    } catch (error) {
        throw error?.name === 'QuotaExceededError'
            ? new Fault('diskFull')
            : new Fault('unwritable', { cause: error?.message });
    }
}
