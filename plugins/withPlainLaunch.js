import configPlugins from 'expo/config-plugins.js';

/** Starts Android on a plain light or dark window, in place of the project template's placeholder picture. */
export default function withPlainLaunch(config) {
    return configPlugins.withAndroidStyles(config, mod => {
        mod.modResults = configPlugins.AndroidConfig.Styles.removeStylesItem({
            xml: mod.modResults,
            parent: { name: 'Theme.App.SplashScreen' },
            name: 'android:windowBackground',
        });
        return mod;
    });
}
