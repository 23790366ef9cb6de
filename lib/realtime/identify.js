import { addTo } from '../addTo.js';
import { leastBy } from '../leastBy.js';
import { dayAt, HOUR, parseDay, SECOND, serviceDayStart } from '../time.js';
import { NO_TRIP } from '../timetable/Timetable.js';
import { instantOf, sentField, STOP, TRIP } from './decode.js';
import { matchRun, parseStartTime } from './matchRun.js';
import { placesOfUpdate } from './matchStops.js';
import { keyOf, Run } from './Run.js';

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
        calls.push(stop, sentField(update, 'stopSequence') ?? i, closed ? NO_BOARDING : 0);
        times.push(...(planned ?? listed ?? predicted));
    });
    if (calls.length === 0) return null;

    return {
        calls,
        origin: times[0],
        times: times.map(at => Math.round((at - times[0]) / SECOND)),
        direction: sentField(trip, 'directionId') ?? replaced?.pattern.direction ?? null,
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
 * Which run a trip update is about, as the start of a RunRecord, or null when that cannot be told.
 */
export function identifyRun(timetable, tripUpdate, sentAt) {
    const { trip: descriptor, tripProperties, stopTimeUpdate, vehicle } = tripUpdate;
    const relationship = descriptor.scheduleRelationship;
    const trip = timetable.tripNumber(descriptor.tripId);

    if (trip !== NO_TRIP && relationship === TRIP.DUPLICATED) {
        const copy = tripProperties ?? descriptor;
        return duplicate(timetable, trip, { ...copy, tripId: copy.tripId || descriptor.tripId }, sentAt);
    }
    if (trip !== NO_TRIP && relationship === TRIP.ADDED && !timetable.calendar.frequenciesOf(trip)) {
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
    return journey ? { trip: NO_TRIP, routeId: descriptor.routeId, extraId, journey } : null;
}

/**
 * A feed's `{ message }`s that name a run, each with its `identity`. A bus that is added under the id of a run which
 * another vehicle serves, in this feed or by `before`, is an extra one.
 */
export function identifyRuns(timetable, updates, before, sentAt) {
    const isAdded = ({ trip }) => [TRIP.ADDED, TRIP.NEW, TRIP.DUPLICATED].includes(trip.scheduleRelationship);
    const found = updates
        .map(update => ({ ...update, identity: identifyRun(timetable, update.message, sentAt) }))
        .filter(({ identity }) => identity);
    const vehicleOn = new Map([...before].map(([key, record]) => [key, record.update?.vehicleId]));
    for (const { message, identity } of found)
        if (!isAdded(message)) vehicleOn.set(keyOf(identity), message.vehicle?.id);

    return found.map(update => {
        const { message, identity } = update;
        const [own, other] = [message.vehicle?.id, vehicleOn.get(keyOf(identity))];
        if (!isAdded(message) || !own || !other || own === other) return update;
        return {
            ...update,
            identity: { ...identity, extraId: identity.extraId ?? message.trip.tripId, extraVehicle: own },
        };
    });
}

function groupedBy(records, keyFor) {
    const groups = new Map();
    for (const record of records) addTo(groups, keyFor(record), record);
    return groups;
}

/** Returns a function that says which run a vehicle serves: one of the Map `runs`, one from `matchRun`, or undefined. */
export function runFinder(timetable, runs) {
    const running = [...runs.values()].filter(({ update }) => update?.status === 'running');
    const byVehicle = groupedBy(running, record => record.update.vehicleId);
    const byExtraId = groupedBy(running, record => record.extraId);

    return function runOf({ trip: descriptor, vehicle }, sentAt) {
        const tripId = descriptor?.tripId ?? '';
        const trip = timetable.tripNumber(tripId);
        const extras = (trip === NO_TRIP && byExtraId.get(tripId)) || [];
        if (extras.length > 0) return extras.find(record => record.update.vehicleId === vehicle?.id) ?? extras[0];

        // Its trip updates have times, which say better than a bare descriptor which run of a trip this is.
        const assigned = byVehicle.get(vehicle?.id) ?? [];
        const gapTo = run => Math.max(run.origin - sentAt, sentAt - run.lastKnownEnd());
        const nearest = records => leastBy(records, record => gapTo(new Run(timetable, record)));
        const ofTrip = trip !== NO_TRIP && nearest(assigned.filter(record => record.trip === trip));
        if (ofTrip) return ofTrip;

        const anyRun = trip !== NO_TRIP && timetable.calendar.frequenciesOf(trip) && !descriptor.startTime;
        const named = descriptor && !anyRun && matchRun(timetable, descriptor, [], sentAt);
        return named || (tripId ? undefined : nearest(assigned));
    };
}
