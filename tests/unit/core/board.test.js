import { describeRow } from '../../../lib/board/rows.js';
import { wholeMinutesLeft } from '../../../lib/board/wording.js';
import {
    afterFetches,
    along,
    at,
    boardAt,
    due,
    late,
    lineAt,
    timetableOf,
    TOWN,
    TRIPS,
    tripTables,
    update,
    vehicle,
} from '../../support/feeds.js';

const town = timetableOf();
const bus = fields => vehicle('t1', fields);
const standing = stopId => bus({ stopId, currentStatus: 'STOPPED_AT' });
const near = (stops, speed) => bus({ position: { ...along(stops), speed } });

function rowAt(timetable, time, entities = [], stopKey = 'C', muted = false) {
    const now = at(time);
    const realtime = afterFetches(timetable, [time, ...entities]);
    const query = { timetable, realtime, selection: { stopKey }, now, muted };
    return describeRow(query, lineAt(timetable, realtime, now, stopKey), timetable.line('R'));
}

describe('where the bus is, seen from Dock', () => {
    test.each([
        ['heading for a stop', '08:04', [bus({ stopId: 'B' })], '2 stops away'],
        ['by sequence', '08:04', [bus({ currentStopSequence: 30 })], '1 stop away'],
        ['stopped at a stop', '08:04', [standing('B')], '1 stop away'],
        ['on the last leg', '08:12', [bus({ stopId: 'D' })], 'Approaching'],
        ['stopped at the stop before', '08:12', [standing('C')], 'Approaching'],
        ['stopped here', '08:14', [standing('D')], 'At the stop'],
        ['by position', '08:08', [near(0.5)], '2 stops away'],
        ['by position, still, here', '08:14', [near(3, 0)], 'At the stop'],
        ['by position, moving, here', '08:14', [near(3, 8)], 'Approaching'],
        ['its stop wins over its position', '08:08', [bus({ stopId: 'C', position: along(0.5) })], '1 stop away'],
        ['off the route, by time', '08:08', [bus({ position: { latitude: 41, longitude: -73 } })], 'About 1 stop away'],
        ['by prediction', '08:08', [update('t1', [late('A', 240)])], '2 stops away'],
        ['by timetable', '08:01', [], 'About 2 stops away'],
        ['by timetable, on the last leg', '08:12', [], 'Likely approaching'],
        ['hidden before the run begins', '07:59', [], null],
        ['hidden before a late run begins', '08:02', [update('t1', [late('A', 240)])], null],
        ['hidden while on its trip before', '07:55', [near(3.5)], null],
    ])('%s', (_, time, entities, expected) =>
        expect(rowAt(town, time, entities, 'D').arrivals[0].where).toBe(expected),
    );
});

describe('on a street run out and back', () => {
    const trips = tripTables(['t1', '08:00', 'ABCDCBA']);
    const shaped = {
        trips: [TRIPS, 'R,daily,t1,,0,S'],
        shapes: [
            'shape_id,shape_pt_sequence,shape_pt_lat,shape_pt_lon',
            'S,1,40,-73.04',
            'S,2,40,-73.01',
            'S,3,40,-73.04',
        ],
    };

    describe.each([
        ['with no shape', timetableOf(trips)],
        ['with a shape', timetableOf({ ...trips, ...shaped })],
    ])('%s', (_, timetable) => {
        test.each([
            ['a position on the way out', '08:07', near(1.5), [3]],
            ['the same position on the way back', '08:22', near(1.5), [0]],
            ['a stop on the way out', '08:08', bus({ stopId: 'C' }), [3]],
            ['the same stop on the way back', '08:18', bus({ stopId: 'C' }), [1]],
            ['a sequence against the clock', '08:18', bus({ stopId: 'C', currentStopSequence: 30 }), [3]],
        ])('%s', (__, time, entity, expected) => {
            const { calls } = lineAt(timetable, afterFetches(timetable, [time, entity]), at(time), 'B');
            expect(calls.map(call => call.stopsAway)).toEqual(expected);
        });
    });

    test('a bus waiting where its loop begins and ends has not finished', () => {
        expect(rowAt(timetableOf(trips), '07:58', [near(0, 0)]).arrivals[0].where).toBe('1 stop away');
    });
});

