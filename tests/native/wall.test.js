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
import { backlight, phone, pickTime, resetPhone } from '../support/phone';

const onAndroid = (name, check) => Platform.OS === 'android' && test(name, check);

jest.mock('expo-keep-awake', () => require('../support/phone').keepAwake);
jest.mock('expo-brightness', () => require('../support/phone').brightness);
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

const OWN = { slider: 0.8, override: null };

/** The light that reaches the room, through the overlay if there is one. */
function light() {
    const overlay = screen.queryByTestId('dim-overlay');
    return backlight() * (1 - (overlay ? getAnimatedStyle(overlay).opacity : 0)) ** 2.2;
}

let byDay;

function takePhone(changes) {
    resetPhone(changes);
    byDay = backlight();
}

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
    takePhone();
    AppState.currentState = 'active';
    jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
        appStateListeners.add(listener);
        return { remove: () => appStateListeners.delete(listener) };
    });
});

test('acceptance 7: the keep-awake is held only inside the schedule', async () => {
    await openWall('08:59:50', { start: '07:00', end: '09:00' });
    expect(screen.getAllByTestId('line-row')).toHaveLength(3);
    expect(phone.keptOn).toBe(true);

    await live(10);
    expect(screen.getByText('Wall mode paused until 07:00')).toBeOnTheScreen();
    expect(phone.keptOn).toBe(false);

    await setAppState('background');
    jest.setSystemTime(Date.parse('2026-03-11T07:20:00Z'));
    await setAppState('active');
    expect(screen.getByText('07:20')).toBeOnTheScreen();
    expect(phone.keptOn).toBe(true);
});

test('the backlight fades down at night with no overlay, and is left alone by day', async () => {
    await openWall('21:59:50', { dimEnd: '22:01' });
    expect(phone.lights).toEqual([]);

    await live(12);
    expect(light() / byDay).toBeCloseTo(0.3, 1);
    expect(new Set(phone.lights).size).toBeGreaterThan(5);
    expect(phone.lights).toEqual([...phone.lights].sort((a, b) => b - a));
    expect(screen.queryByTestId('dim-overlay')).toBeNull();

    await pass(MINUTE);
    await live(2);
    expect(phone).toMatchObject(OWN);
});

test.each([
    ['a slider at half', { slider: 0.5 }],
    ['a slider at full', { slider: 1 }],
    ['a slider at its lowest', { slider: 0.02 }],
    ['adaptive brightness', { adaptive: true }],
    ['a setting that reads above 1', { scale: 2047 }],
    ['a longer scale that reads below 1', { scale: 2047, slider: 0.5, maker: 'Xiaomi' }],
])('with %s, the night has 30%% of the light, and never more than the day', async (_, changes) => {
    takePhone(changes);
    await openWall('23:00:00');

    expect(light() / byDay).toBeCloseTo(0.3, 1);
    expect(phone.lights.filter(each => each > byDay * 1.01)).toEqual([]);
    await exit();
});

test('a tap lifts the dim while the exit control shows', async () => {
    await openWall('23:00:00');
    fireEvent.press(screen.getByTestId('wall-content'));
    await live(4);
    expect(light() / byDay).toBeCloseTo(1, 1);

    await live(4);
    expect(screen.queryByText('Exit wall mode')).toBeNull();
    expect(light() / byDay).toBeCloseTo(0.3, 1);
});

test('exit gives back the brightness and the keep-awake', async () => {
    await openWall('23:00:00');
    expect(light() / byDay).toBeCloseTo(0.3, 1);
    await exit();

    expect(phone).toMatchObject({ ...OWN, keptOn: false });
});

test('the brightness is the user’s as soon as the app starts to leave, and dims again on return', async () => {
    await openWall('23:00:00');
    await setAppState('inactive');
    expect(phone).toMatchObject(OWN);

    await setAppState('active');
    await live(3);
    expect(light() / byDay).toBeCloseTo(0.3, 1);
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
    expect(phone).toMatchObject(OWN);
});

onAndroid('the screen is kept on again after Android destroys the activity and keeps the process', async () => {
    const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
    await openWall('12:00:00');
    Object.assign(phone, { hasActivity: false, keptOn: false });
    screen.unmount();
    await live(1);

    phone.hasActivity = true;
    await openWall('12:05:00');
    expect(phone.keptOn).toBe(true);
    await exit();
    expect(phone.keptOn).toBe(false);
    logged.mockRestore();
});

onAndroid('the navigation bar is hidden until the back button leaves the wall', async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    await openWall('12:00:00');
    expect(NavigationBar.setHidden).toHaveBeenLastCalledWith(true);

    await act(async () => listen.mock.calls.findLast(([, onBack]) => onBack()));
    expect(navigation.getCurrentRoute().name).toBe('Board');
    expect(NavigationBar.setHidden).toHaveBeenLastCalledWith(false);
    expect(phone.keptOn).toBe(false);
});

test('the system’s time picker and slider change the settings, whatever offset the picker gives the zone', async () => {
    let shown;
    await open('WallSettings');

    if (Platform.OS === 'android') {
        DateTimePickerAndroid.open.mockImplementation(picker => (shown = pickTime(picker, 21, 30)));
        fireEvent.press(screen.getByLabelText('Dim start, 22:00'));
    } else {
        act(() => void (shown = pickTime(screen.getByLabelText('Dim start').props, 21, 30)));
    }
    fireEvent(screen.getByLabelText('Dim level'), 'valueChange', 45);

    expect(shown).toBe('22:00');
    expect(useWall.getState().settings).toMatchObject({ dimStart: '21:30', dimLevel: 45 });
});
