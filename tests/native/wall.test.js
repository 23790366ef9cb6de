import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Brightness from 'expo-brightness';
import { NavigationBar } from 'expo-navigation-bar';
import { AppState, BackHandler, Platform, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { getAnimatedStyle } from 'react-native-reanimated';

import { THEMES } from '../../components/ui/theme';
import WallScreen from '../../components/wall/WallScreen';
import WallSettingsScreen from '../../components/wall/WallSettingsScreen';
import { loadStoredState } from '../../lib/state/stored';
import { startWall, useWall } from '../../lib/state/wall';
import { MINUTE, SECOND } from '../../lib/time';

const OWN = 0.8;
const onAndroid = (name, check) => Platform.OS === 'android' && test(name, check);

// The phone: its wake locks, its brightness, and on Android the app's override of that brightness.
const mockPhone = { locks: new Set(), system: OWN, override: null, adaptive: false, levels: [] };

jest.mock('expo-keep-awake', () => ({
    activateKeepAwakeAsync: async tag => void mockPhone.locks.add(tag),
    deactivateKeepAwake: async tag => void mockPhone.locks.delete(tag),
}));
jest.mock('expo-brightness', () => ({
    BrightnessMode: { UNKNOWN: 0, AUTOMATIC: 1, MANUAL: 2 },
    getSystemBrightnessModeAsync: async () => (mockPhone.adaptive ? 1 : 0),
    getSystemBrightnessAsync: async () => mockPhone.system,
    restoreSystemBrightnessAsync: async () => void (mockPhone.override = null),
    async setBrightnessAsync(level) {
        mockPhone.levels.push(level);
        mockPhone[require('react-native').Platform.OS === 'ios' ? 'system' : 'override'] = level;
    },
}));
jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: 'DateTimePicker',
    DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-navigation-bar', () => ({ NavigationBar: { setHidden: jest.fn() } }));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'UTC' }] }));

const Stack = createNativeStackNavigator();
const navigation = createNavigationContainerRef();
const appStateListeners = new Set();

const brightness = () => mockPhone.override ?? mockPhone.system;
const pass = ms => act(() => jest.advanceTimersByTimeAsync(ms));

async function live(seconds) {
    for (let second = 0; second < seconds; second++) await pass(SECOND);
}

async function setAppState(state) {
    AppState.currentState = state;
    await act(async () => [...appStateListeners].forEach(listener => listener(state)));
}

async function open(name, params) {
    render(
        <PaperProvider theme={THEMES.light}>
            <NavigationContainer ref={navigation} initialState={{ routes: [{ name: 'Board' }, { name, params }] }}>
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                    <Stack.Screen name="Board" component={View} />
                    <Stack.Screen name="Wall" component={WallScreen} />
                    <Stack.Screen name="WallSettings" component={WallSettingsScreen} />
                </Stack.Navigator>
            </NavigationContainer>
        </PaperProvider>,
    );
    await live(3);
}

function openWall(time, settings) {
    jest.setSystemTime(Date.parse(`2026-03-10T${time}Z`));
    return open('Wall', { region: 'demo', stop: 'market-square-east', lines: '7,22,104', ...settings });
}

async function exit() {
    fireEvent.press(screen.getByTestId('wall-content'));
    fireEvent.press(screen.getByRole('button', { name: 'Exit wall mode' }));
    await live(1);
}

jest.useFakeTimers();
jest.setTimeout(2 * MINUTE);

beforeEach(async () => {
    await pass(SECOND);
    useWall.setState(useWall.getInitialState());
    Object.assign(mockPhone, { system: OWN, override: null, adaptive: false, levels: [] });
    AppState.currentState = 'active';
    jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
        appStateListeners.add(listener);
        return { remove: () => appStateListeners.delete(listener) };
    });
});

test('acceptance 7: the keep-awake is held only inside the schedule', async () => {
    await openWall('08:59:50', { start: '07:00', end: '09:00' });
    expect(screen.getAllByTestId('line-row')).toHaveLength(3);
    expect(mockPhone.locks.size).toBe(1);

    await live(10);
    expect(screen.getByText('Wall mode paused until 07:00')).toBeOnTheScreen();
    expect(mockPhone.locks.size).toBe(0);

    await setAppState('background');
    jest.setSystemTime(Date.parse('2026-03-11T07:20:00Z'));
    await setAppState('active');
    expect(screen.getByText('07:20')).toBeOnTheScreen();
    expect(mockPhone.locks.size).toBe(1);
});

