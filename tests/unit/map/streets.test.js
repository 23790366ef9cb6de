import { demoFeed } from '../../../lib/demo/feeds.js';
import { nearest } from '../../../lib/map/plane.js';
import { project } from '../../../lib/map/projection.js';
import { streetSteps } from '../../../lib/map/streets.js';
import { runToEnd } from '../../../lib/steps.js';
import { timetableOf, tripTables } from '../../support/feeds.js';
import { openZip } from '../../support/openZip.js';

const POSITIONS = { a: [50, 10], b: [50, 10.01], c: [50.01, 10.01], d: [49.99, 10.01], x: [null, null] };

const withoutShapes = (...patterns) =>
    timetableOf({
        stops: ['stop_id,stop_lat,stop_lon', ...Object.entries(POSITIONS).map(stop => stop.flat().join())],
        ...tripTables(...patterns.map(letters => [letters, '08:00', letters])),
    });
const streetsOf = timetable => runToEnd(streetSteps(timetable));
const through = letters => [...letters].map(key => project(...POSITIONS[key]));

test('without shapes, streets run from stop to stop, and a shared one comes once', () => {
    const streets = streetsOf(withoutShapes('abc', 'cba', 'abd'));

    expect(streets.map(street => street.points)).toEqual([through('abc'), through('bd')]);
});

test('a stop with no position is passed over', () => {
    expect(streetsOf(withoutShapes('axb'))[0].points).toEqual(through('ab'));
});

test('every point of every shape is on a street', () => {
    const timetable = openZip(demoFeed('static', Date.UTC(2026, 2, 10)));
    const corners = streetsOf(timetable).flatMap(street => street.points);
    const points = timetable.lines
        .flatMap(({ id }) => timetable.patternsOf(id))
        .flatMap(({ shape }) => timetable.shapePoints(shape));

    expect(points.filter(point => !nearest(corners, project(...point), 5))).toEqual([]);
    expect(corners.length).toBeLessThan(points.length / 2);
});
