import { expect } from '@playwright/test';

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

export const lineBox = (page, name) => page.getByRole('checkbox', { name: new RegExp(`^${name} `) });

export const boardTitle = page => page.getByRole('heading', { level: 1 });

export const storedStops = page =>
    page.evaluate(() => JSON.parse(localStorage.getItem('bus-board/saved-stops'))?.state.stops ?? []);

/** Saves one of the demo town's stops through Choose Lines, and waits for its board. */
export async function saveStop(page, { stopKey, name, lineIds }) {
    await page.goto(`/lines?region=demo&stop=${stopKey}`);
    await expect(page.getByRole('checkbox').first()).toBeVisible();
    for (const box of await page.getByRole('checkbox').all()) await box.setChecked(false);
    for (const lineId of lineIds) await lineBox(page, lineId).click();
    await button(page, 'Save').click();
    await expect(boardTitle(page)).toHaveText(name);
}
