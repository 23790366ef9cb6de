import { getLocales } from 'expo-localization';

import { faceAt } from '../../../lib/glance/face';
import { shareSnapshot } from '../../../lib/device/glanceShare';
import { DAY, MINUTE } from '../../../lib/time';
import { demoSnapshot, HOME, MORNING } from '../../support/snapshots';
import { homeScreen } from './homeScreen';
import { describeSharing } from './sharing';

jest.mock('expo-localization', () => ({
    ...jest.requireActual('expo-localization'),
    getLocales: jest.fn(() => [{ languageCode: 'en' }]),
}));

const snapshot = demoSnapshot([HOME], { perLine: 3 });
const widget = homeScreen();

async function drawnAt(now, shared) {
    jest.useFakeTimers({ now, advanceTimers: true });
    if (shared) await shareSnapshot(shared);
    return widget.redraw();
}

test('before the app has run, it says to open it', async () => {
    expect((await drawnAt(MORNING)).words).toBe('Bus Board | Open Bus Board for times');
});

test('fresh, it shows three buses a line, calls none LIVE for the half hour that it may stay, says when it was drawn, and opens its stop', async () => {
    const { words, url } = await drawnAt(MORNING, snapshot);

    expect(words).toMatch(/^Home \| As of \d\d:\d\d \| 7 \| Harbour \| 08:06 \| ESTIMATE \| 08:15 \| ESTIMATE/);
    expect(words.match(/ESTIMATE|SCHEDULED/g)).toHaveLength(9);
    expect(url).toBe('busboard://?saved=home');
    expect(widget.shown().words).toBe(words);
});

test('aged, the departed buses are gone', async () => {
    const { words } = await drawnAt(MORNING + 32 * MINUTE, snapshot);

    expect(words).toContain(faceAt(snapshot, MORNING + 32 * MINUTE).buses[0].time);
    expect(words).not.toMatch(/08:06|LIVE|min/);
});

test('run out, it says to open the app', async () => {
    expect((await drawnAt(MORNING + 9 * DAY, snapshot)).words).toBe('Home | Open Bus Board for times');
});

test('empty, it says to add a stop', async () => {
    expect((await drawnAt(MORNING, demoSnapshot([]))).words).toBe('Bus Board | Add a stop in Bus Board');
});

test("with the app closed, it speaks the phone's language", async () => {
    getLocales.mockReturnValueOnce([{ languageCode: 'es' }]);
    expect((await drawnAt(MORNING, snapshot)).words).toMatch(/^Home \| A las \d/);
    await widget.redraw();
});

describeSharing(widget);
