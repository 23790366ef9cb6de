import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';

import { FEED_KINDS } from '../../lib/feeds/kinds.js';

/**
 * An agency's server on loopback. `feeds` maps `static`, `trip-updates` and `vehicle-positions` to a file's path, to
 * bytes, or to a `(request, response)` handler, and may be changed later. `region` lists them, with `fields` added.
 */
export async function startAgency(feeds, { now = Date.now, ...fields } = {}) {
    const requests = [];
    const server = createServer((request, response) => {
        requests.push({ url: request.url, headers: request.headers });
        const feed = feeds[request.url.split(/[/?]/)[1]];
        response.setHeader('Date', new Date(now()).toUTCString());

        if (feed === undefined) response.writeHead(404).end();
        else if (typeof feed === 'function') feed(request, response);
        else response.end(typeof feed === 'string' ? readFileSync(feed) : feed);
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');

    const url = `http://127.0.0.1:${server.address().port}`;
    const urls = FEED_KINDS.map(({ name, field }) => [field, feeds[name] ? `${url}/${name}` : null]);
    const region = {
        id: 'testville',
        name: 'Testville',
        bbox: [10, 50, 11, 51],
        ...Object.fromEntries(urls),
        ...fields,
    };

    return { url, region, feeds, requests, close: () => server.close().closeAllConnections() };
}
