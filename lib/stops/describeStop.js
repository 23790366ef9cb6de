import { destinationOf } from '../timetable/names.js';
import { t } from '../text/index.js';
import { foldText } from './foldText.js';

const MAX_HEADSIGNS = 2;
// About two rows on a phone, where a badge's padding is as wide as three characters.
const BADGE_ROOM = 70;
const BADGE_PADDING = 3;

/** "towards A, B", or null without a headsign. */
export function towards(headsigns) {
    const destinations = [...new Set(headsigns.filter(Boolean))];
    if (destinations.length === 0) return null;

    const more = destinations.length > MAX_HEADSIGNS ? '…' : '';
    return t('stop.towards', { destinations: destinations.slice(0, MAX_HEADSIGNS).join(', ') + more });
}

export function directionsOf(timetable, stopKey, lineId) {
    const ways = timetable.directionsAt(stopKey, lineId);
    const shown = part =>
        ways.map(way => ({
            ...way,
            headsigns: way.headsigns.map(sign => destinationOf(timetable, lineId, sign)[part]),
        }));
    const [first, second] = shown('to');

    // The way matters where both directions end at one place.
    return shown(second && first.headsigns[0] === second.headsigns[0] ? 'whole' : 'to');
}

/** Where the buses from a stop go, by one line or by all: each direction's usual headsign, busiest first. */
export function towardsFrom(timetable, stopKey, lineId) {
    const lineIds = lineId === undefined ? timetable.patternsAt(stopKey).map(pattern => pattern.lineId) : [lineId];
    const directions = [...new Set(lineIds)].flatMap(id => directionsOf(timetable, stopKey, id));
    return towards(directions.map(({ headsigns }) => headsigns[0]));
}

/** The directions to choose between: two where the line leaves this stop both ways, else none. */
export function directionChoices(timetable, stopKey, lineId) {
    const known = directionsOf(timetable, stopKey, lineId).filter(({ direction }) => direction !== null);
    return known.length > 1 ? known : [];
}

/** The lines whose badges fit a result row, at least one, and how many `more` there are. */
export function badgeLines(timetable, stop) {
    let room = BADGE_ROOM;
    const lines = stop.lineIds
        .map(lineId => timetable.line(lineId))
        .filter((line, index) => (room -= line.shortName.length + BADGE_PADDING) >= 0 || index === 0);

    return { lines, more: stop.lineIds.length - lines.length };
}

export const codeLabel = stop => (stop.code ? t('stop.code', { code: stop.code }) : null);

/** GTFS has no addresses: the stop's description serves where it says more than the name and code, else the town. */
export function stopAddress(stop, town) {
    const known = new Set(foldText(`${stop.name} ${stop.code ?? ''} ${stop.stopKey}`).split(' '));
    const adds = foldText(stop.description ?? '')
        .split(' ')
        .some(word => word !== '' && !known.has(word));

    if (adds) return stop.description;
    return town ? t('stop.near', { town }) : null;
}
