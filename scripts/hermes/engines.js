import { execFile, execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { ROOT } from '../../launcher/packageInfo.cjs';
import { bundle } from './bundle.js';

const NPM_BINARIES = { linux: 'linux64-bin/hermes', darwin: 'osx-bin/hermes', win32: 'win64-bin/hermes.exe' };
// The first bytecode of the Hermes that needs no classes or block scopes compiled away.
const MODERN_BYTECODE = 98;

export const NODE = { name: 'Node', binary: process.execPath, flags: [], profile: null };

/** The Hermes that `HERMES` names, else the one from npm, with the transform profile that it needs. */
export function findHermes() {
    const binary =
        process.env.HERMES || path.join(ROOT, 'node_modules/hermes-engine-cli', NPM_BINARIES[process.platform]);
    const bytecode = Number(/HBC bytecode version: (\d+)/.exec(execFileSync(binary, ['--version']))[1]);
    const profile = bytecode >= MODERN_BYTECODE ? 'hermes-stable' : 'default';
    // As on a phone, promises settle before the next timer runs.
    return { name: 'Hermes', binary, flags: ['-w', '-O', '-Xmicrotask-queue'], profile };
}

/**
 * Runs `modules`, the last of which calls guest.js's `answer`, and resolves to that answer. Hermes reads no files, so `input`
 * and the bytes in `files` go into the program's text.
 */
export async function runProgram(engine, modules, { input = null, files = {}, ...bundling } = {}) {
    const texts = Object.entries(files).map(([name, bytes]) => [name, Buffer.from(bytes).toString('latin1')]);
    const given = JSON.stringify({ input, files: Object.fromEntries(texts) });
    const code = await bundle(modules, { profile: engine.profile, ...bundling });
    const folder = mkdtempSync(path.join(tmpdir(), 'bus-board-hermes-'));
    const program = path.join(folder, 'program.cjs');

    try {
        writeFileSync(program, `globalThis.GIVEN = ${given};\n${code}`);
        const { stdout } = await promisify(execFile)(engine.binary, [...engine.flags, program], { maxBuffer: 2 ** 30 });
        const { result, crash } = JSON.parse(stdout);
        if (crash) throw new Error(`In ${engine.name}: ${crash}`);
        return result;
    } finally {
        rmSync(folder, { recursive: true });
    }
}
