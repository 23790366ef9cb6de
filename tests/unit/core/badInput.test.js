import fc from 'fast-check';
import { strToU8 } from 'fflate';

import { toArrival } from '../../../lib/arrivals/arrivals.js';
import { describeRow } from '../../../lib/board/rows.js';
import { Fault } from '../../../lib/Fault.js';
import {
    afterFetches,
    along,
    at,
    boardAt,
    busesAt,
    due,
    feedOf,
    late,
    lineAt,
    posix,
    receive,
    timetableOf,
    TOWN,
    TRIPS,
    tripTables,
    update,
    vehicle,
    zipOf,
} from '../../support/feeds.js';
import { openZip } from '../../support/openZip.js';

const SEEDED = { seed: 11, numRuns: 200 };
const NOW = at('08:04');
const TABLES = {
    ...TOWN,
    ...tripTables(['t1', '08:00'], ['t2', '08:02', 'ABCDCA'], ['t3', '00:00']),
    trips: [TRIPS, 'R,daily,t1,,0,S', 'R,daily,t2,,1', 'R,daily,t3'],
    frequencies: ['trip_id,start_time,end_time,headway_secs', 't3,8:00:00,9:00:00,900'],
    shapes: ['shape_id,shape_pt_sequence,shape_pt_lat,shape_pt_lon', 'S,1,40,-73.04', 'S,2,40,-73'],
};
const town = timetableOf(TABLES);
const extra = { tripId: 'x', routeId: 'R', scheduleRelationship: 'NEW' };
const FEED = feedOf(
    [
        update('t1', [due('B', '08:06'), late('C', 60)]),
        update(extra, [due('C', '08:09'), due('D', '08:14')]),
        vehicle('t1', { position: along(0.5) }),
        vehicle('t2', { stopId: 'B' }),
    ],
    posix('08:04'),
);

/** Draws everything that is drawn from a timetable and realtime, and checks that it reads as a board. */
function expectBoard(timetable, realtime) {
    if (!timetable.line('R')) return;
    const line = lineAt(timetable, realtime, NOW);
    const rows = [
        describeRow({ timetable, realtime, selection: { stopKey: 'C' }, now: NOW }, line, timetable.line('R')),
    ];
    const buses = busesAt(timetable, realtime, NOW);
    const arrivals = line.calls.map(call => toArrival(call, NOW));

    expect(rows[0].spoken).not.toMatch(/NaN|undefined|missing/);
    expect(arrivals.filter(({ stopsAway, vehicleProgress }) => !(stopsAway >= 0 && vehicleProgress <= 1))).toEqual([]);
    expect(buses.filter(({ lat, lon }) => !Number.isFinite(lat + lon))).toEqual([]);
}

function expectBoardOrFault(read) {
    let result;
    try {
        result = read();
    } catch (error) {
        if (error instanceof Fault) return;
        throw error;
    }
    expectBoard(...result);
}

const withFeed = timetable => [timetable, receive(timetable, FEED, NOW)];
const mutated = bytes =>
    fc
        .array(fc.tuple(fc.noBias(fc.nat(bytes.length - 1)), fc.nat(255)), { minLength: 1, maxLength: 3 })
        .map(changes => {
            const copy = Uint8Array.from(bytes);
            for (const [index, value] of changes) copy[index] = value;
            return copy;
        });

test.each([
    ['an empty body', new Uint8Array(0), 'feedEmpty'],
    ['a web page', strToU8('<!doctype html><p>Sign in</p>'), 'feedIsPage'],
    ['JSON', strToU8('{"error":"no key"}'), 'feedIsPage'],
    ['a cut-off body', FEED.subarray(0, -3), 'feedDamaged'],
    ['a body over the limit', new Uint8Array(30e6 + 1), 'tooLarge.realtime'],
])('realtime refuses %s', (_, bytes, code) => {
    expect(() => receive(town, bytes, NOW)).toThrow(expect.objectContaining({ name: 'Fault', code }));
});

test.each([2 ** 62, -(2 ** 62), -1, at('08:12')])('a time of %d is unknown, so the delay counts', time => {
    const timetable = timetableOf();
    const realtime = afterFetches(timetable, ['08:00', update('t1', [{ stopId: 'C', arrival: { time, delay: 120 } }])]);
    expect(boardAt(timetable, realtime, '08:00')).toBe('t1 08:12 live, t2 08:30');
});

describe('only a Fault or a board comes of', () => {
    test('mutated zips', () => {
        fc.assert(
            fc.property(mutated(zipOf(TABLES)), zip => expectBoardOrFault(() => withFeed(openZip(zip)))),
            SEEDED,
        );
    });

    test('odd cells', () => {
        const odd = fc.constantFrom(
            '',
            '0',
            '1',
            '-1',
            '1e9',
            '.',
            '"',
            'C',
            't1',
            '0:00',
            '300:00:00',
            '99991231',
            '00010101',
            '__proto__',
        );
        const change = fc.tuple(fc.constantFrom(...Object.keys(TABLES), 'stop_times'), fc.nat(99), fc.nat(99), odd);
        const property = changes => {
            const tables = { ...TABLES };
            for (const [name, row, column, value] of changes) {
                const rows = tables[name].map(line => line.split(','));
                rows[1 + (row % (rows.length - 1))][column % rows[0].length] = value;
                tables[name] = rows.map(String);
            }
            expectBoardOrFault(() => withFeed(timetableOf(tables)));
        };
        fc.assert(fc.property(fc.array(change, { minLength: 1, maxLength: 3 }), property), SEEDED);
    });

    test('mutated protobufs', () => {
        fc.assert(
            fc.property(mutated(FEED), bytes => expectBoardOrFault(() => [town, receive(town, bytes, NOW)])),
            SEEDED,
        );
    });
});

test('any two fetches of well-formed nonsense give a board', () => {
    const some = fields => fc.record(fields, { requiredKeys: [] });
    const time = fc.constantFrom(0, 1, -5, 2 ** 62, NOW, posix('08:03'), posix('08:12'), posix('23:00'));
    const stopId = fc.constantFrom(...'ABCCDZ');
    const start = {
        tripId: fc.constantFrom('t1', 't2', 't3', 'x', ''),
        startDate: fc.constantFrom('20260610', '20260609', '99991231', 'soon'),
        startTime: fc.constantFrom('08:00:00', '08:05:00', '999:99:99', 'x'),
    };
    const trip = some({ ...start, routeId: fc.constant('R'), scheduleRelationship: fc.nat(8) });
    const event = some({ time, scheduledTime: time, delay: fc.constantFrom(0, 90, -900, 2 ** 31 - 1) });
    const stop = some({
        stopId,
        stopSequence: fc.constantFrom(0, 30),
        arrival: event,
        departure: event,
        scheduleRelationship: fc.nat(2),
    });
    const position = fc.constantFrom(along(0), along(1.5), along(4), { latitude: NaN, longitude: 999 });
    const entity = fc.oneof(
        fc
            .tuple(trip, fc.array(stop, { maxLength: 4 }), some({ timestamp: time, tripProperties: some(start) }))
            .map(parts => update(...parts)),
        fc
            .tuple(trip, some({ stopId, position, currentStatus: fc.nat(2), timestamp: time }))
            .map(parts => vehicle(...parts)),
    );
    const entities = fc.array(entity, { maxLength: 6 });
    const property = (first, second) =>
        expectBoard(town, afterFetches(town, ['08:03', ...first], ['08:04', ...second]));
    fc.assert(fc.property(entities, entities, property), SEEDED);
});
