import fc from 'fast-check';

import { resolveTarget as resolveAt } from '../../../lib/stops/refind.js';
import { north, streetTimetable } from '../../support/streetFeed.js';

const SAVED = { stopKey: 'a', name: 'Mill Lane', code: '100', ...north(0), lineIds: ['L'], lineNames: { L: '1' } };
const UNCHANGED = { selection: { stopKey: 'a', lineIds: ['L'], directions: {} }, stopLost: false, lostLines: [] };
const NO_CODE = { ...SAVED, code: null };
const mill = (id, at, code) => ({ id, name: 'Mill Lane', at, code });

const resolveTarget = (timetable, target) => resolveAt(timetable, target, Date.UTC(2026, 5));

function stopFound(saved, stops) {
    const { selection, stopLost } = resolveTarget(streetTimetable(stops), saved);
    return stopLost ? null : selection.stopKey;
}

test('a stop whose ids still hold keeps them', () => {
    const result = resolveTarget(streetTimetable([mill('a', 0, '100'), mill('b', 20, '101')]), SAVED);

    expect(result).toEqual(UNCHANGED);
});

test.each([
    ['renamed', 'a', SAVED, [{ id: 'a', name: 'Old Mill', code: '100' }]],
    ['renamed, with no code', 'a', NO_CODE, [{ id: 'a', name: 'Old Mill', at: 5 }]],
    ['moved past the stop across the street', 'a', SAVED, [mill('a', 150, '100'), mill('b', 20, '101')]],
    ['given a new id', 'x', SAVED, [mill('x', 30, '100'), mill('y', 20, '101')]],
    ['given a new id and name', 'x', SAVED, [{ id: 'x', name: 'Old Mill', code: '100', at: 10 }]],
    ['given a new id and code', 'x', SAVED, [mill('x', 1, '900'), mill('y', 20, '901')]],
    ['respelled', 'x', NO_CODE, [{ id: 'x', name: 'MILL LANE.', at: 8 }, mill('y', 20)]],
    ['whose id went to a stop far away', 'x', SAVED, [mill('x', 0, '100'), { id: 'a', name: 'Quay', at: 5000 }]],
    ['whose id went across the street', 'x', NO_CODE, [mill('x', 0), mill('a', 20)]],
    ['whose id and code went across the street', 'x', { ...SAVED, code: 'a' }, [mill('x', 0, 'x'), mill('a', 20, 'a')]],
    ['that is gone, with its id and code far away', null, SAVED, [mill('a', 5000, '100')]],
    ['that is gone, with its id on the next stop', null, NO_CODE, [{ id: 'a', name: 'Quay', at: 300 }]],
    ['that is gone, with its twin across the street left', null, SAVED, [mill('b', 20, '101')]],
    ['between two of its name', null, NO_CODE, [mill('x', -8), mill('y', 9)]],
])('a stop %s is found as %s', (_, expected, saved, stops) => {
    expect(stopFound(saved, stops)).toBe(expected);
});

test('two stops of one name on one spot are told apart by their lines', () => {
    const runs = [
        { line: 'L', name: '1', stops: ['y'] },
        { line: 'M', name: '2', stops: ['x'] },
    ];

    expect(resolveTarget(streetTimetable([mill('x'), mill('y')], runs), NO_CODE).selection.stopKey).toBe('y');
});

test('a stop that no bus serves for now is not lost', () => {
    const timetable = streetTimetable(
        [mill('a', 0, '100'), mill('b', 20, '101')],
        [{ line: 'L', name: '1', stops: ['b'] }],
    );

    expect(resolveTarget(timetable, SAVED)).toEqual(UNCHANGED);
});

describe('lines', () => {
    const saved = { ...SAVED, lineIds: ['L', 'M'], lineNames: { L: '1', M: '2' }, directions: { M: 1 } };
    const stops = [mill('a', 0, '100'), { id: 'far', name: 'Quay', at: 3000 }];
    const refound = (...runs) =>
        resolveTarget(
            streetTimetable(
                stops,
                runs.map(([line, name, stop = 'a', longName]) => ({ line, name, longName, stops: [stop] })),
            ),
            saved,
        );

    test('swapped ids follow their names, with their directions', () => {
        const { selection } = refound(['L', '2'], ['M', '1']);

        expect(selection.lineIds).toEqual(['M', 'L']);
        expect(selection.directions).toEqual({ L: 1 });
    });

    test('of two lines with one name, the one that calls here is taken', () => {
        expect(refound(['L', '1', 'far', 'Quay'], ['N', '1'], ['M', '2']).selection.lineIds).toEqual(['N', 'M']);
    });

    test('a line that was renamed, or no longer calls, is kept', () => {
        expect(refound(['L', '1A'], ['M', '2', 'far']).selection.lineIds).toEqual(['L', 'M']);
    });

    test('a withdrawn line is lost, even when another took its id', () => {
        expect(refound(['M', '1'])).toMatchObject({
            selection: { lineIds: ['M'], directions: {} },
            lostLines: [{ id: 'M', name: '2' }],
        });
        expect(refound(['L', '1'], ['M', '9', 'far']).lostLines).toMatchObject([{ id: 'M' }]);
    });

    test('a line with two heirs elsewhere is lost', () => {
        expect(refound(['X', '1', 'far', 'East'], ['Y', '1', 'far', 'West'], ['M', '2']).lostLines).toMatchObject([
            { id: 'L' },
        ]);
    });
});

test('a selection from an address goes by its ids', () => {
    const timetable = streetTimetable([mill('a')]);

    expect(resolveTarget(timetable, { stopKey: 'a', lineIds: ['L', 'Z'] })).toMatchObject({
        selection: { lineIds: ['L'] },
        lostLines: [{ id: 'Z', name: 'Z' }],
    });
    expect(resolveTarget(timetable, { stopKey: 'z', lineIds: ['L'] }).stopLost).toBe(true);
});

test('however the ids are shuffled, every stop of a street of twins is found again', () => {
    const ids = [...'abcdef'];
    const street = (keys, coded) =>
        keys.map((id, n) => ({
            id,
            name: `Corner ${n >> 1}`,
            code: coded ? id : null,
            at: (n >> 1) * 200 + (n % 2) * 15,
        }));

    fc.assert(
        fc.property(fc.shuffledSubarray(ids, { minLength: 6 }), fc.boolean(), (shuffled, coded) => {
            const after = streetTimetable(street(shuffled, coded));
            const before = streetTimetable(street(ids, coded));

            expect(ids.map(id => resolveTarget(after, before.stop(id)).selection.stopKey)).toEqual(shuffled);
        }),
        { seed: 1, numRuns: 50 },
    );
});
