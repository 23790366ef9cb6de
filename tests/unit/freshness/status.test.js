import { Fault } from '../../../lib/Fault.js';
import { healthOf, NO_FEED } from '../../../lib/freshness/status.js';

const FETCHED = { dataAt: 1_000_000, settled: true };
const failed = code => ({ fault: new Fault(code), failures: 1, settled: true });

test.each([
    ['before the first poll', {}, 0, 'loading'],
    ['on a return with old data', { ...FETCHED, settled: false }, 2_000_000, 'loading'],
    ['on a return with recent data', { ...FETCHED, settled: false }, 1_010_000, 'fresh'],
    ['90 s after a success', FETCHED, 1_090_000, 'fresh'],
    ['just over 90 s after a success', FETCHED, 1_090_001, 'stale'],
    ['when the clock was set back', FETCHED, 900_000, 'stale'],
    ['with a frozen header', { ...FETCHED, dataAt: 909_999 }, 1_000_000, 'stale'],
    ['after a timeout with recent data', { ...FETCHED, ...failed('timeout') }, 1_040_000, 'fresh'],
    ['after a timeout with old data', { ...FETCHED, ...failed('timeout') }, 1_100_000, 'stale'],
    ['after a timeout with no data', failed('timeout'), 0, 'error'],
    ['after an empty body', { ...FETCHED, ...failed('feedEmpty') }, 1_030_000, 'error'],
])('the status %s', (_, changes, now, expected) => {
    const feed = { ...NO_FEED, ...changes };

    expect(healthOf({ feed, offline: false, now }).status).toBe(expected);
    expect(healthOf({ feed, offline: true, now }).status).toBe('offline');
});
