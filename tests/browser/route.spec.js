import { selectionToParams } from '../../lib/stops/selection.js';
import { CENTRAL_STATION, MARKET_SQUARE } from '../support/demoTown.js';
import { expect, expectAccessible, test } from './fixtures.js';

const address = (path, selection) => `${path}?${new URLSearchParams(selectionToParams(selection))}`;
const FULL_ROUTE = address('/route', MARKET_SQUARE);
const lineMap = lineId => address('/line', { ...MARKET_SQUARE, lineIds: [lineId] });

const button = (page, name) => page.getByRole('button', { name, exact: true });
const press = (page, name) => button(page, name).click();

async function middleOf(locator) {
    const { x, y, width, height } = await locator.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
}

/** Pixels from the middle of `frame` down to the middle of `item`. */
const depthIn = async (frame, item) => Math.round((await middleOf(item)).y - (await middleOf(frame)).y);

const expectCentred = (frame, item) => expect.poll(async () => Math.abs(await depthIn(frame, item))).toBeLessThan(24);

async function drag(page, locator, dx, dy) {
    const { x, y } = await middleOf(locator);
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x + dx, y + dy, { steps: 10 });
    await page.mouse.up();
}

const liveBus = page => page.getByRole('img', { name: /reported position/ }).first();

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('acceptance 10: next-bus steps through the buses, and "My stop" returns to the stop', async ({ page, clock }) => {
    await page.goto(FULL_ROUTE);
    await liveBus(page).waitFor();
    await clock.pause();

    const [schematic, caption] = [page.getByTestId('schematic'), page.getByTestId('route-focus')];
    const total = Number((await caption.innerText()).match(/(\d+) buses on the route/)[1]);
    const visited = new Set();
    expect(total).toBeGreaterThan(3);

    for (let place = 1; place <= total; place++) {
        await press(page, 'Next bus');
        await expect(caption).toContainText(`Bus ${place} of ${total}`);
        await expect(page.getByTestId('focused-bus')).toBeInViewport({ ratio: 0.9 });
        visited.add((await caption.innerText()).replace(/Bus \d+ of/, ''));
    }
    expect(visited.size).toBe(total);

    await press(page, 'Next bus');
    await expect(caption).toContainText(`Bus 1 of ${total}`);
    await press(page, 'Previous bus');
    await expect(caption).toContainText(`Bus ${total} of ${total}`);

    await press(page, 'My stop');
    await expect(caption).toContainText('Your stop');
    await expect(page.getByTestId('focused-bus')).toHaveCount(0);
    await expectCentred(schematic, page.getByTestId('home-stop'));
});

test('the schematic merges shared stops, and a stop opens its card', async ({ page }) => {
    await page.goto(FULL_ROUTE);

    await expect(button(page, 'Market Square, 7, 22, 104, Your stop')).toHaveCount(1);
    await expect(button(page, 'Museum, 22, 104')).toHaveCount(1);
    await expectAccessible(page);

    await press(page, 'Town Hall, 7, 22, 104');
    await expect(page).toHaveURL(/\/stop\?.*stop=town-hall-east/);
    await page.goBack();
    await expectCentred(page.getByTestId('schematic'), page.getByTestId('home-stop'));
});

test('the schematic moves by drag, wheel and keys, and a drag opens no stop', async ({ page }) => {
    await page.goto(FULL_ROUTE);
    const [schematic, home] = [page.getByTestId('schematic'), page.getByTestId('home-stop')];
    const depth = () => depthIn(schematic, home);

    await home.hover();
    await page.mouse.wheel(0, 120);
    await expect.poll(depth).toBe(-120);
    await schematic.press('ArrowUp');
    await expect.poll(depth).toBe(-20);

    await drag(page, home, 0, 60);
    await expect(page).toHaveURL(/\/route/);
    await expect.poll(async () => (await home.count()) === 0 || (await depth()) > 20).toBe(true);

    await press(page, 'My stop');
    await expect.poll(depth).toBe(0);
});

test('Tab walks the schematic to the end of the line', async ({ page }) => {
    await page.goto(address('/route', { ...MARKET_SQUARE, lineIds: ['7'] }));
    await page.getByTestId('home-stop').focus();

    for (const stop of [
        'Town Hall',
        'Wren Bridge',
        'Sailmakers Yard',
        'Fish Market',
        'Custom House',
        'Lifeboat Station',
        'Harbour',
    ]) {
        await page.keyboard.press('Tab');
        await expect(button(page, `${stop}, 7`)).toBeFocused();
        await expect(button(page, `${stop}, 7`)).toBeInViewport({ ratio: 0.4 });
    }
});

test('two fingers zoom the schematic', async ({ newProfile }) => {
    const page = await newProfile({ hasTouch: true, viewport: { width: 360, height: 740 } });
    await page.goto(FULL_ROUTE);
    const home = page.getByTestId('home-stop');
    const { x, y } = await middleOf(home);
    const { height } = await home.boundingBox();
    const session = await page.context().newCDPSession(page);
    const touch = (type, spread) =>
        session.send('Input.dispatchTouchEvent', {
            type,
            touchPoints: spread ? [-1, 1].map((side, id) => ({ id, x, y: y + side * spread })) : [],
        });

    await touch('touchStart', 140);
    for (let spread = 130; spread >= 50; spread -= 10) await touch('touchMove', spread);
    await touch('touchEnd');

    await expect.poll(async () => (await home.boundingBox()).height).toBeLessThan(height * 0.7);
    await expect(page).toHaveURL(/\/route/);
});

