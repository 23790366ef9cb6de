import { demoFeed } from '../../lib/demo/feeds.js';
import { DAY, MINUTE } from '../../lib/time.js';
import { MARKET_SQUARE } from '../support/demoTown.js';
import { expect, seedStops, test } from './fixtures.js';

const firstRow = page => page.getByTestId('line-row').first();

test.beforeEach(async ({ page }) => {
    await seedStops(page, [MARKET_SQUARE]);
    await page.goto('/');
    await expect(firstRow(page)).toContainText('LIVE');
});

const setVisibility = (page, value) =>
    page.evaluate(state => {
        Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
    }, value);

test('nothing is polled while the app is hidden, and it refreshes on return', async ({ page, clock }) => {
    await clock.pause();
    await setVisibility(page, 'hidden');
    await clock.advance(1000);
    const asked = [];
    page.on('request', request => request.url().endsWith('/trip-updates') && asked.push(request));

    await clock.advance(3 * MINUTE, { step: 30000 });
    expect(asked).toHaveLength(0);
    await setVisibility(page, 'visible');
    await expect.poll(() => asked.length).toBe(1);
});

test('a slow device clock is corrected, and the board says so', async ({ page, clock }) => {
    await page.route('**/trip-updates', route => {
        const trueTime = clock.now() + 10 * MINUTE;
        const headers = { date: new Date(trueTime).toUTCString() };
        return route.fulfill({ headers, body: Buffer.from(demoFeed('trip-updates', trueTime)) });
    });
    await clock.advance(70000, { step: 5000 });

    await expect(page.getByTestId('data-banner')).toContainText('It is 10 min slow');
});

test('a cut-off weekly update is no reason for a warning, and the old timetable goes on', async ({ page, clock }) => {
    const zip = Buffer.from(demoFeed('static', clock.now()));
    await page.route('**/static', route => route.fulfill({ body: zip.subarray(0, zip.length >> 1) }));
    const asked = page.waitForResponse('**/static');
    await clock.jumpTo(clock.now() + 8 * DAY);
    await asked;
    await clock.advance(3000);

    await expect(firstRow(page)).toContainText('LIVE');
    await expect(page.getByTestId('data-banner')).toHaveCount(0);
    await page.reload();
    await expect(page.getByTestId('next-time')).toHaveCount(3);
});

test('a damaged stored timetable is fetched again', async ({ page }) => {
    await page.evaluate(
        () =>
            new Promise(resolve => {
                indexedDB.open('bus-board').onsuccess = ({ target: { result: database } }) => {
                    const change = database.transaction('feeds', 'readwrite');
                    change.objectStore('feeds').put(new Uint8Array(64), 'demo.timetable');
                    change.oncomplete = () => resolve();
                };
            }),
    );
    const fetched = page.waitForResponse('**/static');
    await page.reload();

    expect((await fetched).status()).toBe(200);
    await expect(firstRow(page)).toContainText('LIVE');
});

test("the header gives the data's age at once on a return from Settings", async ({ page, clock }) => {
    await clock.pause();
    await page.getByRole('button', { name: 'Menu' }).click();
    await page.getByRole('button', { name: 'Settings' }).click();
    await clock.advance(20_000);
    await page.getByRole('button', { name: 'Back' }).click();

    await expect(page.getByText(/updated 2\d s ago/)).toBeVisible();
});