test('the backlight fades down at night with no overlay, and is left alone by day', async () => {
    await openWall('21:59:50', { dimEnd: '22:01' });
    expect(mockPhone.levels).toEqual([]);

    await live(12);
    expect(brightness()).toBeCloseTo(0.3);
    expect(new Set(mockPhone.levels).size).toBeGreaterThan(5);
    expect(mockPhone.levels).toEqual([...mockPhone.levels].sort((a, b) => b - a));
    expect(screen.queryByTestId('dim-overlay')).toBeNull();

    await pass(MINUTE);
    await live(2);
    expect(mockPhone).toMatchObject({ system: OWN, override: null });
});

test('dimming never brightens a screen', async () => {
    mockPhone.system = 0.1;
    await openWall('23:00:00');
    await exit();

    expect(mockPhone.levels.filter(level => level > 0.1)).toEqual([]);
});

test('a tap lifts the dim while the exit control shows', async () => {
    await openWall('23:00:00');
    fireEvent.press(screen.getByTestId('wall-content'));
    await live(4);
    expect(brightness()).toBeCloseTo(OWN);

    await live(4);
    expect(screen.queryByText('Exit wall mode')).toBeNull();
    expect(brightness()).toBeCloseTo(0.3);
});

test('exit gives back the brightness and the keep-awake', async () => {
    await openWall('23:00:00');
    expect(brightness()).toBeCloseTo(0.3);
    await exit();

    expect(mockPhone).toMatchObject({ system: OWN, override: null, locks: new Set() });
    expect(useWall.getState().settings.enabled).toBe(false);
});

test('the brightness is the user’s as soon as the app starts to leave, and dims again on return', async () => {
    await openWall('23:00:00');
    await setAppState('inactive');
    expect(mockPhone).toMatchObject({ system: OWN, override: null });

    await setAppState('active');
    await live(3);
    expect(brightness()).toBeCloseTo(0.3);
});

test('the brightness comes back on the next start after a crash', async () => {
    await openWall('23:00:00');
    const atCrash = await AsyncStorage.getItem('bus-board/wall-brightness');
    await exit();
    await AsyncStorage.setItem('bus-board/wall-brightness', atCrash);
    await Brightness.setBrightnessAsync(0.3);

    await act(loadStoredState);
    startWall();
    await live(1);
    expect(mockPhone).toMatchObject({ system: OWN, override: null });
});

onAndroid('with adaptive brightness, whose level is unknown, the overlay dims in place of the backlight', async () => {
    mockPhone.adaptive = true;
    await openWall('23:00:00');

    expect(getAnimatedStyle(screen.getByTestId('dim-overlay')).opacity).toBeCloseTo(0.7);
    expect(mockPhone.levels).toEqual([]);
});

onAndroid('the navigation bar is hidden until the back button leaves the wall', async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    await openWall('12:00:00');
    expect(NavigationBar.setHidden).toHaveBeenLastCalledWith(true);

    await act(async () => listen.mock.calls.findLast(([, onBack]) => onBack()));
    expect(navigation.getCurrentRoute().name).toBe('Board');
    expect(NavigationBar.setHidden).toHaveBeenLastCalledWith(false);
    expect(mockPhone.locks.size).toBe(0);
});

test('the system’s time picker and slider change the settings', async () => {
    const halfPastSix = new Date(2001, 0, 15, 6, 30);
    await open('WallSettings');

    if (Platform.OS === 'android') {
        DateTimePickerAndroid.open.mockImplementation(picker => picker.onValueChange({}, halfPastSix));
        fireEvent.press(screen.getByLabelText('Start time, 00:00'));
    } else {
        fireEvent(screen.getByLabelText('Start time'), 'valueChange', {}, halfPastSix);
    }
    fireEvent(screen.getByLabelText('Dim level'), 'valueChange', 45);

    expect(useWall.getState().settings).toMatchObject({ start: '06:30', dimLevel: 45 });
});
