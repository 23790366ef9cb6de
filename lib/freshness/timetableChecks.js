import { MEGABYTE } from '../limits.js';
import { DAY, dayAt, instantAt, MINUTE, SECOND } from '../time.js';
import { serviceSpan } from '../timetable/serviceSpan.js';
import { backoff } from './retry.js';

const ENDING_WITHIN_DAYS = 3;
const UPDATE_RETRY = 15 * MINUTE;
const RETRY_PER_MEGABYTE = 10 * SECOND;

/** Whether a newer timetable that was put off, because it had not begun, begins by `now`. */
export const awaitedHasBegun = (timetable, check, now) =>
    Number.isInteger(check?.awaitedDay) &&
    dayAt(now - (check.awaitedDelay ?? 0), timetable.timezone) >= check.awaitedDay;

/** Whether to ask for a newer zip: weekly, and daily when this one is ending or realtime no longer matches it. */
export function isCheckDue({ timetable, check, mismatched, now }) {
    if (check?.timetableId !== timetable.id || awaitedHasBegun(timetable, check, now)) return true;

    const ending = timetable.lastDay - dayAt(now, timetable.timezone) <= ENDING_WITHIN_DAYS;
    return Math.abs(now - check.checkedAt) >= (ending || mismatched ? DAY : 7 * DAY);
}

/**
 * How long after the midnight of its first day a timetable waits to take over: until the current one's buses from the
 * evening before have finished, but not past its own first bus.
 */
export function handoverDelay(next, current) {
    const handover = Math.min(serviceSpan(current, next.firstDay - 1).to, serviceSpan(next, next.firstDay).from);
    return Math.max(0, handover - instantAt(next.firstDay * DAY, next.timezone));
}

/** Whether a downloaded timetable takes the place of the current one. */
export function supersedes(next, current, now) {
    if (!current) return true;

    const today = dayAt(now, next.timezone);
    if (next.firstDay > today) return current.firstDay > today;
    return today <= next.lastDay || current.lastDay < next.lastDay;
}

/**
 * The wait after a failed download. So that a broken zip cannot drain a data plan, an update that brought bytes counts
 * as the day's check, and the wait for a first timetable grows with the bytes wasted.
 */
export function retryDelay({ failures, bytes, hasTimetable }) {
    if (hasTimetable) return bytes > 0 ? DAY : UPDATE_RETRY;
    return Math.max(backoff(failures), (bytes / MEGABYTE) * RETRY_PER_MEGABYTE * failures);
}
