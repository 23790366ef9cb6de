/** Drives the real feed engine through SOAK_DAYS simulated days, and judges a wall's board every 10 s. */
import { REPLY_TIMEOUT } from '../../lib/freshness/retry';
import { DAY, dayAt, HOUR, MINUTE, SECOND } from '../../lib/time';
import { followAddress } from '../../lib/wall/addressTarget';
import { wallPhase } from '../../lib/wall/schedule';
import { DEFAULT_WALL_SETTINGS } from '../../lib/wall/settings';
import { createRig } from '../support/rig';
import { judgeRows } from './judge';
import { answer, OUTAGE_KINDS, planOutages } from './network';
import { planStory } from './story';
import { CLOCKS_GO_BACK, ZONE } from './town';

const DAYS = Number(process.env.SOAK_DAYS);
const SEED = Number(process.env.SOAK_SEED);
const STEP = 10 * SECOND;
const MEGABYTE = 1e6;
// Half a second off, so that no look at the board falls exactly on the turn of a minute.
const START = CLOCKS_GO_BACK - Math.ceil(DAYS / 2) * DAY + SECOND / 2;
const END = START + DAYS * DAY;
const SCHEDULE = { ...DEFAULT_WALL_SETTINGS, start: '05:00', end: '04:00' };
const ADDRESS = { regionId: 'soak', stopKey: 'home', lineIds: ['A', 'B'] };
const REGION = {
    id: 'soak',
    name: 'Soak',
    staticUrl: 'static',
    tripUpdatesUrl: 'trip-updates',
    vehiclePositionsUrl: 'vehicle-positions',
};

const world = {
    outage: null,
    running: 0,
    excusedUntil: START + MINUTE,
    heldUntil: 0,
    lastGoodReplyAt: 0,
    dataAt: 0,
    requests: 0,
    requestsWhileHeld: 0,
};
const rig = createRig({
    at: START,
    region: REGION,
    serve: (url, headers) => answer(world, url, headers, rig.clock.trueTime),
});
const timetable = () => rig.feeds.of('soak').keeper.holding.timetable;

/** Opens the address's board inside the schedule and closes it outside, as the wall screen does. */
const wall = {
    board: null,
    litAt: START,
    remembered: null,
    restart() {
        wall.board = null;
        rig.launch();
    },
    follow(now) {
        const paused = wallPhase(SCHEDULE, rig.feeds.boardClock.now(), ZONE).pause !== null;
        const found = timetable() && followAddress(timetable(), ADDRESS, wall.remembered, now);
        if (found && found !== wall.remembered) {
            wall.remembered = found;
            wall.board?.close();
            wall.board = null;
        }
        if (paused === !wall.board) return;

        wall.board?.close();
        wall.board = paused ? null : rig.watch(wall.remembered?.target ?? ADDRESS);
        wall.litAt = now;
        if (!paused) rig.feeds.of('soak').resumeDownload();
    },
};

function setOutage(outage) {
    if (world.outage?.kind === 'offline') rig.feeds.setConnected(true);
    world.outage = outage;
    if (['offline', 'misreported'].includes(outage?.kind)) rig.feeds.setConnected(false);
    rig.listed = outage?.kind === 'unlisted' ? [] : [REGION];
    if (rig.listed.length === 0) rig.regions = [];
}

const held = { edition: null, since: 0, behindSince: null };

