import { CENTRAL_STATION, FISH_MARKET, MARKET_SQUARE } from '../support/demoTown.js';
import { expect, expectAccessible, seedStops, test } from './fixtures.js';
import { boardTitle, button, lineBox, storedStops } from './support/stops.js';

const panel = (page, name) => page.getByRole('group', { name });
const titles = page => page.getByTestId('saved-stop').getByRole('heading');

test('acceptance 3: a fourth line stays unticked, and a toast explains the limit of 3', async ({ page }) => {
    await page.goto('/lines?region=demo&stop=market-square-east');
    await expect(button(page, 'Save')).toBeDisabled();
    for (const line of ['7', '22']) await lineBox(page, line).click();
    await lineBox(page, '104').press('Space');
    await lineBox(page, '3').click();

    await expect(page.getByText('A board shows up to 3 lines')).toBeVisible();
    await expect(lineBox(page, '3')).not.toBeChecked();
    await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(3);
});

for (const percent of [100, 150]) {
    test(`the names in a list of lines start level with each other at ${percent}% text size`, async ({ page }) => {
        const devTools = await page.context().newCDPSession(page);
        await devTools.send('Page.setFontSizes', { fontSizes: { standard: (16 * percent) / 100 } });
        await page.goto('/lines?region=demo&stop=market-square-east');
        const startOf = async line => (await lineBox(page, line).getByText('towards').boundingBox()).x;

        expect(await startOf('104')).toBe(await startOf('7'));
    });
}

test('where a line leaves both ways, its direction can be chosen', async ({ page }) => {
    await page.goto('/lines?region=demo&stop=central-station');
    await lineBox(page, '7').click();
    await expect(page.getByRole('radio', { name: 'Both directions' })).toBeChecked();
    await page.getByRole('radio', { name: 'towards Millbrook' }).click();
    await expectAccessible(page);
    await button(page, 'Save').click();

    await expect(page.getByTestId('line-row')).toContainText('Millbrook');
    await expect(page.getByTestId('line-row')).not.toContainText('Harbour');
});

test('a new name and order survive a restart', async ({ page }) => {
    await seedStops(page, [MARKET_SQUARE, CENTRAL_STATION, FISH_MARKET]);
    await page.goto('/stops');
    await button(panel(page, 'Fish Market'), 'Move up').click();
    await button(panel(page, 'Market Square'), 'Rename').click();
    await page.getByRole('textbox', { name: 'Name' }).fill('  <b>Home</b> ');
    await expectAccessible(page);
    await page.getByRole('textbox', { name: 'Name' }).press('Enter');
    await expect(titles(page).first()).toHaveText('<b>Home</b>');

    await page.reload();
    await expect(titles(page)).toHaveText(['<b>Home</b>', 'Fish Market', 'Central Station']);

    await button(panel(page, 'Home'), 'Rename').click();
    await button(page, 'Clear').click();
    await button(page, 'Save').click();
    await expect(titles(page).first()).toHaveText('Market Square');
});

test('lines are edited from the ids that the timetable has now', async ({ page }) => {
    const older = { ...MARKET_SQUARE, stopKey: 'old-id', lineIds: ['old-7'], lineNames: { 'old-7': '7' } };
    await seedStops(page, [FISH_MARKET, { ...older, customName: 'Home' }]);
    await page.goto('/stops');
    await button(panel(page, 'Home'), 'Edit lines').click();
    await expect(lineBox(page, '7')).toBeChecked();
    await lineBox(page, '22').click();
    await button(page, 'Save').click();

    await expect(boardTitle(page)).toHaveText('Home');
    await expect(page.getByTestId('line-row')).toHaveText([/Harbour/, /University/]);
    expect((await storedStops(page))[1]).toMatchObject({
        id: 'stop-2',
        stopKey: 'market-square-east',
        lineIds: ['7', '22'],
    });
});

test('a deletion that is not confirmed deletes nothing', async ({ page }) => {
    await seedStops(page, [MARKET_SQUARE]);
    await page.goto('/stops');
    await button(page, 'Delete').click();
    await expect(page.getByRole('dialog')).toContainText('Delete Market Square?');
    await expectAccessible(page);
    await button(page, 'Cancel').click();

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(titles(page)).toHaveText(['Market Square']);
});
