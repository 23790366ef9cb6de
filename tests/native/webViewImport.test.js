import { act, render } from '@testing-library/react-native';

import ImportHost from '../../components/importer/ImportHost';
import { demoFeed } from '../../lib/demo/feeds';
import { fileNamed, readFile, writeFile } from '../../lib/device/files';
import { createZipFile } from '../../lib/device/zipFile';
import { importZip } from '../support/openZip';

const ZIP = demoFeed('static', 0);
const STORED = Buffer.from(importZip(ZIP));
const mockPage = jest.fn();

jest.mock('../../components/importer/ImportPage', () => ({ __esModule: true, default: props => mockPage(props) }));
jest.mock('expo-file-system/legacy', () => ({
    async readAsStringAsync(uri, { encoding, position, length }) {
        const { File } = require('expo-file-system');
        return Buffer.from(await new File(uri).bytes()).toString(encoding, position, position + length);
    },
}));

/** Imports the demo town while a page behaves as `behave(props)` says. Resolves to the bytes or the fault. */
async function importWith(behave, signal = new AbortController().signal) {
    jest.useFakeTimers();
    mockPage.mockImplementation(props => void behave(props));
    const host = render(<ImportHost />);
    const zip = createZipFile('demo');
    let outcome;

    zip.append(ZIP);
    await act(
        async () =>
            void zip.import({ signal, onProgress() {} }).then(
                bytes => (outcome = Buffer.from(bytes)),
                fault => (outcome = fault),
            ),
    );
    while (!outcome) await act(() => jest.advanceTimersByTimeAsync(1000));
    zip.discard();
    expect(host.toJSON()).toBeNull();
    return outcome;
}

test("a page's timetable is taken, part by part", async () => {
    const bytes = await importWith(async ({ size, readZip, writePart, end }) => {
        await writePart(await readZip(0, 2));
        await writePart(await readZip(size - 22, 4));
        end(null);
    });
    expect(bytes.toString('latin1')).toBe('PKPK\x05\x06');
});

test.each([
    ['silent', () => {}],
    ['killed on iOS', ({ dom }) => dom.onContentProcessDidTerminate()],
    ['killed on Android', ({ dom }) => dom.onRenderProcessGone()],
    ['too old', ({ end }) => end({ code: 'unexpected', details: { cause: 'at is not a function' } })],
    [
        'missing',
        () => {
            jest.spyOn(console, 'error').mockImplementation(() => {});
            throw new Error("Unable to resolve the '@expo/dom-webview' module.");
        },
    ],
])(
    'with a web view that is %s, the app imports in slices',
    async (_, behave) => {
        expect((await importWith(behave)).equals(STORED)).toBe(true);
    },
    60_000,
);

test("the zip's fault and a cancel end the import", async () => {
    const cancel = new AbortController();

    expect(await importWith(({ end }) => end({ code: 'zipCutOff', details: {} }))).toMatchObject({ code: 'zipCutOff' });
    expect(await importWith(() => cancel.abort(), cancel.signal)).toMatchObject({ code: 'cancelled' });
});

test('a kill between deleting the old file and moving the new one in loses neither', async () => {
    await writeFile('kept', Uint8Array.of(1));
    const { prototype } = fileNamed('kept').constructor;
    const { moveSync } = prototype;
    const killed = jest.spyOn(prototype, 'moveSync').mockImplementation(function (target, options) {
        if (!options?.overwrite) return moveSync.call(this, target);
        target.delete();
        throw new Error('killed');
    });

    await expect(writeFile('kept', Uint8Array.of(2))).rejects.toThrow();
    killed.mockRestore();
    expect([...(await readFile('kept'))]).toEqual([2]);
});
