/**
 * The kinds of feed, for the app and the launcher alike. `name` is a feed's path on the launcher and its flag, and
 * `field` holds its URL in a Region. A realtime kind is fetched `every` so often, and its bytes go under the name `input`
 * to the decoder of its `part` of the Feed, in decoders.js. Failing to read an `optional` one changes nothing else.
 *
 * A Region is `{ id, name, bbox }` with those fields, of which only `staticUrl` is required, and for credits `agency`,
 * `attribution`, `license` and `licenseUrl`.
 */
import { POLL_EVERY } from '../freshness/retry.js';
import { MINUTE } from '../time.js';

export const REALTIME_KINDS = [
    { name: 'trip-updates', field: 'tripUpdatesUrl', every: POLL_EVERY, part: 'realtime', input: 'tripUpdates' },
    {
        name: 'vehicle-positions',
        field: 'vehiclePositionsUrl',
        every: POLL_EVERY,
        part: 'realtime',
        input: 'vehiclePositions',
    },
    { name: 'alerts', field: 'alertsUrl', every: 5 * MINUTE, part: 'alerts', input: 'alerts', optional: true },
];

export const FEED_KINDS = [{ name: 'static', field: 'staticUrl' }, ...REALTIME_KINDS];

/** A region's realtime URLs, each once, as `{ url, kinds, every }`. */
export function sourcesOf(region) {
    const urls = new Set(REALTIME_KINDS.flatMap(({ field }) => region[field] ?? []));

    return [...urls].map(url => {
        const kinds = REALTIME_KINDS.filter(({ field }) => region[field] === url);
        return { url, kinds, every: Math.min(...kinds.map(kind => kind.every)) };
    });
}

/** The request header by which the launcher tells pages apart. Its value is random for each page load, and goes no further. */
export const CLIENT_HEADER = 'x-board-page';
