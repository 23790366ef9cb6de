import { MEGABYTE } from '../limits.js';
import { DAY, dayAt, instantAt, MINUTE, SECOND } from '../time.js';
import { serviceSpan } from '../timetable/serviceSpan.js';
import { backoff } from './retry.js';

const ENDING_WITHIN_DAYS = 3;
const LONGEST_STRANDED = 15 * MINUTE;
const RETRY_PER_MEGABYTE = 10 * SECOND;
const COSTS_LITTLE = MEGABYTE / 2;

/** Whether a newer timetable that was put off, because it had not begun, begins by `now`. */
export const awaitedHasBegun = (timetable, check, now) =>
    Number.isInteger(check?.awaitedDay) &&
    dayAt(now - (check.awaitedDelay ?? 0), timetable.timezone) >= check.awaitedDay;

export const isEnding = (timetable, now) => timetable.lastDay - dayAt(now, timetable.timezone) <= ENDING_WITHIN_DAYS;

export function coversToday(timetable, now) {
    const today = timetable && dayAt(now, timetable.timezone);
    return Boolean(timetable) && timetable.firstDay <= today && today <= timetable.lastDay;
}

/** Whether to ask for a newer zip: weekly, and daily when this one is ending or realtime no longer matches it. */
export function isCheckDue({ timetable, check, mismatched, now }) {
    if (check?.timetableId !== timetable.id) return true;

    const awaited = awaitedHasBegun(timetable, check, now);
    // A clock that runs ahead of the agency's must not fetch the awaited zip again and again.
    if (awaited && !awaitedHasBegun(timetable, check, check.checkedAt)) return true;
    return Math.abs(now - check.checkedAt) >= (awaited || mismatched || isEnding(timetable, now) ? DAY : 7 * DAY);
}

/**
 * How long after the midnight of its first day a timetable waits to take over: until the current one's buses from the
 * evening before have finished, but not past its own first bus.
 */
export function handoverDelay(next, current) {
    const handover = Math.min(serviceSpan(current, next.firstDay - 1).to, serviceSpan(next, next.firstDay).from);
    return Math.max(0, handover - instantAt(next.firstDay * DAY, next.timezone));
}

/** Whether a downloaded timetable takes the place of the current one. `now` is by the agency's clock, if known. */
export function supersedes(next, current, now) {
    if (!current) return true;

    const today = dayAt(now, next.timezone);
    if (next.firstDay > today) return current.firstDay >= next.firstDay;
    return today <= next.lastDay || current.lastDay < next.lastDay;
}

/**
 * The wait after a failed download that brought `bytes`. One that cost little follows the backoff. So that a broken zip
 * cannot drain a data plan, a costly one counts as the day's check, unless the board is `stranded` with no timetable for
 * today: then the wait grows with the bytes wasted, up to 15 minutes.
 */
export function retryDelay({ failures, bytes, stranded }) {
    if (bytes <= COSTS_LITTLE) return backoff(failures);
    if (!stranded) return DAY;
    return Math.min(
        LONGEST_STRANDED,
        Math.max(backoff(failures), (bytes / MEGABYTE) * RETRY_PER_MEGABYTE * (failures - 1)),
    );
}
