import fc from 'fast-check';

import { layOutSchematic, placeBuses, skippedRows } from '../../../lib/route/schematic.js';
import { schematicFaults } from '../../support/schematicRules.js';

/** Stops are letters, and H is the user's. */
function branchOf(lineId, letters) {
    const stopKeys = [...letters];
    return { lineId, stopKeys, calls: stopKeys.slice(0, -1).flatMap((key, place) => (key === 'H' ? [place] : [])) };
}

const layOut = lines =>
    layOutSchematic(
        Object.entries(lines).map(line => branchOf(...line)),
        'H',
    );
const picture = ({ rows }) => rows.map(row => row.stopKey + row.lineIds.join('')).join(' ');

const letters = fc.array(fc.constantFrom(...'abcdefgH'), { maxLength: 12 });
const anyBranches = fc.array(
    fc
        .tuple(fc.constantFrom('1', '2', '3'), letters, letters, fc.constantFrom(...'axH'))
        .map(([lineId, before, after, last]) => branchOf(lineId, [...before, 'H', ...after, last])),
    { minLength: 1, maxLength: 6 },
);

describe('layOutSchematic', () => {
    test('merges lines where they share stops and splits them where they part', () => {
        expect(picture(layOut({ 1: 'abHcd', 2: 'xbHcy' }))).toBe('a1 x2 b12 H12 c12 y2 d1');
    });

    test('merges lines again when they rejoin', () => {
        expect(picture(layOut({ 1: 'Habz', 2: 'Hxyz' }))).toBe('H12 x2 y2 a1 b1 z12');
    });

    test('gives a stop one row whenever the lines agree on the order, whichever comes first', () => {
        const street = [...'abcdHefgh'];
        const along = fc.subarray(street).map(some => street.filter(key => some.includes(key) || 'Hh'.includes(key)));

        expect(layOut({ 1: 'abHz', 2: 'xyHz', 3: 'xyabHz' }).rows).toHaveLength(6);
        fc.assert(
            fc.property(fc.array(along, { minLength: 3, maxLength: 6 }), lists => {
                const { rows } = layOutSchematic(
                    lists.map((list, i) => branchOf(String(i % 3), list)),
                    'H',
                );
                expect(rows).toHaveLength(new Set(lists.flat()).size);
            }),
            { seed: 18 },
        );
    });

    test('gives a loop’s terminus a row at each end', () => {
        const layout = layOut({ 1: 'HabcH' });

        expect(picture(layout)).toBe('H1 a1 b1 c1 H1');
        expect(layout.home.number).toBe(0);
    });

    test('marks both visits to the user’s stop, and fades only after the last', () => {
        const { rows, tracks } = layOut({ 1: 'aHbHcd' });

        expect(rows.filter(row => row.home).map(row => row.number)).toEqual([1, 3]);
        expect(tracks.map(track => track.opacity === 1)).toEqual([true, true, true, false, false]);
    });

    test('runs a line upward through stops that it shares in the opposite order', () => {
        const layout = layOut({ 1: 'abcHde', 2: 'edHcba' });

        expect(picture(layout)).toBe('a12 b12 c12 H12 d12 e12');
        expect([...layout.courses.values()][1]).toEqual([5, 4, 3, 2, 1, 0]);
    });

    test('joins the lines at the user’s stop even when they could share more elsewhere', () => {
        expect(layOut({ 1: 'abHxy', 2: 'Hzabw' }).home.lineIds).toEqual(['1', '2']);
    });

    test('fades a line ever more past the user’s stop', () => {
        const opacities = layOut({ 1: 'aHbcdefgijklmnopq' }).tracks.map(track => track.opacity);

        expect(opacities[0]).toBe(1);
        expect(opacities).toEqual([...opacities].sort((a, b) => b - a));
        expect(opacities.at(-1)).toBeLessThan(opacities[1]);
        expect(opacities.at(-1)).toBeGreaterThan(0);
    });

    test('keeps each line’s stops in order and every label clear, whatever the lines', () => {
        fc.assert(
            fc.property(anyBranches, fc.constantFrom(1, 1.3, 2), (branches, textScale) => {
                expect(schematicFaults(branches, layOutSchematic(branches, 'H', textScale))).toEqual([]);
            }),
            { seed: 6, numRuns: 400 },
        );
    });
});

describe('placeBuses', () => {
    const placeOn = (layout, index, nextStop, progress) =>
        placeBuses(layout, [{ branch: [...layout.courses.keys()][index], nextStop, progress }])[0];

    test('puts a bus between its stops by its progress, and a waiting one at the first stop', () => {
        const layout = layOut({ 1: 'abcHd' });
        const [a, b, c] = layout.rows;

        expect(placeOn(layout, 0, 2, 0.25)).toMatchObject({ x: 0, y: b.y + (c.y - b.y) / 4, upward: false });
        expect(placeOn(layout, 0, 0, 1).y).toBe(a.y);
    });

    test('keeps a bus beside its own stops while its line passes another’s by', () => {
        const layout = layOut({ 1: 'aHb', 2: 'wxyzHb' });

        expect(picture(layout)).toBe('a1 w2 x2 y2 z2 H12 b12');
        expect(placeOn(layout, 0, 1, 0.4).y).toBeLessThan(layout.rows[1].y);
        expect(placeOn(layout, 0, 1, 0.6).y).toBeGreaterThan(layout.rows[4].y);
    });

    test('says which buses run upward', () => {
        expect(placeOn(layOut({ 1: 'abcHde', 2: 'edHcba' }), 1, 1, 0.5).upward).toBe(true);
    });

    test('keeps buses that are bunched at a terminus there, showing the one in focus', () => {
        const layout = layOut({ 1: 'abcHd' });
        const waiting = [...'vwxyz'].map(key => ({
            key,
            branch: [...layout.courses.keys()][0],
            nextStop: 0,
            progress: 1,
        }));

        expect(placeBuses(layout, waiting, 'x')).toMatchObject([{ key: 'x', y: layout.rows[0].y, others: 4 }]);
    });

    test('marks the stops ahead that a line’s next bus skips, and no later bus’s', () => {
        const layout = layOut({ 1: 'abcHde' });
        const bus = { lineId: '1', branch: [...layout.courses.keys()][0], nextStop: 2, stopsAway: 1 };

        expect([
            ...skippedRows(layout, [
                { ...bus, skipped: '1,4' },
                { ...bus, skipped: '2' },
            ]),
        ]).toEqual([[4, ['1']]]);
    });

    test('draws or counts every bus, and none over another', () => {
        const anyBuses = fc.array(fc.tuple(fc.nat(), fc.nat(), fc.double({ min: 0, max: 1, noNaN: true })));

        fc.assert(
            fc.property(anyBranches, anyBuses, (branches, picks) => {
                const buses = picks.map(([index, stop, progress]) => {
                    const branch = branches[index % branches.length];
                    return { branch, nextStop: stop % branch.stopKeys.length, progress };
                });
                const placed = placeBuses(layOutSchematic(branches, 'H'), buses);

                expect(placed.reduce((sum, bus) => sum + 1 + bus.others, 0)).toBe(buses.length);
                expect(placed.every(({ x, y }) => Number.isFinite(x + y))).toBe(true);
                expect(placed.slice(1).every((bus, above) => bus.y - placed[above].y > 28)).toBe(true);
            }),
            { seed: 6 },
        );
    });
});
