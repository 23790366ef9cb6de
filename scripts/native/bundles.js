import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { runInNewContext } from 'node:vm';

import { faceAt } from '../../lib/glance/face.js';
import { demoSnapshot, HOME, MORNING } from '../../tests/support/snapshots.js';
import { loadAppleWidget } from '../../tests/support/widgetRuntime.js';
import { run, runTool } from '../run.js';
import { APPS } from './apps.js';
import { assertHolds } from './expectations.js';
import { checkImportPage } from './importPage.js';
import { filesUnder, projectOf, readText, scratchFolder } from './workspace.js';

const APPLE_ONLY = ['expo-widgets', 'react-native-maps', 'components/widgets/AppleWidget.js'];
const ANDROID_ONLY = ['react-native-android-widget', 'components/widgets/AndroidWidget.js'];
const NOT_ON_TV = [
    'expo-location',
    'expo-brightness',
    'components/board/BoardScreen.js',
    'components/importer/ImportPage.js',
];
const HERMESC = { linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe' };
const NEVER = ['react-native-web', 'idb-keyval', 'nosleep.js'];

// Wear OS runs the Android bundle.
const CONTENTS = {
    ios: { present: [...APPLE_ONLY, ...NOT_ON_TV], absent: [...ANDROID_ONLY, ...NEVER] },
    android: { present: [...ANDROID_ONLY, 'components/watch/watchScreens.js'], absent: [...APPLE_ONLY, ...NEVER] },
    tv: {
        present: ['components/tv/TvScreen.js', 'components/wall/WallRows.js', 'lib/device/glanceShare.ios.js'],
        absent: [
            ...APPLE_ONLY,
            ...ANDROID_ONLY,
            ...NOT_ON_TV,
            ...NEVER,
            '@react-native-community/datetimepicker',
            '@react-native-community/slider',
        ],
    },
};

const packageOrPath = source => /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? source.replace(/^\//, '');

/** The widget ships as text inside the bundle, and would fail on any helper that the compiler made it depend on. */
function assertWidgetRuns(bundle) {
    const [literal] = /([`"'])function\(face,environment\)(?:\\.|(?!\1).)*\1/s.exec(bundle);
    const render = loadAppleWidget(runInNewContext(literal));
    const face = faceAt(demoSnapshot([HOME]), MORNING);

    for (const widgetFamily of ['systemSmall', 'systemMedium', 'accessoryRectangular', 'accessoryCircular']) {
        assert.ok(JSON.stringify(render(face, { widgetFamily })).includes(face.buses[0].time), widgetFamily);
    }
}

/** Compiles a bundle with the `hermesc` that the app's React Native ships with. */
function assertCompiles(bundle, project) {
    const reactNative = createRequire(join(project, 'node_modules/react-native/package.json'));
    const hermesc = join(
        dirname(reactNative.resolve('hermes-compiler/package.json')),
        'hermesc',
        HERMESC[process.platform],
    );
    run(hermesc, ['-w', '-O', '-emit-binary', '-out', `${bundle}.hbc`, bundle]);
    assert.ok(statSync(`${bundle}.hbc`).size > 0);
}

/** Exports an app's JavaScript into a folder, which it returns. */
export function exportBundle(name) {
    const { platform, env } = APPS[name];
    const output = scratchFolder();
    // As text, so that it can be read. `assertCompiles` makes the bytecode.
    const options = ['--no-bytecode', '--source-maps', '--max-workers', '2'];
    runTool('expo', ['export', '--platform', platform, '--output-dir', output, ...options], {
        cwd: projectOf(APPS[name]),
        env,
        stdio: ['ignore', 'ignore', 'inherit'],
    });
    return output;
}

/** Reads from the source map which packages and files went into a bundle, and runs the page that it carries. */
export async function checkBundle(name) {
    const output = exportBundle(name);
    const [map] = filesUnder(join(output, '_expo'), '.map');
    const bundle = map.replace(/\.map$/, '');

    assertHolds(JSON.parse(readText(map)).sources.map(packageOrPath), CONTENTS[name], `The ${name} bundle`);
    assertCompiles(bundle, projectOf(APPS[name]));
    if (name === 'ios') assertWidgetRuns(readText(bundle));
    if (name !== 'tv') await checkImportPage(output, name);
}
