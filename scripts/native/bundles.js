import assert from 'node:assert/strict';
import { runInNewContext } from 'node:vm';

import { faceAt } from '../../lib/glance/face.js';
import { demoSnapshot, HOME, MORNING } from '../../tests/support/snapshots.js';
import { loadAppleWidget } from '../../tests/support/widgetRuntime.js';
import { runTool } from '../run.js';
import { APPS } from './apps.js';
import { assertHolds } from './expectations.js';
import { filesUnder, readText, scratchFolder } from './workspace.js';

const APPLE_ONLY = ['expo-widgets', 'react-native-maps', 'components/widgets/AppleWidget.js'];
const ANDROID_ONLY = ['react-native-android-widget', 'components/widgets/AndroidWidget.js'];
const NOT_ON_TV = ['expo-location', 'expo-brightness', 'components/board/BoardScreen.js'];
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

/** Exports an app's JavaScript, and reads from the source map which packages and files went into it. */
export function checkBundle(name) {
    const { platform, env } = APPS[name];
    const output = scratchFolder();
    // Hermes's compiler has no build for Linux on Arm.
    const options = ['--no-bytecode', '--source-maps', '--max-workers', '2'];
    runTool('expo', ['export', '--platform', platform, '--output-dir', output, ...options], {
        env,
        stdio: ['ignore', 'ignore', 'inherit'],
    });

    const sources = filesUnder(output, '.map').flatMap(map => JSON.parse(readText(map)).sources);
    assertHolds(sources.map(packageOrPath), CONTENTS[name], `The ${name} bundle`);
    if (name === 'ios') assertWidgetRuns(readText(filesUnder(output, '.map')[0].replace(/\.map$/, '')));
}
