import { isAllowed, ownNames } from '../../../launcher/access.js';
import { createRoutes } from '../../../launcher/routes.js';
import { startLauncher } from '../../../launcher/server.js';
import { wholeReply } from '../../support/http.js';

const NAMES = ownNames('0.0.0.0', 'Kitchen.local');
const allows = (headers, method = 'GET') =>
    isAllowed({ method, headers: { host: 'localhost:4287', ...headers } }, NAMES);

test.each([
    'localhost',
    '127.0.0.1:4287',
    '[::1]:4287',
    '192.168.1.20:4287',
    'KITCHEN:4287',
    'kitchen.local.',
    'kitchen.lan',
])('the launcher answers to %s', host => expect(allows({ host })).toBe(true));

test.each([
    undefined,
    '',
    'site.example',
    'kitchen.example',
    'localhost.site.example',
    '127.0.0.1.site.example',
    'a@localhost',
])('the launcher does not answer to %p', host => expect(allows({ host })).toBe(false));

test('an Origin must be the address that was asked for', () => {
    expect(allows({ origin: 'http://localhost:4287' })).toBe(true);
    for (const origin of ['http://localhost:3000', 'http://site.example', 'null', '']) {
        expect(allows({ origin })).toBe(false);
    }
});

test('another site may link to the app, and do nothing else', () => {
    const from = mode => ({ 'sec-fetch-site': 'cross-site', 'sec-fetch-mode': mode });

    expect([allows(from('navigate')), allows(from('no-cors')), allows(from('navigate'), 'POST')]).toEqual([
        true,
        false,
        false,
    ]);
});

test("another device may not switch the demo town's faults", async () => {
    const demoServer = { setFault: jest.fn() };
    const response = { setHeaders: jest.fn(), writeHead: jest.fn(), end: jest.fn() };
    const request = { method: 'POST', url: '/demo/fault/error', headers: { host: 'localhost' } };

    await createRoutes({ host: '0.0.0.0', regions: [], demoServer })(
        { ...request, socket: { remoteAddress: '192.168.1.30' } },
        response,
    );

    expect(response.writeHead).toHaveBeenCalledWith(403, expect.anything());
    expect(demoServer.setFault).not.toHaveBeenCalled();
});

describe('a running launcher', () => {
    let launcher;
    const statusOf = async (path, options) => (await wholeReply(launcher.url, path, options)).status;

    beforeAll(async () => (launcher = await startLauncher()));
    afterAll(() => launcher.close());

    test('listens on loopback only', () => {
        expect(launcher).toMatchObject({ url: `http://127.0.0.1:${launcher.port}`, otherUrls: [] });
    });

    test.each(['/', '/regions.json', '/feeds/demo/static', '/sync', '/demo/fault/error'])('guards %s', async path => {
        expect(await statusOf(path, { headers: { Host: 'site.example' } })).toBe(403);
        expect(await statusOf(path, { method: 'POST', headers: { Origin: 'http://site.example' } })).toBe(403);
    });

    test('serves no file from outside the web build, and outlives odd paths', async () => {
        for (const path of ['/../package.json', '/%2e%2e/package.json', '/..%2fpackage.json', '/%00.js', '/%.js']) {
            expect(String((await wholeReply(launcher.url, path)).body)).not.toContain('"dependencies"');
        }
        expect(await statusOf('/regions.json')).toBe(200);
    });

    test('refuses to write to a feed', async () => {
        expect(await statusOf('/feeds/demo/static', { method: 'PUT' })).toBe(405);
    });

    test('makes a second one on its port fail with advice', async () => {
        await expect(startLauncher({ port: launcher.port })).rejects.toThrow(/is in use.*--port/);
    });
});
