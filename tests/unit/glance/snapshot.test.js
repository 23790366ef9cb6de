import fc from 'fast-check';
import { deflateSync, strToU8 } from 'fflate';

import { lineArrivals } from '../../../lib/arrivals/arrivals.js';
import { faceAt, readSnapshot } from '../../../lib/glance/face.js';
import { MAX_SAVED_STOPS } from '../../../lib/stops/savedStop.js';
import { clockTime, DAY, HOUR, MINUTE, serviceDayStart } from '../../../lib/time.js';
import { CENTRAL_STATION } from '../../support/demoTown.js';
import { demoRealtime, demoSnapshot, demoTimetable, HOME, MORNING, WORK } from '../../support/snapshots.js';

const STATION = { ...CENTRAL_STATION, id: 'station', customName: null, lineIds: ['7', '22', 'C'] };
const WATCH_MESSAGE_LIMIT = 65_536;

const wordsOf = face => face.buses.map(({ line, headsign, time, live }) => `${time} ${line} ${headsign} ${live}`);

function boardWords(selection, realtime, now) {
    return lineArrivals({ timetable: demoTimetable, realtime, selection, now })
        .flatMap(line => line.calls)
        .sort((a, b) => a.at - b.at)
        .map(call => `${clockTime(call.at, 'UTC')} ${call.lineId} ${call.headsign} ${now <= call.liveUntil}`);
}

test('at any moment of the next week, a face lists what the board would with no more news', () => {
    const later = fc.array(fc.oneof(fc.nat(20 * MINUTE), fc.nat(13 * HOUR), fc.nat(7 * DAY)), { minLength: 40 });

    fc.assert(
        fc.property(
            fc.constantFrom(HOME, WORK, { ...STATION, lineIds: ['7', 'C'] }),
            fc.nat(DAY),
            later,
            (stop, offset, delays) => {
                const now = MORNING + offset;
                const realtime = demoRealtime(now);
                const snapshot = demoSnapshot([stop], { now, realtime });

                for (const delay of delays) {
                    expect(wordsOf(faceAt(snapshot, now + delay))).toEqual(boardWords(stop, realtime, now + delay));
                }
            },
        ),
        { seed: 7, numRuns: 25 },
    );
});

test('LIVE lapses within ten minutes, and a late bus keeps its last estimate under another word', () => {
    const tags = new Set();
    for (let now = MORNING; now < MORNING + HOUR; now += 5 * MINUTE) {
        const snapshot = demoSnapshot([HOME], { now });
        expect(faceAt(snapshot, now).buses).toContainEqual(expect.objectContaining({ tag: 'LIVE', live: true }));
        faceAt(snapshot, now + 10 * MINUTE + 1).buses.forEach(bus => tags.add(`${bus.tag} ${bus.live}`));
    }

    expect([...tags].sort()).toEqual(['ESTIMATE false', 'SCHEDULED false']);
});

test('it holds only clock times, and says to open the app once it runs out', () => {
    const snapshot = demoSnapshot([HOME]);

    expect(snapshot.stops[0].buses.filter(bus => !/^\d\d:\d\d$/.test(bus.time))).toEqual([]);
    expect(faceAt(snapshot, MORNING + 7 * DAY).buses).toHaveLength(6);
    expect(faceAt(snapshot, MORNING + 8 * DAY)).toEqual({
        title: 'Home',
        url: 'busboard://?saved=home',
        buses: [],
        note: 'Open Bus Board for times',
    });
});

test('it ends with the timetable', () => {
    const end = serviceDayStart(demoTimetable.lastDay + 1, 'UTC');
    const snapshot = demoSnapshot([HOME], { now: end - DAY, realtime: null });

    expect(faceAt(snapshot, end - 12 * HOUR).buses).toHaveLength(6);
    expect(faceAt(snapshot, end).note).toBe('Open Bus Board for times');
    expect(faceAt(demoSnapshot([HOME], { now: end + DAY }), end + DAY).note).toBe('Open Bus Board for times');
});

test('a line with no bus in the next 12 hours reads "No buses soon"', () => {
    const snapshot = demoSnapshot([{ ...WORK, lineIds: ['104'] }]);

    expect(faceAt(snapshot, MORNING)).toMatchObject({ buses: [], note: 'No buses soon' });
});

test('a stop that cannot be shown says why', () => {
    const gone = { ...HOME, stopKey: 'gone', name: 'Gone', code: null, lat: 0, lon: 0 };

    expect(faceAt(demoSnapshot([gone]), MORNING).note).toBe('This stop has changed. Open Bus Board');
    expect(faceAt(demoSnapshot([HOME], { timetable: null }), MORNING).note).toBe('Open Bus Board for times');
    expect(faceAt(demoSnapshot([]), MORNING)).toMatchObject({ url: 'busboard://', note: 'Add a stop in Bus Board' });
});

test('a stop whose id changed in the timetable is found again', () => {
    const renumbered = demoSnapshot([{ ...HOME, stopKey: 'old-id' }]);

    expect(faceAt(renumbered, MORNING)).toEqual(faceAt(demoSnapshot([HOME]), MORNING));
});

test("entries follow the device's clock when that is wrong", () => {
    const now = MORNING + 3 * MINUTE;

    expect(faceAt(demoSnapshot([HOME], { clockError: HOUR }), now + HOUR)).toEqual(faceAt(demoSnapshot([HOME]), now));
});

test('the week is worked out once a day, not with every fetch', () => {
    const stop = { ...HOME };
    const lastEntry = now => demoSnapshot([stop], { now }).stops[0].entries.at(-1);

    expect(lastEntry(MORNING)).toBe(lastEntry(MORNING + HOUR));
    expect(lastEntry(MORNING + DAY).from).toBe(Date.parse('2026-03-19T00:00:00Z'));
});

test.each([2, 4, MAX_SAVED_STOPS])('with %i busy stops it still fits in one message to a watch', count => {
    const stops = Array.from({ length: count }, (_, place) => ({ ...STATION, id: `stop-${place}` }));
    const snapshot = demoSnapshot(stops);

    expect(deflateSync(strToU8(JSON.stringify(snapshot)), { level: 5 }).length).toBeLessThan(WATCH_MESSAGE_LIMIT);
    expect(faceAt(snapshot, MORNING, count - 1).buses).toEqual(faceAt(snapshot, MORNING).buses);
    expect(snapshot.stops.at(-1).entries.at(-1).note).toBe('Open Bus Board for times');
});

test.each([null, '', '{"version":1,', '{"version":2,"stops":[]}'])('a stored %p says to open the app', text => {
    expect(faceAt(readSnapshot(text), MORNING).note).toBe('Open Bus Board for times');
});
