import fc from 'fast-check';

import { importTimetable } from '../../../lib/timetable/import.js';
import { readingAhead } from '../../../lib/timetable/zip/readAhead.js';
import { zipOf } from '../../support/feeds.js';
import { importZip } from '../../support/openZip.js';

const slowSource = bytes =>
    readingAhead({ size: bytes.length, read: async (at, length) => bytes.slice(at, at + length) });

test('reading ahead gives the bytes asked for, across blocks and in any order', async () => {
    const bytes = new Uint8Array(2.5 * 2 ** 20).map((_, i) => i % 251);
    const source = slowSource(bytes);
    const nearAnEdge = fc.tuple(fc.constantFrom(40, 2 ** 20, 2 ** 21), fc.nat(40), fc.nat(80));

    for (const [edge, before, length] of fc.sample(nearAnEdge, { seed: 12, numRuns: 30 })) {
        const at = edge - before;
        expect(await source.read(at, length)).toEqual(bytes.slice(at, at + length));
    }
});

test('hopping between small files fetches nothing ahead or twice, and a long file is fetched ahead', async () => {
    const MB = 2 ** 20;
    const fetched = [];
    const read = async (at, length) => fetched.push(at / MB) && new Uint8Array(length);
    const source = readingAhead({ size: 20 * MB, read });

    for (const at of [19 * MB, 100, 19 * MB + 500, 5000]) await source.read(at, 100);
    expect(fetched).toEqual([19, 0]);

    for (let at = 0; at < 3 * MB; at += MB / 16) await source.read(at, MB / 16);
    expect(fetched).toEqual([19, 0, 1, 2, 3, 4, 5, 6, 7, 8]);
});

test('a zip that must be awaited gives the same timetable', async () => {
    expect((await importTimetable(slowSource(zipOf()))).join()).toBe(importZip(zipOf()).join());
});
