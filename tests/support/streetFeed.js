import { strToU8, zipSync } from 'fflate';

import { openZip } from './openZip.js';

const METRES_PER_DEGREE = 111_195;

/** The point this many metres north of the street's start, inside the test agency's region. */
export const north = metres => ({ lat: 50.5 + metres / METRES_PER_DEGREE, lon: 10.5 });

const csv = rows => strToU8(rows.map(row => row.map(cell => `"${cell ?? ''}"`).join(',')).join('\n'));

/**
 * A GTFS zip of stops along one street. A stop is `{ id, name, code, description, at }`, with `at` in metres. A run is
 * `{ line, name, longName, direction, headsign, stops }`, and goes on from its `stops` to a far depot at noon each day.
 */
export function streetZip(stops, runs = [{ line: 'L', name: '1', stops: stops.map(stop => stop.id) }]) {
    const lines = new Map(runs.map(run => [run.line, run]));
    const time = place => `12:${String(place).padStart(2, '0')}:00`;

    return zipSync({
        'agency.txt': csv([
            ['agency_name', 'agency_timezone'],
            ['Test', 'UTC'],
        ]),
        'calendar.txt': csv([
            'service_id monday tuesday wednesday thursday friday saturday sunday start_date end_date'.split(' '),
            ['all', 1, 1, 1, 1, 1, 1, 1, 20260101, 20271231],
        ]),
        'stops.txt': csv([
            ['stop_id', 'stop_name', 'stop_code', 'stop_desc', 'stop_lat', 'stop_lon'],
            ...[...stops, { id: 'depot', name: 'Depot', at: 20_000 }].map(({ id, name, code, description, at = 0 }) => [
                id,
                name,
                code,
                description,
                north(at).lat.toFixed(6),
                north(at).lon,
            ]),
        ]),
        'routes.txt': csv([
            ['route_id', 'route_short_name', 'route_long_name', 'route_type'],
            ...[...lines.values()].map(({ line, name = line, longName }) => [line, name, longName, 3]),
        ]),
        'trips.txt': csv([
            ['trip_id', 'route_id', 'service_id', 'direction_id', 'trip_headsign'],
            ...runs.map((run, trip) => [`t${trip}`, run.line, 'all', run.direction, run.headsign]),
        ]),
        'stop_times.txt': csv([
            ['trip_id', 'stop_id', 'stop_sequence', 'arrival_time', 'departure_time'],
            ...runs.flatMap((run, trip) =>
                [...run.stops, 'depot'].map((id, place) => [`t${trip}`, id, place + 1, time(place), time(place)]),
            ),
        ]),
    });
}

export const streetTimetable = (stops, runs) => openZip(streetZip(stops, runs));
