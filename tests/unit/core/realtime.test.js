import {
    afterFetches,
    along,
    at,
    boardAt,
    busesAt,
    due,
    late,
    lineAt,
    posix,
    STOP_TIMES,
    timetableOf,
    tripTables,
    update,
    vehicle,
} from '../../support/feeds.js';

const town = timetableOf();
const as = (scheduleRelationship, tripId = 't1', more) => ({ tripId, scheduleRelationship, ...more });
const stop = (stopId, scheduleRelationship) => ({ stopId, scheduleRelationship });
const starting = (startTime, more) => ({ routeId: 'R', directionId: 0, startDate: '20260610', startTime, ...more });
const boardAfter = (timetable, entities, time = '08:00', ...where) =>
    boardAt(timetable, afterFetches(timetable, [time, ...entities]), time, ...where);
const UNCHANGED = 't1 08:10, t2 08:30';
const LATE = 't1 08:12 live, t2 08:30';
const DELAY = [late('C', 120)];
const OWN_STOPS = [due('B', '08:11'), due('C', '08:15'), due('D', '08:19')];

describe('matching a run', () => {
    test.each([
        ['by trip id', [update('t1', DELAY)], LATE],
        ['by route, direction, date and start', [update(starting('08:00:00'), DELAY)], LATE],
        ['by those when the id is unknown', [update(starting('8:00:00', { tripId: 'x' }), DELAY)], LATE],
        ['not in the other direction', [update(starting('08:00:00', { directionId: 1 }), DELAY)], UNCHANGED],
        ['not at another start', [update(starting('08:01:00'), DELAY)], UNCHANGED],
        ['not tomorrow’s', [update({ tripId: 't1', startDate: '20260611' }, DELAY)], UNCHANGED],
        [
            'by its times when the date is far from them',
            [update({ tripId: 't1', startDate: '20260609' }, [due('C', '08:12')])],
            LATE,
        ],
        ['not an unknown trip', [update({ tripId: 'x', routeId: 'R' }, OWN_STOPS)], UNCHANGED],
        ['not a deleted entity', [{ ...update('t1', DELAY), isDeleted: true }], UNCHANGED],
        [
            'the newer of two',
            [
                update('t1', DELAY, { timestamp: posix('07:59') }),
                update('t1', [late('C', 300)], { timestamp: posix('07:58') }),
            ],
            LATE,
        ],
    ])('%s', (_, entities, expected) => expect(boardAfter(town, entities)).toBe(expected));

    test.each(['平日_08時', 'línea 7 🚌'])('by the trip id %s, whatever route id comes with it', tripId => {
        const entities = [update({ tripId, routeId: 'another' }, DELAY)];
        expect(boardAfter(timetableOf(tripTables([tripId, '08:00'])), entities)).toBe(`${tripId} 08:12 live`);
    });

    test('with no date, after midnight, is yesterday’s run', () => {
        expect(boardAfter(timetableOf(tripTables(['t1', '23:55'])), [update('t1', DELAY)], '00:01')).toBe(
            't1 00:07 live',
        );
    });

    test('is fixed on receipt', () => {
        const realtime = afterFetches(town, ['08:00', update(as('CANCELED'))]);
        expect(lineAt(town, realtime, at('08:00', '2026-06-11')).calls[0].tripId).toBe('t1');
    });
});

