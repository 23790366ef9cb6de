import fc from 'fast-check';
import { getDistance } from 'geolib';

import { badgeLines, directionChoices, stopAddress, towardsFrom, whichStop } from '../../../lib/stops/describeStop.js';
import { findResults } from '../../../lib/stops/findResults.js';
import { headingAt } from '../../../lib/stops/heading.js';
import { choiceStillOffered, withDirection, withLineToggled } from '../../../lib/stops/lineChoice.js';
import { nearbyStops, regionAt } from '../../../lib/stops/nearby.js';
import { matchingRegions } from '../../../lib/stops/regionList.js';
import { searchStops } from '../../../lib/stops/search.js';
import { north, streetTimetable } from '../../support/streetFeed.js';

const timetable = streetTimetable(
    [
        { id: 'market', name: 'Market Square', code: '4021', description: 'High Street', at: 0 },
        { id: 'super', name: 'Supermarket', code: '22', at: 490 },
        { id: 'old', name: 'Old Marketplace', code: '40210', at: -200 },
        { id: 'lodz', name: 'Łódź Główna', code: '7001', at: 510 },
        { id: 'johns', name: 'St. John’s Café', code: '7002', at: 1000 },
        { id: '9153', name: '甲府駅バスターミナル', at: 2000 },
        { id: 'avenue', name: '22 AV/BAY PKWY', code: '7003', at: 3000 },
    ],
    [
        {
            line: 'r7',
            name: '7',
            longName: 'Harbour Link',
            direction: 0,
            headsign: '7 Harbour',
            stops: ['old', 'market', 'super'],
        },
        { line: 'r7', name: '7', longName: 'Harbour Link', direction: 1, headsign: '7 Mill', stops: ['market'] },
        { line: 'r22', name: '22', direction: 0, headsign: 'Campus', stops: ['johns', 'lodz', 'market'] },
        { line: 'r220', name: '220', stops: ['9153', 'avenue'] },
    ],
);

const keysOf = stops => stops.map(stop => stop.stopKey);

describe('nearby', () => {
    test('lists the stops within 500 m, nearest first', () => {
        expect(nearbyStops(timetable, north(0)).map(stop => [stop.stopKey, Math.round(stop.metres / 10)])).toEqual([
            ['market', 0],
            ['old', 20],
            ['super', 49],
        ]);
    });

    test('agrees with measuring every stop', () => {
        fc.assert(
            fc.property(fc.integer({ min: -900, max: 3600 }), fc.integer({ min: -80, max: 80 }), (metres, east) => {
                const point = { lat: north(metres).lat, lon: north(0).lon + east / 10_000 };
                const within = timetable.stops.filter(stop => getDistance(point, stop) <= 500);

                expect(keysOf(nearbyStops(timetable, point)).sort()).toEqual(keysOf(within).sort());
            }),
            { seed: 1 },
        );
    });

    test('says so when a position in the region has none', () => {
        const { items } = findResults({ timetable, query: '', position: north(9000), inRegion: true });

        expect(items[0].title).toMatch('No stops within 500 m');
    });
});

describe('regions', () => {
    const regions = [
        { id: 'demo', name: 'Aaa (demo)', demo: true, bbox: [-41, 34, -39, 36] },
        { id: 'town', name: 'Gdańsk', agency: 'ZTM', bbox: [10, 50, 11, 51] },
        { id: 'county', name: 'County', bbox: [9, 49, 12, 52] },
    ];

    test('the first box that holds the position is the region', () => {
        const points = [north(0), { lat: 49.5, lon: 10.5 }, { lat: 35, lon: -40 }, { lat: 10.5, lon: 50.5 }];

        expect(points.map(point => regionAt(regions, point)?.id)).toEqual(['town', 'county', 'demo', undefined]);
    });

    test('are listed by name with the demo last, and found by name or agency', () => {
        const found = query => matchingRegions(regions, query).map(region => region.id);

        expect(['', 'gdansk', 'zt', '4021'].map(found)).toEqual([['county', 'town', 'demo'], ['town'], ['town'], []]);
    });
});

