/** Facts about the demo town for tests. Its clock times are UTC, and a line's id is its number. */
import { STOPS } from '../../lib/demo/network.js';
import { runsAt } from '../../lib/demo/runs.js';

const TWO_HOURS = 7200;

/** The stop's part of a SavedStop, with the lines that a test asks for. */
export function demoStop(stopKey, lineIds) {
    const { name, code, lat, lon } = STOPS.find(stop => stop.id === stopKey);
    return { regionId: 'demo', stopKey, name, code: String(code), lat, lon, lineIds };
}

/** Code 4021. 7 to Harbour and 22 to University are live; 104 to North Hospital never is. 3 and C also call. */
export const MARKET_SQUARE = demoStop('market-square-east', ['7', '22', '104']);
/** Code 4001. One stop for both directions of 7, 15, 22 and 104, where the loop C starts and ends. */
export const CENTRAL_STATION = demoStop('central-station', ['7', 'C']);
/** Code 5022. 7 to Millbrook, and 15 to Orchard Park, which has predictions but no vehicle reports. */
export const FISH_MARKET = demoStop('fish-market-west', ['7', '15']);

/** About 40 m from MARKET_SQUARE. Six stops are within 500 m at least, and it is the nearest. */
export const NEAR_MARKET_SQUARE = { latitude: 34.9996, longitude: -39.9998 };

/**
 * The line's buses that will call at the stop after `now`, soonest first. `at` is when each really comes, which is
 * what lines 7, 15, 22 and C predict from 15 minutes before a run starts.
 */
export function demoCalls(stopKey, lineId, now) {
    return runsAt(Math.floor(now / 1000), TWO_HOURS)
        .filter(run => run.trip.pattern.line.id === lineId)
        .flatMap(({ trip, calls, cancelled }) =>
            calls
                .slice(0, -1)
                .filter(call => call.stop.id === stopKey)
                .map(({ arrival, delay }) => ({
                    tripId: trip.id,
                    headsign: trip.pattern.headsign,
                    scheduledAt: (arrival - delay) * 1000,
                    at: arrival * 1000,
                    cancelled,
                })),
        )
        .filter(call => call.at >= now)
        .sort((a, b) => a.at - b.at);
}
