import { MINUTE, SECOND } from '../../lib/time.js';
import { demoCalls, FISH_MARKET, MARKET_SQUARE } from '../support/demoTown.js';
import { expect, expectAccessible, seedStops, test } from './fixtures.js';
import { expectWakeLocks, grantWakeLocks, liveTags, openWall, recordDataRequests, WALL } from './support/wall.js';

test.use({ viewport: { width: 1280, height: 800 } });
test.beforeEach(({ page }) => grantWakeLocks(page));

const exitControl = page => page.getByRole('button', { name: 'Exit wall mode' });
const content = page => page.getByTestId('wall-content');
const banner = page => content(page).getByTestId('data-banner');

/** The share of its light that the overlay takes, once a fade has had time to end. */
async function expectDimming(page, share) {
    const read = () =>
        page.evaluate(() => Number(document.querySelector('[data-testid=dim-overlay]')?.style.opacity ?? 0));
    await expect.poll(async () => 1 - (1 - (await read())) ** 2.2).toBeCloseTo(share);
}

async function expectTrueMinutes(page, clock) {
    await clock.pause();
    const [next] = demoCalls(MARKET_SQUARE.stopKey, '7', clock.now() - 30 * SECOND).filter(call => !call.cancelled);
    const minutes = Math.floor((next.at - clock.now()) / MINUTE);
    await expect(content(page).getByTestId('next-time').first()).toHaveText(minutes > 0 ? String(minutes) : 'Now');
}

test('an address opens a labelled, accessible board with no taps', async ({ page, clock }) => {
    await openWall(page, '&enabled=false');

    await expect(content(page).getByRole('heading', { name: 'Market Square' })).toBeVisible();
    await expect(content(page).getByText('Demo', { exact: true })).toBeVisible();
    await expect(page.getByTestId('wall-clock')).toHaveText(/^08:0\d$/);
    await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(0, 0, 0)');
    await expect(content(page)).toHaveCSS('cursor', 'none');
    await expectWakeLocks(page, 1);
    await expectAccessible(page);
    await expectTrueMinutes(page, clock);
});

test('acceptance 6: after the network is restored, the data refreshes within 60 s with no taps', async ({
    page,
    context,
    clock,
}) => {
    await openWall(page);
    await context.setOffline(true);
    await clock.advance(5 * MINUTE, { step: 5 * SECOND });
    await expect(banner(page)).toBeVisible();
    await expect(content(page).getByTestId('next-time')).toHaveCount(3);

    await context.setOffline(false);
    // The clock stands still, so no retry can come due: only the regain itself can have caused this.
    await clock.pause();
    await expect(banner(page)).toBeHidden();
    await expectTrueMinutes(page, clock);
});

for (const fault of ['error', 'timeout', 'freeze']) {
    test(`the board recovers within 60 s from a feed's ${fault}, which the network never reports`, async ({
        page,
        clock,
        launcher,
    }) => {
        await openWall(page);
        await clock.pause();
        launcher.setFault(fault);
        await clock.advance(4 * MINUTE, { step: 5 * SECOND });
        await expect(banner(page)).toBeVisible();

        launcher.setFault('none');
        await clock.advance(MINUTE);
        await expect(banner(page)).toBeHidden();
    });
}

test('a first timetable that fails to download is tried again with no taps', async ({ page, clock, launcher }) => {
    launcher.setFault('error', ['static']);
    await page.goto(WALL);
    await expect(content(page).getByRole('status')).toContainText(/500.*tries again by itself/);
    await expect(page.getByRole('button')).toHaveCount(0);

    launcher.setFault('none');
    await clock.advance(MINUTE);
    await expect(page.getByTestId('line-row')).toHaveCount(3);
});

