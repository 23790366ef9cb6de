import * as v from 'valibot';

import { keepAppOffline } from '../device/offlineShell';
import { DEFAULT_WALL_SETTINGS, wallSettingsSchema } from '../wall/settings';
import { createStoredStore } from './stored';
import { giveBrightnessBack } from './wallBrightness';

/** While `settings.enabled`, the app opens on the wall board, with the route params in `address`. */
export const useWall = createStoredStore({
    name: 'wall',
    schema: v.object({ settings: wallSettingsSchema, address: v.record(v.string(), v.string()) }),
    initial: { settings: DEFAULT_WALL_SETTINGS, address: {} },
});

export const changeWallSettings = changes =>
    useWall.setState(({ settings }) => ({ settings: { ...settings, ...changes } }));

export function rememberWall(params = {}) {
    const address = Object.fromEntries(Object.entries(params).filter(([, value]) => typeof value === 'string'));
    useWall.setState(({ settings }) => ({ settings: { ...settings, enabled: true }, address }));
}

export const forgetWall = () =>
    useWall.setState(({ settings }) => ({ settings: { ...settings, enabled: false }, address: {} }));

export function startWall() {
    keepAppOffline();
    // In case the app last ended while dimmed.
    giveBrightnessBack();
}
