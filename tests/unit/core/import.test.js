import { Buffer } from 'buffer';

import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';

import { runToEnd } from '../../../lib/steps.js';
import { importSteps } from '../../../lib/timetable/import.js';
import { openTimetable } from '../../../lib/timetable/Timetable.js';
import { boardAt, STOP_TIMES, timetableOf, TOWN, zipOf } from '../../support/feeds.js';
import { importZip, openZip } from '../../support/openZip.js';

const SEEDED = { seed: 7, numRuns: 40 };
const FULL = {
    ...TOWN,
    stop_times: [
        `${STOP_TIMES},stop_headsign`,
        ...TOWN.stop_times.slice(1).map(row => row.replace(/.*,B,/, `${row.slice(0, 2)},,,B,`)),
    ],
    calendar_dates: ['service_id,date,exception_type', 'daily,20260611,2', 'daily,20280101,1'],
    frequencies: ['trip_id,start_time,end_time,headway_secs', 't3,8:01:00,8:10:00,600', 't3,9:00:00,10:00:00,600'],
};

const fault = (code, details = {}) =>
    expect.objectContaining({ name: 'Fault', code, details: expect.objectContaining(details) });
const filesOf = (write, folder = '') =>
    Object.fromEntries(Object.entries(FULL).map(([name, rows]) => [`${folder}${name}.txt`, strToU8(write(rows))]));
const lines = rows => rows.join('\n');
const cells = change => rows => lines(rows.map(row => row.split(',').map(change).join()));
const contentOf = timetable => ({
    names: timetable.stops.map(stop => stop.name).sort(),
    boards: [...'ABCD'].map(stop => boardAt(timetable, null, '08:00', stop)),
});
const CONTENT = {
    names: ['Ash', 'Birch', 'Cedar', 'Dock'],
    boards: ['t1 08:00, t3 08:01', 't1 08:05, t3 08:06', 't1 08:10, t3 08:11', 't1 08:15, t3 08:16'],
};

function edited(bytes, edit) {
    const copy = bytes.slice();
    edit(Buffer.from(copy.buffer));
    return copy;
}

describe('untidy files change nothing', () => {
    const reversed = rows =>
        lines(
            rows.map(row =>
                rows[0]
                    .split(',')
                    .map((_, i) => row.split(',')[i])
                    .reverse()
                    .join(),
            ),
        );

    test.each([
        ['short rows', filesOf(lines)],
        ['a BOM', filesOf(rows => `\ufeff${lines(rows)}`)],
        ['a BOM before quotes', filesOf(rows => `\ufeff${cells(cell => `"${cell}"`)(rows)}`)],
        ['CRLF', filesOf(rows => `${rows.join('\r\n')}\r\n`)],
        ['CR', filesOf(rows => rows.join('\r'))],
        ['blank lines', filesOf(rows => `\n${rows.join('\n\n  \n,,\n')}\n\n`)],
        ['padding', filesOf(cells(cell => ` ${cell}\t`))],
        ['padded quotes', filesOf(cells(cell => ` " ${cell}" `))],
        ['two-digit hours', filesOf(cells(cell => cell.replace(/^\d:/, '0$&')))],
        ['columns in another order', filesOf(reversed)],
        ['a folder', { ...filesOf(lines, 'feed/'), '__MACOSX/feed/._stop_times.txt': Uint8Array.of(0) }],
    ])('%s', (_, files) => expect(contentOf(openZip(zipSync(files)))).toEqual(CONTENT));

    test('rows in any order', () => {
        const shuffled = ([header, ...rows]) =>
            fc.shuffledSubarray(rows, { minLength: rows.length }).map(order => [header, ...order]);
        const tables = fc.record(
            Object.fromEntries(Object.entries(FULL).map(([name, rows]) => [name, shuffled(rows)])),
        );
        fc.assert(
            fc.property(tables, changes => expect(contentOf(timetableOf(changes))).toEqual(CONTENT)),
            SEEDED,
        );
    });

    test('pieces of any size', () => {
        const write = rows => `\ufeff${rows.map(row => `"a ""é""\r\nb",${row}`).join('\r\n')}`;
        const property = (pieceSize, level) => {
            const zip = zipSync(filesOf(write), { level });
            const stored = importZip(zip, { pieceSize });
            expect(stored.join()).toBe(importZip(zip).join());
            expect(contentOf(openTimetable(stored))).toEqual(CONTENT);
        };
        fc.assert(fc.property(fc.integer({ min: 1, max: 99 }), fc.constantFrom(0, 6), property), {
            ...SEEDED,
            examples: [[1, 0]],
        });
    });
});

test.each([
    ['"Cedar, ""North"""', 'Cedar, "North"'],
    ['Cedar "North"', 'Cedar "North"'],
    ['"Two\nlines"', 'Two\nlines'],
    ['Peñón 駅', 'Peñón 駅'],
])('the cell %j reads %j', (cell, name) => {
    expect(timetableOf({ stops: [TOWN.stops[0], `C,${cell},40,-73`] }).stop('C').name).toBe(name);
});

