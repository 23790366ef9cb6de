/** Reasons to refuse a feed that show only once its trips are laid out. */
import { Fault } from '../../Fault.js';
import { checkLimit } from '../../limits.js';
import { faultOf } from '../gtfs/problems.js';

const MOST_LOST = 0.1;

export function checkLosses({ lost, problems, tripIds, trips: listed }, { lastDays, firstDay, lastDay }) {
    const dateless = service => lost.services.has(service) && lastDays[service] === 0;
    const trips = tripIds.size - 1;
    let count = 0;
    for (let trip = 1; trip <= trips; trip++)
        if (lost.trips.has(trip) || dateless(listed.service.values[trip])) count++;

    // However small the feed, one bad trip is too many only when it leaves nothing.
    if (count > (firstDay > lastDay ? 0 : Math.max(1, trips * MOST_LOST))) {
        const { examples } = problems.find(
            ({ file, garbled }) => !garbled && !/^(stops|shapes|routes|agency)\./.test(file),
        );
        throw new Fault('tooManyLost', { lost: count, trips, cause: faultOf(examples[0]).message });
    }
}

export function checkRuns({ trips }, { frequencies }) {
    const byLineAndService = new Map();
    let all = 0;

    frequencies.trip.forEach((trip, row) => {
        const key = `${trips.line.values[trip]} ${trips.service.values[trip]}`;
        const runs = Math.max(0, Math.ceil((frequencies.end[row] - frequencies.start[row]) / frequencies.headway[row]));
        byLineAndService.set(key, (byLineAndService.get(key) ?? 0) + runs);
        checkLimit('runs', byLineAndService.get(key));
        checkLimit('allRuns', (all += runs));
    });
}