test.describe('around the end of the schedule', () => {
    test.use({ startAt: '2026-03-10T08:50:00Z' });

    test('acceptance 7: at 09:00 the screen is paused black and the keep-awake is released', async ({
        page,
        clock,
    }) => {
        await openWall(page, '&start=07:00&end=09:00');
        await clock.pause();
        await clock.jumpTo('2026-03-10T08:59:58Z');
        await expect(page.getByTestId('line-row')).toHaveCount(3);
        await expectWakeLocks(page, 1);

        await clock.advance(2 * SECOND);
        await expect(page.getByRole('main')).toHaveText('Wall mode paused until 07:00');
        await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(0, 0, 0)');
        await expectWakeLocks(page, 0);
        await clock.resume();
        await expectAccessible(page);
    });

    test('a pause fetches nothing, moves its notice, and ends with fresh data', async ({ page, clock }) => {
        await openWall(page, '&start=07:00&end=09:00&days=2,4');
        await clock.jumpTo('2026-03-10T09:00:30Z');
        const notice = page.getByText('Wall mode paused until 07:00 on Thursday');
        const before = await notice.boundingBox();
        const requests = recordDataRequests(page);

        await clock.advance(10 * MINUTE, { step: MINUTE });
        const after = await notice.boundingBox();
        expect(Math.hypot(after.x - before.x, after.y - before.y)).toBeGreaterThan(200);
        await clock.advance(120 * MINUTE, { step: 10 * MINUTE });
        expect(requests).toEqual([]);

        await clock.jumpTo('2026-03-12T07:30:00Z');
        await expect(liveTags(page).first()).toBeVisible();
        await expect(banner(page)).toBeHidden();
        await expectWakeLocks(page, 1);
        await expectTrueMinutes(page, clock);
    });

    test('"Stay on, black, while paused" keeps the lock through a pause', async ({ page }) => {
        await page.goto(`${WALL}&start=10:00&end=11:00&stayOnWhilePaused=true`);

        await expect(page.getByText('Wall mode paused until 10:00')).toBeVisible();
        await expectWakeLocks(page, 1);
    });
});

test.describe('on a device that travels', () => {
    // Playwright's own time zone cannot be changed later.
    test.use({ timezoneId: '' });

    test('the schedule follows the device into another time zone', async ({ page, clock, context }) => {
        const session = await context.newCDPSession(page);
        await session.send('Emulation.setTimezoneOverride', { timezoneId: 'UTC' });
        await openWall(page, '&start=07:00&end=09:00');

        await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Europe/Paris' });
        await clock.advance(MINUTE, { step: 10 * SECOND });
        await expect(page.getByText('Wall mode paused until 07:00')).toBeVisible();
    });
});

test.describe('at night', () => {
    test.use({ startAt: '2026-03-10T21:50:00Z' });

    test('the board dims at 22:00, stays dim across midnight and is bright at 06:00', async ({ page, clock }) => {
        await openWall(page, '&dimLevel=20');
        await expectDimming(page, 0);

        for (const [time, share] of [
            ['10T22:00', 0.8],
            ['11T00:01', 0.8],
            ['11T05:50', 0.8],
            ['11T06:00', 0],
        ]) {
            await clock.jumpTo(`2026-03-${time}:00Z`);
            await expect(page.getByTestId('wall-clock')).toContainText(time.slice(3, 7));
            await expectDimming(page, share);
        }
    });

    test('a tap lifts the dim and shows the exit control, for 5 s', async ({ page, clock }) => {
        await openWall(page, '&dimStart=21:00');
        await expectDimming(page, 0.7);
        await clock.pause();

        await content(page).click();
        await expect(exitControl(page)).toBeVisible();
        await clock.advance(4900, { step: 100 });
        await expect(exitControl(page)).toBeVisible();
        await expectDimming(page, 0);

        await clock.advance(100);
        await expect(exitControl(page)).toBeHidden();
        await clock.resume();
        await expectDimming(page, 0.7);
    });
});

test('the content shifts every 10 minutes, by 4 px at most', async ({ page, clock }) => {
    await openWall(page);
    await clock.pause();
    const home = await content(page).boundingBox();
    const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);
    await clock.advance(5 * MINUTE, { step: MINUTE });
    let last = await content(page).boundingBox();
    expect(last).toEqual(home);

    for (let shift = 0; shift < 6; shift++) {
        await clock.advance(10 * MINUTE, { step: MINUTE });
        const place = await content(page).boundingBox();
        expect(distance(place, last)).toBeGreaterThanOrEqual(1);
        expect(Math.max(distance(place, last), distance(place, home))).toBeLessThanOrEqual(4);
        last = place;
    }
});

