import { expect, test } from './fixtures.js';

const pageTime = page => page.evaluate(() => Date.now());

async function demoTime(request) {
    const reply = await request.get('/feeds/demo/trip-updates');
    return Date.parse(reply.headers().date);
}

test('one clock drives every profile and the demo town, across reloads', async ({
    page,
    newProfile,
    clock,
    request,
}) => {
    await page.goto('/');
    await clock.pause();
    const other = await newProfile();
    await other.goto('/');

    await clock.jumpTo('2026-06-01T09:00:00Z');
    await clock.advance(5000);
    await page.reload();

    const expected = Date.parse('2026-06-01T09:00:05Z');
    expect([await pageTime(page), await pageTime(other), await demoTime(request)]).toEqual(Array(3).fill(expected));
});

test('advancing waits for the replies to what timers request', async ({ page, clock }) => {
    await page.goto('/');
    await clock.pause();
    await page.evaluate(() => {
        window.replies = 0;
        const poll = () => fetch('/feeds/demo/trip-updates').then(() => (window.replies++, setTimeout(poll, 2000)));
        setTimeout(poll, 2000);
    });

    await clock.advance(20_000);

    expect(await page.evaluate(() => window.replies)).toBe(10);
});

test('an error thrown by a timer is noticed', async ({ page, pageErrors }) => {
    await page.goto('/');
    await page.evaluate(() => setTimeout(() => null.length));

    await expect.poll(() => pageErrors).toEqual([expect.stringContaining('TypeError')]);
    pageErrors.length = 0;
});
