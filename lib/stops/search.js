import { runToEnd } from '../steps.js';
import { foldText } from './foldText.js';
import { COST, NO_FIT, partsOf, searchIndexSteps, stopsFitting } from './searchIndex.js';
import { JOINING_WORDS, usualSpelling, wordsOf } from './spellings.js';

const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 80;

// "Line 7" is how a one-character line is typed.
const LINE_WORD = /^(line|route|bus|linea|ruta) /;
const MOST_NEAR_MATCHES = 20;
// What it costs a name to say more than was typed, and to have the words in another order.
const EXTRA = { longer: 1, apart: 2 };
const NOTHING = { lines: [], similarLines: [], stops: [], isExact: true };

export const isSearchable = query => [...query.trim()].length >= MIN_QUERY_LENGTH;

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

const withoutJoining = words => words.filter(word => !JOINING_WORDS.has(word));

/** The stops that every word fits, as lists by cost, each in name order. */
function fittingAll({ stops }, words, fits) {
    const [{ costs }, ...others] = [...fits].sort((a, b) => a.count - b.count);
    const [whole, bare] = [words, withoutJoining(words)].map(some => ` ${some.map(usualSpelling).join(' ')} `);
    const byCost = [];

    for (let place = 0; place < costs.length; place++) {
        let cost = costs[place];
        if (cost === NO_FIT) continue;
        for (let i = 0; i < others.length && cost < NO_FIT; i++) cost += others[i].costs[place];
        if (cost >= NO_FIT) continue;

        const { name, stop } = stops[place];
        if (name !== whole && name !== bare) cost += EXTRA.longer;
        if (others.length > 0 && !name.includes(whole) && !name.includes(bare)) cost += EXTRA.apart;
        (byCost[cost] ??= []).push(stop);
    }
    return Array.from(byCost, some => some ?? []);
}

/** The stops that fit the most telling of the words: a rare word counts for more than "Street". */
function fittingMost({ stops }, fits) {
    const scores = new Map();
    for (const { costs, count } of fits) {
        const worth = Math.log(1 + stops.length / count);
        for (let place = 0; place < costs.length; place++) {
            const cost = costs[place];
            if (cost !== NO_FIT && cost !== COST.inside)
                scores.set(place, (scores.get(place) ?? 0) + worth / (1 + cost / COST.slip));
        }
    }
    const best = [...scores].sort((a, b) => b[1] - a[1] || a[0] - b[0]);
    return best.slice(0, MOST_NEAR_MATCHES).map(([place]) => stops[place].stop);
}

/** `{ byCost, isExact }`. Slips are forgiven only when no stop fits without, and then joined words are taken apart. */
function findStops(index, words) {
    const fitsOf = (some, forgiving) => {
        const needed = withoutJoining(some);
        return [...new Set(needed.length > 0 ? needed : some)].map(word => stopsFitting(index, word, forgiving));
    };
    const apart = words.flatMap(word => partsOf(index, word));

    for (const [some, forgiving] of [
        [words, false],
        [words, true],
        ...(apart.length > words.length ? [[apart, true]] : []),
    ]) {
        const byCost = fittingAll(index, some, fitsOf(some, forgiving));
        if (byCost.length > 0) return { byCost, isExact: true };
    }
    return { byCost: [[], fittingMost(index, fitsOf(words, true))], isExact: false };
}

function findLines(index, phrase) {
    const name = phrase.replace(LINE_WORD, '');
    const linesWhere = test => index.lines.filter(test).map(({ line }) => line);
    const named = linesWhere(each => each.name === phrase || each.name === name);
    // "44" is how people say B44.
    const numbered = linesWhere(each => each.number === name);
    const lines = named.length > 0 ? named : numbered;
    const similar = new Set([...numbered, ...linesWhere(({ text }) => text.includes(` ${name}`))]);

    return { named, lines, similarLines: [...similar].filter(line => !lines.includes(line)) };
}

/**
 * `{ lines, stops, similarLines, isExact }` for a name, code, street or line, best first. A line that is named exactly brings
 * its stops, after those with that very code or name. Unless `isExact`, the stops are only the nearest matches.
 */
export function searchStops(timetable, query) {
    const typed = query.slice(0, MAX_QUERY_LENGTH);
    const words = wordsOf(typed);
    if (!isSearchable(query) || words.length === 0) return NOTHING;

    const index = runToEnd(searchIndexSteps(timetable));
    const { named, ...lines } = findLines(index, foldText(typed));
    const byCode = index.byCode.get(foldText(typed)) ?? index.byCode.get(withoutJoining(words).join(' ')) ?? [];
    const { byCost, isExact } = findStops(index, words);
    const isAnswered = isExact || named.length + byCode.length > 0;
    const [byName = [], ...rest] = isExact || !isAnswered ? byCost : [];
    const onLines = named.map(line => stopsOfLine(timetable, line.id));

    return {
        ...lines,
        stops: [...new Set(byCode.concat(byName, ...onLines, ...rest))],
        isExact: isAnswered,
    };
}
