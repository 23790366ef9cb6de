/** Words that tell saved stops apart where their names do not. */
import { emWidth } from '../text/fitText.js';
import { t } from '../text/index.js';
import { entryOf } from '../dictionary.js';
import { leastBy } from '../leastBy.js';
import { codeLabel, directionsOf, idLabel } from './describeStop.js';
import { resolveTarget } from './refind.js';
import { savedLineName, stopTitle } from './savedStop.js';

// A chip's label is on one line up to this width, and otherwise on two.
const ONE_LINE_EMS = 8.5;
const FEWEST_SHARED_WORDS = 2;

const areDistinct = texts => texts.every(Boolean) && new Set(texts).size === texts.length;

export const namesakesOf = (stop, stops) => stops.filter(other => stopTitle(other) === stopTitle(stop));

/** Where a saved stop's first line goes, or null. */
function destinationFrom(timetable, stop, now) {
    const {
        stopKey,
        lineIds: [lineId] = [],
        directions,
    } = timetable ? resolveTarget(timetable, stop, now).selection : {};
    if (lineId === undefined) return null;

    const ways = directionsOf(timetable, stopKey, lineId);
    const way = ways.find(({ direction }) => direction === entryOf(directions, lineId)) ?? ways[0];
    return way ? t('stop.to', { destination: way.headsigns[0] }) : null;
}

export function linesLabel(stop) {
    const lines = stop.lineIds.map(lineId => savedLineName(stop, lineId));
    return t('saved.lines', { count: lines.length, lines: lines.join(', ') });
}

/** For each stop, null, or when another has its title, what differs: its destination, else its lines, else its code or id. */
export function hintsFor(stops, timetableOf, now) {
    const describers = [stop => destinationFrom(timetableOf(stop.regionId), stop, now), linesLabel, codeLabel, idLabel];

    return stops.map(stop => {
        const namesakes = namesakesOf(stop, stops);
        if (namesakes.length < 2) return null;

        const differs = describe => namesakes.every(other => other === stop || describe(other) !== describe(stop));
        const best = describers.find(describe => areDistinct(namesakes.map(describe))) ?? describers.find(differs);
        return best?.(stop) ?? null;
    });
}

const wordsOf = title => title.match(/[^ /]+[ /]*|[ /]+/g) ?? [];

/** A long title without the words at its start that another shares: "Before Quinpool Rd", beside another on Robie St. */
function ownPart(title, titles) {
    const words = wordsOf(title);
    const sharedWith = other => words.findIndex((word, i) => word !== wordsOf(other)[i]);
    const shared = Math.max(0, ...titles.map(sharedWith));
    return emWidth(title) > ONE_LINE_EMS && shared >= FEWEST_SHARED_WORDS ? words.slice(shared).join('') : title;
}

function onTwoLines(text) {
    const words = wordsOf(text);
    const splits = words
        .slice(1)
        .map((_, i) => [words.slice(0, i + 1), words.slice(i + 1)].map(part => part.join('').trim()));
    const widthOf = lines => Math.max(...lines.map(emWidth));
    return emWidth(text) <= ONE_LINE_EMS ? [text] : (leastBy(splits, widthOf) ?? [text]);
}

/** The one or two lines of each stop's chip. */
export function chipLabels(stops, hints) {
    const titles = stops.map(stopTitle);
    const parts = stops.map((stop, i) => (stop.customName ? titles[i] : ownPart(titles[i], titles)));

    return parts.map((part, i) => {
        const label = parts.some((other, j) => other === part && titles[j] !== titles[i]) ? titles[i] : part;
        return hints[i] ? [label, hints[i]] : onTwoLines(label);
    });
}
