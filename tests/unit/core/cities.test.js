/** What the listed regions' feeds really do. */
import { describeBoard } from '../../../lib/board/board.js';
import { receiveRealtime } from '../../../lib/realtime/receive.js';
import { nearbyStops } from '../../../lib/stops/nearby.js';
import { resolveTarget } from '../../../lib/stops/refind.js';
import { watchedFields } from '../../../lib/stops/savedStop.js';
import {
    afterFetches,
    along,
    at,
    boardAt,
    callsOf,
    due,
    feedOf,
    late,
    lineAt,
    posix,
    stateOf,
    STOP_TIMES,
    timetableOf,
    TOWN,
    TRIPS,
    tripTables,
    update,
    vehicle,
} from '../../support/feeds.js';
import { DAILY_CALENDAR } from '../../support/zipOfTables.js';

const town = timetableOf();
const boardAfter = (timetable, time, entities, stop) =>
    boardAt(timetable, afterFetches(timetable, [time, ...entities]), time, stop);
const by = id => ({ vehicle: { id } });
const ago = time => ({ timestamp: posix(time) });

test.each([
    [
        'a bus waiting at its terminus leaves on time',
        '07:45',
        [update('t1', [late('A', -900)])],
        't1 08:10 live, t2 08:30',
    ],
    ['an early bus that has passed is gone', '08:08', [update('t1', [due('D', '08:07:30')])], 't2 08:30, t3 08:50'],
    ['an early delay runs back', '08:00', [update('t1', [due('D', '08:09')])], 't1 08:04 live, t2 08:30'],
    [
        'but not to a call that comes before it anyway',
        '08:00',
        [update('t1', [due('D', '08:14')])],
        't1 08:10, t2 08:30',
    ],
    ['nor by over 30 minutes', '08:00', [update('t3', [due('D', '08:20')])], 't1 08:10, t2 08:30'],
    [
        'an update that is too old on receipt is not used',
        '08:20',
        [update('t1', [due('C', '08:25')], ago('08:01'))],
        't2 08:30, t3 08:50',
    ],
    [
        'an extra bus under a running id shows beside it',
        '08:05',
        [
            update({ tripId: 't1', scheduleRelationship: 'ADDED' }, [due('C', '08:12')], by('two')),
            update('t1', [due('C', '08:20')], by('one')),
        ],
        't1 08:12 live, t1 08:20 live',
    ],
    [
        'an old position holds no bus that a newer update has further on',
        '08:20',
        [update('t1', [due('D', '08:21')]), vehicle('t1', { stopId: 'C', ...ago('08:18:30') })],
        't2 08:30, t3 08:50',
    ],
    [
        'but it does when the update only names main stops far ahead',
        '08:11',
        [update('t1', [due('E', '08:27')]), vehicle('t1', { stopId: 'B', ...ago('08:10:50') })],
        't1 08:15:50 live, t2 08:30',
    ],
])('%s', (_, time, entities, expected) => expect(boardAfter(town, time, entities)).toBe(expected));

test('a position’s estimate stays, muted, once the position has aged out', () => {
    const realtime = afterFetches(town, ['08:13', vehicle('t1', { position: along(0.5) })]);
    const { board } = describeBoard({
        ...stateOf(town, realtime, at('08:17')),
        target: { stopKey: 'C', lineIds: ['R'] },
    });
    expect(board.rows[0].arrivals[0]).toMatchObject({
        figure: '3',
        tag: 'LIVE',
        tone: 'idle',
        where: 'Likely approaching',
    });
});

test('vehicles count in the trip updates feed too', () => {
    const tripUpdates = feedOf([vehicle('t1', { stopId: 'B' })], posix('08:04'));
    const realtime = receiveRealtime({ timetable: town, lineIds: ['R'], tripUpdates, now: at('08:04') });
    expect(lineAt(town, realtime, at('08:04')).calls[0].placedBy).toBe('vehicle');
});

test('a bus short of a stop that its shape misses has not passed it', () => {
    const timetable = timetableOf({
        stops: TOWN.stops.map(row => row.replace('Cedar,40,', 'Cedar,40.002,')),
        trips: [TRIPS, 'R,daily,t1,,0,S'],
        shapes: ['shape_id,shape_pt_sequence,shape_pt_lat,shape_pt_lon', 'S,1,40,-73.04', 'S,2,40,-73'],
    });
    expect(boardAfter(timetable, '08:10', [vehicle('t1', { position: along(2.05) })])).toBe('t1 08:10');
});

describe('a trip that is listed twice', () => {
    const timetable = timetableOf(tripTables(['t1', '08:00'], ['copy', '08:00'], ['t2', '08:20']));

    test.each([
        ['is one bus', [], 't1 08:10, t2 08:30'],
        ['whichever copy is live', [update('copy', [late('C', 60)])], 'copy 08:11 live, t2 08:30'],
        [
            'unless both are',
            [update('t1', [late('C', 0)]), update('copy', [late('C', 60)])],
            't1 08:10 live, copy 08:11 live',
        ],
    ])('%s', (_, entities, expected) => expect(boardAfter(timetable, '08:00', entities)).toBe(expected));

    test('also when the feed moves from one copy to the other', () => {
        const realtime = afterFetches(
            timetable,
            ['08:01', update('t1', [late('C', 60)])],
            ['08:02', update('copy', [late('C', 60)])],
        );
        expect(boardAt(timetable, realtime, '08:02')).toBe('copy 08:11 live, t2 08:30');
    });
});

