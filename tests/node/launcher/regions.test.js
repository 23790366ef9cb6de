import { parseRegions, readRegions } from '../../../launcher/regions.js';
import { DEMO_REGION } from '../../../lib/demo/region.js';

const TOWN = { id: 'town', name: 'Town', bbox: [10, 50, 11, 51], staticUrl: 'https://agency.example/gtfs.zip' };

const overlap = (a, b) => a[0] < b[2] && b[0] < a[2] && a[1] < b[3] && b[1] < a[3];

test('the built-in list is valid, and no box overlaps another or the demo town', async () => {
    const regions = [...(await readRegions()), DEMO_REGION];
    const clashes = regions.flatMap((a, i) => regions.slice(i + 1).filter(b => overlap(a.bbox, b.bbox)));

    expect(regions.length).toBeGreaterThan(30);
    expect(clashes).toEqual([]);
});

test('four fields are enough, and a listed region cannot pose as the demo', () => {
    const [region] = parseRegions([{ ...TOWN, demo: true }], 'list.json');

    expect(region).toMatchObject({ ...TOWN, tripUpdatesUrl: null, vehiclePositionsUrl: null, agency: null });
    expect(region).not.toHaveProperty('demo');
});

test.each([
    [TOWN, 'regions must be a JSON array'],
    [[null], 'regions[0] must be an object'],
    [[{ id: 'town', name: 'Town' }], 'regions[0].bbox is missing'],
    [[{ ...TOWN, id: '../up' }], 'regions[0].id must be up to 64 letters'],
    [[{ ...TOWN, id: 'demo' }], 'regions[0].id is already taken'],
    [[TOWN, TOWN], 'regions[1].id is already taken'],
    [[{ ...TOWN, name: '' }], 'regions[0].name must be text'],
    [[{ ...TOWN, bbox: [11, 50, 10, 51] }], 'regions[0].bbox must be [west, south, east, north]'],
    [[{ ...TOWN, bbox: [10, 50, 11, '51'] }], 'regions[0].bbox[3] must be [west, south, east, north]'],
    [[{ ...TOWN, staticUrl: 'file:///gtfs.zip' }], 'regions[0].staticUrl must be an http or https URL'],
    [[{ ...TOWN, licenseUrl: 'javascript:void 0' }], 'regions[0].licenseUrl must be an http or https URL'],
])('bad list %#: the fault names the place', (list, message) => {
    expect(() => parseRegions(list, 'list.json')).toThrow(`In list.json, ${message}`);
});
