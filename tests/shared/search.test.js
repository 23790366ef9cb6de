import { codeLabel, directionChoices, stopAddress, whichStop } from '../../lib/stops/describeStop.js';
import { searchStops } from '../../lib/stops/search.js';
import { stopName } from '../../lib/timetable/names.js';
import { openCapture } from '../support/captures.js';
import { retyped } from '../support/retyping.js';

const opened = new Map();
const city = folder =>
    opened.get(folder) ?? opened.set(folder, openCapture(folder, '2026-10-06').timetable).get(folder);
const NAMED = ['halifax', 'brooklyn', 'limassol'];
const EVERY_FEED = [
    ...[...NAMED, 'auckland', 'bull-runner', 'bustang', 'redding', 'yamanashi'].map(name => `feeds/${name}`),
    ...['sofia', 'bart', 'brown'].map(name => `feeds-cities/${name}`),
];

test.each([
    ['halifax', 'Spring Garden Road', 19, /Spring Garden Rd/],
    ['halifax', 'Barrington Street', 45, /Barrington St/],
    ['halifax', 'Robie and Quinpool', 1, /Robie.*Quinpool|Quinpool.*Robie/],
    ['halifax', 'IWK', 2, /I\.W\.K/],
    ['halifax', 'Stop 8334', 1, /8334/],
    ['halifax', '2206', 1, /2206/],
    ['brooklyn', 'Atlantic Ave', 108, /ATLANTIC AV/],
    ['brooklyn', '5th Ave', 38, /\b5 AV/],
    ['brooklyn', '86th St', 38, /\b86 ST/],
    ['brooklyn', 'Ocean Parkway', 36, /OCEAN P(KW)?Y/],
    ['limassol', "Lady's Mile", 1, /Lady.s Mile/],
])('in %s, "%s" finds %i first', (name, query, count, pattern) => {
    const { stops, isExact } = searchStops(city(`feeds/${name}`), query);

    expect(stops.slice(0, count).filter(stop => pattern.test(stop.name))).toHaveLength(count);
    expect(isExact).toBe(true);
});

test('"44" offers line B44', () => {
    expect(searchStops(city('feeds/brooklyn'), '44').lines.map(line => line.shortName)).toContain('B44');
});

test.each(EVERY_FEED)('in %s, a retyped name is among the first five 98 times in 100', folder => {
    let seed = 17;
    const pick = below => (seed = (seed * 48271) % 2147483647) % below;
    const { stops } = city(folder);
    const tries = Array.from({ length: 500 }, () => stops[pick(stops.length)]).map(stop => [
        stop,
        retyped(stop.name, pick),
    ]);
    const missed = tries.filter(
        ([stop, query]) =>
            query.length > 1 &&
            !searchStops(city(folder), query)
                .stops.slice(0, 5)
                .some(found => stopName(found) === stopName(stop)),
    );

    expect(missed.map(([stop, query]) => `${stop.name}: ${query}`).slice(tries.length * 0.02)).toEqual([]);
});

test.each(EVERY_FEED)('in %s, no two results and no two directions read the same', folder => {
    const timetable = city(folder);
    const rows = timetable.stops.map(stop =>
        [stopName(stop), codeLabel(stop), whichStop(timetable, stop.stopKey)].join(),
    );
    const ways = timetable.stops.flatMap(({ stopKey, lineIds }) =>
        lineIds.map(id => directionChoices(timetable, stopKey, id)),
    );

    expect(rows.length - new Set(rows).size).toBe(0);
    expect(ways.filter(([first, second]) => first && first.headsigns[0] === second.headsigns[0])).toEqual([]);
});

test('a description that is junk gives way to the town, and that to the region', () => {
    const limassol = city('feeds/limassol').stops.map(stop => stopAddress(stop, null, 'Limassol'));

    expect(new Set(limassol)).toEqual(new Set(['Limassol']));
    expect(stopAddress(city('feeds/halifax').stop('2122'), 'Sackville', 'Halifax')).toBe('Near Sackville');
});
