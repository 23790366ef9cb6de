/** Drives the real poller and stores through SOAK_DAYS simulated days, and judges the board every 10 s. */
import { REPLY_TIMEOUT } from '../../lib/freshness/retry';
import { startPolling } from '../../lib/state/poller';
import { useRegions } from '../../lib/state/regions';
import { boardSource } from '../../lib/state/useBoard';
import { DAY, HOUR, MINUTE, SECOND } from '../../lib/time';
import { wallPhase } from '../../lib/wall/schedule';
import { DEFAULT_WALL_SETTINGS } from '../../lib/wall/settings';
import { judgeRows } from './judge';
import { network, OUTAGE_KINDS, planOutages, setOutage } from './network';
import { CLOCKS_GO_BACK, SELECTION, ZONE } from './town';

jest.mock('../../lib/device/transport', () => require('./network'));
jest.mock('../../lib/device/connection', () => require('./network'));
jest.mock('../../lib/device/files', () => require('../support/memoryDisk'));
jest.mock('../../lib/device/zipFile', () => require('../support/memoryDisk'));
jest.mock('../../lib/device/appVisibility', () => ({ isAppVisible: () => true, onAppVisibility: () => () => {} }));
jest.mock('../../lib/device/ids', () => ({}));
jest.mock('../../lib/device/keyValue', () => ({ writeValue: async () => {}, onValueChangedElsewhere() {} }));

const DAYS = Number(process.env.SOAK_DAYS);
const SEED = Number(process.env.SOAK_SEED);
const STEP = 10 * SECOND;
const MEGABYTE = 1e6;
// Half a second off, so that no look at the board falls exactly on the turn of a minute.
const START = CLOCKS_GO_BACK - Math.ceil(DAYS / 2) * DAY + SECOND / 2;
const END = START + DAYS * DAY;
const NEW_TIMETABLE_AT = START + Math.floor(DAYS / 3) * DAY + 9 * HOUR;
const SCHEDULE = { ...DEFAULT_WALL_SETTINGS, start: '05:00', end: '04:00' };
const REGION = {
    id: 'soak',
    name: 'Soak',
    staticUrl: 'static',
    tripUpdatesUrl: 'trip-updates',
    vehiclePositionsUrl: 'vehicle-positions',
};

const realSetImmediate = setImmediate;
const settle = () => new Promise(resolve => realSetImmediate(resolve));

/** Mounts the board inside the schedule and unmounts it outside, as the wall screen does. */
function createWall() {
    let stop = null;
    const wall = {
        source: null,
        litAt: START,
        follow(now) {
            const paused = wallPhase(SCHEDULE, now, ZONE).pause !== null;
            if (paused && stop) {
                stop();
                stop = wall.source = null;
            } else if (!paused && !stop) {
                wall.source = boardSource(SELECTION);
                wall.litAt = now;
                stop = wall.source.subscribe(() => {});
            }
        },
    };
    return wall;
}

function judge(board, { now, clearSince, litAt }) {
    const age = now - network.lastGoodReplyAt;
    const isClear = !network.outage && now - clearSince >= MINUTE;
    const isCurrent = network.editionServed === network.edition;
    const isMatched = isCurrent && network.lastGoodReplyAt > network.zipServedAt;
    // A frozen feed counts as current until its header is 90 s old when fetched.
    const staleAfter = (board.lastSuccessAt > network.lastGoodReplyAt ? 180 : 90) * SECOND;

    if (!board.rows) return 'no rows';
    if (isClear && (board.status !== 'fresh' || board.banner || age > 30 * SECOND))
        return `not recovered: ${board.status}`;
    if (age > staleAfter && !board.banner && now - litAt > REPLY_TIMEOUT) return 'old data with no banner';
    if (!isCurrent && now > NEW_TIMETABLE_AT + DAY + 3 * HOUR) return 'the old timetable is still in use';
    return judgeRows(board.rows, {
        now,
        edition: network.editionServed,
        predictedAt: isClear && isMatched && network.lastGoodReplyAt,
    });
}

test(
    `${DAYS} days on a wall`,
    async () => {
        jest.useFakeTimers({ now: START });
        useRegions.setState({ regions: [REGION] });
        startPolling();

        const outages = planOutages({ from: START, to: END, seed: SEED });
        const wall = createWall();
        const wrong = [];
        const daily = [];
        let [next, endedAt, awaitingRecovery, slowestRecovery, mostTimers, boards] = [0, START, false, 0, 0, 0];

        for (let now = START; now < END && wrong.length < 10; now += STEP) {
            if (network.outage?.end <= now) {
                setOutage(null);
                [endedAt, awaitingRecovery] = [now, true];
            }
            if (outages[next]?.start <= now) setOutage(outages[next++]);
            if (now >= NEW_TIMETABLE_AT) network.edition = 1;
            wall.follow(now);
            await settle();

            const clearSince = Math.max(endedAt, network.heldUntil, wall.litAt);
            if (awaitingRecovery && network.lastGoodReplyAt >= endedAt) {
                slowestRecovery = Math.max(slowestRecovery, network.lastGoodReplyAt - clearSince);
                awaitingRecovery = false;
            }

            const { requests } = network;
            const problem = wall.source && judge(wall.source.get(), { now, clearSince, litAt: wall.litAt });
            boards += wall.source ? 1 : 0;
            mostTimers = Math.max(mostTimers, jest.getTimerCount());
            // Retries fall on multiples of 5 s, and each needs its reply before the clock moves on.
            for (let half = 0; half < 2; half++) {
                jest.advanceTimersByTime(STEP / 2);
                await settle();
            }

            const fault = problem || (!wall.source && network.requests > requests && 'fetched while paused');
            if (fault) wrong.push(`${new Date(now).toISOString()} (${network.outage?.kind ?? 'no outage'}): ${fault}`);
            if ((now + STEP - START) % DAY === 0) {
                global.gc();
                daily.push({ heap: process.memoryUsage().heapUsed / MEGABYTE, timers: mostTimers });
                mostTimers = 0;
            }
        }

        expect(wrong).toEqual([]);
        const [first, last] = [daily[0], daily.at(-1)];
        const peakTimers = Math.max(...daily.map(day => day.timers));
        process.stdout.write(
            `${DAYS} days, seed ${SEED}: ${outages.length} outages, ${network.requests} requests, ${boards} boards judged.\n` +
                `Slowest recovery ${slowestRecovery / SECOND} s. Heap ${first.heap.toFixed(1)} MB after day 1, ` +
                `${last.heap.toFixed(1)} MB at the end. At most ${peakTimers} timers.\n`,
        );

        expect(new Set(outages.map(({ kind }) => kind))).toEqual(new Set(OUTAGE_KINDS));
        expect(network).toMatchObject({ editionServed: 1, requestsWhileHeld: 0 });
        expect(slowestRecovery).toBeLessThanOrEqual(MINUTE);
        expect(last.heap - first.heap).toBeLessThan(2);
        expect(peakTimers).toBeLessThanOrEqual(first.timers + 1);
    },
    2 * HOUR,
);
