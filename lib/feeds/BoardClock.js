import { JITTER, observeClock, TRUSTED_CLOCK } from '../freshness/clockOffset.js';

/** The device's time, corrected when an agency's server has shown it to be wrong. `memory` keeps the last correction. */
export class BoardClock {
    constructor(clock, memory) {
        this.clock = clock;
        this.memory = memory;
        this.known = TRUSTED_CLOCK;
        this.bootedAt = clock.now() - clock.uptime();
    }

    /** `{ offset, inDoubt }`. A correction was for the clock as it was set, so it ends when that jumps. */
    get state() {
        const bootedAt = this.clock.now() - this.clock.uptime();
        if (Math.abs(bootedAt - this.bootedAt) > JITTER) this.known = TRUSTED_CLOCK;
        this.bootedAt = bootedAt;
        return this.known;
    }

    now() {
        return this.clock.now() + this.state.offset;
    }

    /** Weighs a realtime reply's times against the device's. Returns whether that moved `now`. */
    observe({ serverAt, headerAt }) {
        if (serverAt === null) return false;

        const before = { ...this.state, lastCorrection: this.memory.read() };
        this.known = observeClock(before, { serverAt, headerAt, deviceAt: this.clock.now() });
        if (this.known.lastCorrection !== before.lastCorrection) this.memory.write(this.known.lastCorrection);
        return this.known.offset !== before.offset;
    }
}
