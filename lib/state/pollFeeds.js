import { Fault } from '../Fault';
import { mainFeedUrl } from '../freshness/status';
import { receiveRealtime } from '../realtime/receive';
import { boardNow, checkClock } from './clock';
import { cacheFeed, feedOf, updateFeed, useConnection } from './live';
import { requestRealtime } from './requests';
import { timetableState } from './timetables';

const vehiclesInFlight = new Set();

/** Decodes for the timetable and the lines of the moment at which a reply lands, not of when it was asked for. */
function receive({ region, watchedLines }, feeds, previous = feedOf(region.id).realtime) {
    const { timetable } = timetableState(region.id);
    return receiveRealtime({ timetable, lineIds: watchedLines(timetable), ...feeds, previous, now: boardNow() });
}

async function pollMainFeed(poll) {
    const { id, tripUpdatesUrl, vehiclePositionsUrl } = poll.region;
    const url = mainFeedUrl(poll.region);

    try {
        const { bytes, serverAt } = await requestRealtime(url, poll.cancel);
        const feeds = { tripUpdates: tripUpdatesUrl && bytes, vehiclePositions: vehiclePositionsUrl === url && bytes };
        let realtime = receive(poll, feeds);
        const dataAt = tripUpdatesUrl ? realtime.headerAt : realtime.vehiclesHeaderAt;
        // What was remembered by a wrong clock is wrong too.
        if (checkClock({ serverAt, headerAt: dataAt })) realtime = receive(poll, feeds, null);

        updateFeed(id, { realtime, lastSuccessAt: boardNow(), dataAt, settled: true, fault: null, failures: 0 });
        useConnection.setState({ offline: false });
    } catch (error) {
        const failure = { settled: true, fault: Fault.from(error), failures: feedOf(id).failures + 1 };
        if (!poll.cancel.aborted) updateFeed(id, failure);
    }
}

async function pollVehicles(poll, mainFeed) {
    const { id, vehiclePositionsUrl: url } = poll.region;
    if (!url || url === mainFeedUrl(poll.region) || vehiclesInFlight.has(url)) return;

    vehiclesInFlight.add(url);
    try {
        const [{ bytes }] = await Promise.all([requestRealtime(url, poll.cancel), mainFeed]);
        updateFeed(id, { realtime: receive(poll, { vehiclePositions: bytes }) });
    } catch {
        // Without vehicles, buses are placed by time.
    } finally {
        vehiclesInFlight.delete(url);
    }
}

/**
 * Fetches the realtime feeds of `poll.region` once, for `poll.watchedLines(timetable)`, and records the outcome in
 * `useLive`. Resolves once the main feed has succeeded or failed: a slow vehicle feed holds nothing up.
 */
export function pollFeeds(poll) {
    const mainFeed = pollMainFeed(poll);
    Promise.all([mainFeed, pollVehicles(poll, mainFeed)]).then(
        () => feedOf(poll.region.id).failures === 0 && cacheFeed(poll.region.id),
    );
    return mainFeed;
}
