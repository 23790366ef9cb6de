import { compareText } from '../compare.js';
import { runToEnd, inBlocks, sharedSteps } from '../steps.js';
import { foldText } from './foldText.js';

const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 80;

// "Line 7" is how a one-character line is typed.
const LINE_WORD = /^(line|route|bus|linea|ruta) /;
const RANKS = 7;
const STOPS_PER_STEP = 128;

// Padded with spaces, so that the start and end of any word can be matched.
const padded = text => ` ${foldText(text)} `;

export const isSearchable = query => [...query.trim()].length >= MIN_QUERY_LENGTH;

function stopEntry(stop) {
    const name = padded(stop.name);
    // Where a feed has no codes, the sign usually shows the id.
    const code = foldText(stop.code ?? stop.stopKey);
    const description = stop.description ? padded(stop.description) : '';
    return { stop, name, code, text: name + description + (stop.code ? `${code} ` : '') };
}

/** Folds a timetable's text once. Taking these steps ahead of the first search keeps them off the first keystroke. */
export const searchIndexSteps = sharedSteps(function* (timetable) {
    const { stopPoints } = timetable;
    const stops = [];
    function addStops(from, to) {
        for (const { number } of stopPoints.slice(from, to)) stops.push(stopEntry(timetable.stopNumbered(number)));
    }

    yield* inBlocks(stopPoints.length, addStops, STOPS_PER_STEP);
    return {
        stops: stops.sort((a, b) => compareText(a.name, b.name)),
        lines: timetable.lines.map(line => ({
            line,
            name: foldText(line.shortName),
            text: padded(`${line.shortName} ${line.longName ?? ''}`),
        })),
    };
});

/** The stops where a line can be boarded, in the order its buses reach them, busiest route first. */
export function stopsOfLine(timetable, lineId) {
    const numbers = new Set();
    for (const pattern of timetable.patternsOf(lineId)) {
        for (let place = 0; place < pattern.length; place++) {
            if (pattern.canBoardAt(place))
                numbers.add(pattern.stopAt(place)).add(timetable.stationOf(pattern.stopAt(place)));
        }
    }
    return [...numbers]
        .filter(number => number !== 0 && timetable.stopPosition(number))
        .map(number => timetable.stopNumbered(number));
}

function hasAll(text, parts) {
    for (let i = 0; i < parts.length; i++) if (!text.includes(parts[i])) return false;
    return true;
}

/** Stops by how well they match, best first; each rank is in name order. */
function rankStops(entries, phrase) {
    const words = [...new Set(phrase.split(' '))];
    const wordStarts = words.map(word => ` ${word}`);
    const [whole, start] = [` ${phrase} `, ` ${phrase}`];
    const ranks = Array.from({ length: RANKS }, () => []);

    for (const { stop, name, code, text } of entries) {
        if (code === phrase) ranks[0].push(stop);
        else if (!hasAll(text, words)) continue;
        else if (name === whole) ranks[1].push(stop);
        else if (name.includes(whole)) ranks[2].push(stop);
        else if (name.includes(start)) ranks[3].push(stop);
        else if (hasAll(name, wordStarts)) ranks[4].push(stop);
        else if (hasAll(text, wordStarts)) ranks[5].push(stop);
        // Inside a word: compounds, and scripts without spaces.
        else ranks[6].push(stop);
    }
    return ranks;
}

/**
 * `{ lines, stops, similarLines }` for a name, code, street or line, best first. `lines` are named exactly, and bring
 * their stops, after those with that very code or name.
 */
export function searchStops(timetable, query) {
    const phrase = foldText(query.slice(0, MAX_QUERY_LENGTH));
    if (!isSearchable(query) || phrase === '') return { lines: [], similarLines: [], stops: [] };

    const index = runToEnd(searchIndexSteps(timetable));
    const lineName = phrase.replace(LINE_WORD, '');
    const named = index.lines.filter(({ name }) => name === phrase || name === lineName).map(({ line }) => line);
    const similar = index.lines.filter(({ text }) => text.includes(` ${lineName}`)).map(({ line }) => line);

    const [byCode, byName, ...rest] = rankStops(index.stops, phrase);
    const onLines = named.map(line => stopsOfLine(timetable, line.id));

    return {
        lines: named,
        similarLines: similar.filter(line => !named.includes(line)),
        stops: [...new Set(byCode.concat(byName, ...onLines, ...rest))],
    };
}
