/**
 * A Selection is what one board shows, as ids of the current timetable: `{ regionId, stopKey, lineIds, directions }`.
 * `directions` is a dictionary of 0 or 1 for the lines that are watched one way only. An address carries one as
 * `region=ID&stop=STOP_ID&lines=A,B&directions=A:0`.
 */
import { dictionaryOf, entriesOf, entryOf, withEntry } from '../dictionary.js';

export const MAX_LINES = 3;

// An id may hold the comma that separates ids.
const escapeId = id => id.replaceAll('%', '%25').replaceAll(',', '%2C');
const unescapeId = text => text.replaceAll('%2C', ',').replaceAll('%25', '%');
const splitList = text =>
    String(text ?? '')
        .split(',')
        .filter(Boolean)
        .map(unescapeId);

export function selectionToParams({ regionId, stopKey, lineIds, directions }) {
    const pairs = entriesOf(directions).map(([lineId, direction]) => `${escapeId(lineId)}:${direction}`);

    return {
        region: regionId,
        stop: stopKey,
        lines: lineIds.map(escapeId).join(','),
        ...(pairs.length > 0 && { directions: pairs.join(',') }),
    };
}

/** Does not validate: a direction that is not `LINE:0` or `LINE:1` comes back as NaN. A repeated parameter is a list. */
export function selectionFromParams({ region, stop, lines, directions } = {}) {
    const pairs = splitList(directions).map(pair =>
        /:[01]$/.test(pair) ? [pair.slice(0, -2), Number(pair.at(-1))] : [pair, NaN],
    );

    return {
        regionId: String(region ?? ''),
        stopKey: String(stop ?? ''),
        lineIds: [...new Set(splitList(lines))],
        directions: dictionaryOf(pairs),
    };
}

/** The address of one line's map. `among` names the board's lines, whose order decides their colours. */
export function lineMapParams(selection, lineId) {
    const directions = withEntry({}, lineId, entryOf(selection.directions, lineId));
    const among = selectionToParams(selection).lines;
    return { among, ...selectionToParams({ ...selection, lineIds: [lineId], directions }) };
}
