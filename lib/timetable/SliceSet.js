import { strFromU8 } from 'fflate';

import { Column, groupOf, hashOf } from './columns.js';

/** The slot at which probing starts. The top bits of the product depend on every bit of the hash. */
const homeSlot = (hash, slots) => Math.imul(hash, 0x9e3779b1) >>> (Math.clz32(slots.length) + 1);

/** The slot that holds these values, or the empty one where they belong. A slot holds a slice's number plus one. */
function probe(slots, starts, members, hash, values, from, to) {
    const length = to - from;

    for (let slot = homeSlot(hash, slots); ; slot = (slot + 1) & (slots.length - 1)) {
        const held = slots[slot];
        if (held === 0) return slot;

        const start = starts[held - 1];
        if (starts[held] - start !== length) continue;
        // Ids tend to differ at the end.
        let i = length - 1;
        while (i >= 0 && members[start + i] === values[from + i]) i--;
        if (i < 0) return slot;
    }
}

/**
 * Numbers each distinct run of values, and keeps one copy of it. Ids, names, stop patterns, running times and shapes
 * all repeat, so this is what makes a timetable small. Slice 0 is the empty one.
 */
export class SliceSet {
    /**
     * A `Type` of Uint16Array widens when it must. `room`, a power of two, is how many slices fit before the first
     * `grow`, which cannot be paused.
     */
    constructor(Type, room = 128) {
        this.members = new Column(Type);
        this.starts = new Column();
        this.hashes = new Column();
        this.slots = new Int32Array(room * 2);
        this.starts.push(0);
        this.add(new Type(0));
    }

    get size() {
        return this.hashes.length;
    }

    add(values, from = 0, to = values.length) {
        const hash = hashOf(values, from, to);
        const slot = probe(this.slots, this.starts.values, this.members.values, hash, values, from, to);
        if (this.slots[slot] !== 0) return this.slots[slot] - 1;

        const slice = values.subarray(from, to);
        this.members.widenFor(slice);
        this.members.append(slice);
        this.starts.push(this.members.length);
        this.hashes.push(hash);
        this.slots[slot] = this.size;
        if (this.size * 2 > this.slots.length) this.grow();
        return this.size - 1;
    }

    /** Whether slice `number` holds these values: cheaper than `add` where rows repeat an id. */
    holds(number, values, from, to) {
        const members = this.members.values;
        let at = this.starts.values[number + 1];
        if (at - this.starts.values[number] !== to - from) return false;

        let i = to;
        while (i > from) if (members[--at] !== values[--i]) return false;
        return true;
    }

    get(number) {
        return this.members.values.subarray(this.starts.values[number], this.starts.values[number + 1]);
    }

    grow() {
        const slots = new Int32Array(this.slots.length * 2);
        const { values: hashes, length } = this.hashes;
        const mask = slots.length - 1;

        for (let number = 0; number < length; number++) {
            let slot = homeSlot(hashes[number], slots);
            while (slots[slot] !== 0) slot = (slot + 1) & mask;
            slots[slot] = number + 1;
        }
        this.slots = slots;
    }

    /** The stored form, read with `groupOf` and `textOf`. */
    toGroups() {
        return { starts: this.starts.toArray(), members: this.members.toArray() };
    }

    /** The stored form that `findSlice` can search too. */
    toIndex() {
        return { ...this.toGroups(), slots: this.slots };
    }
}

export const textOf = (groups, number) => strFromU8(groupOf(groups, number));

/** The number of `values[from..to]` in a stored index, or 0. */
export function findSlice({ slots, starts, members }, values, from = 0, to = values.length) {
    const slot = probe(slots, starts, members, hashOf(values, from, to), values, from, to);
    return Math.max(0, slots[slot] - 1);
}

// In a browser, a new array for each text costs more than the look-up.
const encoder = new TextEncoder();
let encoded = new Uint8Array(256);

export function findText(index, text) {
    const room = String(text).length * 3;
    if (room > encoded.length) encoded = new Uint8Array(room);
    return findSlice(index, encoded, 0, encoder.encodeInto(text, encoded).written);
}