test('a zip whose directory is found through ZIP64 records opens', () => {
    const zip = Buffer.from(zipSync(filesOf(lines)));
    const end = Buffer.from(zip.subarray(-22));
    const record = Buffer.alloc(56);
    const locator = Buffer.alloc(20);
    record.write('PK\x06\x06');
    record.writeUInt32LE(end.readUInt32LE(12), 40);
    record.writeUInt32LE(end.readUInt32LE(16), 48);
    locator.write('PK\x06\x07');
    locator.writeUInt32LE(zip.length - end.length, 8);

    const zip64 = Buffer.concat([zip.subarray(0, -end.length), record, locator, end.fill(0xff, 8, 20)]);
    expect(contentOf(openZip(zip64))).toEqual(CONTENT);
});

describe('a zip is refused', () => {
    const zip = zipOf();
    const stored = zipSync(filesOf(lines), { level: 0 });
    const entry = bytes => bytes.indexOf('PK\x01\x02');

    test.each([
        ['empty', new Uint8Array(0), 'notZip'],
        ['a web page', strToU8('<!doctype html><title>Sign in</title>'), 'notZip'],
        ['cut in half', zip.slice(0, zip.length / 2), 'zipCutOff'],
        ['short of one byte', zip.slice(0, -1), 'zipCutOff'],
        ['with a changed digit', edited(stored, bytes => bytes.write('9', bytes.indexOf('8:10:00'))), 'zipDamaged'],
        [
            'with damage that makes a bad row',
            edited(stored, bytes => bytes.write('x', bytes.indexOf('8:10:00'))),
            'zipDamaged',
        ],
        ['with a broken directory', edited(zip, bytes => bytes.write('x', entry(bytes))), 'zipDamaged'],
        ['larger than it says', edited(zip, bytes => bytes.writeUInt32LE(5, entry(bytes) + 24)), 'zipDamaged'],
        ['encrypted', edited(zip, bytes => bytes.writeUInt8(1, entry(bytes) + 8)), 'zipUnsupported'],
        [
            'too large unpacked',
            edited(zip, bytes => bytes.writeUInt32LE(3.1e9, entry(bytes) + 24)),
            'tooLarge.unzipped',
        ],
        ['not GTFS', zipSync({ 'readme.md': strToU8('Hello') }), 'missingFile'],
        ['a zip in a zip', zipSync({ 'feed.zip': zip }), 'zipInZip'],
        ['two feeds', zipSync({ ...filesOf(lines, 'a/'), ...filesOf(lines, 'b/') }), 'severalFeeds'],
    ])('%s', (_, bytes, code) => expect(() => openZip(bytes)).toThrow(fault(code)));

    test('too large, before it is read', () => {
        expect(() => runToEnd(importSteps({ size: 300e6 + 1 }))).toThrow(fault('tooLarge.zip', { limit: 300 }));
    });

    test.each(Object.keys(TOWN))('without %s.txt', name => {
        expect(() => timetableOf({ [name]: null })).toThrow(fault('missingFile', { file: `${name}.txt` }));
    });

    test.each([
        ['agency', [TOWN.agency[0]], 'emptyFile', { file: 'agency.txt' }],
        ['stops', [], 'emptyFile', { file: 'stops.txt' }],
        ['trips', [TOWN.trips[0], ',,'], 'emptyFile', { file: 'trips.txt' }],
        ['stop_times', [STOP_TIMES], 'emptyFile', { file: 'stop_times.txt' }],
        ['calendar', [TOWN.calendar[0]], 'noService', {}],
        ['trips', ['trip_id,route_id'], 'missingColumn', { file: 'trips.txt', column: 'service_id' }],
        ['agency', [TOWN.agency[0], 'Buses,Mars/Olympus'], 'badValue.zone', { file: 'agency.txt', line: 2 }],
    ])('with %s as %j', (name, rows, code, details) => {
        expect(() => timetableOf({ [name]: rows })).toThrow(fault(code, details));
    });
});

describe('a stored timetable', () => {
    const stored = importZip(zipOf(FULL));

    test('opens at any offset in a buffer', () => {
        expect(contentOf(openTimetable(Uint8Array.of(0, ...stored).subarray(1)))).toEqual(CONTENT);
    });

    test.each([0, 8, stored.length - 4, stored.length - 1])('cut to %d bytes is damaged', length => {
        expect(() => openTimetable(stored.slice(0, length))).toThrow(fault('timetableDamaged'));
    });

    test('with any bit changed after its version is damaged', () => {
        const property = (index, bit) =>
            expect(() => openTimetable(edited(stored, bytes => (bytes[index] ^= 1 << bit)))).toThrow(
                fault('timetableDamaged'),
            );
        fc.assert(fc.property(fc.integer({ min: 8, max: stored.length - 1 }), fc.nat(7), property), SEEDED);
    });

    test('of another version says so', () => {
        expect(() => openTimetable(edited(stored, bytes => (bytes[4] = 99)))).toThrow(
            fault('timetableVersion', { version: 99 }),
        );
    });
});
