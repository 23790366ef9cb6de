import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from '../fixtures.js';

const feed = name => path.resolve('../shared/feeds/halifax', name);
const capture = JSON.parse(readFileSync(feed('case.json'), 'utf8'));
const minutesTo = time => (Date.parse(time) - Date.parse(capture.at)) / 60000;

test.use({ startAt: capture.at });

test("a stop saved in Halifax shows the agency's own prediction", async ({ page, launcher, clock }) => {
    // The first bus of its line, live, off its timetable, and far enough off that it stays first while the test runs.
    const arrival = capture.expect.find(
        ({ stopId, lineId, kind, estimatedAt, scheduledAt }, i, all) =>
            all.findIndex(other => other.stopId === stopId && other.lineId === lineId) === i &&
            kind === 'live' &&
            minutesTo(estimatedAt) - minutesTo(scheduledAt) > 2 &&
            minutesTo(estimatedAt) > 10 &&
            minutesTo(estimatedAt) < 50,
    );
    const feeds = { static: feed('gtfs.zip'), 'trip-updates': feed('trip-updates.pb') };
    await launcher.addRegion(feeds, { id: 'halifax', name: 'Halifax', bbox: [-63.87, 44.56, -63.27, 44.9] });

    await page.goto(`/stop?region=halifax&stop=${arrival.stopId}`);
    await page.getByRole('button', { name: 'Set up this stop' }).click();
    await expect(page.getByRole('checkbox').first()).toBeVisible();
    for (const box of await page.getByRole('checkbox').all()) await box.setChecked(false);
    await page
        .getByRole('checkbox')
        .filter({ has: page.getByText(arrival.lineId, { exact: true }) })
        .setChecked(true);
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByTestId('line-row')).toContainText('LIVE');

    await clock.pause();
    await clock.advance(10000);
    const minutes = Math.floor((Date.parse(arrival.estimatedAt) - clock.now()) / 60000);
    await expect(page.getByTestId('next-time')).toHaveText(String(minutes));
});