describe('search', () => {
    test.each([
        ['4021', ['market', 'old']],
        ['market', ['market', 'old', 'super']],
        ['  SQUARE market ', ['market']],
        ['high st', ['market']],
        ['lodz glowna', ['lodz']],
        ["st john's cafe", ['johns']],
        ['johns', ['johns']],
        ['甲府', ['9153']],
        ['ﾊﾞｽ', ['9153']],
        ['9153', ['9153']],
        ['bay pkwy', ['avenue']],
        ['line 7', ['old', 'market', 'super']],
        ['22', ['super', 'johns', 'lodz', 'market', 'avenue']],
        ['High Street', ['market']],
        ['saint johns', ['johns']],
        ['22nd Avenue and Bay Parkway', ['avenue']],
        ['bay parkw', ['avenue']],
        ['Stop 7001', ['lodz']],
        ['markte square', ['market']],
        ['marketsquare', ['market']],
        ['m', []],
        ['7 ', []],
        ['.*', []],
        ['nowhere', []],
    ])('%j finds the stops %j', (query, expected) => {
        expect(keysOf(searchStops(timetable, query).stops)).toEqual(expected);
    });

    test.each([
        ['22', ['Lines', '22', 'Stops', 'Similar lines', '220']],
        ['harb', ['Similar lines', '7']],
        ['Línea 7', ['Lines', '7', 'Stops']],
    ])('%j lists %j, so that similar lines never bury the stops', (query, expected) => {
        const items = findResults({ timetable, query }).items.filter(item => item.type !== 'stop');

        expect(items.map(item => item.title ?? item.line.shortName)).toEqual(expected);
    });

    test('one character says how to find its line, and still offers them all', () => {
        const { items } = findResults({ timetable, query: '7', position: null, inRegion: false });

        expect(items.map(item => item.title ?? item.line.shortName)).toEqual([
            expect.stringContaining('type “line 7”'),
            'Lines',
            '7',
            '22',
            '220',
        ]);
    });

    test('when no stop has every word, the nearest matches are listed as such', () => {
        const [note, heading, first] = findResults({ timetable, query: 'Market Square Cinema' }).items;

        expect([note.title, heading.title, first.stop.stopKey]).toEqual([
            expect.stringContaining('No stop has every word'),
            'Nearest matches',
            'market',
        ]);
    });

    test.each([
        ['I.W.K Hospital', 'iwk'],
        ["Place de l'Église", 'pl eglise'],
        ['C.SO VITTORIO EMANUELE', 'corso vittorio'],
        ['Lady´s Mile', 'lady’s mile'],
        ['Mt Edward Rd N', 'Mount Edward Road North'],
        ['БУЛ. СВ. НАУМ', 'булевард свети наум'],
        ['ul. Św. Ducha', 'ulica swietego ducha'],
    ])('"%s" is found as "%s"', (name, query) => {
        expect(searchStops(streetTimetable([{ id: 'a', name }]), query)).toMatchObject({
            stops: [{ name }],
            isExact: true,
        });
    });

    test('a number offers the line that has it, and a stop where nobody boards is found and says so', () => {
        const town = streetTimetable(
            [{ id: 'a', name: 'Mill' }],
            [
                { line: 'B44', stops: ['a'] },
                { line: 'B441', stops: ['a'] },
            ],
        );

        expect(searchStops(town, '44').lines.map(line => line.id)).toEqual(['B44']);
        expect(searchStops(town, 'depot').stops.map(stop => whichStop(town, stop.stopKey))).toEqual([
            'No boarding here',
        ]);
    });

    test('any text gives each stop at most once', () => {
        fc.assert(
            fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[a-z0-9 ]{0,3}$/)), query => {
                const found = keysOf(searchStops(timetable, query).stops);
                return new Set(found).size === found.length;
            }),
            { seed: 1, numRuns: 300 },
        );
    });
});

