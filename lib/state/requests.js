import { getStream, getWhole } from '../device/transport';
import { Fault } from '../Fault';
import { REPLY_TIMEOUT, retryAfter } from '../freshness/retry';
import { checkLimit, limitOf, overLimit } from '../limits';
import { SECOND } from '../time';
import { createPauses } from './pauses';

const NOT_MODIFIED = 304;
const TOO_MANY_REQUESTS = 429;
const BAD_GATEWAY = 502;

const holds = createPauses();

/** When a server that sent Retry-After may be asked again, by the device's clock. 0 when it may be now. */
export const heldUntil = holds.endOf;

/** The server's time by a reply's Date, and Age if a cache held it. */
const serverTimeOf = ({ header }) => Date.parse(header('date')) + (Number(header('age')) || 0) * SECOND || null;

function refusal(url, reply) {
    const { status } = reply;
    const wait = retryAfter(reply.header('retry-after'), serverTimeOf(reply) ?? Date.now());
    if (wait > 0) holds.begin(url, wait);

    if (wait > 0 || status === TOO_MANY_REQUESTS) return new Fault('busy');
    return status === BAD_GATEWAY ? new Fault('unreachable') : new Fault('refused', { status });
}

/**
 * Runs `work({ signal, fail, alive })`, which must settle or call `alive` every 10 s. The result never waits on the
 * platform to honour an abort, so a hung request cannot hold up whoever awaits it.
 */
function request(url, cancel, work) {
    if (heldUntil(url)) return Promise.reject(new Fault('busy'));

    const controller = new AbortController();
    let timer;

    return new Promise((resolve, fail) => {
        function alive() {
            clearTimeout(timer);
            if (!controller.signal.aborted) timer = setTimeout(() => fail(new Fault('timeout')), REPLY_TIMEOUT);
        }
        alive();
        cancel?.addEventListener('abort', () => fail(new Fault('cancelled')));
        work({ signal: controller.signal, fail, alive }).then(resolve, error =>
            fail(error instanceof Fault ? error : new Fault('unreachable')),
        );
    }).finally(() => {
        clearTimeout(timer);
        controller.abort();
    });
}

/** A realtime feed as `{ bytes, serverAt }`. Rejects with a Fault. */
export const requestRealtime = (url, cancel) =>
    request(url, cancel, async ({ signal, fail }) => {
        const onSize = size => size > limitOf('realtime') && fail(overLimit('realtime'));
        const reply = await getWhole(url, { signal, onSize });
        if (reply.status < 200 || reply.status > 299) throw refusal(url, reply);
        return { bytes: reply.bytes, serverAt: serverTimeOf(reply) };
    });

/**
 * Streams a zip to `onPiece(bytes, share)`, and resolves to its `{ etag, lastModified }`, or to null when it is still
 * the one that `known` describes. Rejects with a Fault.
 */
export const requestZip = (url, { known, cancel, onPiece }) =>
    request(url, cancel, async ({ signal, alive }) => {
        const headers = {
            ...(known?.etag && { 'If-None-Match': known.etag }),
            ...(known?.lastModified && { 'If-Modified-Since': known.lastModified }),
        };
        const reply = await getStream(url, { signal, headers });
        if (reply.status === NOT_MODIFIED && known) return null;
        if (reply.status !== 200) throw refusal(url, reply);

        const size = Number(reply.header('content-length'));
        checkLimit('zip', size);
        const read = () => reply.read().catch(() => Promise.reject(new Fault('zipCutOff')));
        alive();
        for (let received = 0, piece = await read(); piece && !signal.aborted; piece = await read()) {
            alive();
            checkLimit('zip', (received += piece.length));
            onPiece(piece, size > 0 ? Math.min(1, received / size) : null);
        }
        return { etag: reply.header('etag'), lastModified: reply.header('last-modified') };
    });
