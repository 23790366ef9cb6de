/** Where the board and the paused notice sit after each ten minutes, so that no pixel stays lit for months. */

import { MINUTE } from '../time.js';

export const SHIFT_EVERY_MS = 10 * MINUTE;
const RADIUS = 4;

/** Every whole pixel within the radius, row by row in alternate directions, so that neighbours in the list are close. */
function snakeOverDisc() {
    const span = Array.from({ length: RADIUS * 2 + 1 }, (_, index) => index - RADIUS);
    return span.flatMap(y =>
        (y % 2 ? [...span].reverse() : span).filter(x => Math.hypot(x, y) <= RADIUS).map(x => ({ x, y })),
    );
}

// Out along every other point and back along the rest closes the loop without a long jump.
const snake = snakeOverDisc();
const LOOP = [...snake.filter((_, index) => index % 2 === 0), ...snake.filter((_, index) => index % 2).reverse()];
const HOME = LOOP.findIndex(({ x, y }) => x === 0 && y === 0);

/** The board's offset in pixels. It starts at home, and each lap visits every pixel within 4 of home once. */
export const boardOffset = step => LOOP[(HOME + step) % LOOP.length];

// Multiples of these two (the R2 sequence) spread evenly over a square, each far from the last.
const SPREAD = { x: 0.7548776662, y: 0.569840291 };

/** The paused notice's place, from 0 to 1 across and down the screen. */
export const noticeSpot = step => ({ x: (0.5 + step * SPREAD.x) % 1, y: (0.5 + step * SPREAD.y) % 1 });
