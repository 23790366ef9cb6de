import { startLauncher } from '../../../launcher/server.js';
import { demoFeed } from '../../../lib/demo/feeds.js';
import { openReply, wholeReply } from '../../support/http.js';

const START = Date.parse('2026-03-10T08:00:00Z');
const UPDATES = '/feeds/demo/trip-updates';

let now;
let launcher;

const get = (path, headers) => wholeReply(launcher.url, path, { headers });
const post = path => wholeReply(launcher.url, path, { method: 'POST' });
const updatesAt = time => Buffer.from(demoFeed('trip-updates', time));

beforeEach(async () => {
    now = START;
    launcher = await startLauncher({ now: () => now });
});
afterEach(() => launcher.close());

test('feeds and their Date follow the injected clock', async () => {
    now += 90_000;

    expect(await get(UPDATES)).toMatchObject({
        status: 200,
        headers: { date: 'Tue, 10 Mar 2026 08:01:30 GMT' },
        body: updatesAt(now),
    });
});

test('the zip is unchanged a year later', async () => {
    const { headers } = await get('/feeds/demo/static');
    now += 365 * 86_400_000;

    expect((await get('/feeds/demo/static', { 'If-None-Match': headers.etag })).status).toBe(304);
});

test.each([
    ['error', { status: 500 }],
    ['empty', { status: 200, body: Buffer.alloc(0) }],
    ['busy', { status: 429, headers: { 'retry-after': '120' } }],
    ['freeze', { status: 200, headers: { date: 'Tue, 10 Mar 2026 08:05:00 GMT' }, body: updatesAt(START) }],
])('the fault %s is switched on and off over HTTP', async (fault, expected) => {
    await post(`/demo/fault/${fault}`);
    now += 300_000;
    expect(await get(UPDATES)).toMatchObject(expected);

    await post('/demo/fault/none');
    expect((await get(UPDATES)).body).toEqual(updatesAt(now));
});

test('a feed that times out stays silent while the others answer', async () => {
    launcher.setDemoFault('timeout', ['vehicle-positions']);
    const waiting = new AbortController();
    const silent = openReply(launcher.url, '/feeds/demo/vehicle-positions', { signal: waiting.signal });

    expect((await get(UPDATES)).status).toBe(200);
    waiting.abort();
    await expect(silent).rejects.toThrow('aborted');
});

test('a link or a misspelt fault changes nothing', async () => {
    expect((await get('/demo/fault/error')).status).toBe(405);
    expect(String((await post('/demo/fault/eror')).body)).toContain('timeout, error, empty, freeze');
    expect((await get(UPDATES)).status).toBe(200);
});
