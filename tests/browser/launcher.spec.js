import { writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

import { startCommand } from '../support/command.js';
import { expect, test } from './fixtures.js';

const readInPage = (page, path) =>
    page.evaluate(
        url =>
            fetch(url)
                .then(reply => reply.text())
                .catch(() => 'failed'),
        path,
    );

test('bus-board prints its address, and serves the app at every page path', async ({ page, request }, testInfo) => {
    const list = testInfo.outputPath('regions.json');
    writeFileSync(list, '[]');
    const { url, stop } = await startCommand(['--regions', list]);

    try {
        await page.goto(`${url}/no/such/page`);
        await expect(page.getByText('Nothing is at “/no/such/page”')).toBeVisible();

        expect(await (await request.get(`${url}/regions.json`)).json()).toMatchObject([{ id: 'demo' }]);
        expect((await request.get(`${url}/missing.js`)).status()).toBe(404);
        expect((await request.get(url)).headers()['cache-control']).toBe('no-cache');
    } finally {
        stop();
    }
});

test('the page gets a compressed feed whole, a changed one afresh, and a cut-off one as a failure', async ({
    page,
    launcher,
}) => {
    const headers = { 'Content-Encoding': 'gzip', 'Cache-Control': 'max-age=600' };
    const { feeds } = await launcher.addRegion({
        static: (_, response) => response.writeHead(200, headers).end(gzipSync('first')),
    });
    await page.goto('/');
    expect(await readInPage(page, '/feeds/testville/static')).toBe('first');

    feeds.static = Buffer.from('second');
    expect(await readInPage(page, '/feeds/testville/static')).toBe('second');

    feeds.static = (_, response) => response.write('thi', () => response.destroy());
    expect(await readInPage(page, '/feeds/testville/static')).toBe('failed');
});

test("another site's page cannot make the launcher call an agency, but can link to the app", async ({
    page,
    launcher,
}) => {
    const agency = await launcher.addRegion({ static: Buffer.from('zip') });
    agency.feeds.page = (_, response) =>
        response.writeHead(200, { 'Content-Type': 'text/html' }).end(`<a href="${launcher.url}">Buses</a>`);
    await page.goto(`${agency.url}/page`);

    const refusal = page.waitForResponse(/\/feeds\//);
    await page.evaluate(
        url => fetch(url, { mode: 'no-cors' }).catch(() => {}),
        `${launcher.url}/feeds/testville/static`,
    );
    expect((await refusal).status()).toBe(403);
    expect(agency.requests.map(({ url }) => url)).not.toContain('/static');

    await page.getByRole('link').click();
    await expect(page).toHaveTitle('Bus Board');
});