test('a lost wake lock is taken again, and the board says so while it cannot be', async ({ page, clock }) => {
    const warning = page.getByText('This screen cannot be kept awake');
    await openWall(page);
    await expectWakeLocks(page, 1);

    await page.evaluate(() => window.wakeLocks.revoke());
    await expectWakeLocks(page, 1);
    await expect(warning).toBeHidden();

    await page.evaluate(() => Object.assign(window.wakeLocks, { refuse: true }).revoke());
    await expect(warning).toBeVisible();

    await page.evaluate(() => (window.wakeLocks.refuse = false));
    await clock.advance(30 * SECOND, { step: 10 * SECOND });
    await expectWakeLocks(page, 1);
    await expect(warning).toBeHidden();
});

test('with no wake lock, a video keeps the screen on from the first tap until exit', async ({ page }) => {
    await page.addInitScript(() => {
        delete Navigator.prototype.wakeLock;
        const { play } = HTMLMediaElement.prototype;
        let tapped = false;
        addEventListener('click', () => (tapped = true), true);
        HTMLMediaElement.prototype.play = function () {
            window.video = this;
            return tapped ? play.call(this) : Promise.reject(new DOMException('Tap first', 'NotAllowedError'));
        };
    });
    const isPlaying = () => page.evaluate(() => !window.video.paused);
    await openWall(page);
    await expect(page.getByText('This screen cannot be kept awake')).toBeVisible();

    await content(page).click();
    await expect(page.getByText('This screen cannot be kept awake')).toBeHidden();
    await page.evaluate(() => window.video.pause());
    await expect.poll(isPlaying).toBe(true);

    await page.keyboard.press('Escape');
    await expect.poll(isPlaying).toBe(false);
});

test('an error while drawing takes the board down for only a few seconds', async ({ page, clock }) => {
    await openWall(page);
    await clock.pause();
    await page.evaluate(() => {
        // Only the layout of the wall's text matches with this pattern.
        const { test: matches } = RegExp.prototype;
        window.broken = true;
        // eslint-disable-next-line no-extend-native
        RegExp.prototype.test = function (text) {
            if (window.broken && this.source.includes('mwM')) throw new TypeError('broken on purpose');
            return matches.call(this, text);
        };
    });
    await page.setViewportSize({ width: 1000, height: 700 });
    await expect(page.getByText('Restarting the board')).toBeVisible();
    await expectWakeLocks(page, 1);

    await page.evaluate(() => (window.broken = false));
    await clock.advance(5 * SECOND);
    await expect(page.getByTestId('line-row')).toHaveCount(3);
});

const WAYS_OUT = {
    'the exit control': page =>
        content(page)
            .click()
            .then(() => exitControl(page).click()),
    Escape: page => page.keyboard.press('Escape'),
    "the browser's back button": page => page.goBack(),
};

for (const [way, leave] of Object.entries(WAYS_OUT)) {
    test(`a board started in two taps is left by ${way}`, async ({ page }) => {
        await seedStops(page, [MARKET_SQUARE]);
        await page.goto('/');
        await page.getByRole('button', { name: 'Wall mode' }).click();
        await page.getByRole('button', { name: 'Start wall mode' }).click();
        await expect(content(page).getByTestId('line-row')).toHaveCount(3);
        await expect.poll(() => page.evaluate(() => Boolean(document.fullscreenElement))).toBe(true);

        await leave(page);
        await expect(content(page)).toHaveCount(0);
        await expectWakeLocks(page, 0);
        await expect.poll(() => page.evaluate(() => document.fullscreenElement)).toBeNull();

        await page.goto('/');
        await expect(page.getByRole('button', { name: 'Wall mode' })).toBeVisible();
        await expect(content(page)).toHaveCount(0);
    });
}

test('a board keeps its saved stop, and takes another only when that one is deleted', async ({ page, context }) => {
    await seedStops(context, [FISH_MARKET, MARKET_SQUARE]);
    await page.goto('/wall?saved=stop-2');
    await expect(content(page).getByRole('heading')).toHaveText('Market Square');

    const other = await context.newPage();
    await other.goto('/about');
    await other.evaluate(() => {
        const stored = JSON.parse(localStorage.getItem('bus-board/saved-stops'));
        stored.state.stops.pop();
        localStorage.setItem('bus-board/saved-stops', JSON.stringify(stored));
    });
    await expect(content(page).getByRole('heading')).toHaveText('Fish Market');
    await expect(content(page).getByTestId('line-row')).toHaveCount(2);
});
