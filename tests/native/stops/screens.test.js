import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';

import ChooseLinesScreen from '../../../components/stops/ChooseLinesScreen';
import FindStopScreen from '../../../components/stops/FindStopScreen';
import SavedStopsScreen from '../../../components/stops/SavedStopsScreen';
import StopCardScreen from '../../../components/stops/StopCardScreen';
import { THEMES } from '../../../components/ui/theme';
import { useRegions } from '../../../lib/state/regions';
import { savedStops } from '../../../lib/state/savedStops';

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
    const box = height => () => ({ x: 0, y: 0, width: 360, height });
    return {
        ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
        measureParentSize: box(600),
        measureFirstChildLayout: box(600),
        measureItemLayout: box(80),
    };
});
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('../../../components/map/RegionMap', () => () => null);
jest.mock('../../../lib/device/location', () => ({
    locate: async () => ({ status: 'found', position: require('../../support/streetFeed').north(100) }),
}));
jest.mock('../../../lib/state/feeds', () => {
    const timetable = require('../../support/streetFeed').streetTimetable([
        { id: 'a', name: 'Mill Lane', code: '100' },
    ]);
    return { boardNow: () => 0, feeds: { subscribe: () => () => {} }, useTimetable: () => ({ timetable }) };
});

const Stack = createNativeStackNavigator();
const PATIENCE = { timeout: 30_000 };

test('a nearby stop is opened, set up, and then listed as saved', async () => {
    useRegions.setState({ regions: [{ id: 'town', name: 'Town', bbox: [10, 50, 11, 51] }] });
    render(
        <PaperProvider theme={THEMES.light}>
            <NavigationContainer initialState={{ routes: [{ name: 'Board' }, { name: 'FindStop' }] }}>
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                    <Stack.Screen name="Board" component={SavedStopsScreen} />
                    <Stack.Screen name="FindStop" component={FindStopScreen} />
                    <Stack.Screen name="StopCard" component={StopCardScreen} />
                    <Stack.Screen name="ChooseLines" component={ChooseLinesScreen} />
                </Stack.Navigator>
            </NavigationContainer>
        </PaperProvider>,
    );

    for (const text of ['100 m', 'Set up this stop', 'Save']) {
        fireEvent.press(await screen.findByText(text, {}, PATIENCE));
    }

    expect(await screen.findByText('Line 1', {}, PATIENCE)).toBeOnTheScreen();
    expect(savedStops()).toMatchObject([{ regionId: 'town', stopKey: 'a', lineIds: ['L'], lineNames: { L: '1' } }]);
}, 120_000);