describe('leaving the board', () => {
    const STAYS = 't1 08:10, t2 08:30';
    const GONE = 't2 08:30, t3 08:50';

    test.each([
        ['held while at the stop', '08:11:30', [standing('C')], STAYS],
        ['held on the last leg', '08:11:30', [bus({ stopId: 'C' })], STAYS],
        ['late by its position, further back', '08:13', [bus({ stopId: 'B' })], 't1 08:18 live, t2 08:30'],
        [
            'not by a position that a prediction still ahead outranks',
            '08:13',
            [bus({ stopId: 'B' }), update('t1', [due('C', '08:14')])],
            't1 08:14 live, t2 08:30',
        ],
        ['at once when past', '08:08', [bus({ stopId: 'D' })], GONE],
        ['at once when past by position', '08:08', [near(2.3)], GONE],
        ['not before the run begins', '07:58', [bus({ stopId: 'E' })], STAYS],
        [
            'not while predicted for this stop',
            '08:08',
            [bus({ stopId: 'D' }), update('t1', [due('C', '08:11')])],
            't1 08:11 live, t2 08:30',
        ],
        ['despite a carried delay', '08:08', [bus({ stopId: 'D' }), update('t1', [late('A', 60)])], GONE],
    ])('%s', (_, time, entities, expected) => {
        expect(boardAt(town, afterFetches(town, [time, ...entities]), time)).toBe(expected);
    });
});

describe('wording', () => {
    const cancelled = (...ids) => ids.map(tripId => update({ tripId, scheduleRelationship: 'CANCELED' }));
    const running = days => timetableOf({ calendar: [TOWN.calendar[0], `daily,${days}`] });

    test.each([
        [-20e3, 0],
        [59999, 0],
        [60e3, 1],
        [179e3, 2],
    ])('%d ms is %d minutes', (ms, minutes) => expect(wholeMinutesLeft(ms, 0)).toBe(minutes));

    test.each([
        ['08:09:01', 'Now', null],
        ['08:09', '1', 'min'],
        ['07:10:01', '59', 'min'],
        ['07:10', '08:10', null],
    ])('at %s the 08:10 reads %s', (time, figure, unit) => {
        expect(rowAt(town, time).arrivals[0]).toMatchObject({ figure, unit, tag: 'SCHEDULED', tone: 'neutral' });
    });

    test.each([
        [false, 'live'],
        [true, 'idle'],
    ])('when stale is %s, a LIVE tag is %s', (stale, tone) => {
        const row = rowAt(town, '08:00', [update('t1', [late('C', 120)])], 'C', stale);
        expect(row.arrivals[0]).toMatchObject({ figure: '12', tag: 'LIVE', tone });
    });

    test.each([
        [cancelled('t1'), ['08:10 cancelled']],
        [cancelled('t1', 't2', 't3'), ['08:10 cancelled', '2 more cancelled']],
        [[update('t1', [{ stopId: 'C', scheduleRelationship: 'SKIPPED' }])], ['08:10 not stopping here']],
    ])('notes %#', (entities, notes) => expect(rowAt(town, '08:00', entities).notes).toEqual(notes));

    test.each([
        ['1,0,0,0,0,0,0,20260101,20261231', 'C', 'No buses soon', 'Next: Mon 08:10'],
        ['1,1,1,1,1,1,1,20260101,20260610', 'C', 'No buses soon', 'None in the published timetable'],
        ['1,1,1,1,1,1,1,20260101,20260609', 'C', 'Timetable has ended', expect.stringMatching(/9.*2026/)],
        ['1,1,1,1,1,1,1,20260101,20261231', 'E', 'No longer stops here', 'The timetable has changed'],
    ])('service %s at %s reads "%s"', (days, stopKey, title, detail) => {
        expect(rowAt(running(days), '09:00', [], stopKey).empty).toEqual({ title, detail });
    });

    test.each([
        ['starts every headsign is left to the badge', ['7 Elm', '7 Dock'], ['Elm', 'Dock']],
        ['starts only one is a street', ['7 Av', 'Dock'], ['7 Av', 'Dock']],
    ])('a line’s name that %s', (_, signs, expected) => {
        const timetable = timetableOf({ trips: [TRIPS, ...signs.map((sign, i) => `R,daily,t${i + 1},${sign},0,`)] });
        const { headsign, arrivals } = rowAt(timetable, '08:00');
        expect([headsign, arrivals[1].headsign]).toEqual(expected);
    });

    test('a row is spoken as one sentence, which names a second bus’s other headsign', () => {
        const timetable = timetableOf(tripTables(['t1', '08:00'], ['t2', '08:20', 'ABCD']));
        expect(rowAt(timetable, '08:02', [update('t1', [late('A', 60)])]).spoken).toBe(
            'Line 7 to Elm: in 9 minutes, live, 1 stop away; then to Dock in 28 minutes, scheduled, last bus.',
        );
    });
});
