import { colord } from 'colord';
import fc from 'fast-check';

import { inkLines } from '../../../lib/route/inks.js';

const LANDS = ['#faf0ec', '#17100e'];
const inked = (colors, land) => [
    ...inkLines(
        colors.map((color, id) => ({ id, color })),
        land,
    ).values(),
];

test.each(LANDS)('lines of different colours keep them on %s', land => {
    const colors = ['#1f66b3', '#be4936', '#256b3a'];

    expect(inked(colors, land).map(line => line.color)).toEqual(colors);
});

test('any three lines read on the land and differ from each other', () => {
    const anyColor = fc.oneof(
        fc.constantFrom('#0000ff', '#ffffff', '#000000'),
        fc.nat(0xffffff).map(number => `#${number.toString(16).padStart(6, '0')}`),
    );

    fc.assert(
        fc.property(fc.tuple(anyColor, anyColor, anyColor), fc.constantFrom(...LANDS), (colors, land) => {
            const lines = inked(colors, land);

            expect(lines[0].color).toBe(colors[0]);
            lines.forEach(({ ink }, i) => {
                expect(colord(ink).contrast(land)).toBeGreaterThanOrEqual(3);
                expect(colord(ink).delta(lines[(i + 1) % 3].ink)).toBeGreaterThan(0.1);
            });
        }),
        { seed: 6 },
    );
});
