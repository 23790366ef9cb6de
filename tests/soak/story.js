/** What happens once in the life of a wall, beside its outages. Each of these once left a wall without buses. */
import { DAY, HOUR, MINUTE } from '../../lib/time';
import { PAGE } from './network';
import { serviceDayStart, timetableZip } from './town';

const FOR_GOOD = 30_000;

function cutShort(bytes) {
    const pieces = [bytes.subarray(0, bytes.length * 0.8)];
    return { read: async () => pieces.pop() ?? Promise.reject(new Error('reset')) };
}

/** Events `{ at, happen }`, in order, for a soak of at least 12 `days` from `start`. */
export function planStory({ start, days, world, rig, wall }) {
    const dayAfter = share => Math.floor(start / DAY) + Math.floor(days * share);
    const [renumbered, early, begins, ends, maintained] = [0.15, 0.3, 0.45, 0.65, 0.8].map(dayAfter);
    const on = (day, hours, happen) => ({ at: serviceDayStart(day) + hours * HOUR, happen });
    const publish = (edition, ...dates) =>
        (world.zip = { etag: `"${edition}"`, bytes: timetableZip(edition, ...dates) });

    async function startWithTrouble() {
        publish(0, 0, FOR_GOOD);
        world.zipFaults = [() => new Promise(() => {}), cutShort];
        await rig.feeds.of('soak').load();
        await rig.clock.advance(0);
        rig.feeds.of('soak').keeper.cancel();
        await rig.clock.advance(0);
    }

    function bootIn2020() {
        publish(2, begins, ends);
        rig.clock.error = Date.UTC(2020, 0) - rig.clock.trueTime;
        world.excusedUntil = rig.clock.trueTime + 3 * MINUTE;
        wall.restart();
    }

    function runFast() {
        rig.clock.error = 3 * HOUR;
        world.excusedUntil = rig.clock.trueTime + MINUTE;
    }

    function publishLate() {
        publish(3, ends + 1, FOR_GOOD);
        world.zipFaults = [PAGE];
        world.running = 3;
    }

    return [
        { at: start, happen: startWithTrouble },
        on(renumbered, 9, () => (publish(1, 0, FOR_GOOD), (world.running = 1))),
        on(early, 12, bootIn2020),
        on(early, 12 + 2 / 60, () => (rig.clock.error = 0)),
        on(begins, 3, () => (world.running = 2)),
        on(ends + 1, 6, publishLate),
        on(maintained, 0, runFast),
        on(maintained, 4.5, () => (rig.clock.error = 0)),
        on(maintained, 12, () => (world.zipFaults = Array(600).fill(PAGE))),
        on(maintained, 12, () => rig.checks.set('soak', { ...rig.checks.get('soak'), checkedAt: 0 })),
    ];
}
