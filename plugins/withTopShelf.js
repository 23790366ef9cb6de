import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import plist from '@expo/plist';
import configPlugins from 'expo/config-plugins.js';

const TARGET = 'TopShelf';
const SOURCES = ['_shared/Snapshot.swift', 'top-shelf/ShelfProvider.swift'];
const GROUPS_KEY = 'com.apple.security.application-groups';

const INFO = {
    AppGroup: '$(APP_GROUP)',
    NSExtension: {
        NSExtensionPointIdentifier: 'com.apple.tv-top-shelf',
        NSExtensionPrincipalClass: '$(PRODUCT_MODULE_NAME).ShelfProvider',
    },
    UIRequiredDeviceCapabilities: ['arm64'],
};

function writeFiles({ modRequest, ios }) {
    const folder = join(modRequest.platformProjectRoot, TARGET);
    mkdirSync(folder, { recursive: true });
    SOURCES.forEach(path => copyFileSync(join(modRequest.projectRoot, 'targets', path), join(folder, basename(path))));
    writeFileSync(join(folder, 'Info.plist'), plist.default.build(INFO));
    writeFileSync(
        join(folder, `${TARGET}.entitlements`),
        plist.default.build({ [GROUPS_KEY]: ios.entitlements[GROUPS_KEY] }),
    );
}

function addTarget({ modResults: project, ios, name, version }) {
    // Without these sections, `addTarget` silently leaves the app not depending on the extension.
    project.hash.project.objects.PBXTargetDependency ??= {};
    project.hash.project.objects.PBXContainerItemProxy ??= {};

    const target = project.addTarget(TARGET, 'app_extension', TARGET, `${ios.bundleIdentifier}.topshelf`);
    const sources = SOURCES.map(path => basename(path));
    const group = project.addPbxGroup(sources, TARGET, TARGET);
    project.addToPbxGroup(group.uuid, project.getFirstProject().firstProject.mainGroup);
    project.addBuildPhase(sources, 'PBXSourcesBuildPhase', 'Sources', target.uuid);

    const { buildConfigurations } = project.pbxXCConfigurationList()[target.pbxNativeTarget.buildConfigurationList];
    for (const { value } of buildConfigurations) {
        Object.assign(project.pbxXCBuildConfigurationSection()[value].buildSettings, {
            CODE_SIGN_ENTITLEMENTS: `${TARGET}/${TARGET}.entitlements`,
            CURRENT_PROJECT_VERSION: ios.buildNumber ?? 1,
            GENERATE_INFOPLIST_FILE: 'YES',
            INFOPLIST_FILE: `${TARGET}/Info.plist`,
            INFOPLIST_KEY_CFBundleDisplayName: `"${name}"`,
            MARKETING_VERSION: version,
            SDKROOT: 'appletvos',
            SWIFT_VERSION: '5.0',
            TARGETED_DEVICE_FAMILY: 3,
            TVOS_DEPLOYMENT_TARGET: '16.4',
            ...(ios.appleTeamId && { DEVELOPMENT_TEAM: ios.appleTeamId }),
        });
    }
}

/** Adds the Apple TV top-shelf extension, a kind of target that @bacons/apple-targets lacks. */
export default function withTopShelf(config) {
    return configPlugins.withXcodeProject(config, mod => {
        writeFiles(mod);
        if (!mod.modResults.pbxTargetByName(`"${TARGET}"`)) addTarget(mod);
        return mod;
    });
}
