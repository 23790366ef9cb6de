import { CENTRAL_STATION, FISH_MARKET, MARKET_SQUARE, NEAR_MARKET_SQUARE } from '../support/demoTown.js';
import { expect, expectAccessible, seedStops, test } from './fixtures.js';

const STOPS = [
    { ...MARKET_SQUARE, id: 'home', customName: 'Home' },
    { ...FISH_MARKET, id: 'work' },
    { ...CENTRAL_STATION, id: 'station' },
];

const title = page => page.getByRole('heading', { level: 1 });
const button = (page, name) => page.getByRole('button', { name });

test.describe('TV', () => {
    test.use({ viewport: { width: 1920, height: 1080 } });

    test('select opens a stop, left and right move between stops, and back returns', async ({ page }) => {
        await seedStops(page, STOPS);
        await page.goto('/?device=tv');
        await expect(button(page, /^Home.*LIVE/)).toBeFocused();
        await expectAccessible(page);

        await page.keyboard.press('ArrowDown');
        await page.keyboard.press('Enter');
        await expect(title(page)).toHaveText('Fish Market');
        await expect(page.getByTestId('line-row')).toHaveCount(2);
        await expect(page.getByTestId('line-row').first()).toContainText('LIVE');
        await expectAccessible(page);

        for (const [key, name] of [
            ['ArrowRight', 'Central Station'],
            ['ArrowRight', 'Home'],
            ['ArrowLeft', 'Central Station'],
        ]) {
            await page.keyboard.press(key);
            await expect(title(page)).toHaveText(name);
        }

        await page.keyboard.press('Escape');
        await expect(button(page, /^Central Station/)).toBeFocused();
        await page.keyboard.press('ArrowUp');
        await expect(button(page, /^Fish Market/)).toBeFocused();
    });

    test("a top shelf link opens its stop's board, which warns when it goes stale", async ({
        page,
        clock,
        launcher,
    }) => {
        await seedStops(page, STOPS);
        await page.goto('/?device=tv&saved=home');
        await expect(page.getByTestId('line-row').first()).toContainText('LIVE');

        launcher.setFault('error');
        await clock.advance(100_000, { step: 5000 });
        await expect(page.getByTestId('data-banner')).toBeVisible();
        await expect(page.getByTestId('next-time')).toHaveCount(3);
    });

    test("with no stops it says how to add them, then lists another device's", async ({
        page,
        launcher,
        newProfile,
    }, info) => {
        await launcher.start({ syncDir: info.outputPath() });
        await page.goto('/?device=tv');
        await expect(page.getByText(/Save a stop in Bus Board on an iPhone/)).toBeVisible();
        await expectAccessible(page);

        const phone = await newProfile();
        await seedStops(phone, STOPS);
        await phone.goto('/');

        await expect(async () => {
            if (await button(page, 'Check again').isVisible()) await page.keyboard.press('Enter');
            await expect(page.getByRole('button')).toHaveCount(3, { timeout: 1000 });
        }).toPass();
    });
});

for (const shape of ['round', 'square']) {
    test.describe(`${shape} watch`, () => {
        test.use({
            viewport: { width: 192, height: 192 },
            geolocation: NEAR_MARKET_SQUARE,
            permissions: ['geolocation'],
        });

        test('adds a nearby stop on its own, shows its board and deletes it', async ({ page }) => {
            await page.goto(`/?device=watch-${shape}`);
            await button(page, 'Add a nearby stop').click();
            await button(page, /^Market Square/)
                .first()
                .click();
            await page.getByRole('checkbox', { name: /^7/ }).click();
            await expectAccessible(page);
            await button(page, 'Save').click();

            await expect(page.getByTestId('line-row')).toContainText('LIVE');
            await expect(page.getByTestId('next-time')).toBeInViewport({ ratio: 1 });
            await expectAccessible(page);

            await button(page, 'Saved Stops').click();
            await button(page, /^Delete/).click();
            await expect(title(page)).toHaveText('Delete Market Square?');
            await button(page, 'Delete').click();
            await expect(title(page)).toHaveText('No saved stops');
        });
    });
}

test.describe('watch', () => {
    test.use({ viewport: { width: 192, height: 192 } });

    test("on a round face the stop's name and next bus lie inside the circle", async ({ page }) => {
        await seedStops(page, STOPS);
        await page.goto('/?device=watch-round');
        const row = page.getByTestId('line-row').first();

        for (const part of [
            title(page),
            row.getByText('Harbour'),
            row.getByTestId('next-time'),
            row.getByText('LIVE').first(),
        ]) {
            const { x, y, width, height } = await part.boundingBox();
            const furthest = (start, size) => Math.max(96 - start, start + size - 96);
            expect(Math.hypot(furthest(x, width), furthest(y, height))).toBeLessThanOrEqual(96);
        }

        await button(page, 'Saved Stops').click();
        await button(page, 'Fish Market').click();
        await expect(title(page)).toHaveText('Fish Market');
    });

    test('without a location it says so, and the demo town still works', async ({ page }) => {
        await page.goto('/?device=watch-round');
        await button(page, 'Add a nearby stop').click();
        await expect(page.getByText('Location is off')).toBeVisible();

        await button(page, 'Back').click();
        await button(page, 'Try the demo town').click();
        await expect(button(page, /towards/).first()).toBeVisible();
    });
});

test.describe('/widget', () => {
    test.use({ viewport: { width: 320, height: 180 } });

    test("fits a small window, and a click opens that stop's board", async ({ page }) => {
        await seedStops(page, [STOPS[1], STOPS[0]]);
        await page.goto('/widget?saved=home');
        await expect(page.getByTestId('line-row').first()).toContainText('LIVE');
        await expect(page.getByTestId('line-row').nth(2)).toBeInViewport({ ratio: 1 });
        await expectAccessible(page);

        await page.getByRole('link').click();
        await expect(page.getByRole('button', { name: 'Wall mode' })).toBeVisible();
        await expect(page.getByRole('heading', { level: 1 })).toHaveText('Home');
    });

    test('acceptance 11: a stop deleted in another window leaves the widget', async ({ page, context }) => {
        await seedStops(page, [STOPS[0]]);
        await page.goto('/widget');
        await expect(title(page)).toContainText('Home');

        const other = await context.newPage();
        await other.setViewportSize({ width: 360, height: 740 });
        await other.goto('/stops');
        await other.getByRole('button', { name: /Delete/ }).click();
        await other.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

        await expect(title(page)).toHaveText('No saved stops');
    });
});
