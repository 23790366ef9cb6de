import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';

import { SECOND } from '../../lib/time.js';
import { CENTRAL_STATION, FISH_MARKET } from '../support/demoTown.js';
import { expect, seedStops, test } from './fixtures.js';
import { button } from './support/stops.js';
import { openWall } from './support/wall.js';

extend([a11y]);

test.use({ viewport: { width: 1280, height: 800 }, hasTouch: true });

const title = page => page.getByTestId('wall-content').getByRole('heading');
const exit = page => button(page, 'Exit wall mode');

test('chips, arrow keys and a swipe show the other stops, for a minute', async ({ page, clock, context }) => {
    await seedStops(page, [FISH_MARKET, CENTRAL_STATION]);
    await openWall(page);
    await page.touchscreen.tap(640, 300);
    await expect(page.getByTestId('stop-chip')).toHaveCount(3);
    await button(page, 'Central Station').tap();
    await expect(title(page)).toHaveText('Central Station');
    await page.keyboard.press('ArrowLeft');
    await expect(title(page)).toHaveText('Fish Market');

    await clock.pause();
    const session = await context.newCDPSession(page);
    for (const [type, x] of [['touchStart', 900], ['touchMove', 800], ['touchMove', 600], ['touchEnd']]) {
        await session.send('Input.dispatchTouchEvent', { type, touchPoints: x ? [{ x, y: 300 }] : [] });
    }
    await clock.advance(55 * SECOND, { step: 5 * SECOND });
    await expect(title(page)).toHaveText('Central Station');
    await clock.advance(6 * SECOND);
    await expect(title(page)).toHaveText('Market Square');
});

test('the exit control keeps clear of the stop’s name, and of a double tap wherever it lands', async ({
    page,
    clock,
}) => {
    await openWall(page);
    await clock.pause();

    for (const y of [40, 490, 750]) {
        await page.touchscreen.tap(640, y);
        const [control, name] = [await exit(page).boundingBox(), await title(page).boundingBox()];
        await page.touchscreen.tap(640, y);

        expect(control.y).toBeGreaterThan(name.y + name.height);
        await expect(exit(page)).toBeVisible();
        await clock.advance(6 * SECOND);
        await expect(exit(page)).toBeHidden();
    }
});

/** Runs in the page: each piece of text that matches, with its colour and its ground as they come through the overlay. */
function colorsAtNight(pattern) {
    const through = 1 - document.querySelector('[data-testid=dim-overlay]').style.opacity;
    const dimmed = color =>
        `rgb(${color
            .match(/\d+/g)
            .slice(0, 3)
            .map(value => Math.round(value * through))})`;

    return [...document.querySelectorAll('[role=main] *')]
        .filter(element => element.children.length === 0 && new RegExp(pattern).test(element.textContent))
        .map(element =>
            [getComputedStyle(element).color, getComputedStyle(element.parentElement).backgroundColor].map(dimmed),
        );
}

test('at night the line numbers, minutes, tags and the paused notice keep 3:1', async ({ page, clock }) => {
    async function expectReadable(pattern, fewest) {
        await expect(page.getByTestId('dim-overlay')).toHaveCSS('opacity', /^0\.421/);
        const pairs = await page.evaluate(colorsAtNight, pattern);
        expect(pairs.length).toBeGreaterThanOrEqual(fewest);
        expect(pairs.filter(([ink, ground]) => colord(ink).contrast(ground) < 3)).toEqual([]);
    }

    await openWall(page, '&dimStart=07:00&dimEnd=11:00&end=09:00&walk=15');
    await expectReadable('^(\\d+|Now|LIVE|SCHEDULED)$', 12);
    await clock.jumpTo('2026-03-10T09:01:00Z');
    await expect(page.getByText('Wall mode paused')).toBeVisible();
    await expectReadable('paused', 1);
});
