import { SECOND, serviceDayStart } from '../time.js';
import { Pattern } from '../timetable/Pattern.js';

export const keyOf = ({ trip, day, start, extraId }) =>
    trip === 0 ? `extra ${extraId}` : `${trip} ${day} ${start}${extraId ? ` ${extraId}` : ''}`;

export const lineOf = (timetable, { trip, lineId }) => (trip === 0 ? lineId : timetable.patternOfTrip(trip).lineId);

const clampShare = share => (share > 0 ? Math.min(1, share) : 0);

function patternOfJourney(timetable, { trip, lineId, journey }) {
    const listed = trip === 0 ? null : timetable.patternOfTrip(trip);
    const { calls, direction, headsign } = journey;
    const sameEnd = listed?.stopAt(listed.length - 1) === calls.at(-3);

    return new Pattern(timetable, {
        lineId: listed?.lineId ?? lineId,
        direction,
        headsign: headsign || (sameEnd ? listed.headsign : ''),
        calls,
    });
}

/**
 * One bus's journey: a trip on a service day. `live` is `{ trip, day, start }`, with whatever realtime has added to it.
 * A place counts the run's calls from 0.
 */
export class Run {
    constructor(timetable, live) {
        const { trip, day, start, journey } = live;
        this.timetable = timetable;
        this.live = live;
        this.pattern = journey ? patternOfJourney(timetable, live) : timetable.patternOfTrip(trip);
        this.times = journey?.times ?? timetable.runningTimesOf(trip);
        this.origin = journey?.origin ?? serviceDayStart(day, timetable.timezone) + start * SECOND;
    }

    get key() {
        return keyOf(this.live);
    }

    get tripId() {
        return this.live.extraId ?? this.timetable.tripIdOf(this.live.trip);
    }

    scheduledArrival(place) {
        return this.origin + this.times[place * 2] * SECOND;
    }

    scheduledDeparture(place) {
        return this.origin + this.times[place * 2 + 1] * SECOND;
    }

    shifted(place, arrivalDelay, departureDelay) {
        const arrival = this.scheduledArrival(place) + arrivalDelay * SECOND;
        const departure = this.scheduledDeparture(place) + departureDelay * SECOND;
        const at = place === 0 ? departure : arrival;
        return { at, departure: Math.max(at, departure) };
    }

    /** The timetable's `{ at, departure }` for a call. `at`, the time shown, is the departure at the first stop. */
    scheduled(place) {
        return this.shifted(place, 0, 0);
    }

    /** The last prediction for a call, however old, or null. */
    estimate(place) {
        const delays = this.live.update?.delays;
        return (delays?.[place * 2] ?? null) === null
            ? null
            : this.shifted(place, delays[place * 2], delays[place * 2 + 1]);
    }

    /**
     * The prediction that holds at `now`, or null. One that has aged out gives way to the timetable, unless that would
     * make a late bus vanish or bring back an early one that came due live.
     */
    prediction(place, now) {
        const estimate = this.estimate(place);
        if (!estimate) return null;

        const { fetchedAt, liveUntil } = this.live.update;
        const { at } = this.scheduled(place);
        const overdue = at < now && at < estimate.at;
        const cameDueLive = fetchedAt <= liveUntil && estimate.at <= liveUntil;
        return now <= liveUntil || overdue || cameDueLive ? estimate : null;
    }

    /** The best times for every call at `now`. A call is never later than the next, whose prediction may be earlier. */
    expected(now) {
        if (this.expectedAt === now) return this.expectedTimes;

        const calls = new Array(this.pattern.length);
        for (let place = calls.length - 1, latest = Infinity; place >= 0; place--) {
            const { at, departure } = this.prediction(place, now) ?? this.scheduled(place);
            calls[place] = { at: Math.min(at, latest), departure: Math.min(departure, latest) };
            latest = calls[place].at;
        }
        this.expectedAt = now;
        return (this.expectedTimes = calls);
    }

    hasBegun(now) {
        return now >= this.expected(now)[0].departure;
    }

    lastKnownEnd() {
        const last = this.pattern.length - 1;
        return Math.max(this.scheduled(last).at, this.estimate(last)?.at ?? 0);
    }

    /** When the bus is expected `progress` of the way to `nextStop`. */
    timeAt(nextStop, progress, now) {
        const calls = this.expected(now);
        if (nextStop === 0) return calls[0].at;

        const left = calls[nextStop - 1].departure;
        return left + progress * ((calls[nextStop]?.at ?? left) - left);
    }

    /** The share of the time to `nextStop`, from the stop before, that has passed. */
    progressTo(nextStop, now) {
        const left = this.timeAt(nextStop, 0, now);
        return clampShare((now - left) / (this.timeAt(nextStop, 1, now) - left));
    }

    /** Where the bus is by its times alone, or null before it has begun and after it has ended. */
    placeByTime(now) {
        const nextStop = this.expected(now).findIndex(call => call.at > now);
        return nextStop <= 0 ? null : { nextStop, progress: this.progressTo(nextStop, now), standing: false };
    }

    /** What the vehicle last reported, while that counts. */
    vehicleAt(now) {
        const { vehicle } = this.live;
        return vehicle && now <= vehicle.liveUntil ? vehicle : null;
    }
}
