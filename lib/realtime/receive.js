import { checkLimit } from '../limits.js';
import { MINUTE } from '../time.js';
import { NO_TRIP } from '../timetable/Timetable.js';
import { decodeFeed, instantOf, TRIP } from './decode.js';
import { identifyRuns, runFinder } from './identify.js';
import { placeVehicle, positionOf } from './placeVehicle.js';
import { predict } from './predict.js';
import { hasPredictions, isOver, remembered, withMemory } from './remember.js';
import { keyOf, Run } from './Run.js';

/**
 * Realtime is plain data, matched to one timetable on receipt: `{ timetableId, lineIds, stamps, mismatched, runs, strays }`.
 * `runs` lists RunRecords. Strays are vehicles that name a line but no run. `stamps` is the last reply's
 * `{ headerAt, tripsAt }`, and `mismatched` says that the feed seems to be for another timetable.
 */

const PREDICTIONS_COUNT_FOR = 10 * MINUTE;
const VEHICLES_COUNT_FOR = 3 * MINUTE;
const VEHICLE_FEED_SILENT_FOR = MINUTE;
const NOT_RUNNING = new Map([
    [TRIP.CANCELED, 'cancelled'],
    [TRIP.DELETED, 'deleted'],
]);

/** The timetable's word on a trip's line comes first: some feeds' route ids are not the timetable's. */
const lineNamed = (timetable, trip, named) =>
    trip === NO_TRIP ? timetable.lineIdOf(named.routeId) : timetable.patternOfTrip(trip).lineId;

const lineOfIds = (timetable, ids) =>
    lineNamed(timetable, timetable.tripNumberIn(ids.bytes, ids.tripFrom, ids.tripTo), ids);

const byKey = records => new Map(records.map(record => [keyOf(record), record]));

/** A feed's messages with the instant of each, oldest first, so that the newer of two for one run wins. */
function oldestFirst(messages, headerAt, now) {
    return messages
        .map(message => ({ message, sentAt: instantOf(message, 'timestamp') ?? headerAt ?? now }))
        .sort((a, b) => a.sentAt - b.sentAt)
        .map(({ message, sentAt }) => ({ message, sentAt: Math.min(sentAt, now) }));
}

function takeUpdates(timetable, realtime, { updates, headerAt }, now) {
    const before = byKey(realtime.runs);
    const runs = new Map();
    const identified = identifyRuns(
        timetable,
        oldestFirst(updates, headerAt, now),
        before,
        Math.min(headerAt ?? now, now),
    );
    let calls = 0;

    for (const { message, sentAt, identity } of identified) {
        const run = new Run(timetable, identity);
        checkLimit('predictions', (calls += run.pattern.length));

        const liveUntil = sentAt + PREDICTIONS_COUNT_FOR;
        const { delays, direct, skipped } = predict(run, message);
        const update = {
            delays: now > liveUntil ? [] : delays,
            direct: now > liveUntil ? [] : direct,
            skipped,
            status: NOT_RUNNING.get(message.trip.scheduleRelationship) ?? 'running',
            vehicleId: message.vehicle?.id || null,
            sentAt,
            receivedAt: now,
            liveUntil,
        };
        const saysNothing = update.status === 'running' && update.skipped.length === 0 && !hasPredictions(update);
        if (now > liveUntil && (saysNothing || identity.extraId)) continue;
        runs.set(run.key, withMemory(timetable, { ...identity, update }, before.get(run.key), now));
    }
    for (const [key, record] of before) {
        const kept = runs.get(key) ?? remembered(timetable, record, now);
        if (kept) runs.set(key, kept);
    }
    return { runs: [...runs.values()], mismatched: identified.length * 2 < updates.length };
}

function takeVehicles(timetable, realtime, { vehicles, headerAt }, now) {
    const runs = byKey(realtime.runs.filter(record => record.update || !isOver(timetable, record, now)));
    const runOf = runFinder(timetable, runs);
    const strays = [];

    for (const { message, sentAt } of oldestFirst(vehicles, headerAt, now)) {
        const liveUntil = Math.min(sentAt + VEHICLES_COUNT_FOR, now + VEHICLE_FEED_SILENT_FOR);
        const seen = { position: positionOf(message), sentAt, liveUntil };
        if (now > liveUntil || NOT_RUNNING.has(message.trip?.scheduleRelationship)) continue;

        const found = runOf(message, sentAt);
        if (found) {
            const { vehicle: last, ...record } = runs.get(keyOf(found)) ?? found;
            if (last?.sentAt > sentAt) continue;

            const run = new Run(timetable, record);
            const receivedAt = last?.sentAt === sentAt ? last.receivedAt : now;
            const vehicle = { ...seen, ...placeVehicle(run, message, sentAt), begun: run.hasBegun(sentAt), receivedAt };
            runs.set(run.key, { ...record, vehicle });
        } else if (seen.position && message.trip) {
            const id = message.vehicle?.id || String(strays.length);
            const lineId = lineNamed(timetable, timetable.tripNumber(message.trip.tripId), message.trip);
            strays.push({ ...seen, id, lineId });
        }
    }
    return { runs: [...runs.values()], strays };
}

function takeFeed(timetable, realtime, bytes, { isUpdates, isVehicles, onlyAsNamed }, now) {
    const lines = new Set(realtime.lineIds);
    const extraIds = new Set(realtime.runs.flatMap(record => record.extraId ?? []));
    const heardLines = new Set();

    function wantsUpdate(ids) {
        const lineId = lineOfIds(timetable, ids);
        heardLines.add(lineId);
        return lines.has(lineId);
    }
    function wantsVehicle(ids) {
        const lineId = lineOfIds(timetable, ids);
        // A vehicle that names no trip may be named by a trip update.
        return lines.has(lineId) || !(lineId || ids.tripId) || (extraIds.size > 0 && extraIds.has(ids.tripId));
    }

    const feed = decodeFeed(bytes, { wantsUpdate: isUpdates ? wantsUpdate : null, wantsVehicle });
    const taken = { ...realtime, stamps: { headerAt: feed.headerAt, tripsAt: feed.tripsAt } };
    if (isUpdates) {
        Object.assign(taken, takeUpdates(timetable, taken, feed, now));
        taken.mismatched ||= heardLines.size > 0 && ![...heardLines].some(lineId => timetable.line(lineId));
    }
    if (isVehicles || (feed.holds.vehicles && !onlyAsNamed))
        Object.assign(taken, takeVehicles(timetable, taken, feed, now));
    return taken;
}

/**
 * Takes in the bytes of either feed or both, for the given lines only. Vehicles count in whichever feed has them,
 * unless `onlyAsNamed`. `previous` is the last result, and the only memory. Throws a Fault when a feed does not decode.
 */
export function receiveRealtime({
    timetable,
    lineIds,
    tripUpdates,
    vehiclePositions,
    previous,
    now,
    onlyAsNamed = false,
}) {
    const empty = { timetableId: timetable.id, stamps: null, mismatched: false, runs: [], strays: [] };
    const known = previous?.timetableId === timetable.id ? previous : empty;

    let realtime = { ...known, lineIds };
    for (const bytes of new Set([tripUpdates, vehiclePositions].filter(Boolean))) {
        realtime = takeFeed(
            timetable,
            realtime,
            bytes,
            { isUpdates: bytes === tripUpdates, isVehicles: bytes === vehiclePositions, onlyAsNamed },
            now,
        );
    }
    return realtime;
}
