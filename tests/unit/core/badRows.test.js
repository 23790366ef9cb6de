import { strToU8, unzipSync, zipSync } from 'fflate';

import { describeProblems } from '../../../lib/timetable/gtfs/problems.js';
import {
    boardAt,
    feedOf,
    late,
    receive,
    STOP_TIMES,
    timetableOf,
    TOWN,
    TRIPS,
    tripTables,
    update,
    zipOf,
} from '../../support/feeds.js';
import { importZip, openZip } from '../../support/openZip.js';

const FREQUENCIES = 'trip_id,start_time,end_time,headway_secs';
const SHAPES = 'shape_id,shape_pt_sequence,shape_pt_lat,shape_pt_lon';
const ALL = 't1 08:10, t2 08:30';
const WITHOUT_T1 = 't2 08:30, t3 08:50';

const plus = (name, ...rows) => ({ [name]: [...TOWN[name], ...rows] });
const refusal = code => expect.objectContaining({ name: 'Fault', code });

test.each([
    ['a bad time', plus('stop_times', 't1,8:60:00,,A,1'), WITHOUT_T1, 'stop_times.txt, line 17: arrival_time'],
    ['a bad sequence', plus('stop_times', 't1,8:00:00,,A,-1'), WITHOUT_T1, 'stop_times.txt, line 17: "-1"'],
    ['a bad direction', plus('trips', 'R,daily,t1,,north,'), WITHOUT_T1, 'trips.txt, line 5: "north"'],
    ['no headway', { frequencies: [FREQUENCIES, 't1,8:00:00,9:00:00,0'] }, WITHOUT_T1, 'frequencies.txt, line 2'],
    [
        'a bad date',
        { calendar_dates: ['service_id,date,exception_type', 'daily,20260631,2'] },
        ALL,
        'calendar_dates.txt, line 2',
    ],
    ['a bad week', plus('calendar', 'other,2,1,1,1,1,1,1,20260101,20261231'), ALL, 'calendar.txt, line 3'],
    ['a bad position', plus('stops', 'C,Cedar,91,0'), ALL, 'stops.txt, line 7: stop_lat'],
    [
        'a quote that never closes',
        { stops: [TOWN.stops[0], 'Z,"Zed,40,-73', ...TOWN.stops.slice(1)] },
        ALL,
        'stops.txt, line 2: a quote',
    ],
    [
        'a quote that runs into the next',
        plus('stops', 'Z,"Zed,40,-73', 'Y,"Why",40,-73'),
        ALL,
        'stops.txt, line 7: a quote',
    ],
    ['a huge cell', plus('stops', `Z,${'z'.repeat(70_000)},40,-73`), ALL, 'stops.txt, line 7: stop_name is over'],
])('%s costs only what rests on it, and is named', (_, changes, board, named) => {
    const timetable = timetableOf(changes);

    expect(boardAt(timetable, null, '08:00')).toBe(board);
    expect(timetable.stop('D').lat).toBe(40);
    expect(describeProblems(timetable.problems)).toEqual([
        expect.stringContaining('1 row set aside'),
        expect.stringContaining(named),
    ]);
    expect(importZip(zipOf(changes), { pieceSize: 7 }).join()).toBe(importZip(zipOf(changes)).join());
});

test('a bad stop row costs its position, and a bad point its shape', () => {
    const shapes = [SHAPES, 'S,1,40,-73.04', 'S,2,forty,-73.02', 'S,3,40,-73'];
    const timetable = timetableOf({ ...plus('stops', 'C,Cedar,40,west'), shapes, trips: [TRIPS, 'R,daily,t1,,0,S'] });

    expect(timetable.stop('C')).toMatchObject({ name: 'Cedar', lat: null });
    expect(timetable.patternsOf('R')[0].shape).toBe(-1);
});

test('each trip that repeats a bad row is lost and counted', () => {
    const trips = tripTables(...Array.from({ length: 30 }, (_, i) => [`t${i}`, `8:${i + 10}`]));
    const spoil = row => (/^t[012],.*,B,/.test(row) ? row.replace(/20$/, 'x') : row);
    const timetable = timetableOf({ ...trips, stop_times: trips.stop_times.map(spoil) });

    expect(timetable.problems).toMatchObject([{ count: 3 }]);
    expect(boardAt(timetable, null, '08:00')).toBe('t3 08:23, t4 08:24');
});

test('text that is not UTF-8 is named, and costs nothing', () => {
    const files = unzipSync(zipOf());
    const timetable = openZip(
        zipSync({ ...files, 'stops.txt': strToU8(`${TOWN.stops.join('\n')}\nC,Pe\xf1a,40,-73.02`, true) }),
    );

    expect(timetable.stop('C')).toMatchObject({ name: 'Pe\ufffda', lat: 40 });
    expect(describeProblems(timetable.problems)[1]).toMatch(/^stops.txt, line 7: stop_name is not UTF-8/);
});

test.each([
    ['loses over a tenth of its trips', plus('stop_times', 't1,x,,A,1', 't2,x,,A,1'), 'tooManyLost'],
    [
        'loses its only calendar',
        { calendar: [TOWN.calendar[0], 'daily,1,1,1,1,1,1,1,20260230,20261231'] },
        'tooManyLost',
    ],
    ['has an endless trip', { stop_times: [STOP_TIMES, ...Array(2001).fill('t1,8:00:00,,C,1')] }, 'tooLarge.calls'],
    [
        'has two endless trips, row about',
        { stop_times: [STOP_TIMES, ...Array(2001).fill('t1,8:00:00,,C,1\nt2,8:00:00,,C,1')] },
        'tooLarge.calls',
    ],
    ['runs a line every second', { frequencies: [FREQUENCIES, 't1,0:00:00,24:00:00,1'] }, 'tooLarge.runs'],
])('a timetable that %s is refused', (_, changes, code) => expect(() => timetableOf(changes)).toThrow(refusal(code)));

test('a live feed with endless stop updates is refused', () => {
    const feed = feedOf([update('t1', Array(2001).fill(late('C', 0)))]);
    expect(() => receive(timetableOf(), feed, 0)).toThrow(refusal('tooLarge.stopUpdates'));
});
