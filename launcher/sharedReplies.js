import { EventEmitter, once } from 'node:events';

import { retryAfter } from '../lib/freshness/retry.js';
import { limitOf } from '../lib/limits.js';
import { SECOND } from '../lib/time.js';

// Just under a board's own waits, so that a board's next request is for a newer reply.
const SHARE_OF_PERIOD = 0.9;
const FAILURE_SHARED_FOR = 4 * SECOND;
const MOST_CLIENTS_NOTED = 1000;

/** One reply from an agency, kept as it arrives, so that any number of pages can read it from its start. */
class Recording extends EventEmitter {
    constructor(ask, startedAt) {
        super().setMaxListeners(0);
        Object.assign(this, { startedAt, pieces: [], state: 'arriving', readers: 0, clients: new Set() });
        this.controller = new AbortController();
        this.reply = ask(this.controller.signal);
        this.record().then(
            () => this.end('whole'),
            () => this.end('broken'),
        );
    }

    async record() {
        const { data, ...head } = await this.reply;
        let size = 0;
        this.head = head;
        for await (const piece of data) {
            this.pieces.push(piece);
            this.emit('change');
            // The page has then seen enough to refuse it.
            if ((size += piece.length) > limitOf('realtime')) throw new RangeError('too large');
        }
    }

    end(state) {
        this.state = state;
        this.emit('change');
    }

    async *replay() {
        for (let sent = 0; sent < this.pieces.length || this.state !== 'whole';) {
            if (sent < this.pieces.length) yield this.pieces[sent++];
            else if (this.state === 'broken') throw new Error('broken off');
            else await once(this, 'change');
        }
    }

    sharedFor(every) {
        const { status = 200, headers } = this.head ?? {};
        if (this.state === 'broken') return 0;
        if (status < 300) return every * SHARE_OF_PERIOD;
        return Math.max(
            FAILURE_SHARED_FOR,
            retryAfter(headers['retry-after'] ?? null, Date.parse(headers.date) || this.startedAt),
        );
    }
}

/**
 * Lets boards that poll one feed `every` so often share its replies, so that the agency sees one client. A board that
 * asks again, to refresh or retry, never gets the reply that it has had. Returns `open(variant, client, left, ask)`, which
 * resolves as `ask(signal)` does. The agency's request is dropped once every page has `left`.
 */
export function shareReplies(every, now) {
    const latest = new Map();

    return async function open(variant, client, left, ask) {
        const ageOf = ({ startedAt }) => now() - startedAt;
        const isUsable = last =>
            last && !last.clients.has(client) && ageOf(last) >= 0 && ageOf(last) < last.sharedFor(every);
        if (!isUsable(latest.get(variant))) latest.set(variant, new Recording(ask, now()));

        const recording = latest.get(variant);
        const age = recording.head ? Math.floor(ageOf(recording) / SECOND) : 0;
        if (client && recording.clients.size < MOST_CLIENTS_NOTED) recording.clients.add(client);
        recording.readers++;
        left.addEventListener('abort', () => {
            if (--recording.readers > 0 || recording.state !== 'arriving') return;
            recording.end('broken');
            recording.controller.abort();
        });

        const { status, headers } = await recording.reply;
        const aged = age > 0 && { age: age + (Number(headers.age) || 0) };
        return { status, headers: { ...headers, ...aged }, data: recording.replay() };
    };
}
