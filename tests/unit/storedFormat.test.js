import * as v from 'valibot';

import { createQueue } from '../../lib/queue.js';
import { storedFormat } from '../../lib/storedFormat.js';
import { savedStopSchema } from '../../lib/stops/savedStop.js';
import { EMPTY_LIST, mergeLists } from '../../lib/sync/stopList.js';
import { t } from '../../lib/text/index.js';
import { listOf } from '../support/stopLists.js';

const format = storedFormat({
    schema: v.object({ size: v.number(), bold: v.optional(v.boolean(), false) }),
    migrations: [({ small }) => ({ large: !small }), ({ large }) => ({ size: large ? 20 : 10 })],
});

test.each([
    [
        { version: 1, state: { small: false } },
        { size: 20, bold: false },
    ],
    [
        { version: 2, state: { large: false } },
        { size: 10, bold: false },
    ],
    [
        { version: 3, state: { size: 5, bold: true } },
        { size: 5, bold: true },
    ],
])('%j opens through its migrations, with defaults for new fields', (stored, state) => {
    expect(format.decode(JSON.stringify(stored))).toEqual(state);
    expect(format.decode(format.encode(state))).toEqual(state);
});

test.each(['', '{"version":3,"state":{', '{"version":4,"state":{"size":1}}', '{"version":3,"state":{}}'])(
    '%j is refused',
    text => {
        expect(() => format.decode(text)).toThrow();
    },
);

test('route ids such as constructor and __proto__ keep their names and directions', () => {
    const byLine = '{"constructor":1,"__proto__":0}';
    const stop = { ...listOf('a').stops[0], directions: JSON.parse(byLine) };
    expect(JSON.stringify(v.parse(savedStopSchema, stop).directions)).toBe(byLine);
});

test('a saved stop keeps fields that it does not know, and beats a copy that was stripped of them', () => {
    const stripped = listOf('a');
    const full = { ...EMPTY_LIST, stops: [v.parse(savedStopSchema, { ...stripped.stops[0], zebra: 1 })] };
    expect([mergeLists(full, stripped), mergeLists(stripped, full)].map(list => list.stops[0].zebra)).toEqual([1, 1]);
});

test('a name that reads like a placeholder stays as it is', () => {
    expect(t('row.spoken.thenTo', { headsign: '%{time} $&', time: 'now' })).toBe('then to %{time} $& now');
});

test('queued tasks run in turn, and one that fails holds up no other', async () => {
    const inTurn = createQueue();
    const done = [];
    const slow = inTurn(() => new Promise(resolve => setImmediate(resolve)).then(() => done.push('slow')));
    const failing = inTurn(() => Promise.reject(new Error('no'))).catch(() => done.push('failed'));
    await Promise.all([slow, failing, inTurn(() => done.push('last'))]);
    expect(done).toEqual(['slow', 'failed', 'last']);
});
