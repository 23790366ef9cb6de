import { SECOND } from '../time.js';

export const LEAVES_AFTER = 30 * SECOND;

const isPast = ({ nextStop, standing }, place) => nextStop - (standing ? 1 : 0) > place;

/** Whether the bus has been and gone, by what its vehicle and the feed's earlier replies said. */
function isBehindBus(run, place, prediction, now) {
    const { vehicle, update, behind = 0 } = run.live;
    if (place < behind) return true;
    if (!vehicle?.place || !vehicle.begun || !isPast(vehicle.place, place)) return false;
    return !(prediction?.at > now && now <= update.liveUntil && update.direct.includes(place));
}

/** Where the bus is, as seen from one of its calls. */
function whereabouts(run, place, prediction, now) {
    const vehicle = run.vehicleAt(now);
    const reported = vehicle?.place && (vehicle.begun || !isPast(vehicle.place, place)) ? vehicle.place : null;
    const at = reported ?? run.placeByTime(now);
    if (!at) return { stopsAway: null, vehicleProgress: null, atStop: false, placedBy: null };

    return {
        stopsAway: Math.max(0, place - at.nextStop),
        vehicleProgress: at.progress,
        atStop: at.standing && at.nextStop === place + 1,
        placedBy: reported ? 'vehicle' : prediction ? 'prediction' : 'timetable',
    };
}

/** Whether the vehicle is at the stop, or on the last leg to it. */
function isHeld(run, place, now) {
    const at = run.vehicleAt(now)?.place;
    return Boolean(at) && (at.nextStop === place || (at.standing && at.nextStop === place + 1));
}

/**
 * A run's call at one place as it stands at `now`, or null once it has left the board.
 * Its `status` is 'running', 'cancelled' or 'skipped'.
 */
export function callAt(run, place, now) {
    const { update, trip } = run.live;
    const status =
        update?.status === 'running' && update.skipped.includes(place) ? 'skipped' : (update?.status ?? 'running');
    const prediction = status === 'running' ? run.prediction(place, now) : null;
    // A trip that the timetable lacks has nothing to fall back on.
    if (status === 'deleted' || (trip === 0 && now > update.liveUntil)) return null;

    const scheduled = run.scheduled(place);
    const { at, departure } = prediction ?? scheduled;
    const leavesAt = departure + LEAVES_AFTER;
    if (now > leavesAt && !(status === 'running' && isHeld(run, place, now))) return null;
    if (isBehindBus(run, place, prediction, now)) return null;

    return {
        run,
        place,
        status,
        scheduledAt: scheduled.at,
        estimatedAt: prediction?.at ?? null,
        at,
        leavesAt,
        liveUntil: prediction ? update.liveUntil : null,
    };
}

/** Fills in what is worked out only for the calls that are shown. */
export function shownCall({ run, place, ...call }, now) {
    return {
        ...call,
        lineId: run.pattern.lineId,
        tripId: run.tripId,
        headsign: run.pattern.headsignAt(place),
        ...whereabouts(run, place, call.estimatedAt, now),
    };
}
