import { activateKeepAwakeAsync, addListener, deactivateKeepAwake } from 'expo-keep-awake';
import NoSleep from 'nosleep.js';

let locksTaken = 0;
let noSleep;

async function takeBrowserLock(onLost) {
    const tag = `wall-${++locksTaken}`;
    await activateKeepAwakeAsync(tag);
    const loss = addListener(tag, onLost);

    return () => {
        loss.remove();
        return deactivateKeepAwake(tag);
    };
}

async function playSilentVideo(onLost) {
    noSleep ??= new NoSleep();
    await noSleep.enable();
    noSleep.noSleepVideo.addEventListener('pause', onLost);

    return async () => {
        noSleep.noSleepVideo.removeEventListener('pause', onLost);
        noSleep.disable();
    };
}

/**
 * Keeps the screen on, and resolves to the function that lets it go. Rejects when the browser refuses, as it may until
 * the page is tapped. `onLost` is called if the browser takes the lock away.
 */
export const takeWakeLock = onLost => ('wakeLock' in navigator ? takeBrowserLock(onLost) : playSilentVideo(onLost));
