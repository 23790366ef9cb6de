/**
 * An invented agency whose every bus is known, so that the soak can tell a wrong board. Line A is live and runs past
 * midnight; line B is hourly and never live. Every edition of the timetable has new trip ids. From the second, the
 * stop and route ids are new too, and the times are later.
 */
import GtfsRealtime from 'gtfs-realtime-bindings';

import { DAY, HOUR, MINUTE, SECOND } from '../../lib/time';
import { DAILY_CALENDAR, gtfsTime, zipOfTables } from '../support/zipOfTables';

export const ZONE = 'America/Halifax';
export const CLOCKS_GO_BACK = Date.parse('2026-11-01T05:00:00Z');

const STOPS = ['first', 'second', 'home', 'last'];
const HOME = STOPS.indexOf('home');
const LEG_MINUTES = 10;
const LINES = { A: { from: 300, every: 20, count: 66 }, B: { from: 360, every: 60, count: 17 } };

const idIn = (edition, id) => (edition === 0 ? id : `new-${id}`);
const gtfsDate = day => new Date(day * DAY).toISOString().slice(0, 10).replaceAll('-', '');

const tripsOf = edition =>
    Object.entries(LINES).flatMap(([lineId, { from, every, count }]) =>
        Array.from({ length: count }, (_, index) => ({
            lineId,
            tripId: `${lineId}-${edition}-${index}`,
            start: from + index * every + Math.min(edition, 1) * 7,
        })),
    );
const TRIPS = [0, 1, 2, 3].map(tripsOf);

// Worked out by hand, so as not to rest on the code under test: Halifax is 3 hours behind UTC, then 4.
const offsetAt = time => (time < CLOCKS_GO_BACK ? -3 : -4) * HOUR;
export const serviceDayStart = day => day * DAY - offsetAt(day * DAY + 16 * HOUR);

export const localTime = time => new Date(time + offsetAt(time)).toISOString().slice(11, 16);

let latest = null;

/** An edition's runs from yesterday to tomorrow, soonest first. `scheduledAt` and `delay` are those at the home stop. */
export function runsAround(time, edition) {
    const today = Math.floor(time / DAY);
    if (latest?.today !== today) latest = { today, runs: TRIPS.map(trips => runsOf(trips, today)) };
    return latest.runs[edition];
}

function runsOf(trips, today) {
    const runsOn = day =>
        trips.map(trip => ({
            ...trip,
            day,
            scheduledAt: serviceDayStart(day) + (trip.start + HOME * LEG_MINUTES) * MINUTE,
            delay: trip.lineId === 'A' ? ((trip.start * 37 + day * 101) % 240) * SECOND : null,
        }));

    return [today - 1, today, today + 1].flatMap(runsOn).sort((a, b) => a.scheduledAt - b.scheduledAt);
}

export const isPredicted = (run, time) => run.delay !== null && Math.abs(run.scheduledAt - time) < HOUR;

export const timetableZip = (edition, firstDay, lastDay) =>
    zipOfTables({
        agency: ['agency_name,agency_timezone', `Soak,${ZONE}`],
        calendar: [DAILY_CALENDAR[0], `daily,1,1,1,1,1,1,1,${gtfsDate(firstDay)},${gtfsDate(lastDay)}`],
        routes: ['route_id,route_short_name,route_type', ...['A', 'B'].map(name => `${idIn(edition, name)},${name},3`)],
        stops: [
            'stop_id,stop_name,stop_lat,stop_lon',
            ...STOPS.map((id, place) => `${idIn(edition, id)},${id},44.6${place},-63.5`),
        ],
        trips: [
            'route_id,service_id,trip_id',
            ...TRIPS[edition].map(trip => `${idIn(edition, trip.lineId)},daily,${trip.tripId}`),
        ],
        stop_times: [
            'trip_id,arrival_time,departure_time,stop_id,stop_sequence',
            ...TRIPS[edition].flatMap(({ tripId, start }) =>
                STOPS.map((id, place) => {
                    const time = gtfsTime(start + place * LEG_MINUTES);
                    return `${tripId},${time},${time},${idIn(edition, id)},${place}`;
                }),
            ),
        ],
    });

/** The bytes of `trip-updates` or `vehicle-positions` at `time`. A vehicle reports only on its first leg. */
export function realtimeFeed(name, time, edition) {
    const tripOf = ({ tripId, lineId, day }) => ({
        tripId,
        routeId: idIn(edition, lineId),
        startDate: gtfsDate(day),
    });
    const legsToGo = run => (run.scheduledAt + run.delay - time) / (LEG_MINUTES * MINUTE);
    const runs = runsAround(time, edition).filter(run => isPredicted(run, time));
    const entities =
        name === 'trip-updates'
            ? runs.map(run => ({
                  tripUpdate: {
                      trip: tripOf(run),
                      stopTimeUpdate: [{ stopId: idIn(edition, 'first'), departure: { delay: run.delay / SECOND } }],
                  },
              }))
            : runs
                  .filter(run => Math.ceil(legsToGo(run)) === HOME)
                  .map(run => ({ vehicle: { trip: tripOf(run), stopId: idIn(edition, 'second') } }));

    return GtfsRealtime.transit_realtime.FeedMessage.encode({
        header: { gtfsRealtimeVersion: '2.0', timestamp: Math.floor(time / SECOND) },
        entity: entities.map((entity, index) => ({ id: String(index), ...entity })),
    }).finish();
}
