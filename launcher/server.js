import { once } from 'node:events';
import { createServer } from 'node:http';
import { isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';

import { Fault } from '../lib/Fault.js';
import { createDemoServer } from './demoServer.js';
import { createRoutes } from './routes.js';

export const DEFAULT_HOST = '127.0.0.1';
const EVERY_INTERFACE = ['0.0.0.0', '::'];

function reachableAt({ address, port }) {
    const lan = () =>
        Object.values(networkInterfaces())
            .flat()
            .filter(each => each.family === 'IPv4' && !each.internal);
    const hosts = EVERY_INTERFACE.includes(address) ? [DEFAULT_HOST, ...lan().map(each => each.address)] : [address];
    return hosts.map(host => `http://${isIPv6(host) ? `[${host}]` : host}:${port}`);
}

/**
 * Serves the web build, the listed regions' feeds and the demo town, whose clock is `now()`.
 * Resolves to `{ url, otherUrls, port, setDemoFault(fault, feeds?), close() }`.
 */
export async function startLauncher({ port = 0, host = DEFAULT_HOST, regions = [], syncDir, now = Date.now } = {}) {
    const demoServer = createDemoServer(now);
    const route = createRoutes({ host, regions, syncDir, demoServer, now });
    // A reply that fails part-way is broken off, so that the page cannot take it for a whole one.
    const server = createServer((request, response) => route(request, response).catch(() => response.destroy()));

    try {
        await once(server.listen(port, host), 'listening');
    } catch (error) {
        throw new Fault(error.code === 'EADDRINUSE' ? 'portInUse' : 'cannotListen', { host, port, cause: error.code });
    }

    async function close() {
        server.close().closeAllConnections();
        await once(server, 'close');
    }

    const [url, ...otherUrls] = reachableAt(server.address());
    return { url, otherUrls, port: server.address().port, setDemoFault: demoServer.setFault, close };
}
