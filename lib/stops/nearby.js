import { getBoundsOfDistance, getDistance, isPointInPolygon } from 'geolib';

export const NEARBY_METRES = 500;

/** The stops within `metres` of a point, nearest first, each with its own `metres` from it. */
export function nearbyStops(timetable, { lat, lon, metres = NEARBY_METRES }) {
    const centre = { lat, lon };
    // Comparing latitudes first spares nearly every stop the trigonometry. Distances are rounded to a metre.
    const [south, north] = getBoundsOfDistance(centre, metres + 1);

    return timetable.stops
        .filter(stop => stop.lat >= south.latitude && stop.lat <= north.latitude)
        .map(stop => ({ ...stop, metres: getDistance(centre, stop) }))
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
