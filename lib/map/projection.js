import { getBounds } from 'geolib';

import { boxAround, boxInView, clamp, cornersOf, dragged } from './plane.js';

/**
 * Web Mercator, in metres at the equator. A camera is `{ lat, lon, metres }`, where `metres` runs from the middle of
 * the screen to its nearer edge, or `{ bounds: [minLon, minLat, maxLon, maxLat] }`.
 */

const EARTH_RADIUS = 6378137;
const RADIANS = Math.PI / 180;
const FURTHEST_LAT = 85;
// Room for a pin, which stands on its point.
const BOUNDS_MARGIN = 42;

const SCALES = { least: 0.0005, most: 2 };

export const project = (lat, lon) => ({
    x: EARTH_RADIUS * lon * RADIANS,
    y: -EARTH_RADIUS * Math.asinh(Math.tan(clamp(lat, -FURTHEST_LAT, FURTHEST_LAT) * RADIANS)),
});

export const unproject = ({ x, y }) => ({
    lat: Math.atan(Math.sinh(-y / EARTH_RADIUS)) / RADIANS,
    lon: x / EARTH_RADIUS / RADIANS,
});

/** How many units of the plane a metre takes at a latitude. */
export const unitsPerMetre = lat => 1 / Math.cos(lat * RADIANS);

export function boundsOf(positions) {
    const { minLng, minLat, maxLng, maxLat } = getBounds(positions);
    return [minLng, minLat, maxLng, maxLat];
}

const boxOfBounds = ([minLon, minLat, maxLon, maxLat]) => boxAround([project(minLat, minLon), project(maxLat, maxLon)]);

function viewOfBox({ left, top, right, bottom }, { width, height }, margin = 0) {
    const scale = Math.min((width - 2 * margin) / (right - left), (height - 2 * margin) / (bottom - top));
    return { x: (left + right) / 2, y: (top + bottom) / 2, scale: clamp(scale || 0, SCALES.least, SCALES.most) };
}

const radiusOf = ({ width, height }) => Math.min(width, height) / 2;

/** The scales at which a map fills its window with `extent`, or else just shows all of `core`. */
export function scalesWithin(extent, core, size) {
    const filling = Math.max(size.width / (extent.right - extent.left), size.height / (extent.bottom - extent.top));
    return { ...SCALES, least: Math.min(filling, viewOfBox(core, size, BOUNDS_MARGIN).scale) };
}

/** `bounds` are fitted clear of a `gutter` of pixels on the right. */
export function viewOfCamera({ lat, lon, metres, bounds }, size, gutter = 0) {
    if (bounds) {
        const spared = Math.max(0, gutter - BOUNDS_MARGIN / 2);
        return dragged(
            viewOfBox(boxOfBounds(bounds), { ...size, width: size.width - spared }, BOUNDS_MARGIN),
            -spared / 2,
            0,
        );
    }

    const scale = radiusOf(size) / (metres * unitsPerMetre(lat));
    return { ...project(lat, lon), scale: clamp(scale, SCALES.least, SCALES.most) };
}

/** The camera, with all that is in its `view` as a box like `bounds`. */
export function cameraOfView(view, size) {
    const { lat, lon } = unproject(view);
    const inView = boundsOf(cornersOf(boxInView(view, size)).map(unproject));
    return { lat, lon, metres: radiusOf(size) / view.scale / unitsPerMetre(lat), view: inView };
}

/** The view as react-native-maps describes one. */
export function regionOfView(view, size) {
    const { left, top, right, bottom } = boxInView(view, size);
    const [middle, northWest, southEast] = [view, { x: left, y: top }, { x: right, y: bottom }].map(unproject);

    return {
        latitude: middle.lat,
        longitude: middle.lon,
        latitudeDelta: northWest.lat - southEast.lat,
        longitudeDelta: southEast.lon - northWest.lon,
    };
}

export const viewOfRegion = ({ latitude, longitude, longitudeDelta }, { width }) => ({
    ...project(latitude, longitude),
    scale: width / project(0, longitudeDelta).x,
});