describe('describing a stop', () => {
    test.each([
        [20, 'X', 11],
        [3, 'A line with a name that runs on and on, well past what two whole rows can hold ', 1],
    ])('of %i lines named like %j, %i get a badge', (count, name, shown) => {
        const runs = Array.from({ length: count }, (_, index) => ({ line: `${name}${index + 10}`, stops: ['hub'] }));
        const busy = streetTimetable([{ id: 'hub', name: 'Hub' }], runs);
        const { lines, more } = badgeLines(busy, busy.stop('hub'));

        expect([lines.length, more]).toEqual([shown, count - shown]);
    });

    test('towards names where its buses go', () => {
        expect(towardsFrom(timetable, 'old')).toBe('towards Harbour');
        expect(towardsFrom(timetable, 'market', 'r7')).toBe('towards Harbour, Mill');
        expect(towardsFrom(timetable, 'market')).toBe('towards Harbour, Mill…');
        expect(towardsFrom(timetable, 'depot')).toBeNull();
    });

    test.each([
        ['High Street', 'High Street'],
        ['MARKET SQUARE (4021)', 'Near Wrenhaven'],
        [null, 'Near Wrenhaven'],
        ['0', 'Near Wrenhaven'],
        ['KanComBoa', 'Near Wrenhaven'],
        ['12 MILL BANK', '12 Mill Bank'],
    ])('the description %j gives the address %j', (description, address) => {
        expect(stopAddress({ ...timetable.stop('market'), description }, 'Wrenhaven')).toBe(address);
    });
});

describe('a street with a stop on each side, whose buses all end at the depot', () => {
    const street = streetTimetable(
        [
            { id: 'up', name: 'Mill', at: 500 },
            { id: 'down', name: 'Mill', at: 510 },
            { id: 'n', name: 'North', at: 900 },
            { id: 's', name: 'South' },
            { id: 'both', name: 'Both', at: 700 },
        ],
        [
            { line: '1', direction: 0, stops: ['up', 'both', 'n'] },
            { line: '1', direction: 1, stops: ['both', 'down', 's'] },
        ],
    );

    test('has its stops told apart by the way that the buses go', () => {
        expect(['up', 'down', 'n'].map(stopKey => whichStop(street, stopKey))).toEqual([
            'northbound · towards Depot',
            'southbound · towards Depot',
            'towards Depot',
        ]);
        expect(['up', 'down', 'both'].map(stopKey => headingAt(street, stopKey))).toEqual([0, 180, null]);
    });

    test('has its directions told apart by the stops ahead', () => {
        expect(directionChoices(street, 'both', '1').map(way => way.headsigns[0])).toEqual([
            'Depot by North',
            'Depot by Mill',
        ]);
    });

    test('an area holds every stop in view, however long and narrow', () => {
        const area = { ...north(450), metres: 10, view: [10.4999, north(-1).lat, 10.5001, north(800).lat] };

        expect(findResults({ timetable: street, focus: { area } }).items.map(item => item.stop.stopKey)).toEqual([
            'up',
            'down',
            'both',
            's',
        ]);
    });
});

describe('choosing lines', () => {
    test('a fourth line is refused until one is unticked, which also forgets its direction', () => {
        const three = withDirection(['a', 'b', 'c'].reduce(withLineToggled, { lineIds: [], directions: {} }), 'b', 0);

        expect(withLineToggled(three, 'd')).toBeNull();
        expect(['b', 'd'].reduce(withLineToggled, three)).toEqual({ lineIds: ['a', 'c', 'd'], directions: {} });
    });

    test('a direction is offered only where the line leaves both ways', () => {
        expect(directionChoices(timetable, 'market', 'r7').map(way => way.direction)).toEqual([0, 1]);
        expect(directionChoices(timetable, 'old', 'r7')).toEqual([]);
    });

    test('editing drops the lines and directions that the stop no longer offers', () => {
        const saved = { lineIds: ['r7', 'r22', 'r220'], directions: { r7: 1, r22: 1 } };

        expect(choiceStillOffered(timetable, timetable.stop('market'), saved)).toEqual({
            lineIds: ['r7', 'r22'],
            directions: { r7: 1 },
        });
    });
});
