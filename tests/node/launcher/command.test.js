import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { VERSION } from '../../../launcher/packageInfo.cjs';
import { runCommand } from '../../support/command.js';

jest.setTimeout(60_000);

const folder = mkdtempSync(path.join(tmpdir(), 'bus-board-'));
afterAll(() => rmSync(folder, { recursive: true }));

function fileWith(name, content) {
    writeFileSync(path.join(folder, name), content);
    return path.join(folder, name);
}

test('--help and --version succeed', async () => {
    expect(await runCommand(['check', '--help'])).toMatchObject({
        status: 0,
        stdout: expect.stringContaining('--port'),
    });
    expect(await runCommand(['--version'])).toMatchObject({ status: 0, stdout: `${VERSION}\n` });
});

test("the command speaks the terminal's language", async () => {
    expect((await runCommand(['sevre'], { LC_ALL: 'es_AR.UTF-8' })).stderr).toContain('No existe el comando');
});

test.each([
    [['sevre'], 'There is no command "sevre"'],
    [['constructor'], 'There is no command'],
    [['--prot', '1'], "Unknown option '--prot'"],
    [['serve', 'now'], "Unexpected argument 'now'"],
    [['--port'], '--port'],
    [['--port', '-1'], '--port'],
    [['--port', '70000'], 'from 0 to 65535'],
    [['--port', '1\n\u001b[2J'], 'from 0 to 65535'],
    [['--host='], '--host needs a value'],
    [['--regions', path.join(folder, 'absent.json')], 'Cannot read the regions'],
    [['--regions', folder], 'Cannot read the regions'],
    [['--regions', fileWith('cut.json', '[\n{"id":')], 'Cannot read the regions'],
    [['--regions', fileWith('huge.json', ' '.repeat(6 * 2 ** 20))], '5 MB'],
    [['--regions', fileWith('marked.json', '\uFEFF[{}]')], 'regions[0].id is missing'],
    [['--sync-dir', path.join(folder, 'absent')], '--sync-dir must be a folder'],
])('%j gets one clear line and a failing status', async (args, message) => {
    const { status, stdout, stderr } = await runCommand(args);

    expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
    expect(stderr).toMatch(/^bus-board: \P{Cc}+\n$/u);
    expect(stderr).toContain(message);
});
