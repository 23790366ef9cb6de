import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { ROOT } from '../launcher/packageInfo.cjs';

const QUIET_EXPO = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** For what `npm pack` may run, which keeps stdout for the tarball's name. */
export const TO_STDERR = ['ignore', 2, 2];

/** Runs a program in the project's root. If it fails, this process ends with the same status. */
export function run(program, args, { env, ...options } = {}) {
    const { status, error } = spawnSync(program, args, {
        cwd: ROOT,
        stdio: 'inherit',
        env: { ...process.env, ...QUIET_EXPO, ...env },
        // On Windows npm is a batch file, which only a shell can start.
        shell: program === 'npm' && process.platform === 'win32',
        ...options,
    });
    if (error) console.error(`Cannot run ${program}: ${error.message}`);
    if (status !== 0) process.exit(status ?? 1);
}

const TOOLS = {
    eslint: 'eslint/bin/eslint.js',
    expo: 'expo/bin/cli',
    jest: 'jest/bin/jest.js',
    playwright: '@playwright/test/cli.js',
    prettier: 'prettier/bin/prettier.cjs',
};

export const toolPath = (name, project = ROOT) => path.join(project, 'node_modules', TOOLS[name]);

export const runTool = (name, args, options) => run(process.execPath, [toolPath(name, options?.cwd), ...args], options);
