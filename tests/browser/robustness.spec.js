import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { MARKET_SQUARE } from '../support/demoTown.js';
import { streetZip } from '../support/streetFeed.js';
import { expect, seedStops, seedStore, test } from './fixtures.js';
import { boardTitle, button, lineBox, storedStops } from './support/stops.js';

const RELEASED = 'tests/released/21740dc';

const storedText = (page, name) => page.evaluate(key => localStorage.getItem(key), `bus-board/${name}`);

test.describe('what the first release stored', () => {
    test.use({ startAt: '2027-01-14T08:00:00Z' });

    test('opens whole', async ({ page }) => {
        const values = JSON.parse(fs.readFileSync(`${RELEASED}/local-storage.json`));
        await page.addInitScript(all => localStorage.length || Object.assign(localStorage, all), values);
        await page.goto('/');

        await expect(boardTitle(page)).toHaveText('Home');
        await expect(page.getByTestId('line-row')).toHaveCount(2);
        await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(8, 4, 3)');
        await button(page, 'Work').click();
        await button(page, 'Wall mode').click();
        await expect(page.getByText(/Every day 07:00 to 09:00/)).toBeVisible();
        expect(await page.evaluate(() => Object.keys(localStorage).filter(key => key.endsWith('unreadable')))).toEqual(
            [],
        );
    });

    test('syncs to a new device', async ({ page, launcher }) => {
        const syncDir = fs.mkdtempSync(path.join(tmpdir(), 'bus-board-'));
        fs.cpSync(`${RELEASED}/sync`, syncDir, { recursive: true });
        await launcher.start({ syncDir });
        await page.goto('/');

        await expect.poll(async () => (await storedStops(page)).map(stop => stop.customName)).toEqual(['Home', 'Work']);
        fs.rmSync(syncDir, { recursive: true, maxRetries: 5 });
    });
});

test('a value that cannot be read is kept aside, and the user is told once', async ({ page }) => {
    await seedStore(page, 'saved-stops', { stops: 'from a later version' }, 9);
    await page.goto('/');
    await expect(page.getByText('Some stored settings could not be read.')).toBeVisible();
    expect(await storedText(page, 'saved-stops.unreadable')).toContain('from a later version');

    await page.reload();
    await expect(page.getByText('Add your first stop')).toBeVisible();
    await expect(page.getByText('Some stored settings could not be read.')).toHaveCount(0);
});

test('a repeated parameter is a list', async ({ page }) => {
    await page.goto(`/route?region=demo&stop=${MARKET_SQUARE.stopKey}&lines=7&lines=22`);
    await expect(page.getByTestId('home-stop')).toHaveAccessibleName('Market Square, 7, 22, Your stop');
});

test('a screen that fails to draw offers a way back', async ({ page, pageErrors }) => {
    await seedStops(page, [MARKET_SQUARE]);
    await page.addInitScript(() => {
        Math.asinh = () => {
            throw new RangeError('no maps today');
        };
    });
    await page.goto(`/line?region=demo&stop=${MARKET_SQUARE.stopKey}&lines=7`);
    await expect(page.getByText('no maps today')).toBeVisible();

    await button(page, 'Back to the board').click();
    await expect(page.getByTestId('line-row')).toHaveCount(3);
    pageErrors.length = 0;
});

test('ids such as constructor are only ids, and a line that took another’s id opens its own map', async ({
    page,
    launcher,
    clock,
}) => {
    const zipWith = (seven, nine) =>
        streetZip(
            [{ id: 'a', name: 'Mill Lane', code: '100' }],
            [
                { line: seven, name: '7', stops: ['a'] },
                { line: nine, name: '9', stops: ['a'] },
            ],
        );
    const agency = await launcher.addRegion({ static: zipWith('constructor', '__proto__') });
    await page.goto('/lines?region=testville&stop=a');
    for (const name of ['7', '9']) await lineBox(page, name).check();
    await button(page, 'Save').click();
    expect(await storedText(page, 'saved-stops')).toContain('"lineNames":{"constructor":"7","__proto__":"9"}');

    const checkedId = async () => JSON.parse(await storedText(page, 'timetable-checks')).state.testville.timetableId;
    const before = await checkedId();
    agency.feeds.static = zipWith('__proto__', 'toString');
    await clock.jumpTo(clock.now() + 8 * 86_400_000);
    await expect.poll(checkedId).not.toBe(before);
    await button(page, 'Map of line 7').click();
    await expect(page).toHaveURL(/lines=__proto__/);
    await expect(boardTitle(page)).toHaveText('Line 7');
});
