import { render, screen } from '@testing-library/react-native';

import App from '../../App';

jest.mock('../../lib/state/glance', () => ({ startGlance() {} }));

test('a fresh install opens on the empty state', async () => {
    render(<App />);

    expect(await screen.findByText('Add your first stop', {}, { timeout: 60000 })).toBeOnTheScreen();
}, 90000);
