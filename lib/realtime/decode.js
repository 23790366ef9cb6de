import bindings from 'gtfs-realtime-bindings';
import protobuf from 'protobufjs/minimal.js';

import { Fault } from '../Fault.js';
import { checkLimit } from '../limits.js';
import { SECOND } from '../time.js';

const { FeedHeader, TripDescriptor, TripUpdate, VehiclePosition } = bindings.transit_realtime;

export const TRIP = TripDescriptor.ScheduleRelationship;
export const STOP = TripUpdate.StopTimeUpdate.ScheduleRelationship;
export const { STOPPED_AT } = VehiclePosition.VehicleStopStatus;

const delimited = field => (field << 3) | 2;
const FEED = { header: delimited(1), entity: delimited(2) };
const ENTITY = { isDeleted: 2 << 3, tripUpdate: delimited(3), vehicle: delimited(4) };
const TRIP_DESCRIPTOR = delimited(1);
const DESCRIPTOR = { tripId: delimited(1), routeId: delimited(5) };
const LAST_INSTANT = Date.UTC(3000, 0);

/** A field that was sent, else undefined. The bindings read an absent number as 0. */
export const sent = (message, field) => (message && Object.hasOwn(message, field) ? message[field] : undefined);

/** A POSIX time field as an instant. Feeds write 0 or -1 for "unknown", and what no clock could read is unknown too. */
export function instantOf(message, field) {
    const value = sent(message, field);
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
        this.tripFrom = this.tripTo = this.routeFrom = this.routeTo = 0;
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
        } else {
            reader.skipType(tag & 7);
        }
    }
    return ids;
}

function readIfWanted(reader, limit, Message, wants) {
    const end = endOfField(reader, limit);
    const start = reader.pos;
    try {
        if (!wants(peekTrip(reader, end))) return null;
        reader.pos = start;
        return Message.decode(reader, end - start);
    } catch (error) {
        // One entity that lacks a required field says nothing against the others.
        if (error instanceof protobuf.util.ProtocolError) return null;
        throw error;
    } finally {
        reader.pos = end;
    }
}

function readEntity(reader, feed, { wantsUpdate, wantsVehicle }) {
    const end = endOfField(reader, reader.len);
    let deleted = false;
    let update = null;
    let vehicle = null;

    while (reader.pos < end) {
        const tag = reader.uint32();
        if (tag === ENTITY.tripUpdate && wantsUpdate) update = readIfWanted(reader, end, TripUpdate, wantsUpdate);
        else if (tag === ENTITY.vehicle && wantsVehicle)
            vehicle = readIfWanted(reader, end, VehiclePosition, wantsVehicle);
        else if (tag === ENTITY.isDeleted) deleted = reader.bool();
        else reader.skipType(tag & 7);
    }
    if (reader.pos !== end) throw new RangeError('entity runs past its length');
    if (update && !deleted) feed.updates.push(update);
    if (vehicle && !deleted) feed.vehicles.push(vehicle);
}

function readFeed(bytes, wanted) {
    const reader = protobuf.Reader.create(bytes);
    const feed = { updates: [], vehicles: [] };
    let header = null;

    while (reader.pos < reader.len) {
        const tag = reader.uint32();
        if (tag === FEED.entity) readEntity(reader, feed, wanted);
        else if (tag === FEED.header) header = FeedHeader.decode(reader, reader.uint32());
        else reader.skipType(tag & 7);
    }
    if (!header) throw new RangeError('no header');
    return { headerAt: instantOf(header, 'timestamp'), ...feed };
}

const looksLikeText = bytes => /^(\xef\xbb\xbf)?\s*[<{[]/.test(String.fromCharCode(...bytes.subarray(0, 64)));

/**
 * Decodes a GTFS-Realtime feed to `{ headerAt, updates, vehicles }`. Only each entity's TripIds are read, unless
 * `wantsUpdate(ids)` or `wantsVehicle(ids)` asks for the rest.
 */
export function decodeFeed(bytes, wanted) {
    if (bytes.length === 0) throw new Fault('feedEmpty');
    checkLimit('realtime', bytes.length);

    try {
        return readFeed(bytes, wanted);
    } catch {
        throw new Fault(looksLikeText(bytes) ? 'feedIsPage' : 'feedDamaged');
    }
}
