import { appendFile } from 'node:fs/promises';
import { join } from 'node:path';

import configPlugins from 'expo/config-plugins.js';

/** Keeps EXPO_TV set when CocoaPods links the libraries and Xcode bundles the JavaScript, outside the user's shell. */
export default function withTvEnvironment(config) {
    const withPods = configPlugins.withPodfile(config, mod => {
        mod.modResults.contents = `ENV['EXPO_TV'] = '1'\n${mod.modResults.contents}`;
        return mod;
    });

    return configPlugins.withDangerousMod(withPods, [
        'ios',
        async mod => {
            await appendFile(join(mod.modRequest.platformProjectRoot, '.xcode.env'), '\nexport EXPO_TV=1\n');
            return mod;
        },
    ]);
}