test('the Map toggle keeps the bus in focus', async ({ page }) => {
    await page.goto(FULL_ROUTE);
    await liveBus(page).waitFor();
    await press(page, 'Next bus');
    const name = await page.getByTestId('focused-bus').getAttribute('aria-label');

    await press(page, 'Map');

    await expect(button(page, 'Map')).toHaveAttribute('aria-pressed', 'true');
    await expect(page.getByTestId('map').getByTestId('focused-bus')).toHaveAccessibleName(name);
    await expectCentred(page.getByTestId('map'), page.getByTestId('focused-bus'));
});

test('a loop, and a line that calls both ways, are drawn', async ({ page }) => {
    await page.goto(address('/route', CENTRAL_STATION));

    await expect(button(page, 'Central Station, 7, C, Your stop')).toBeVisible();
});

test('Line Map fades past the stop, and its stops open their cards', async ({ page }) => {
    await page.goto(lineMap('7'));
    await expect(page.getByRole('heading', { name: 'Line 7' })).toBeVisible();

    const map = page.getByTestId('map');
    await expect(map.getByText(/Highfield|Northfield|Orchard Park/).first()).toBeVisible();
    const opacities = await map
        .locator('path[stroke-opacity]')
        .evaluateAll(paths => paths.map(path => Number(path.getAttribute('stroke-opacity'))));
    expect(opacities).toEqual([0.53, 0.6, 0.68, 1]);
    await expectAccessible(page);

    const { x, y } = await middleOf(button(page, 'Market Square'));
    await page.mouse.click(x - 12, y - 14);
    await expect(page).toHaveURL(/\/stop\?.*stop=market-square-east/);
});

test('the map zooms by wheel and buttons, and its stops open by keyboard', async ({ page }) => {
    await page.setViewportSize({ width: 600, height: 1100 });
    await page.goto(lineMap('7'));
    await press(page, 'My stop');
    const gap = async () =>
        (await middleOf(button(page, 'Town Hall'))).x - (await middleOf(button(page, 'Market Square'))).x;
    const before = await gap();

    await press(page, 'Zoom out');
    await expect.poll(gap).toBeCloseTo(before / 1.75, 0);
    await page.getByTestId('map').hover();
    await page.mouse.wheel(0, -240);
    await expect.poll(gap).toBeCloseTo((before / 1.75) * 2, 0);

    await button(page, 'Town Hall').press('Enter');
    await expect(page).toHaveURL(/stop=town-hall-east/);
});

test('buses move, and one placed by time is marked as an estimate', async ({ page, clock }) => {
    await page.goto(lineMap('104'));
    const bus = page.getByTestId('bus').first();
    await expect(bus).toHaveAccessibleName('Line 104 to North Hospital, estimated position');
    const before = await middleOf(bus);

    await clock.advance(60_000, { step: 5000 });

    await expect.poll(() => middleOf(bus)).not.toEqual(before);
});

test('stale data is flagged as on the board, and the buses stay', async ({ page, clock, launcher }) => {
    await page.goto(FULL_ROUTE);
    await liveBus(page).waitFor();

    launcher.setFault('error');
    await clock.advance(100_000, { step: 5000 });

    await expect(page.getByTestId('data-banner')).toBeVisible();
    await expect(page.getByRole('img', { name: /estimated position/ }).first()).toBeAttached();
});

for (const path of ['/route?region=demo&stop=nowhere&lines=7', lineMap('15'), '/line?region=demo']) {
    test(`${path} says that there is no route, and leads to Find Stop`, async ({ page }) => {
        await page.goto(path);

        await expect(page.getByText('No route to show')).toBeVisible();
        await press(page, 'Find Stop');
        await expect(page).toHaveURL(/\/find/);
    });
}

test('a region’s basemap loads only when its map opens, and the streets show without it', async ({ page }) => {
    const asked = [];
    await page.route(/basemap\/.*\.zip/, route => {
        asked.push(route.request().url());
        return route.abort();
    });
    await page.goto(FULL_ROUTE);
    await liveBus(page).waitFor();
    expect(asked).toEqual([]);

    await press(page, 'Map');

    await expect.poll(() => asked).toEqual([expect.stringContaining('demo')]);
    await expect(button(page, 'Market Square')).toBeVisible();
    await expect(page.getByTestId('map').locator('path').first()).toHaveAttribute('d', /^M/);
});

test('a map full of stops passes the accessibility check', async ({ page }) => {
    await page.goto('/find?region=demo');
    await page.getByTestId('map').getByRole('button').first().waitFor();

    for (const key of ['ArrowLeft', 'ArrowUp', '+']) {
        await page.getByTestId('map').press(key);
        await expectAccessible(page);
    }
});
