import { isAppVisible, onAppVisibility } from './appVisibility';
import { logged } from './log';
import { takeWakeLock } from './wakeLock';

const CHECK_EVERY_MS = 30_000;
// A browser that takes the lock away as fast as it grants it must not keep the board spinning.
const TRIES_PER_CHECK = 5;

/** Holds the wake lock until `stop`, taking it again whenever it is lost. `report` is told whether it is held. */
export function holdScreenAwake(report) {
    let release = null;
    let asking = false;
    let stopped = false;
    let triesLeft = 0;

    function letGo() {
        release?.().catch(logged('wake lock'));
        release = null;
    }

    function onLost() {
        letGo();
        take();
    }

    async function take() {
        if (release || asking || stopped || !isAppVisible()) return;

        asking = true;
        if (triesLeft-- > 0) release = await takeWakeLock(onLost).catch(() => null);
        asking = false;

        if (stopped) letGo();
        else report(release !== null);
    }

    function check() {
        triesLeft = TRIES_PER_CHECK;
        take();
    }

    const timer = setInterval(check, CHECK_EVERY_MS);
    const unsubscribe = onAppVisibility(check);
    check();

    return {
        check,
        stop() {
            stopped = true;
            clearInterval(timer);
            unsubscribe();
            letGo();
        },
    };
}
