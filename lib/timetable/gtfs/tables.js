import { strFromU8 } from 'fflate';

import { isTimeZone } from '../../zones.js';
import { BLANK, MAX_WHOLE } from './CsvRow.js';
import { DEGREE, NO_POSITION } from './Draft.js';

/** One reader for each GTFS file. Each takes the draft and the header, and returns what to do with a row. */

const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];
const SERVICE_ADDED = 1;

const millionths = degrees => (Number.isNaN(degrees) ? NO_POSITION : Math.round(degrees * DEGREE));

export function readAgency(draft, header) {
    const id = header.optional('agency_id');
    const zone = header.required('agency_timezone');

    return row => {
        if (draft.agencyIds.length < 2) draft.agencyIds.push(row.text(id));
        if (draft.timezone !== null) return;
        if (isTimeZone(row.text(zone))) draft.timezone = row.text(zone);
        else row.invalid(zone, 'zone');
    };
}

export function readStops(draft, header) {
    const { stops, stopIds } = draft;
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
        stops.name.set(stop, row.wordsIn(draft, name));
        stops.code.set(stop, row.wordsIn(draft, code));
        stops.description.set(stop, row.wordsIn(draft, description));
        stops.parent.set(stop, row.numberIn(stopIds, parent));
        stops.lat.set(stop, millionths(row.degrees(lat, 90)));
        stops.lon.set(stop, millionths(row.degrees(lon, 180)));
        if (row.isSpoiled) stops.lat.set(stop, NO_POSITION);
    };
}

export function readRoutes(draft, header) {
    const { lines, lineIds, texts, agencyIds } = draft;
    const id = header.required('route_id');
    const shortName = header.optional('route_short_name');
    const longName = header.optional('route_long_name');
    const color = header.optional('route_color');
    const agency = header.optional('agency_id');
    const type = header.optional('route_type');
    const words = (row, column) => strFromU8(texts.get(row.wordsIn(draft, column)));

    return row => {
        lines[row.numberIn(lineIds, id)] = {
            shortName: words(row, shortName),
            longName: words(row, longName),
            color: row.text(color),
            agencyId: words(row, agency) || (agencyIds.length === 1 ? agencyIds[0] : ''),
            type: /^\d{1,4}$/.test(row.text(type)) ? Number(row.text(type)) : null,
        };
    };
}

export function readTrips(draft, header) {
    const { trips, tripIds, lineIds, serviceIds, shapeIds, lost } = draft;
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
        trips.headsign.set(trip, row.wordsIn(draft, headsign));
        trips.direction.set(trip, row.whole(direction, MAX_WHOLE, BLANK));
        trips.shape.set(trip, row.numberIn(shapeIds, shape));
        if (row.isSpoiled) lost.trips.add(trip);
    };
}

export function readCalendar({ weeks, serviceIds, lost }, header) {
    const service = header.required('service_id');
    const weekdays = WEEKDAYS.map(name => header.required(name));
    const firstDay = header.required('start_date');
    const lastDay = header.required('end_date');

    return row => {
        const number = row.numberIn(serviceIds, service);
        const bits = weekdays.reduce((all, column, weekday) => all | (row.whole(column, 1, 0) << weekday), 0);
        const [first, last] = [row.day(firstDay), row.day(lastDay)];
        if (row.isSpoiled) return void lost.services.add(number);

        weeks.service.push(number);
        weeks.weekdays.push(bits);
        weeks.firstDay.push(first);
        weeks.lastDay.push(last);
    };
}

export function readCalendarDates({ exceptions, serviceIds, texts, lost }, header) {
    const service = header.required('service_id');
    const date = header.required('date');
    const type = header.required('exception_type');
    const { dayNumbers } = exceptions;
    // Some feeds list every service on every date, so each spelling of a date is parsed once.
    const days = [];

    return row => {
        const day = (days[row.numberIn(texts, date)] ||= row.day(date));
        const number = row.numberIn(serviceIds, service);
        const added = row.whole(type, 2) === SERVICE_ADDED;
        if (row.isSpoiled) return void lost.services.add(number);

        if (!dayNumbers.has(day)) dayNumbers.set(day, dayNumbers.size);
        exceptions.dayNumber.push(dayNumbers.get(day));
        exceptions.change.push(number * 2 + (added ? 1 : 0));
    };
}

export function readFrequencies({ frequencies, tripIds, lost }, header) {
    const trip = header.required('trip_id');
    const start = header.required('start_time');
    const end = header.required('end_time');
    const headway = header.required('headway_secs');

    return row => {
        const number = row.numberIn(tripIds, trip);
        const [from, to] = [start, end].map(column =>
            row.isBlank(column) ? row.invalid(column, 'time') : row.time(column),
        );
        const seconds = row.whole(headway, MAX_WHOLE) || row.invalid(headway, 'number');
        if (row.isSpoiled) return void lost.trips.add(number);

        frequencies.trip.push(number);
        frequencies.start.push(from);
        frequencies.end.push(to);
        frequencies.headway.push(seconds);
    };
}

export function readShapes({ shapePoints, shapeIds, lost }, header) {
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
        shapePoints.lat.push(millionths(row.degrees(lat, 90)));
        shapePoints.lon.push(millionths(row.degrees(lon, 180)));
        if (row.isSpoiled) lost.shapes.add(shape);
    };
}
