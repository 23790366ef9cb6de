import { act, render, screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';

import App from '../../App';
import { readFile } from '../../lib/device/files';
import { addStop } from '../../lib/state/savedStops';
import { openTimetable } from '../../lib/timetable/Timetable';
import { MARKET_SQUARE } from '../support/demoTown';

jest.mock('../../lib/state/glance', () => ({ startGlance() {} }));
jest.mock('react-native-maps', () => ({}));
jest.mock('../../lib/device/ids', () => ({ newId: () => 'stop-1' }));

jest.mock('expo-localization', () => ({
    ...jest.requireActual('expo-localization'),
    getLocales: jest.fn(() => [{ languageCode: 'en' }]),
}));

const PATIENT = { timeout: 90000 };

test('a fresh install is empty, then imports the demo town into a file and shows its board, in the language that the system has on each return', async () => {
    render(<App />);
    expect(await screen.findByText('Add your first stop', {}, PATIENT)).toBeOnTheScreen();

    act(() => addStop(MARKET_SQUARE));

    expect(await screen.findByLabelText(/^Line 104 to .*scheduled/, {}, PATIENT)).toBeOnTheScreen();
    expect(screen.getAllByTestId('line-row')).toHaveLength(3);
    expect(openTimetable(await readFile('demo.timetable')).stop(MARKET_SQUARE.stopKey).code).toBe('4021');

    getLocales.mockReturnValue([{ languageCode: 'es' }]);
    for (const state of ['background', 'active']) {
        act(() => AppState.addEventListener.mock.calls.slice().forEach(([, listener]) => listener(state)));
    }
    expect(await screen.findByLabelText(/^Línea 104/, {}, PATIENT)).toBeOnTheScreen();
}, 240000);
