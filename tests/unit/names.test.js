import fc from 'fast-check';

import { watchedFields } from '../../lib/stops/savedStop.js';
import { chipLabels, hintsFor } from '../../lib/stops/tellApart.js';
import { normalCase } from '../../lib/text/normalCase.js';
import { destinationOf, splitLineName, stopName } from '../../lib/timetable/names.js';
import { timetableOf, TOWN, tripTables } from '../support/feeds.js';

test.each([
    'Water St Terminal via North',
    'IWK Health Centre',
    'Downtown HFX to Scotia Sq',
    'JFK Airport',
    '7A to B44-SBS',
    'W 69th St/Avenue U',
    "Lady's Mile at O'Brien and McDonald Ave",
    'Avenue de la Gare',
    'Jean XXIII',
    'Plac Wolności PKP',
    'Бул. Кн. Мария Луиза',
    '153-та Гимназия',
    'Школа БЧК',
])('"%s" comes back from capitals', name => {
    expect(normalCase(name.toUpperCase())).toBe(name);
});

test('a name with small letters is the feed’s own, and no name loses or gains a letter', () => {
    expect(['The WELL (Lot 34)', 'BAY RIDGE via 3 AV', '甲府駅北口'].map(normalCase)).toEqual([
        'The WELL (Lot 34)',
        'Bay Ridge via 3 Av',
        '甲府駅北口',
    ]);
    fc.assert(
        fc.property(fc.stringMatching(/^([A-ZÉЖ0-9.'/-]{1,7} ){0,5}[A-Z]{1,9}$/), name => {
            expect(normalCase(name).toUpperCase()).toBe(name);
        }),
        { seed: 15 },
    );
});

test.each([
    ['Robie St Before Quinpool Rd (8214)', '8214', 'Robie St Before Quinpool Rd'],
    ['8214 - ROBIE ST', '8214', 'Robie St'],
    ['Hwy 7 At Civic 8214', '8214', 'Hwy 7 At Civic 8214'],
    ['Lake Blvd (FS)', '7017', 'Lake Blvd (FS)'],
    ['(12)', '12', '(12)'],
])('"%s" with code %s reads "%s"', (name, code, shown) => {
    expect(stopName({ name, code })).toBe(shown);
});

test('"via" begins a second line, except in Italy, where it is a street', () => {
    const rome = timetableOf({ agency: ['agency_name,agency_timezone', 'Town,Europe/Rome'] });

    expect(destinationOf(timetableOf(), 'R', 'DOWNTOWN VIA SPRING GARDEN')).toMatchObject({
        to: 'Downtown',
        via: 'via Spring Garden',
    });
    expect(destinationOf(timetableOf(), 'R', 'VIA RAIL STATION')).toMatchObject({ to: 'Via Rail Station', via: null });
    expect(destinationOf(rome, 'R', 'FALCHERA VIA DELLE QUERCE').via).toBeNull();
});

test('a name too long for a badge goes beside it, less its number', () => {
    expect(['B44-SBS', '15:上帯那発  伊勢町営業所方面行き', 'Connector Route'].map(splitLineName)).toEqual([
        { badge: 'B44-SBS', beside: null },
        { badge: '15', beside: '上帯那発 伊勢町営業所方面行き' },
        { badge: null, beside: 'Connector Route' },
    ]);
});

describe('chips', () => {
    const labels = (stops, timetable) =>
        chipLabels(
            stops,
            hintsFor(stops, () => timetable, 0),
        );
    const named = (...names) => names.map(name => ({ name, code: null, customName: null, lineIds: ['7'] }));

    test('keep the part of long names that differs', () => {
        expect(labels(named('Robie St Before Quinpool Rd', 'Robie St After Cunard St', 'Town Hall'))).toEqual([
            ['Before', 'Quinpool Rd'],
            ['After Cunard St'],
            ['Town Hall'],
        ]);
    });

    test('tell namesakes apart by destination, else by lines', () => {
        const timetable = timetableOf({
            stops: [...TOWN.stops, 'X,Cedar,40.0002,-73.02'],
            ...tripTables(['a', '08:00'], ['b', '08:00', 'EDXBA', 1]),
        });
        const sides = ['C', 'X'].map(stopKey => watchedFields(timetable, { stopKey, lineIds: ['R'] }));

        expect(labels(sides, timetable)).toEqual([
            ['Cedar', 'to Elm'],
            ['Cedar', 'to Ash'],
        ]);
        expect(labels([sides[0], { ...sides[0], lineIds: ['9'] }], null)).toEqual([
            ['Cedar', 'Line 7'],
            ['Cedar', 'Line 9'],
        ]);
    });
});