describe('t1’s stop updates', () => {
    test.each([
        ['a sequence with no id', [{ stopSequence: 30, arrival: { delay: 120 } }], LATE],
        ['the id wins over the sequence', [{ ...late('C', 120), stopSequence: 40 }], LATE],
        ['a stop that the trip lacks', [{ ...late('Z', 120), stopSequence: 30 }], UNCHANGED],
        ['time wins over delay', [{ stopId: 'C', arrival: { time: posix('08:12'), delay: 600 } }], LATE],
        ['a time of 0 is unknown', [{ stopId: 'C', arrival: { time: 0, delay: 120 } }], LATE],
        ['a lone departure', [{ stopId: 'C', departure: { delay: 120 } }], LATE],
        ['a delay of zero is live', [late('C', 0)], 't1 08:10 live, t2 08:30'],
        ['an absent delay is not zero', [{ stopId: 'C', arrival: {} }], UNCHANGED],
        ['an early bus', [late('C', -90)], 't1 08:08:30 live, t2 08:30'],
        ['a delay carries forward', [late('A', 120)], LATE],
        ['the departure’s delay is carried', [{ ...late('B', 30), departure: { delay: 120 } }], LATE],
        ['past a skipped stop', [late('A', 120), stop('B', 'SKIPPED')], LATE],
        ['until the next update', [late('A', 600), late('B', 120)], LATE],
        ['until NO_DATA', [late('A', 120), stop('B', 'NO_DATA')], UNCHANGED],
        ['never backward', [late('D', 120)], UNCHANGED],
        ['sorted by the time shown', [late('C', 1500)], 't2 08:30, t1 08:35 live'],
        ['a skipped call takes no slot', [stop('C', 'SKIPPED')], 't2 08:30, t3 08:50, 08:10 skipped'],
    ])('%s', (_, stops, expected) => expect(boardAfter(town, [update('t1', stops)])).toBe(expected));

    test.each([
        [[], LATE],
        [[late('D', 300)], LATE],
        [[late('B', 60)], 't1 08:11 live, t2 08:30'],
    ])('the trip’s own delay holds until the first of %j', (stops, expected) => {
        expect(boardAfter(town, [update('t1', stops, { delay: 120 })])).toBe(expected);
    });

    test('a lone arrival delays the departure from a first stop', () => {
        const timetable = timetableOf({ stop_times: [STOP_TIMES, 't1,8:05,8:10,C,1', 't1,8:20,8:20,E,2'] });
        expect(boardAfter(timetable, [update('t1', [due('C', '08:07')])])).toBe('t1 08:12 live');
    });

    test.each([
        ['sequence', [{ ...late('C', 120), stopSequence: 40 }], 't1 08:05, t1 08:17 live'],
        ['order', [late('C', 60), late('C', 180)], 't1 08:06 live, t1 08:18 live'],
        ['the stop before', [late('D', 0), late('C', 120)], 't1 08:05, t1 08:17 live'],
        ['time', [due('C', '08:16')], 't1 08:05, t1 08:16 live'],
    ])('a loop’s two visits are told apart by %s', (_, stops, expected) => {
        expect(boardAfter(timetableOf(tripTables(['t1', '08:00', 'ACDCA'])), [update('t1', stops)])).toBe(expected);
    });
});

describe('a trip that is', () => {
    const copy = { tripProperties: { tripId: 'copy', startDate: '20260610', startTime: '08:05:00' } };

    test.each([
        ['CANCELED', update(as('CANCELED')), 't2 08:30, t3 08:50, 08:10 cancelled'],
        ['CANCELED after both buses shown', update(as('CANCELED', 't3')), UNCHANGED],
        ['DELETED', update(as('DELETED')), 't2 08:30, t3 08:50'],
        ['ADDED', update(as('ADDED', 'x', { routeId: 'R' }), OWN_STOPS), 't1 08:10, x 08:15 live'],
        ['NEW', update(as('NEW', 'x', { routeId: 'R' }), OWN_STOPS), 't1 08:10, x 08:15 live'],
        ['NEW and ends here', update(as('NEW', 'x', { routeId: 'R' }), OWN_STOPS.slice(0, 2)), UNCHANGED],
        ['NEW on another line', update(as('NEW', 'x', { routeId: 'Q' }), OWN_STOPS), UNCHANGED],
        ['DUPLICATED', update(as('DUPLICATED'), [late('B', 60)], copy), 't1 08:10, copy 08:16 live'],
        ['ADDED as a copy', update(as('ADDED', 't1', { startTime: '08:05:00' }), DELAY), 't1 08:10, t1 08:17 live'],
        ['a REPLACEMENT', update(as('REPLACEMENT'), OWN_STOPS), 't1 08:15 live, t2 08:30'],
        [
            'a REPLACEMENT that avoids the stop',
            update(as('REPLACEMENT'), [OWN_STOPS[0], OWN_STOPS[2]]),
            't2 08:30, t3 08:50',
        ],
    ])('%s', (_, entity, expected) => expect(boardAfter(town, [entity])).toBe(expected));

    test('NEW is scheduled when it is estimated, and heads for its last stop', () => {
        const realtime = afterFetches(town, ['08:00', update(as('NEW', 'x', { routeId: 'R' }), OWN_STOPS)]);
        expect(lineAt(town, realtime, at('08:00')).calls[1]).toMatchObject({
            scheduledAt: at('08:15'),
            estimatedAt: at('08:15'),
            headsign: 'Dock',
        });
    });
});

