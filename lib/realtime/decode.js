import bindings from 'gtfs-realtime-bindings';
import protobuf from 'protobufjs/minimal.js';

import { Fault } from '../Fault.js';
import { checkLimit, limitOf, overLimit } from '../limits.js';
import { SECOND } from '../time.js';

const { Alert, FeedHeader, TripDescriptor, TripUpdate, VehiclePosition } = bindings.transit_realtime;

export const TRIP = TripDescriptor.ScheduleRelationship;
export const STOP = TripUpdate.StopTimeUpdate.ScheduleRelationship;
export const { Effect: EFFECT } = Alert;
export const { STOPPED_AT } = VehiclePosition.VehicleStopStatus;

const delimited = field => (field << 3) | 2;
const FEED = { header: delimited(1), entity: delimited(2) };
const ENTITY = { isDeleted: 2 << 3, tripUpdate: delimited(3), vehicle: delimited(4), alert: delimited(5) };
const TRIP_DESCRIPTOR = delimited(1);
const DESCRIPTOR = { tripId: delimited(1), relationship: 4 << 3, routeId: delimited(5) };
const UPDATE = { stopUpdate: delimited(2), timestamp: 4 << 3 };
// A trip stamped this close to the header shows that the feed is alive, so no others need be looked at.
const CLOSE_TO_HEADER = 15 * SECOND;
const LAST_INSTANT = Date.UTC(3000, 0);

/** A field that was sent, else undefined. The bindings read an absent number as 0. */
export const sentField = (message, field) => (message && Object.hasOwn(message, field) ? message[field] : undefined);

/** A POSIX time field as an instant. Feeds write 0 or -1 for "unknown", and what no clock could read is unknown too. */
export function instantOf(message, field) {
    const value = sentField(message, field);
    const instant = Number(value?.toNumber?.() ?? value) * SECOND;
    return instant > 0 && instant < LAST_INSTANT ? instant : undefined;
}

/** Reads a length, and returns where the field that it measures ends. */
function endOfField(reader, limit) {
    const length = reader.uint32();
    if (reader.pos + length > limit) throw new RangeError('field runs past its message');
    return reader.pos + length;
}

/** Where the two ids of a trip descriptor lie in `bytes`. A city's feed has thousands, so few are made into strings. */
class TripIds {
    constructor(bytes) {
        this.bytes = bytes;
        this.tripFrom = this.tripTo = this.routeFrom = this.routeTo = this.relationship = 0;
    }

    get tripId() {
        return protobuf.util.utf8.read(this.bytes, this.tripFrom, this.tripTo);
    }

    get routeId() {
        return protobuf.util.utf8.read(this.bytes, this.routeFrom, this.routeTo);
    }
}

/** Moves into a message's trip descriptor, and returns where it ends. A missing one counts as empty. */
function enterDescriptor(reader, limit) {
    while (reader.pos < limit) {
        const tag = reader.uint32();
        if (tag === TRIP_DESCRIPTOR) return endOfField(reader, limit);
        reader.skipType(tag & 7);
    }
    return reader.pos;
}

function peekTrip(reader, limit) {
    const ids = new TripIds(reader.buf);
    const end = enterDescriptor(reader, limit);

    while (reader.pos < end) {
        const tag = reader.uint32();
        if (tag === DESCRIPTOR.tripId) {
            ids.tripTo = endOfField(reader, end);
            ids.tripFrom = reader.pos;
            reader.pos = ids.tripTo;
        } else if (tag === DESCRIPTOR.routeId) {
            ids.routeTo = endOfField(reader, end);
            ids.routeFrom = reader.pos;
            reader.pos = ids.routeTo;
        } else if (tag === DESCRIPTOR.relationship) {
            ids.relationship = reader.uint32();
        } else {
            reader.skipType(tag & 7);
        }
    }
    return ids;
}

/** A trip update's count of stop updates, and its own instant or undefined, without decoding it. */
function skimUpdate(reader, start, end) {
    const found = { stopUpdates: 0, at: undefined };
    for (reader.pos = start; reader.pos < end;) {
        const tag = reader.uint32();
        if (tag === UPDATE.stopUpdate) found.stopUpdates++;
        if (tag === UPDATE.timestamp) found.at = instantOf({ timestamp: reader.uint64() }, 'timestamp');
        else reader.skipType(tag & 7);
    }
    return found;
}

function decodeWhole(reader, Message, start, end) {
    try {
        reader.pos = start;
        return Message.decode(reader, end - start);
    } catch (error) {
        // One entity that lacks a required field says nothing against the others.
        if (error instanceof protobuf.util.ProtocolError) return null;
        throw error;
    }
}