describe('a station with two bays', () => {
    const stops = [
        ...TOWN.stops.filter(row => row[0] !== 'C'),
        'S,Cedar,40,-73.02',
        'C,Bay 1,40,-73.02,S',
        'F,Bay 2,40,-73.02,S',
    ];
    const atBay = (stopId, more) => [update('t1', [{ ...due(stopId, '08:20'), stopSequence: 30, ...more }])];

    test.each([
        ['another bay', atBay('F')],
        ['an assigned stop', atBay('Z', { stopTimeProperties: { assignedStopId: 'Z' } })],
    ])('keeps a late bus that is sent to %s', (_, entities) => {
        expect(boardAfter(timetableOf({ stops }), '08:15', entities, 'S')).toBe('t1 08:20 live, t2 08:30');
    });

    test('gives a bus that calls at both one slot', () => {
        const timetable = timetableOf({ stops, ...tripTables(['t1', '08:00', 'ABCFE'], ['t2', '08:20']) });
        expect(boardAt(timetable, null, '08:00', 'S')).toBe('t1 08:10, t2 08:30');
    });
});

describe('a pole with a stop id for each mode', () => {
    const poleWith = secondRoute =>
        timetableOf({
            stops: [
                'stop_id,stop_name,stop_lat,stop_lon,stop_code',
                'C,Cedar,40,-73.02,77',
                'K,Cedar,40.00001,-73.02,77',
                'E,Elm,40,-73,78',
            ],
            routes: [...TOWN.routes, 'T,7,Crosstown,11'],
            trips: [TRIPS, 'R,daily,t1', `${secondRoute},daily,t2`],
            stop_times: [STOP_TIMES, ...callsOf('t1', '08:10', 'CE'), ...callsOf('t2', '08:20', 'KE')],
        });
    const timetable = poleWith('T');

    test('is one stop, with the lines of both, under either id', () => {
        expect(nearbyStops(timetable, { lat: 40, lon: -73.02 })).toMatchObject([{ stopKey: 'C', lineIds: ['R', 'T'] }]);
        const saved = {
            stopKey: 'K',
            name: 'Cedar',
            code: '77',
            lat: 40.00001,
            lon: -73.02,
            lineIds: ['T'],
            lineNames: { T: '7' },
        };
        expect(resolveTarget(timetable, saved, 0).selection).toMatchObject({ stopKey: 'C', lineIds: ['T'] });
    });

    test('is two when a route calls at both', () => expect(poleWith('R').stops).toHaveLength(2));

    test('keeps a saved trolleybus apart from the bus of the same name when the ids change', () => {
        const saved = {
            ...watchedFields(timetable, { stopKey: 'C', lineIds: ['T'] }),
            lineIds: ['old'],
            lineNames: { old: '7' },
            lineTypes: { old: 11 },
        };
        expect(resolveTarget(timetable, saved, 0).selection.lineIds).toEqual(['T']);
    });
});

describe('a line with a route id for each version', () => {
    const versions = longName =>
        timetableOf({
            routes: [...TOWN.routes, `R2,7,${longName},3`],
            calendar: [DAILY_CALENDAR[0], 'old,1,1,1,1,1,1,1,20260101,20260609', 'new,1,1,1,1,1,1,1,20260610,20261231'],
            trips: [TRIPS, 'R,old,t1', 'R2,new,t2'],
        });

    test('is listed once, and runs on', () => {
        expect(versions('Crosstown').stop('C').lineIds).toEqual(['R']);
        expect(lineAt(versions('Crosstown'), null, at('08:00')).calls[0]).toMatchObject({
            tripId: 't2',
            routeId: 'R2',
        });
    });

    test.each([
        [at('08:00', '2026-06-09'), 'R'],
        [at('22:00', '2026-06-09'), 'R2'],
    ])('is followed when its long name changed too, once its last bus has gone', (now, lineId) => {
        const timetable = versions('Crosstown Express');
        expect(
            resolveTarget(timetable, watchedFields(timetable, { stopKey: 'C', lineIds: ['R'] }), now).selection.lineIds,
        ).toEqual([lineId]);
    });
});

test('rows have their own keys when a lost line’s id is now another’s', () => {
    const stop = watchedFields(town, { stopKey: 'C', lineIds: ['R'] });
    const target = { ...stop, stopKey: 'old', lineIds: ['1', 'R'], lineNames: { 1: '7', R: '9' } };
    const { rows } = describeBoard({ ...stateOf(town, null, at('08:00')), target }).board;

    expect(rows.map(row => [row.key, row.line.shortName])).toEqual([
        ['line R', '7'],
        ['lost R', '9'],
    ]);
});
