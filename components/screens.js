import { deviceKind } from '../lib/device/display';

// A screen's code and libraries are run when it is first opened, so the board waits for none of them.
const handheldScreens = [
    { name: 'Board', path: '', getComponent: () => require('./board/BoardScreen').default },
    { name: 'FindStop', path: 'find', getComponent: () => require('./stops/FindStopScreen').default },
    { name: 'StopCard', path: 'stop', getComponent: () => require('./stops/StopCardScreen').default },
    { name: 'ChooseLines', path: 'lines', getComponent: () => require('./stops/ChooseLinesScreen').default },
    { name: 'SavedStops', path: 'stops', getComponent: () => require('./stops/SavedStopsScreen').default },
    { name: 'LineMap', path: 'line', getComponent: () => require('./route/LineMapScreen').default },
    { name: 'FullRoute', path: 'route', getComponent: () => require('./route/FullRouteScreen').default },
    { name: 'WallSettings', path: 'wall-settings', getComponent: () => require('./wall/WallSettingsScreen').default },
    {
        name: 'Wall',
        path: 'wall',
        getComponent: () => require('./wall/WallScreen').default,
        options: { gestureEnabled: false, autoHideHomeIndicator: true, animation: 'none' },
    },
    { name: 'Widget', path: 'widget', getComponent: () => require('./widgets/WidgetScreen').default },
    { name: 'Settings', path: 'settings', getComponent: () => require('./settings/SettingsScreen').default },
    { name: 'About', path: 'about', getComponent: () => require('./settings/AboutScreen').default },
    { name: 'NotFound', path: '*', getComponent: () => require('./NotFoundScreen').default },
];

/** This device's screens, home first. */
export const screens =
    deviceKind === 'tv'
        ? require('./tv/tvScreens').default
        : deviceKind
          ? require('./watch/watchScreens').default
          : handheldScreens;
