import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';

import { createSyncHandler } from '../../../launcher/syncRoutes.js';
import { encodeSyncFile, MAX_FILE_BYTES } from '../../../lib/sync/syncFile.js';
import { listOf } from '../../support/stopLists.js';

const NAME = 'bus-board-one.json';
const FILE = encodeSyncFile(listOf('a'));

let syncDir;
beforeEach(() => (syncDir = mkdtempSync(join(tmpdir(), 'bus-board-sync-'))));
afterEach(() => rmSync(syncDir, { recursive: true, force: true }));

// Requests are made up, not sent, so that they can seem to come from another machine.
async function ask(method, url, { text = '', remoteAddress = '127.0.0.1', headers } = {}) {
    const request = Object.assign(Readable.from([text]), {
        method,
        url,
        socket: { remoteAddress },
        headers: { host: 'localhost:8080', 'content-length': String(text.length), ...headers },
    });
    const reply = {};
    await createSyncHandler({ syncDir })(request, {
        writeHead: status => (reply.status = status),
        end: body => (reply.body = JSON.parse(body)),
    });
    return reply;
}

test('a stored file is listed, and nothing else is left in the folder', async () => {
    expect((await ask('PUT', `/sync/${NAME}`, { text: FILE })).status).toBe(200);

    expect((await ask('GET', '/sync')).body).toEqual({ files: [{ name: NAME, text: FILE }] });
    expect(readdirSync(syncDir)).toEqual([NAME]);
});

test('other files are never served, and sync files that cannot be are named', async () => {
    writeFileSync(join(syncDir, 'diary.json'), '{}');
    writeFileSync(join(syncDir, 'bus-board-big.json'), ' '.repeat(MAX_FILE_BYTES + 1));
    mkdirSync(join(syncDir, 'bus-board-folder.json'));

    expect((await ask('GET', '/sync')).body.files).toEqual([
        { name: 'bus-board-big.json', problem: 'tooLarge' },
        { name: 'bus-board-folder.json', problem: 'unreadable' },
    ]);
});

test.each(['127.0.0.1', '::1', '::ffff:127.0.0.1'])('this computer is served at %s', async remoteAddress => {
    expect((await ask('GET', '/sync', { remoteAddress })).status).toBe(200);
});

test.each([
    { remoteAddress: '192.0.2.7' },
    { remoteAddress: '::ffff:192.0.2.7' },
    { headers: { host: 'board.example:8080' } },
    { headers: { host: '127.0.0.1.example' } },
    { headers: { origin: 'http://localhost:9999' } },
])('sync is refused to %j', async from => {
    expect((await ask('GET', '/sync', from)).status).toBe(403);
    expect((await ask('PUT', `/sync/${NAME}`, { ...from, text: FILE })).status).toBe(403);
    expect(readdirSync(syncDir)).toEqual([]);
});

test.each([
    [400, NAME, { text: FILE.slice(0, 100) }],
    [411, NAME, { text: FILE, headers: { 'content-length': undefined } }],
    [413, NAME, { text: FILE + ' '.repeat(MAX_FILE_BYTES) }],
    [404, 'diary.json', { text: FILE }],
    [404, `bus-board-/../${NAME}`, { text: FILE }],
])('a bad write gets %i and leaves the folder as it was (%s)', async (status, name, options) => {
    writeFileSync(join(syncDir, NAME), 'before');

    expect((await ask('PUT', `/sync/${name}`, options)).status).toBe(status);
    expect(readdirSync(syncDir)).toEqual([NAME]);
    expect(readFileSync(join(syncDir, NAME), 'utf8')).toBe('before');
});

test('a folder that has gone is an error, not an empty list', async () => {
    rmSync(syncDir, { recursive: true });

    expect(await ask('GET', '/sync')).toEqual({ status: 500, body: { error: expect.stringContaining('ENOENT') } });
});
