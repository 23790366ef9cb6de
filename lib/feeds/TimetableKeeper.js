import { Fault } from '../Fault.js';
import { coversToday, isCheckDue, retryDelay } from '../freshness/timetableChecks.js';
import { MINUTE } from '../time.js';
import { openTimetable } from '../timetable/Timetable.js';
import { fetchTimetable, timetableFile } from './fetchTimetable.js';
import { Pause } from './Pause.js';

const AFTER_A_KILL = 15 * MINUTE;

/**
 * A Holding is a region's timetable and how getting it goes. `phase` is 'opening', 'downloading', 'importing' or 'idle':
 * an update happens behind the board, while 'idle'. `fault` is why the last download failed, or could not be stored.
 */
export const UNOPENED = { timetable: null, phase: 'opening', fault: null };

/** Opens one region's timetable, downloads it when there is none, and keeps it current. */
export class TimetableKeeper {
    constructor(regionId, services, onChange) {
        Object.assign(this, { regionId, services, onChange });
        this.holding = UNOPENED;
        this.percent = 0;
        this.failures = 0;
        this.retry = new Pause(services.clock);
        this.opening = null;
        this.opened = false;
        this.attempt = null;
    }

    update(changes) {
        this.holding = { ...this.holding, ...changes };
        this.onChange();
    }

    /** Resolves to the timetable if the device has it, else to null. Never downloads. */
    async open() {
        await (this.opening ??= this.readStored());
        return this.holding.timetable;
    }

    async readStored() {
        const { files, checks } = this.services;
        const found = {};
        try {
            const bytes = await files.readFile(timetableFile(this.regionId));
            if (bytes) Object.assign(found, { timetable: openTimetable(bytes), phase: 'idle' });
        } catch (error) {
            // One of an older format is simply downloaded again.
            if (error.code !== 'timetableVersion') found.fault = Fault.from(error);
        }
        if (checks.read(this.regionId)?.importing) {
            found.fault = new Fault('interrupted');
            if (found.timetable) this.retry.begin(AFTER_A_KILL);
        }
        this.opened = true;
        this.update(found);
    }

    /** Starts whatever is due: opening, a first download, or a check for a newer zip. */
    maintain({ mismatched }) {
        if (!this.opened) return void this.open();
        if (this.attempt || this.retry.left > 0) return;

        const { timetable } = this.holding;
        const { checks, boardClock } = this.services;
        if (
            !timetable ||
            isCheckDue({ timetable, check: checks.read(this.regionId), mismatched, now: boardClock.now() })
        ) {
            this.download();
        }
    }

    /** Downloads now, or joins the download under way. Never rejects. */
    download() {
        if (!this.attempt) {
            const controller = new AbortController();
            this.attempt = { controller };
            this.attempt.done = this.runDownload(controller.signal).then(changes => {
                this.attempt = null;
                this.percent = 0;
                this.update({ ...changes, phase: 'idle' });
            });
        }
        return this.attempt.done;
    }

    async runDownload(cancel) {
        const { regionId, services } = this;
        const { timetable: current, phase: before, fault: earlier } = this.holding;
        let bytes = 0;

        const report = ({ phase, share, received }) => {
            bytes = received;
            const percent = Math.floor(share * 100);
            if (current || (percent === this.percent && phase === this.holding.phase)) return;

            this.percent = percent;
            // What opening found is worth saying. What a failed download said is over once the next begins.
            if (phase !== this.holding.phase) this.update({ phase, fault: before === 'opening' ? earlier : null });
            else this.onChange();
        };

        try {
            const result = await fetchTimetable(services, await services.listedRegion(regionId), current, {
                cancel,
                report,
            });
            this.failures = 0;
            this.retry.end();
            return result;
        } catch (error) {
            const fault = Fault.from(error);
            const stranded = !coversToday(current, services.boardClock.now());
            if (fault !== error) services.log('timetable', error);
            this.failures++;
            this.retry.begin(
                fault.code === 'cancelled' ? Infinity : retryDelay({ failures: this.failures, bytes, stranded }),
            );
            return { fault };
        }
    }

    cancel() {
        this.attempt?.controller.abort();
    }

    /** Lets a download that failed be tried again at once, and with `evenCancelled` one that the user stopped. */
    forgetFailures({ evenCancelled = false } = {}) {
        if (this.retry.left === Infinity && !evenCancelled) return;
        this.failures = 0;
        this.retry.end();
    }
}
