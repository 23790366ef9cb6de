import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import configPlugins from 'expo/config-plugins.js';

import { APPS } from './apps.js';
import { assertHolds, assertSameSet } from './expectations.js';
import { autolinked, generatedProject, readText } from './workspace.js';

const { getMainApplicationOrThrow, readAndroidManifestAsync } = configPlugins.AndroidConfig.Manifest;
const MANIFEST = 'src/main/AndroidManifest.xml';
const PERMISSIONS = ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'ACCESS_NETWORK_STATE', 'INTERNET'];

const namesOf = (elements = []) => elements.map(element => element.$['android:name']);

/** Merges the permissions of the app and of every linked package, as Gradle does. */
async function mergedPermissions(manifest, sourceFolders) {
    const paths = sourceFolders.map(folder => join(folder, MANIFEST)).filter(path => existsSync(path));
    const linked = await Promise.all(paths.map(path => readAndroidManifestAsync(path)));
    const asked = [{ manifest }, ...linked].flatMap(each => each.manifest['uses-permission'] ?? []);
    const removed = namesOf(asked.filter(permission => permission.$['tools:node'] === 'remove'));

    return namesOf(asked)
        .filter(name => !removed.includes(name))
        .map(name => name.replace('android.permission.', ''));
}

async function checkedProject(app) {
    const folder = join(generatedProject(app), 'android/app');
    const document = await readAndroidManifestAsync(join(folder, MANIFEST));
    const application = getMainApplicationOrThrow(document);
    const { modules, libraries } = autolinked(app);
    const sourceFolders = [
        ...modules.flatMap(module => module.projects),
        ...libraries.map(library => library.platforms.android),
    ].map(project => project.sourceDir);

    assertSameSet(await mergedPermissions(document.manifest, sourceFolders), PERMISSIONS, 'permissions');
    assertHolds(
        [...modules.map(module => module.packageName), ...libraries.map(library => library.name)],
        {
            present: [
                'expo-location',
                'expo-file-system',
                'react-native-screens',
                'react-native-android-widget',
                '@expo/dom-webview',
            ],
            absent: ['react-native-maps', 'expo-widgets', 'react-native-tvos'],
        },
        'Android autolinking',
    );
    assert.match(readText(folder, MANIFEST), /android:scheme="busboard"/);
    assert.equal(application.$['android:allowBackup'], 'false');

    return { folder, application, features: namesOf(document.manifest['uses-feature']) };
}

export async function checkAndroid() {
    const { folder, application, features } = await checkedProject(APPS.android);

    assert.deepEqual(features, []);
    assert.match(readText(folder, MANIFEST), /android:resizeableActivity="@bool\/resizeable"/);
    assert.match(readText(folder, 'src/main/res/values/resizeable.xml'), />false</);
    assert.match(readText(folder, 'src/main/res/values-v29/resizeable.xml'), />true</);
    assert.deepEqual(namesOf(application.receiver), ['.widget.NextBus']);
    assert.match(readText(folder, 'src/main/res/xml/widgetprovider_nextbus.xml'), /updatePeriodMillis="1800000"/);
}

export async function checkWear() {
    const { application, features } = await checkedProject(APPS.wear);

    assert.deepEqual(features, ['android.hardware.type.watch']);
    assert.deepEqual(namesOf(application.receiver), []);
    assert.ok(namesOf(application['meta-data']).includes('com.google.android.wearable.standalone'));
}
