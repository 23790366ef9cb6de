/**
 * A target is what a board is asked for: a SavedStop, or bare ids from an address. This is the one place where a target
 * becomes a Selection. A SavedStop's name, code and position find it again in a timetable whose ids have changed.
 */
import { getDistance } from 'geolib';

import { dictionaryOf, entriesOf, entryOf } from '../dictionary.js';
import { leastBy } from '../leastBy.js';
import { MINUTE } from '../time.js';
import { lastCallAt } from '../timetable/serviceSpan.js';
import { foldText } from './foldText.js';
import { nearbyStops } from './nearby.js';

const SAME_SPOT_METRES = 3;
// Nearer than the stop across the street, which often has the same name.
const SAME_KERB_METRES = 12;
const SAME_CORNER_METRES = 50;
const FURTHEST_MOVE_METRES = 500;
const LAST_BUS_LATE_BY = 20 * MINUTE;

// What makes a stop near the saved position the saved stop, surest first. An id alone never does: feeds reuse them.
const PROOFS = [
    match => match.code && match.name,
    match => match.name && match.metres <= SAME_SPOT_METRES,
    match => match.code && (match.id || match.metres <= SAME_CORNER_METRES),
    match => match.id && match.name,
    match => match.name && match.metres <= SAME_KERB_METRES,
    match => match.id && match.metres <= SAME_CORNER_METRES,
];
const TIE_BREAKS = [match => match.lines, match => match.id];

const narrow = (items, test) => (items.some(test) ? items.filter(test) : items);

const only = items => (items.length === 1 ? items[0] : undefined);

function compareStop(timetable, stop, saved) {
    const id = stop.stopKey === timetable.stop(saved.stopKey)?.stopKey;
    const lineNames = stop.lineIds.map(lineId => timetable.line(lineId).shortName);

    return {
        stop,
        id,
        // A code that only repeats the id is renumbered with it.
        code: Boolean(saved.code) && stop.code === saved.code && !(id && saved.code === saved.stopKey),
        name: foldText(stop.name) === foldText(saved.name),
        metres: getDistance(stop, saved),
        lines: entriesOf(saved.lineNames).every(([, name]) => lineNames.includes(name)),
    };
}

function refindStop(timetable, saved) {
    const byId = timetable.stop(saved.stopKey);
    if (saved.name === undefined) return byId;

    const metres = byId && byId.lat !== null ? getDistance(byId, saved) : Infinity;
    const untouched = metres <= SAME_SPOT_METRES && byId.name === saved.name && (byId.code || null) === saved.code;
    // A stop may lose its position, or gain one.
    const unplaced = byId?.name === saved.name && (byId.lat === null || (saved.lat === 0 && saved.lon === 0));
    if ((untouched || unplaced) && byId.lineIds.length > 0) return byId;

    const stops = nearbyStops(timetable, { lat: saved.lat, lon: saved.lon, metres: FURTHEST_MOVE_METRES });
    // A stop that no bus serves for now is in the timetable, but not in its list of stops.
    if (metres <= FURTHEST_MOVE_METRES && !stops.some(stop => stop.stopKey === byId.stopKey)) stops.push(byId);

    const matches = stops.map(stop => compareStop(timetable, stop, saved));
    const proof = PROOFS.find(each => matches.some(each));
    if (!proof) return undefined;

    return only(TIE_BREAKS.reduce(narrow, matches.filter(proof)))?.stop;
}

function refindLine(timetable, stop, saved, lineId) {
    const byId = timetable.line(lineId);
    const name = entryOf(saved.lineNames, lineId);
    if (name === undefined) return byId;

    const type = entryOf(saved.lineTypes, lineId);
    const callsHere = line => stop.lineIds.includes(line?.id);
    const namesakes = timetable.lines.filter(line => line.shortName === name);
    if (namesakes.length === 0) {
        const idsHeld = stop === timetable.stop(saved.stopKey) && callsHere(byId);
        return idsHeld && !entriesOf(saved.lineNames).some(([, each]) => each === byId.shortName) ? byId : undefined;
    }

    // Bus 3 and trolleybus 3 are different lines.
    const isAlike = line => type === undefined || line.type === type;
    const candidates = narrow(
        namesakes.includes(byId) ? narrow(namesakes, isAlike) : namesakes.filter(isAlike),
        callsHere,
    );
    if (candidates.includes(byId)) return byId;
    return candidates.every(line => callsHere(line) && line.type === candidates[0].type)
        ? candidates[0]
        : only(candidates);
}

/** A line with no service left at a stop gives way to the line there of the same type and short name that has some. */
function inService(timetable, stop, line, now) {
    const isHeir = other => other !== line && other.shortName === line.shortName && other.type === line.type;
    const heirs = stop.lineIds.map(id => timetable.line(id)).filter(isHeir);
    const lastCall = ({ id }) => lastCallAt(timetable, stop.stopKey, id);
    if (heirs.length === 0 || lastCall(line) + LAST_BUS_LATE_BY >= now) return line;

    return (
        leastBy(
            heirs.filter(heir => lastCall(heir) >= now),
            lastCall,
        ) ?? line
    );
}

/**
 * Returns `{ selection, stopLost, lostLines }`. The Selection leaves out the lost lines, whose ids may now mean others.
 * Each of those is `{ id, name }` as the target has it.
 */
export function resolveTarget(timetable, target, now) {
    const { regionId, stopKey } = target;
    const stop = refindStop(timetable, target);
    if (!stop) return { selection: { regionId, stopKey, lineIds: [], directions: {} }, stopLost: true, lostLines: [] };

    const lines = target.lineIds.map(id => {
        const line = refindLine(timetable, stop, target, id);
        return {
            id,
            found: line && inService(timetable, stop, line, now).id,
            direction: entryOf(target.directions, id),
        };
    });
    const kept = lines.filter(({ found }) => found !== undefined);

    return {
        selection: {
            regionId,
            stopKey: stop.stopKey,
            lineIds: [...new Set(kept.map(({ found }) => found))],
            directions: dictionaryOf(
                kept.filter(line => line.direction !== undefined).map(line => [line.found, line.direction]),
            ),
        },
        stopLost: false,
        lostLines: lines
            .filter(line => !kept.includes(line))
            .map(({ id }) => ({ id, name: entryOf(target.lineNames, id) ?? id })),
    };
}