describe.each(['0', '1'])('a trip every 15 minutes, with exact_times %s', exact => {
    const timetable = timetableOf({
        ...tripTables(['t1', '00:00']),
        frequencies: ['trip_id,start_time,end_time,headway_secs,exact_times', `t1,8:00:00,9:00:00,900,${exact}`],
    });
    const run = (startTime, stops) => update({ tripId: 't1', startTime }, stops);

    test.each([
        ['a live run replaces the nearest', [run('08:03:00', [due('C', '08:13')])], 't1 08:13 live, t1 08:25'],
        ['which may be the later one', [run('08:12:00', [due('C', '08:22')])], 't1 08:10, t1 08:22 live'],
        [
            'an UNSCHEDULED run is a live run',
            [update(as('UNSCHEDULED', 't1', { startTime: '08:03:00' }), [due('C', '08:13')])],
            't1 08:13 live, t1 08:25',
        ],
        ['with no start time', [run(undefined, [due('C', '08:23')])], 't1 08:10, t1 08:23 live'],
        [
            'two bunched runs both show',
            [run('08:01:00', [due('C', '08:11')]), run('08:03:00', [due('C', '08:13')])],
            't1 08:11 live, t1 08:13 live',
        ],
        [
            'one run is cancelled',
            [update(as('CANCELED', 't1', { startTime: '08:15:00' }))],
            't1 08:10, t1 08:40, 08:25 cancelled',
        ],
    ])('%s', (_, entities, expected) => expect(boardAfter(timetable, entities)).toBe(expected));
});

describe('a vehicle that names no trip', () => {
    const bus = { vehicle: { id: 'bus-1' } };

    test('serves the run whose update names it', () => {
        const realtime = afterFetches(town, [
            '08:04',
            update('t1', DELAY, bus),
            vehicle(undefined, { ...bus, stopId: 'C' }),
        ]);
        expect(lineAt(town, realtime, at('08:04')).calls[0]).toMatchObject({ placedBy: 'vehicle', stopsAway: 0 });
    });

    test('but a line is drawn on that line, in place of the timetable’s guess', () => {
        const realtime = afterFetches(town, ['08:04', vehicle({ routeId: 'R' }, { ...bus, position: along(2.5) })]);
        expect(busesAt(town, realtime, at('08:04'))).toMatchObject([
            { where: 'On the route', estimated: false, nextStop: 3 },
        ]);
    });
});

test.each([
    ['its trips are known', [update('t1', DELAY)], false],
    ['the watched line’s trips are unknown', [update({ tripId: 'x', routeId: 'R' }, DELAY)], true],
    ['every line is unknown', [update({ tripId: 'x', routeId: 'Q' }, DELAY)], true],
    ['it is empty', [], false],
])('whether realtime calls for a newer timetable when %s', (_, entities, mismatched) => {
    expect(afterFetches(town, ['08:00', ...entities]).mismatched).toBe(mismatched);
});
