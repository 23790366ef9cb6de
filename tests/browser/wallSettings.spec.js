import { MARKET_SQUARE } from '../support/demoTown.js';
import { expect, expectAccessible, seedStops, test } from './fixtures.js';

const start = page => page.getByRole('button', { name: 'Start wall mode' });
const day = (page, name) => page.getByRole('checkbox', { name });

test.describe('with a saved stop', () => {
    test.beforeEach(async ({ page }) => {
        await seedStops(page, [MARKET_SQUARE]);
        await page.goto('/wall-settings');
    });

    test('settings made by keyboard are summed up, kept, and followed by the board', async ({ page }) => {
        const stayOn = page.getByRole('switch', { name: 'Stay on, black, while paused' });
        await expect(page.getByText('Every day, all day, dimmed from 22:00')).toBeVisible();
        await expect(stayOn).toBeHidden();

        await day(page, 'Saturday').press('Space');
        await day(page, 'Sunday').press('Enter');
        await page.getByLabel('Start time').fill('06:30');
        await page.getByLabel('End time').fill('07:45');
        await page.getByRole('slider', { name: 'Dim level' }).press('End');
        await expect(page.getByTestId('dim-preview')).toHaveCSS('opacity', /^0\.79/);
        await expect(stayOn).not.toBeChecked();
        await expect(page.getByText('it will never be seen dimmed')).toBeVisible();

        await page.reload();
        await expect(page.getByText('On weekdays 06:30 to 07:45, dimmed from 22:00')).toBeVisible();
        await expect(page.getByRole('slider', { name: 'Dim level' })).toHaveValue('60');
        await expectAccessible(page);

        await start(page).click();
        await expect(page.getByText('Wall mode paused until 06:30')).toBeVisible();
    });

    test('impossible settings are explained in place, block the start and are not stored', async ({ page }) => {
        for (const name of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday']) {
            await day(page, name).click();
        }
        await page.getByLabel('Dim end').fill('');

        await expect(page.getByRole('alert')).toHaveText([/Choose at least one day/, 'Enter hours and minutes.']);
        await expect(start(page)).toBeDisabled();
        await expectAccessible(page);

        await page.reload();
        await expect(page.getByText('On Sun, all day, dimmed from 22:00')).toBeVisible();
        await expect(start(page)).toBeEnabled();
    });

    test('the switch makes the app open on the wall board', async ({ page }) => {
        await page.getByRole('switch', { name: 'Wall mode' }).check();
        await page.goto('/');

        await expect(page.getByTestId('wall-content').getByTestId('line-row')).toHaveCount(3);
    });

    test('the kiosk address opens the same board where nothing is saved', async ({
        page,
        context,
        launcher,
        newProfile,
    }) => {
        await context.grantPermissions(['clipboard-read']);
        await page.getByLabel('Start time').fill('20:00');
        const address = `${launcher.url}/wall?region=demo&stop=4021&lines=7,22,104&start=20:00`;
        await expect(page.getByTestId('wall-address')).toHaveText(address);
        await page.getByRole('button', { name: 'Copy' }).click();
        expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(address);

        const kiosk = await newProfile();
        await kiosk.goto(address);

        await expect(kiosk.getByText('Wall mode paused until 20:00')).toBeVisible();
    });
});

test('with no saved stop, the settings lead to Find Stop', async ({ page }) => {
    await page.goto('/wall-settings');
    await page.getByRole('button', { name: 'Add your first stop' }).click();

    await expect(page).toHaveURL(/\/find/);
});
