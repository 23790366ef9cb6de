import fc from 'fast-check';
import { strToU8 } from 'fflate';

import { CsvReader } from '../../../lib/timetable/gtfs/CsvReader.js';

const HEADER = 'id,time,stop,note';

/** Each row's line number and cells. With `varying` columns, the reader may skip what repeats. */
function readCsv(text, pieceSize, varying) {
    const rows = [];
    let endingsRead = 0;
    const csv = new CsvReader('test.txt', header => {
        const readEnding = row => {
            endingsRead++;
            return [row.text(2), row.text(3)];
        };
        const endingOf = varying ? header.onceForEachEnding({ varying, steady: [2, 3] }, readEnding) : readEnding;
        return row => rows.push([row.line, row.text(0), row.text(1), ...endingOf(row)]);
    });

    const bytes = strToU8(text);
    for (let at = 0; at < bytes.length; at += pieceSize) csv.push(bytes.subarray(at, at + pieceSize));
    csv.end();
    return { rows, endingsRead };
}

test('an ending that repeats is read once', () => {
    const trip = id => ['A,x', 'B,y', 'C,z'].map((ending, i) => `${id},${i},${ending}`);
    const { rows, endingsRead } = readCsv([HEADER, ...['t1', 't2', 't3'].flatMap(trip)].join('\n'), 999, [0, 1]);

    expect(rows.at(-2)).toEqual([9, 't3', '1', 'B', 'y']);
    expect(endingsRead).toBe(3);
});

test('an ending first met in an empty row is still read as empty', () => {
    const { rows } = readCsv([HEADER, 't1,1,A,x', ',,,', 't2,1,B,y', 't2,1,A,x', 't2,2,,'].join('\n'), 999, [0, 1]);
    expect(rows.at(-1)).toEqual([6, 't2', '2', '', '']);
});

test('skipping what repeats changes no row, however it is written', () => {
    const cell = fc.constantFrom('', 'trip-1', 'trip-11', ' trip-1', '"trip-1"', '"a,b"', '"a""b"', '"a\nb"');
    const row = fc.record({
        lead: fc.array(cell, { minLength: 1, maxLength: 2 }),
        ending: fc.constantFrom('', ',A,x', ',A,xy', ',,', ',A', ',"A""",x', ',"A\n",x', ',A,x,extra'),
        lineEnd: fc.constantFrom('\n', '\n', '\r\n', '\r'),
    });
    const property = (rows, pieceSize) => {
        const text = `${HEADER}\n${rows.map(({ lead, ending, lineEnd }) => lead.join() + ending + lineEnd).join('')}`;
        const cellsOf = (...read) => readCsv(text, ...read).rows.map(([, ...cells]) => cells);

        // In pieces of one byte, no row can be compared with the one before.
        expect(cellsOf(pieceSize, [0, 1])).toEqual(cellsOf(1));
        expect(readCsv(text, pieceSize, [0, 1]).rows).toEqual(readCsv(text, pieceSize).rows);
    };

    fc.assert(
        fc.property(fc.array(row, { minLength: 40, maxLength: 80 }), fc.integer({ min: 20, max: 999 }), property),
        {
            seed: 7,
            numRuns: 100,
        },
    );
});
