import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { ROOT } from '../../launcher/packageInfo.cjs';

const BIN = path.join(ROOT, 'bin', 'bus-board.js');
const ENGLISH = { ...process.env, LC_ALL: 'en_GB.UTF-8' };

/** Runs bus-board to its end. */
export const runCommand = (args, env) =>
    new Promise(resolve => {
        execFile(process.execPath, [BIN, ...args], { env: { ...ENGLISH, ...env } }, (error, stdout, stderr) =>
            resolve({ status: error ? error.code : 0, stdout, stderr }),
        );
    });

/** Starts `bus-board serve` on a free port, and resolves once it has printed its address. */
export async function startCommand(args, bin = BIN) {
    const child = spawn(bin, [...args, '--port', '0', '--no-open'], {
        env: ENGLISH,
        stdio: ['ignore', 'pipe', 'inherit'],
    });
    const [output] = await Promise.race([once(child.stdout, 'data'), once(child, 'exit')]);
    const url = /http:\/\/\S+/.exec(output)?.[0];
    if (!url) throw new Error(`bus-board gave no address: ${output}`);

    return { url, stop: () => child.kill() };
}
