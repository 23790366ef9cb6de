import { isAppVisible, onAppVisibility } from './appVisibility';

// With one step's overrun, a slice stays under 50 ms.
const SLICE_MS = 12;

/** Behind other apps there is nothing to draw, and timers may not run. */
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

/** Runs a generator on the UI's thread, a short slice at a time. `onPause` gets its last yield, and may throw to stop. */
export async function inSlices(steps, onPause) {
    for (let sliceEnd = performance.now() + SLICE_MS; ;) {
        const { done, value } = steps.next();
        if (done) return value;
        if (performance.now() < sliceEnd) continue;

        onPause?.(value);
        if (isAppVisible()) await letScreenDraw();
        sliceEnd = performance.now() + SLICE_MS;
    }
}
