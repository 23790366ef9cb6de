import { Fault } from '../../../lib/Fault.js';
import { describeBanner } from '../../../lib/board/banner.js';
import { healthOf, NO_FEED } from '../../../lib/freshness/status.js';
import { DAY, HOUR, MINUTE, parseDay } from '../../../lib/time.js';

const MARCH = { timezone: 'UTC', firstDay: parseDay('2026-03-01'), lastDay: parseDay('2026-03-31') };
const refused = new Fault('refused', { status: 500 });

/** The banner of a board whose last success was `age` ago, with data that was then `lag` old. */
function bannerOf({ at = '03-10', age = 0, lag = 0, fault = null, failures = 0, offline = false, ...facts }) {
    const now = Date.parse(`2026-${at}T12:00:00Z`);
    const success = age !== null && { dataAt: now - age - lag };
    const feed = { ...NO_FEED, ...success, settled: true, fault, failures };
    const usual = { timetable: MARCH, timetableFault: null, clockOffset: 0, hasArrivals: true, predicted: false };
    return describeBanner({ ...usual, health: healthOf({ feed, offline, now }), feed, now, ...facts });
}

test.each([
    ['fresh data', {}],
    ['loading', { health: { status: 'loading', troubled: false }, age: null }],
    ['one failed poll', { age: 30_000, fault: refused, failures: 1 }],
    ['a failed update of a timetable with weeks to run', { timetableFault: refused }],
    ['the first day', { at: '03-01' }],
    ['the last day', { at: '03-31', hasArrivals: false }],
    ['night buses after the last day', { at: '04-01' }],
])('no banner for %s', (_, facts) => {
    expect(bannerOf(facts)).toBeNull();
});

test.each([
    ['offline', { offline: true, age: null }, 'Offline', 'No live data yet. Times come from the timetable.'],
    [
        'error',
        { age: 35_000, fault: refused, failures: 2, predicted: true },
        'Live times are unavailable',
        'Live data is under a minute old. Times use its last estimates and the timetable.',
    ],
    [
        'stale',
        { age: 91_000, fault: new Fault('timeout'), failures: 1 },
        'Live times are out of date',
        'Live data is 1 min old. Times come from the timetable.',
    ],
    [
        'frozen',
        { lag: 5 * MINUTE },
        'Live times are out of date',
        'Live data is 5 min old. Times come from the timetable.',
    ],
    [
        'busy',
        { age: 100_000, fault: new Fault('busy'), failures: 1 },
        'Live times are on hold',
        'Live data is 1 min old. Times come from the timetable.',
    ],
    [
        'expired',
        { at: '04-01', hasArrivals: false },
        'The timetable has expired',
        'It ended on 31 Mar 2026. Buses may be running that the board cannot show.',
    ],
    [
        'notBegun',
        { at: '02-28' },
        'The timetable has not started',
        'It starts on 1 Mar 2026. Buses may be running that the board cannot show.',
    ],
    [
        'clock',
        { clockOffset: 599_000 },
        'This device’s clock is wrong',
        'It is 10 min slow. Times use the agency’s clock.',
    ],
    [
        'clock',
        { clockOffset: -3 * HOUR },
        'This device’s clock is wrong',
        'It is 3 hours fast. Times use the agency’s clock.',
    ],
    [
        'stopLost',
        { stopLost: true },
        'This stop is not in the timetable',
        'The agency has moved, renamed or closed it.',
    ],
    [
        'notUpdated',
        { at: '03-29', timetableFault: new Fault('zipDamaged') },
        'The timetable could not be updated',
        'The timetable zip is corrupt.',
    ],
])('the %s banner', (kind, facts, title, detail) => {
    expect(bannerOf(facts)).toMatchObject({ kind, title, detail });
});

test.each([
    [119 * MINUTE, '119 min'],
    [2 * HOUR, '2 hours'],
    [47 * HOUR, '47 hours'],
    [2 * DAY, '2 days'],
])('an age of %p ms reads %p', (age, words) => {
    expect(bannerOf({ age }).detail).toBe(`Live data is ${words} old. Times come from the timetable.`);
});

test('the explanation opens with the cause', () => {
    const { explanation } = bannerOf({ age: null, fault: refused, failures: 1 });
    expect(explanation).toMatch(/^The server answered with error 500\.\n\nThe last live estimates/);
});

test('the most serious trouble is the one shown', () => {
    const troubles = [
        { at: '03-29', timetableFault: refused },
        { clockOffset: HOUR },
        { offline: true },
        { at: '04-02' },
        { stopLost: true },
    ];
    const kinds = troubles.map((_, i) => bannerOf(Object.assign({}, ...troubles.slice(0, i + 1))).kind);

    expect(kinds).toEqual(['notUpdated', 'clock', 'offline', 'expired', 'stopLost']);
});
