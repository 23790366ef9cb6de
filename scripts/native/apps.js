import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { runTool } from '../run.js';

const app = (platform, env) => ({ platform, env: { EXPO_TV: '0', EXPO_WEAR: '0', ...env } });

export const APPS = {
    ios: app('ios'),
    android: app('android'),
    wear: app('android', { EXPO_WEAR: '1' }),
    tv: app('ios', { EXPO_TV: '1' }),
};

/**
 * Expo's prebuild adds `react-native` to `dependencies`, which the installed command must not need.
 * So it must not install, and package.json is put back, also when it fails.
 */
export function prebuild({ platform, env }, folder) {
    const manifest = join(folder, 'package.json');
    const before = readFileSync(manifest);
    const restore = () => writeFileSync(manifest, before);

    process.on('exit', restore);
    runTool('expo', ['prebuild', '--platform', platform, '--clean', '--no-install'], {
        cwd: folder,
        env: { ...env, EXPO_NO_GIT_STATUS: '1' },
    });
    process.off('exit', restore);
    restore();
}
