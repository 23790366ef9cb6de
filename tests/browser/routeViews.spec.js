import { MINUTE } from '../../lib/time.js';
import { FISH_MARKET, MARKET_SQUARE } from '../support/demoTown.js';
import { expect, seedStops, test } from './fixtures.js';
import { boardTitle, button } from './support/stops.js';

const route = (stop, lines, screen = 'route') => `/${screen}?region=demo&stop=${stop}&lines=${lines}`;
const caption = page => page.getByTestId('route-focus');

async function middleOf(locator) {
    const { x, y, width, height } = await locator.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
}

test.describe('by touch', () => {
    test.use({ hasTouch: true });

    test('a tap on your own pin opens your own stop, and no button of its card', async ({ page }) => {
        await page.goto(route(FISH_MARKET.stopKey, '7', 'line'));
        const { x, y } = await middleOf(page.getByTestId('map').getByRole('button', { name: 'Fish Market' }));
        await page.evaluate(() => addEventListener('click', () => (window.clicked = true), true));
        await page.touchscreen.tap(x, y - 10);

        await expect(button(page, 'Set up this stop')).toBeVisible();
        await expect(page).toHaveURL(/stop=fish-market-west$/);
        expect(await page.evaluate(() => window.clicked)).toBeUndefined();
    });

    for (const [picture, screen] of Object.entries({ map: 'line', schematic: 'route' })) {
        test(`a tap on a bus in the ${picture} brings it into focus`, async ({ page, clock }) => {
            await page.setViewportSize({ width: 800, height: 2400 });
            await page.goto(route(MARKET_SQUARE.stopKey, '104', screen));
            const bus = page.getByTestId('bus').first();
            await bus.waitFor();
            await clock.pause();
            const { x, y } = await middleOf(bus);
            await page.touchscreen.tap(x - 12, y + 8);
            await clock.resume();

            await expect(page.getByTestId('focused-bus')).toBeVisible();
        });
    }
});

for (const [picture, screen] of Object.entries({ map: 'line', schematic: 'route' })) {
    test(`the ${picture} keeps the bus in focus in sight, and returns to the stop when its trip ends`, async ({
        page,
        clock,
    }) => {
        await page.goto(route(MARKET_SQUARE.stopKey, '7', screen));
        await page
            .getByRole('img', { name: /reported position/ })
            .first()
            .waitFor({ state: 'attached' });
        await button(page, 'Next bus').click();
        await expect(page.getByTestId('focused-bus')).toBeInViewport({ ratio: 1 });

        for (let minute = 0; await page.getByTestId('focused-bus').count(); minute++) {
            await clock.advance(MINUTE, { step: 3000 });
            await expect(page.getByTestId('focused-bus').or(caption(page).getByText(/^Your stop/))).toBeInViewport();
        }
        await expect(page.getByTestId(picture).getByRole('button', { name: /^Market Square/ })).toBeInViewport();
    });
}

test('a stop that is served both ways is drawn one way at a time, named by its destinations', async ({ page }) => {
    await page.setViewportSize({ width: 800, height: 2400 });
    await page.goto(route('central-station', '7,22,C'));
    const rows = name => page.getByTestId('schematic').getByRole('button', { name });

    await expect(button(page, 'to Harbour, University')).toHaveAttribute('aria-pressed', 'true');
    await expect(rows(/^Fish Market/)).toHaveCount(1);
    await page.getByRole('button', { name: /^to Millbrook/ }).click();
    await expect(rows(/^Fish Market/)).toHaveCount(1);
    await rows(/^Fish Market/).press('Enter');
    await expect(page).toHaveURL(/stop=fish-market-west/);
});

test('/route with no parameters draws the board’s stop, or says to save one', async ({ page, newProfile }) => {
    await seedStops(page, [MARKET_SQUARE]);
    await page.goto('/route');
    await expect(page.getByTestId('home-stop')).toContainText('Market Square');

    const empty = await newProfile();
    await empty.goto('/route');
    await expect(empty.getByText('Save a stop')).toBeVisible();
});

test('a double tap on Full route leaves it open', async ({ page }) => {
    await seedStops(page, [MARKET_SQUARE]);
    await page.goto('/');
    const { x, y } = await middleOf(button(page, 'Full route'));
    await page.mouse.click(x, y);
    await expect(page.getByTestId('schematic')).toBeVisible();
    await page.mouse.click(x, y);

    await expect(boardTitle(page)).toHaveText('Full route');
});

test('the menu leads to the widget, which says when its stop is gone', async ({ page }) => {
    await seedStops(page, [MARKET_SQUARE]);
    await page.goto('/');
    await button(page, 'Menu').click();
    await button(page, 'Widget view').click();
    await expect(page).toHaveURL('/widget?saved=stop-1');

    await page.goto('/widget?saved=deleted');
    await expect(page.getByText('This stop has been deleted')).toBeVisible();
});

test('a round watch shows the soonest bus first, all inside the circle, and stays a watch after a reload', async ({
    page,
}) => {
    const SIDE = 192;
    await page.setViewportSize({ width: SIDE, height: SIDE });
    await seedStops(page, [
        { ...MARKET_SQUARE, customName: 'Robie St Before Quinpool Rd', lineIds: ['104', '22', '7'] },
    ]);
    await page.goto('/?device=watch-round');
    await expect(page.getByText('LIVE').first()).toBeVisible();
    const minutes = (await page.getByTestId('next-time').allTextContents()).map(text => Number(text) || 0);
    expect(minutes).toEqual([...minutes].sort((a, b) => a - b));

    const outside = await page
        .getByTestId('line-row')
        .first()
        .evaluate((row, radius) => {
            const leaves = [...row.querySelectorAll('*')].filter(element => element.children.length === 0);
            const isOut = ({ left, right, top, bottom }) =>
                [left, right].some(x => [top + 2, bottom - 2].some(y => Math.hypot(x - radius, y - radius) > radius));
            return leaves.filter(leaf => isOut(leaf.getBoundingClientRect())).map(leaf => leaf.textContent);
        }, SIDE / 2);
    expect(outside).toEqual([]);

    await button(page, 'Saved Stops').click();
    await expect(page).toHaveURL('/stops?device=watch-round');
});
