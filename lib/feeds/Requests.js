import { Fault } from '../Fault.js';
import { isDripping, REPLY_TIMEOUT, retryAfter } from '../freshness/retry.js';
import { checkLimit, limitOf, overLimit } from '../limits.js';
import { SECOND } from '../time.js';
import { Pause } from './Pause.js';

const NOT_MODIFIED = 304;
const TOO_MANY_REQUESTS = 429;
const BAD_GATEWAY = 502;

/** The server's time by a reply's Date, and Age if a cache held it. */
const serverTimeOf = ({ header }) => Date.parse(header('date')) + (Number(header('age')) || 0) * SECOND || null;

/** Asks for feeds through a transport, within the time and size limits, and never sooner than Retry-After allows. */
export class Requests {
    constructor(transport, clock) {
        this.transport = transport;
        this.clock = clock;
        this.holds = new Map();
    }

    /** How much longer a server that sent Retry-After must be left alone. */
    heldFor(url) {
        return this.holds.get(url)?.left ?? 0;
    }

    refusal(url, reply) {
        const { status } = reply;
        const wait = retryAfter(reply.header('retry-after'), serverTimeOf(reply) ?? this.clock.now());
        this.holds.set(url, new Pause(this.clock)).get(url).begin(wait);

        if (wait > 0 || status === TOO_MANY_REQUESTS) return new Fault('busy');
        return status === BAD_GATEWAY ? new Fault('unreachable') : new Fault('refused', { status });
    }

    /**
     * Runs `work({ signal, fail, alive })`, which must settle or call `alive` every 10 s. The result never waits on the
     * platform to honour an abort, so a hung request cannot hold up whoever awaits it.
     */
    request(url, cancel, work) {
        if (this.heldFor(url)) return Promise.reject(new Fault('busy'));

        const controller = new AbortController();
        let stopTimer;
        let onCancel;

        return new Promise((resolve, fail) => {
            const alive = () => {
                stopTimer?.();
                if (!controller.signal.aborted)
                    stopTimer = this.clock.after(REPLY_TIMEOUT, () => fail(new Fault('timeout')));
            };
            alive();
            onCancel = () => fail(new Fault('cancelled'));
            cancel.addEventListener('abort', onCancel);
            if (cancel.aborted) onCancel();
            work({ signal: controller.signal, fail, alive }).then(resolve, error =>
                fail(error instanceof Fault ? error : new Fault('unreachable')),
            );
        }).finally(() => {
            stopTimer();
            cancel.removeEventListener('abort', onCancel);
            controller.abort();
        });
    }

    /** A realtime feed as `{ bytes, serverAt }`. Rejects with a Fault. */
    realtime(url, cancel) {
        return this.request(url, cancel, async ({ signal, fail }) => {
            const onSize = size => size > limitOf('realtime') && fail(overLimit('realtime'));
            const reply = await this.transport.getWhole(url, { signal, onSize });
            if (reply.status < 200 || reply.status > 299) throw this.refusal(url, reply);
            return { bytes: reply.bytes, serverAt: serverTimeOf(reply) };
        });
    }

    /**
     * Streams a zip to `onPiece(bytes, share)`, and resolves to `{ validators, serverAt }`, or to null when it is still the
     * one that the validators in `known` describe. Rejects with a Fault.
     */
    zip(url, { known, cancel, onPiece }) {
        return this.request(url, cancel, async ({ signal, alive }) => {
            const headers = {
                ...(known?.etag && { 'If-None-Match': known.etag }),
                ...(known?.lastModified && { 'If-Modified-Since': known.lastModified }),
            };
            const reply = await this.transport.getStream(url, { signal, headers });
            if (reply.status === NOT_MODIFIED && known) return null;
            if (reply.status !== 200) throw this.refusal(url, reply);

            const size = Number(reply.header('content-length'));
            const startedAt = this.clock.uptime();
            const read = () => reply.read().catch(() => Promise.reject(new Fault('zipCutOff')));
            checkLimit('zip', size);
            alive();
            for (let received = 0, piece = await read(); piece && !signal.aborted; piece = await read()) {
                alive();
                checkLimit('zip', (received += piece.length));
                if (isDripping(received, this.clock.uptime() - startedAt)) throw new Fault('tooSlow');
                onPiece(piece, size > 0 ? Math.min(1, received / size) : 0);
            }
            const validators = { etag: reply.header('etag'), lastModified: reply.header('last-modified') };
            return { validators, serverAt: serverTimeOf(reply) };
        });
    }
}
