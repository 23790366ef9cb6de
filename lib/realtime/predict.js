import { leastBy } from '../leastBy.js';
import { DAY, MINUTE, SECOND } from '../time.js';
import { instantOf, sentField, STOP } from './decode.js';
import { matchStops } from './matchStops.js';

const RUNS_BACK_AT_MOST = 30 * MINUTE;

const believable = seconds => (Math.abs(seconds) * SECOND <= DAY ? seconds : null);

function delayOf(event, scheduledAt) {
    const at = instantOf(event, 'time');
    return believable(at === undefined ? sentField(event, 'delay') : Math.round((at - scheduledAt) / SECOND));
}

function delaysAt(run, place, update) {
    const arrival = delayOf(update.arrival, run.scheduledArrival(place));
    const departure = delayOf(update.departure, run.scheduledDeparture(place));
    if ((arrival ?? departure) === null) return null;

    // A bus that is early at its first stop is waiting there to leave on time.
    return [arrival ?? departure, departure ?? (place === 0 ? Math.max(0, arrival) : arrival)];
}

/** Each stop update by its place in the run. Where a loop leaves two places open, the delay so far settles it. */
function updatesByPlace(run, updates) {
    const placed = new Map();
    let last = -1;
    let delay = 0;

    for (const { update, places } of matchStops(run.pattern, updates)) {
        const onward = places.filter(place => place > last);
        const surprise = place => Math.abs((delaysAt(run, place, update)?.[0] ?? delay) - delay);
        last = onward.length === 1 ? onward[0] : leastBy(onward.length > 0 ? onward : places, surprise);
        const delays = delaysAt(run, last, update);
        placed.set(last, { relationship: update.scheduleRelationship, delays });
        delay = delays?.[1] ?? delay;
    }
    return placed;
}

/** An early bus is early too at the calls before its first prediction that would otherwise come after that. */
function runBack(run, { delays, direct: [first] }) {
    const delay = delays[first * 2];
    if (!(delay < 0 && -delay * SECOND <= RUNS_BACK_AT_MOST)) return;

    const reached = run.shifted(first, delay, delay).at;
    for (let place = 0; place < first; place++) {
        const shown = run.shifted(place, delays[place * 2] ?? 0, delays[place * 2 + 1] ?? 0).at;
        if (shown > reached) delays[place * 2] = delays[place * 2 + 1] = delay;
    }
}

/**
 * What a trip update says of each call of a run.
 * - `delays`: `arrival, departure` for each call in seconds, null where there is no prediction.
 * - `direct`: the places with a prediction of their own. `skipped`: the places that the bus will not serve.
 */
export function predict(run, tripUpdate) {
    const placed = updatesByPlace(run, tripUpdate.stopTimeUpdate);
    const prediction = { delays: [], direct: [], skipped: [] };
    let carried = believable(sentField(tripUpdate, 'delay'));

    for (let place = 0; place < run.pattern.length; place++) {
        const { relationship, delays } = placed.get(place) ?? {};
        let arrival = carried;

        if (relationship === STOP.SKIPPED) {
            prediction.skipped.push(place);
        } else if (relationship === STOP.NO_DATA) {
            arrival = carried = null;
        } else if (delays) {
            [arrival, carried] = delays;
            prediction.direct.push(place);
        }
        prediction.delays.push(arrival, carried);
    }
    runBack(run, prediction);
    return prediction;
}
