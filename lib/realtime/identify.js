import { keyOf, Run } from '../arrivals/Run.js';
import { leastBy } from '../leastBy.js';
import { dayAt, HOUR, parseDay, SECOND, serviceDayStart } from '../time.js';
import { instantOf, sent, STOP, TRIP } from './decode.js';
import { matchRun, parseStartTime } from './matchRun.js';
import { placesOfUpdate } from './matchStops.js';

const NO_BOARDING = 1;

const timesOf = (update, field) => {
    const [arrival, departure] = [instantOf(update.arrival, field), instantOf(update.departure, field)];
    return (arrival ?? departure) ? [arrival ?? departure, departure ?? arrival] : null;
};

/** The calls of a trip that takes its stops from the update, or null when that gives no stop with a time. */
function ownJourney(timetable, { trip, stopTimeUpdate, tripProperties }, replaced) {
    const served = stopTimeUpdate.filter(update => update.scheduleRelationship !== STOP.SKIPPED);
    const calls = [];
    const times = [];

    served.forEach((update, i) => {
        const stop = timetable.stopNumber(update.stopId);
        const predicted = timesOf(update, 'time');
        const planned = timesOf(update, 'scheduledTime');
        if (stop === 0 || !(predicted ?? planned)) return;

        const [place] = replaced ? placesOfUpdate(replaced.pattern, update) : [];
        const listed =
            place === undefined ? null : [replaced.scheduledArrival(place), replaced.scheduledDeparture(place)];
        const closed = i === served.length - 1 || update.stopTimeProperties?.pickupType === NO_BOARDING;
        calls.push(stop, sent(update, 'stopSequence') ?? i, closed ? NO_BOARDING : 0);
        times.push(...(planned ?? listed ?? predicted));
    });
    if (calls.length === 0) return null;

    return {
        calls,
        origin: times[0],
        times: times.map(at => Math.round((at - times[0]) / SECOND)),
        direction: sent(trip, 'directionId') ?? replaced?.pattern.direction ?? null,
        headsign: tripProperties?.tripHeadsign || '',
    };
}

function duplicate(timetable, trip, { tripId, startDate, startTime }, sentAt) {
    const departure = parseStartTime(startTime);
    if (departure === null) return null;

    const start = departure - timetable.runningTimesOf(trip)[1];
    const today = dayAt(sentAt, timetable.timezone);
    const passedMidnight = serviceDayStart(today, timetable.timezone) + start * SECOND - sentAt > 12 * HOUR;
    return { trip, day: parseDay(startDate) ?? today - (passedMidnight ? 1 : 0), start, extraId: tripId };
}

/**
 * Which run a trip update is about, as the plain data that a Run is made from, or null when that cannot be told.
 * Besides `matchRun`'s fields: `extraId` names a trip that the timetable lacks, and `journey` holds stops of its own.
 */
export function identifyRun(timetable, tripUpdate, sentAt) {
    const { trip: descriptor, tripProperties, stopTimeUpdate, vehicle } = tripUpdate;
    const relationship = descriptor.scheduleRelationship;
    const trip = timetable.tripNumber(descriptor.tripId);

    if (trip !== 0 && relationship === TRIP.DUPLICATED) {
        const copy = tripProperties ?? descriptor;
        return duplicate(timetable, trip, { ...copy, tripId: copy.tripId || descriptor.tripId }, sentAt);
    }
    if (trip !== 0 && relationship === TRIP.ADDED && !timetable.calendar.frequenciesOf(trip)) {
        // Before DUPLICATED existed, a copy was sent as ADDED with the original's id and another start time.
        const copy = duplicate(timetable, trip, descriptor, sentAt);
        if (copy && copy.start !== timetable.startOfTrip(trip)) return copy;
    }

    const run = matchRun(timetable, descriptor, stopTimeUpdate, sentAt);
    if (run) {
        const journey = relationship === TRIP.REPLACEMENT && ownJourney(timetable, tripUpdate, new Run(timetable, run));
        return journey ? { ...run, journey } : run;
    }

    const extra = [TRIP.ADDED, TRIP.NEW, TRIP.REPLACEMENT, TRIP.DUPLICATED, TRIP.UNSCHEDULED].includes(relationship);
    const journey = extra && timetable.line(descriptor.routeId) && ownJourney(timetable, tripUpdate, null);
    const extraId =
        tripProperties?.tripId || descriptor.tripId || `${descriptor.routeId} ${descriptor.startTime || vehicle?.id}`;
    return journey ? { trip: 0, lineId: descriptor.routeId, extraId, journey } : null;
}

/** Which run a vehicle serves, as one of `runs` or as `matchRun` gives it. Undefined when that cannot be told. */
export function runOfVehicle(timetable, runs, { trip: descriptor, vehicle }, sentAt) {
    const known = Object.values(runs);
    const tripId = descriptor?.tripId ?? '';
    const trip = timetable.tripNumber(tripId);
    const extra = trip === 0 && known.find(run => run.extraId === tripId);
    if (extra) return extra;

    // Its trip updates have times, which say better than a bare descriptor which run of a trip this is.
    const assigned = known
        .filter(live => live.update?.status === 'running' && live.update.vehicleId === vehicle?.id)
        .map(live => new Run(timetable, live));
    const nearest = candidates =>
        leastBy(candidates, run => Math.max(run.origin - sentAt, sentAt - run.lastKnownEnd()))?.live;
    const ofTrip = trip !== 0 && nearest(assigned.filter(run => run.live.trip === trip));
    if (ofTrip) return ofTrip;

    const anyRun = trip !== 0 && timetable.calendar.frequenciesOf(trip) && !descriptor.startTime;
    const named = descriptor && !anyRun && matchRun(timetable, descriptor, [], sentAt);
    if (named) return runs[keyOf(named)] ?? named;
    return tripId ? undefined : nearest(assigned);
}
