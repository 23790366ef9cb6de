/** What the board tells a rider to do, on the phone and the wall, in both languages. */
import { demoStop, MARKET_SQUARE } from '../support/demoTown.js';
import { alert, at, callsOf, feedOf, late, skips, STOP_TIMES, TOWN, TRIPS, update, zipOf } from '../support/feeds.js';
import { expect, expectAccessible, seedStops, test } from './fixtures.js';
import { button, storedStops } from './support/stops.js';
import { findLayoutFaults } from './support/wall.js';

const RUNS = ['R', 'S', 'T'].flatMap((route, line) =>
    [0, 1, 2, 3, 4, 5].map(n => ({
        route,
        id: `${route}${n}`,
        start: `${8 + Math.floor(n / 3)}:${(n % 3) * 20 + line}`,
    })),
);
const ZIP = zipOf({
    stops: [
        'stop_id,stop_name,stop_lat,stop_lon,stop_code',
        ...TOWN.stops.slice(1).map(row => row.replace(/^C,Cedar(.*)/, 'C,CEDAR ST AT MILL RD (8214)$1,8214')),
    ],
    routes: [
        'route_id,route_short_name,route_type,route_color',
        'R,7,3,0000FF',
        'S,8,3,0000FF',
        'T,Harbour Connector Route,3,0000FF',
    ],
    trips: [TRIPS, ...RUNS.map(({ route, id }) => `${route},daily,${id},ELM TERMINAL VIA IWK HEALTH CENTRE,0,`)],
    stop_times: [STOP_TIMES, ...RUNS.flatMap(({ id, start }) => callsOf(id, start))],
});
const CEDAR = {
    regionId: 'town',
    stopKey: 'C',
    name: 'CEDAR ST AT MILL RD (8214)',
    code: '8214',
    lat: 40,
    lon: -73.02,
    lineIds: ['R', 'S', 'T'],
};
const WALL = '/wall?region=town&stop=C&lines=R,S,T';
const LIVE = [
    update('R0', [late('A', 0)]),
    update('R1', [late('A', 0)]),
    ...['S0', 'S1'].map(id => update(id, [late('A', 0), skips('B'), skips('C')])),
];
const ALERTS = [
    alert({ en: 'Works <b>ahead</b>', es: 'Obras <b>cerca</b>' }, { stopId: 'C' }),
    alert('Fares', { routeId: 'R' }),
];

const WORDS = {
    'en-US': {
        closed: 'Not stopping here, Nearest: Dock, 850 m; Timetable: 8:51 AM',
        works: 'Works <b>ahead</b>',
        alerts: '2 alerts',
        dismiss: 'Dismiss',
        close: 'Close',
        leaveNow: 'Leave now for the 7',
        mark: 'by the timetable',
        missed: 'too soon to reach',
        last: 'Last bus',
        clock: /^8:0\d\sAM$/,
        walk: 'Walk time in minutes (optional)',
        home: 'Home',
        save: 'Save',
        ways: ['to Harbour', 'to Millbrook'],
        gone: 'No longer stops here',
        lines: 'Choose Lines',
    },
    'es-ES': {
        closed: 'No para aquí, La más cercana: Dock, a 850 m; Horario: 08:51',
        works: 'Obras <b>cerca</b>',
        alerts: '2 avisos',
        dismiss: 'Descartar',
        close: 'Cerrar',
        leaveNow: 'Sal ahora para el 7',
        mark: 'según el horario',
        missed: 'no da tiempo a llegar',
        last: 'Último bus',
        clock: /^08:0\d$/,
        walk: 'Minutos a pie (opcional)',
        home: 'Casa',
        save: 'Guardar',
        ways: ['a Harbour', 'a Millbrook'],
        gone: 'Ya no para aquí',
        lines: 'Elegir líneas',
    },
};

const rows = page => page.getByTestId('line-row');
const sentence = (page, index) => rows(page).nth(index).getByRole('img').first();

