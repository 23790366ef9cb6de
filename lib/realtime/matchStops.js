import { memoByObject } from '../memo.js';
import { sent } from './decode.js';

const placesByStop = memoByObject(pattern => {
    const places = new Map();
    pattern.stopKeys.forEach((stopKey, place) => places.set(stopKey, [...(places.get(stopKey) ?? []), place]));
    return places;
});

const placesBySequence = memoByObject(
    pattern => new Map(Array.from({ length: pattern.length }, (_, place) => [pattern.sequenceAt(place), [place]])),
);

/** The places in a pattern that a stop id or, failing one, a sequence number can mean. */
export function placesNamed(pattern, stopId, sequence) {
    if (!stopId) return placesBySequence(pattern).get(sequence) ?? [];

    const visits = placesByStop(pattern).get(stopId) ?? [];
    const numbered = visits.length > 1 ? visits.filter(place => pattern.sequenceAt(place) === sequence) : visits;
    return numbered.length > 0 ? numbered : visits;
}

export const placesOfUpdate = (pattern, update) => placesNamed(pattern, update.stopId, sent(update, 'stopSequence'));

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
