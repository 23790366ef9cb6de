import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import configPlugins from 'expo/config-plugins.js';

const RESIZEABLE = { values: false, 'values-v29': true };

/**
 * Before Android 10, the half of a split screen that lacks the focus is paused, and React Native then runs no timer and
 * draws nothing. A board would stand there frozen, so on those versions the app takes the whole screen.
 */
export default function withWholeScreenOnOldAndroid(config) {
    const withValues = configPlugins.withDangerousMod(config, [
        'android',
        mod => {
            for (const [name, value] of Object.entries(RESIZEABLE)) {
                const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res', name);
                mkdirSync(folder, { recursive: true });
                writeFileSync(
                    path.join(folder, 'resizeable.xml'),
                    `<resources><bool name="resizeable">${value}</bool></resources>\n`,
                );
            }
            return mod;
        },
    ]);

    return configPlugins.withAndroidManifest(withValues, mod => {
        const activity = configPlugins.AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
        activity.$['android:resizeableActivity'] = '@bool/resizeable';
        return mod;
    });
}
