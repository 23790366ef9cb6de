import { Fault } from '../Fault.js';

// Counted in ticks while the app is visible, since a web view is suspended with it.
const SILENT_SECONDS = 10;

/**
 * The app's end of ImportPage: `{ bridge, giveUp, outcome }`. `bridge` is the page's props. `outcome` resolves to true
 * once `writePart` has had the whole timetable, and to false when the page is silent, fails for a reason of its own or
 * is given up. It rejects with the zip's Fault. Bytes cross as base64.
 */
export function createImportBridge({ size, readZip, writePart, onProgress, signal, isVisible }) {
    let resolve;
    let reject;
    let silentFor = 0;
    let over = false;

    const giveUp = () => resolve(false);
    const timer = setInterval(() => isVisible() && ++silentFor >= SILENT_SECONDS && giveUp(), 1000);
    const outcome = new Promise((...ends) => ([resolve, reject] = ends)).finally(() => {
        over = true;
        clearInterval(timer);
    });
    const heard =
        action =>
        async (...args) => {
            silentFor = 0;
            try {
                return over ? null : await action(...args);
            } catch (error) {
                return reject(error);
            }
        };

    function end(fault) {
        // What an old web view trips over says nothing against the zip.
        if (fault && fault.code !== 'unexpected') reject(new Fault(fault.code, fault.details));
        else resolve(!fault);
    }

    signal.addEventListener('abort', () => reject(new Fault('cancelled')));
    const report = heard(share => void onProgress(share));
    return {
        bridge: { size, readZip: heard(readZip), writePart: heard(writePart), report, end: heard(end) },
        giveUp,
        outcome,
    };
}