function readUpdate(reader, start, end, feed, { wantsUpdate }) {
    const ids = peekTrip(reader, end);
    // Cancellations do not age, so their times say nothing of the feed's.
    if (ids.relationship !== TRIP.CANCELED && ids.relationship !== TRIP.DELETED) feed.running.push(start, end);
    if (!wantsUpdate?.(ids)) return null;

    // A stop update takes two bytes at least, so only a long message can hold too many.
    if (end - start > 2 * limitOf('stopUpdates')) checkLimit('stopUpdates', skimUpdate(reader, start, end).stopUpdates);
    const update = decodeWhole(reader, TripUpdate, start, end);
    checkLimit('predictions', (feed.stopUpdates += update?.stopTimeUpdate.length ?? 0));
    return update;
}

const readVehicle = (reader, start, end, _, { wantsVehicle }) =>
    wantsVehicle?.(peekTrip(reader, end)) ? decodeWhole(reader, VehiclePosition, start, end) : null;

function readAlert(reader, start, end, feed, { wantsAlerts }) {
    if (!wantsAlerts) return null;
    checkLimit('alerts', (feed.alertBytes += end - start));
    return decodeWhole(reader, Alert, start, end);
}

const CONTENTS = new Map([
    [ENTITY.tripUpdate, { list: 'updates', read: readUpdate }],
    [ENTITY.vehicle, { list: 'vehicles', read: readVehicle }],
    [ENTITY.alert, { list: 'alerts', read: readAlert }],
]);

function readEntity(reader, feed, wanted) {
    const end = endOfField(reader, reader.len);
    let messages = null;
    let deleted = false;

    while (reader.pos < end) {
        const tag = reader.uint32();
        const content = CONTENTS.get(tag);
        if (content) {
            const contentEnd = endOfField(reader, end);
            feed.holds[content.list] = true;
            const message = content.read(reader, reader.pos, contentEnd, feed, wanted);
            if (message) (messages ??= {})[content.list] = message;
            reader.pos = contentEnd;
        } else if (tag === ENTITY.isDeleted) {
            deleted = reader.bool();
        } else {
            reader.skipType(tag & 7);
        }
    }
    if (reader.pos !== end) throw new RangeError('entity runs past its length');
    if (messages && !deleted) for (const list in messages) feed[list].push(messages[list]);
}

/** The instant of the newest running trip, or null when there is none or one has no time of its own. */
function newestTripAt(reader, running, headerAt) {
    let newest = null;
    for (let i = 0; i < running.length && !(newest !== null && newest >= headerAt - CLOSE_TO_HEADER); i += 2) {
        const { at } = skimUpdate(reader, running[i], running[i + 1]);
        if (at === undefined) return null;
        newest = Math.max(newest, at);
    }
    return newest;
}

function readFeed(bytes, wanted) {
    const reader = protobuf.Reader.create(bytes);
    const feed = { updates: [], vehicles: [], alerts: [], holds: {}, running: [], stopUpdates: 0, alertBytes: 0 };
    let header = null;
    let roomForEntities = limitOf('entities');

    while (reader.pos < reader.len) {
        const tag = reader.uint32();
        if (tag === FEED.entity) {
            if (roomForEntities-- === 0) throw overLimit('entities');
            readEntity(reader, feed, wanted);
        } else if (tag === FEED.header) {
            header = FeedHeader.decode(reader, reader.uint32());
        } else {
            reader.skipType(tag & 7);
        }
    }
    if (!header) throw new RangeError('no header');

    const { running, stopUpdates, alertBytes, ...contents } = feed;
    const headerAt = instantOf(header, 'timestamp') ?? null;
    return { ...contents, headerAt, tripsAt: newestTripAt(reader, running, headerAt ?? Infinity) };
}

const looksLikeText = bytes => /^(\xef\xbb\xbf)?\s*[<{[]/.test(String.fromCharCode(...bytes.subarray(0, 64)));

/**
 * Decodes a GTFS-Realtime feed to `{ headerAt, tripsAt, updates, vehicles, alerts, holds }`. `holds` says which of the
 * lists the feed has anything for. Only each entity's TripIds are read, unless `wantsUpdate(ids)`, `wantsVehicle(ids)`
 * or `wantsAlerts` asks for the rest.
 */
export function decodeFeed(bytes, wanted) {
    if (bytes.length === 0) throw new Fault('feedEmpty');
    checkLimit('realtime', bytes.length);

    try {
        return readFeed(bytes, wanted);
    } catch (error) {
        if (error instanceof Fault) throw error;
        throw new Fault(looksLikeText(bytes) ? 'feedIsPage' : 'feedDamaged');
    }
}
