import { Writable } from 'node:stream';
import { createGunzip } from 'node:zlib';

const PIECE = 1 << 20;

/** Unlike `Readable.toWeb`, this does not copy each piece. */
function piecesOf(stream) {
    const pieces = stream[Symbol.asyncIterator]();
    return new ReadableStream({
        async pull(output) {
            const { done, value } = await pieces.next();
            if (done) output.close();
            else output.enqueue(value);
        },
        cancel: () => void stream.destroy(),
    });
}

/**
 * How the importer unpacks in Node: with what its `DecompressionStream` is made of, but in large pieces. Node starts on
 * each piece from the main thread, so with its own 16 KB the inflating and the reading of rows hardly overlap.
 */
export const NODE_UNPACKING = {
    pieceSize: PIECE,
    gunzip() {
        const stream = createGunzip({ chunkSize: PIECE });
        return { writable: Writable.toWeb(stream), readable: piecesOf(stream) };
    },
};
