import {
    at,
    boardAt,
    brief,
    callsOf,
    lineAt,
    STOP_TIMES,
    timetableOf,
    TOWN,
    TRIPS,
    tripTables,
} from '../../support/feeds.js';

const calendar = row => ({ calendar: [TOWN.calendar[0], `daily,${row}`] });
const dates = (...rows) => ({ calendar_dates: ['service_id,date,exception_type', ...rows.map(row => `daily,${row}`)] });
const calls = (columns, ...rows) => ({ stop_times: [`${STOP_TIMES}${columns}`, ...rows.map(row => `t1,${row}`)] });
const every = row => ({ frequencies: ['trip_id,start_time,end_time,headway_secs', `t1,${row}`] });
const BOTH = 't1 08:10, t2 08:30';

describe('the board at Cedar at 08:00', () => {
    test.each([
        ['the next two buses', {}, BOTH],
        ['a range that begins and ends today', calendar('1,1,1,1,1,1,1,20260610,20260610'), BOTH],
        ['a range that ended yesterday', calendar('1,1,1,1,1,1,1,20260101,20260609'), ''],
        ['a range that begins tomorrow', calendar('1,1,1,1,1,1,1,20260611,20261231'), ''],
        ['Wednesdays only', calendar('0,0,1,0,0,0,0,20260101,20261231'), BOTH],
        ['all but Wednesdays', calendar('1,1,0,1,1,1,1,20260101,20261231'), ''],
        ['a date taken out', dates('20260610,2'), ''],
        ['dates with no calendar', { ...dates('20260610,1'), calendar: null }, BOTH],
        ['yesterday’s trip past 24:00', tripTables(['t1', '32:00']), 't1 08:10'],
        ['a trip past 48:00', { ...tripTables(['t1', '56:05']), ...dates('20260608,1'), calendar: null }, 't1 08:15'],
        ['a bus 12 hours ahead', tripTables(['t1', '19:50']), 't1 20:00'],
        ['a bus further ahead', tripTables(['t1', '19:51']), ''],
        ['a trip that ends here', tripTables(['t1', '08:00', 'ABC']), ''],
        ['both visits of a loop', tripTables(['t1', '08:00', 'ACDCA']), 't1 08:05, t1 08:15'],
        ['the arrival at a middle stop', calls('', '8:00,8:00,A,1', '8:10,8:14,C,2', '8:20,8:20,E,3'), 't1 08:10'],
        ['the departure at a first stop', calls('', '8:10,8:14,C,1', '8:20,8:20,E,2'), 't1 08:14'],
        ['a lone departure time', calls('', ',8:00,A,1', ',8:11,C,2', '8:20,,E,3'), 't1 08:11'],
        ['no pickup', calls(',pickup_type', '8:00,,A,1', '8:10,,C,2,1', '8:20,,E,3'), ''],
        ['pickup on request', calls(',pickup_type', '8:00,,A,1', '8:10,,C,2,3', '8:20,,E,3'), 't1 08:10'],
        ['blank times, spread evenly', calls('', '8:00,,A,1', ',,B,2', ',,C,7', '8:12,,E,9'), 't1 08:08'],
        [
            'blank times, by distance',
            calls(',shape_dist_traveled', '8:00,,A,1,0', ',,C,2,2.5', '8:20,,E,3,10'),
            't1 08:05',
        ],
        [
            'blank times, one distance missing',
            calls(',shape_dist_traveled', '8:00,,A,1,0', ',,C,2', '8:20,,E,3,10'),
            't1 08:10',
        ],
        ['an on-demand row', calls(',start_pickup_drop_off_window', '8:00,,A,1', ',,C,2,8:00:00', '8:20,,E,3'), ''],
        [
            'runs by frequency',
            { ...tripTables(['t1', '00:00']), ...every('7:00:00,9:00:00,900') },
            't1 08:10, t1 08:25',
        ],
        ['no run at a window’s end', { ...tripTables(['t1', '08:05']), ...every('8:00:00,8:15:00,900') }, 't1 08:10'],
        ['a ferry', { routes: [TOWN.routes[0], 'R,7,,4'] }, BOTH],
    ])('%s', (_, changes, expected) => expect(boardAt(timetableOf(changes), null, '08:00')).toBe(expected));
});

