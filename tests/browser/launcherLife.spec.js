/** This needs the web build, and no browser. */
import { once } from 'node:events';
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { connect } from 'node:net';

import { wholeReply } from '../support/http.js';
import { expect, test } from './fixtures.js';

test('clients that drop the connection while loading the app leave no file open', async ({ launcher }) => {
    const [script] = /\/_expo[^"]+\.js/.exec((await wholeReply(launcher.url, '/')).body);
    const { hostname, port } = new URL(launcher.url);
    const { createReadStream } = fs;
    const files = [];
    fs.createReadStream = (...args) => files[files.push(createReadStream(...args)) - 1];
    syncBuiltinESMExports();

    for (let client = 0; client < 30; client++) {
        const socket = connect(port, hostname);
        socket.write(`GET ${script} HTTP/1.1\r\nHost: localhost\r\n\r\n`.repeat(1 + (client % 2)));
        await once(socket, 'data');
        socket.destroy();
    }
    fs.createReadStream = createReadStream;
    syncBuiltinESMExports();

    expect(files.length).toBeGreaterThanOrEqual(30);
    await expect.poll(() => files.filter(file => !file.closed).length).toBe(0);
});
