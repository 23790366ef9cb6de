import * as Location from 'expo-location';

import { recheckLocation, useLocation } from '../../../lib/state/location';
import { useRegions } from '../../../lib/state/regions';

jest.mock('expo-location', () => ({
    Accuracy: { High: 4 },
    getForegroundPermissionsAsync: jest.fn(),
    requestForegroundPermissionsAsync: jest.fn(),
    getCurrentPositionAsync: jest.fn(),
}));

const IN_TOWN = { coords: { latitude: 50.5, longitude: 10.5 } };
const AT_SEA = { coords: { latitude: 0, longitude: -30 } };

const currentRegion = () => useRegions.getState().currentRegionId;

function permit(status) {
    const answer = { status, granted: status === 'granted' };
    Location.getForegroundPermissionsAsync.mockResolvedValue(answer);
    Location.requestForegroundPermissionsAsync.mockResolvedValue(answer);
}

function holdNextFix() {
    let deliver;
    Location.getCurrentPositionAsync.mockReturnValueOnce(new Promise(resolve => (deliver = resolve)));
    return fix => {
        deliver(fix);
        return jest.advanceTimersByTimeAsync(0);
    };
}

beforeEach(() => {
    jest.useFakeTimers();
    jest.clearAllMocks();
    useRegions.setState({ regions: [{ id: 'town', bbox: [10, 50, 11, 51] }], currentRegionId: 'last' });
    permit('granted');
});

test.each([
    [IN_TOWN, 'town'],
    [AT_SEA, 'last'],
])('a fix at %j makes the region %s', async (fix, region) => {
    Location.getCurrentPositionAsync.mockResolvedValue(fix);
    await recheckLocation({ ask: true });

    expect(useLocation.getState()).toMatchObject({ status: 'found', position: { lat: fix.coords.latitude } });
    expect(currentRegion()).toBe(region);
});

test('a recheck does not prompt unless told to', async () => {
    permit('undetermined');
    await recheckLocation({ ask: false });

    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    expect(useLocation.getState()).toMatchObject({ status: 'unasked', position: null });
});

test('a refusal and a failure are told apart', async () => {
    Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are off'));
    await recheckLocation({ ask: true });
    expect(useLocation.getState().status).toBe('unavailable');

    permit('denied');
    await recheckLocation({ ask: true });
    expect(useLocation.getState().status).toBe('denied');
});

test('a slow fix is given up on after 10 s, and still counts when it comes', async () => {
    const deliver = holdNextFix();
    await Promise.all([recheckLocation({ ask: true }), jest.advanceTimersByTimeAsync(10_000)]);
    expect(useLocation.getState().status).toBe('unavailable');

    await deliver(IN_TOWN);
    expect(currentRegion()).toBe('town');
});

test('an older check never overwrites a newer one', async () => {
    const deliver = holdNextFix();
    recheckLocation({ ask: true });
    Location.getCurrentPositionAsync.mockResolvedValue(AT_SEA);
    await recheckLocation({ ask: false });
    await deliver(IN_TOWN);

    expect(useLocation.getState().position).toEqual({ lat: 0, lon: -30 });
    expect(currentRegion()).toBe('last');
});
