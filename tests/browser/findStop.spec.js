import { getDistance } from 'geolib';

import { STOPS } from '../../lib/demo/network.js';
import { NEAR_MARKET_SQUARE } from '../support/demoTown.js';
import { north, streetZip } from '../support/streetFeed.js';
import { expect, expectAccessible, seedStore, test } from './fixtures.js';
import { boardTitle, button, lineBox } from './support/stops.js';

const results = page => page.getByTestId('stop-result');
const search = (page, text) => page.getByRole('searchbox', { name: 'Search' }).fill(text);
const nearbyHeading = page => page.getByRole('heading', { name: 'Nearby stops' });
const lastRegionIsDemo = page => seedStore(page, 'regions', { regions: [], currentRegionId: 'demo' });
const addTestville = launcher =>
    launcher.addRegion({ static: streetZip([{ id: 'a', name: 'Mill Lane', code: '100' }]) });

test('acceptance 1: a fresh install shows the empty state, which leads to Find Stop', async ({ page }) => {
    await page.addInitScript(() => (navigator.geolocation.getCurrentPosition = () => (window.askedForLocation = true)));
    await page.goto('/');
    await expect(button(page, 'Add your first stop')).toBeVisible();
    expect(await page.evaluate(() => window.askedForLocation)).toBeUndefined();

    await button(page, 'Add your first stop').click();
    await expect(boardTitle(page)).toHaveText('Find Stop');
    await page.waitForFunction(() => window.askedForLocation);
});

test.describe('near Market Square', () => {
    // With reduced motion the map stops where the drag ends, however fast the machine made it.
    test.use({
        geolocation: NEAR_MARKET_SQUARE,
        permissions: ['geolocation'],
        contextOptions: { reducedMotion: 'reduce' },
    });

    test('acceptance 2: the stops within 500 m are listed, nearest first', async ({ page }) => {
        const metresTo = stop => getDistance(NEAR_MARKET_SQUARE, stop);
        const within = STOPS.filter(stop => metresTo(stop) <= 500).sort((a, b) => metresTo(a) - metresTo(b));
        await page.goto('/find');

        expect(within.length).toBeGreaterThan(4);
        await expect(results(page)).toHaveText(
            within.map(stop => new RegExp(`^${stop.name}Stop ${stop.code} · towards .*${metresTo(stop)} m$`)),
        );
        await expectAccessible(page);
    });

    test('a stop is found, set up and shown, with no finder screen left behind the board', async ({ page }) => {
        await page.goto('/');
        await button(page, 'Add your first stop').click();
        await results(page).first().click();
        await expect(page.getByText('eastbound')).toBeVisible();
        await expectAccessible(page);

        await button(page, 'Set up this stop').click();
        await lineBox(page, '22').click();
        await button(page, 'Save').click();

        await expect(boardTitle(page)).toHaveText('Market Square');
        await expect(page.getByTestId('line-row')).toHaveText([/University/]);
        await expect(page.getByRole('searchbox', { includeHidden: true })).toHaveCount(0);
        await expect(page).toHaveURL('/');
    });

    test('"Search this area" appears after a pan, and lists the stops there', async ({ page }) => {
        await page.goto('/find');
        await expect(nearbyHeading(page)).toBeVisible();
        await button(page, 'Map').click();
        await expect(page.getByTestId('map').getByRole('button', { name: 'Market Square' }).first()).toBeVisible();
        await expect(button(page, 'Search this area')).toBeHidden();

        const { x, y, width, height } = await page.getByTestId('map').boundingBox();
        await page.mouse.move(x + 20, y + height / 2);
        await page.mouse.down();
        await page.mouse.move(x + width - 140, y + height / 2, { steps: 10 });
        await page.mouse.up();
        await button(page, 'Search this area').click();

        await expect(page.getByRole('heading', { name: 'Stops in this area' })).toBeVisible();
        await expect(results(page).first()).not.toContainText('Market Square');
        await expect(button(page, 'Search this area')).toBeHidden();
    });

    test('"Search this area" takes the place of the query', async ({ page }) => {
        await page.goto('/find');
        await page.getByRole('searchbox').fill('market square');
        await expect(results(page)).toHaveCount(2);
        await button(page, 'Map').click();
        await button(page, 'Zoom out').click();
        await button(page, 'Search this area').click();

        await expect(page.getByRole('searchbox')).toHaveValue('');
        await expect(page.getByRole('heading', { name: 'Stops in this area' })).toBeVisible();
    });

    test('a region opened by hand stays open when the location is elsewhere', async ({ page, launcher }) => {
        await addTestville(launcher);
        await page.goto('/find?region=testville');
        await page.waitForFunction(() =>
            localStorage.getItem('bus-board/regions')?.includes('"currentRegionId":"demo"'),
        );
        await search(page, 'mill');

        await expect(results(page)).toHaveText([/^Mill LaneStop 100/]);
    });
});

