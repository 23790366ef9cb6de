import { memoByObject } from '../memo.js';
import { leastBy } from '../leastBy.js';
import { DAY_SECONDS, dayAt, HOUR, parseDay, SECOND, serviceDayStart } from '../time.js';
import { NO_TRIP } from '../timetable/Timetable.js';
import { instantOf, TRIP } from './decode.js';
import { placesOfUpdate } from './matchStops.js';

const SAME_RUN_WITHIN = 12 * HOUR;

export function parseStartTime(text) {
    const [, hours, minutes, seconds = 0] = /^(\d{1,3}):(\d\d)(?::(\d\d))?$/.exec(text?.trim()) ?? [];
    return hours === undefined ? null : hours * 3600 + minutes * 60 + Number(seconds);
}

/** A line's trips by the time of day at which they leave, and under null those that run by frequency. */
const tripsByStart = memoByObject((timetable, lineId) => {
    const trips = new Map();
    for (const trip of timetable.patternsOf(lineId).flatMap(pattern => [...pattern.trips])) {
        const arrival = timetable.startOfTrip(trip);
        const starts = [arrival, arrival + timetable.runningTimesOf(trip)[1]].map(time => time % DAY_SECONDS);
        for (const start of new Set(timetable.calendar.frequenciesOf(trip) ? [null] : starts)) {
            if (!trips.has(start)) trips.set(start, []);
            trips.get(start).push(trip);
        }
    }
    return trips;
});

/** The trips that a descriptor can mean: by its id, else by line, direction and start time. */
function tripsNamed(timetable, descriptor) {
    const trip = timetable.tripNumber(descriptor.tripId);
    if (trip !== NO_TRIP) return [trip];

    const start = parseStartTime(descriptor.startTime);
    const extra = [TRIP.ADDED, TRIP.NEW].includes(descriptor.scheduleRelationship);
    if (start === null || extra || !timetable.line(descriptor.routeId)) return [];

    const byStart = tripsByStart(timetable, descriptor.routeId);
    const inWindow = number => timetable.calendar.frequenciesOf(number).some(w => w.start <= start && start < w.end);
    return [...(byStart.get(start % DAY_SECONDS) ?? []), ...(byStart.get(null) ?? []).filter(inWindow)].filter(
        number => {
            const { direction } = timetable.patternOfTrip(number);
            return (
                direction === null || !Object.hasOwn(descriptor, 'directionId') || direction === descriptor.directionId
            );
        },
    );
}

/** When the trip began, if the first absolute time among the stop updates is on time. */
function impliedOrigin(timetable, trip, stopUpdates) {
    for (const update of stopUpdates) {
        const at = instantOf(update.arrival, 'time') ?? instantOf(update.departure, 'time');
        const [place] = at ? placesOfUpdate(timetable.patternOfTrip(trip), update) : [];
        if (place !== undefined) return at - timetable.runningTimesOf(trip)[place * 2] * SECOND;
    }
    return null;
}

/** The departure that a frequency trip's windows generate nearest to `seconds`. */
function nearestDeparture(windows, seconds) {
    const nearest = windows.map(({ start, end, headway }) => {
        const last = Math.ceil((end - start) / headway) - 1;
        return start + headway * Math.max(0, Math.min(last, Math.round((seconds - start) / headway)));
    });
    return leastBy(nearest, departure => Math.abs(departure - seconds));
}

/** A trip's run on one day, and how far that is from the times in the message. */
function runOnDay(timetable, trip, day, { namedStart, origin, sentAt }) {
    const dayStart = serviceDayStart(day, timetable.timezone);
    const times = timetable.runningTimesOf(trip);
    const windows = timetable.calendar.frequenciesOf(trip);
    const run = { trip, day, start: timetable.startOfTrip(trip) };

    if (windows) {
        const departure = namedStart ?? ((origin ?? sentAt) - dayStart) / SECOND + times[1];
        run.replaces = nearestDeparture(windows, departure) - times[1];
        run.start = namedStart === null ? run.replaces : namedStart - times[1];
    }
    const begins = dayStart + run.start * SECOND;
    const ends = begins + times.at(-1) * SECOND;
    return { run, gap: origin === null ? Math.max(0, begins - sentAt, sentAt - ends) : Math.abs(origin - begins) };
}

function matchDay(timetable, trip, descriptor, stopUpdates, sentAt) {
    const origin = impliedOrigin(timetable, trip, stopUpdates);
    const clues = { namedStart: parseStartTime(descriptor.startTime), origin, sentAt };
    const namedDay = parseDay(descriptor.startDate);

    if (namedDay !== null && timetable.runsOn(trip, namedDay)) {
        const named = runOnDay(timetable, trip, namedDay, clues);
        if (origin === null || named.gap <= SAME_RUN_WITHIN) return { ...named, listed: true };
    }

    const likelyDay = dayAt((origin ?? sentAt) - timetable.startOfTrip(trip) * SECOND, timetable.timezone);
    const nearby = [-2, -1, 0, 1].map(step => runOnDay(timetable, trip, likelyDay + step, clues));
    const listed = leastBy(
        nearby.filter(({ run }) => timetable.runsOn(trip, run.day)),
        ({ gap }) => gap,
    );
    // A date on which the trip does not run is put right only when it can be the calendar date of a late-night run.
    const meant =
        origin === null && namedDay !== null
            ? listed?.run.day === namedDay - 1 && listed.run.start >= DAY_SECONDS
            : true;
    if (listed && meant && (listed.gap <= SAME_RUN_WITHIN || (origin === null && namedDay === null))) {
        return { ...listed, listed: true };
    }
    // Absolute times show that the bus is running, whatever the calendar says.
    return origin === null ? null : { ...leastBy(nearby, ({ gap }) => gap), listed: false };
}

/**
 * The run that a trip descriptor means, as `{ trip, day, start }`, or null. `start` is the seconds from the service
 * day's start to the first arrival. A frequency run also has `replaces`, the start of the generated run nearest to it.
 */
export function matchRun(timetable, descriptor, stopUpdates, sentAt) {
    const trips = tripsNamed(timetable, descriptor);
    const byId = timetable.tripNumber(descriptor.tripId) !== NO_TRIP;
    const matches = trips
        .map(trip => matchDay(timetable, trip, descriptor, stopUpdates, sentAt))
        .filter(match => match && (byId || match.listed));
    if (matches.length <= 1) return matches[0]?.run ?? null;

    // Branches of a line can leave at the same time: the stops tell them apart.
    const strangers = ({ run }) =>
        stopUpdates.filter(update => placesOfUpdate(timetable.patternOfTrip(run.trip), update).length === 0).length;
    const namedDay = parseDay(descriptor.startDate);
    const otherDay = ({ run }) => (namedDay === null || run.day === namedDay ? 0 : 1);
    return matches.sort((a, b) => otherDay(a) - otherDay(b) || strangers(a) - strangers(b) || a.gap - b.gap)[0].run;
}
