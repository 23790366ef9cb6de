import { isAppVisible, onAppVisibility } from './appVisibility';

// With one step's overrun, a slice stays under 50 ms.
const SLICE_MS = 12;

/** Also ends when the app is hidden or shown, since timers may not run behind other apps. */
const letScreenDraw = () =>
    new Promise(resolve => {
        const timer = setTimeout(resume);
        const stopListening = onAppVisibility(resume);

        function resume() {
            clearTimeout(timer);
            stopListening();
            resolve();
        }
    });

/**
 * Runs a generator on the UI's thread, a short slice at a time. `onPause` gets its last yield, and may throw to stop it.
 * Short work that must not wait for the app's return sets `finishWhenHidden`.
 */
export async function inSlices(steps, { onPause, finishWhenHidden = false } = {}) {
    for (let sliceEnd = performance.now() + SLICE_MS; ;) {
        const { done, value } = steps.next();
        if (done) return value;
        if (performance.now() < sliceEnd || (finishWhenHidden && !isAppVisible())) continue;

        onPause?.(value);
        await letScreenDraw();
        sliceEnd = performance.now() + SLICE_MS;
    }
}
