import { colord, extend } from 'colord';
import lab from 'colord/plugins/lab';

import { readableOn } from '../lineColors.js';

extend([lab]);

const GRAPHIC_CONTRAST = 3;
const LEAST_DIFFERENCE = 0.15;
const SPARE_COLORS = ['#c2570c', '#00838f', '#a1309b', '#4d7c0f', '#1f66b3'];

/**
 * The lines by id, each with the `ink` that draws it on `background`. Many agencies give all their lines one colour, so
 * a line that would look like an earlier one takes a spare colour, for its badge too.
 */
export function inkLines(lines, background) {
    const inked = [];
    const withColor = (line, color) => ({ ...line, color, ink: readableOn(color, background, GRAPHIC_CONTRAST) });
    const standsOut = ({ ink }) => inked.every(other => colord(ink).delta(other.ink) >= LEAST_DIFFERENCE);

    for (const line of lines) {
        const choices = [line.color, ...SPARE_COLORS].map(color => withColor(line, color));
        inked.push(choices.find(standsOut) ?? choices[0]);
    }
    return new Map(inked.map(line => [line.id, line]));
}
