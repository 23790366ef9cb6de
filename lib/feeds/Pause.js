/** A wait by the device's clock. Setting the clock back ends it, since it might then last for years. */
export class Pause {
    constructor(clock) {
        this.clock = clock;
        this.end();
    }

    begin(length) {
        this.from = this.clock.now();
        this.until = this.from + length;
    }

    end() {
        this.from = this.until = 0;
    }

    /** The milliseconds still to wait: 0 once it is over. */
    get left() {
        const now = this.clock.now();
        return this.from <= now && now < this.until ? this.until - now : 0;
    }
}
