import { CENTRAL_STATION, demoCalls, MARKET_SQUARE } from '../support/demoTown.js';
import { expect, expectAccessible, seedStops, test } from './fixtures.js';

const rows = page => page.getByTestId('line-row');
const banner = page => page.getByTestId('data-banner');
const feedRequest = page => page.waitForRequest('**/trip-updates');

async function openBoard(page, stops = [MARKET_SQUARE]) {
    await seedStops(page, stops);
    await page.goto('/');
    await expect(rows(page).first()).toContainText('LIVE');
}

test('acceptance 4: the minutes are the estimate, tagged LIVE, and turn over without a fetch', async ({
    page,
    clock,
    launcher,
}) => {
    await openBoard(page);
    await clock.pause();
    const { at } = demoCalls(MARKET_SQUARE.stopKey, '7', clock.now()).find(
        call => !call.cancelled && call.at > clock.now() + 4 * 60000,
    );
    await clock.jumpTo(at - 200000);
    await clock.advance(50000, { step: 5000 });
    await expect(page.getByTestId('next-time').first()).toHaveText('2');
    await expect(rows(page).nth(2)).not.toContainText('LIVE');

    launcher.setFault('timeout');
    await clock.advance(31000);
    await expect(page.getByTestId('next-time').first()).toHaveText('1');
    await expect(banner(page)).toHaveCount(0);
});

test('acceptance 5: with the network cut, the banner appears and the times stay', async ({ page, context, clock }) => {
    await openBoard(page);
    await context.setOffline(true);
    await clock.advance(100000, { step: 5000 });

    await expect(banner(page)).toContainText('Offline');
    await expect(page.getByTestId('next-time')).toHaveCount(3);
    await expectAccessible(page);
    await banner(page).click();
    await expect(page.getByText('This device has no network.')).toBeVisible();

    await context.setOffline(false);
    await expect(banner(page)).toHaveCount(0);
});

for (const [fault, cause] of Object.entries({
    timeout: 'did not answer for 10 seconds',
    error: 'error 500',
    empty: 'The live feed is empty',
    freeze: 'its data has stopped changing',
    busy: 'The agency is limiting requests',
})) {
    test(`the stand-in's "${fault}" is named, and the board recovers by itself`, async ({ page, clock, launcher }) => {
        await openBoard(page);
        launcher.setFault(fault);
        await clock.advance(150000, { step: 5000 });
        await expect(page.getByTestId('next-time')).toHaveCount(3);
        await banner(page).click();
        await expect(page.getByText(cause)).toBeVisible();

        launcher.setFault('none');
        await clock.advance(fault === 'busy' ? 180000 : 70000, { step: 5000 });
        await expect(banner(page)).toHaveCount(0);
    });
}

test('losing only the vehicle feed raises no banner', async ({ page, clock, launcher }) => {
    await openBoard(page);
    launcher.setFault('error', ['vehicle-positions']);
    await clock.advance(120000, { step: 5000 });

    await expect(rows(page).first()).toContainText('LIVE');
    await expect(banner(page)).toHaveCount(0);
});

test('a cold start with no feeds shows the stored timetable and last arrivals', async ({ page, clock }) => {
    await openBoard(page);
    await clock.advance(35000, { step: 5000 });
    await page.route('**/feeds/**', route => route.abort());
    await page.reload();

    await expect(page.getByTestId('next-time')).toHaveCount(3);
    await expect(rows(page).first()).toContainText('LIVE');
});

test('a zip that is not a timetable names the cause, and the stop stays saved', async ({ page, clock }) => {
    await seedStops(page, [MARKET_SQUARE]);
    await page.route('**/static', route => route.fulfill({ body: '<html>Moved</html>' }));
    await page.goto('/');
    await expect(page.getByText('The timetable is not a zip file.')).toBeVisible();

    // Paused, so that only the button can try again.
    await clock.pause();
    await page.unroute('**/static');
    await page.getByRole('button', { name: 'Try again' }).click();
    await expect(rows(page).first()).toContainText('LIVE');
});

test('a chip or an address switches stops, and the choice survives a restart', async ({ page }) => {
    await openBoard(page, [MARKET_SQUARE, CENTRAL_STATION]);
    await page.getByRole('button', { name: CENTRAL_STATION.name, exact: true }).click();
    await expect(rows(page)).toHaveCount(2);
    await page.reload();
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(CENTRAL_STATION.name);

    await page.goto('/?saved=stop-1');
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(MARKET_SQUARE.name);
});

test('three long-named stops on one street are all in view, and among many the selected one is', async ({
    page,
    newProfile,
}) => {
    const stops = count =>
        Array.from({ length: count }, (_, i) => ({ ...MARKET_SQUARE, name: `Spring Garden Rd Before ${i}th St` }));
    const chips = view => view.locator('[aria-current]');
    const inView = { ratio: 0.99 };

    await openBoard(page, stops(3));
    for (const place of [0, 1, 2]) await expect(chips(page).nth(place)).toBeInViewport(inView);

    const crowded = await newProfile({ viewport: page.viewportSize() });
    await seedStops(crowded, stops(8));
    await crowded.goto('/?saved=stop-7');
    await expect(chips(crowded).nth(6)).toBeInViewport(inView);
    await expect(crowded.getByRole('button', { name: 'Add a stop' })).toBeInViewport(inView);
});

test('on a short screen the header and footer scroll, so a whole row can be seen', async ({ page }) => {
    await page.setViewportSize({ width: 640, height: 240 });
    await openBoard(page);

    await rows(page).nth(1).scrollIntoViewIfNeeded();
    await expect(rows(page).nth(1)).toBeInViewport({ ratio: 0.99 });
});

test('a row and the header open the route screens', async ({ page }) => {
    await openBoard(page);
    await page.getByRole('button', { name: /^Line 22 to University: .*live.*\.$/ }).click();
    await expect(page).toHaveURL(/\/line\?.*lines=22$/);
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('button', { name: 'Full route' }).click();
    await expect(page.getByRole('button', { name: 'My stop' })).toBeVisible();
});

test.describe('by touch', () => {
    test.use({ hasTouch: true });

    test('a pull refetches, and so does the button', async ({ page, clock, context }) => {
        await openBoard(page);
        await clock.pause();
        const input = await context.newCDPSession(page);
        const touch = (type, y) =>
            input.send('Input.dispatchTouchEvent', { type, touchPoints: y ? [{ x: 180, y }] : [] });

        const pulled = page.waitForResponse('**/trip-updates');
        await touch('touchStart', 200);
        for (let y = 230; y <= 440; y += 30) await touch('touchMove', y);
        await touch('touchEnd');
        expect((await pulled).status()).toBe(200);
        await expect(page.getByText(/updated \d+ s ago/)).toBeVisible();

        const pressed = feedRequest(page);
        await page.getByRole('button', { name: 'Refresh' }).click();
        await pressed;
    });
});

for (const colorScheme of ['light', 'dark']) {
    test(`the board, Settings and About are accessible in ${colorScheme}`, async ({ page }) => {
        await page.emulateMedia({ colorScheme });
        await openBoard(page);
        await expectAccessible(page);
        for (const [path, title] of [
            ['/settings', 'Settings'],
            ['/about', 'About'],
        ]) {
            await page.goto(path);
            await expect(page.getByRole('heading', { name: title, level: 1 })).toBeVisible();
            await expectAccessible(page);
        }
    });
}
