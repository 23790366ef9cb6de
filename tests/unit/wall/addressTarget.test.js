import { watchedFields } from '../../../lib/stops/savedStop.js';
import { addressedStop, followAddress, targetOfAddress } from '../../../lib/wall/addressTarget.js';
import { callsOf, STOP_TIMES, timetableOf, TRIPS } from '../../support/feeds.js';

/** Stops A to E, with codes from 101. `ids` says what each is called in this edition, and `routes` lists `id,name,type`. */
function edition({ ids = 'ABCDE', codes = [101, 102, 103, 104, 105], routes = ['R,7,3', 'S,B44+,3', 'T,B44,3'] } = {}) {
    const routeIds = routes.map(route => route.split(',')[0]);
    return timetableOf({
        stops: [
            'stop_id,stop_name,stop_code,stop_lat,stop_lon',
            ...['Ash', 'Birch', 'Cedar', 'Dock', 'Elm'].map(
                (name, i) => `${ids[i]},${name},${codes[i]},40,-73.0${4 - i}`,
            ),
        ],
        routes: ['route_id,route_short_name,route_type', ...routes],
        trips: [TRIPS, ...routeIds.map(id => `${id},daily,t${id},,0,`)],
        stop_times: [STOP_TIMES, ...routeIds.flatMap(id => callsOf(`t${id}`, '08:00', ids))],
    });
}

const town = edition();
const asked = (stopKey, lineIds, directions = {}) => ({ regionId: 'town', stopKey, lineIds, directions });
const find = (...address) => targetOfAddress(town, asked(...address), 0);

test.each([
    ['ids', 'C', ['R'], ['R']],
    ['a code and names', '103', ['7', 'b44'], ['R', 'T']],
    ['a plus sign, which arrives as a space', 'C', ['B44 '], ['S']],
])('an address may use %s', (_, stop, lines, lineIds) => {
    expect(find(stop, lines)).toMatchObject({ target: { stopKey: 'C', lineIds }, problem: null });
});

test('what is wrong is named, with what would be right, and one wrong line does not stop the rest', () => {
    expect(find('Z', ['7'])).toEqual({ target: null, problem: expect.stringMatching(/“stop”.*“Z”/) });
    expect(find('C', ['9'])).toEqual({ target: null, problem: expect.stringMatching(/“9”.*7, B44, B44\+/) });
    expect(find('C', ['7'], { 7: 1 })).toEqual({
        target: null,
        problem: expect.stringMatching(/“7:1”.*7:0 \(towards Elm\)/),
    });
    expect(find('C', ['7', '9'])).toMatchObject({
        target: { lineIds: ['R'] },
        problem: expect.stringContaining('“9”'),
    });
});

test('a code or name that could mean two things is refused, and an address that is handed out avoids it', () => {
    const twins = edition({ codes: [101, 103, 103, 104, 105], routes: ['R,7,3', 'S,7,0'] });
    const handedOut = timetable =>
        addressedStop(timetable, { regionId: 'town', ...watchedFields(timetable, asked('C', ['R'])) }, 0);

    expect(targetOfAddress(twins, asked('103', ['R']), 0).problem).toMatch(/B \(Birch\), C \(Cedar\)/);
    expect(targetOfAddress(twins, asked('C', ['7']), 0).problem).toMatch(/several lines/);
    expect([town, twins].map(handedOut)).toMatchObject([asked('103', ['7']), asked('C', ['R'])]);
});

test('a wall keeps the stop that it found when the ids go to others, and takes up a line that was missing', () => {
    const first = find('C', ['R']);
    expect(followAddress(edition({ ids: 'CDEAB', routes: ['R,9,3', 'X,7,3'] }), asked('C', ['R']), first, 0)).toBe(
        first,
    );

    const partial = find('C', ['7', '9']);
    expect(followAddress(town, asked('C', ['7', '9']), partial, 0)).toBe(partial);
    expect(followAddress(edition({ routes: ['R,7,3', 'N,9,3'] }), asked('C', ['7', '9']), partial, 0)).toMatchObject({
        target: { lineIds: ['R', 'N'] },
        problem: null,
    });
});
