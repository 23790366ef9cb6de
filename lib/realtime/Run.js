import { memoByObject } from '../memo.js';
import { MINUTE, SECOND, serviceDayStart } from '../time.js';
import { Pattern } from '../timetable/Pattern.js';
import { NO_TRIP } from '../timetable/Timetable.js';

/**
 * A RunRecord is one bus's journey as plain data. A place counts its calls from 0.
 * - `trip`, `day` and `start`: a trip's number, its service day, and the seconds from that day's start to its first
 *   arrival. A frequency run also has `replaces`, the start of the generated run that it stands for.
 * - `extraId`: the id of a bus that the timetable lacks. It copies `trip`, or has NO_TRIP and a `routeId`.
 *   `extraVehicle` tells it from another bus under the same id.
 * - `journey`: `{ calls, origin, times, direction, headsign }`, when realtime gave it stops of its own.
 * - `update`: what `predict` gives, with `status` ('running', 'cancelled' or 'deleted'), `vehicleId`, and Times.
 *   It is `dropped` once the feed no longer mentions the run.
 * - `vehicle`: `{ position, leg, lateBy, begun }`, and Times. `lateBy` is in seconds behind the timetable.
 * - `behind`: how many of its calls are known to have come due.
 *
 * Times are `sentAt`, the data's own; `receivedAt`, when it first came; and `liveUntil`, after which it is muted.
 * A Leg is `{ nextStop, progress, standing }`: the share of the way to the place `nextStop` from the one before, at
 * which a `standing` bus is.
 */

const SEEN_LATE_BY = 2 * MINUTE;
// How far a prediction and a position may disagree and still tell of the same moment.
const SLACK = 2 * MINUTE;

export const keyOf = ({ trip, day = '', start = '', extraId = '', extraVehicle = '' }) =>
    `${trip} ${day} ${start} ${extraId} ${extraVehicle}`;

const stopsOf = memoByObject(pattern => pattern.stopNumbers().join());

/** The same for the runs of one line that are one bus: trips with the same stops and times on the same day. */
export function busKeyOf(timetable, record) {
    const { trip, day, start, replaces = start, extraId } = record;
    if (extraId) return keyOf(record);
    return `${day} ${replaces} ${timetable.data.trips.times[trip]} ${stopsOf(timetable.patternOfTrip(trip))}`;
}

export const lineOf = (timetable, { trip, routeId }) =>
    trip === NO_TRIP ? timetable.lineIdOf(routeId) : timetable.patternOfTrip(trip).lineId;

/** The place of the call that a bus on `leg` is making, or makes next. */
export const callOfLeg = ({ nextStop, standing }) => nextStop - (standing ? 1 : 0);

const clampShare = share => (share > 0 ? Math.min(1, share) : 0);

function patternOfJourney(timetable, { trip, routeId, journey: { calls, direction, headsign } }) {
    const listed = trip === NO_TRIP ? null : timetable.patternOfTrip(trip);
    const endsAlike = pattern => pattern.stopAt(pattern.length - 1) === calls.at(-3);
    const usual = [listed ?? [], timetable.patternsOf(listed?.routeId ?? routeId)].flat().find(endsAlike);

    return new Pattern(timetable, {
        routeId: listed?.routeId ?? routeId,
        direction: direction ?? usual?.direction,
        headsign: headsign || usual?.headsign,
        calls,
    });
}

/** A RunRecord with its timetable, which gives its times and its whereabouts. */
export class Run {
    constructor(timetable, record) {
        const { trip, day, start, journey } = record;
        this.timetable = timetable;
        this.record = record;
        this.pattern = journey ? patternOfJourney(timetable, record) : timetable.patternOfTrip(trip);
        this.times = journey?.times ?? timetable.runningTimesOf(trip);
        this.origin = journey?.origin ?? serviceDayStart(day, timetable.timezone) + start * SECOND;
        /** The vehicle's last report, while no newer update has the bus elsewhere. */
        this.sighting = record.vehicle?.leg && !this.isUpdateElsewhere() ? record.vehicle : null;
    }

    get key() {
        return keyOf(this.record);
    }

    get tripId() {
        return this.record.extraId ?? this.timetable.tripIdOf(this.record.trip);
    }

    scheduledArrival(place) {
        return this.origin + this.times[place * 2] * SECOND;
    }

    scheduledDeparture(place) {
        return this.origin + this.times[place * 2 + 1] * SECOND;
    }

    shifted(place, arrivalDelay, departureDelay, liveUntil = null) {
        const arrival = this.scheduledArrival(place) + arrivalDelay * SECOND;
        const departure = this.scheduledDeparture(place) + departureDelay * SECOND;
        const at = place === 0 ? departure : arrival;
        return { at, departure: Math.max(at, departure), liveUntil };
    }

    /** The timetable's `{ at, departure }` for a call. `at`, the time shown, is the departure at the first stop. */
    scheduled(place) {
        return this.shifted(place, 0, 0);
    }

