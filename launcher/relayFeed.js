import { pipeline } from 'node:stream/promises';

import { t } from '../lib/text/index.js';
import { FEED_HEADERS, replyText } from './replies.js';
import { requestFeed } from './upstream.js';

// Longer than the page waits, so that the page's own timeout decides.
const SILENCE_MS = 60_000;
const TO_AGENCY = ['if-none-match', 'if-modified-since'];
const TO_PAGE = ['date', 'age', 'retry-after', 'etag', 'last-modified', 'content-length', 'content-encoding'];

const pick = (headers, names) =>
    Object.fromEntries(names.filter(name => headers[name]).map(name => [name, headers[name]]));

/** Streams a feed from its agency to the page, byte for byte. If either side breaks off, so does the other. */
export async function relayFeed(url, request, response) {
    const pageLeft = new AbortController();
    response.once('close', () => pageLeft.abort());
    const encoding = /\bgzip\b/.test(request.headers['accept-encoding'] ?? '') ? 'gzip' : 'identity';

    let reply;
    try {
        reply = await requestFeed(url, {
            method: request.method,
            headers: { ...pick(request.headers, TO_AGENCY), 'Accept-Encoding': encoding },
            decompress: false,
            signal: pageLeft.signal,
            timeout: SILENCE_MS,
        });
    } catch {
        return replyText(response, 502, t('command.reply.unreachable'));
    }

    response.writeHead(reply.status, { ...FEED_HEADERS, ...pick(reply.headers, TO_PAGE) });
    response.flushHeaders();
    await pipeline(reply.data, response);
}
