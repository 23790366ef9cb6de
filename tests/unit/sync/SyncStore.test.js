import fc from 'fast-check';

import { EMPTY_LIST } from '../../../lib/sync/stopList.js';
import { decodeSyncFile, encodeSyncFile, MAX_FILE_BYTES } from '../../../lib/sync/syncFile.js';
import { SyncStore } from '../../../lib/sync/SyncStore.js';
import { idsOf, listOf } from '../../support/stopLists.js';

const GOOD = encodeSyncFile(listOf('a'));

function storeOver(files) {
    const writes = [];
    async function writeFile(name, text) {
        writes.push([name, text]);
        files[name] = text;
    }
    const readFiles = async () => Object.entries(files).map(([name, text]) => ({ name, text }));
    return { store: new SyncStore({ readFiles, writeFile }, 'me'), writes };
}

test('a file gives back the list it was made from', () => {
    expect(decodeSyncFile(GOOD)).toEqual({ list: listOf('a') });
});

test('a file cut off anywhere is damaged', () => {
    fc.assert(
        fc.property(fc.nat(GOOD.length - 2), length => decodeSyncFile(GOOD.slice(0, length)).problem === 'damaged'),
        { seed: 1 },
    );
});

test.each([
    ['damaged', 'null'],
    ['damaged', '[]'],
    ['damaged', '{"stops":[]}'],
    ['damaged', GOOD.replace('"version": 1', '"version": 0')],
    ['damaged', GOOD.replace(/"lat": [^,]+/, '"lat": 91')],
    ['damaged', GOOD.replace(/"updatedAt": "[^"]+"/, '"updatedAt": "yesterday"')],
    ['damaged', GOOD.replace(/"updatedAt": "[^"]+"/, '"updatedAt": "9999-12-31T23:59:59.999Z"')],
    ['newer', '{"format":"bus-board-stops","version":2,"places":{}}'],
    ['tooLarge', GOOD + ' '.repeat(MAX_FILE_BYTES)],
])('a %s file is skipped and reported, and the others still count (%#)', async (problem, text) => {
    const { store } = storeOver({ 'bus-board-bad.json': text, 'bus-board-good.json': GOOD });
    const { list, skipped } = await store.read();

    expect(idsOf(list)).toEqual(['a']);
    expect(skipped).toEqual([{ name: 'bus-board-bad.json', problem }]);
});

test('a device writes only its own file, and only when it has something new', async () => {
    const { store, writes } = storeOver({});
    for (const list of [EMPTY_LIST, listOf('a'), listOf('a')]) {
        await store.read();
        await store.write(list);
    }

    expect(writes).toEqual([['bus-board-me.json', GOOD]]);
});

test('a device repairs its own damaged file', async () => {
    const files = { 'bus-board-me.json': '{"form' };
    const { store } = storeOver(files);

    expect((await store.read()).skipped).toEqual([]);
    await store.write(listOf('a'));
    expect(files['bus-board-me.json']).toBe(GOOD);
});
