import { compareText } from '../../compare.js';
import { Column, groupOf, groupValuesBy } from '../columns.js';
import { NO_POSITION } from '../gtfs/Draft.js';
import { textOf } from '../SliceSet.js';

const DEFAULT_COLOR = '#5d4039';

export function stopColumns({ stops, stopIds }) {
    const { listed, ...columns } = Object.fromEntries(
        Object.entries(stops).map(([name, column]) => [name, column.toArray(stopIds.size)]),
    );
    listed.forEach((isListed, stop) => {
        const unplaced = columns.lat[stop] === 0 && columns.lon[stop] === 0;
        if (!isListed || unplaced || columns.lon[stop] === NO_POSITION) columns.lat[stop] = NO_POSITION;
    });
    return columns;
}

/** A spreadsheet drops the leading zeros of a colour that is all digits. */
function colorOf(text) {
    const hex = /^\d{1,5}$/.test(text) ? text.padStart(6, '0') : text.replace(/^#/, '');
    return /^[\da-f]{6}$/i.test(hex) ? `#${hex.toLowerCase()}` : DEFAULT_COLOR;
}

const withPaddedNumbers = name => name.toLowerCase().replace(/\d+/g, digits => digits.padStart(12, '0'));

/**
 * Routes by number, each with its `rank` in natural order (2 before 10), and as its `line` the number of the first with
 * the same agency, type and names. A trip's route that routes.txt lacks goes by its id.
 */
export function buildLines({ lines, lineIds }) {
    const ids = lineIds.toGroups();
    const firsts = new Map();

    const built = Array.from({ length: lineIds.size }, (_, number) => {
        const id = textOf(ids, number);
        const { shortName, longName, color = '', agencyId = '', type = null } = lines[number] ?? {};
        const key = JSON.stringify(shortName || longName ? [agencyId, type, shortName, longName] : number);
        if (!firsts.has(key)) firsts.set(key, number);

        const names = { shortName: shortName || longName || id, longName: longName || null };
        return { id, ...names, color: colorOf(color), agencyId, type, line: firsts.get(key) };
    });
    built
        .map(line => [withPaddedNumbers(line.shortName), line])
        .sort(([a], [b]) => compareText(a, b))
        .forEach(([, line], rank) => (line.rank = rank));
    return built;
}

/** The patterns of each line, and those that can be boarded at each stop and at its station. */
export function* indexPatterns({ patterns, callLists }, stops, lines) {
    const count = patterns.starts.length - 1;
    const lineKeys = new Column();
    const linePatterns = new Column();
    const stopKeys = new Column();
    const stopPatterns = new Column();
    const lastPatternAt = new Int32Array(stops.parent.length);

    function list(stop, pattern) {
        if (stop === 0 || lastPatternAt[stop] === pattern) return;
        lastPatternAt[stop] = pattern;
        stopKeys.push(stop);
        stopPatterns.push(pattern);
    }

    for (let pattern = 1; pattern < count; pattern++) {
        const [route, , , , callList] = groupOf(patterns, pattern);
        const calls = groupOf(callLists, callList);
        lineKeys.push(lines[route].line);
        linePatterns.push(pattern);
        for (let call = 0; call < calls.length; call += 3) {
            if (calls[call + 2] & 1) continue;
            list(stops.pole[calls[call]], pattern);
            list(stops.parent[calls[call]], pattern);
        }
        yield;
    }

    return {
        patternsByLine: yield* groupValuesBy(lineKeys.toArray(), linePatterns.toArray(), lines.length),
        patternsByStop: yield* groupValuesBy(stopKeys.toArray(), stopPatterns.toArray(), stops.parent.length),
    };
}
