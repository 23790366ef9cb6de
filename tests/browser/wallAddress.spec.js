import { DAY, MINUTE } from '../../lib/time.js';
import { MARKET_SQUARE } from '../support/demoTown.js';
import { STOP_TIMES, callsOf, TRIPS, zipOf } from '../support/feeds.js';
import { expect, expectAccessible, seedStops, test } from './fixtures.js';
import { button } from './support/stops.js';
import { openWall, WALL } from './support/wall.js';

test.use({ viewport: { width: 1280, height: 800 } });

const content = page => page.getByTestId('wall-content');
const rows = page => content(page).getByTestId('line-row');
const storedWall = page => page.evaluate(() => localStorage.getItem('bus-board/wall'));

test('an address takes a code, a name and any case', async ({ page }) => {
    await page.goto('/Wall/?region=demo&stop=4021&lines=7,c&name=Front+door');

    await expect(rows(page)).toHaveCount(2);
    await expect(content(page).getByRole('heading')).toHaveText('Front door');
});

test('a near miss says so, and offers the wall', async ({ page }) => {
    await page.goto(WALL.replace('/wall', '/wal'));
    await expect(page.getByText('Nothing is at “/wal”')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Open the wall board').click();

    await expect(rows(page)).toHaveCount(3);
});

for (const [when, schedule] of Object.entries({ lit: '', paused: '&start=20:00&end=21:00' })) {
    test(`a bad parameter is named while the wall is ${when}`, async ({ page }) => {
        const addresses = [
            [`${WALL}&dimEnd=7am`, '“dimEnd” parameter'],
            [`${WALL}&days=1&days=2`, '“days” parameter'],
            ['/wall?region=atlantis&stop=1&lines=7', '“region” parameter'],
            ['/wall?region=demo&stop=nowhere&lines=7', '“stop” parameter'],
            ['/wall?region=demo&stop=4021&lines=99', '“lines” parameter'],
            ['/wall?region=demo&stop=4021&lines=7,99', '“99”'],
            [`${WALL}&directions=7:1`, '7:0 (towards Harbour)'],
        ];

        for (const [address, words] of addresses) {
            await page.goto(address + schedule);
            await expect(page.getByRole('main')).toContainText(words);
        }
        await expectAccessible(page);
    });
}

test('a wall finds its stop again when the agency renumbers, also after a reload, and the settings offer the new ids', async ({
    page,
    launcher,
    clock,
}) => {
    const edition = (ids, route, start) =>
        zipOf({
            stops: [
                'stop_id,stop_name,stop_lat,stop_lon',
                ...['Ash', 'Birch', 'Cedar', 'Dock', 'Elm'].map((name, i) => `${ids[i]},${name},40,-73.0${4 - i}`),
            ],
            routes: ['route_id,route_short_name,route_type', `${route},7,3`],
            trips: [TRIPS, `${route},daily,t,,0,`],
            stop_times: [STOP_TIMES, ...callsOf('t', start, ids)],
        });
    const agency = await launcher.addRegion({ static: edition('ABCDE', 'R', '09:00') });
    await seedStops(page, [
        {
            regionId: 'testville',
            stopKey: 'C',
            name: 'Cedar',
            lat: 40,
            lon: -73.02,
            lineIds: ['R'],
            lineNames: { R: '7' },
        },
    ]);
    await page.goto('/wall?region=testville&stop=C&lines=R');
    await expect(page.getByTestId('next-time')).toHaveText('09:10');
    await expect(page.getByTestId('wall-clock')).toHaveText(/^04:0\d\sNew York$/);

    agency.feeds.static = edition('CVWXY', 'Q', '10:00');
    await clock.jumpTo(clock.now() + 8 * DAY);
    await clock.advance(MINUTE, { step: 10_000 });
    await expect(page.getByTestId('next-time')).toHaveText('10:10');
    await page.reload();
    await expect(page.getByTestId('next-time')).toHaveText('10:10');
    await expect(content(page).getByRole('heading')).toHaveText('Cedar');

    await page.goto('/wall-settings');
    await expect(page.getByTestId('wall-address')).toContainText('stop=W&lines=7');
});

test('a download that was cancelled starts again with the wall', async ({ page, launcher }) => {
    launcher.setFault('timeout', ['static']);
    await seedStops(page, [MARKET_SQUARE]);
    await page.goto('/');
    await button(page, 'Cancel').click();
    launcher.setFault('none');
    await button(page, 'Wall mode').click();
    await button(page, 'Start wall mode').click();

    await expect(rows(page)).toHaveCount(3);
});

test('opening and leaving an address in another tab leaves the settings, and the wall that they restart, alone', async ({
    page,
    context,
}) => {
    await seedStops(context, [{ ...MARKET_SQUARE, customName: 'Home' }]);
    await page.goto('/wall-settings');
    await button(page, 'Start wall mode').click();
    await expect(rows(page)).toHaveCount(3);
    const before = await storedWall(page);

    const other = await context.newPage();
    await openWall(other, '&end=23:00');
    await other.keyboard.press('Escape');
    await expect(content(other)).toHaveCount(0);
    expect(await storedWall(other)).toBe(before);

    await page.goto('/');
    await expect(content(page).getByRole('heading')).toHaveText('Home');
});

test('an address asks the browser to keep its data, and is where an app installed from it starts', async ({
    page,
    context,
}) => {
    await page.addInitScript(() => (navigator.storage.persist = async () => (window.askedToKeep = true)));
    await openWall(page);
    const { errors, data } = await (await context.newCDPSession(page)).send('Page.getAppManifest');

    expect([errors, JSON.parse(data).start_url]).toEqual([[], page.url()]);
    expect(await page.evaluate(() => window.askedToKeep)).toBe(true);
    await page.goto('/');
    await expect(button(page, 'Add your first stop')).toBeVisible();
});

test('an installed app reopens on its wall, which a mistyped address does not replace', async ({ page }) => {
    await page.addInitScript(() => {
        const ask = matchMedia;
        window.matchMedia = query => ask(query.includes('standalone') ? 'all' : query);
    });
    await openWall(page, '&name=Hall');
    await page.goto('/wall?region=demo&stop=nowhere&lines=7');
    await expect(content(page)).toContainText('“stop” parameter');

    await page.goto('/');
    await expect(content(page).getByRole('heading')).toHaveText('Hall');
    await page.keyboard.press('Escape');
    await expect(button(page, 'Add your first stop')).toBeVisible();
    await page.goto('/');
    await expect(button(page, 'Add your first stop')).toBeVisible();
});
