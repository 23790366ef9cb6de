import { Fault } from '../Fault.js';
import { POLL_EVERY, pollDelay } from '../freshness/retry.js';
import { dataTimeOf, mainFeedUrl, NO_FEED } from '../freshness/status.js';
import { decodeReply } from './decoders.js';
import { FeedCache } from './FeedCache.js';
import { sourcesOf } from './kinds.js';
import { Pause } from './Pause.js';

/**
 * Fetches one region's realtime feeds into a Feed. The main feed sets the pace and the status. The others go out with it
 * when they are due, and losing them changes no status. `context()` gives the `{ timetable, lineIds }` to decode for.
 */
export class Poller {
    constructor(regionId, services, { context, onChange, onSuccess }) {
        Object.assign(this, { regionId, services, context, onChange, onSuccess });
        this.feed = NO_FEED;
        this.cache = new FeedCache(regionId, services);
        this.rest = new Pause(services.clock);
        this.others = new Map();
        this.restoring = null;
        this.attempt = null;
        this.decodedFor = null;
    }

    update(changes) {
        this.feed = { ...this.feed, ...changes };
        this.onChange();
    }

    /** Takes up the last replies from an earlier run of the app. */
    restore() {
        return (this.restoring ??= this.cache.read().then(kept => this.update(kept)));
    }

    /** Whether no reply has been decoded yet for the lines and the timetable on screen. */
    missesLines() {
        const { decodedFor } = this;
        if (!decodedFor || this.feed.failures > 0) return false;

        const { timetable, lineIds } = this.context();
        return decodedFor.timetable !== timetable || lineIds.some(id => !decodedFor.lineIds.includes(id));
    }

    /** Polls now, or joins the poll under way. Resolves once the main feed has succeeded or failed, and never rejects. */
    poll() {
        if (!this.attempt) {
            const attempt = (this.attempt = { controller: new AbortController() });
            attempt.done = this.run(attempt.controller.signal).then(delay => {
                if (this.attempt !== attempt) return;
                this.attempt = null;
                this.rest.begin(delay);
                this.onChange();
            });
        }
        return this.attempt.done;
    }

    /** Gives up the poll under way, which may hang on a connection that is gone. */
    abandon() {
        this.attempt?.controller.abort();
        this.attempt = null;
        [this, ...this.others.values()].forEach(({ rest }) => rest.end());
    }

    /** Resolves to the wait before the next poll. */
    async run(cancel) {
        const { clock, boardClock, requests, listedRegion, log } = this.services;
        const startedAt = clock.uptime();
        let url;

        try {
            await this.restore();
            const region = await listedRegion(this.regionId);
            const sources = sourcesOf(region);
            url = mainFeedUrl(region);
            if (!url) this.decodedFor = null;

            const main =
                url &&
                this.pollMain(
                    sources.find(source => source.url === url),
                    cancel,
                );
            const others = sources
                .filter(source => source.url !== url)
                .map(source => this.pollOther(source, main, cancel));
            Promise.allSettled([main, ...others]).then(() => this.cache.write(this.feed));
            if (!main) this.update({ ...NO_FEED, alerts: this.feed.alerts, settled: true });
            await main;
        } catch (error) {
            const fault = Fault.from(error);
            if (fault !== error) log('poll', error);
            if (!cancel.aborted) this.update({ settled: true, fault, failures: this.feed.failures + 1 });
        }

        const { failures, dataAt } = this.feed;
        const facts = { took: clock.uptime() - startedAt, failures, dataAge: boardClock.now() - dataAt };
        return Math.max(pollDelay({ ...facts, clockInDoubt: boardClock.state.inDoubt }), requests.heldFor(url));
    }

    /** Decodes for the timetable and the lines of the moment at which a reply lands, not of when it was asked for. */
    decode(feed, { kinds }, bytes) {
        return decodeReply(feed, kinds, bytes, { ...this.context(), now: this.services.boardClock.now() });
    }

    async pollMain(source, cancel) {
        const { requests, boardClock } = this.services;
        const { bytes, serverAt } = await requests.realtime(source.url, cancel);
        let before = this.feed;
        let parts = this.decode(before, source, bytes);
        const { stamps } = parts.realtime;

        if (boardClock.observe({ serverAt, headerAt: stamps.headerAt })) {
            // What was remembered by a wrong clock is wrong too.
            before = NO_FEED;
            parts = this.decode(before, source, bytes);
            this.others.forEach(other => other.rest.end());
        }
        const dataAt = dataTimeOf(stamps, before, boardClock.now());
        this.decodedFor = this.context();
        this.onSuccess();
        this.update({ ...parts, stamps, dataAt, settled: true, fault: null, failures: 0 });
    }

    /** Its reply is taken in after the main feed's, which says which runs its vehicles are on. */
    async pollOther(source, main, cancel) {
        const { requests, clock, log } = this.services;
        if (!this.others.has(source.url)) this.others.set(source.url, { rest: new Pause(clock), asking: false });
        const other = this.others.get(source.url);
        if (other.asking || other.rest.left > 0) return;

        other.asking = true;
        // It then goes with the poll that is nearest to its time.
        if (source.every > POLL_EVERY) other.rest.begin(source.every - POLL_EVERY / 2);
        try {
            const [{ bytes }] = await Promise.all([requests.realtime(source.url, cancel), Promise.allSettled([main])]);
            this.update(this.decode(this.feed, source, bytes));
        } catch (error) {
            if (!(error instanceof Fault)) log('poll', error);
        } finally {
            other.asking = false;
        }
    }
}
