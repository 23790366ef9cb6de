import { createQueue } from '../queue.js';
import { MINUTE, SECOND } from '../time.js';

// After the board has drawn, and after the rest of a burst of changes.
const SOON = 2 * SECOND;
// Well within the ten minutes for which a prediction counts.
const REALTIME_EVERY = 2 * MINUTE;

/** Decides when the widgets get a new snapshot. `publish()` makes and sends one, and never rejects. */
export class Publisher {
    constructor(clock, publish) {
        Object.assign(this, { clock, publish });
        this.inTurn = createQueue();
        this.dueAt = Infinity;
        this.stopTimer = null;
        this.seen = { timetables: [], dataAt: 0 };
        this.publishedDataAt = 0;
    }

    /** Sends whatever is waiting. */
    flush() {
        if (this.dueAt === Infinity) return;
        this.stopTimer();
        this.dueAt = Infinity;
        this.publishedDataAt = this.seen.dataAt;
        this.inTurn(this.publish);
    }

    within(delay = SOON) {
        if (this.clock.uptime() + delay >= this.dueAt) return;
        this.stopTimer?.();
        this.dueAt = this.clock.uptime() + delay;
        this.stopTimer = this.clock.after(delay, () => this.flush());
    }

    /** A new timetable and the first predictions after a pause go out soon, and later ones at intervals. */
    observe(states) {
        const timetables = states.flatMap(({ holding }) => holding.timetable ?? []);
        const dataAt = Math.max(0, ...states.map(({ feed }) => feed.dataAt ?? 0));
        const before = this.seen;
        this.seen = { timetables, dataAt };

        if (timetables.some(timetable => !before.timetables.includes(timetable))) this.within();
        if (dataAt !== before.dataAt)
            this.within(dataAt - this.publishedDataAt > REALTIME_EVERY ? SOON : REALTIME_EVERY);
    }
}