    /** The last update's `{ at, departure, liveUntil }` for a call, however old, or null. */
    predicted(place) {
        const { delays, liveUntil } = this.record.update ?? {};
        return (delays?.[place * 2] ?? null) === null
            ? null
            : this.shifted(place, delays[place * 2], delays[place * 2 + 1], liveUntil);
    }

    /** Whether the update has the bus beyond a call. Some feeds name only the main stops, so one left out may be ahead. */
    hasLeft(place) {
        const { direct, delays, sentAt } = this.record.update;
        const next = direct.find(each => each >= place);
        if (next === undefined) return false;

        const leaves = this.scheduledDeparture(place) + delays[next * 2 + (next === place ? 1 : 0)] * SECOND;
        return leaves <= sentAt + (direct[0] === place + 1 ? SLACK : 0);
    }

    /** Whether a newer update has left behind the stop that the vehicle was at or heading for, or has yet to reach it. */
    isUpdateElsewhere() {
        const { update, vehicle } = this.record;
        if (!(update?.sentAt > vehicle.sentAt)) return false;

        const place = callOfLeg(vehicle.leg);
        const before = update.direct.findLast(each => each < place);
        if (before !== undefined && this.predicted(before).at > update.sentAt) return true;

        // A prediction that had long passed when the bus was seen there is no news of it.
        const overdue = update.direct.includes(place) && this.predicted(place).departure < vehicle.sentAt - SLACK;
        return !overdue && this.hasLeft(place);
    }

    /** A call's times by how late the vehicle was seen, where no prediction was still ahead or did as well. Else null. */
    estimateFromPosition(place, predicted) {
        const { vehicle } = this.record;
        if (!vehicle?.leg || !vehicle.begun || callOfLeg(vehicle.leg) > place) return null;
        if (!this.sighting && (predicted || this.hasLeft(place))) return null;

        // Judged as of the newest data, so that time alone never puts a bus back.
        const judgedAt = Math.max(vehicle.receivedAt, this.record.update?.receivedAt ?? 0);
        if (predicted?.at > judgedAt && judgedAt <= predicted.liveUntil) return null;

        const estimate = this.shifted(place, vehicle.lateBy, vehicle.lateBy, vehicle.liveUntil);
        return estimate.at - (predicted ?? this.scheduled(place)).at > SEEN_LATE_BY ? estimate : null;
    }

    /**
     * The estimate that holds at `now`, or null. Once it has aged out or been dropped, a late bus keeps it, and an early
     * one falls back to the timetable unless it came due.
     */
    estimate(place, now) {
        const predicted = this.predicted(place);
        const estimate = this.estimateFromPosition(place, predicted) ?? predicted;
        const holds =
            estimate && (Math.min(now, estimate.at) <= estimate.liveUntil || estimate.at > this.scheduled(place).at);
        return holds ? estimate : null;
    }

    /** The best times for every call at `now`. A call is never later than the next, whose prediction may be earlier. */
    expected(now) {
        if (this.expectedAt === now) return this.expectedTimes;

        const calls = new Array(this.pattern.length);
        for (let place = calls.length - 1, latest = Infinity; place >= 0; place--) {
            const { at, departure } = this.estimate(place, now) ?? this.scheduled(place);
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
        const seenLate = Math.max(0, this.record.vehicle?.lateBy ?? 0) * SECOND;
        return Math.max(this.scheduled(last).at + seenLate, this.predicted(last)?.at ?? 0);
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

    /** The Leg that the bus is on by its times alone, or null before it has begun and after it has ended. */
    legByTime(now) {
        const nextStop = this.expected(now).findIndex(call => call.at > now);
        return nextStop <= 0 ? null : { nextStop, progress: this.progressTo(nextStop, now), standing: false };
    }

    /** The vehicle's report, while it can be stated as fact. */
    sightingAt(now) {
        const { sighting } = this;
        // Before its run begins, a vehicle beyond the first stop is still on the trip before.
        return sighting && now <= sighting.liveUntil && (sighting.begun || callOfLeg(sighting.leg) === 0)
            ? sighting
            : null;
    }

    /**
     * The one account of where the bus is: `{ leg, position, placedBy }`, or null when it is not under way. `placedBy` is
     * 'vehicle', which alone may give a `position`, 'prediction' or 'timetable'.
     */
    whereabouts(now) {
        const sighting = this.sightingAt(now);
        if (sighting) return { leg: sighting.leg, position: sighting.position, placedBy: 'vehicle' };

        const byTime = this.legByTime(now);
        if (!byTime) return null;

        // A bus is never further back than it was last seen.
        const { leg: seen, begun } = this.record.vehicle ?? {};
        const leg = begun && seen?.nextStop > byTime.nextStop ? { ...seen, standing: false } : byTime;
        const isLive = now <= this.estimate(byTime.nextStop, now)?.liveUntil;
        return { leg, position: null, placedBy: isLive ? 'prediction' : 'timetable' };
    }
}
