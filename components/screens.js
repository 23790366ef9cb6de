import { deviceKind } from '../lib/device/display';
import BoardScreen from './board/BoardScreen';
import FullRouteScreen from './route/FullRouteScreen';
import LineMapScreen from './route/LineMapScreen';
import AboutScreen from './settings/AboutScreen';
import SettingsScreen from './settings/SettingsScreen';
import ChooseLinesScreen from './stops/ChooseLinesScreen';
import FindStopScreen from './stops/FindStopScreen';
import SavedStopsScreen from './stops/SavedStopsScreen';
import StopCardScreen from './stops/StopCardScreen';
import tvScreens from './tv/tvScreens';
import WallScreen from './wall/WallScreen';
import WallSettingsScreen from './wall/WallSettingsScreen';
import watchScreens from './watch/watchScreens';
import WidgetScreen from './widgets/WidgetScreen';

const handheldScreens = [
    { name: 'Board', path: '', component: BoardScreen },
    { name: 'FindStop', path: 'find', component: FindStopScreen },
    { name: 'StopCard', path: 'stop', component: StopCardScreen },
    { name: 'ChooseLines', path: 'lines', component: ChooseLinesScreen },
    { name: 'SavedStops', path: 'stops', component: SavedStopsScreen },
    { name: 'LineMap', path: 'line', component: LineMapScreen },
    { name: 'FullRoute', path: 'route', component: FullRouteScreen },
    { name: 'WallSettings', path: 'wall-settings', component: WallSettingsScreen },
    {
        name: 'Wall',
        path: 'wall',
        component: WallScreen,
        options: { gestureEnabled: false, autoHideHomeIndicator: true, animation: 'none' },
    },
    { name: 'Widget', path: 'widget', component: WidgetScreen },
    { name: 'Settings', path: 'settings', component: SettingsScreen },
    { name: 'About', path: 'about', component: AboutScreen },
];

/** This device's screens, home first. */
export const screens = deviceKind === 'tv' ? tvScreens : deviceKind ? watchScreens : handheldScreens;
