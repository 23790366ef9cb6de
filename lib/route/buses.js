/**
 * A Bus is one on a route view: `{ key, lineId, headsign, branch, nextStop, progress, lat, lon }`, with the board's own
 * account of it: `where` in words, `estimated` and `muted`. `stopsAway` is null unless it is still to call at the user's
 * stop, and `skips` says that it will pass without stopping.
 */
import { placesAt } from '../arrivals/arrivals.js';
import { busesOfLine } from '../arrivals/buses.js';
import { callAt, shownCall } from '../arrivals/call.js';
import { describeWhere, isEstimate } from '../board/wording.js';
import { healthOf } from '../freshness/status.js';
import { t } from '../text/index.js';
import { destinationOf, stopName } from '../timetable/names.js';
import { legAlong, metresAtLeg, nearestPasses, pointAlong, routePath } from '../timetable/routePath.js';
import { branchesAt } from './branches.js';

/** The busiest of `branches` that passes a position, with the Leg there. */
function spotPassing(branches, position) {
    for (const branch of branches) {
        const path = routePath(branch.pattern);
        const [metres] = nearestPasses(path, position);
        if (metres !== undefined) return { branch, leg: legAlong(path, metres) };
    }
    return null;
}

function busAt({ branch, leg }, [lat, lon], account) {
    const last = branch.pattern.length - 1;
    const onRoute =
        leg.nextStop > last ? { nextStop: last, progress: 1 } : { nextStop: leg.nextStop, progress: leg.progress };
    const headsign = destinationOf(branch.pattern.timetable, branch.lineId, account.headsign).to;
    return { ...account, ...onRoute, lineId: branch.lineId, headsign, branch, lat, lon };
}

/** What the board says of a run at the user's stop: its next Call there, if it has one. */
function accountOf(run, stopKey, muted, now) {
    const calls = placesAt(run.pattern, stopKey).flatMap(place => callAt(run, place, now) ?? []);
    const next = calls.find(call => call.status === 'running');
    const skips = !next && calls.length > 0;
    if (!next)
        return { stopsAway: null, atStop: false, skips, where: t(skips ? 'row.notStopping' : 'route.pastYourStop') };

    const call = shownCall(next, now);
    return { stopsAway: call.stopsAway, atStop: call.atStop, skips, where: describeWhere(call, muted).where };
}

function busOfRun(run, branches, { stopKey, muted, now }) {
    const { leg, position, placedBy } = run.whereabouts(now) ?? {};
    const { pattern, record } = run;
    const own = branches.find(branch => branch.pattern === pattern);
    const callsHere = record.journey ? placesAt(pattern, stopKey).length > 0 : own;
    if (!leg || !callsHere) return [];

    const path = routePath(pattern);
    const point = position ?? pointAlong(path, metresAtLeg(path, leg));
    const nextStopKey = pattern.stopKeys[Math.min(leg.nextStop, pattern.length - 1)];
    const spot = own
        ? { branch: own, leg }
        : spotPassing(
              branches.filter(branch => branch.pattern.stopKeys.includes(nextStopKey)),
              point,
          );
    const skipped = own ? record.update?.skipped.join() : undefined;
    const account = {
        key: run.key,
        headsign: pattern.headsign,
        estimated: isEstimate(placedBy, muted),
        muted,
        skipped,
    };
    return spot ? busAt(spot, point, { ...account, ...accountOf(run, stopKey, muted, now) }) : [];
}

/** The board cannot tell when a stray comes, so nothing is said of how far it is. */
function busOfStray({ id, position }, branches, muted) {
    const spot = spotPassing(branches, position);
    if (!spot) return [];

    const account = { stopsAway: null, atStop: false, skips: false, where: t('route.noTrip') };
    return busAt(spot, position, {
        ...account,
        key: `stray ${id}`,
        headsign: spot.branch.pattern.headsign,
        estimated: muted,
        muted,
    });
}

const legsToGo = ({ branch, nextStop, progress }) =>
    (branch.calls.find(place => place >= nextStop) ?? branch.calls.at(-1)) - nextStop - progress;
const isPast = bus => bus.stopsAway === null && (bus.key.startsWith('stray') || bus.skips ? legsToGo(bus) < -1 : true);

/**
 * The Buses under way on a Selection's lines, from a region's state. The order is a ring up the route: the next bus to
 * come, those behind it, then from the far end back.
 */
export function describeBuses({ selection, ...state }) {
    const {
        holding: { timetable },
        feed: { realtime },
        now,
    } = state;
    if (!timetable) return [];

    const { muted } = healthOf(state);
    const everyBranch = branchesAt(timetable, selection);
    const buses = selection.lineIds.flatMap(lineId => {
        const branches = everyBranch.filter(branch => branch.lineId === lineId);
        const { runs, strays } = busesOfLine({ timetable, realtime, lineId, now });
        return [
            ...runs.flatMap(run => busOfRun(run, branches, { stopKey: selection.stopKey, muted, now })),
            ...strays.flatMap(stray => busOfStray(stray, branches, muted)),
        ];
    });
    const rank = bus =>
        bus.atStop ? -Infinity : bus.stopsAway === null ? legsToGo(bus) : bus.stopsAway - bus.progress;
    return buses.sort((a, b) => isPast(a) - isPast(b) || rank(a) - rank(b));
}

/** The bus one step on (`by` 1) or back (-1) from the bus with `key`, or from the user's stop when no bus has it. */
export function stepBus(buses, key, by) {
    const index = buses.findIndex(bus => bus.key === key);
    if (index < 0) return buses.at(by > 0 ? 0 : -1);
    return buses.at((index + by) % buses.length);
}

/** The lines under a Bus's `where`. */
export const captionOf = (timetable, bus, buses) => ({
    turn: t('route.busTurn', { ordinal: buses.indexOf(bus) + 1, total: buses.length, headsign: bus.headsign }),
    nextStop: t('route.nextStop', { name: stopName(timetable.stop(bus.branch.stopKeys[bus.nextStop])) }),
});
