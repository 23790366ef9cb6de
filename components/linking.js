import { getPathFromState, getStateFromPath } from '@react-navigation/native';

import { deviceKind } from '../lib/device/display';
import { screens } from './screens';

/** A path's case changes nothing, and an address of the home screen that names a stop's lines is a wall's. */
function screenPath(path) {
    const [, name, query] = /^\/?([^?]*)(.*)$/s.exec(path);
    const isHome = ['', 'index.html'].includes(name.toLowerCase());
    return `/${isHome ? (/[?&]lines=/.test(query) ? 'wall' : '') : name.toLowerCase()}${query}`;
}

/** A browser's preview of another device stays that device through a reload. */
const withPreview = path =>
    deviceKind && !/[?&]device=/.test(path) ? `${path}${path.includes('?') ? '&' : '?'}device=${deviceKind}` : path;

export const LINKING = {
    prefixes: ['busboard://'],
    config: {
        initialRouteName: screens[0].name,
        screens: Object.fromEntries(screens.map(({ name, path }) => [name, path])),
    },
    getStateFromPath: (path, config) => getStateFromPath(screenPath(path), config),
    getPathFromState: (state, config) => withPreview(getPathFromState(state, config)),
};
