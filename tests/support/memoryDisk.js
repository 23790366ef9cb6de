/** Stands in for lib/device/files and lib/device/zipFile. */
import { importZip } from './openZip';

const files = new Map();

export const readFile = async name => files.get(name) ?? null;

export const writeFile = async (name, bytes) => void files.set(name, bytes);

export function createZipFile() {
    const pieces = [];
    return {
        append: piece => pieces.push(piece),
        import: async () => importZip(new Uint8Array(Buffer.concat(pieces))),
        discard() {},
    };
}
