import { mkdirSync, readFileSync } from 'node:fs';

import { demoFeed } from '../../lib/demo/feeds.js';
import { DEMO_REGION } from '../../lib/demo/region.js';
import { MARKET_SQUARE } from '../support/demoTown.js';
import { expect, test } from './fixtures.js';

const HOME = { latitude: 34.99841, longitude: -39.99763 };
// Either coordinate, to three decimals or more. The stop that the tour saves has other digits.
const HOME_DIGITS = /34\D{1,3}998|39\D{1,3}99[78]/;

const STOP = `region=testville&stop=${MARKET_SQUARE.stopKey}`;
/** Each screen's address, and a text that shows once the screen has its data. */
const TOUR = {
    '/*': 'No such page',
    '/': 'LIVE',
    '/find': 'Nearby stops',
    [`/stop?${STOP}`]: 'Set up this stop',
    [`/lines?${STOP}`]: 'University',
    '/stops': 'Sync is on',
    [`/line?${STOP}&lines=7`]: 'on the route',
    [`/route?${STOP}&lines=7,22`]: 'on the route',
    '/wall-settings': 'Night dimming',
    '/widget': 'LIVE',
    '/settings': 'Settings',
    '/about': 'About',
    '/?device=watch-round': 'Market Square',
    '/?device=tv': 'Market Square',
    [`/wall?${STOP}&lines=7`]: 'LIVE',
};

test.use({ geolocation: HOME, permissions: ['geolocation'], serviceWorkers: 'allow' });

function recordTraffic(page) {
    const traffic = [];
    page.on('websocket', socket => traffic.push({ url: socket.url() }));
    page.context().on('request', request => {
        if (/^(data|blob):/.test(request.url())) return;
        const [method, headers, body] = [request.method(), request.headers(), request.postData()];
        traffic.push({ url: request.url(), method, headers, body, isPage: request.isNavigationRequest() });
    });
    return traffic;
}

async function saveNearbyStop(page) {
    const press = name => page.getByRole('button', { name, exact: true }).click();
    await page.goto('/find');
    await expect(page.getByRole('heading', { name: 'Nearby stops' })).toBeVisible();
    await press('Map');
    await press('Zoom out');
    await press('List');

    await page.getByRole('searchbox').fill(MARKET_SQUARE.code);
    await expect(page.getByTestId('stop-result')).toHaveCount(1);
    await page.getByTestId('stop-result').click();
    await press('Set up this stop');
    await page.getByRole('checkbox', { name: /Harbour/ }).click();
    await press('Save');
    await expect(page).toHaveURL('/');
}

test('the tour has every screen', () => {
    const paths = [...readFileSync('components/screens.js', 'utf8').matchAll(/path: '(.*?)'/g)].map(
        ([, path]) => `/${path}`,
    );

    expect(new Set(Object.keys(TOUR).map(address => address.split('?')[0]))).toEqual(new Set(paths));
});

test('a tour of the app contacts only the launcher, and no request carries the location', async ({
    page,
    launcher,
    clock,
}, testInfo) => {
    test.slow();
    const names = ['static', 'trip-updates', 'vehicle-positions'];
    const feeds = names.map(name => [name, (_, response) => response.end(demoFeed(name, clock.now()))]);
    const agency = await launcher.addRegion(Object.fromEntries(feeds), { bbox: DEMO_REGION.bbox });
    const syncDir = testInfo.outputPath('sync');
    mkdirSync(syncDir);
    await launcher.start({ syncDir });
    const traffic = recordTraffic(page);

    await saveNearbyStop(page);
    for (const [address, text] of Object.entries(TOUR)) {
        await page.goto(address);
        await expect(page.getByText(text).filter({ visible: true }).first(), address).toBeVisible();
        await clock.advance(35_000, { step: 5000 });
    }

    const pathOf = request => new URL(request.url).pathname;
    const carriesData = request => !request.isPage && (request.body || new URL(request.url).search);
    expect(traffic.filter(({ url }) => new URL(url).origin !== launcher.url)).toEqual([]);
    expect([...traffic, ...agency.requests].filter(request => HOME_DIGITS.test(JSON.stringify(request)))).toEqual([]);
    // Only saved stops are ever sent, and only to the user's own folder.
    expect(new Set(traffic.filter(carriesData).map(request => pathOf(request).split('/')[1]))).toEqual(
        new Set(['sync']),
    );
    expect(new Set(agency.requests.map(({ url }) => url.slice(1)))).toEqual(new Set(names));
    expect(await page.context().cookies()).toEqual([]);
});
