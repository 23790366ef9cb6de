import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let locksTaken = 0;

/** Keeps the screen on, and resolves to the function that lets it go. A phone never takes the lock away. */
export async function takeWakeLock() {
    const tag = `wall-${++locksTaken}`;
    await activateKeepAwakeAsync(tag);
    return () => deactivateKeepAwake(tag);
}
