import { keyOf, Run } from '../arrivals/Run.js';
import { leastBy } from '../leastBy.js';
import { MINUTE } from '../time.js';
import { decodeFeed, instantOf, TRIP } from './decode.js';
import { identifyRun } from './identify.js';
import { matchRun } from './matchRun.js';
import { placeVehicle, positionOf } from './placeVehicle.js';
import { predict } from './predict.js';
import { remembered, withMemory } from './remember.js';

/**
 * Realtime is plain data, matched to one timetable on receipt:
 * `{ timetableId, lineIds, fetchedAt, headerAt, runs: { key: run }, strays, heard, matched }`.
 * A run is what `identifyRun` gives, with its last `update`, its last `vehicle`, and `behind`: the number of its calls
 * that came due. Strays are vehicles that name a line but no run. `matched` of the `heard` trips are in the timetable.
 */

const PREDICTIONS_COUNT_FOR = 10 * MINUTE;
const VEHICLES_COUNT_FOR = 3 * MINUTE;
const NOT_RUNNING = { [TRIP.CANCELED]: 'cancelled', [TRIP.DELETED]: 'deleted' };

function onLines(timetable, lineIds) {
    const lines = new Set(lineIds);

    return ({ tripId, routeId }) => {
        const trip = timetable.tripNumber(tripId);
        return lines.has(trip === 0 ? routeId : timetable.patternOfTrip(trip).lineId);
    };
}

/** A feed's messages with the instant of each, oldest first, so that the newer of two for one run wins. */
function oldestFirst(messages, headerAt, now) {
    return messages
        .map(message => ({ message, sentAt: instantOf(message, 'timestamp') ?? headerAt ?? now }))
        .sort((a, b) => a.sentAt - b.sentAt)
        .map(({ message, sentAt }) => ({ message, sentAt: Math.min(sentAt, now) }));
}

/** `previous`, if it was matched to this timetable. */
export const realtimeFor = (timetable, previous) => (previous?.timetableId === timetable.id ? previous : null);

/** Takes in a trip updates feed. Throws a Fault when it does not decode. */
export function receiveTripUpdates({ timetable, lineIds, bytes, previous, now }) {
    const { headerAt, updates } = decodeFeed(bytes, { wantsUpdate: onLines(timetable, lineIds) });
    const before = realtimeFor(timetable, previous) ?? { runs: {}, strays: [] };
    const runs = {};
    let matched = 0;

    for (const { message, sentAt } of oldestFirst(updates, headerAt, now)) {
        const identity = identifyRun(timetable, message, Math.min(headerAt ?? now, now));
        if (!identity) continue;

        const update = {
            ...predict(new Run(timetable, identity), message),
            status: NOT_RUNNING[message.trip.scheduleRelationship] ?? 'running',
            vehicleId: message.vehicle?.id || null,
            fetchedAt: now,
            liveUntil: sentAt + PREDICTIONS_COUNT_FOR,
        };
        const key = keyOf(identity);
        runs[key] = withMemory(timetable, { ...identity, update }, before.runs[key], now);
        matched++;
    }
    for (const [key, run] of Object.entries(before.runs)) {
        const kept = runs[key] ?? remembered(timetable, run, now);
        if (kept) runs[key] = kept;
    }

    const counts = { heard: updates.length, matched };
    return {
        ...before,
        timetableId: timetable.id,
        lineIds,
        fetchedAt: now,
        headerAt: headerAt ?? null,
        runs,
        ...counts,
    };
}

/** The run that a vehicle serves: the one it names, else the one under way among those whose update names it. */
function runOfVehicle(timetable, runs, { trip, vehicle }, sentAt) {
    const known = Object.values(runs);
    const extra =
        trip?.tripId && known.find(run => run.extraId === trip.tripId && run.extraId !== timetable.tripIdOf(run.trip));
    if (extra) return extra;

    const number = timetable.tripNumber(trip?.tripId ?? '');
    const vague = number !== 0 && timetable.calendar.frequenciesOf(number) && !trip.startTime;
    const assigned = known.filter(
        run => vehicle?.id && run.update?.vehicleId === vehicle.id && (number === 0 || run.trip === number),
    );
    const named = trip && !vague && !assigned.some(run => run.trip === number) && matchRun(timetable, trip, [], sentAt);
    if (named) return runs[keyOf(named)] ?? named;
    if (number === 0 && trip?.tripId) return undefined;

    const unfinished = assigned
        .map(run => new Run(timetable, run))
        .filter(run => run.lastKnownEnd() >= sentAt || number !== 0);
    return leastBy(unfinished, run => Math.abs(run.origin - sentAt))?.live;
}

/** Adds a vehicle positions feed to `realtime`. Throws a Fault when it does not decode. */
export function receiveVehicles({ timetable, realtime, bytes, now }) {
    const wanted = onLines(timetable, realtime.lineIds);
    const { headerAt, vehicles } = decodeFeed(bytes, {
        wantsVehicle: trip => wanted(trip) || !(trip.tripId || trip.routeId),
    });
    const runs = { ...realtime.runs };
    const strays = [];

    for (const { message, sentAt } of oldestFirst(vehicles, headerAt, now)) {
        const seen = { position: positionOf(message), liveUntil: sentAt + VEHICLES_COUNT_FOR };
        if (now > seen.liveUntil || message.trip?.scheduleRelationship in NOT_RUNNING) continue;

        const live = runOfVehicle(timetable, runs, message, sentAt);
        if (live) {
            const run = new Run(timetable, live);
            const vehicle = { ...seen, place: placeVehicle(run, message, sentAt), begun: run.hasBegun(sentAt) };
            runs[run.key] = { ...live, vehicle };
        } else if (seen.position && message.trip) {
            const trip = timetable.tripNumber(message.trip.tripId);
            const lineId = trip === 0 ? message.trip.routeId : timetable.patternOfTrip(trip).lineId;
            strays.push({ ...seen, lineId, id: message.vehicle?.id || String(strays.length) });
        }
    }
    return { ...realtime, runs, strays };
}

/** Takes in either feed or both. */
export function receiveRealtime({ timetable, lineIds, tripUpdates, vehiclePositions, previous, now }) {
    const realtime = tripUpdates
        ? receiveTripUpdates({ timetable, lineIds, bytes: tripUpdates, previous, now })
        : (realtimeFor(timetable, previous) ?? {
              timetableId: timetable.id,
              lineIds,
              fetchedAt: now,
              runs: {},
              strays: [],
          });
    return vehiclePositions ? receiveVehicles({ timetable, realtime, bytes: vehiclePositions, now }) : realtime;
}
