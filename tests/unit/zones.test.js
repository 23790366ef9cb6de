import { clockTime } from '../../lib/time.js';
import { isTimeZone } from '../../lib/zones.js';

test.each([
    ['America/Vancouver', '2027-01-13T16:00Z', '09:00'],
    ['America/Edmonton', '2027-01-13T16:00Z', '10:00'],
    ['America/Edmonton', '2026-01-13T16:00Z', '09:00'],
    ['America/Halifax', '2026-03-08T05:59Z', '01:59'],
    ['America/Halifax', '2026-03-08T06:00Z', '03:00'],
    ['Asia/Katmandu', '2027-01-13T00:00Z', '05:45'],
    ['europe/sofia', '1970-01-01T00:00Z', '02:00'],
    ['-03:30', '2027-01-13T16:00Z', '12:30'],
])('in %s, %s is %s', (zone, instant, time) => expect(clockTime(Date.parse(instant), zone)).toBe(time));

test.each(['Mars/Olympus', '', null, 'Europe', 'constructor'])('%j is no zone', name => {
    expect(isTimeZone(name)).toBe(false);
});
