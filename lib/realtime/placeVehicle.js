import { nearestPasses, legAlong, routePath } from '../timetable/routePath.js';
import { leastBy } from '../leastBy.js';
import { MINUTE, SECOND } from '../time.js';
import { sentField, STOPPED_AT } from './decode.js';
import { placesNamed } from './matchStops.js';
import { callOfLeg } from './Run.js';

// GPS error and the length of a bus: within this, a vehicle is at a stop and not past it.
const AT_STOP_METRES = 30;
const MISSED_BY_METRES = 60;
const STANDING_METRES_A_SECOND = 0.5;
// A vehicle further ahead of its times than this is still on the trip before, along the same street.
const MOST_AHEAD = 15 * MINUTE;

export function positionOf({ position }) {
    const [lat, lon] = [position?.latitude, position?.longitude];
    return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0) ? [lat, lon] : null;
}

const standingAt = place => ({ nextStop: place + 1, progress: 0, standing: true });

/** Each way to read a position as a Leg of the run: a loop or an out-and-back street has more than one. */
function readingsOfPosition(run, vehicle) {
    const position = positionOf(vehicle);
    if (!position) return [];

    const path = routePath(run.pattern);
    const stopped = sentField(vehicle, 'currentStatus') === STOPPED_AT;
    const still = stopped || sentField(vehicle.position, 'speed') <= STANDING_METRES_A_SECOND;

    return nearestPasses(path, position).map(metres => {
        const { nextStop, progress } = legAlong(path, metres);
        const gapTo = place => Math.abs(path.stopAlong[place] - metres);
        const nearest = nextStop > 0 && gapTo(nextStop - 1) < gapTo(nextStop) ? nextStop - 1 : nextStop;
        // Where the shape misses a stop, the bus turns off to get there, so it is not past until it is as far beyond.
        const missedBy = path.stopOff[nearest] > MISSED_BY_METRES ? path.stopOff[nearest] : 0;
        if (gapTo(nearest) > Math.max(AT_STOP_METRES, missedBy)) return { nextStop, progress, standing: false };
        return still && missedBy === 0
            ? standingAt(nearest)
            : { nextStop: nearest, progress: nearest === nextStop ? progress : 1, standing: false };
    });
}

/** Every Leg that what a vehicle sent can mean at the instant `at`. One with no `progress` is somewhere on its way. */
function readingsOf(run, vehicle, at) {
    const named = placesNamed(run.pattern, vehicle.stopId, sentField(vehicle, 'currentStopSequence'));
    if (named.length > 0 && vehicle.currentStatus === STOPPED_AT) return named.map(standingAt);

    const located = readingsOfPosition(run, vehicle);
    const onLegTo = nextStop => ({
        nextStop,
        progress: located.find(other => other.nextStop === nextStop)?.progress,
        standing: false,
    });
    if (named.length > 0) return named.map(onLegTo);

    const isPossible = leg => run.hasBegun(at) && run.timeAt(leg.nextStop, leg.progress, at) - at <= MOST_AHEAD;
    return located.filter(leg => callOfLeg(leg) === 0 || isPossible(leg));
}

/** When the timetable has a bus on a Leg, at the latest. */
function latestOn(run, { nextStop, progress = 1 }) {
    const left = run.scheduledDeparture(Math.max(0, nextStop - 1));
    return nextStop === 0 || nextStop === run.pattern.length
        ? left
        : left + progress * (run.scheduledArrival(nextStop) - left);
}

/**
 * Where a vehicle is on its run at the instant `at`, as `{ leg, lateBy }`. Both are null when what it sent does not say.
 * The leg is the likeliest reading, and `lateBy` is by the one that makes it least late.
 */
export function placeVehicle(run, vehicle, at) {
    const readings = readingsOf(run, vehicle, at);
    if (readings.length === 0) return { leg: null, lateBy: null };

    const legs = readings.map(leg => ({ ...leg, progress: leg.progress ?? run.progressTo(leg.nextStop, at) }));
    return {
        leg: leastBy(legs, ({ nextStop, progress }) => Math.abs(run.timeAt(nextStop, progress, at) - at)),
        lateBy: Math.round((at - Math.max(...readings.map(leg => latestOn(run, leg)))) / SECOND),
    };
}
