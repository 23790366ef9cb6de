import { colord } from 'colord';
import fc from 'fast-check';

import { readableOn, textColorOn } from '../../lib/lineColors';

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
