import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';

import { WEB_BUILD } from '../../launcher/packageInfo.cjs';
import { writeAppFileList } from '../../scripts/appFileList.js';
import { expect, test } from './fixtures.js';
import { openWall } from './support/wall.js';

test.use({ serviceWorkers: 'allow' });

const untilInstalled = page =>
    expect.poll(() => page.evaluate(() => Boolean(navigator.serviceWorker.controller))).toBe(true);

test('the app is installable', async ({ page, context }) => {
    await page.goto('/');
    await untilInstalled(page);
    const session = await context.newCDPSession(page);
    const { errors, data } = await session.send('Page.getAppManifest');
    const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');

    expect(errors).toEqual([]);
    expect(JSON.parse(data).name).toBe('Bus Board');
    // A test's profile is a private one, where nothing can be installed.
    expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});

test('a wall board reopens with the launcher down, from files alone, and goes live when it is back', async ({
    page,
    launcher,
    clock,
}) => {
    await openWall(page);
    await untilInstalled(page);
    await launcher.stop();
    await clock.jumpTo(clock.now() + 30 * 60_000);

    await page.reload();
    const wall = page.getByTestId('wall-content');
    await expect(wall.getByTestId('line-row')).toHaveCount(3);
    await expect(wall.getByTestId('data-banner')).toBeVisible();
    expect(await page.evaluate(() => [...document.fonts].filter(font => font.status === 'error'))).toEqual([]);

    const fetches = paths =>
        page.evaluate(
            all =>
                Promise.all(
                    all.map(each =>
                        fetch(each).then(
                            () => true,
                            () => false,
                        ),
                    ),
                ),
            paths,
        );
    const { paths } = JSON.parse(readFileSync(path.join(WEB_BUILD, 'app-files.js'), 'utf8').match(/{.*}/)[0]);
    expect(await fetches(paths)).not.toContain(false);
    expect(await fetches(['/regions.json', '/sync', '/feeds/demo/trip-updates'])).not.toContain(true);

    await launcher.start();
    await clock.advance(60_000);
    await expect(wall.getByTestId('data-banner')).toBeHidden();
});

test('a new build replaces the stored one', async ({ page }, testInfo) => {
    const build = testInfo.outputPath('build');
    cpSync(WEB_BUILD, build, { recursive: true });
    const server = createServer(sirv(build, { dev: true, single: true }));
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const storedBuilds = () => page.evaluate(() => caches.keys());

    try {
        await page.goto(`http://127.0.0.1:${server.address().port}/wall-settings`);
        await untilInstalled(page);
        const [first] = await storedBuilds();

        const index = path.join(build, 'index.html');
        writeFileSync(index, readFileSync(index, 'utf8').replace('<body>', '<body data-build="second">'));
        writeAppFileList(build);
        await page.evaluate(() => void navigator.serviceWorker.ready.then(registration => registration.update()));

        await expect(page.locator('body')).toHaveAttribute('data-build', 'second');
        await expect.poll(storedBuilds).toEqual([expect.not.stringContaining(first)]);
    } finally {
        server.close().closeAllConnections();
    }
});
