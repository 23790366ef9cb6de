import { describeBoard } from '../../../lib/board/board.js';
import { Fault } from '../../../lib/Fault.js';
import { captionOf, describeBuses, stepBus } from '../../../lib/route/buses.js';
import {
    afterFetches,
    along,
    at,
    busesAt,
    late,
    stateOf,
    timetableOf,
    tripTables,
    update,
    vehicle,
} from '../../support/feeds.js';

const town = timetableOf();
const SELECTION = { stopKey: 'D', lineIds: ['R'] };

test('buses come nearest first, then from the far end back, without those going the other way', () => {
    const timetable = timetableOf(
        tripTables(
            ['past', '07:53'],
            ['far', '08:08'],
            ['near', '08:02'],
            ['just past', '07:58'],
            ['back', '08:05', 'EDCBA', 1],
        ),
    );
    const buses = busesAt(timetable, null, at('08:09'), 'C', { R: 0 });

    expect(buses.map(({ where, nextStop }) => [where, nextStop])).toEqual([
        ['Likely approaching', 2],
        ['About 1 stop away', 1],
        ['Past your stop', 4],
        ['Past your stop', 3],
    ]);
    expect(captionOf(timetable, buses[1], buses)).toEqual({ turn: 'Bus 2 of 4 · Elm', nextStop: 'Next: Birch' });
});

test.each([
    ['by its vehicle', [vehicle('t1', { stopId: 'B' })], '2 stops away', false],
    ['by its prediction', [update('t1', [late('A', 240)])], '2 stops away', false],
    ['by the timetable', [], 'About 1 stop away', true],
    [
        '11 km off its route',
        [vehicle('t1', { position: { latitude: 40.1, longitude: -73.03 } })],
        'About 1 stop away',
        true,
    ],
])('the board and the route give one account of a bus placed %s', (_, entities, where, estimated) => {
    const state = stateOf(town, afterFetches(town, ['08:06', ...entities]), at('08:06'));
    const [bus] = describeBuses({ ...state, selection: SELECTION });

    expect(describeBoard({ ...state, target: SELECTION }).board.rows[0].arrivals[0].where).toBe(where);
    expect(bus).toMatchObject({ where, estimated, lat: 40 });
});

test.each([
    [1, 'live', false],
    [2, 'idle', true],
])('after %d failed polls, the board is %s and the buses agree', (failures, tone, muted) => {
    const realtime = afterFetches(town, [
        '08:06',
        update('t1', [late('A', 240)]),
        vehicle('t1', { position: along(0.5) }),
    ]);
    const state = stateOf(town, realtime, at('08:06'), { fault: new Fault('feedEmpty'), failures });

    expect(describeBoard({ ...state, target: SELECTION }).board.rows[0].arrivals[0].tone).toBe(tone);
    expect(describeBuses({ ...state, selection: SELECTION })[0].muted).toBe(muted);
});

test('a bus that skips the stop says so', () => {
    const realtime = afterFetches(town, ['08:06', update('t1', [{ stopId: 'D', scheduleRelationship: 'SKIPPED' }])]);
    expect(busesAt(town, realtime, at('08:06'), 'D')).toMatchObject([{ where: 'Not stopping here', skips: true }]);
});

test('a trip with no direction_id is on the route in either direction, as on the board', () => {
    expect(
        busesAt(timetableOf(tripTables(['t1', '08:00', 'ABCDE', ''])), null, at('08:06'), 'C', { R: 1 }),
    ).toHaveLength(1);
});

test('a line at a one-second headway draws a hundred buses, not thousands', () => {
    const frequencies = ['trip_id,start_time,end_time,headway_secs', 't1,7:00:00,9:00:00,1'];
    expect(busesAt(timetableOf({ frequencies }), null, at('08:06')).length).toBeLessThanOrEqual(100);
});

test.each([
    [null, 1, 'a'],
    [null, -1, 'c'],
    ['a', 1, 'b'],
    ['c', 1, 'a'],
    ['a', -1, 'c'],
    ['a bus that has finished', 1, 'a'],
])('from %s, a step of %i reaches %s', (from, by, to) => {
    expect(stepBus([{ key: 'a' }, { key: 'b' }, { key: 'c' }], from, by).key).toBe(to);
});
