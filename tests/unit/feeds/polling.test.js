import { MINUTE } from '../../../lib/time.js';
import { feedOf, late, update, vehicle } from '../../support/feeds.js';
import { CEDAR, REGION, townRig } from '../../support/townRig.js';

const FAILS = () => ({ status: 500 });
const HANGS = () => new Promise(() => {});
const stamped = (header, trips) => ({ bytes: feedOf([update('t2', [late('A', 120)], { timestamp: trips })], header) });

test('a watched region is downloaded, then polled every 30 s until nothing watches it', async () => {
    const rig = await townRig();
    expect(rig.row()).toBe('10 neutral, 32 live');

    await rig.wait(70);
    rig.board.close();
    await rig.wait(600);
    expect([rig.asked('zip'), rig.asked('updates'), rig.asked('vehicles')]).toEqual([[0], [0, 30, 60], [0, 30, 60]]);
    expect([rig.clock.timers.size, rig.logged]).toEqual([0, []]);
});

test('nothing is asked while the app is hidden, and it polls on return', async () => {
    const rig = await townRig();
    rig.feeds.setVisible(false);
    await rig.wait(200);
    rig.feeds.setVisible(true);
    await rig.wait(0);
    expect(rig.asked('updates')).toEqual([0, 200]);
});

test.each([
    ['refusals', FAILS, [0, 5, 15, 45, 105, 165]],
    ['timeouts', HANGS, [0, 15, 35, 75, 135]],
    ['Retry-After', () => ({ status: 429, headers: { 'retry-after': '100' } }), [0, 100]],
])('after %s it backs off', async (_, updates, expected) => {
    const rig = await townRig({ replies: { updates } });
    await rig.wait(170);
    expect(rig.asked('updates')).toEqual(expected);
});

test('when the network returns it asks at once, without waiting for a request that hangs', async () => {
    const rig = await townRig();
    const { updates } = rig.replies;
    rig.replies.updates = HANGS;
    await rig.wait(32);
    rig.feeds.setConnected(false);
    expect([rig.banner(), rig.row()]).toEqual(['offline', '9 neutral, 31 idle']);

    rig.replies.updates = updates;
    rig.feeds.setConnected(true);
    await rig.wait(0);
    expect([rig.banner(), rig.asked('updates')]).toEqual([null, [0, 30, 32]]);
});

test('losing only the vehicle feed changes no status', async () => {
    const rig = await townRig({ replies: { vehicles: HANGS } });
    await rig.wait(300);
    expect(rig.board.get()).toMatchObject({ status: 'fresh', banner: null });
});

test('one URL for both feeds is asked for once', async () => {
    const updates = second => ({ bytes: feedOf([vehicle('t1', { stopId: 'B' })], second) });
    const rig = await townRig({ region: { vehiclePositionsUrl: 'updates' }, replies: { updates } });
    expect([rig.asked('updates'), rig.board.get().rows[0].arrivals[0].where]).toEqual([[0], '1 stop away']);
});

test('a start with no network shows the last predictions, muted', async () => {
    const rig = await townRig();
    await rig.wait(100);
    rig.replies.updates = FAILS;
    rig.clock.trueTime += 3 * MINUTE;
    await rig.relaunch();
    expect([rig.banner(), rig.row()]).toEqual(['error', '5 neutral, 27 idle']);
});

test('a region that the launcher stops listing gets a warning, and recovers when it is back', async () => {
    const rig = await townRig();
    rig.regions = rig.listed = [];
    await rig.wait(40);
    expect([rig.banner(), rig.row()]).toEqual(['error', '9 neutral, 31 idle']);

    await rig.wait(600);
    rig.listed = [REGION];
    await rig.wait(60);
    expect(rig.board.get()).toMatchObject({ status: 'fresh', banner: null });
});

test('a region named constructor is simply not listed', async () => {
    const rig = await townRig();
    await rig.open({ ...CEDAR, regionId: 'constructor' });
    expect(rig.board.get().pending.message).toBe('The region "constructor" is not among those that this app lists.');
});

describe('a frozen feed', () => {
    test.each([
        ['whole', frozenAt => () => stamped(frozenAt, frozenAt)],
        ['under a header that moves on', frozenAt => second => stamped(second, frozenAt)],
    ])('%s is called out of date at 90 s, just after being asked again', async (_, frozenSince) => {
        const rig = await townRig({ replies: { updates: second => stamped(second, second) } });
        const frozenAt = rig.clock.trueTime;
        rig.replies.updates = frozenSince(frozenAt / 1000);

        await rig.wait(90);
        expect([rig.banner(), rig.board.get().dataAt, rig.asked('updates')]).toEqual([null, frozenAt, [0, 30, 60, 86]]);
        await rig.wait(1);
        expect([rig.banner(), rig.row()]).toEqual(['frozen', '8 neutral, 30 idle']);
    });

    test.each([5, 25, 45, 59])(
        'one that publishes each minute, at second %d with lagging trips, is not',
        async phase => {
            const published = second => second - ((second - phase) % 60) - 15;
            const rig = await townRig({
                replies: { updates: second => stamped(published(second), published(second) - 10) },
            });
            const banners = new Set();
            for (let second = 0; second < 300; second += 2) banners.add(await rig.wait(2).then(rig.banner));
            expect([...banners]).toEqual([null]);
        },
    );
});

describe('a clock that is 5 minutes slow', () => {
    test('shows nothing green until it is corrected, and at the next launch is corrected by the first reply', async () => {
        const rig = await townRig({ error: -5 * MINUTE });
        expect(rig.row()).toBe('15 neutral, 37 idle');
        await rig.wait(10);
        expect([rig.banner(), rig.row()]).toEqual(['clock', '9 neutral, 31 live']);

        await rig.relaunch();
        expect([rig.banner(), rig.row()]).toEqual(['clock', '9 neutral, 31 live']);
    });

    test('loses its correction as soon as it is put right, though nothing is polled', async () => {
        const rig = await townRig({ error: -5 * MINUTE });
        await rig.wait(10);
        rig.board.close();
        rig.clock.error = 0;
        expect(rig.feeds.boardClock.now()).toBe(rig.clock.trueTime);
    });
});
