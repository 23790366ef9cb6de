import { AppState, Platform } from 'react-native';

import { feeds } from '../../../lib/state/feeds';
import { startGlance } from '../../../lib/state/glance';
import { addStop, deleteStop, savedStops, selectedStop } from '../../../lib/state/savedStops';
import { MINUTE, SECOND } from '../../../lib/time';
import { FISH_MARKET, MARKET_SQUARE } from '../../support/demoTown';
import { demoRealtime, demoTimetable, MORNING } from '../../support/snapshots';

jest.mock('../../../lib/device/files', () => ({ readFile: async () => null }));
jest.mock('../../../lib/device/ids', () => ({ newId: () => require('node:crypto').randomUUID() }));

const wait = jest.advanceTimersByTimeAsync;
const save = addStop;
const poll = () => feeds.of('demo').poller.update({ realtime: demoRealtime(Date.now()), dataAt: Date.now() });

/** The tests of the running app's hold on a platform's widget. */
export function describeSharing(widget) {
    describe('while the app runs', () => {
        let changeAppState;

        beforeAll(() => {
            jest.useFakeTimers({ now: MORNING });
            startGlance();
            changeAppState = AppState.addEventListener.mock.calls.at(-1)[1];
            feeds.of('demo').keeper.update({ timetable: demoTimetable });
        });
        beforeEach(() => savedStops().forEach(stop => deleteStop(stop.id)));
        afterAll(() => jest.useRealTimers());

        test('acceptance 11: a deleted stop leaves the widget', async () => {
            save(FISH_MARKET);
            save(MARKET_SQUARE);
            await wait(5 * SECOND);
            expect(widget.shown().words).toMatch(/^Market Square.*Harbour/);

            deleteStop(selectedStop().id);
            await wait(5 * SECOND);
            expect(widget.shown()).toMatchObject({
                words: expect.stringMatching(/^Fish Market.*Millbrook/),
                url: `busboard://?saved=${selectedStop().id}`,
            });

            deleteStop(selectedStop().id);
            await wait(5 * SECOND);
            expect(widget.shown().words).toBe('Bus Board | Add a stop in Bus Board');
        });

        test('the first predictions go out soon, and later ones keep them fresh without an update for each', async () => {
            save(MARKET_SQUARE);
            await wait(5 * SECOND);
            poll();
            await wait(5 * SECOND);
            expect(widget.shown().words).toContain(Platform.OS === 'ios' ? 'LIVE' : 'ESTIMATE');

            const before = widget.updates();
            for (let polls = 0; polls < 30; polls++) {
                await wait(MINUTE / 2);
                poll();
            }
            expect(widget.shown().words).toContain(Platform.OS === 'ios' ? 'LIVE' : 'ESTIMATE');
            expect(widget.updates() - before).toBeLessThanOrEqual(8);
        });

        test('leaving the app sends a waiting change at once', async () => {
            save(FISH_MARKET);
            changeAppState('background');
            await wait(0);

            expect(widget.shown().words).toMatch(/^Fish Market/);
        });
    });
}
