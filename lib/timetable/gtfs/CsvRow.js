import { strFromU8 } from 'fflate';

import { Fault } from '../../Fault.js';
import { parseDay } from '../../time.js';
import { viewOf } from '../columns.js';
import { GARBLED } from './problems.js';
import { RowEndings } from './RowEndings.js';

export const MAX_COLUMNS = 512;
export const MAX_CELL = 1 << 16;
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

/**
 * The current row of a `CsvReader`. Its cells are places in `bytes`, read as the type that GTFS gives them.
 * A cell that cannot be read gives NaN, and leaves the row with a `problem`.
 */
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
        this.problem = null;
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
        const problems = [];

        function readFirst(row) {
            const result = read(row);
            if (endings.latest !== 0) [results[endings.latest], problems[endings.latest]] = [result, row.problem];
            return result;
        }
        return row => {
            const result = results[endings.latest];
            if (result === undefined) return readFirst(row);
            row.problem ??= problems[endings.latest];
            return result;
        };
    }

    get isSpoiled() {
        return this.problem !== null && this.problem.kind !== GARBLED;
    }

    invalid(column, kind) {
        const start = this.starts[column];
        const shown = this.bytes.subarray(start, Math.min(this.ends[column], start + MAX_SHOWN));
        if (!this.isSpoiled) this.problem = { kind, column: this.names[column], value: strFromU8(shown) };
        return NaN;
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

    text(column) {
        return strFromU8(this.bytes.subarray(this.starts[column], this.ends[column]));
    }

    /** The cell's number in a SliceSet of texts; 0 when blank. */
    numberIn(texts, column) {
        const start = this.starts[column];
        const end = this.ends[column];
        if (end - start > MAX_CELL) this.invalid(column, 'cell');
        return start === end || end - start > MAX_CELL ? 0 : texts.add(this.bytes, start, end);
    }

    /** As `numberIn` the draft's texts, for words that riders read. */
    wordsIn({ texts, garbledTexts }, column) {
        const known = texts.size;
        const number = this.numberIn(texts, column);
        if (number === known && this.text(column).includes('\ufffd')) garbledTexts.add(number);
        if (garbledTexts.has(number) && this.problem === null) this.invalid(column, GARBLED);
        return number;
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
        return Number.isFinite(value) ? value : this.invalid(column, 'number');
    }

    /** A whole number from 0 to `max`, or `ifBlank`. Without `ifBlank`, a blank is a problem. */
    whole(column, max, ifBlank) {
        if (ifBlank !== undefined && this.starts[column] === this.ends[column]) return ifBlank;

        const value = this.decimal(column);
        return value >= 0 && value <= max && value % 1 === 0 ? value : this.invalid(column, 'number');
    }

    /** Degrees within ±`max`, or NaN when blank. */
    degrees(column, max) {
        const value = this.decimal(column);
        return Math.abs(value) > max ? this.invalid(column, 'position') : value;
    }

    /** The seconds in `H:MM:SS` or `H:MM`, or BLANK. */
    time(column) {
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
                return this.invalid(column, 'time');
            }
        }
        if (colons < 1 || colons > 2 || part >= 60 || bytes[end - 1] === COLON) return this.invalid(column, 'time');
        return colons === 2 ? seconds + part : (seconds + part) * 60;
    }

    day(column) {
        return parseDay(this.text(column)) ?? this.invalid(column, 'date');
    }
}
