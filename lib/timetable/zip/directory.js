import { strFromU8 } from 'fflate';

import { Fault } from '../../Fault.js';
import { awaited } from '../../steps.js';
import { viewOf } from '../columns.js';

// fflate's own Unzip neither reads the central directory nor checks CRCs, so it would miss a cut-off or damaged file.

const LOCAL_HEADER = 0x04034b50;
const DIRECTORY_ENTRY = 0x02014b50;
const DIRECTORY_END = 0x06054b50;
const ZIP64_LOCATOR = 0x07064b50;
const ZIP64_MARK = 0xffffffff;
const END_SIZE = 22;
const MAX_COMMENT = 0xffff;

function* viewAt(source, offset, length) {
    if (offset < 0 || offset + length > source.size) throw new Fault('zipDamaged');
    return viewOf(yield* awaited(source.read(offset, length)));
}

const u16 = (view, at) => view.getUint16(at, true);
const u32 = (view, at) => view.getUint32(at, true);
const u64 = (view, at) => u32(view, at) + u32(view, at + 4) * 2 ** 32;

function* readDirectory(source) {
    const tailSize = Math.min(source.size, END_SIZE + MAX_COMMENT);
    const tail = yield* viewAt(source, source.size - tailSize, tailSize);
    let end = tailSize - END_SIZE;
    while (end >= 0 && u32(tail, end) !== DIRECTORY_END) end--;

    if (end < 0) {
        const beginsAsZip = source.size >= 4 && u32(yield* viewAt(source, 0, 4), 0) === LOCAL_HEADER;
        throw new Fault(beginsAsZip ? 'zipCutOff' : 'notZip');
    }
    if (end >= 20 && u32(tail, end - 20) === ZIP64_LOCATOR) {
        const record = yield* viewAt(source, u64(tail, end - 12), 56);
        return yield* viewAt(source, u64(record, 48), u64(record, 40));
    }
    return yield* viewAt(source, u32(tail, end + 16), u32(tail, end + 12));
}

function applyZip64Sizes(entry, view, from, to) {
    let at = from;
    while (at < to && u16(view, at) !== 1) at += 4 + u16(view, at + 2);
    if (at >= to) return;

    ['size', 'packedSize', 'offset']
        .filter(field => entry[field] === ZIP64_MARK)
        .forEach((field, i) => (entry[field] = u64(view, at + 4 + 8 * i)));
}

/** The files in a zip. */
export function* listZip(source) {
    const view = yield* readDirectory(source);
    const entries = [];

    try {
        for (let at = 0; at < view.byteLength;) {
            if (u32(view, at) !== DIRECTORY_ENTRY) throw new Fault('zipDamaged');
            const nameSize = u16(view, at + 28);
            const extraStart = at + 46 + nameSize;
            const extraEnd = extraStart + u16(view, at + 30);
            const entry = {
                path: strFromU8(new Uint8Array(view.buffer, view.byteOffset + at + 46, nameSize)),
                encrypted: Boolean(u16(view, at + 8) & 1),
                method: u16(view, at + 10),
                crc: view.getInt32(at + 16, true),
                packedSize: u32(view, at + 20),
                size: u32(view, at + 24),
                offset: u32(view, at + 42),
            };
            applyZip64Sizes(entry, view, extraStart, extraEnd);
            entries.push(entry);
            at = extraEnd + u16(view, at + 32);
        }
    } catch {
        throw new Fault('zipDamaged');
    }
    return entries;
}

/** Where an entry's packed bytes lie in the zip. */
export function* packedRange(source, entry) {
    const header = yield* viewAt(source, entry.offset, 30);
    const start = entry.offset + 30 + u16(header, 26) + u16(header, 28);
    const end = start + entry.packedSize;
    if (u32(header, 0) !== LOCAL_HEADER || end > source.size) throw new Fault('zipDamaged');
    return { start, end };
}
