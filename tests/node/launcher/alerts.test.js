import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runCommand } from '../../support/command.js';
import { alert, feedOf, zipOf } from '../../support/feeds.js';

const folder = fs.mkdtempSync(path.join(tmpdir(), 'bus-board-test-'));
afterAll(() => fs.rmSync(folder, { recursive: true }));

function fileWith(name, bytes) {
    fs.writeFileSync(path.join(folder, name), bytes);
    return path.join(folder, name);
}

const ARRIVALS = ['arrivals', '--gtfs', fileWith('gtfs.zip', zipOf()), '--stop', 'C', '--at', '2026-06-10T08:00'];
const ALERTS = fileWith(
    'alerts.pb',
    feedOf([alert('Works\u001b[2J', { stopId: 'C' }), alert('Elsewhere', { stopId: 'D' })]),
);

test('--alerts prints what applies, as text, and leaves the JSON as it is', async () => {
    const { stdout } = await runCommand([...ARRIVALS, '--alerts', ALERTS]);
    expect(stdout).toMatch(/^Cedar.*\n {2}Alert: Works \[2J\n {2}7 → Elm\n/);

    const [plain, alerted] = await Promise.all(
        [[], ['--alerts', ALERTS]].map(more => runCommand([...ARRIVALS, '--json', ...more])),
    );
    expect(alerted).toEqual({ ...plain, stderr: 'bus-board: Alert: Works [2J\n' });
});

test.each([
    ['broken', fileWith('page.pb', '<html>'), /page\.pb: The live feed is a web page/],
    ['missing', path.join(folder, 'absent.pb'), /There is no file/],
])('a %s alerts file is named, and changes nothing else', async (_, file, warning) => {
    const [plain, alerted] = await Promise.all([runCommand(ARRIVALS), runCommand([...ARRIVALS, '--alerts', file])]);

    expect(alerted).toEqual({ ...plain, stderr: expect.stringMatching(warning) });
});
