import { resolveTarget } from '../stops/refind.js';
import { SECOND } from '../time.js';
import { Poller } from './Poller.js';
import { TimetableKeeper } from './TimetableKeeper.js';

// Nothing is timed further ahead, so that sleep or a change of clock cannot leave a board waiting.
const LONGEST_SLEEP = 15 * SECOND;

/** One region's downloading and polling. It works while a board watches it and the app is visible. */
export class RegionFeeds {
    constructor(regionId, services, feeds) {
        Object.assign(this, { regionId, services, feeds });
        this.watched = new Set();
        this.stopTimer = null;
        this.waking = null;
        this.keeper = new TimetableKeeper(regionId, services, () => this.changed());
        this.poller = new Poller(regionId, services, {
            context: () => this.decodingContext(),
            onChange: () => this.changed(),
            onSuccess: () => (feeds.offline = false),
        });
    }

    /** What `describeBoard` needs to know of the region. */
    get state() {
        const { offset, inDoubt } = this.services.boardClock.state;
        return {
            region: this.services.regions.find(this.regionId),
            holding: this.keeper.holding,
            feed: this.poller.feed,
            offline: this.feeds.offline,
            clockOffset: offset,
            clockInDoubt: inDoubt,
        };
    }

    get isWanted() {
        return this.watched.size > 0 && this.feeds.visible;
    }

    /** Saved stops' lines are decoded too, so that switching stops needs no fetch and widgets stay live. */
    decodingContext() {
        const { timetable } = this.keeper.holding;
        const now = this.services.boardClock.now();
        const targets = [
            ...[...this.watched].map(({ target }) => target),
            ...this.services.savedStopsIn(this.regionId),
        ];
        const lineIds = targets.flatMap(target => resolveTarget(timetable, target, now).selection.lineIds);
        return { timetable, lineIds: [...new Set(lineIds)] };
    }

    changed() {
        this.feeds.notify();
        this.wakeIn(0);
    }

    wakeIn(delay) {
        this.stopTimer?.();
        this.stopTimer = null;
        if (!this.isWanted) return;

        if (delay > 0) this.stopTimer = this.services.clock.after(delay, () => this.work());
        else this.waking ??= Promise.resolve().then(() => this.work());
    }

    /** Starts whatever is due, and sleeps until more is. Every change ends here. */
    work() {
        const { keeper, poller } = this;
        this.waking = null;
        if (!this.isWanted) return;

        keeper.maintain({ mismatched: Boolean(poller.feed.realtime?.mismatched) });
        if (keeper.holding.timetable && !poller.attempt && (poller.rest.left === 0 || poller.missesLines()))
            poller.poll();
        this.wakeIn(Math.min(LONGEST_SLEEP, ...[keeper.retry.left, poller.rest.left].filter(left => left > 0)));
    }

    /** Keeps a target's realtime fresh. Returns a function that stops. */
    watch(target) {
        const entry = { target };
        const wasIdle = !this.isWanted && this.poller.rest.left === 0;
        this.watched.add(entry);
        this.poller.restore();
        if (wasIdle) this.poller.update({ settled: false });
        this.wakeIn(0);

        return () => {
            this.watched.delete(entry);
            this.wakeIn(0);
        };
    }

    /** Opens the timetable, or downloads it on first use, without polling. */
    async load() {
        await this.keeper.open();
        this.keeper.maintain({ mismatched: false });
    }

    /** Resolves to `{ timetable, realtime, alerts }` as the device has them, with no request. */
    async stored() {
        const [timetable] = await Promise.all([this.keeper.open(), this.poller.restore()]);
        const { realtime, alerts } = this.poller.feed;
        return { timetable, realtime, alerts };
    }

    /** Polls now, unless the server has asked for a pause. */
    async refresh() {
        this.keeper.forgetFailures();
        this.wakeIn(0);
        if (this.keeper.holding.timetable) await this.poller.poll();
    }

    /** For a board that nobody attends, where a cancelled download would stay cancelled for good. */
    resumeDownload() {
        if (this.keeper.holding.fault?.code === 'cancelled') this.keeper.forgetFailures({ evenCancelled: true });
        this.wakeIn(0);
    }

    onReturn() {
        this.poller.rest.end();
        this.poller.update({ settled: false });
    }

    onReconnect() {
        this.keeper.forgetFailures();
        this.poller.abandon();
        this.wakeIn(0);
    }
}
