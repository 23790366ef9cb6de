import { destinationOf, stopName } from '../timetable/names.js';
import { addTo } from '../addTo.js';
import { memoByObject } from '../memo.js';
import { detailLine, t } from '../text/index.js';
import { normalCase } from '../text/normalCase.js';
import { headingAt } from './heading.js';
import { isStreetType, usualSpelling, wordsOf } from './spellings.js';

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

const stopsAhead = (timetable, pattern, stopKey) => pattern.stopKeys.slice(timetable.callsAt(pattern, stopKey)[0] + 1);

/** A line's directions at a stop, each with its headsigns as shown. Two that read alike say which way they go. */
export function directionsOf(timetable, stopKey, lineId) {
    const ways = timetable.directionsAt(stopKey, lineId);
    const shown = part =>
        ways.map(way => ({
            ...way,
            headsigns: way.headsigns.map(sign => destinationOf(timetable, lineId, sign)[part]),
        }));
    const differ = ([first, second]) => first?.headsigns[0] !== second?.headsigns[0] || !second;
    const plain = ['to', 'whole'].map(shown).find(differ);
    if (plain) return plain;

    const patterns = timetable.patternsAt(stopKey).filter(pattern => pattern.lineId === lineId);
    const aheads = ways.map(way =>
        stopsAhead(
            timetable,
            patterns.find(({ direction }) => direction === way.direction),
            stopKey,
        ),
    );
    return shown('to').map((way, i) => {
        const own = aheads[i].find(key => aheads.every((other, j) => j === i || !other.includes(key))) ?? aheads[i][0];
        const stop = stopName(timetable.stop(own));
        return { ...way, headsigns: way.headsigns.map(destination => t('stop.by', { destination, stop })) };
    });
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

export const idLabel = stop => codeLabel({ code: stop.stopKey });

const nameKey = name => name.toLowerCase().replaceAll(' ', '');

const stopsByName = memoByObject(timetable => {
    const numbers = new Map();
    for (const { number } of timetable.stopPoints) addTo(numbers, nameKey(timetable.stopName(number)), number);
    return numbers;
});

function boundLabel(timetable, stop) {
    const heading = headingAt(timetable, stop.stopKey);
    return heading === null ? null : t('stop.bound')[Math.round(heading / 90) % 4];
}

/** What a list says of a stop besides its name and code: where its buses go, and what else it takes to tell it from another. */
export function whichStop(timetable, stopKey) {
    const stop = timetable.stop(stopKey);
    if (stop.lineIds.length === 0) return t('stop.setDownOnly');

    const going = towardsFrom(timetable, stopKey);
    const alike = (stopsByName(timetable).get(nameKey(stop.name)) ?? [])
        .map(number => timetable.stopNumbered(number))
        .filter(other => other !== stop && other.code === stop.code && towardsFrom(timetable, other.stopKey) === going);
    if (alike.length === 0) return going;

    const bound = boundLabel(timetable, stop);
    return detailLine(
        bound && alike.every(other => boundLabel(timetable, other) !== bound) ? bound : idLabel(stop),
        going,
    );
}

/** Whether a description names a street, a house number or a Japanese block, and more than the stop's own name does. */
function readsAsAddress({ name, code, stopKey, description }) {
    const words = wordsOf(description ?? '');
    const known = new Set(wordsOf(`${name} ${code ?? ''} ${stopKey}`).map(usualSpelling));
    const isPlace = /\S \S/.test(description) && (words.some(isStreetType) || /(^| )\d+,? \p{L}{4}/u.test(description));

    return (isPlace || /[市町区丁目番]/.test(description)) && words.some(word => !known.has(usualSpelling(word)));
}

/** GTFS has no addresses: the stop's description serves where it reads as one, else the nearest town, else the region. */
export function stopAddress(stop, town, regionName) {
    if (readsAsAddress(stop)) return normalCase(stop.description);
    return town ? t('stop.near', { town }) : regionName;
}
