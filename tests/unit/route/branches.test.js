import { getDistance } from 'geolib';

import { demoFeed } from '../../../lib/demo/feeds.js';
import { unproject } from '../../../lib/map/projection.js';
import { routeOf } from '../../../lib/route/branches.js';
import { selectionToParams } from '../../../lib/stops/selection.js';
import { mapLines } from '../../../lib/route/mapLines.js';
import { openZip } from '../../support/openZip.js';
import { CENTRAL_STATION, MARKET_SQUARE } from '../../support/demoTown.js';

const timetable = openZip(demoFeed('static', Date.UTC(2026, 2, 10)));
const route = (stopKey, lineIds, directions) =>
    routeOf(timetable, selectionToParams({ regionId: 'demo', stopKey, lineIds, directions }), 0);
const headsigns = ({ branches }) => branches.map(branch => branch.pattern.headsign);

describe('routeOf', () => {
    test('takes only the direction that serves the stop', () => {
        expect(headsigns(route(MARKET_SQUARE.stopKey, ['22', '7']))).toEqual(['University', 'Harbour']);
    });

    test('takes both directions where both call, unless one is watched', () => {
        expect(headsigns(route(CENTRAL_STATION.stopKey, ['7'])).sort()).toEqual(['Harbour', 'Millbrook']);
        expect(headsigns(route(CENTRAL_STATION.stopKey, ['7'], { 7: 1 }))).toEqual(['Millbrook']);
    });

    test('leaves out lines that do not call, and lines past the third', () => {
        expect(route(MARKET_SQUARE.stopKey, ['15', 'gone', '7', '22']).selection.lineIds).toEqual(['7']);
    });

    test.each([
        ['', ['7']],
        ['nowhere', ['7']],
        [MARKET_SQUARE.stopKey, []],
        [MARKET_SQUARE.stopKey, ['15']],
    ])('has nothing for stop %s and lines %j', (stopKey, lineIds) => {
        expect(route(stopKey, lineIds)).toBeNull();
    });
});

test('a line is solid from its start to the user’s stop, and fades from there to its end', () => {
    const { branches } = route(MARKET_SQUARE.stopKey, ['7']);
    const [{ stretches }] = mapLines(branches, new Map([['7', { id: '7', ink: '#1f66b3' }]]));
    const ends = stretches.reverse().flatMap(({ paths: [{ points }] }) => [points[0], points.at(-1)]);
    const metresTo = (stopKey, point) => getDistance(timetable.stop(stopKey), unproject(point));

    expect(stretches.map(stretch => stretch.opacity)).toEqual([1, 0.68, 0.6, 0.53]);
    expect(metresTo('millbrook', ends[0])).toBeLessThan(15);
    expect(metresTo(MARKET_SQUARE.stopKey, ends[1])).toBeLessThan(15);
    expect(ends[2]).toEqual(ends[1]);
    expect(metresTo('harbour', ends.at(-1))).toBeLessThan(15);
});
