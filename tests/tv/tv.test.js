import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { TVEventControl, TVEventHandler } from 'react-native';

import App from '../../App';
import { addStop } from '../../lib/state/savedStops';
import { FISH_MARKET, MARKET_SQUARE } from '../support/demoTown';

// The app as Metro bundles it for a TV.
jest.mock('../../lib/device/display', () => ({
    ...jest.requireActual('../../lib/device/display'),
    deviceKind: 'tv',
}));
jest.mock('../../components/screens', () => require('../../components/screens.tv'));
jest.mock('expo-brightness', () => ({}));
jest.mock('expo-location', () => ({}));
jest.mock('expo-navigation-bar', () => ({}));

jest.mock('../../lib/device/ids', () => ({ newId: () => require('node:crypto').randomUUID() }));
jest.mock('../../lib/state/glance', () => ({ startGlance() {} }));

test('a TV starts without the modules that it lacks, and follows the remote', async () => {
    const listeners = new Set();
    jest.spyOn(TVEventHandler, 'addListener').mockImplementation(listener => {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
    });
    const releaseMenuKey = jest.spyOn(TVEventControl, 'disableTVMenuKey');
    const press = eventType => act(() => [...listeners].forEach(listener => listener({ eventType })));

    render(<App />);
    expect(await screen.findByText('No stops yet', {}, { timeout: 60_000 })).toBeOnTheScreen();
    await act(async () => [MARKET_SQUARE, FISH_MARKET].forEach(stop => addStop(stop)));

    await screen.findAllByText(/^(LIVE|SCHEDULED)$/, {}, { timeout: 60_000 });
    fireEvent.press(screen.getByText('Market Square'));
    fireEvent(screen.getByTestId('tv-rows'), 'layout', { nativeEvent: { layout: { width: 1760, height: 800 } } });
    expect(screen.getAllByTestId('line-row').map(row => row.props['aria-label'].slice(0, 8))).toEqual([
        'Line 7 t',
        'Line 22 ',
        'Line 104',
    ]);
    expect(screen.getByText(/Stop 1 of 2/)).toBeOnTheScreen();
    press('swipeRight');
    expect(screen.getByText('Fish Market')).toBeOnTheScreen();
    press('left');
    expect(screen.getByText('Market Square')).toBeOnTheScreen();

    press('menu');
    expect(screen.getByText('Your stops')).toBeOnTheScreen();
    // Otherwise the user could never leave the app.
    expect(releaseMenuKey).toHaveBeenCalled();
}, 120_000);
