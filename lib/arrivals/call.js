import { callOfLeg } from '../realtime/Run.js';
import { SECOND } from '../time.js';

/**
 * A Call is one bus's visit to one stop, as it stands at a moment.
 * - `status` is 'running', 'cancelled' or 'skipped'.
 * - `at` is the time shown: `estimatedAt`, which may be null, else `scheduledAt`. The estimate is muted after `liveUntil`.
 * - `leavesAt` is when it leaves the board, unless its vehicle holds it there.
 * - `callAt` gives it with its `run` and its `place` in that. `shownCall` swaps those for `runKey`, `lineId`, `routeId`,
 *   `tripId`, `day`, `direction` and `headsign`, and for where the bus is: `stopsAway`, `vehicleProgress`, `atStop` and `placedBy`.
 */

export const LEAVES_AFTER = 30 * SECOND;

/** Whether the bus has been and gone, by what its vehicle and the feed's earlier replies said. */
function isBehindBus(run, place, now) {
    const { vehicle, update, behind = 0 } = run.record;
    if (place < behind) return true;
    if (!vehicle?.leg || !vehicle.begun || callOfLeg(vehicle.leg) <= place) return false;
    return !(update?.direct.includes(place) && run.predicted(place).at > now && now <= update.liveUntil);
}

/** Whether the vehicle is at the stop, or on the last leg to it. */
function isHeld(run, place, now) {
    const leg = run.sightingAt(now)?.leg;
    return Boolean(leg) && (leg.nextStop === place || callOfLeg(leg) === place);
}

/** A run's Call at one place at `now`, or null once it has left the board. */
export function callAt(run, place, now) {
    const { update, extraId } = run.record;
    const status =
        update?.status === 'running' && update.skipped.includes(place) ? 'skipped' : (update?.status ?? 'running');
    // A bus that the timetable lacks has nothing to fall back on.
    if (status === 'deleted' || (extraId && now > update.liveUntil)) return null;

    const estimate = status === 'running' ? run.estimate(place, now) : null;
    const scheduled = run.scheduled(place);
    const { at, departure, liveUntil } = estimate ?? scheduled;
    const leavesAt = departure + LEAVES_AFTER;
    if (now > leavesAt && !(status === 'running' && isHeld(run, place, now))) return null;
    if (isBehindBus(run, place, now)) return null;

    return {
        run,
        place,
        status,
        scheduledAt: scheduled.at,
        estimatedAt: estimate?.at ?? null,
        at,
        leavesAt,
        liveUntil,
    };
}

/** Fills in what is worked out only for the calls that are shown. */
export function shownCall({ run, place, ...call }, now) {
    const { leg, placedBy = null } = run.whereabouts(now) ?? {};

    return {
        ...call,
        runKey: run.key,
        lineId: run.pattern.lineId,
        routeId: run.pattern.routeId,
        tripId: run.tripId,
        day: run.record.day,
        direction: run.pattern.direction,
        headsign: run.pattern.headsignAt(place),
        stopsAway: leg ? Math.max(0, place - leg.nextStop) : null,
        vehicleProgress: leg?.progress ?? null,
        atStop: Boolean(leg?.standing) && callOfLeg(leg) === place,
        placedBy,
    };
}
