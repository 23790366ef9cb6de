import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { ROOT } from '../../launcher/packageInfo.cjs';
import { APPS, prebuild } from './apps.js';
import { copyForTv } from './tvProject.js';

const PREBUILD_INPUTS = /^(assets|modules|plugins|targets|index\.js|package\.json|.*\.config\.c?js)$/;

const scratch = mkdtempSync(join(tmpdir(), 'bus-board-native-'));
process.on('exit', () => rmSync(scratch, { recursive: true, force: true }));

/** An empty folder that is removed when the check ends. */
export const scratchFolder = () => mkdtempSync(join(scratch, 'part-'));

export const readText = (...path) => readFileSync(join(...path), 'utf8');

export const filesUnder = (folder, ending) =>
    readdirSync(folder, { recursive: true })
        .filter(path => path.endsWith(ending))
        .map(path => join(folder, path));

let tvProject;

/** The folder that has an app's sources and packages. */
export const projectOf = app => (app === APPS.tv ? (tvProject ??= copyForTv(scratchFolder())) : ROOT);

/** Generates an app's native project in a copy, so that the checkout stays clean. */
export function generatedProject(app) {
    const folder = scratchFolder();
    for (const input of readdirSync(projectOf(app)).filter(entry => PREBUILD_INPUTS.test(entry))) {
        cpSync(join(projectOf(app), input), join(folder, input), { recursive: true });
    }
    symlinkSync(join(projectOf(app), 'node_modules'), join(folder, 'node_modules'), 'junction');
    prebuild(app, folder);
    return folder;
}

/** What Gradle or CocoaPods would be told to link: Expo's modules, and React Native's. */
export function autolinked(app) {
    const { platform, env } = app;
    const cwd = projectOf(app);
    const ask = (...args) =>
        JSON.parse(
            execFileSync(process.execPath, [join(cwd, 'node_modules/expo/bin/autolinking'), ...args, '--json'], {
                cwd,
                env: { ...process.env, ...env },
            }),
        );

    return {
        modules: ask('resolve', '--platform', platform === 'ios' ? 'apple' : platform).modules,
        libraries: Object.values(ask('react-native-config', '--platform', platform).dependencies),
    };
}
