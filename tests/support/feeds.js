import bindings from 'gtfs-realtime-bindings';

import { lineArrivals } from '../../lib/arrivals/arrivals.js';
import { describeBoard } from '../../lib/board/board.js';
import { NO_FEED } from '../../lib/freshness/status.js';
import { receiveAlerts } from '../../lib/realtime/alerts.js';
import { receiveRealtime } from '../../lib/realtime/receive.js';
import { describeBuses } from '../../lib/route/buses.js';
import { openZip } from './openZip.js';
import { DAILY_CALENDAR, gtfsTime, zipOfTables } from './zipOfTables.js';

const { FeedMessage } = bindings.transit_realtime;
const NEW_YORK_SUMMER = -4 * 3600 * 1000;

/** The instant of `HH:MM` or `HH:MM:SS` in the town, on Wednesday 10 June 2026 unless told. */
export const at = (time, date = '2026-06-10') => Date.parse(`${date}T${time}-04:00`);
export const posix = (time, date) => at(time, date) / 1000;
export const clock = instant => new Date(instant + NEW_YORK_SUMMER).toISOString().slice(11, 19).replace(/:00$/, '');

export const STOP_TIMES = 'trip_id,arrival_time,departure_time,stop_id,stop_sequence';
export const TRIPS = 'route_id,service_id,trip_id,trip_headsign,direction_id,shape_id';

/** The stop_times rows of a trip that takes five minutes between stops, which are numbered 10, 20 and so on. */
export function callsOf(tripId, start, stops = 'ABCDE') {
    const [hours, minutes] = start.split(':').map(Number);
    return [...stops].map((stop, i) => {
        const time = gtfsTime(hours * 60 + minutes + i * 5);
        return [tripId, time, time, stop, (i + 1) * 10].join();
    });
}

/** The tables of line 7's trips, each `[id, start, stops, direction]`. */
export const tripTables = (...trips) => ({
    trips: [TRIPS, ...trips.map(([id, , , direction = 0]) => `R,daily,${id},,${direction},`)],
    stop_times: [STOP_TIMES, ...trips.flatMap(([id, start, stops]) => callsOf(id, start, stops))],
});

/** One street with stops 850 m apart, from west to east. Buses call at C at 08:10, 08:30 and 08:50. */
export const TOWN = {
    agency: ['agency_name,agency_timezone', 'Town Buses,America/New_York'],
    stops: [
        'stop_id,stop_name,stop_lat,stop_lon,parent_station',
        ...['Ash', 'Birch', 'Cedar', 'Dock', 'Elm'].map((name, i) => `${name[0]},${name},40,-73.0${4 - i}`),
    ],
    routes: ['route_id,route_short_name,route_long_name,route_type', 'R,7,Crosstown,3'],
    calendar: DAILY_CALENDAR,
    ...tripTables(['t1', '08:00'], ['t2', '08:20'], ['t3', '08:40']),
};

/** A position on the street: 0 is stop A, 1.5 is midway between B and C. */
export const along = stops => ({ latitude: 40, longitude: -73.04 + stops / 100 });

/** The town's zip with some tables replaced, or left out where null. */
export const zipOf = changes =>
    zipOfTables(Object.fromEntries(Object.entries({ ...TOWN, ...changes }).filter(([, rows]) => rows)));
export const timetableOf = changes => openZip(zipOf(changes));

/** A GTFS-Realtime feed of `{ tripUpdate }` and `{ vehicle }` entities. */
export const feedOf = (entities, timestamp) =>
    FeedMessage.encode(
        FeedMessage.fromObject({
            header: { gtfsRealtimeVersion: '2.0', timestamp },
            entity: entities.map((entity, i) => ({ id: String(i), ...entity })),
        }),
    ).finish();

const descriptor = trip => (typeof trip === 'string' ? { tripId: trip } : trip);
export const update = (trip, stopTimeUpdate = [], more) => ({
    tripUpdate: { trip: descriptor(trip), stopTimeUpdate, ...more },
});
export const vehicle = (trip, more) => ({ vehicle: { trip: descriptor(trip), ...more } });
export const skips = stopId => ({ stopId, scheduleRelationship: 'SKIPPED' });
/** An alert entity whose `text` is a string, or maps languages to texts. */
export function alert(text, informedEntity, more) {
    const translation =
        typeof text === 'string'
            ? [{ text }]
            : Object.entries(text).map(([language, each]) => ({ language, text: each }));
    return { alert: { headerText: { translation }, informedEntity: [informedEntity].flat(), ...more } };
}
export const late = (stopId, delay) => ({ stopId, arrival: { delay } });
export const due = (stopId, time, date) => ({ stopId, arrival: { time: posix(time, date) } });

export const receive = (timetable, bytes, now, previous) =>
    receiveRealtime({ timetable, lineIds: ['R'], tripUpdates: bytes, vehiclePositions: bytes, previous, now });

/** The realtime after some fetches, each `[time, ...entities]`. It passes through JSON, as it does when stored. */
export const afterFetches = (timetable, ...fetches) =>
    fetches.reduce(
        (previous, [time, ...entities]) =>
            JSON.parse(JSON.stringify(receive(timetable, feedOf(entities, posix(time)), at(time), previous))),
        null,
    );

export const lineAt = (timetable, realtime, now, stopKey = 'C', directions) =>
    lineArrivals({ timetable, realtime, selection: { stopKey, lineIds: ['R'], directions }, now })[0];

/** A line in brief: "t1 08:12 live, t2 08:30, 08:20 cancelled". */
export const brief = ({ calls, notes }) =>
    [
        ...calls.map(call => `${call.tripId} ${clock(call.at)}${call.estimatedAt === null ? '' : ' live'}`),
        ...notes.map(note => `${clock(note.at)} ${note.status}`),
    ].join(', ');

export const boardAt = (timetable, realtime, time, ...where) => brief(lineAt(timetable, realtime, at(time), ...where));

/** A region's state with this timetable and realtime, whose data is fresh unless `feed` says otherwise. */
export const stateOf = (timetable, realtime, now, feed) => ({
    region: { tripUpdatesUrl: 'trip-updates' },
    holding: { timetable, phase: 'idle', fault: null },
    feed: { ...NO_FEED, realtime, dataAt: now, settled: true, ...feed },
    offline: false,
    clockOffset: 0,
    now,
});

export const busesAt = (timetable, realtime, now, stopKey = 'C', directions) =>
    describeBuses({ ...stateOf(timetable, realtime, now), selection: { stopKey, lineIds: ['R'], directions } });

/** Cedar's Board at `time`, after one fetch of `entities`, which may include alerts. */
export function wholeBoardAt(timetable, time, entities = [], { target, feed, ...options } = {}) {
    const now = at(time);
    const alerts = receiveAlerts({ alerts: feedOf(entities), now });
    const state = stateOf(timetable, afterFetches(timetable, [time, ...entities]), now, { alerts, ...feed });
    return describeBoard({ ...state, ...options, target: { stopKey: 'C', lineIds: ['R'], ...target } }).board;
}
