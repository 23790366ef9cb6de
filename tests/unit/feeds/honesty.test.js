/** The demo town through its faults, poll by poll. */
import fc from 'fast-check';

import { demoFeed } from '../../../lib/demo/feeds.js';
import { DEMO_REGION } from '../../../lib/demo/region.js';
import { describeBuses } from '../../../lib/route/buses.js';
import { HOUR, SECOND } from '../../../lib/time.js';
import { CENTRAL_STATION, FISH_MARKET, MARKET_SQUARE } from '../../support/demoTown.js';
import { importZip } from '../../support/openZip.js';
import { createRig } from '../../support/rig.js';

const MORNING = Date.parse('2026-03-10T07:00:00Z');
const STEP = 15 * SECOND;
const ABOUT_LIVE_DATA = ['offline', 'error', 'stale', 'frozen', 'busy'];
const STORED = importZip(demoFeed('static', MORNING));

const FAULTS = {
    none: (name, now) => ({ bytes: demoFeed(name, now) }),
    freeze: (name, _, since) => ({ bytes: demoFeed(name, since) }),
    error: () => ({ status: 500 }),
    empty: () => ({ bytes: new Uint8Array(0) }),
    timeout: () => new Promise(() => {}),
    noVehicles: (name, now) => (name === 'vehicle-positions' ? { status: 500 } : FAULTS.none(name, now)),
};

const minutesOf = ({ figure }) => (figure === 'Now' ? 0 : Number(figure));
const busesOf = board => new Map(board.rows.flatMap(row => row.arrivals).map(each => [each.runKey, each]));

async function faultsSeen({ target, offset, spells }) {
    let spell;
    let newsAt = 0;
    function serve(url) {
        const name = url.replace('demo:', '');
        if (name === 'static') return { status: 304 };
        if (['none', 'noVehicles'].includes(spell.fault) || rig.clock.trueTime - spell.since < 60 * SECOND)
            newsAt = rig.clock.trueTime;
        return FAULTS[spell.fault](name, rig.clock.trueTime, spell.since);
    }
    const rig = createRig({ at: MORNING + offset * SECOND, region: DEMO_REGION, serve });
    rig.disk.set('demo.timetable', STORED);
    const source = rig.watch(target);
    const gone = new Set();
    const wrong = [];
    let before = new Map();

    for (const [fault, steps] of [['none', 2], ...spells]) {
        spell = { fault, since: rig.clock.trueTime };
        for (let step = 0; step < steps; step++) {
            const from = rig.clock.trueTime;
            await rig.clock.advance(STEP);
            rig.feeds.notify();
            const board = source.get();
            const shown = busesOf(board);
            const state = { ...rig.feeds.of('demo').state, now: rig.clock.trueTime };
            const check = (holds, what) =>
                holds || wrong.push(`${what} at ${new Date(state.now).toISOString()} in ${fault}`);

            if (newsAt >= from) gone.clear();
            for (const [key, bus] of shown) {
                const last = newsAt < from && before.get(key);
                check(!last || !(minutesOf(bus) > minutesOf(last)), 'minutes rose');
                check(!last || last.tag === 'LIVE' || bus.tag !== 'LIVE', 'SCHEDULED turned LIVE');
                check(!gone.has(key), 'a bus came back');
                check(bus.tone !== 'live' || !ABOUT_LIVE_DATA.includes(board.banner?.kind), 'green under a banner');
            }
            if (newsAt < from) for (const key of before.keys()) if (!shown.has(key)) gone.add(key);

            const onRoute = new Map(
                describeBuses({ ...state, selection: board.selection }).map(bus => [bus.key, bus.where]),
            );
            for (const [key, { where }] of shown) check((onRoute.get(key) ?? null) === where, 'the route disagrees');
            before = shown;
        }
    }
    return [...wrong, ...rig.logged];
}

test('with no new data, minutes only fall and nothing turns LIVE or comes back; the board and the route agree', async () => {
    const anyStory = fc.record({
        target: fc.constantFrom(MARKET_SQUARE, FISH_MARKET, CENTRAL_STATION),
        offset: fc.noBias(fc.nat((12 * HOUR) / SECOND)),
        spells: fc.array(
            fc.tuple(fc.constantFrom(...Object.keys(FAULTS)), fc.noBias(fc.integer({ min: 2, max: 60 }))),
            { minLength: 2, maxLength: 3 },
        ),
    });
    await fc.assert(
        fc.asyncProperty(anyStory, async story => expect(await faultsSeen(story)).toEqual([])),
        { seed: 14, numRuns: 25, endOnFailure: true },
    );
}, 120_000);
