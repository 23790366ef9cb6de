import fc from 'fast-check';

import { buildSnapshot } from '../../../lib/glance/snapshot.js';
import { faceAt } from '../../../lib/glance/face.js';
import { runToEnd } from '../../../lib/steps.js';
import { chooseLanguage } from '../../../lib/text/index.js';
import { MINUTE } from '../../../lib/time.js';
import {
    afterFetches,
    alert,
    at,
    clock,
    late,
    skips,
    timetableOf,
    tripTables,
    update,
    wholeBoardAt,
} from '../../support/feeds.js';

const town = timetableOf();
const rowAt = (...args) => wholeBoardAt(...args).rows[0];

afterEach(() => chooseLanguage(['en']));

describe('"Not stopping here"', () => {
    const skipping = (trip, ...more) => update(trip, [late('A', 0), ...more, skips('C')]);
    const closed = selector => alert('Closed', selector, { effect: 'NO_SERVICE' });

    test('takes the place of the figures when every tracked bus skips, and names a stop that all serve', () => {
        const row = rowAt(town, '08:00', [skipping('t1'), skipping('t2', skips('B'))]);

        expect(row.arrivals).toEqual([]);
        expect(row.spoken).toBe('Line 7 to Elm: Not stopping here, Nearest: Dock, 850 m; Timetable: 08:50.');
    });

    test.each([
        ['one bus skips', [skipping('t1')], ['08:10 not stopping here']],
        [
            'a third calls',
            [skipping('t1'), skipping('t2'), update('t3', [late('A', 0)])],
            ['08:10 not stopping here', '08:30 not stopping here'],
        ],
        ['an alert closes it but a bus is predicted', [closed({ stopId: 'C' }), update('t1', [late('A', 0)])], []],
        ['an alert closes it to one trip', [closed({ trip: { tripId: 't1' } })], []],
        ['an alert closes it the other way', [closed({ routeId: 'R', directionId: 1 })], []],
    ])('is not said when %s', (_, entities, notes) => {
        expect(rowAt(town, '08:00', entities)).toMatchObject({ empty: null, notes });
    });

    test('is said for a NO_SERVICE alert, with no stop that it closes too', () => {
        expect(rowAt(town, '08:00', [closed([{ stopId: 'C' }, { stopId: 'B' }])]).empty.detail).toBe(
            'Nearest: Dock, 850 m',
        );
        expect(rowAt(town, '08:00', [closed({ routeId: 'R' })]).empty.detail).toBe(
            'No other stop is known to be served',
        );
    });

    test('a bus that skips is never counted as cancelled', () => {
        const many = timetableOf(tripTables(...[0, 1, 2, 3, 4].map(n => [`t${n}`, `08:0${n}`])));
        const cancelled = update({ tripId: 't1', scheduleRelationship: 'CANCELED' });
        const { notes } = rowAt(many, '08:00', [
            skipping('t0'),
            cancelled,
            skipping('t2'),
            skipping('t3'),
            update('t4', [late('A', 0)]),
        ]);

        expect(notes).toEqual(['08:10 not stopping here', '1 more cancelled', '2 more not stopping']);
    });

    test('widgets say so for as long as the board would', () => {
        const stop = {
            id: '1',
            regionId: 'town',
            stopKey: 'C',
            name: 'Cedar',
            code: null,
            lat: 40,
            lon: -73.02,
            lineIds: ['R'],
        };
        const realtime = afterFetches(town, ['08:00', skipping('t1'), skipping('t2')]);
        const feeds = new Map([['town', { timetable: town, realtime }]]);
        const snapshot = runToEnd(
            buildSnapshot({ savedStops: [stop], selected: stop, feeds, now: at('08:00'), perLine: 1 }),
        );
        const shown = time => faceAt(snapshot, at(time)).buses.map(bus => `${bus.time} ${bus.tag}`);

        expect([shown('08:10'), shown('08:11')]).toEqual([['– Not stopping here'], ['08:50 SCHEDULED']]);
    });
});

