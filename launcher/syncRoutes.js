import { text as readText } from 'node:stream/consumers';

import { isLoopback } from '../lib/sync/loopback.js';
import { decodeSyncFile, MAX_FILE_BYTES } from '../lib/sync/syncFile.js';
import { readSyncFolder, writeSyncFile } from './syncFolder.js';

const DEVICE_FILE = /^\/sync\/(bus-board-[\w-]{1,64}\.json)$/;

const refusal = (status, error) => ({ status, body: { error } });

// Saved stops show where people live, so only this computer's own pages get them, whatever the server listens on.
function isFromThisComputer({ socket, headers: { host = '', origin } }) {
    const ownPage = origin === undefined || origin === `http://${host}`;
    return isLoopback(socket.remoteAddress) && isLoopback(host.replace(/:\d+$/, '')) && ownPage;
}

async function store(request, syncDir, name) {
    const length = request.headers['content-length'];
    if (length === undefined) return refusal(411, 'A sync file needs a Content-Length.');
    if (Number(length) > MAX_FILE_BYTES) return refusal(413, `A sync file holds at most ${MAX_FILE_BYTES} bytes.`);

    const text = await readText(request);
    if (decodeSyncFile(text).problem) return refusal(400, 'This is not a sync file that this version can read.');

    await writeSyncFile(syncDir, name, text);
    return { status: 200, body: {} };
}

async function answer(request, syncDir) {
    if (!isFromThisComputer(request)) return refusal(403, 'Sync is served to this computer only.');

    const [path] = request.url.split('?');
    if (request.method === 'GET' && path === '/sync') {
        // Having no folder is no error: a browser would log one at every start.
        return { status: 200, body: { files: syncDir ? await readSyncFolder(syncDir) : null } };
    }

    const name = DEVICE_FILE.exec(path)?.[1];
    if (request.method === 'PUT' && name && syncDir) return store(request, syncDir, name);
    return refusal(404, 'Not found.');
}

/** `GET /sync` gives the folder's files, or null for them without a folder. `PUT /sync/NAME` replaces a device's. */
export function createSyncHandler({ syncDir }) {
    return async function handleSync(request, response) {
        const { status, body } = await answer(request, syncDir).catch(error =>
            refusal(500, `The sync folder cannot be used (${error.code ?? error.message}).`),
        );

        response.writeHead(status, {
            'Content-Type': 'application/json',
            'Cache-Control': 'no-store',
            'X-Content-Type-Options': 'nosniff',
            ...(status !== 200 && { Connection: 'close' }),
        });
        response.end(JSON.stringify(body));
    };
}
