import { checkLimit } from '../../limits.js';
import { BLANK, MAX_WHOLE } from './CsvRow.js';

/** The numbers that make a call. `boarding` is `headsign * 2`, plus 1 where nobody may board. */
export const CALL = { stop: 0, sequence: 1, boarding: 2, distance: 3, size: 4 };

/** A stretch's times count from its first. This one stands for a blank. */
export const UNTIMED = 0x7fffffff;

// Longer trips continue in a further stretch.
const MAX_CALLS = 1024;
const NO_PICKUP = 1;

/** Returns a function that gives a row's number among the draft's calls, or 0 for a row with no stop to call at. */
function callReader(draft, header, varying) {
    const { calls, stopIds } = draft;
    const stopId = header.required('stop_id');
    const sequence = header.required('stop_sequence');
    const headsign = header.optional('stop_headsign');
    const pickup = header.optional('pickup_type');
    const distance = header.optional('shape_dist_traveled');
    const pickupWindow = header.optional('start_pickup_drop_off_window');
    const steady = [stopId, sequence, headsign, pickup, distance, pickupWindow];
    const call = new Int32Array(CALL.size);
    const asFloats = new Float32Array(call.buffer);

    return header.onceForEachEnding({ varying, steady }, row => {
        if (row.isBlank(stopId) || !row.isBlank(pickupWindow)) return 0;

        call[CALL.stop] = row.numberIn(stopIds, stopId);
        call[CALL.sequence] = row.whole(sequence, MAX_WHOLE);
        call[CALL.boarding] =
            row.wordsIn(draft, headsign) * 2 + (row.whole(pickup, MAX_WHOLE, 0) === NO_PICKUP ? 1 : 0);
        asFloats[CALL.distance] = row.isBlank(distance) ? BLANK : row.decimal(distance);
        return calls.add(call);
    });
}

/**
 * Reads stop_times.txt, which is nine tenths of a feed. Rows are never stored: each stretch of one trip's rows becomes
 * a list of calls and a list of running times, which most trips share with others.
 */
export function readStopTimes(draft, header) {
    const { stretches, stretchCalls, stretchTimes, tripIds, callCounts } = draft;
    const tripId = header.required('trip_id');
    const arrivalTime = header.optional('arrival_time');
    const departureTime = header.optional('departure_time');
    const callOf = callReader(draft, header, [tripId, arrivalTime, departureTime]);
    if (!header.names.includes('departure_time')) header.required('arrival_time');

    const calls = new Int32Array(MAX_CALLS);
    const times = new Int32Array(MAX_CALLS * 2);
    let trip = 0;
    let count = 0;
    let start = BLANK;

    function endStretch() {
        if (count === 0) return;
        callCounts.set(trip, (callCounts.values[trip] ?? 0) + count);
        checkLimit('calls', callCounts.values[trip]);
        stretches.trip.push(trip);
        stretches.calls.push(stretchCalls.add(calls, 0, count));
        stretches.times.push(stretchTimes.add(times, 0, count * 2));
        stretches.start.push(start);
        count = 0;
        start = BLANK;
    }

    function readRow(row) {
        const rowTrip = row.repeatedIn(tripIds, tripId, trip);
        if (rowTrip !== trip || count === MAX_CALLS) endStretch();
        trip = rowTrip;

        const call = callOf(row);
        if (call === 0 && row.problem === null) return;

        let arrival = row.time(arrivalTime);
        let departure = row.time(departureTime);
        if (row.isSpoiled) return void draft.lost.trips.add(trip);

        if (arrival === BLANK) arrival = departure;
        if (departure === BLANK) departure = arrival;
        if (start === BLANK) start = arrival;
        times[count * 2] = arrival === BLANK ? UNTIMED : arrival - start;
        times[count * 2 + 1] = arrival === BLANK ? UNTIMED : departure - start;
        calls[count++] = call;
    }

    return Object.assign(readRow, { end: endStretch });
}
