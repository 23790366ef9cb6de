import { onAppVisibility } from '../device/appVisibility';
import { deviceClock } from '../device/clock';
import { deviceKind } from '../device/display';
import { shareSnapshot, SNAPSHOT_SCOPE } from '../device/glanceShare';
import { inSlices } from '../device/inSlices';
import { logError } from '../device/log';
import { Publisher } from '../glance/Publisher';
import { buildSnapshot } from '../glance/snapshot';
import { t } from '../text';
import { boardNow, feeds } from './feeds';
import { onSelectedStopChanged, savedStops, selectedStop } from './savedStops';
import { showToast } from './toast';

async function share() {
    const { everyStop, perLine } = SNAPSHOT_SCOPE;
    const selected = selectedStop();
    const stops = savedStops().filter(stop => everyStop || stop === selected);
    const stored = new Map(
        await Promise.all(stops.map(async ({ regionId }) => [regionId, await feeds.of(regionId).stored()])),
    );
    const clock = { now: boardNow(), clockError: -feeds.boardClock.state.offset };

    const steps = buildSnapshot({ savedStops: stops, selected, feeds: stored, perLine, ...clock });
    await shareSnapshot(await inSlices(steps, { finishWhenHidden: true }));
}

/** Keeps the widgets, the Apple Watch and the top shelf supplied. Wear OS has none of them. */
export function startGlance() {
    if (deviceKind?.startsWith('watch')) return;

    let failures = 0;
    const publisher = new Publisher(deviceClock, () =>
        share().catch(error => {
            logError('widgets', error);
            if (failures++ === 0) showToast(t('glance.notShared'));
        }),
    );

    onSelectedStopChanged(() => publisher.within());
    feeds.subscribe(() => publisher.observe([...feeds.regions.values()].map(region => region.state)));
    // The widgets come into view as the app leaves it.
    onAppVisibility(visible => (visible ? publisher.within() : publisher.flush()));
    publisher.within();
}