test.use({
    startAt: new Date(at('07:55')).toISOString(),
    timezoneId: 'America/New_York',
    viewport: { width: 390, height: 844 },
});

async function addTown({ launcher, clock }) {
    const town = { updates: LIVE, alerts: ALERTS };
    const serve = part => (_, response) => response.end(feedOf(town[part], Math.floor(clock.now() / 1000)));
    await launcher.addRegion(
        { static: ZIP, 'trip-updates': serve('updates'), alerts: serve('alerts') },
        { id: 'town', bbox: [-73.1, 39.9, -72.9, 40.1] },
    );
    return town;
}

/** Stops the clock at five seconds past eight, once the board has its live data. */
async function stopAtEight(page, clock) {
    await expect(rows(page)).toHaveCount(3);
    await clock.pause();
    await clock.advance(at('08:00:05') - clock.now(), { step: 10_000 });
}

for (const [locale, words] of Object.entries(WORDS)) {
    test.describe(locale, () => {
        test.use({ locale });

        test('three rows with tidy names, a closed stop, a banner, an alert and when to leave all fit', async ({
            page,
            context,
            launcher,
            clock,
        }) => {
            const town = await addTown({ launcher, clock });
            await seedStops(page, [{ ...CEDAR, walkMinutes: 15 }]);
            await page.goto('/');
            await stopAtEight(page, clock);
            await expect(sentence(page, 1)).toHaveAccessibleName(
                new RegExp(`Elm Terminal via IWK Health Centre: ${words.closed}`),
            );
            await expect(rows(page).nth(1).getByTestId('next-time')).toHaveCount(0);
            await expect(sentence(page, 0)).toHaveAccessibleName(new RegExp(`${words.missed}.*14.*${words.alerts}`));
            await expect(page.getByTestId('leave')).toContainText('14 min');
            await expect(page.getByRole('heading', { level: 1 })).toHaveText('Cedar St at Mill Rd');
            await expect(page.getByText('8214')).toHaveCount(1);
            await expect(rows(page).last().getByText('via IWK Health Centre · Harbour Connector Route')).toBeVisible();
            const heights = () => rows(page).evaluateAll(all => all.map(row => row.offsetHeight));
            const before = await heights();

            town.updates = [...LIVE, update({ tripId: 'T0', scheduleRelationship: 'CANCELED' })];
            await clock.advance(31_000);
            await expect(rows(page).last()).toContainText(/8:12.* cancel/);
            await context.setOffline(true);
            await expect(page.getByTestId('data-banner')).toBeInViewport({ ratio: 1 });
            for (const part of [rows(page).last(), page.getByTestId('alert-line'), page.getByTestId('leave')])
                await expect(part).toBeInViewport({ ratio: 1 });
            expect(new Set([...before, ...(await heights())].map(height => Math.round(height / 4))).size).toBe(1);
            await clock.resume();
            await expectAccessible(page);

            await page.setViewportSize({ width: 320, height: 568 });
            await rows(page).last().scrollIntoViewIfNeeded();
            await expect(page.getByTestId('data-banner')).toBeInViewport({ ratio: 1 });
        });

        test('an alert opens as text, and stays dismissed until its text changes', async ({
            page,
            launcher,
            clock,
        }) => {
            const town = await addTown({ launcher, clock });
            await seedStops(page, [CEDAR]);
            await page.goto('/');
            const line = page.getByTestId('alert-line');
            await expect(line).toContainText(`${words.works}+1`);
            await line.click();
            await button(page.getByTestId('alert').first(), words.dismiss).click();
            await button(page, words.close).click();
            await page.reload();
            await expect(line).toHaveAccessibleName('Fares');

            town.alerts = [alert('Works extended', { stopId: 'C' })];
            await clock.advance(301_000, { step: 10_000 });
            await expect(line).toContainText('Works extended');
        });

        test('the wall says the same, and turns through the alerts', async ({ page, launcher, clock }) => {
            await addTown({ launcher, clock });
            await page.setViewportSize({ width: 1280, height: 800 });
            await page.goto(`${WALL}&walk=9`);
            await stopAtEight(page, clock);
            await expect(page.getByTestId('leave')).toContainText(words.leaveNow);
            await expect(rows(page).nth(1)).toHaveAccessibleName(new RegExp(words.closed));
            await expect(page.getByTestId('wall-clock')).toHaveText(words.clock);
            expect(await page.evaluate(findLayoutFaults)).toEqual([]);

            const first = (await page.getByTestId('alert-line').textContent()).includes(words.works);
            await clock.advance(15_000);
            await expect(page.getByTestId('alert-line')).toContainText(first ? 'Fares' : words.works);
            await page.getByTestId('alert-line').click();
            await expect(page.getByTestId('alert')).toHaveCount(2);
            await page.keyboard.press('Escape');
            await expect(page.getByTestId('alert')).toHaveCount(0);
            await clock.advance(50_000, { step: 5000 });
            await expect(page.getByTestId('leave')).toContainText(words.mark);
        });

        test('a line keeps its own colour on its map, which lists five buses and marks the last', async ({
            page,
            launcher,
            clock,
        }) => {
            await addTown({ launcher, clock });
            await seedStops(page, [{ ...CEDAR, lineIds: ['T', 'S', 'R'] }]);
            await clock.jumpTo(at('08:21'));
            await page.goto('/');
            const fill = badge => badge.evaluate(text => getComputedStyle(text.parentElement).backgroundColor);
            const colors = await Promise.all(
                ['7', '8'].map(name => fill(rows(page).getByText(name, { exact: true }).first())),
            );
            expect(new Set([...colors, 'rgb(0, 0, 255)']).size).toBe(3);

            await rows(page).last().click();
            await expect(page.getByTestId('departure')).toHaveCount(5);
            await expect(page.getByTestId('departure').last()).toContainText(words.last);
            await expect(page.getByTestId('departure').last()).toHaveAccessibleName(new RegExp(words.last, 'i'));
            await page.getByTestId('bus').first().waitFor();
            await page.getByRole('button', { name: /^(Next bus|Autobús siguiente)/ }).click();
            expect(await fill(page.getByTestId('route-focus').getByText('7', { exact: true }))).toBe(colors[0]);
        });

        test('Choose Lines starts ticked, and takes a name and a walk time', async ({ page, launcher, clock }) => {
            await addTown({ launcher, clock });
            await page.goto('/lines?region=town&stop=C');
            await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(3);
            await button(page, words.home).click();
            await page.getByLabel(words.walk).fill('6.5');
            await button(page, words.save).click();
            await expect(page.getByLabel(words.walk)).toHaveAttribute('aria-invalid', 'true');
            await page.getByLabel(words.walk).fill('6');
            await button(page, words.save).click();

            await stopAtEight(page, clock);
            await expect(page.getByTestId('leave')).toContainText('3 min');
            expect(await storedStops(page)).toMatchObject([{ customName: words.home, walkMinutes: 6 }]);
        });

        test('both sides of a street get their own chips, a chosen stop opens at the top, and a line that left opens Choose Lines', async ({
            page,
        }) => {
            await page.setViewportSize({ width: 360, height: 560 });
            await seedStops(page, [MARKET_SQUARE, demoStop('market-square-west', ['7', '22', '15'])]);
            await page.goto('/');
            await expect(page.getByTestId('stop-chip')).toHaveText(words.ways.map(way => `Market Square${way}`));
            await rows(page).last().scrollIntoViewIfNeeded();
            await page.getByTestId('stop-chip').last().click();
            await expect(rows(page).first()).toBeInViewport({ ratio: 1 });

            await rows(page).filter({ hasText: words.gone }).click();
            await expect(page.getByRole('heading', { name: words.lines })).toBeVisible();
        });
    });
}
