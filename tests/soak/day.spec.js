/** Leaves the real wall board untouched in Chromium for SOAK_HOURS simulated hours, with an outage in each. */
import { REPLY_TIMEOUT } from '../../lib/freshness/retry.js';
import { HOUR, MINUTE, SECOND } from '../../lib/time.js';
import { expect, test } from '../browser/fixtures.js';
import { expectWakeLocks, grantWakeLocks, openWall } from '../browser/support/wall.js';

const HOURS = Number(process.env.SOAK_HOURS);
const FAULTS = ['error', 'timeout', 'freeze', 'empty', 'busy'];
const MEGABYTE = 1e6;
// Replies arrive between steps, so a longer step would make healthy requests time out.
const step = REPLY_TIMEOUT - SECOND;

// Even a short run passes the start of dimming, and midnight.
test.use({ viewport: { width: 1280, height: 800 }, startAt: '2026-03-10T21:10:00Z' });

test(`${HOURS} hours on a wall`, async ({ page, context, clock, launcher }) => {
    test.setTimeout(2 * HOUR);
    await grantWakeLocks(page);
    await openWall(page);
    await clock.pause();

    const session = await context.newCDPSession(page);
    const banner = page.getByTestId('wall-content').getByTestId('data-banner');
    const hourly = [];

    for (let hour = 0; hour < HOURS; hour++) {
        launcher.setFault(FAULTS[hour % FAULTS.length]);
        await clock.advance(5 * MINUTE, { step });
        await expect(banner).toBeVisible();
        launcher.setFault('none');
        await clock.advance(55 * MINUTE, { step });
        await expect(banner).toBeHidden();
        await expect(page.getByTestId('line-row')).toHaveCount(3);
        await expectWakeLocks(page, 1);

        await session.send('HeapProfiler.collectGarbage');
        const { usedSize } = await session.send('Runtime.getHeapUsage');
        const { nodes, jsEventListeners } = await session.send('Memory.getDOMCounters');
        hourly.push({ heap: usedSize / MEGABYTE, nodes, listeners: jsEventListeners });
    }

    const [first, last] = [hourly[0], hourly.at(-1)];
    const describe = ({ heap, nodes, listeners }) => `${heap.toFixed(1)} MB, ${nodes} nodes, ${listeners} listeners`;
    console.log(`After 1 hour: ${describe(first)}. After ${HOURS}: ${describe(last)}.`);

    expect(last.heap - first.heap).toBeLessThan(3);
    // A row has more or fewer nodes with its notes and whereabouts.
    expect(last.nodes - first.nodes).toBeLessThan(50);
    expect(last.listeners - first.listeners).toBeLessThan(10);
});
