import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { decodeSyncFile, encodeSyncFile } from '../../lib/sync/syncFile.js';
import { FISH_MARKET, MARKET_SQUARE } from '../support/demoTown.js';
import { listOf } from '../support/stopLists.js';
import { expect, expectAccessible, seedStops, test as base } from './fixtures.js';
import { boardTitle, button, saveStop, storedStops } from './support/stops.js';

const test = base.extend({
    async syncDir({ launcher }, use, testInfo) {
        const syncDir = testInfo.outputPath('sync');
        mkdirSync(syncDir, { recursive: true });
        await launcher.start({ syncDir });
        await use(syncDir);
    },
});

const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();

const listsIn = folder =>
    readdirSync(folder)
        .filter(name => name.endsWith('.json'))
        .map(name => decodeSyncFile(readFileSync(join(folder, name), 'utf8')).list);
const stopCounts = folder =>
    listsIn(folder)
        .map(list => list.stops.length)
        .sort();

test('acceptance 8: a stop added on one device appears on the other when it is reopened', async ({
    page,
    newProfile,
    syncDir,
}) => {
    const other = await newProfile();
    await other.goto('/');
    await expect(button(other, 'Add your first stop')).toBeVisible();

    await saveStop(page, MARKET_SQUARE);
    await expect.poll(() => stopCounts(syncDir)).toContain(1);
    await other.reload();

    await expect(boardTitle(other)).toHaveText('Market Square');
    await expect(other.getByTestId('line-row')).toHaveCount(3);
});

test('acceptance 11: a deleted stop leaves the board, the widget and the other device', async ({
    page,
    context,
    newProfile,
    syncDir,
}) => {
    await seedStops(page, [MARKET_SQUARE, FISH_MARKET]);
    await page.goto('/stops');
    await expect.poll(() => stopCounts(syncDir)).toEqual([2]);
    const [other, widget] = [await newProfile(), await context.newPage()];
    await other.goto('/');
    await widget.goto('/widget');
    for (const view of [other, widget]) await expect(shown(view, 'Market Square')).toBeVisible();
    await expect.poll(() => stopCounts(syncDir)).toEqual([2, 2]);

    await button(page.getByRole('group', { name: 'Market Square' }), 'Delete').click();
    await button(page.getByRole('dialog'), 'Delete').click();
    await button(page, 'Back').click();
    await expect.poll(() => stopCounts(syncDir)).toContain(1);
    await other.reload();

    for (const view of [page, widget, other]) {
        await expect(shown(view, 'Fish Market')).toBeVisible();
        await expect(view.getByText('Market Square')).toHaveCount(0);
    }
    await expect.poll(() => stopCounts(syncDir)).toEqual([1, 1]);
});

test('bad files are skipped and named, and the good ones still count', async ({ page, syncDir }) => {
    const good = encodeSyncFile(listOf('theirs'));
    writeFileSync(join(syncDir, 'bus-board-good.json'), good);
    writeFileSync(join(syncDir, 'bus-board-half.json'), good.slice(0, 80));
    writeFileSync(join(syncDir, 'bus-board-next.json'), good.replace('"version": 1', '"version": 2'));
    await seedStops(page, [FISH_MARKET]);
    await page.goto('/stops');

    await expect(page.getByText('Skipped bus-board-half.json: it is damaged')).toBeVisible();
    await expect(page.getByText('Skipped bus-board-next.json: a newer version')).toBeVisible();
    await expect(page.getByTestId('saved-stop')).toHaveText([/^Fish Market/, /^Market Square/]);
    await expectAccessible(page);
});

test('a missing folder is reported, loses nothing, and is filled again when it returns', async ({ page, syncDir }) => {
    rmSync(syncDir, { recursive: true });
    await seedStops(page, [FISH_MARKET]);
    await page.goto('/stops');
    await expect(page.getByText('Sync failed')).toBeVisible();
    expect(await storedStops(page)).toHaveLength(1);

    mkdirSync(syncDir);
    await button(page, 'Sync now').click();
    await expect(page.getByText('Sync is on')).toBeVisible();
    expect(stopCounts(syncDir)).toEqual([1]);
});

