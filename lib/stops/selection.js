/**
 * A selection is what one board shows: `{ regionId, stopKey, lineIds, directions }`. A SavedStop is one.
 * These two functions carry it in a screen's address: `region=ID&stop=STOP_ID&lines=A,B&directions=A:0`.
 */

export const MAX_LINES = 3;

// An id may hold the comma that separates ids.
const escapeId = id => id.replaceAll('%', '%25').replaceAll(',', '%2C');
const unescapeId = text => text.replaceAll('%2C', ',').replaceAll('%25', '%');
const splitList = text => (text ?? '').split(',').filter(Boolean).map(unescapeId);

export function selectionToParams({ regionId, stopKey, lineIds, directions }) {
    const pairs = Object.entries(directions ?? {}).map(([lineId, direction]) => `${escapeId(lineId)}:${direction}`);

    return {
        region: regionId,
        stop: stopKey,
        lines: lineIds.map(escapeId).join(','),
        ...(pairs.length > 0 && { directions: pairs.join(',') }),
    };
}

/** Does not validate: a direction that is not `LINE:0` or `LINE:1` comes back as NaN. */
export function selectionFromParams({ region, stop, lines, directions } = {}) {
    const pairs = splitList(directions).map(pair =>
        /:[01]$/.test(pair) ? [pair.slice(0, -2), Number(pair.at(-1))] : [pair, NaN],
    );

    return {
        regionId: region,
        stopKey: stop,
        lineIds: [...new Set(splitList(lines))],
        directions: Object.fromEntries(pairs),
    };
}
