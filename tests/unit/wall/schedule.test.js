import fc from 'fast-check';

import { clockTime, DAY, dayAt, MINUTE, weekdayOf } from '../../../lib/time';
import { dimsOnlyWhilePaused, endsNextDay, hasPause, wallPhase } from '../../../lib/wall/schedule';
import { DEFAULT_WALL_SETTINGS, EVERY_DAY } from '../../../lib/wall/settings';
import { describePause, describeSettings } from '../../../lib/wall/wording';

const WEEKDAYS = [1, 2, 3, 4, 5];
const ZONES = ['UTC', 'America/Halifax', 'Europe/London', 'Australia/Lord_Howe', 'Asia/Kathmandu', 'America/Santiago'];
// Days on which one of those zones changes its clocks.
const CHANGES = ['2026-03-08', '2026-03-29', '2026-04-05', '2026-09-06', '2026-10-04', '2026-10-25', '2026-11-01'];

const settingsWith = changes => ({ ...DEFAULT_WALL_SETTINGS, ...changes });
const phase = (changes, iso, zone = 'UTC') => wallPhase(settingsWith(changes), Date.parse(iso), zone);
const notice = (changes, iso, zone = 'UTC') => {
    const { pause } = phase(changes, iso, zone);
    return pause && describePause(pause, zone);
};

const timeOf = minutes => new Date(minutes * MINUTE).toISOString().slice(11, 16);
// Small hours, where clocks change, and equal times both come up often.
const anyTime = fc
    .oneof(
        fc.nat(1439),
        fc.nat(7).map(half => half * 30),
    )
    .map(timeOf);
const anySettings = fc
    .record({
        days: fc.subarray(EVERY_DAY, { minLength: 1 }),
        start: anyTime,
        end: anyTime,
        dimStart: anyTime,
        dimEnd: anyTime,
        stayOnWhilePaused: fc.boolean(),
    })
    .map(settingsWith);
const anyMoment = fc
    .tuple(fc.constantFrom(...CHANGES), fc.integer({ min: -3 * DAY, max: DAY }))
    .map(([day, offset]) => Date.parse(day) + offset);
const anyZone = fc.constantFrom(...ZONES);

/** The rules as a person would apply them, looking at the clock. */
function readOffTheClock({ days, start, end, dimStart, dimEnd }, now, zone) {
    const [today, time] = [weekdayOf(dayAt(now, zone)), clockTime(now, zone)];
    const dimmed = dimStart <= dimEnd ? time >= dimStart && time < dimEnd : time >= dimStart || time < dimEnd;

    if (start === end) return { dimmed, on: days.includes(today) };
    if (start < end) return { dimmed, on: days.includes(today) && time >= start && time < end };
    return { dimmed, on: (days.includes(today) && time >= start) || (days.includes((today + 6) % 7) && time < end) };
}

test('the board is on, dimmed and kept awake exactly when the clock says so', () => {
    fc.assert(
        fc.property(anySettings, anyMoment, anyZone, (settings, now, zone) => {
            const { on, dimmed } = readOffTheClock(settings, now, zone);
            const { pause, ...rest } = wallPhase(settings, now, zone);

            expect({ on: pause === null, ...rest }).toEqual({
                on,
                dimmed,
                keepAwake: on || settings.stayOnWhilePaused,
            });
        }),
        { seed: 1, numRuns: 2000 },
    );
});

test('a pause ends at the very first minute that is inside the schedule', () => {
    fc.assert(
        fc.property(anySettings, anyMoment, anyZone, (settings, now, zone) => {
            const { pause } = wallPhase(settings, now, zone);
            fc.pre(pause !== null);

            let first = Math.ceil(now / MINUTE) * MINUTE;
            while (!readOffTheClock(settings, first, zone).on) first += MINUTE;
            expect(pause.until).toBe(first);
        }),
        { seed: 2, numRuns: 150 },
    );
});

test('the settings warn of unseen dimming exactly when no lit minute is dimmed', () => {
    fc.assert(
        fc.property(anySettings, any => {
            const settings = { ...any, days: EVERY_DAY };
            const minutes = Array.from({ length: 1440 }, (_, minute) =>
                readOffTheClock(settings, minute * MINUTE, 'UTC'),
            );
            const unseen = minutes.some(({ dimmed }) => dimmed) && !minutes.some(({ on, dimmed }) => on && dimmed);

            expect(dimsOnlyWhilePaused(settings)).toBe(unseen);
        }),
        { seed: 3, numRuns: 80 },
    );
});

test('by default the board is always on, and dimmed from 22:00 to 06:00', () => {
    const times = ['21:59:59', '22:00', '00:00', '05:59:59', '06:00'];

    expect(times.map(time => phase({}, `2026-06-01T${time}Z`).dimmed)).toEqual([false, true, true, true, false]);
    expect(hasPause(DEFAULT_WALL_SETTINGS)).toBe(false);
});

test.each([
    ['2026-06-01T06:29:59Z', 'Wall mode paused until 06:30'],
    ['2026-06-01T06:30:00Z', null],
    ['2026-06-01T08:59:59Z', null],
    ['2026-06-01T09:00:00Z', 'Wall mode paused until 06:30'],
    ['2026-06-05T09:00:00Z', 'Wall mode paused until 06:30 on Monday'],
    ['2026-06-07T06:29:00Z', 'Wall mode paused until 06:30 on Monday'],
    ['2026-06-07T06:30:00Z', 'Wall mode paused until 06:30'],
])('weekday mornings at %s: %s', (iso, expected) => {
    expect(notice({ days: WEEKDAYS, start: '06:30', end: '09:00' }, iso)).toBe(expected);
});

test('an overnight window belongs to the day it starts', () => {
    const fridayNight = { days: [5], start: '22:00', end: '02:00' };

    expect(notice(fridayNight, '2026-06-05T01:00Z')).toBe('Wall mode paused until 22:00');
    expect(notice(fridayNight, '2026-06-06T01:59Z')).toBeNull();
    expect(endsNextDay(fridayNight)).toBe(true);
    expect(endsNextDay({ start: '22:00', end: '00:00' })).toBe(false);
});

test('a start that the clocks skip becomes the first minute after the change', () => {
    expect(notice({ start: '02:30', end: '09:00' }, '2026-03-08T04:00Z', 'America/Halifax')).toBe(
        'Wall mode paused until 03:00',
    );
});

test.each([
    [{ days: WEEKDAYS, start: '06:30', end: '09:00' }, 'On weekdays 06:30 to 09:00, dimmed from 22:00'],
    [{}, 'Every day, all day, dimmed from 22:00'],
    [{ days: [0, 6], dimEnd: '22:00' }, 'On weekends, all day, never dimmed'],
    [{ days: [0, 1, 3], end: '12:00' }, 'On Mon, Wed, Sun 00:00 to 12:00, dimmed from 22:00'],
])('%j is summed up as "%s"', (changes, sentence) => {
    expect(describeSettings(settingsWith(changes))).toBe(sentence);
});
