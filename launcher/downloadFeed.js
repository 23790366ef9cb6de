import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import { Fault } from '../lib/Fault.js';
import { isDripping, REPLY_TIMEOUT } from '../lib/freshness/retry.js';
import { checkLimit } from '../lib/limits.js';
import { requestFeed } from './upstream.js';

async function* upTo(limitKind, body) {
    const startedAt = performance.now();
    let size = 0;
    for await (const chunk of body) {
        checkLimit(limitKind, (size += chunk.length));
        if (isDripping(size, performance.now() - startedAt)) throw new Fault('tooSlow');
        yield chunk;
    }
}

/** Saves a feed to a file, within one of the app's size limits. Throws a Fault that says why it could not. */
export async function downloadFeed(url, file, limitKind) {
    const reply = await requestFeed(url, { timeout: REPLY_TIMEOUT }).catch(error => {
        throw new Fault('check.noReply', { cause: error.message || error.code });
    });

    try {
        if (reply.status !== 200) throw new Fault('refused', { status: reply.status });
        checkLimit(limitKind, Number(reply.headers['content-length']));
        await pipeline(upTo(limitKind, reply.data), createWriteStream(file));
    } catch (error) {
        throw error instanceof Fault ? error : new Fault('check.brokenOff', { cause: error.message });
    } finally {
        reply.data.destroy();
    }
}
