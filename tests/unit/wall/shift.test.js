import { boardOffset, noticeSpot } from '../../../lib/wall/shift';

const PIXELS_WITHIN_4 = 49;
const steps = count => Array.from({ length: count }, (_, step) => step);
const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

test('the board starts at home, always moves, and never moves or strays over 4 px', () => {
    expect(boardOffset(0)).toEqual({ x: 0, y: 0 });

    for (const step of steps(PIXELS_WITHIN_4 * 2)) {
        const move = distance(boardOffset(step), boardOffset(step + 1));
        expect(move).toBeGreaterThanOrEqual(1);
        expect(move).toBeLessThanOrEqual(4);
        expect(distance(boardOffset(step), boardOffset(0))).toBeLessThanOrEqual(4);
    }
});

test.each([0, 1000])('a lap from step %i visits every pixel once', from => {
    const visited = new Set(steps(PIXELS_WITHIN_4).map(step => JSON.stringify(boardOffset(from + step))));

    expect(visited.size).toBe(PIXELS_WITHIN_4);
});

test('the paused notice jumps far, and in one night reaches every sixteenth of the screen', () => {
    const night = steps(48);
    const cells = night.map(noticeSpot).map(({ x, y }) => Math.floor(x * 4) + 4 * Math.floor(y * 4));

    expect(new Set(cells)).toEqual(new Set(steps(16)));
    expect(Math.min(...night.map(step => distance(noticeSpot(step), noticeSpot(step + 1))))).toBeGreaterThan(0.4);
});
