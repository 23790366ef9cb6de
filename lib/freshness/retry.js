import { DAY, MINUTE, SECOND } from '../time.js';
import { STALE_AFTER } from './status.js';

export const POLL_EVERY = 30 * SECOND;
export const REPLY_TIMEOUT = 10 * SECOND;

export const SLOWEST_BYTES_A_SECOND = 10_000;

const ASK_AHEAD = 4 * SECOND;
const SECOND_OPINION = 10 * SECOND;
const BACKOFF = [5, 10, 30, 60].map(seconds => seconds * SECOND);
// Date.parse alone would take any number in a malformed header for a year.
const HTTP_DATE = /^\s*[a-z]+, \d+[ -][a-z]{3}[ -]\d+ \d\d:\d\d:\d\d/i;

/** The wait after so many failures in a row. */
export const backoff = failures => BACKOFF[Math.min(failures, BACKOFF.length) - 1];

/**
 * The wait after a poll that took `took`. Attempts begin at most 60 s apart, so a timeout's 10 s never delay a recovery
 * beyond that. A poll is brought forward to just before data of `dataAge` would be called stale.
 */
export function pollDelay({ took, failures, dataAge, clockInDoubt }) {
    if (failures > 0) return Math.max(SECOND, Math.min(backoff(failures), BACKOFF.at(-1) - took));

    const lastChance = STALE_AFTER - ASK_AHEAD - dataAge;
    const usual = (clockInDoubt ? SECOND_OPINION : POLL_EVERY) - took;
    return Math.max(SECOND, lastChance > 0 ? Math.min(usual, lastChance) : usual);
}

/** Whether a download has fallen so far behind that it would go on for ever. */
export const isDripping = (bytes, elapsed) => elapsed > MINUTE + (bytes / SLOWEST_BYTES_A_SECOND) * SECOND;

/** The milliseconds that a reply's Retry-After asks for, up to a day. A date counts from the server's own clock. */
export function retryAfter(header, serverNow) {
    const wait = HTTP_DATE.test(header) ? Date.parse(header) - serverNow : header * SECOND;
    return wait > 0 ? Math.min(wait, DAY) : 0;
}
