import { NODE_UNPACKING } from '../../launcher/gunzip.js';
import { demoFeed } from '../../lib/demo/feeds.js';
import { Fault } from '../../lib/Fault.js';
import { importTimetable } from '../../lib/timetable/import.js';
import { bytesSource, importZip } from '../support/openZip.js';

const ZIP = demoFeed('static', 0);
const STORED = Buffer.from(importZip(ZIP));

function edited(edit) {
    const bytes = Buffer.from(ZIP);
    edit(bytes, bytes.lastIndexOf('stop_times.txt') - 46);
    return bytesSource(bytes);
}

describe.each([
    ['DecompressionStream', undefined],
    ['zlib', NODE_UNPACKING],
])('inflated by %s', (_, way) => {
    const imported = source => importTimetable(source, way);

    test('a timetable is the same bytes', async () => {
        expect(STORED.equals(await imported(bytesSource(ZIP)))).toBe(true);
    });

    test.each([
        ['a wrong CRC', (bytes, entry) => (bytes[entry + 16] ^= 1)],
        ['a cut-off file', (bytes, entry) => bytes.writeUInt32LE(bytes.readUInt32LE(entry + 20) - 99, entry + 20)],
        ['a file larger than it says', (bytes, entry) => bytes.writeUInt32LE(5, entry + 24)],
        ['a changed byte', (bytes, entry) => (bytes[bytes.readUInt32LE(entry + 42) + 999] ^= 1)],
    ])('%s is damage', (__, edit) => expect(imported(edited(edit))).rejects.toMatchObject({ code: 'zipDamaged' }));

    test('a read that fails is not taken for damage', async () => {
        const { size, read } = bytesSource(ZIP);
        const failing = async (at, length) =>
            at > 999 && at < size / 2 && length < 0xffff ? Promise.reject(new Fault('cancelled')) : read(at, length);
        await expect(imported({ size, read: failing })).rejects.toMatchObject({ code: 'cancelled' });
    });
});