describe('when to leave', () => {
    const live = [update('t1', [late('A', 0)]), update('t2', [late('A', 0)])];
    const leaving = (time, walkMinutes, entities = live, options) =>
        wholeBoardAt(town, time, entities, { target: { walkMinutes }, ...options });

    test.each([
        ['08:00', 6, 'Leave in 4 min for the 7', null, [false, false]],
        ['08:04', 6, 'Leave now for the 7', null, [false, false]],
        ['08:04:01', 6, 'Leave in 19 min for the 7', null, [true, false]],
        ['08:00', 35, 'Leave in 15 min for the 7', 'by the timetable', [true, true]],
    ])('at %s with a walk of %i minutes: %s', (time, walk, text, mark, missed) => {
        const { leave, rows } = leaving(time, walk);

        expect(leave).toMatchObject({ text, mark });
        expect(rows[0].arrivals.map(arrival => arrival.missed)).toEqual(missed);
    });

    test('is a clock time from an hour ahead, and is left out with no walk or no bus to reach', () => {
        expect(leaving('06:00', 6, []).leave.text).toBe('Leave at 08:04 for the 7');
        expect([leaving('08:00').leave, leaving('08:48', 6).leave]).toEqual([null, null]);
    });

    test('is marked under a banner, and is part of its row’s sentence', () => {
        const { leave, rows } = leaving('08:05', 6, live, { offline: true });

        expect(leave.mark).toBe('by old data');
        expect(rows[0].spoken).toMatch(/too soon to reach; then in 25 minutes.*; leave in 19 minutes, by old data\.$/);
    });

    test('never changes a bus’s minutes, and counts to the first that can be reached', () => {
        fc.assert(
            fc.property(fc.nat(49), fc.integer({ min: 1, max: 60 }), (minute, walk) => {
                const time = clock(at('08:00') + minute * MINUTE);
                const figures = board => board.rows[0].arrivals.map(arrival => arrival.figure);
                const slack = [10, 30, 50].map(due => due - minute - walk).find(each => each >= 0);
                const board = leaving(time, walk, []);

                expect(figures(board)).toEqual(figures(leaving(time, undefined, [])));
                expect(board.leave?.text).toBe(
                    slack === undefined ? undefined : `Leave ${slack ? `in ${slack} min` : 'now'} for the 7`,
                );
            }),
            { seed: 15, numRuns: 60 },
        );
    });
});

describe('"Last bus"', () => {
    const lastOf = row => row.arrivals.map(arrival => arrival.last);

    test('is on the bus before the night, or before the rest are cancelled', () => {
        expect(lastOf(rowAt(town, '08:00'))).toEqual([null, null]);
        expect(lastOf(rowAt(town, '08:20'))).toEqual([null, 'Last bus']);
        expect(lastOf(rowAt(town, '08:00', [update({ tripId: 't3', scheduleRelationship: 'CANCELED' })]))).toEqual([
            null,
            'Last bus',
        ]);
    });

    test('is judged for each direction, and needs a gap of four hours', () => {
        const both = timetableOf(tripTables(['a', '08:00'], ['b', '08:10', 'EDCBA', 1], ['c', '12:09', 'EDCBA', 1]));

        expect(lastOf(rowAt(both, '08:00'))).toEqual(['Last bus', null]);
    });

    test('is not claimed where the timetable ends', () => {
        const calendar = [
            'service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date',
            'daily,1,1,1,1,1,1,1,20260601,20260610',
        ];

        expect(lastOf(rowAt(timetableOf({ calendar, ...tripTables(['a', '23:30']) }), '23:00'))).toEqual([null]);
    });
});

test.each([
    ['en', '00:05', { figure: '12:15', unit: 'AM' }],
    ['en', '12:00', { figure: '12:10', unit: 'PM' }],
    ['es', '18:03', { figure: '6:13', unit: 'p. m.' }],
])('a 12-hour device in %s shows a trip that starts at %s with a small period', (language, start, shown) => {
    chooseLanguage([language], { twelveHours: true });

    expect(rowAt(timetableOf(tripTables(['a', start])), clock(at(start) - 90 * MINUTE)).arrivals[0]).toMatchObject(
        shown,
    );
});
