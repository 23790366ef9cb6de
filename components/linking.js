import { getStateFromPath } from '@react-navigation/native';

import { screens } from './screens';

/** A path's case changes nothing, and an address of the home screen that names a stop's lines is a wall's. */
function screenPath(path) {
    const [, name, query] = /^\/?([^?]*)(.*)$/s.exec(path);
    const isHome = ['', 'index.html'].includes(name.toLowerCase());
    return `/${isHome ? (/[?&]lines=/.test(query) ? 'wall' : '') : name.toLowerCase()}${query}`;
}

export const LINKING = {
    prefixes: ['busboard://'],
    config: {
        initialRouteName: screens[0].name,
        screens: Object.fromEntries(screens.map(({ name, path }) => [name, path])),
    },
    getStateFromPath: (path, config) => getStateFromPath(screenPath(path), config),
};
