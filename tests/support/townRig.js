import { at, feedOf, late, update, zipOf } from './feeds.js';
import { createRig } from './rig.js';

export const REGION = {
    id: 'town',
    name: 'Town',
    staticUrl: 'zip',
    tripUpdatesUrl: 'updates',
    vehiclePositionsUrl: 'vehicles',
};
export const CEDAR = { stopKey: 'C', lineIds: ['R'] };

/**
 * The test town on a rig, with Cedar's board open. `rig.replies` maps each URL to a function of the time in seconds and
 * the request's headers. By default t2, due at 08:30, is two minutes late.
 */
export async function townRig({ start = at('08:00'), region, replies, error = 0 } = {}) {
    const rig = createRig({
        at: start,
        region: { ...REGION, ...region },
        serve: (url, headers) => rig.replies[url](Math.floor(rig.clock.trueTime / 1000), headers),
    });
    rig.replies = {
        zip: (_, headers) =>
            headers['If-None-Match'] ? { status: 304 } : { bytes: zipOf(), headers: { etag: '"1"' } },
        updates: second => ({ bytes: feedOf([update('t2', [late('A', 120)])], second) }),
        vehicles: second => ({ bytes: feedOf([], second) }),
        ...replies,
    };
    rig.clock.error = error;
    rig.open = async (target = CEDAR) => {
        rig.board = rig.watch(target);
        await rig.clock.advance(0);
    };
    rig.relaunch = () => {
        rig.launch();
        return rig.open();
    };
    rig.wait = seconds => rig.clock.advance(seconds * 1000);
    rig.banner = () => rig.board.get().banner?.kind ?? null;
    /** The row in brief: "10 neutral, 32 live". */
    rig.row = () =>
        rig.board
            .get()
            .rows?.[0].arrivals.map(({ figure, tone }) => `${figure} ${tone}`)
            .join(', ');

    rig.launch();
    await rig.open();
    return rig;
}
