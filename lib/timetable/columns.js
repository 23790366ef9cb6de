/** Growable typed arrays, so that no table is ever held as one object per row. */
import { inBlocks } from '../steps.js';

const { imul } = Math;

export function hashOf(values, from, to, seed = 0x811c9dc5 | 0) {
    let hash = seed;
    for (let i = from; i < to; i++) hash = imul(hash ^ values[i], 0x01000193);
    return hash;
}

export class Column {
    constructor(Type = Int32Array) {
        this.values = new Type(256);
        this.length = 0;
    }

    reserve(length) {
        if (length <= this.values.length) return;
        const grown = new this.values.constructor(Math.max(length, this.values.length * 2));
        grown.set(this.values);
        this.values = grown;
    }

    /** Moves to 32 bits if this column has 16, and `values` need more. */
    widenFor(values) {
        if (!(this.values instanceof Uint16Array)) return;

        let bits = 0;
        for (let i = 0; i < values.length; i++) bits |= values[i];
        if (bits >>> 16 !== 0) this.values = new Int32Array(this.values);
    }

    push(value) {
        if (this.length === this.values.length) this.reserve(this.length + 1);
        this.values[this.length++] = value;
    }

    append(values) {
        this.reserve(this.length + values.length);
        this.values.set(values, this.length);
        this.length += values.length;
    }

    /** Places between the old end and `index` hold 0. */
    set(index, value) {
        this.reserve(index + 1);
        this.values[index] = value;
        this.length = Math.max(this.length, index + 1);
    }

    /** The values, padded with 0 up to `length`. */
    toArray(length = this.length) {
        this.reserve(length);
        return this.values.subarray(0, length);
    }
}

/** Sorts the indexes 0..n by `keys[index]`. Group k is `members[starts[k]]` up to `members[starts[k + 1]]`. */
export function* groupBy(keys, groupCount) {
    const starts = new Int32Array(groupCount + 1);
    const members = new Int32Array(keys.length);

    yield* inBlocks(keys.length, (from, to) => {
        for (let i = from; i < to; i++) starts[keys[i] + 1]++;
    });
    yield* inBlocks(groupCount, (from, to) => {
        for (let key = from; key < to; key++) starts[key + 1] += starts[key];
    });
    const next = starts.slice();
    yield* inBlocks(keys.length, (from, to) => {
        for (let i = from; i < to; i++) members[next[keys[i]]++] = i;
    });
    return { starts, members };
}

/** As `groupBy`, but each group holds `values[index]`. */
export function* groupValuesBy(keys, values, groupCount) {
    const { starts, members } = yield* groupBy(keys, groupCount);
    yield* inBlocks(members.length, (from, to) => {
        for (let i = from; i < to; i++) members[i] = values[members[i]];
    });
    return { starts, members };
}

export const groupOf = ({ starts, members }, key) => members.subarray(starts[key], starts[key + 1]);

export const groupSize = ({ starts }, key) => starts[key + 1] - starts[key];

export const viewOf = bytes => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
