import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { pathOf } from './paths.js';
import { project } from './projection.js';

/**
 * A basemap is `{ shores, towns }`. `shores` holds lists of rings that are painted in turn as water, land, water and
 * so on: the sea, its coasts and islands, their lakes, and the lakes' islands. A town is `{ name, x, y }`, and the largest come first.
 *
 * It is stored as one zipped JSON file, with each point a step from the last in ten-thousandths of a degree.
 */

const VERSION = 1;
const FILE_NAME = 'basemap.json';
const STEPS_PER_DEGREE = 1e4;
// Fixed, so that the same data gives the same bytes.
const FILE_DATE = '2000-01-01T12:00';

export const NO_BASEMAP = { shores: [], towns: [] };

function packPoints(points) {
    const steps = points.flat().map(degrees => Math.round(degrees * STEPS_PER_DEGREE));
    return steps.map((step, i) => step - (steps[i - 2] ?? 0));
}

function unpackPoints(steps) {
    const points = [];
    for (let i = 0, lat = 0, lon = 0; i < steps.length; i += 2) {
        lat += steps[i];
        lon += steps[i + 1];
        points.push(project(lat / STEPS_PER_DEGREE, lon / STEPS_PER_DEGREE));
    }
    return points;
}

/** Takes rings as `[lat, lon][]` and towns as `{ name, lat, lon }`. */
export function packBasemap({ shores, towns }) {
    const stored = {
        version: VERSION,
        shores: shores.map(rings => rings.map(packPoints)),
        names: towns.map(town => town.name),
        positions: packPoints(towns.map(({ lat, lon }) => [lat, lon])),
    };
    return zipSync({ [FILE_NAME]: strToU8(JSON.stringify(stored)) }, { level: 9, mtime: FILE_DATE });
}

export function unpackBasemap(bytes) {
    const { version, shores, names, positions } = JSON.parse(strFromU8(unzipSync(bytes)[FILE_NAME]));
    if (version !== VERSION) throw new Error(`Unknown basemap version ${version}`);

    return {
        shores: shores.map(rings => rings.map(steps => pathOf(unpackPoints(steps)))),
        towns: unpackPoints(positions).map((point, i) => ({ ...point, name: names[i] })),
    };
}

const median = values => new Float64Array(values).sort()[values.length >> 1];

/** Of entries with `bounds`, the one that covers the middle of these stops most squarely, if any does. */
export function basemapAround(entries, stops) {
    const lat = median(stops.map(stop => stop.lat));
    const lon = median(stops.map(stop => stop.lon));
    const room = ({ bounds: [minLon, minLat, maxLon, maxLat] }) =>
        Math.min(lon - minLon, maxLon - lon, lat - minLat, maxLat - lat);

    return entries.filter(entry => room(entry) >= 0).sort((a, b) => room(b) - room(a))[0];
}
