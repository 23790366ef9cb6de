import { isAppVisible, onAppVisibility } from '../device/appVisibility';
import { onConnection } from '../device/connection';
import { nextPollAt, POLL_EVERY, REPLY_TIMEOUT } from '../freshness/retry';
import { mainFeedUrl } from '../freshness/status';
import { refindSelection } from '../stops/refind';
import { SECOND } from '../time';
import { feedOf, restoreFeed, updateFeed, useConnection } from './live';
import { pollFeeds } from './pollFeeds';
import { regionById } from './regions';
import { heldUntil } from './requests';
import { savedStops } from './savedStops';
import {
    forgetTimetableFailures,
    keepTimetableCurrent,
    loadTimetable,
    timetableRetryAt,
    timetableState,
    useTimetables,
} from './timetables';

const WATCHDOG_EVERY = 15 * SECOND;
const LONGEST_WAIT = 60 * SECOND;

/** Polls one region while any board of it is on screen. Its times are the device's own, uncorrected. */
class Poller {
    constructor(regionId) {
        this.regionId = regionId;
        this.selections = new Set();
        this.dueAt = 0;
        this.attempt = null;
        this.restored = restoreFeed(regionId);
    }

    get wanted() {
        return this.selections.size > 0 && isAppVisible();
    }

    /** Saved stops' lines are decoded too, so that switching stops needs no fetch and widgets stay live. */
    watchedLines = timetable => {
        const selections = [...this.selections, ...savedStops().filter(stop => stop.regionId === this.regionId)];
        return [...new Set(selections.flatMap(selection => refindSelection(timetable, selection).selection.lineIds))];
    };

    /** Whether no reply has been decoded yet for the lines and the timetable on screen. */
    missesLines() {
        const { timetable } = timetableState(this.regionId);
        const { realtime, failures } = feedOf(this.regionId);
        if (!timetable || failures > 0 || !mainFeedUrl(regionById(this.regionId))) return false;
        return (
            realtime?.timetableId !== timetable.id ||
            this.watchedLines(timetable).some(id => !realtime.lineIds.includes(id))
        );
    }

    /** Sets the timers to match the state. Every change of state ends here. */
    schedule() {
        clearTimeout(this.timer);
        if (!this.wanted) {
            clearInterval(this.watchdog);
            this.watchdog = null;
            return;
        }
        this.watchdog ??= setInterval(() => this.checkProgress(), WATCHDOG_EVERY);
        if (this.attempt) return;

        if (this.dueAt <= Date.now() || this.missesLines()) this.poll();
        else this.timer = setTimeout(() => this.poll(), Math.min(this.dueAt - Date.now(), LONGEST_WAIT));
    }

    /** Restarts a poll that is stuck, and one that is overdue because the device slept or a timer was lost. */
    checkProgress() {
        const { attempt } = this;
        const stuck = attempt?.fetchingSince && Math.abs(Date.now() - attempt.fetchingSince) > 2 * REPLY_TIMEOUT;
        if (stuck) this.restart();
        else if (!attempt && this.dueAt <= Date.now()) this.poll();
    }

    restart() {
        this.attempt?.controller.abort();
        this.attempt = null;
        this.dueAt = 0;
        this.schedule();
    }

    /** Polls now, or joins the poll under way. Never rejects. */
    poll() {
        if (!this.attempt) {
            const attempt = { controller: new AbortController(), fetchingSince: null };
            clearTimeout(this.timer);
            this.attempt = attempt;
            attempt.done = this.run(attempt)
                .catch(() => Date.now() + POLL_EVERY)
                .then(dueAt => {
                    if (this.attempt !== attempt) return;
                    this.attempt = null;
                    this.dueAt = Math.max(dueAt, Date.now() + SECOND);
                    this.schedule();
                });
        }
        return this.attempt.done;
    }

    /** Resolves to when the next poll is due. */
    async run(attempt) {
        const { regionId, watchedLines } = this;
        const [timetable] = await Promise.all([loadTimetable(regionId), this.restored]);
        if (!timetable) return timetableRetryAt(regionId);
        if (!this.wanted || attempt.controller.signal.aborted) return 0;

        const region = regionById(regionId);
        const url = mainFeedUrl(region);
        const startedAt = Date.now();
        attempt.fetchingSince = startedAt;
        if (heldUntil(url)) updateFeed(regionId, { settled: true });
        else if (url) await pollFeeds({ region, watchedLines, cancel: attempt.controller.signal });

        const { realtime, failures } = feedOf(regionId);
        if (this.wanted) keepTimetableCurrent(regionId, { mismatched: Boolean(realtime?.mismatched) });
        return Math.max(nextPollAt({ startedAt, endedAt: Date.now(), failures }), heldUntil(url));
    }
}

const pollers = new Map();

function pollerOf(regionId) {
    if (!pollers.has(regionId)) pollers.set(regionId, new Poller(regionId));
    return pollers.get(regionId);
}

/** Keeps a selection's realtime fresh while the app is visible. Returns a function that stops. */
export function watchSelection(selection) {
    const poller = pollerOf(selection.regionId);
    const entry = { ...selection };
    if (!poller.wanted && poller.dueAt <= Date.now()) updateFeed(selection.regionId, { settled: false });
    poller.selections.add(entry);
    poller.schedule();

    return () => {
        poller.selections.delete(entry);
        poller.schedule();
    };
}

/** Polls a region now, unless its server has asked for a pause. */
export function refreshRegion(regionId) {
    forgetTimetableFailures();
    return pollerOf(regionId).poll();
}

export function startPolling() {
    let connected = true;

    useTimetables.subscribe(() => pollers.forEach(poller => poller.schedule()));
    onAppVisibility(visible => {
        for (const poller of pollers.values()) {
            if (visible) {
                updateFeed(poller.regionId, { settled: false });
                poller.dueAt = 0;
            }
            poller.schedule();
        }
    });
    onConnection(isConnected => {
        if (isConnected === connected) return;
        connected = isConnected;
        useConnection.setState({ offline: !connected });
        if (!connected) return;

        // A request from before the drop may hang on the old connection.
        forgetTimetableFailures();
        for (const poller of pollers.values()) poller.restart();
    });
}
