import { render, screen } from '@testing-library/react-native';

import App from '../../App';

test('the app starts', async () => {
    render(<App />);

    expect(await screen.findByText('BoardScreen')).toBeOnTheScreen();
});
