import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import plist from '@expo/plist';
import configPlugins from 'expo/config-plugins.js';

const SOURCES = ['_shared/Snapshot.swift', '_shared/FaceProvider.swift', 'widget/NextBus.swift'];

async function replaceProvider({ projectRoot, platformProjectRoot }) {
    const target = join(platformProjectRoot, 'ExpoWidgetsTarget');
    const sources = await Promise.all(SOURCES.map(path => readFile(join(projectRoot, 'targets', path), 'utf8')));
    await writeFile(join(target, 'NextBus.swift'), sources.join('\n'));

    const info = plist.default.parse(await readFile(join(target, 'Info.plist'), 'utf8'));
    await writeFile(join(target, 'Info.plist'), plist.default.build({ ...info, AppGroup: '$(APP_GROUP)' }));
}

/**
 * Amends what expo-widgets generates. Its provider hands WidgetKit the whole timeline, and WidgetKit draws every entry
 * ahead of time, which a week of buses is too many for. Ours hands over a few hours at a time. The push entitlement and
 * Live Activities, which it always asks for, are taken out.
 */
export default function withWidgetTimeline(config) {
    const withoutPush = configPlugins.withEntitlementsPlist(config, mod => {
        delete mod.modResults['aps-environment'];
        return mod;
    });
    const withoutActivities = configPlugins.withInfoPlist(withoutPush, mod => {
        delete mod.modResults.NSSupportsLiveActivities;
        delete mod.modResults.NSSupportsLiveActivitiesFrequentUpdates;
        return mod;
    });

    return configPlugins.withDangerousMod(withoutActivities, [
        'ios',
        async mod => {
            await replaceProvider(mod.modRequest);
            return mod;
        },
    ]);
}
