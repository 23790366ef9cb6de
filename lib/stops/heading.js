import { getRhumbLineBearing } from 'geolib';

import { pointAlong, routePath } from '../timetable/routePath.js';

const AHEAD_METRES = 25;
const MOST_PATTERNS = 4;
const OPPOSED_DEGREES = 120;

function headingOf(pattern, place) {
    const path = routePath(pattern);
    const [from, to] = [0, AHEAD_METRES]
        .map(ahead => pointAlong(path, path.stopAlong[place] + ahead))
        .map(([lat, lon]) => ({ lat, lon }));
    return from.lat === to.lat && from.lon === to.lon ? [] : getRhumbLineBearing(from, to);
}

/** The degrees clockwise from north in which buses leave a stop, or null where they leave it both ways. */
export function headingAt(timetable, stopKey) {
    const patterns = timetable.patternsAt(stopKey);
    const isFirstOfItsWay = pattern =>
        pattern === patterns.find(other => other.lineId === pattern.lineId && other.direction === pattern.direction);
    const [busiest = null, ...others] = patterns
        .filter(isFirstOfItsWay)
        .slice(0, MOST_PATTERNS)
        .flatMap(pattern => timetable.callsAt(pattern, stopKey).flatMap(place => headingOf(pattern, place)));

    return others.some(other => Math.abs(((other - busiest + 540) % 360) - 180) > OPPOSED_DEGREES) ? null : busiest;
}
