import fs from 'node:fs';
import { join } from 'node:path';

import { ROOT } from '../../launcher/packageInfo.cjs';

const FORK = 'react-native-tvos';
const INPUTS = /^(assets|components|data|lib|modules|plugins|targets|node_modules|App\.js|index\.js|.*\.config\.c?js)$/;

/**
 * Copies the app into `folder`, with the TV fork in React Native's place. CocoaPods and every native library find React
 * Native by that name, so the two cannot share one node_modules. Both come from the one lockfile.
 */
export function copyForTv(folder) {
    const modules = join(folder, 'node_modules');
    const stock = join(ROOT, 'node_modules', 'react-native');
    const options = { recursive: true, verbatimSymlinks: true, mode: fs.constants.COPYFILE_FICLONE };

    fs.rmSync(folder, { recursive: true, force: true });
    for (const input of fs.readdirSync(ROOT).filter(name => INPUTS.test(name))) {
        fs.cpSync(join(ROOT, input), join(folder, input), { ...options, filter: source => source !== stock });
    }
    fs.renameSync(join(modules, FORK), join(modules, 'react-native'));

    const manifest = JSON.parse(fs.readFileSync(join(ROOT, 'package.json')));
    const { [FORK]: version, ...others } = manifest.devDependencies;
    manifest.devDependencies = { ...others, 'react-native': `npm:${FORK}@${version}` };
    fs.writeFileSync(join(folder, 'package.json'), JSON.stringify(manifest, null, 2));
    return folder;
}
