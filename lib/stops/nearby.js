import { getBoundsOfDistance, getDistance, isPointInPolygon } from 'geolib';

export const NEARBY_METRES = 500;

/** The stops within `metres` of a point, nearest first, each with its own `metres` from it. */
export function nearbyStops(timetable, { lat, lon, metres = NEARBY_METRES }) {
    const centre = { lat, lon };
    // A box spares nearly every stop the trigonometry. Distances are rounded to a metre.
    const [{ latitude: south, longitude: west }, { latitude: north, longitude: east }] = getBoundsOfDistance(
        centre,
        metres + 1,
    );
    const crossesDateLine = west > east;

    return timetable.stopPoints
        .filter(
            point =>
                point.lat >= south &&
                point.lat <= north &&
                (crossesDateLine || (point.lon >= west && point.lon <= east)),
        )
        .map(point => ({ ...timetable.stopNumbered(point.number), metres: getDistance(centre, point) }))
        .filter(stop => stop.metres <= metres)
        .sort((a, b) => a.metres - b.metres);
}

/** The first region whose box holds the point, if any does. */
export function regionAt(regions, point) {
    return regions.find(({ bbox: [west, south, east, north] }) =>
        isPointInPolygon(point, [
            [west, south],
            [east, south],
            [east, north],
            [west, north],
        ]),
    );
}
