/** A tour of the pure modules on one real feed, for scripts/checkHermes.js to record in each engine. */
import { describeBoard } from '../../lib/board/board.js';
import { NO_FEED } from '../../lib/freshness/status.js';
import { buildSnapshot } from '../../lib/glance/snapshot.js';
import { streetSteps } from '../../lib/map/streets.js';
import { receiveRealtime } from '../../lib/realtime/receive.js';
import { branchesAt } from '../../lib/route/branches.js';
import { describeBuses } from '../../lib/route/buses.js';
import { mapLines } from '../../lib/route/mapLines.js';
import { layOutSchematic } from '../../lib/route/schematic.js';
import { runToEnd } from '../../lib/steps.js';
import { towardsFrom } from '../../lib/stops/describeStop.js';
import { nearbyStops } from '../../lib/stops/nearby.js';
import { resolveTarget } from '../../lib/stops/refind.js';
import { watchedFields } from '../../lib/stops/savedStop.js';
import { searchStops } from '../../lib/stops/search.js';
import { watchedLines } from '../../lib/stops/watchedLines.js';
import { chooseLanguage } from '../../lib/text/index.js';
import { openTimetable } from '../../lib/timetable/Timetable.js';
import { layoutRows } from '../../lib/wall/rowLayout.js';
import { fileBytes, input } from '../../scripts/hermes/guest.js';
import { importZip } from '../support/openZip.js';

const SAMPLES = 12;

const stored = importZip(fileBytes('gtfs.zip'));
const timetable = openTimetable(stored);
const now = Date.parse(input.at);
const optional = name => input.files.includes(name) && fileBytes(name);
const realtime = receiveRealtime({
    timetable,
    lineIds: timetable.lineIds,
    tripUpdates: optional('trip-updates.pb'),
    vehiclePositions: optional('vehicle-positions.pb'),
    now,
});
const selections = Array.from({ length: SAMPLES }, (_, i) => {
    const stop = timetable.stops[Math.floor((i * timetable.stops.length) / SAMPLES)];
    const lineIds = stop.lineIds.slice(0, 3);
    return { ...watchedFields(timetable, { ...stop, lineIds }), id: String(i), regionId: 'real' };
});
const state = { region: {}, holding: { timetable }, feed: { ...NO_FEED, realtime }, clockOffset: 0, now };
const keysOf = stops => stops.map(stop => stop.stopKey);
const compare = (name, valueAt) =>
    test(name, () => selections.forEach(each => expect(valueAt(each)).toMatchSnapshot()));

test('the stored bytes', () => expect(stored).toMatchSnapshot());
test('streets', () => expect(runToEnd(streetSteps(timetable)).map(path => path.points.length)).toMatchSnapshot());

for (const language of ['es', 'en']) {
    compare(`the board and the wall in ${language}`, selection => {
        chooseLanguage([language], { twelveHours: language === 'es' });
        const { board } = describeBoard({ ...state, target: { ...selection, walkMinutes: 7 } });
        return [board, layoutRows(board.rows, { width: 1200, height: 700 }), towardsFrom(timetable, selection.stopKey)];
    });
}
compare('search', ({ name, code }) =>
    [name, name.slice(0, 4).toUpperCase(), code ?? ''].map(query => keysOf(searchStops(timetable, query).stops)),
);
compare('nearby', stop => keysOf(nearbyStops(timetable, stop)));
compare('finding a stop again', saved => resolveTarget(timetable, { ...saved, stopKey: 'gone' }, now));
compare('buses', selection => describeBuses({ ...state, selection }).map(({ branch, ...bus }) => bus));
compare('the route', selection => {
    const branches = branchesAt(timetable, selection);
    const lines = watchedLines(timetable, selection.lineIds);
    return [layOutSchematic(branches, selection.stopKey).tracks, mapLines(branches, lines)];
});
test('the snapshot', () => {
    const savedStops = selections.slice(0, 2);
    const feeds = new Map([['real', { timetable, realtime }]]);
    expect(runToEnd(buildSnapshot({ savedStops, selected: savedStops[0], feeds, now, perLine: 2 }))).toMatchSnapshot();
});
