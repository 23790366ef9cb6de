import { demoStop, FISH_MARKET, MARKET_SQUARE } from '../support/demoTown.js';
import { TOWN, zipOf } from '../support/feeds.js';
import { expect, seedStops, test } from './fixtures.js';
import { boardTitle, button, storedStops } from './support/stops.js';

test('"Find the stop again" replaces the dead stop, keeping its name, place and lines', async ({ page }) => {
    await seedStops(page, [
        { ...MARKET_SQUARE, stopKey: 'gone', name: 'Gone', code: '1', lat: 35.02, customName: 'Home' },
        FISH_MARKET,
    ]);
    await page.goto('/');
    await button(page, 'Find the stop again').click();
    await page.getByRole('searchbox').fill('Stop 4021');
    await page.getByTestId('stop-result').first().click();
    await expect(page.getByTestId('heading')).toBeVisible();
    await button(page, 'Set up this stop').click();
    await button(page, 'Save').click();

    await expect(page.getByTestId('line-row')).toHaveCount(3);
    expect(await storedStops(page)).toMatchObject([
        { ...MARKET_SQUARE, id: 'stop-1', customName: 'Home' },
        { name: 'Fish Market' },
    ]);
});

test('a served stop with no position can be found, saved and shown', async ({ page, launcher }) => {
    await launcher.addRegion({
        static: zipOf({ stops: TOWN.stops.map(row => (row.startsWith('C,') ? 'C,Cedar,0,0' : row)) }),
    });
    await page.goto('/find?region=testville');
    await page.getByRole('searchbox').fill('cedar');
    await page.getByTestId('stop-result').click();
    await expect(page.getByText('gives no position')).toBeVisible();
    await button(page, 'Set up this stop').click();
    await button(page, 'Save').click();

    await expect(boardTitle(page)).toHaveText('Cedar');
    await expect(page.getByTestId('line-row')).toContainText('SCHEDULED');
});

test('both sides of a street are told apart in Saved Stops, on the watch and on the TV', async ({ page }) => {
    await seedStops(page, [MARKET_SQUARE, demoStop('market-square-west', MARKET_SQUARE.lineIds)]);

    await page.goto('/');
    await expect(page.getByTestId('line-row')).toHaveCount(3);

    for (const address of ['/stops', '/stops?device=watch-round', '/?device=tv']) {
        await page.goto(address);
        for (const way of ['to Harbour', 'to Millbrook'])
            await expect(page.getByText(way).filter({ visible: true }).first()).toBeVisible();
    }
});

test('a 40-letter name with no spaces stays on the screen', async ({ page }) => {
    await seedStops(page, [{ ...MARKET_SQUARE, customName: 'W'.repeat(40) }]);
    await page.goto('/stops');

    await expect(page.getByRole('heading', { level: 2 }).first()).toBeInViewport({ ratio: 1 });
    await expect(button(page, 'Move down')).toBeInViewport({ ratio: 1 });
});

test('About lists the regions by name', async ({ page, launcher }) => {
    for (const name of ['Zagreb', 'Angers']) await launcher.addRegion({ static: zipOf() }, { id: name, name });
    await page.goto('/about');

    await expect(page.getByText(/^(Zagreb|Angers)$/)).toHaveText(['Angers', 'Zagreb']);
});
