import * as v from 'valibot';

import { dimmedBrightness, readOwnBrightness, restoreBrightness, setBrightness } from '../device/backlight';
import { logged } from '../device/log';
import { createQueue } from '../queue';
import { createStoredStore } from './stored';

/** The user's own brightness while the wall has the backlight, else null. Stored, since on iOS a dim outlives a crash. */
const useBorrowed = createStoredStore({
    name: 'wall-brightness',
    schema: v.object({ own: v.nullable(v.number()) }),
    initial: { own: null },
});

const queue = createQueue();

/** Runs tasks one after another, so that a late step of a fade cannot undo a restore. A failed one gives undefined. */
const inTurn = task => queue(() => task(useBorrowed.getState().own)).catch(logged('brightness'));

/** Notes the user's brightness before a dim. Resolves to true if the backlight can be used. */
export const borrowBrightness = () =>
    inTurn(async borrowed => {
        const own = borrowed ?? (await readOwnBrightness());
        if (own !== borrowed) useBorrowed.setState({ own });
        return own !== null;
    });

/** Sets the backlight `depth` (0 to 1) of the way from the user's brightness down to `level` of its light. */
export const dimBacklight = (level, depth) =>
    inTurn(own => own !== null && setBrightness(dimmedBrightness(own, 1 + (level - 1) * depth)));

export const giveBrightnessBack = () =>
    inTurn(async own => {
        if (own === null) return;
        await restoreBrightness(own);
        useBorrowed.setState({ own: null });
    });
