/** Finds a saved stop and its lines in a timetable whose ids may have changed since it was saved. */
import { getDistance } from 'geolib';

import { foldText } from './foldText.js';
import { nearbyStops } from './nearby.js';

const SAME_SPOT_METRES = 3;
// Nearer than the stop across the street, which often has the same name.
const SAME_KERB_METRES = 12;
const SAME_CORNER_METRES = 50;
const FURTHEST_MOVE_METRES = 500;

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

const only = items => (items.length === 1 ? items[0] : undefined);

function compareStop(timetable, stop, saved) {
    const id = stop.stopKey === saved.stopKey;
    const lineNames = stop.lineIds.map(lineId => timetable.line(lineId).shortName);

    return {
        stop,
        id,
        // A code that only repeats the id is renumbered with it.
        code: Boolean(saved.code) && stop.code === saved.code && !(id && saved.code === saved.stopKey),
        name: foldText(stop.name) === foldText(saved.name),
        metres: getDistance(stop, saved),
        lines: Object.values(saved.lineNames ?? {}).every(name => lineNames.includes(name)),
    };
}

function refindStop(timetable, saved) {
    const byId = timetable.stop(saved.stopKey);
    if (saved.name === undefined) return byId;

    const metres = byId && byId.lat !== null ? getDistance(byId, saved) : Infinity;
    const untouched = metres <= SAME_SPOT_METRES && byId.name === saved.name && (byId.code || null) === saved.code;
    if (untouched && byId.lineIds.length > 0) return byId;

    const stops = nearbyStops(timetable, { lat: saved.lat, lon: saved.lon, metres: FURTHEST_MOVE_METRES });
    // A stop that no bus serves for now is in the timetable, but not in its list of stops.
    if (metres <= FURTHEST_MOVE_METRES && !stops.some(stop => stop.stopKey === byId.stopKey)) stops.push(byId);

    const matches = stops.map(stop => compareStop(timetable, stop, saved));
    const proof = PROOFS.find(each => matches.some(each));
    if (!proof) return undefined;

    const narrow = (left, test) => (left.some(test) ? left.filter(test) : left);
    return only(TIE_BREAKS.reduce(narrow, matches.filter(proof)))?.stop;
}

function refindLineId(timetable, stop, saved, lineId) {
    const name = saved.lineNames?.[lineId];
    if (name === undefined) return timetable.line(lineId)?.id;

    const callsHere = id => stop.lineIds.includes(id);
    const namesakes = timetable.lines.filter(line => line.shortName === name).map(line => line.id);
    if (namesakes.length === 0) {
        const idsHeld = stop.stopKey === saved.stopKey && callsHere(lineId);
        const renamed = idsHeld && !Object.values(saved.lineNames).includes(timetable.line(lineId).shortName);
        return renamed ? lineId : undefined;
    }

    const candidates = namesakes.some(callsHere) ? namesakes.filter(callsHere) : namesakes;
    return candidates.includes(lineId) ? lineId : only(candidates);
}

const withNewKeys = (byLine = {}, found) =>
    Object.fromEntries(
        found.filter(({ from }) => Object.hasOwn(byLine, from)).map(({ from, to }) => [to, byLine[from]]),
    );

/**
 * Returns `{ selection, stopLost, lostLineIds }`. `selection` is the one given when its ids still hold, or when the
 * stop is lost. Otherwise it has this timetable's ids and leaves out the lost lines, whose ids may now mean others.
 */
export function refindSelection(timetable, selection) {
    const stop = refindStop(timetable, selection);
    if (!stop) return { selection, stopLost: true, lostLineIds: [] };

    const lines = selection.lineIds.map(from => ({ from, to: refindLineId(timetable, stop, selection, from) }));
    if (stop.stopKey === selection.stopKey && lines.every(({ from, to }) => from === to)) {
        return { selection, stopLost: false, lostLineIds: [] };
    }

    const found = lines.filter(({ to }) => to !== undefined);
    return {
        selection: {
            ...selection,
            stopKey: stop.stopKey,
            lineIds: [...new Set(found.map(({ to }) => to))],
            lineNames: withNewKeys(selection.lineNames, found),
            directions: withNewKeys(selection.directions, found),
        },
        stopLost: false,
        lostLineIds: lines.filter(({ to }) => to === undefined).map(({ from }) => from),
    };
}
