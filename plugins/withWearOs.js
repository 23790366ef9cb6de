import configPlugins from 'expo/config-plugins.js';

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = configPlugins.AndroidConfig.Manifest;

/** Marks the Android app as one for watches that works without a phone. */
export default function withWearOs(config) {
    return configPlugins.withAndroidManifest(config, mod => {
        const application = getMainApplicationOrThrow(mod.modResults);
        mod.modResults.manifest['uses-feature'] = [{ $: { 'android:name': 'android.hardware.type.watch' } }];
        addMetaDataItemToMainApplication(application, 'com.google.android.wearable.standalone', 'true');
        return mod;
    });
}
