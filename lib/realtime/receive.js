import { keyOf, Run } from '../arrivals/Run.js';
import { MINUTE } from '../time.js';
import { decodeFeed, instantOf, TRIP } from './decode.js';
import { identifyRun, runOfVehicle } from './identify.js';
import { placeVehicle, positionOf } from './placeVehicle.js';
import { predict } from './predict.js';
import { isOver, remembered, withMemory } from './remember.js';

/**
 * Realtime is plain data, matched to one timetable on receipt:
 * `{ timetableId, lineIds, fetchedAt, headerAt, mismatched, runs: { key: run }, strays }`.
 * A run is what `identifyRun` gives, with its last `update`, its last `vehicle`, and `behind`: the number of its calls
 * that came due. Strays are vehicles that name a line but no run.
 */

const PREDICTIONS_COUNT_FOR = 10 * MINUTE;
const VEHICLES_COUNT_FOR = 3 * MINUTE;
const NOT_RUNNING = { [TRIP.CANCELED]: 'cancelled', [TRIP.DELETED]: 'deleted' };

/** The timetable's word on a trip's line comes first: some feeds' route ids are not the timetable's. */
const lineNamed = (timetable, trip, named) => (trip === 0 ? named.routeId : timetable.patternOfTrip(trip).lineId);

const lineOfIds = (timetable, ids) =>
    lineNamed(timetable, timetable.tripNumberIn(ids.bytes, ids.tripFrom, ids.tripTo), ids);

/** A feed's messages with the instant of each, oldest first, so that the newer of two for one run wins. */
function oldestFirst(messages, headerAt, now) {
    return messages
        .map(message => ({ message, sentAt: instantOf(message, 'timestamp') ?? headerAt ?? now }))
        .sort((a, b) => a.sentAt - b.sentAt)
        .map(({ message, sentAt }) => ({ message, sentAt: Math.min(sentAt, now) }));
}

function readTripUpdates(timetable, { lineIds, runs: before }, bytes, now) {
    const lines = new Set(lineIds);
    const heardLines = new Set();
    const { headerAt = null, updates } = decodeFeed(bytes, {
        wantsUpdate(ids) {
            const lineId = lineOfIds(timetable, ids);
            heardLines.add(lineId);
            return lines.has(lineId);
        },
    });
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
        runs[key] = withMemory(timetable, { ...identity, update }, before[key], now);
        matched++;
    }
    for (const [key, run] of Object.entries(before)) {
        const kept = runs[key] ?? remembered(timetable, run, now);
        if (kept) runs[key] = kept;
    }

    const allStrange = heardLines.size > 0 && ![...heardLines].some(lineId => timetable.line(lineId));
    return { fetchedAt: now, headerAt, mismatched: matched * 2 < updates.length || allStrange, runs };
}

function readVehicles(timetable, { lineIds, runs: before }, bytes, now) {
    const lines = new Set(lineIds);
    const extraIds = new Set(Object.values(before).flatMap(run => run.extraId ?? []));
    const { headerAt = null, vehicles } = decodeFeed(bytes, {
        wantsVehicle(ids) {
            const lineId = lineOfIds(timetable, ids);
            // A vehicle that names no trip may be named by a trip update.
            return lines.has(lineId) || !(lineId || ids.tripId) || (extraIds.size > 0 && extraIds.has(ids.tripId));
        },
    });
    const runs = Object.fromEntries(
        Object.entries(before).filter(([, run]) => run.update || !isOver(timetable, run, now)),
    );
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
            const id = message.vehicle?.id || String(strays.length);
            const lineId = lineNamed(timetable, timetable.tripNumber(message.trip.tripId), message.trip);
            strays.push({ ...seen, id, lineId });
        }
    }
    return { vehiclesHeaderAt: headerAt, runs, strays };
}

/**
 * Takes in the bytes of either feed or both, for the given lines only. `previous` is the last result, whose memory
 * keeps buses from vanishing or returning between fetches. Throws a Fault when a feed does not decode.
 */
export function receiveRealtime({ timetable, lineIds, tripUpdates, vehiclePositions, previous, now }) {
    const empty = {
        timetableId: timetable.id,
        fetchedAt: now,
        headerAt: null,
        mismatched: false,
        runs: {},
        strays: [],
    };
    const realtime = { ...(previous?.timetableId === timetable.id ? previous : empty), lineIds };

    if (tripUpdates) Object.assign(realtime, readTripUpdates(timetable, realtime, tripUpdates, now));
    if (vehiclePositions) Object.assign(realtime, readVehicles(timetable, realtime, vehiclePositions, now));
    return realtime;
}
