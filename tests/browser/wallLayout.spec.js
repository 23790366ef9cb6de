import { MINUTE } from '../../lib/time.js';
import { DAILY_CALENDAR, gtfsTime, zipOfTables } from '../support/zipOfTables.js';
import { expect, test } from './fixtures.js';
import { findLayoutFaults, grantWakeLocks } from './support/wall.js';

const SCREENS = [
    [360, 640],
    [640, 360],
    [800, 1280],
    [1024, 768],
    [1280, 800],
    [1920, 1080],
    [3840, 2160],
];
const LONG = 'Dartmouth Crossing via Highfield Terminal and Burnside North';

// From 08:10: "Now" then minutes, two clock times, and nothing within 12 hours.
const TRIPS = [
    ['long', 490, LONG],
    ['long', 520, 'Mumford Terminal via Spring Garden Road'],
    ['jp', 560, '山梨県立中央病院・敷島営業所経由昇仙峡滝上'],
    ['jp', 620, '甲府駅バスターミナル'],
    ['night', 1400, 'WOODSIDE FERRY WHARF'],
];

const awkwardFeed = zipOfTables({
    agency: ['agency_name,agency_timezone', 'Test,UTC'],
    calendar: DAILY_CALENDAR,
    routes: [
        'route_id,route_short_name,route_long_name,route_type',
        'long,,Airport Express Shuttle,3',
        'jp,甲府駅～昇仙峡,,3',
        'night,N1,,3',
    ],
    stops: [
        'stop_id,stop_name,stop_lat,stop_lon',
        'here,Barrington St After Duke St (Scotia Square) Bay 1,50.5,10.5',
        'end,End,50.6,10.5',
    ],
    trips: [
        'route_id,service_id,trip_id,trip_headsign',
        ...TRIPS.map(([line, , headsign], id) => `${line},daily,${id},${headsign}`),
    ],
    stop_times: [
        'trip_id,arrival_time,departure_time,stop_id,stop_sequence',
        ...TRIPS.flatMap(([, start], id) =>
            ['here', 'end'].map(
                (stop, place) => `${id},${gtfsTime(start + place)},${gtfsTime(start + place)},${stop},${place}`,
            ),
        ),
    ],
});

async function expectEveryScreenToFit(page, lineCount) {
    await expect(page.getByTestId('line-row')).toHaveCount(lineCount);

    for (const [width, height] of SCREENS) {
        await page.setViewportSize({ width, height });
        const rows = page.getByTestId('wall-content').getByRole('list');
        await expect.poll(async () => Math.round(((await rows.boundingBox()).width / width) * 10)).toBe(9);
        await expect
            .poll(() => page.evaluate(findLayoutFaults), `${lineCount} lines at ${width}x${height}`)
            .toEqual([]);

        if (lineCount === 3 && width === 1280) {
            const sizes = await page
                .getByTestId('next-time')
                .evaluateAll(all => all.map(each => parseFloat(getComputedStyle(each).fontSize)));
            expect(Math.min(...sizes)).toBeGreaterThanOrEqual(160);
        }
    }
}

test('one, two and three lines fill every screen', async ({ page }) => {
    await grantWakeLocks(page);
    for (const lines of [['7'], ['7', '22'], ['7', '22', '104']]) {
        await page.goto(`/wall?region=demo&stop=market-square-east&lines=${lines}`);
        await expectEveryScreenToFit(page, lines.length);
    }
});

for (const locale of ['en-GB', 'es-ES']) {
    test.describe(`in ${locale}`, () => {
        test.use({ locale });

        test('long names, Japanese, clock times, a banner and a warning cut nothing and cover nothing', async ({
            page,
            launcher,
            clock,
        }) => {
            await launcher.addRegion({
                static: awkwardFeed,
                'trip-updates': (_, response) => response.writeHead(500).end(),
            });
            await grantWakeLocks(page);
            await page.addInitScript(() => (window.wakeLocks.refuse = true));

            for (const lines of [['long', 'jp', 'night'], ['long', 'jp'], ['long'], ['night']]) {
                await page.goto(`/wall?region=testville&stop=here&lines=${lines}`);
                await expect(page.getByTestId('data-banner')).toBeVisible();
                if (lines.length === 3) await clock.advance(9 * MINUTE, { step: MINUTE });
                await expectEveryScreenToFit(page, lines.length);
            }
        });
    });
}
