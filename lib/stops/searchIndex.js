/** A timetable's stops by the words that they hold, and how well a typed word fits each of those. */
import { addTo } from '../addTo.js';
import { inBlocks, sharedSteps } from '../steps.js';
import { foldText } from './foldText.js';
import { spellingsOf, usualSpelling, wordsOf } from './spellings.js';

/** What a fit costs a stop's rank. Inside a word is for compounds, and for scripts without spaces. */
export const COST = { same: 0, start: 2, elsewhere: 3, inside: 6, slip: 8 };

export const NO_FIT = 255;

const STOPS_PER_STEP = 128;
const LONG_WORD = 5;
const CODE_START = 2;
const SHORTEST_PART = 2;

/** Whether one letter is added, dropped or changed, or two are swapped. */
function isSlip(a, b) {
    if (Math.abs(a.length - b.length) > 1) return false;

    let i = 0;
    while (i < a.length && a[i] === b[i]) i++;
    if (a.length !== b.length)
        return a.length > b.length ? a.slice(i + 1) === b.slice(i) : a.slice(i) === b.slice(i + 1);
    return a.slice(i + 2) === b.slice(i + 2) && (a[i + 1] === b[i + 1] || (a[i] === b[i + 1] && a[i + 1] === b[i]));
}

function costOf(typed, usual, mayHaveSlip, { word, spellings }) {
    if (word === usual) return COST.same;

    let cost = NO_FIT;
    for (let i = 0; i < spellings.length; i++) {
        const at = spellings[i].indexOf(typed);
        if (at === 0) return COST.start;
        if (at > 0 && spellings.length === 1) cost = COST.inside;
        else if (mayHaveSlip && cost === NO_FIT && spellings[i].length >= LONG_WORD && isSlip(typed, spellings[i]))
            cost = COST.slip;
    }
    return cost;
}

/** `{ costs, count }`: the least that a typed word costs each stop, or NO_FIT, and how many stops it fits. */
export function stopsFitting({ stops, vocabulary, byCodeStart }, typed, forgiving) {
    const usual = usualSpelling(typed);
    const mayHaveSlip = forgiving && typed.length >= LONG_WORD - 1 && !/\d/.test(typed);
    const costs = new Uint8Array(stops.length).fill(NO_FIT);
    let count = 0;

    function note(place, cost) {
        if (costs[place] === NO_FIT) count++;
        if (cost < costs[place]) costs[place] = cost;
    }
    for (let i = 0; i < vocabulary.length; i++) {
        const cost = costOf(typed, usual, mayHaveSlip, vocabulary[i]);
        if (cost === NO_FIT) continue;

        const { inNames, elsewhere } = vocabulary[i];
        for (let j = 0; j < inNames.length; j++) note(inNames[j], cost);
        for (let j = 0; j < elsewhere.length; j++) note(elsewhere[j], cost + COST.elsewhere);
    }
    // Codes would double the vocabulary, and have no other spelling.
    for (const place of byCodeStart.get(typed.slice(0, CODE_START)) ?? []) {
        const { code } = stops[place];
        if (code.startsWith(typed)) note(place, (code === typed ? COST.same : COST.start) + COST.elsewhere);
    }
    return { costs, count };
}

/** A typed word, or the two words of the timetable that it joins, as "DeKalb" does. */
export function partsOf({ byWord }, typed) {
    for (let at = SHORTEST_PART; at <= typed.length - SHORTEST_PART && !byWord.has(usualSpelling(typed)); at++) {
        const parts = [typed.slice(0, at), typed.slice(at)];
        if (!/\d/.test(typed) && parts.every(part => byWord.has(usualSpelling(part)))) return parts;
    }
    return [typed];
}

/**
 * `{ stops, vocabulary, byWord, byCode, byCodeStart, lines }`. Each of `stops`, which are in name order, has its `stop`, its folded `code`
 * and its `name` in usual spellings between spaces. Taking these steps ahead keeps them off the first keystroke.
 */
export const searchIndexSteps = sharedSteps(function* (timetable) {
    const numbers = timetable.calledStops;
    const byName = new Map();
    const stops = [];
    const byWord = new Map();
    const byCode = new Map();
    const byCodeStart = new Map();

    function readStops(from, to) {
        for (let i = from; i < to; i++) {
            const stop = timetable.stopNumbered(numbers[i]);
            // Where a feed has no codes, the sign usually shows the id.
            const sign = foldText(stop.code ?? stop.stopKey);
            const words = wordsOf(stop.name).map(usualSpelling);
            if (stop.code && words.length > 1 && words[words.length - 1] === sign) words.pop();
            const name = ` ${words.join(' ')} `;
            addTo(byName, name, { stop, name, words, code: sign });
        }
    }

    function entryOf(word) {
        let entry = byWord.get(word);
        if (!entry) byWord.set(word, (entry = { word, spellings: spellingsOf(word), inNames: [], elsewhere: [] }));
        return entry;
    }

    function listStops(from, to) {
        for (let place = from; place < to; place++) {
            const { stop, words, code } = stops[place];
            for (let i = 0; i < words.length; i++) entryOf(words[i]).inNames.push(place);
            if (stop.description)
                wordsOf(stop.description).forEach(word => entryOf(usualSpelling(word)).elsewhere.push(place));
            addTo(byCode, code, stop);
            if (stop.code) addTo(byCodeStart, code.slice(0, CODE_START), place);
        }
    }

    yield* inBlocks(numbers.length, readStops, STOPS_PER_STEP);
    // A sort with no function to call takes half the time in Hermes.
    for (const name of [...byName.keys()].sort()) for (const each of byName.get(name)) stops.push(each);
    yield* inBlocks(stops.length, listStops, STOPS_PER_STEP * 4);

    const lines = timetable.lines.map(line => ({
        line,
        name: foldText(line.shortName),
        number: /\d+/.exec(line.shortName)?.[0],
        text: ` ${foldText(`${line.shortName} ${line.longName ?? ''}`)} `,
    }));
    return { stops, vocabulary: [...byWord.values()], byWord, byCode, byCodeStart, lines };
});
