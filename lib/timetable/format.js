import { strFromU8, strToU8 } from 'fflate';

import { Fault } from '../Fault.js';
import { inBlocks } from '../steps.js';
import { hashOf } from './columns.js';

/**
 * The stored timetable: four 32-bit words (magic, version, checksum of all that follows, header size), a JSON header,
 * then typed arrays, each on a 4-byte boundary. The header is the timetable with `{ $array: [type, offset, length] }`
 * in each array's place, so opening one copies nothing.
 */

const FORMAT_VERSION = 3;

const MAGIC = 0x54544242; // "BBTT"
const CHECKED_FROM_WORD = 3;
const PREFIX_SIZE = 16;
const TYPES = { u8: Uint8Array, u16: Uint16Array, i32: Int32Array };

const aligned = size => Math.ceil(size / 4) * 4;

function* narrowestType(array) {
    if (array instanceof Uint8Array) return 'u8';

    let bits = 0;
    yield* inBlocks(array.length, (from, to) => {
        for (let i = from; i < to; i++) bits |= array[i];
    });
    return bits >>> 8 === 0 ? 'u8' : bits >>> 16 === 0 ? 'u16' : 'i32';
}

/** Turns JSON data that holds typed arrays of whole numbers into bytes. */
export function* pack(data) {
    const spans = new Map();
    JSON.stringify(data, (_, value) => (ArrayBuffer.isView(value) ? spans.set(value, null).size : value));

    let size = 0;
    for (const array of spans.keys()) {
        const type = yield* narrowestType(array);
        spans.set(array, [type, size, array.length]);
        size += aligned(array.length * TYPES[type].BYTES_PER_ELEMENT);
    }

    const header = strToU8(
        JSON.stringify(data, (_, value) => (spans.has(value) ? { $array: spans.get(value) } : value)),
    );
    const base = PREFIX_SIZE + aligned(header.length);
    const bytes = new Uint8Array(base + size);
    bytes.set(header, PREFIX_SIZE);
    for (const [array, [type, offset, length]] of spans) {
        const target = new TYPES[type](bytes.buffer, base + offset, length);
        yield* inBlocks(length, (from, to) => target.set(array.subarray(from, to), from));
    }

    const words = new Int32Array(bytes.buffer);
    const checked = words.subarray(CHECKED_FROM_WORD);
    let checksum;
    words.set([MAGIC, FORMAT_VERSION, 0, header.length]);
    yield* inBlocks(checked.length, (from, to) => (checksum = hashOf(checked, from, to, checksum)));
    words[2] = checksum;
    return bytes;
}

export function unpack(stored) {
    if (stored.length < PREFIX_SIZE || stored.length % 4 !== 0) throw new Fault('timetableDamaged');

    const { buffer, byteOffset, length } = stored.byteOffset % 4 === 0 ? stored : new Uint8Array(stored);
    const words = new Int32Array(buffer, byteOffset, length / 4);
    const [magic, version, checksum, headerSize] = words;
    if (magic === MAGIC && version !== FORMAT_VERSION) throw new Fault('timetableVersion', { version });
    if (magic !== MAGIC || checksum !== hashOf(words, CHECKED_FROM_WORD, words.length)) {
        throw new Fault('timetableDamaged');
    }

    const base = byteOffset + PREFIX_SIZE + aligned(headerSize);
    const arrayAt = ([type, offset, count]) => new TYPES[type](buffer, base + offset, count);
    const header = strFromU8(new Uint8Array(buffer, byteOffset + PREFIX_SIZE, headerSize));
    return { checksum, data: JSON.parse(header, (_, value) => (value?.$array ? arrayAt(value.$array) : value)) };
}
