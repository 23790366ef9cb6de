import { colord } from 'colord';
import fc from 'fast-check';

import { readableOn, textColorOn, toned, withDistinctColors } from '../../lib/lineColors';

const anyColor = fc.integer({ min: 0, max: 0xffffff }).map(value => `#${value.toString(16).padStart(6, '0')}`);

test('badge text meets WCAG AA on any agency colour', () => {
    fc.assert(
        fc.property(anyColor, color => colord(textColorOn(color)).contrast(color) >= 4.5),
        { seed: 1, numRuns: 2000 },
    );
});

test.each(['#000000', '#fff8f6'])('any agency colour can be made to read on %s', background => {
    fc.assert(
        fc.property(anyColor, color => colord(readableOn(color, background)).contrast(background) >= 4.5),
        { seed: 1, numRuns: 300 },
    );
});

test('a colour that already reads is left alone', () => {
    expect(readableOn('#ffb4a8', '#000000')).toBe('#ffb4a8');
});

const distinct = colors => withDistinctColors(colors.map(color => ({ color }))).map(line => line.color);

test('calm colours that differ are kept, and harsh ones keep only their hue', () => {
    const calm = ['#1f66b3', '#be4936', '#256b3a'];

    expect(distinct(calm)).toEqual(calm);
    expect(['#0000ff', '#00ff00', '#00ffff'].map(toned)).toEqual(['#2c2cba', '#2cba2c', '#2cbaba']);
});

test('any three lines differ from each other, in a badge and on the wall', () => {
    const color = fc.oneof(fc.constantFrom('#0000ff', '#ffffff', '#000000'), anyColor);
    const onWall = each => readableOn(each, '#000000', 10);

    fc.assert(
        fc.property(fc.tuple(color, color, color), colors => {
            const shown = distinct(colors);

            expect(shown[0]).toBe(toned(colors[0]));
            for (const looks of [shown, shown.map(onWall)]) {
                looks.forEach((each, i) => expect(colord(each).delta(looks[(i + 1) % 3])).toBeGreaterThan(0.1));
            }
        }),
        { seed: 6 },
    );
});
