import { useEffect, useState } from 'react';

import { onAppVisibility } from '../device/appVisibility';
import { deviceTimeZone } from '../device/timeZone';
import { MINUTE } from '../time';
import { SHIFT_EVERY_MS } from '../wall/shift';
import { boardNow } from './feeds';

const readClock = () => ({ now: boardNow(), zone: deviceTimeZone() });

/**
 * `{ now, zone }`, read at the start of each minute and on waking. Nothing is timed further ahead than that, so sleep
 * or a change of clock or zone cannot leave the wall waiting for a moment that has passed.
 */
export function useWallClock() {
    const [clock, setClock] = useState(readClock);

    useEffect(() => {
        let timer;
        function wait() {
            clearTimeout(timer);
            timer = setTimeout(tick, MINUTE - (boardNow() % MINUTE));
        }
        function tick() {
            wait();
            setClock(readClock());
        }

        tick();
        const unsubscribe = onAppVisibility(tick);
        return () => {
            clearTimeout(timer);
            unsubscribe();
        };
    }, []);

    return clock;
}

/** How many burn-in shifts have come due since the wall opened. */
export function useShiftStep() {
    const [step, setStep] = useState(0);

    useEffect(() => {
        const timer = setInterval(() => setStep(last => last + 1), SHIFT_EVERY_MS);
        return () => clearInterval(timer);
    }, []);

    return step;
}
