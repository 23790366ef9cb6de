import { dictionaryOf, entriesOf, entryOf } from '../dictionary.js';
import { directionChoices } from '../stops/describeStop.js';
import { branchesAt } from './branches.js';

/** The stops that a line's busiest branch has before and after the user's, one way. */
function sidesOf(timetable, { stopKey }, lineId, direction) {
    const [{ stopKeys, calls }] = branchesAt(timetable, {
        stopKey,
        lineIds: [lineId],
        directions: dictionaryOf([[lineId, direction]]),
    });
    return [stopKeys.slice(0, calls[0]), stopKeys.slice(calls[0] + 1)];
}

const overlap = (sides, others) => sides.flatMap((side, i) => side.filter(key => others[i].includes(key))).length;

/**
 * Where lines leave a Selection's stop both ways, the two ways to draw it, each `{ directions, destinations }`; else none.
 * Direction ids mean nothing from line to line, so those that share streets go together.
 */
export function waysOf(timetable, selection) {
    const twoWay = selection.lineIds
        .filter(lineId => entryOf(selection.directions, lineId) === undefined)
        .map(lineId =>
            directionChoices(timetable, selection.stopKey, lineId)
                .sort((a, b) => a.direction - b.direction)
                .map(way => ({ ...way, lineId, sides: sidesOf(timetable, selection, lineId, way.direction) })),
        )
        .filter(pair => pair.length > 0);
    const paired = [];

    for (const pair of twoWay) {
        const fitOf = order =>
            paired.reduce(
                (sum, other) => sum + overlap(order[0].sides, other[0].sides) + overlap(order[1].sides, other[1].sides),
                0,
            );
        const swapped = [pair[1], pair[0]];
        paired.push(fitOf(swapped) > fitOf(pair) ? swapped : pair);
    }

    return (paired.length > 0 ? [0, 1] : []).map(side => ({
        directions: dictionaryOf([
            ...entriesOf(selection.directions),
            ...paired.map(pair => [pair[side].lineId, pair[side].direction]),
        ]),
        destinations: [...new Set(paired.map(pair => pair[side].headsigns[0]))],
    }));
}
