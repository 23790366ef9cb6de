import CRC32 from 'crc-32';
import { Inflate } from 'fflate';

import { Fault } from '../../Fault.js';
import { awaited } from '../../steps.js';
import { viewOf } from '../columns.js';
import { packedRange } from './directory.js';

const STORED = 0;
const DEFLATED = 8;
const GZIP_HEADER = [0x1f, 0x8b, DEFLATED, 0, 0, 0, 0, 0, 0, 0xff];

function* unpackInJavaScript({ source, entry, start, end, pieceSize }, take) {
    const pieces = [];
    const inflate = new Inflate(piece => pieces.push(piece));
    let crc = 0;

    for (let at = start; at < end; at += pieceSize) {
        const packed = yield* awaited(source.read(at, Math.min(pieceSize, end - at)));
        try {
            if (entry.method === STORED) pieces.push(packed);
            else inflate.push(packed, at + pieceSize >= end);
        } catch {
            throw new Fault('zipDamaged');
        }
        for (const piece of pieces.splice(0)) {
            crc = CRC32.buf(piece, crc);
            yield take(piece);
        }
    }
    if (crc !== entry.crc) throw new Fault('zipDamaged');
}

/** An entry's packed bytes between a gzip header and trailer, so that the platform checks their CRC too. */
async function* asGzip({ source, entry, start, end, pieceSize }) {
    const trailer = new Uint8Array(8);
    viewOf(trailer).setInt32(0, entry.crc, true);
    viewOf(trailer).setUint32(4, entry.size, true);

    yield new Uint8Array(GZIP_HEADER);
    for (let at = start; at < end; at += pieceSize) yield source.read(at, Math.min(pieceSize, end - at));
    yield trailer;
}

function* unpackOnPlatform(job, take) {
    const packed = asGzip(job);
    let readError;
    const input = new ReadableStream({
        async pull(stream) {
            const { done, value } = await packed.next().catch(error => Promise.reject((readError = error)));
            if (done) stream.close();
            else stream.enqueue(value);
        },
    });
    const reader = input.pipeThrough(job.gunzip()).getReader();
    const read = () => reader.read().catch(() => Promise.reject(readError ?? new Fault('zipDamaged')));

    try {
        for (let next = yield read(); !next.done; next = yield read()) yield take(next.value);
    } finally {
        // A stream that failed has already said so.
        reader.cancel().catch(() => {});
    }
}

/**
 * Hands a file's bytes to `take` piece by piece, yields what that returns, and checks the file's size and CRC.
 * `gunzip()` makes a stream like `DecompressionStream`. Without it, the file is inflated in JavaScript.
 */
export function* unzip(source, entry, { pieceSize, gunzip }, take) {
    if (entry.encrypted || ![STORED, DEFLATED].includes(entry.method)) {
        throw new Fault('zipUnsupported', { file: entry.path });
    }
    const job = { source, entry, pieceSize, gunzip, ...(yield* packedRange(source, entry)) };
    const unpack = gunzip && entry.method === DEFLATED && entry.size > 0 ? unpackOnPlatform : unpackInJavaScript;
    let size = 0;

    yield* unpack(job, piece => {
        size += piece.length;
        if (size > entry.size) throw new Fault('zipDamaged');
        return take(piece);
    });
    if (size !== entry.size) throw new Fault('zipDamaged');
}
