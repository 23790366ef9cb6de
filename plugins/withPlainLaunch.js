import { AndroidConfig, withAndroidStyles } from 'expo/config-plugins.js';

/** Starts Android on a plain light or dark window, in place of the project template's placeholder picture. */
export default function withPlainLaunch(config) {
    return withAndroidStyles(config, mod => {
        mod.modResults = AndroidConfig.Styles.removeStylesItem({
            xml: mod.modResults,
            parent: { name: 'Theme.App.SplashScreen' },
            name: 'android:windowBackground',
        });
        return mod;
    });
}
