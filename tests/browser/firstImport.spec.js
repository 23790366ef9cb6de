import { MARKET_SQUARE } from '../support/demoTown.js';
import { expect, seedStops, seedStore, test } from './fixtures.js';

const firstRow = page => page.getByTestId('line-row').first();

test.beforeEach(({ page }) => seedStops(page, [MARKET_SQUARE]));

test('a download can be cancelled, and tried again', async ({ page }) => {
    await page.route('**/static', () => {});
    await page.goto('/');
    await expect(page.getByRole('progressbar')).toBeVisible();
    await page.getByRole('button', { name: 'Cancel' }).click();
    await expect(page.getByText('The download was cancelled.')).toBeVisible();

    await page.unroute('**/static');
    await page.getByRole('button', { name: 'Try again' }).click();
    await expect(firstRow(page)).toContainText('LIVE');
});

for (const address of ['/find?region=testville', '/wall?region=testville&stop=1&lines=1']) {
    test(`${address} shows how far a download has come, until it fails`, async ({ page, launcher }) => {
        let reply;
        function sendPart(request, response) {
            reply = response.writeHead(200, { 'Content-Length': 1000 });
            reply.write(new Uint8Array(400));
        }
        await launcher.addRegion({ static: sendPart });
        await page.goto(address);
        const bar = page.getByRole('progressbar');
        await expect(bar).toHaveAttribute('aria-valuenow', '40');

        reply.write(new Uint8Array(350));
        await expect(bar).toHaveAttribute('aria-valuenow', '75');

        reply.destroy();
        await expect(bar).toHaveCount(0);
    });
}

test('a full disk is named, and the board still shows', async ({ page }) => {
    await page.addInitScript(() => {
        IDBObjectStore.prototype.put = () => {
            throw new DOMException('full', 'QuotaExceededError');
        };
    });
    await page.goto('/');

    await expect(page.getByTestId('data-banner')).toContainText('There is no room on this device');
    await expect(firstRow(page)).toContainText('LIVE');
});

test('a kill in mid-import is named at the next start, which begins again', async ({ page }) => {
    let release;
    const held = new Promise(resolve => (release = resolve));
    await seedStore(page, 'timetable-checks', { demo: { importing: true } });
    await page.route('**/static', route => held.then(() => route.continue()));
    await page.goto('/');
    await expect(page.getByText('The app was closed before the last timetable import had finished.')).toBeVisible();

    release();
    await expect(firstRow(page)).toContainText('LIVE');
    await expect(page.getByTestId('data-banner')).toHaveCount(0);
});
