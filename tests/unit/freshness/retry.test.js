import fc from 'fast-check';

import { backoff, pollDelay, retryAfter } from '../../../lib/freshness/retry.js';

const NOON = Date.parse('2026-03-10T12:00:00Z');

test('failures wait 5, 10, 30 and then 60 s', () => {
    expect([1, 2, 3, 4, 5, 1000].map(backoff)).toEqual([5000, 10_000, 30_000, 60_000, 60_000, 60_000]);
});

test.each([
    ['a success counts from its start', { took: 2000 }, 28_000],
    ['a failure counts from its end', { failures: 1, took: 2000 }, 5000],
    ['a third timeout waits in full', { failures: 3, took: 10_000 }, 30_000],
    ['a fourth timeout still polls once a minute', { failures: 4, took: 10_000 }, 50_000],
    ['a poll comes just before the data would be stale', { dataAge: 70_000 }, 16_000],
    ['but only once', { dataAge: 86_000 }, 30_000],
    ['a clock in doubt gets a second opinion soon', { clockInDoubt: true }, 10_000],
])('%s', (_, facts, expected) => {
    expect(pollDelay({ took: 0, failures: 0, dataAge: 0, ...facts })).toBe(expected);
});

test.each([
    ['120', 120_000],
    [' 7 ', 7000],
    ['Tue, 10 Mar 2026 12:05:00 GMT', 300_000],
    ['Tue, 10 Mar 2026 11:55:00 GMT', 0],
    ['99999999', 86_400_000],
    ['0', 0],
    ['-5', 0],
    ['soon', 0],
    ['wait 2030', 0],
    ['120.5', 120_500],
    ['-3600', 0],
    ['', 0],
    [null, 0],
    [undefined, 0],
])('Retry-After %p asks for %p ms', (header, expected) => {
    expect(retryAfter(header, NOON)).toBe(expected);
});

test('any Retry-After gives a wait of at most a day', () => {
    const bounded = header => retryAfter(header, NOON) >= 0 && retryAfter(header, NOON) <= 86_400_000;
    fc.assert(fc.property(fc.oneof(fc.string(), fc.nat().map(String)), bounded), { seed: 1 });
});
