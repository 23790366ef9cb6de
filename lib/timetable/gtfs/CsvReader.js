import { Fault } from '../../Fault.js';
import { Column } from '../columns.js';
import { CsvRow, MAX_COLUMNS } from './CsvRow.js';

const LF = 10;
const CR = 13;
const SPACE = 32;
const QUOTE = 34;
const COMMA = 44;
const MAX_ROW_BYTES = 1 << 20;
const INCOMPLETE = -1;

const endsCell = byte => byte === COMMA || byte === LF || byte === CR;

/**
 * Splits a stream of CSV bytes into rows without making a string or an array for any cell, which is what CSV libraries
 * spend their time on. `begin(row)` is called with the header, and returns the function to call with each later row.
 */
export class CsvReader {
    constructor(file, begin) {
        this.row = new CsvRow(file);
        this.pending = new Column(Uint8Array);
        this.escapedCells = [];
        this.quotedLines = 0;
        this.started = false;
        this.onRow = header => {
            header.takeAsHeader();
            this.onRow = begin(header);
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
        if (pending.length > MAX_ROW_BYTES) throw this.unclosed();
    }

    end() {
        this.push(Uint8Array.of(LF));
        if (this.pending.length > 0) throw this.unclosed();
    }

    unclosed() {
        return new Fault('unclosedRow', { file: this.row.file, line: this.row.line });
    }

    skipByteOrderMark(bytes) {
        const marked = !this.started && bytes[0] === 0xef && bytes[1] === 0xbb && bytes[2] === 0xbf;
        this.started = true;
        return marked ? 3 : 0;
    }

    /** Reads whole rows up to `limit`, which follows a line end. Returns where it stopped. */
    readRows(bytes, from, limit) {
        const { row } = this;
        const { starts, ends } = row;
        row.bytes = bytes;

        for (let at = from; at < limit;) {
            const rowStart = at;
            let count = 0;
            let filled = 0;
            let byte;

            do {
                let start = at;
                // Letters, digits and the marks within times and numbers all sort above the comma.
                while ((byte = bytes[at]) > COMMA) at++;

                if (byte === COMMA || byte === LF || byte === CR) {
                    starts[count] = start;
                    ends[count] = at;
                } else {
                    at = this.readUntidyCell(bytes, start, limit, count);
                    if (at === INCOMPLETE) return this.putOff(rowStart);
                    byte = bytes[at];
                    start = starts[count];
                }
                filled += ends[count] - start;
                if (count < MAX_COLUMNS - 1) count++;
                at++;
            } while (byte === COMMA);

            if (byte === CR && bytes[at] === LF) at++;
            if (filled > 0) this.deliver(count);
            row.line += 1 + this.quotedLines;
            this.quotedLines = 0;
        }
        return limit;
    }

    putOff(rowStart) {
        this.escapedCells.length = 0;
        this.quotedLines = 0;
        return rowStart;
    }

    deliver(count) {
        const { row, escapedCells } = this;
        for (let column = count; column < row.width; column++) row.ends[column] = row.starts[column];
        while (escapedCells.length > 0) row.undoubleQuotes(escapedCells.pop());
        row.count = count;
        this.onRow(row);
    }

    /** Reads a cell with padding, quotes or punctuation. Returns the place of the comma or line end after it. */
    readUntidyCell(bytes, from, limit, column) {
        let start = from;
        while (bytes[start] <= SPACE && !endsCell(bytes[start])) start++;

        const quoted = bytes[start] === QUOTE;
        const closing = quoted ? this.closingQuote(bytes, start, limit, column) : start;
        if (closing === INCOMPLETE) return INCOMPLETE;

        let after = closing;
        while (bytes[after] > COMMA || !endsCell(bytes[after])) after++;
        let end = after;
        while (end > start && bytes[end - 1] <= SPACE) end--;

        if (quoted && end === closing + 1) {
            start++;
            end--;
            while (start < end && bytes[start] <= SPACE) start++;
            while (end > start && bytes[end - 1] <= SPACE) end--;
        } else if (quoted && this.quotedLines > 0) {
            // A quote that was never closed has run into a later row's opening one.
            throw this.unclosed();
        }
        this.row.starts[column] = start;
        this.row.ends[column] = end;
        return after;
    }

    closingQuote(bytes, opening, limit, column) {
        for (let at = opening + 1; at < limit; at++) {
            const byte = bytes[at];
            if (byte > QUOTE) continue;

            if (byte === LF) this.quotedLines++;
            if (byte !== QUOTE) continue;
            if (bytes[++at] !== QUOTE) return at - 1;
            if (this.escapedCells.at(-1) !== column) this.escapedCells.push(column);
        }
        return INCOMPLETE;
    }
}
