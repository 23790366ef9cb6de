import { Column, viewOf } from '../columns.js';
import { SliceSet } from '../SliceSet.js';
import { sameBytes } from './sameBytes.js';

// In a file whose endings never repeat, remembering more would only cost memory.
const MOST_ENDINGS = 1 << 18;
const LONGEST_ENDING = 256;

/**
 * Numbers the ways in which a file's rows end, from `column` through the line end, and remembers which followed which.
 * Trips repeat each other's stops in order, so most rows of stop_times.txt end as expected and need no splitting.
 */
export class RowEndings {
    constructor(column) {
        this.column = column;
        this.endings = new SliceSet(Uint8Array, MOST_ENDINGS);
        this.view = viewOf(this.endings.members.values);
        this.followers = new Column();
        /** The number of the latest row's ending, or 0 for one that is not remembered. */
        this.latest = 0;
    }

    /** The length of the expected ending if it lies at `from`, else 0. */
    skip(view, from, limit) {
        const expected = this.followers.values[this.latest];
        const starts = this.endings.starts.values;
        const start = starts[expected];
        const length = starts[expected + 1] - start;
        if (length === 0 || from + length > limit || !sameBytes(view, from, this.view, start, length)) return 0;

        this.latest = expected;
        return length;
    }

    learn(bytes, from, to) {
        const { endings, followers } = this;
        const fits = to - from <= LONGEST_ENDING && endings.size < MOST_ENDINGS;
        const ending = fits ? endings.add(bytes, from, to) : 0;

        followers.reserve(endings.size);
        followers.values[this.latest] = ending;
        this.latest = ending;
        if (this.view.byteLength !== endings.members.values.length) this.view = viewOf(endings.members.values);
    }
}
