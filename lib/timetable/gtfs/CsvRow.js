import { strFromU8 } from 'fflate';

import { Fault } from '../../Fault.js';
import { parseDay } from '../../time.js';
import { viewOf } from '../columns.js';
import { RowEndings } from './RowEndings.js';
import { sameBytes } from './sameBytes.js';

export const MAX_COLUMNS = 512;
export const BLANK = -1;
export const MAX_WHOLE = 0x7fffffff;

// Past every real column, so it always reads as blank.
const ABSENT = MAX_COLUMNS;
const QUOTE = 34;
const MINUS = 45;
const POINT = 46;
const ZERO = 48;
const COLON = 58;
const MAX_HOURS = 24 * 14;
const MAX_SHOWN = 40;

/** The seconds in eight bytes that read `HH:MM:SS`, taken four at a time, or BLANK for any others. */
function usualTime(view, at) {
    const high = view.getInt32(at) ^ 0x30303a30;
    const low = view.getInt32(at + 4) ^ 0x303a3030;
    // Each byte now holds its digit, or 0 for a colon. Adding its room below 128 sets the top bit of one that is too large.
    if ((high | low | (high + 0x76767f7a) | (low + 0x767f7a76)) & 0x80808080) return BLANK;

    const hours = (high >> 24) * 10 + ((high >> 16) & 15);
    const minutes = (high & 15) * 10 + (low >> 24);
    return hours * 3600 + minutes * 60 + ((low >> 8) & 15) * 10 + (low & 15);
}

/** The current row of a `CsvReader`. Its cells are places in `bytes`, read as the type that GTFS gives them. */
export class CsvRow {
    constructor(file) {
        this.file = file;
        this.line = 1;
        this.bytes = new Uint8Array(0);
        this.view = viewOf(this.bytes);
        this.starts = new Int32Array(MAX_COLUMNS + 1);
        this.ends = new Int32Array(MAX_COLUMNS + 1);
        this.count = 0;
        this.width = 0;
        this.names = [];
        this.filled = false;
        this.sameLead = false;
        this.endings = null;
    }

    /** A row that is shorter than the header reads as blank in the rest. */
    endAt(count) {
        this.count = count;
        for (let column = count; column < this.width; column++) this.ends[column] = this.starts[column];
    }

    takeAsHeader() {
        this.width = this.count;
        this.names = Array.from({ length: this.count }, (_, column) => this.text(column).toLowerCase());
    }

    optional(name) {
        return this.names.includes(name) ? this.names.indexOf(name) : ABSENT;
    }

    required(name) {
        if (!this.names.includes(name)) throw new Fault('missingColumn', { file: this.file, column: name });
        return this.names.indexOf(name);
    }

    /**
     * Lets the reader skip the cells after the `varying` columns in a row that ends like an earlier one, unless one of
     * the `steady` columns comes before that. Returns a function that gives a row's `read(row)`, which may look only at
     * the steady columns, and is called once for each ending.
     */
    onceForEachEnding({ varying, steady }, read) {
        const first = Math.max(...varying.filter(column => column !== ABSENT)) + 1;
        if (steady.some(column => column < first)) return read;

        const endings = (this.endings = new RowEndings(first));
        const results = [];
        return row => (endings.latest === 0 ? read(row) : (results[endings.latest] ??= read(row)));
    }

    invalid(column, kind) {
        const { file, line, names } = this;
        const value = this.text(column).slice(0, MAX_SHOWN);
        return new Fault(`badValue.${kind}`, { file, line, column: names[column], value });
    }

    undoubleQuotes(column) {
        const { bytes, starts, ends } = this;
        let to = starts[column];
        for (let at = to; at < ends[column]; at++) {
            bytes[to++] = bytes[at];
            if (bytes[at] === QUOTE && bytes[at + 1] === QUOTE) at++;
        }
        ends[column] = to;
    }

    isBlank(column) {
        return this.starts[column] === this.ends[column];
    }

    areSame(column, other) {
        const { starts, ends, view } = this;
        const start = starts[column];
        const length = ends[column] - start;
        return ends[other] - starts[other] === length && sameBytes(view, start, view, starts[other], length);
    }

    text(column) {
        return strFromU8(this.bytes.subarray(this.starts[column], this.ends[column]));
    }

    /** The cell's number in a SliceSet of texts; 0 when blank. */
    numberIn(texts, column) {
        const start = this.starts[column];
        const end = this.ends[column];
        return start === end ? 0 : texts.add(this.bytes, start, end);
    }

    /** As `numberIn`, for an id that is likely the same as the row before's, whose number was `last`. */
    repeatedIn(texts, column, last) {
        return (column === 0 && this.sameLead) || texts.holds(last, this.bytes, this.starts[column], this.ends[column])
            ? last
            : this.numberIn(texts, column);
    }

    /** NaN when blank. */
    decimal(column) {
        const { bytes } = this;
        const end = this.ends[column];
        const negative = bytes[this.starts[column]] === MINUS;
        const start = this.starts[column] + (negative ? 1 : 0);
        let digits = 0;
        let scale = 0;

        if (this.starts[column] === end) return NaN;
        for (let at = start; at < end; at++) {
            const digit = bytes[at] - ZERO;
            if (digit >= 0 && digit <= 9) {
                digits = digits * 10 + digit;
                scale *= 10;
            } else if (bytes[at] === POINT && scale === 0) {
                scale = 1;
            } else {
                return this.scientific(column);
            }
        }
        return (negative ? -digits : digits) / (scale || 1);
    }

    scientific(column) {
        const value = Number(this.text(column));
        if (!Number.isFinite(value)) throw this.invalid(column, 'number');
        return value;
    }

    /** A whole number from 0 to `max`, or `ifBlank`. Without `ifBlank`, a blank is an error. */
    whole(column, max, ifBlank) {
        if (ifBlank !== undefined && this.starts[column] === this.ends[column]) return ifBlank;

        const value = this.decimal(column);
        if (!(value >= 0 && value <= max && value % 1 === 0)) throw this.invalid(column, 'number');
        return value;
    }

    /** Degrees within ±`max`, or NaN when blank. */
    degrees(column, max) {
        const value = this.decimal(column);
        if (Math.abs(value) > max) throw this.invalid(column, 'position');
        return value;
    }

    /** The seconds in `H:MM:SS` or `H:MM`, or BLANK. */
    time(column) {
        const start = this.starts[column];
        const seconds = this.ends[column] - start === 8 ? usualTime(this.view, start) : BLANK;
        return seconds === BLANK ? this.anyTime(column) : seconds;
    }

    anyTime(column) {
        const { bytes } = this;
        const start = this.starts[column];
        const end = this.ends[column];
        let seconds = 0;
        let part = 0;
        let colons = 0;

        if (start === end) return BLANK;
        for (let at = start; at < end; at++) {
            const byte = bytes[at];
            if (byte >= ZERO && byte < COLON) {
                part = part * 10 + byte - ZERO;
            } else if (byte === COLON && at > start && part < (colons === 0 ? MAX_HOURS : 60)) {
                seconds = (seconds + part) * 60;
                part = 0;
                colons++;
            } else {
                throw this.invalid(column, 'time');
            }
        }
        if (colons < 1 || colons > 2 || part >= 60 || bytes[end - 1] === COLON) throw this.invalid(column, 'time');
        return colons === 2 ? seconds + part : (seconds + part) * 60;
    }

    day(column) {
        const day = parseDay(this.text(column));
        if (day === null) throw this.invalid(column, 'date');
        return day;
    }
}
