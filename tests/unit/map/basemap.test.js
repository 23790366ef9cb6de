import { basemapAround, packBasemap, unpackBasemap } from '../../../lib/map/basemap.js';
import { nearestTownName } from '../../../lib/map/towns.js';
import { unproject } from '../../../lib/map/projection.js';

const ISLAND = [
    [44.6, -63.6],
    [44.7, -63.6],
    [44.7, -63.5],
];
const basemap = unpackBasemap(
    packBasemap({ shores: [[], [ISLAND]], towns: [{ name: 'Bédford', lat: 44.73, lon: -63.66 }] }),
);

test('a packed basemap gives back its shores and towns', () => {
    const corners = basemap.shores[1][0].points
        .map(unproject)
        .map(({ lat, lon }) => [+lat.toFixed(4), +lon.toFixed(4)]);

    expect(corners).toEqual(ISLAND);
    expect(nearestTownName(basemap, { lat: 44.7, lon: -63.66 })).toBe('Bédford');
    expect(nearestTownName(basemap, { lat: 44.5, lon: -63.66 })).toBeNull();
});

test('the basemap that holds most stops most squarely is taken', () => {
    const entries = [{ bounds: [0, 0, 2, 2] }, { bounds: [1, 1, 3, 3] }];
    const stops = [
        { lat: 1.9, lon: 1.9 },
        { lat: 1.8, lon: 1.8 },
        { lat: 0.1, lon: 0.1 },
    ];

    expect(basemapAround(entries, stops)).toBe(entries[1]);
});