test('without a folder, sync is off and quiet', async ({ page }) => {
    const errors = [];
    page.on('console', message => message.type() === 'error' && errors.push(message.text()));
    await page.goto('/stops');

    await expect(page.getByText('Sync is off')).toBeVisible();
    expect(errors).toEqual([]);
});

async function rename(page, from, to) {
    await button(page.getByRole('group', { name: from }), 'Rename').click();
    await page.getByRole('textbox').fill(to);
}

test('a device whose board stayed open follows a rename, and its save with no change writes nothing', async ({
    page,
    newProfile,
    syncDir,
}) => {
    await seedStops(page, [MARKET_SQUARE, FISH_MARKET]);
    await page.goto('/stops');
    await expect.poll(() => stopCounts(syncDir)).toEqual([2]);
    const other = await newProfile();
    await other.goto('/');
    await expect(boardTitle(other)).toHaveText('Market Square');

    await rename(page, 'Market Square', 'Home');
    await button(page, 'Save').click();
    await expect.poll(() => JSON.stringify(listsIn(syncDir))).toContain('Home');
    const renamed = await storedStops(page);
    await button(other, 'Menu').click();
    await button(other, 'Edit lines').click();
    await button(other, 'Save').click();

    await expect(boardTitle(other)).toHaveText('Home');
    expect(await storedStops(other)).toEqual(renamed);
    await button(other, 'Add a stop').click();
    await expect(other.getByText('Wrenhaven (demo)')).toBeVisible();
    await expect(button(other, 'Change region')).toBeVisible();
});

for (const [screen, address] of Object.entries({
    widget: '/widget',
    'TV list': '/?device=tv',
    editor: '/lines?saved=stop-1',
})) {
    test(`an open ${screen} follows a deletion elsewhere within 5 minutes`, async ({
        page,
        newProfile,
        clock,
        syncDir,
    }) => {
        await seedStops(page, [MARKET_SQUARE, FISH_MARKET]);
        await page.goto('/stops');
        await expect.poll(() => stopCounts(syncDir)).toEqual([2]);
        const other = await newProfile();
        await other.goto(address);
        await expect(shown(other, 'Market Square')).toBeVisible();

        await button(page.getByRole('group', { name: 'Market Square' }), 'Delete').click();
        await button(page.getByRole('dialog'), 'Delete').click();
        await expect.poll(() => stopCounts(syncDir)).toContain(1);
        await clock.advance(5 * 60_000, { step: 30_000 });

        await expect(other.getByText('Market Square').filter({ visible: true })).toHaveCount(0);
    });
}

test('two tabs that rename different stops at the same moment keep both names', async ({ page, context }) => {
    await seedStops(context, [MARKET_SQUARE, FISH_MARKET]);
    const tabs = [page, await context.newPage()];
    for (const [index, tab] of tabs.entries()) {
        // Each tab hears of the other only after it has stored its own list.
        await tab.addInitScript(() =>
            addEventListener('storage', event => window.deaf && event.stopImmediatePropagation()),
        );
        await tab.goto('/stops');
        await tab.evaluate(() => (window.deaf = true));
        await rename(tab, ['Market Square', 'Fish Market'][index], ['Home', 'Work'][index]);
    }
    for (const tab of tabs) {
        await button(tab, 'Save').click();
        await expect(tab.getByRole('textbox')).toHaveCount(0);
    }
    for (const tab of tabs) {
        await tab.evaluate(
            () => ((window.deaf = false), dispatchEvent(new StorageEvent('storage', { key: 'bus-board/saved-stops' }))),
        );
    }

    for (const tab of tabs) await expect(tab.getByTestId('saved-stop')).toHaveText([/^Home/, /^Work/]);
    expect((await storedStops(page)).map(stop => stop.customName)).toEqual(['Home', 'Work']);
});
