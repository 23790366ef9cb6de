import { readFileSync } from 'node:fs';

import { strToU8, zipSync } from 'fflate';
import { isPointInPolygon } from 'geolib';

import regions from '../../data/regions.json';
import { STOPS } from '../../lib/demo/network.js';
import { basemapAround, NO_BASEMAP, unpackBasemap } from '../../lib/map/basemap.js';
import { nearestTownName } from '../../lib/map/towns.js';
import { unproject } from '../../lib/map/projection.js';

const bundled = id => unpackBasemap(new Uint8Array(readFileSync(`assets/basemap/${id}.zip`)));

function isWater({ shores }, position) {
    const level = shores.findLastIndex(rings =>
        rings.some(ring => isPointInPolygon(position, ring.points.map(unproject))),
    );
    return level % 2 === 0;
}

test.each(regions.map(region => region.id))('%s has bundled land and town names', id => {
    const { shores, towns } = bundled(id);

    expect(shores[1].length).toBeGreaterThan(0);
    expect(towns.length).toBeGreaterThan(0);
    expect(readFileSync('assets/basemap/index.js', 'utf8')).toContain(`'./${id}.zip'`);
});

test.each([
    ['halifax', 'Bedford Basin', 44.69, -63.635, true],
    ['halifax', 'the Citadel', 44.6475, -63.58, false],
    ['toronto', 'Lake Ontario', 43.55, -79.3, true],
    ['denver', 'Union Station', 39.753, -105, false],
])('in %s, %s is drawn as it is', (id, name, lat, lon, water) => {
    expect(isWater(bundled(id), { lat, lon })).toBe(water);
});

test('every stop of the demo town is on dry land', () => {
    const basemap = bundled('demo');

    expect(STOPS.filter(stop => isWater(basemap, stop))).toEqual([]);
    expect(isWater(basemap, { lat: 34.97, lon: -39.98 })).toBe(true);
});

test('a stop takes the nearest town name, if one is near', () => {
    expect(nearestTownName(bundled('halifax'), { lat: 44.672, lon: -63.575 })).toBe('Dartmouth');
    expect(nearestTownName(bundled('halifax'), { lat: 44.2, lon: -63 })).toBeNull();
    expect(nearestTownName(NO_BASEMAP, { lat: 44.672, lon: -63.575 })).toBeNull();
});

test('a basemap of another version is refused', () => {
    expect(() => unpackBasemap(zipSync({ 'basemap.json': strToU8('{"version":2}') }))).toThrow('version 2');
});

test('a basemap is chosen by where most stops are', () => {
    const [west, east] = [{ bounds: [10, 50, 12, 52] }, { bounds: [11, 50, 13, 52] }];
    const around = (...lons) =>
        basemapAround(
            [west, east],
            lons.map(lon => ({ lat: 51, lon })),
        );

    expect(around(0, 11.1, 11.2)).toBe(west);
    expect(around(11.8, 11.9, 170)).toBe(east);
    expect(around(40)).toBeUndefined();
    expect(around()).toBeUndefined();
});
