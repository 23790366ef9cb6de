import fc from 'fast-check';
import { getDistance } from 'geolib';
import bindings from 'gtfs-realtime-bindings';

import { lineArrivals } from '../../lib/arrivals/arrivals.js';
import { demoFeed } from '../../lib/demo/feeds.js';
import { PATTERNS, STOPS } from '../../lib/demo/network.js';
import { DEMO_REGION } from '../../lib/demo/region.js';
import { LINES } from '../../lib/demo/town.js';
import { receiveRealtime } from '../../lib/realtime/receive.js';
import { openZip } from '../support/openZip.js';
import { demoCalls, MARKET_SQUARE, NEAR_MARKET_SQUARE } from '../support/demoTown.js';

const { FeedMessage } = bindings.transit_realtime;

const MORNING = Date.parse('2026-03-10T08:00:00Z');
const MINUTE = 60_000;

const anyTime = fc.integer({ min: Date.parse('2001-01-01'), max: Date.parse('2099-01-01') });
const always = check => fc.assert(fc.property(anyTime, check), { seed: 1, numRuns: 25 });

const decode = (name, now) =>
    FeedMessage.toObject(FeedMessage.decode(demoFeed(name, now)), { longs: Number, enums: String });
const updatesAt = now => decode('trip-updates', now).entity.map(entity => entity.tripUpdate);
const vehiclesAt = now => decode('vehicle-positions', now).entity.map(entity => entity.vehicle);
const linesOf = reports => [...new Set(reports.map(report => report.trip.routeId))].sort();

test('every stop has its own code and place, inside the box', () => {
    const [west, south, east, north] = DEMO_REGION.bbox;

    expect(new Set(STOPS.map(stop => stop.code)).size).toBe(STOPS.length);
    expect(new Set(STOPS.map(stop => `${stop.lat} ${stop.lon}`)).size).toBe(STOPS.length);
    expect(STOPS.filter(({ lat, lon }) => lon < west || lon > east || lat < south || lat > north)).toEqual([]);
});

test('the facts that other tests rely on hold', () => {
    const patternsAt = id =>
        PATTERNS.filter(({ calls }) => calls.some(call => call.stop.id === id)).map(each => each.id);
    const near = STOPS.map(stop => ({ id: stop.id, metres: getDistance(stop, NEAR_MARKET_SQUARE) }))
        .filter(stop => stop.metres <= 500)
        .sort((a, b) => a.metres - b.metres);

    expect(patternsAt(MARKET_SQUARE.stopKey)).toEqual(['3-0', '7-0', '22-0', '104-0', 'C-0']);
    expect(patternsAt('central-station')).toEqual(expect.arrayContaining(['7-0', '7-1']));
    expect(near.length).toBeGreaterThanOrEqual(6);
    expect(near[0].id).toBe(MARKET_SQUARE.stopKey);
});

test('every line has a bus within two hours, day and night', () => {
    always(now => {
        for (const { id } of LINES) expect(demoCalls('corn-exchange-east', id, now).length).toBeGreaterThan(0);
    });
});

test('predictions are stamped now, run forward, and say what then happens', () => {
    always(now => {
        expect(decode('trip-updates', now).header.timestamp).toBe(Math.floor(now / 1000));

        for (const { trip, stopTimeUpdate } of updatesAt(now).filter(each => each.stopTimeUpdate?.[0].stopId)) {
            const times = stopTimeUpdate.flatMap(({ arrival, departure }) => [arrival.time, departure.time]);
            expect(times).toEqual([...times].sort((a, b) => a - b));

            const atMarket = stopTimeUpdate.find(update => update.stopId === MARKET_SQUARE.stopKey);
            if (!atMarket) continue;
            const at = atMarket.arrival.time * 1000;
            expect(demoCalls(MARKET_SQUARE.stopKey, trip.routeId, at)[0].at).toBe(at);
        }
    });
});

test('the app reads the town as it really is: live on 7 and 22, by timetable on 104', () => {
    const timetable = openZip(demoFeed('static', MORNING));
    const { stopKey, lineIds } = MARKET_SQUARE;

    always(now => {
        const feeds = {
            tripUpdates: demoFeed('trip-updates', now),
            vehiclePositions: demoFeed('vehicle-positions', now),
        };
        const realtime = receiveRealtime({ timetable, lineIds, ...feeds, previous: null, now });

        for (const { lineId, calls } of lineArrivals({ timetable, realtime, selection: MARKET_SQUARE, now })) {
            const { tripId, scheduledAt, at } = demoCalls(stopKey, lineId, now).find(call => !call.cancelled);
            const isLive = lineId !== '104' && at - now < 20 * MINUTE;

            expect(calls.find(call => call.at >= now)).toMatchObject({
                tripId,
                scheduledAt,
                ...(isLive && { estimatedAt: at }),
            });
            if (lineId === '104') expect(calls.map(call => call.estimatedAt)).toEqual([null, null]);
        }
    });
});

test('a bus never moves faster than a bus, also over midnight', () => {
    const check = now => {
        const later = new Map(vehiclesAt(now + 10_000).map(({ vehicle, position }) => [vehicle.id, position]));
        for (const { vehicle, position } of vehiclesAt(now).filter(each => later.has(each.vehicle.id))) {
            expect(getDistance(position, later.get(vehicle.id))).toBeLessThan(60);
        }
    };
    always(check);
    check(Date.parse('2026-03-10T23:59:55Z'));
});

test('over a morning, buses run late and are cancelled, 15 reports no vehicles and 104 nothing', () => {
    const moments = Array.from({ length: 12 }, (_, index) => MORNING + index * 20 * MINUTE);
    const updates = moments.flatMap(updatesAt);
    const vehicles = moments.flatMap(vehiclesAt);

    expect(updates.some(update => update.trip.scheduleRelationship === 'CANCELED')).toBe(true);
    expect(updates.some(update => update.stopTimeUpdate?.[0].arrival.delay > 120)).toBe(true);
    expect(linesOf(updates)).toEqual(['15', '22', '3', '7', 'C']);
    expect(linesOf(vehicles)).toEqual(['22', '3', '7', 'C']);
    expect(linesOf(vehicles.filter(vehicle => vehicle.stopId))).toEqual(['7', 'C']);
    expect(linesOf(vehicles.filter(vehicle => !vehicle.currentStopSequence))).toEqual(['3']);
});
