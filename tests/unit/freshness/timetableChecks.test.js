import { handoverDelay, isCheckDue, retryDelay, supersedes } from '../../../lib/freshness/timetableChecks.js';
import { DAY, HOUR, MINUTE, parseDay } from '../../../lib/time.js';
import { timetableOf, tripTables } from '../../support/feeds.js';
import { DAILY_CALENDAR } from '../../support/zipOfTables.js';

// Still 10 March in Halifax.
const now = Date.parse('2026-03-11T01:00:00Z');

const march = (first, last) => ({
    id: 1,
    timezone: 'America/Halifax',
    firstDay: parseDay('2026-02-28') + first,
    lastDay: parseDay('2026-02-28') + last,
});

test.each([
    ['just under a week after the last', { age: 7 * DAY - 1 }, false],
    ['a week after the last', { age: 7 * DAY }, true],
    ['when the clock was set far back', { age: -8 * DAY }, true],
    ['after a day, with four days left', { age: DAY, last: 14 }, false],
    ['after a day, with three days left', { age: DAY, last: 13 }, true],
    ['within a day, though expired', { age: DAY - 1, last: 5 }, false],
    ['after a day, when realtime does not match', { age: DAY, mismatched: true }, true],
    ['within a day, though realtime does not match', { age: DAY - 1, mismatched: true }, false],
    ['when the last was of another timetable', { timetableId: 2 }, true],
    ['on the eve of an awaited timetable', { awaitedDay: parseDay('2026-03-11') }, false],
    ['not again when the agency says that it is still to come', { awaitedDay: parseDay('2026-03-10') }, false],
    ['on its first day', { age: 23 * HOUR, awaitedDay: parseDay('2026-03-10') }, true],
    ['on that day, before its handover', { awaitedDay: parseDay('2026-03-10'), awaitedDelay: 23 * HOUR }, false],
])('whether a check is due %s', (_, { age = 0, last = 31, mismatched = false, ...facts }, expected) => {
    const check = { timetableId: 1, checkedAt: now - age, awaitedDay: null, ...facts };
    expect(isCheckDue({ timetable: march(1, last), check, mismatched, now })).toBe(expected);
});

test('a timetable that was never checked is due', () => {
    expect(isCheckDue({ timetable: march(1, 31), check: undefined, mismatched: false, now })).toBe(true);
});

test.each([
    ['anything is better than none', march(20, 31), null, true],
    ['one that begins today takes over', march(10, 31), march(1, 15), true],
    ['one that covers today takes over, even if shorter', march(1, 10), march(1, 31), true],
    ['one that begins tomorrow waits', march(11, 31), march(1, 15), false],
    ['it waits behind an expired one too', march(11, 31), march(1, 5), false],
    ['of two that have not begun, the earlier is kept', march(12, 31), march(11, 31), false],
    ['unless the new one begins as soon', march(11, 31), march(11, 20), true],
    ['an expired one never displaces one in force', march(1, 9), march(1, 10), false],
    ['an expired one displaces one that ended sooner', march(1, 9), march(1, 5), true],
])('%s', (_, next, current, expected) => {
    expect(supersedes(next, current, now)).toBe(expected);
});

test.each([
    ['at midnight when the evening’s buses end before it', '23:00', '05:00', 0],
    ['once the evening’s last bus has finished', '24:30', '05:00', 50 * MINUTE],
    ['in time for its own first bus', '24:30', '00:15', 15 * MINUTE],
])('a timetable takes over %s', (_, lastStart, firstStart, delay) => {
    const during = (dates, start) =>
        timetableOf({ calendar: [DAILY_CALENDAR[0], `daily,1,1,1,1,1,1,1,${dates}`], ...tripTables(['t1', start]) });

    expect(handoverDelay(during('20260611,20261231', firstStart), during('20260101,20260610', lastStart))).toBe(delay);
});

test.each([
    [{ failures: 1, bytes: 0, stranded: true }, 5000],
    [{ failures: 9, bytes: 9000, stranded: false }, 60_000],
    [{ failures: 1, bytes: 16e6, stranded: true }, 5000],
    [{ failures: 2, bytes: 16e6, stranded: true }, 160_000],
    [{ failures: 9, bytes: 50e6, stranded: true }, 900_000],
    [{ failures: 1, bytes: 50e6, stranded: false }, 86_400_000],
])('a failed download %j waits %p ms', (failure, expected) => {
    expect(retryDelay(failure)).toBe(expected);
});
