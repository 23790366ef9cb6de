import { DAY, SECOND } from '../time.js';

export const POLL_EVERY = 30 * SECOND;
export const REPLY_TIMEOUT = 10 * SECOND;

const BACKOFF = [5, 10, 30, 60].map(seconds => seconds * SECOND);
// Date.parse alone would take any number in a malformed header for a year.
const HTTP_DATE = /^\s*[a-z]+, \d+[ -][a-z]{3}[ -]\d+ \d\d:\d\d:\d\d/i;

/** The wait after so many failures in a row. */
export const backoff = failures => BACKOFF[Math.min(failures, BACKOFF.length) - 1];

/** When to poll next. Attempts begin at most 60 s apart, so a timeout's 10 s never delay a recovery beyond that. */
export const nextPollAt = ({ startedAt, endedAt, failures }) =>
    failures === 0 ? startedAt + POLL_EVERY : Math.min(endedAt + backoff(failures), startedAt + BACKOFF.at(-1));

/** The milliseconds that a reply's Retry-After asks for, up to a day. A date counts from the server's own clock. */
export function retryAfter(header, serverNow) {
    const wait = HTTP_DATE.test(header) ? Date.parse(header) - serverNow : header * SECOND;
    return wait > 0 ? Math.min(wait, DAY) : 0;
}
