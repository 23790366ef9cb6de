import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createQueue } from '../queue';

const TAG = 'bus-board';
const holders = new Set();
const inTurn = createQueue();

/**
 * Keeps the screen on, and resolves to the function that lets it go. A phone never takes the lock away. Android sets its
 * flag only for the first tag, and keeps a tag whose activity was destroyed, so there is one tag, released before each use.
 */
export const takeWakeLock = () =>
    inTurn(async () => {
        await deactivateKeepAwake(TAG);
        await activateKeepAwakeAsync(TAG);

        const release = () => inTurn(() => holders.delete(release) && holders.size === 0 && deactivateKeepAwake(TAG));
        holders.add(release);
        return release;
    });
