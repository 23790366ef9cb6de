import { pipeline } from 'node:stream/promises';

import { CLIENT_HEADER } from '../lib/feeds/kinds.js';
import { t } from '../lib/text/index.js';
import { FEED_HEADERS, replyText } from './replies.js';
import { requestFeed } from './upstream.js';

// Longer than the page waits, so that the page's own timeout decides.
const SILENCE_MS = 60_000;
const TO_AGENCY = ['if-none-match', 'if-modified-since'];
const TO_PAGE = ['date', 'age', 'retry-after', 'etag', 'last-modified', 'content-length', 'content-encoding'];

const pick = (headers, names) =>
    Object.fromEntries(names.filter(name => headers[name]).map(name => [name, headers[name]]));

/**
 * Streams a feed from its agency to the page, byte for byte. If either side breaks off, so does the other. With `shared`,
 * from `shareReplies`, a plain request may get a reply that another page asked for.
 */
export async function relayFeed(url, request, response, shared) {
    const pageLeft = new AbortController();
    response.once('close', () => pageLeft.abort());
    const encoding = /\bgzip\b/.test(request.headers['accept-encoding'] ?? '') ? 'gzip' : 'identity';
    const conditions = pick(request.headers, TO_AGENCY);
    const isPlain = request.method === 'GET' && Object.keys(conditions).length === 0;
    const ask = signal =>
        requestFeed(url, {
            method: request.method,
            headers: { ...conditions, 'Accept-Encoding': encoding },
            decompress: false,
            signal,
            timeout: SILENCE_MS,
        });

    let reply;
    try {
        reply = await (shared && isPlain
            ? shared(encoding, request.headers[CLIENT_HEADER], pageLeft.signal, ask)
            : ask(pageLeft.signal));
    } catch {
        return replyText(response, 502, t('command.reply.unreachable'));
    }

    response.writeHead(reply.status, { ...FEED_HEADERS, ...pick(reply.headers, TO_PAGE) });
    response.flushHeaders();
    await pipeline(reply.data, response);
}
