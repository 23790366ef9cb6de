import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';

extend([a11y]);

const AA_CONTRAST = 4.5;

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