test('acceptance 9: with location denied there is no nearby list, and a stop code is found', async ({ page }) => {
    await lastRegionIsDemo(page);
    await page.goto('/find');

    await expect(page.getByText('Location is off')).toBeVisible();
    await expect(page.getByTestId('map')).toBeVisible();
    await expect(nearbyHeading(page)).toBeHidden();
    await expect(results(page)).toHaveCount(0);
    await expectAccessible(page);

    await search(page, '4021');
    await expect(results(page)).toHaveText([/^Market SquareStop 4021 · towards /]);
    await expectAccessible(page);
});

test('with no location and no last region, what was typed is searched in the region picked', async ({
    page,
    launcher,
}) => {
    const agency = await addTestville(launcher);
    await page.goto('/find');
    await search(page, '4021');
    await expectAccessible(page);
    await page.getByRole('button', { name: 'Wrenhaven (demo)' }).click();

    await expect(results(page)).toHaveText([/^Market Square/]);
    expect(agency.requests).toEqual([]);

    await button(page, 'Change region').click();
    await search(page, 'testv');
    await page.getByRole('button', { name: 'Testville' }).click();
    await search(page, '100');
    await expect(results(page)).toHaveText([/^Mill Lane/]);
});

test('outside every region it says so, and finds the region once the user is in one', async ({
    page,
    context,
    launcher,
}) => {
    await addTestville(launcher);
    await context.grantPermissions(['geolocation']);
    await context.setGeolocation({ latitude: 0, longitude: -30 });
    await page.goto('/find');
    await expect(page.getByText('Not yet available here')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Testville' })).toBeVisible();

    await context.setGeolocation({ latitude: north(100).lat, longitude: north(100).lon });
    await button(page, 'Use my location').click();
    await expect(results(page)).toHaveText([/^Mill Lane.*100 m$/]);
});

test('search works while the location never comes, from two characters and after 300 ms', async ({ page, clock }) => {
    await page.addInitScript(() => (navigator.geolocation.getCurrentPosition = () => {}));
    await lastRegionIsDemo(page);
    await page.goto('/find');
    await expect(page.getByTestId('line-result').first()).toBeVisible();
    await clock.pause();

    await search(page, 'm');
    await clock.advance(1000);
    await search(page, 'ma');
    await clock.advance(299);
    await expect(results(page)).toHaveCount(0);

    await clock.advance(100, { step: 10 });
    await expect(results(page).first()).toContainText('Ma');
});

test('a one-character line is reached from the list of lines', async ({ page }) => {
    await page.goto('/find?region=demo');
    await page.getByTestId('line-result').filter({ hasText: /^7/ }).click();

    await expect(page.getByRole('heading', { name: 'Stops on line 7' })).toBeVisible();
    await expect(results(page).first()).toContainText('7');
});

test('Tab reaches every result of a long list, in order', async ({ page, launcher }) => {
    const stops = Array.from({ length: 40 }, (_, index) => ({
        id: `s${index}`,
        name: `Mill ${index + 10}`,
        at: index,
    }));
    await launcher.addRegion({ static: streetZip(stops) });
    await page.goto('/find?region=testville');
    await search(page, 'mill');
    await results(page).first().focus();

    for (const { name } of stops.slice(1)) {
        const next = results(page).filter({ hasText: name });
        await next.waitFor();
        await page.keyboard.press('Tab');
        await expect(next).toBeFocused();
    }
});

test('an address with no such stop or region leads to Find Stop', async ({ page }) => {
    for (const address of [
        '/stop?region=demo&stop=nowhere',
        '/stop',
        '/lines?region=demo',
        '/lines?region=mars&stop=a',
    ]) {
        await page.goto(address);
        await expect(page.getByRole('heading', { name: 'Stop not found' })).toBeVisible();
    }
    await button(page, 'Find Stop').click();
    await expect(page.getByRole('searchbox')).toBeVisible();
});
