import { Fault } from '../../Fault.js';
import { Column, viewOf } from '../columns.js';
import { CsvRow, MAX_CELL, MAX_COLUMNS } from './CsvRow.js';
import { sameBytes } from './sameBytes.js';

const LF = 10;
const CR = 13;
const SPACE = 32;
const QUOTE = 34;
const COMMA = 44;
const MAX_ROW_BYTES = 1 << 20;
const INCOMPLETE = -1;
const UNCLOSED = -2;
const NONE = -1;

const endsCell = byte => byte === COMMA || byte === LF || byte === CR;

/**
 * Splits a stream of CSV bytes into rows without making a string or an array for any cell, which is what CSV libraries
 * spend their time on. `begin(row)` is called with the header, and returns the function to call with each later row.
 * `onProblem(row)` follows for a row that could not be read in full.
 */
export class CsvReader {
    constructor(file, begin, onProblem) {
        this.onProblem = onProblem;
        this.ending = false;
        this.row = new CsvRow(file);
        this.pending = new Column(Uint8Array);
        this.escapedCells = [];
        this.quotedLines = 0;
        this.started = false;
        // The last first cell that was split, with its comma. The rows of a trip or a shape all begin alike.
        this.leadStart = 0;
        this.leadLength = 0;
        this.hasRows = false;
        this.onRow = header => {
            header.takeAsHeader();
            const readRow = begin(header);
            this.onRow = first => {
                this.hasRows = true;
                this.onRow = readRow;
                readRow(first);
            };
        };
    }

    push(piece) {
        const { pending } = this;
        pending.append(piece);
        const bytes = pending.toArray();
        const lastLf = bytes.lastIndexOf(LF);
        const limit = (lastLf >= 0 ? lastLf : bytes.lastIndexOf(CR, -2)) + 1;

        const read = limit > 0 ? this.readRows(bytes, this.skipByteOrderMark(bytes), limit) : 0;
        bytes.copyWithin(0, read);
        pending.length -= read;
        if (pending.length > MAX_ROW_BYTES) throw new Fault('longRow', { file: this.row.file, line: this.row.line });
    }

    end() {
        this.ending = true;
        this.push(Uint8Array.of(LF));
    }

    skipByteOrderMark(bytes) {
        const marked = !this.started && bytes[0] === 0xef && bytes[1] === 0xbb && bytes[2] === 0xbf;
        this.started = true;
        return marked ? 3 : 0;
    }

    /** Reads whole rows up to `limit`, which follows a line end. Returns where it stopped. */
    readRows(bytes, from, limit) {
        const { row, escapedCells } = this;
        const view = viewOf(bytes);
        row.bytes = bytes;
        row.view = view;
        this.leadLength = 0;

        for (let at = from; at < limit;) {
            const { leadStart, leadLength } = this;
            row.sameLead =
                leadLength > 0 && at + leadLength < limit && sameBytes(view, at, view, leadStart, leadLength);

            const next = row.sameLead ? this.splitRow(at + leadLength, limit, 1) : this.splitRow(at, limit, 0);
            if (next === INCOMPLETE) return this.putOff(at);

            while (escapedCells.length > 0) row.undoubleQuotes(escapedCells.pop());
            if (row.filled) this.onRow(row);
            if (row.problem !== null) this.onProblem(row);
            row.problem = null;
            row.line += 1 + this.quotedLines;
            this.quotedLines = 0;
            at = next;
        }
        return limit;
    }

    /** Finds a row's cells from `firstColumn` on. Returns the place of the next row. */
    splitRow(from, limit, firstColumn) {
        const { row } = this;
        const { bytes, starts, ends, endings } = row;
        const endingColumn = endings === null ? NONE : endings.column;
        let endingStart = NONE;
        let column = firstColumn;
        let at = from;
        let byte;
        row.filled = firstColumn > 0;

        do {
            if (column === endingColumn) {
                const skipped = endings.skip(row.view, at, limit);
                if (skipped > 0) return at + skipped;
                endingStart = at;
            }

            const start = at;
            // Letters, digits and the marks within times and numbers all sort above the comma.
            while ((byte = bytes[at]) > COMMA) at++;
            if (byte === COMMA || byte === LF || byte === CR) {
                starts[column] = start;
                ends[column] = at;
            } else {
                at = this.readUntidyCell(bytes, start, limit, column);
                if (at === INCOMPLETE) return INCOMPLETE;
                byte = bytes[at];
            }
            at++;

            if (!row.filled) row.filled = ends[column] > starts[column];
            if (column === 0) {
                this.leadStart = start;
                this.leadLength = row.filled && byte === COMMA && this.isPlain() ? at - start : 0;
            }
            if (column < MAX_COLUMNS - 1) column++;
        } while (byte === COMMA);

        if (byte === CR && bytes[at] === LF) at++;
        // An ending in a lone CR could later be mistaken for the first half of one in CRLF.
        const repeatable = endingStart !== NONE && row.filled && bytes[at - 1] === LF && this.isPlain();
        endings?.learn(bytes, repeatable ? endingStart : at, at);
        row.endAt(column);
        return at;
    }

    /** Whether the row so far has no line break or odd quote inside a cell, which skipping it would miss. */
    isPlain() {
        return this.quotedLines === 0 && this.escapedCells.length === 0 && this.row.problem === null;
    }

    putOff(rowStart) {
        this.row.problem = null;
        this.escapedCells.length = 0;
        this.quotedLines = 0;
        return rowStart;
    }

    /** Reads a cell with padding, quotes or punctuation. Returns the place of the comma or line end after it. */
    readUntidyCell(bytes, from, limit, column, mayBeQuoted = true) {
        let start = from;
        while (bytes[start] <= SPACE && !endsCell(bytes[start])) start++;

        const linesBefore = this.quotedLines;
        const quoted = mayBeQuoted && bytes[start] === QUOTE;
        const closing = quoted ? this.closingQuote(bytes, start, limit, column) : start;
        if (closing === INCOMPLETE) return INCOMPLETE;

        let after = closing === UNCLOSED ? start : closing;
        while (bytes[after] > COMMA || !endsCell(bytes[after])) after++;
        let end = after;
        while (end > start && bytes[end - 1] <= SPACE) end--;

        if (quoted && end === closing + 1) {
            start++;
            end--;
            while (start < end && bytes[start] <= SPACE) start++;
            while (end > start && bytes[end - 1] <= SPACE) end--;
        } else if (closing === UNCLOSED || this.quotedLines > linesBefore) {
            // A quote that was never closed, or that has run into a later row's opening one, spoils only its own row.
            this.quotedLines = linesBefore;
            if (this.escapedCells.at(-1) === column) this.escapedCells.pop();
            this.row.problem = { kind: 'quote' };
            return this.readUntidyCell(bytes, from, limit, column, false);
        }
        this.row.starts[column] = start;
        this.row.ends[column] = end;
        return after;
    }

    closingQuote(bytes, opening, limit, column) {
        const last = Math.min(limit, opening + MAX_CELL);
        for (let at = opening + 1; at < last; at++) {
            const byte = bytes[at];
            if (byte > QUOTE) continue;

            if (byte === LF) this.quotedLines++;
            if (byte !== QUOTE) continue;
            if (bytes[++at] !== QUOTE) return at - 1;
            if (this.escapedCells.at(-1) !== column) this.escapedCells.push(column);
        }
        return last === limit && !this.ending ? INCOMPLETE : UNCLOSED;
    }
}
