import { isTimeZone } from '../../zones.js';
import { BLANK, MAX_WHOLE } from './CsvRow.js';
import { DEGREE, NO_POSITION } from './Draft.js';

/** One reader for each GTFS file. Each takes the draft and the header, and returns what to do with a row. */

const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];
const SERVICE_ADDED = 1;

const stored = degrees => (Number.isNaN(degrees) ? NO_POSITION : Math.round(degrees * DEGREE));

export function readAgency(draft, header) {
    const zone = header.required('agency_timezone');

    return row => {
        if (draft.timezone !== null) return;
        if (!isTimeZone(row.text(zone))) throw row.invalid(zone, 'zone');
        draft.timezone = row.text(zone);
    };
}

export function readStops({ stops, stopIds, texts }, header) {
    const id = header.required('stop_id');
    const [name, code, description, parent, lat, lon] = [
        'stop_name',
        'stop_code',
        'stop_desc',
        'parent_station',
        'stop_lat',
        'stop_lon',
    ].map(column => header.optional(column));

    return row => {
        const stop = row.numberIn(stopIds, id);
        stops.listed.set(stop, 1);
        stops.name.set(stop, row.numberIn(texts, name));
        stops.code.set(stop, row.numberIn(texts, code));
        stops.description.set(stop, row.numberIn(texts, description));
        stops.parent.set(stop, row.numberIn(stopIds, parent));
        stops.lat.set(stop, stored(row.degrees(lat, 90)));
        stops.lon.set(stop, stored(row.degrees(lon, 180)));
    };
}

export function readRoutes({ lines, lineIds }, header) {
    const id = header.required('route_id');
    const shortName = header.optional('route_short_name');
    const longName = header.optional('route_long_name');
    const color = header.optional('route_color');

    return row => {
        lines[row.numberIn(lineIds, id)] = {
            shortName: row.text(shortName),
            longName: row.text(longName),
            color: row.text(color),
        };
    };
}

export function readTrips({ trips, tripIds, lineIds, serviceIds, shapeIds, texts }, header) {
    const id = header.required('trip_id');
    const line = header.required('route_id');
    const service = header.required('service_id');
    const headsign = header.optional('trip_headsign');
    const direction = header.optional('direction_id');
    const shape = header.optional('shape_id');

    return row => {
        const trip = row.numberIn(tripIds, id);
        trips.line.set(trip, row.numberIn(lineIds, line));
        trips.service.set(trip, row.numberIn(serviceIds, service));
        trips.headsign.set(trip, row.numberIn(texts, headsign));
        trips.direction.set(trip, row.whole(direction, MAX_WHOLE, BLANK));
        trips.shape.set(trip, row.numberIn(shapeIds, shape));
    };
}

export function readCalendar({ weeks, serviceIds }, header) {
    const service = header.required('service_id');
    const weekdays = WEEKDAYS.map(name => header.required(name));
    const firstDay = header.required('start_date');
    const lastDay = header.required('end_date');

    return row => {
        weeks.service.push(row.numberIn(serviceIds, service));
        weeks.weekdays.push(weekdays.reduce((bits, column, weekday) => bits | (row.whole(column, 1, 0) << weekday), 0));
        weeks.firstDay.push(row.day(firstDay));
        weeks.lastDay.push(row.day(lastDay));
    };
}

export function readCalendarDates({ exceptions, serviceIds, texts }, header) {
    const service = header.required('service_id');
    const date = header.required('date');
    const type = header.required('exception_type');
    const { dayNumbers } = exceptions;
    // Some feeds list every service on every date, so each spelling of a date is parsed once.
    const days = [];

    return row => {
        const day = (days[row.numberIn(texts, date)] ??= row.day(date));
        if (!dayNumbers.has(day)) dayNumbers.set(day, dayNumbers.size);
        exceptions.dayNumber.push(dayNumbers.get(day));
        exceptions.change.push(row.numberIn(serviceIds, service) * 2 + (row.whole(type, 2) === SERVICE_ADDED ? 1 : 0));
    };
}

export function readFrequencies({ frequencies, tripIds }, header) {
    const trip = header.required('trip_id');
    const start = header.required('start_time');
    const end = header.required('end_time');
    const headway = header.required('headway_secs');

    return row => {
        const blank = [start, end].find(column => row.isBlank(column));
        if (blank !== undefined) throw row.invalid(blank, 'time');
        if (row.whole(headway, MAX_WHOLE) === 0) throw row.invalid(headway, 'number');

        frequencies.trip.push(row.numberIn(tripIds, trip));
        frequencies.start.push(row.time(start));
        frequencies.end.push(row.time(end));
        frequencies.headway.push(row.whole(headway, MAX_WHOLE));
    };
}

export function readShapes({ shapePoints, shapeIds }, header) {
    const id = header.required('shape_id');
    const sequence = header.required('shape_pt_sequence');
    const lat = header.required('shape_pt_lat');
    const lon = header.required('shape_pt_lon');
    let shape = 0;

    return row => {
        shape = row.repeatedIn(shapeIds, id, shape);
        if (row.isBlank(lat) || row.isBlank(lon)) return;
        shapePoints.shape.push(shape);
        shapePoints.sequence.push(row.whole(sequence, MAX_WHOLE));
        shapePoints.lat.push(stored(row.degrees(lat, 90)));
        shapePoints.lon.push(stored(row.degrees(lon, 180)));
    };
}
