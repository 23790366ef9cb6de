import { memoByObject } from '../memo.js';
import { sentField } from './decode.js';

const placesByStopId = memoByObject(pattern => {
    const places = new Map();
    for (let place = 0; place < pattern.length; place++) {
        const stopId = pattern.stopIdAt(place);
        if (!places.has(stopId)) places.set(stopId, []);
        places.get(stopId).push(place);
    }
    return places;
});

const placesBySequence = memoByObject(
    pattern => new Map(Array.from({ length: pattern.length }, (_, place) => [pattern.sequenceAt(place), [place]])),
);

/** Whether a bus that is sent to `stopId` still makes its call at `place`: at the same pole, or in the same station. */
function isSameCall(pattern, place, stopId) {
    const { timetable } = pattern;
    const [listed, named] = [pattern.stopAt(place), timetable.stopNumber(stopId)];
    return named === listed || timetable.isAt(named, timetable.stationOf(listed));
}

/** The places in a pattern that a stop id and a sequence number can mean. The id comes first. */
export function placesNamed(pattern, stopId, sequence, assignedStopId) {
    const visits = placesByStopId(pattern).get(stopId);
    if (visits?.length === 1 && !assignedStopId) return visits;

    const numbered = placesBySequence(pattern).get(sequence) ?? [];
    if (!stopId || (stopId === assignedStopId && numbered.length > 0)) return numbered;
    if (!visits) return numbered.filter(place => isSameCall(pattern, place, stopId));
    return visits.includes(numbered[0]) ? numbered : visits;
}

export const placesOfUpdate = (pattern, update) =>
    placesNamed(pattern, update.stopId, sentField(update, 'stopSequence'), update.stopTimeProperties?.assignedStopId);

/**
 * Pairs each stop update with the places that it can mean, given the updates around it. An update for a stop that the
 * trip lacks is left out. More than one place remains only where a loop's two visits both keep the order.
 */
export function matchStops(pattern, updates) {
    const matches = updates
        .map(update => ({ update, places: placesOfUpdate(pattern, update) }))
        .filter(({ places }) => places.length > 0);

    function narrow(match, fits) {
        if (match.places.length > 1 && match.places.some(fits)) match.places = match.places.filter(fits);
    }
    for (let i = 1; i < matches.length; i++) narrow(matches[i], place => place > matches[i - 1].places[0]);
    for (let i = matches.length - 2; i >= 0; i--) narrow(matches[i], place => place < matches[i + 1].places.at(-1));
    return matches;
}
