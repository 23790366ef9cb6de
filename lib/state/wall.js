import * as v from 'valibot';

import { isSameJson } from '../compare';
import { isInstalled } from '../device/install';
import { keepAppOffline } from '../device/offlineShell';
import { DEFAULT_WALL_SETTINGS, wallSettingsSchema } from '../wall/settings';
import { createStoredStore } from './stored';
import { giveBrightnessBack } from './wallBrightness';

const paramsSchema = v.record(v.string(), v.string());

/** While `settings.enabled`, the app opens on the wall board, with the route params in `address`. */
export const useWall = createStoredStore({
    name: 'wall',
    schema: v.object({ settings: wallSettingsSchema, address: paramsSchema }),
    initial: { settings: DEFAULT_WALL_SETTINGS, address: {} },
});

/** The address of the wall that an installed app was left on. A browser tab neither reads nor writes it. */
const useInstalledWall = createStoredStore({
    name: 'installed-wall',
    schema: v.object({ address: v.nullable(paramsSchema) }),
    initial: { address: null },
});

const textParams = (params = {}) =>
    Object.fromEntries(Object.entries(params).filter(([, value]) => typeof value === 'string'));

function setInstalledWall(address) {
    if (isInstalled() && !isSameJson(address, useInstalledWall.getState().address))
        useInstalledWall.setState({ address });
}

export const changeWallSettings = changes =>
    useWall.setState(({ settings }) => ({ settings: { ...settings, ...changes } }));

/** Turns wall mode on or off, for the saved stop in `address` or else the selected one. */
export function enableWall(enabled, address = {}) {
    useWall.setState(({ settings }) => ({ settings: { ...settings, enabled }, address }));
    setInstalledWall(null);
}

/** Call once an address has proved to show a board. */
export const noteWorkingAddress = params => setInstalledWall(textParams(params));

/** Leaving turns wall mode off only on the wall that it opens. */
export function leaveWall(params) {
    const { settings, address } = useWall.getState();
    if (settings.enabled && isSameJson(address, textParams(params))) enableWall(false);
    if (isSameJson(useInstalledWall.getState().address, textParams(params))) setInstalledWall(null);
}

/** The route params of the wall to open at a start, or null. */
export function wallToResume() {
    const { settings, address } = useWall.getState();
    return (isInstalled() && useInstalledWall.getState().address) || (settings.enabled ? address : null);
}

export function startWall() {
    keepAppOffline();
    // In case the app last ended while dimmed.
    giveBrightnessBack();
}