function judge(board, now, clearSince) {
    if (now < world.excusedUntil) return undefined;
    if (!board) return wallPhase(SCHEDULE, now, ZONE).pause ? undefined : 'paused out of turn';
    if (!board.rows) return 'no rows';

    const edition = Number(timetable().tripIdOf(1).split('-')[1]);
    if (edition !== held.edition) Object.assign(held, { edition, since: now });
    held.behindSince = edition < world.running ? (held.behindSince ?? now) : null;
    if (now - (held.behindSince ?? now) > DAY + 3 * HOUR) return 'the old timetable is still in use';

    // Past its last day a timetable knows no buses, and must say so.
    const lastDay = timetable().lastDay;
    if (dayAt(now - 4 * HOUR, ZONE) > lastDay) return board.banner?.kind === 'expired' ? undefined : 'expired unsaid';
    const isEnding = dayAt(now + 12 * HOUR, ZONE) > lastDay;

    const age = now - world.lastGoodReplyAt;
    const isClear = !world.outage && now - clearSince >= MINUTE;
    const isWarned = board.banner && !(board.banner.kind === 'clock' && rig.clock.error !== 0);
    const mayWarn = board.banner?.kind === 'notUpdated' && (held.behindSince || dayAt(now, ZONE) >= lastDay - 3);
    if (isClear && (board.status !== 'fresh' || (isWarned && !mayWarn && !isEnding) || age > 30 * SECOND))
        return `not recovered: ${board.status} ${board.banner?.kind}`;
    if (now - world.dataAt > 90 * SECOND && !board.banner && now - wall.litAt > REPLY_TIMEOUT)
        return 'old data with no banner';

    const isMatched = edition === world.running && world.lastGoodReplyAt > held.since;
    return isEnding
        ? undefined
        : judgeRows(board.rows, { now, edition, predictedAt: isClear && isMatched && world.lastGoodReplyAt });
}

test(
    `${DAYS} days on a wall`,
    async () => {
        const story = planStory({ start: START, days: DAYS, world, rig, wall });
        // A wrong clock cannot be found out while the agency is out of reach.
        const isApart = ({ start, end }) => story.every(({ at }) => at < start - 10 * MINUTE || at > end + 15 * MINUTE);
        const outages = planOutages({ from: START, to: END, seed: SEED }).filter(isApart);
        const wrong = [];
        const daily = [];
        let [next, endedAt, awaitingRecovery, slowestRecovery, mostTimers, boards] = [0, START, false, 0, 0, 0];

        for (let now = START; now < END && wrong.length < 10; now += STEP) {
            if (world.outage?.end <= now) {
                setOutage(null);
                [endedAt, awaitingRecovery] = [now, true];
            }
            if (outages[next]?.start <= now) setOutage(outages[next++]);
            while (story[0]?.at <= now) await story.shift().happen();
            wall.follow(now);
            await rig.clock.advance(0);

            const clearSince = Math.max(endedAt, world.heldUntil, wall.litAt);
            if (awaitingRecovery && world.lastGoodReplyAt >= endedAt) {
                slowestRecovery = Math.max(slowestRecovery, world.lastGoodReplyAt - clearSince);
                awaitingRecovery = false;
            }

            const { requests } = world;
            const problem = judge(wall.board?.get(), now, clearSince);
            boards += wall.board ? 1 : 0;
            mostTimers = Math.max(mostTimers, rig.clock.timers.size);
            await rig.clock.advance(STEP);
            rig.requests.length = 0;

            const fault = problem || (!wall.board && world.requests > requests && 'fetched while paused');
            if (fault) wrong.push(`${new Date(now).toISOString()} (${world.outage?.kind ?? 'no outage'}): ${fault}`);
            if ((now + STEP - START) % DAY === 0) {
                global.gc();
                daily.push(process.memoryUsage().heapUsed / MEGABYTE);
            }
        }

        expect([...wrong, ...rig.logged]).toEqual([]);
        process.stdout.write(
            `${DAYS} days, seed ${SEED}: ${outages.length} outages, ${world.requests} requests, ${boards} boards judged.\n` +
                `Slowest recovery ${slowestRecovery / SECOND} s. Heap ${daily[0].toFixed(1)} MB after day 1, ` +
                `${daily.at(-1).toFixed(1)} MB at the end. At most ${mostTimers} timers.\n`,
        );

        expect(new Set(outages.map(({ kind }) => kind))).toEqual(new Set(OUTAGE_KINDS));
        expect([held.edition, world.zipFaults, world.requestsWhileHeld]).toEqual([3, [], 0]);
        expect(slowestRecovery).toBeLessThanOrEqual(MINUTE);
        expect(daily.at(-1) - daily[0]).toBeLessThan(2);
        expect(mostTimers).toBeLessThanOrEqual(6);
    },
    2 * HOUR,
);