test.each([
    ['08:10:30', BOTH],
    ['08:10:31', 't2 08:30, t3 08:50'],
])('a call leaves 30 s after its departure: %s', (time, expected) => {
    expect(boardAt(timetableOf(), null, time)).toBe(expected);
});

test.each([
    ['20260308', '01:00', '2026-03-08T05:00:00Z'],
    ['20260308', '08:00', '2026-03-08T12:00:00Z'],
    ['20261101', '01:00', '2026-11-01T06:00:00Z'],
    ['20261101', '08:00', '2026-11-01T13:00:00Z'],
    ['20261031', '27:00', '2026-11-01T07:00:00Z'],
])('as clocks change, %s %s counts from noon minus 12 hours', (date, start, instant) => {
    const timetable = timetableOf({ ...tripTables(['t1', start]), ...dates(`${date},1`), calendar: null });
    const { calls: found } = lineAt(timetable, null, Date.parse(instant) - 3 * 3600e3, 'A');
    expect(found.map(call => call.at)).toEqual([Date.parse(instant)]);
});

test('a trip that goes from 23:55 to 00:05 passes midnight', () => {
    const timetable = timetableOf(calls('', '23:55,,A,1', '00:05,,C,2', '00:15,,E,3'));
    expect(lineAt(timetable, null, at('23:50')).calls[0].at).toBe(at('00:05', '2026-06-11'));
});

test('a station stands for its platforms', () => {
    const stops = [...TOWN.stops, 'S,Central,40,-73', 'P,,40,-73,S', 'Q,,40,-73,S'];
    const timetable = timetableOf({ stops, ...tripTables(['t1', '08:00', 'APE'], ['t2', '08:02', 'AQE']) });
    expect(boardAt(timetable, null, '08:00', 'S')).toBe('t1 08:05, t2 08:07');
    expect(boardAt(timetable, null, '08:00', 'Q')).toBe('t2 08:07');
    expect(timetable.stop('P').name).toBe('Central');
});

test('ids are text', () => {
    const stop_times = [STOP_TIMES, ...callsOf('1', '08:00', ['01', 'E']), ...callsOf('01', '08:20', ['1', 'E'])];
    const timetable = timetableOf({ stop_times, trips: [TRIPS, 'R,daily,1', 'R,daily,01'] });
    expect(['01', '1', '1.0'].map(stop => boardAt(timetable, null, '08:00', stop))).toEqual([
        '1 08:00',
        '01 08:20',
        '',
    ]);
});

test.each([
    ['Via Dock', 'Harbour', 'Via Dock'],
    ['', 'Harbour', 'Harbour'],
    ['', '', 'Elm'],
])('stop headsign "%s" and trip headsign "%s" read "%s"', (ofStop, ofTrip, expected) => {
    const timetable = timetableOf({
        ...calls(',stop_headsign', `8:10,,C,1,${ofStop}`, '8:20,,E,2'),
        trips: [TRIPS, `R,daily,t1,${ofTrip}`],
    });
    expect(lineAt(timetable, null, at('08:00')).calls[0].headsign).toBe(expected);
});

test('lines sort by number, and one with no short name uses its long one', () => {
    const timetable = timetableOf({
        routes: [TOWN.routes[0], 'X,,Airport', 'R,10', 'Y,2'],
        trips: [TRIPS, 'R,daily,t1', 'X,daily,t2', 'Y,daily,t3'],
    });
    expect(timetable.lines.map(line => line.shortName)).toEqual(['2', '10', 'Airport']);
});

test.each([
    [undefined, 'east 08:10, west 08:12'],
    [{ R: 0 }, 'east 08:10, any 08:30'],
    [{ R: 1 }, 'west 08:12, any 08:30'],
])('directions %j keep that way and trips with none', (directions, expected) => {
    const timetable = timetableOf(
        tripTables(['east', '08:00'], ['west', '08:02', 'EDCBA', 1], ['any', '08:20', 'ABCD', '']),
    );
    expect(brief(lineAt(timetable, null, at('08:00'), 'C', directions))).toBe(expected);
});
