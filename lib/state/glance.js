import { onAppVisibility } from '../device/appVisibility';
import { deviceKind } from '../device/display';
import { shareSnapshot, SNAPSHOT_SCOPE } from '../device/glanceShare';
import { inSlices } from '../device/inSlices';
import { buildSnapshot } from '../glance/snapshot';
import { t } from '../text';
import { MINUTE, SECOND } from '../time';
import { boardNow, useClock } from './clock';
import { feedOf, restoreFeed, useLive } from './live';
import { onSelectedStopChanged, savedStops, selectedStop } from './savedStops';
import { storedTimetable, useTimetables } from './timetables';
import { showToast } from './toast';

// After the board has drawn, and after the rest of a burst of changes.
const SOON = 2 * SECOND;
// Well within the ten minutes for which a prediction counts.
const REALTIME_EVERY = 2 * MINUTE;

let timer = null;
let dueAt = Infinity;
let realtimeSharedAt = 0;
let latest = Promise.resolve();
let failed = false;

async function feedsOf(regionId) {
    // A region that is not on the board may still have cancellations from when it was.
    if (!feedOf(regionId).realtime) await restoreFeed(regionId);
    return [regionId, { timetable: await storedTimetable(regionId), realtime: feedOf(regionId).realtime }];
}

async function share() {
    const { everyStop, perLine } = SNAPSHOT_SCOPE;
    const selected = selectedStop();
    const stops = savedStops().filter(stop => everyStop || stop === selected);
    const feeds = new Map(await Promise.all([...new Set(stops.map(stop => stop.regionId))].map(feedsOf)));
    const clock = { now: boardNow(), clockError: -useClock.getState().offset };
    realtimeSharedAt = Math.max(0, ...Object.values(useLive.getState()).map(feed => feed.lastSuccessAt ?? 0));

    const steps = buildSnapshot({ savedStops: stops, selected, feeds, perLine, ...clock });
    await shareSnapshot(await inSlices(steps, { finishWhenHidden: true }));
}

function report() {
    if (!failed) showToast(t('glance.notShared'));
    failed = true;
}

function shareNow() {
    clearTimeout(timer);
    dueAt = Infinity;
    latest = latest.then(share).catch(report);
}

function shareWithin(delay) {
    if (Date.now() + delay >= dueAt) return;
    clearTimeout(timer);
    dueAt = Date.now() + delay;
    timer = setTimeout(shareNow, delay);
}

const shareSoon = () => shareWithin(SOON);

// The first predictions after a pause go out soon, and later ones at intervals.
function onRealtime(regions) {
    const isOld = ({ lastSuccessAt }) => lastSuccessAt - realtimeSharedAt > REALTIME_EVERY;
    shareWithin(Object.values(regions).some(isOld) ? SOON : REALTIME_EVERY);
}

/** The widgets come into view as the app leaves it, so whatever was waiting goes out at once. */
function onVisibility(visible) {
    if (visible) return shareSoon();
    if (dueAt !== Infinity) shareNow();
}

function onTimetables(regions, before) {
    if (Object.keys(regions).some(id => regions[id].timetable !== before[id]?.timetable)) shareSoon();
}

/** Keeps the widgets, the Apple Watch and the top shelf supplied. Wear OS has none of them. */
export function startGlance() {
    if (deviceKind?.startsWith('watch')) return;

    onSelectedStopChanged(shareSoon);
    useTimetables.subscribe(onTimetables);
    useLive.subscribe(onRealtime);
    onAppVisibility(onVisibility);
    shareSoon();
}
