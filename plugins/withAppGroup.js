import configPlugins from 'expo/config-plugins.js';

/** Gives every Apple target the build setting APP_GROUP, which each Info.plist passes to Swift as `AppGroup`. */
export default function withAppGroup(config, appGroup) {
    const withKey = configPlugins.withInfoPlist(config, mod => {
        mod.modResults.AppGroup = '$(APP_GROUP)';
        return mod;
    });

    return configPlugins.withXcodeProject(withKey, mod => {
        const project = mod.modResults;
        const list = project.pbxXCConfigurationList()[project.getFirstProject().firstProject.buildConfigurationList];
        for (const { value } of list.buildConfigurations) {
            project.pbxXCBuildConfigurationSection()[value].buildSettings.APP_GROUP = `"${appGroup}"`;
        }
        return mod;
    });
}
