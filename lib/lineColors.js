import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import lab from 'colord/plugins/lab';

extend([a11y, lab]);

const AA_CONTRAST = 4.5;
export const GRAPHIC_CONTRAST = 3;
// Well over WCAG's, since a wall is read from across a room and at night through the dimming.
export const WALL_CONTRAST = 10;

// By chroma and lightness in Lab: pure primaries, and neons such as cyan.
const HARSH = { chroma: 85, neonChroma: 45, neonLightness: 85 };
const TONED = { s: 62, l: 45 };
const LEAST_DIFFERENCE = 0.15;
const SPARE_COLORS = ['#c2570c', '#227c85', '#a1309b', '#4d7c0f', '#1f66b3', '#b8860b'];

/** Black or white, whichever reads better on `color`. One of them always meets WCAG AA. */
export const textColorOn = color => (colord(color).contrast('#ffffff') >= AA_CONTRAST ? '#ffffff' : '#000000');

/** `color`, lightened or darkened only as far as it takes to reach `contrast` against `background`. */
export function readableOn(color, background, contrast = AA_CONTRAST) {
    const step = colord(background).isDark() ? 0.04 : -0.04;
    let shade = colord(color);
    for (let amount = step; shade.contrast(background) < contrast && Math.abs(amount) <= 1; amount += step) {
        shade = colord(colord(color).lighten(amount).toHex());
    }
    return shade.toHex();
}

/** An agency's colour, calmed if it is harsh. */
export function toned(color) {
    const { l, a, b } = colord(color).toLab();
    const isHarsh = Math.hypot(a, b) > (l > HARSH.neonLightness ? HARSH.neonChroma : HARSH.chroma);
    return isHarsh ? colord({ ...colord(color).toHsl(), ...TONED }).toHex() : color;
}

const looksOf = color => [
    color,
    readableOn(color, '#ffffff', GRAPHIC_CONTRAST),
    readableOn(color, '#000000', WALL_CONTRAST),
];

/**
 * The lines of one board, toned. Many agencies give all their lines one colour, so a line that would look like an
 * earlier one, in a badge, on a map or on the wall, takes a spare colour.
 */
export function withDistinctColors(lines) {
    const taken = [];
    const standsOut = color =>
        looksOf(color).every((look, i) => taken.every(other => colord(look).delta(other[i]) >= LEAST_DIFFERENCE));

    return lines.map(line => {
        const color = [toned(line.color), ...SPARE_COLORS].find(standsOut) ?? toned(line.color);
        taken.push(looksOf(color));
        return { ...line, color };
    });
}
