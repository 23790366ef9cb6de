import { nearestPasses, placeAlong, routePath } from '../arrivals/routePath.js';
import { leastBy } from '../leastBy.js';
import { MINUTE } from '../time.js';
import { sent, STOPPED_AT } from './decode.js';
import { placesNamed } from './matchStops.js';

// GPS error and the length of a bus: within this, a vehicle is at a stop and not past it.
const AT_STOP_METRES = 30;
const STANDING_METRES_A_SECOND = 0.5;
// A vehicle further ahead of its times than this is still on the trip before, along the same street.
const MOST_AHEAD = 15 * MINUTE;

export function positionOf({ position }) {
    const [lat, lon] = [position?.latitude, position?.longitude];
    return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0) ? [lat, lon] : null;
}

const standingAt = place => ({ nextStop: place + 1, progress: 0, standing: true });

/** Each way to read a position as a place on the run's route: a loop or an out-and-back street has more than one. */
function readingsOfPosition(run, vehicle) {
    const position = positionOf(vehicle);
    if (!position) return [];

    const path = routePath(run.pattern);
    const stopped = sent(vehicle, 'currentStatus') === STOPPED_AT;
    const still = stopped || sent(vehicle.position, 'speed') <= STANDING_METRES_A_SECOND;

    return nearestPasses(path, position).map(metres => {
        const { nextStop, progress } = placeAlong(path, metres);
        const gapTo = place => Math.abs(path.stopAlong[place] - metres);
        const nearest = nextStop > 0 && gapTo(nextStop - 1) < gapTo(nextStop) ? nextStop - 1 : nextStop;
        if (gapTo(nearest) > AT_STOP_METRES) return { nextStop, progress, standing: false };
        return still
            ? standingAt(nearest)
            : { nextStop: nearest, progress: nearest === nextStop ? progress : 1, standing: false };
    });
}

/**
 * Where a vehicle is on its run at the instant `at`: `{ nextStop, progress, standing }`, or null when what it sent
 * does not say. `progress` is the share of the way from the stop before `nextStop`, at which a `standing` vehicle is.
 */
export function placeVehicle(run, vehicle, at) {
    const lead = ({ nextStop, progress }) => run.timeAt(nextStop, progress, at) - at;
    const likeliest = readings => leastBy(readings, reading => Math.abs(lead(reading)));
    const named = placesNamed(run.pattern, vehicle.stopId, sent(vehicle, 'currentStopSequence'));
    if (named.length > 0 && vehicle.currentStatus === STOPPED_AT) return likeliest(named.map(standingAt));

    const located = readingsOfPosition(run, vehicle);
    if (named.length > 0) {
        const onLegTo = nextStop => ({
            nextStop,
            progress: located.find(other => other.nextStop === nextStop)?.progress ?? run.progressTo(nextStop, at),
            standing: false,
        });
        return likeliest(named.map(onLegTo));
    }

    const begun = run.hasBegun(at);
    const atStart = reading => reading.nextStop === 0 || (reading.nextStop === 1 && reading.standing);
    return likeliest(located.filter(reading => atStart(reading) || (begun && lead(reading) <= MOST_AHEAD))) ?? null;
}
