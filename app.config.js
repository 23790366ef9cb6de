// EXPO_TV=1 makes the Apple TV app, EXPO_WEAR=1 the Wear OS app, and neither the app for phones and tablets.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const ACCENT = '#be4936';
const LOCATION_REASON = {
    en: 'Your location finds your region and the stops near you. It stays on this device.',
    es: 'Tu ubicación sirve para encontrar tu región y las paradas cercanas. No sale de este dispositivo.',
};
// expo-location always links CoreMotion, and App Store Connect refuses an upload that gives no purpose for it.
const MOTION_REASON = {
    en: 'Bus Board does not use motion data.',
    es: 'Bus Board no usa datos de movimiento.',
};
const WIDGET = { name: 'NextBus', title: 'Next bus', description: 'The next buses at the stop on your board.' };

// Libraries and the project template ask for these. The app uses none.
const UNUSED_ANDROID_PERMISSIONS = [
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.VIBRATE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'android.permission.WRITE_SETTINGS',
    'com.google.android.gms.permission.AD_ID',
];

const locationPlugin = reason => [
    'expo-location',
    {
        locationWhenInUsePermission: reason,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: reason && MOTION_REASON.en,
    },
];

// A plugin's changes are made after those of the plugins below it.
const phonePlugins = (appId, appGroup) => [
    locationPlugin(LOCATION_REASON.en),
    './plugins/withWidgetTimeline.js',
    './plugins/withWholeScreenOnOldAndroid.js',
    [
        'expo-widgets',
        {
            bundleIdentifier: `${appId}.widget`,
            groupIdentifier: appGroup,
            // Its name in the widget gallery and its sizes are in targets/widget/NextBus.swift.
            widgets: [{ name: WIDGET.name, displayName: WIDGET.title, description: WIDGET.description }],
        },
    ],
    '@bacons/apple-targets',
    [
        'react-native-android-widget',
        {
            widgets: [
                {
                    name: WIDGET.name,
                    label: WIDGET.title,
                    description: WIDGET.description,
                    minWidth: '250dp',
                    minHeight: '110dp',
                    targetCellWidth: 4,
                    targetCellHeight: 2,
                    resizeMode: 'horizontal|vertical',
                    updatePeriodMillis: 30 * 60_000,
                },
            ],
        },
    ],
];

const wearPlugins = [locationPlugin(LOCATION_REASON.en), './plugins/withWearOs.js'];

const tvPlugins = [
    locationPlugin(false),
    './plugins/withTvEnvironment.js',
    './plugins/withTopShelf.js',
    [
        '@react-native-tvos/config-tv',
        {
            tvosDeploymentTarget: '16.4',
            appleTVImages: {
                icon: './assets/tv/1280x768.png',
                iconSmall: './assets/tv/400x240.png',
                iconSmall2x: './assets/tv/800x480.png',
                topShelf: './assets/tv/1920x720.png',
                topShelf2x: './assets/tv/3840x1440.png',
                topShelfWide: './assets/tv/2320x720.png',
                topShelfWide2x: './assets/tv/4640x1440.png',
            },
        },
    ],
];

export default function appConfig({ projectRoot }) {
    const { version } = JSON.parse(readFileSync(join(projectRoot, 'package.json'), 'utf8'));
    const appId = process.env.BUS_BOARD_APP_ID ?? 'org.example.busboard';
    const appGroup = `group.${appId}`;
    const [tv, wear] = [process.env.EXPO_TV === '1', process.env.EXPO_WEAR === '1'];
    const plugins = [
        ['expo-localization', { supportedLocales: Object.keys(LOCATION_REASON) }],
        // Built with Xcode 27, an app with no scene life cycle crashes at launch.
        ['expo-build-properties', { ios: { enableSceneSupport: true } }],
        ['./plugins/withAppGroup.js', appGroup],
        './plugins/withPlainLaunch.js',
        ...(tv ? tvPlugins : wear ? wearPlugins : phonePlugins(appId, appGroup)),
    ];

    return {
        name: 'Bus Board',
        slug: 'bus-board',
        scheme: 'busboard',
        version,
        icon: './assets/icon.png',
        primaryColor: ACCENT,
        userInterfaceStyle: tv || wear ? 'dark' : 'automatic',
        locales: tv
            ? {}
            : {
                  es: {
                      ios: {
                          NSLocationWhenInUseUsageDescription: LOCATION_REASON.es,
                          NSMotionUsageDescription: MOTION_REASON.es,
                      },
                  },
              },
        ios: {
            // The TV app has the phone app's id, and so reads the same iCloud store.
            bundleIdentifier: appId,
            appleTeamId: process.env.APPLE_TEAM_ID,
            supportsTablet: true,
            config: { usesNonExemptEncryption: false },
            entitlements: {
                'com.apple.developer.ubiquity-kvstore-identifier': `$(TeamIdentifierPrefix)${appId}`,
                'com.apple.security.application-groups': [appGroup],
            },
        },
        android: {
            package: appId,
            allowBackup: false,
            adaptiveIcon: {
                foregroundImage: './assets/adaptive-icon.png',
                monochromeImage: './assets/adaptive-icon.png',
                backgroundColor: ACCENT,
            },
            blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
        },
        web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
        // An export has no use for them, and one would warn whoever builds the web app about Apple teams.
        plugins: process.argv.includes('export') ? [] : plugins,
    };
}
