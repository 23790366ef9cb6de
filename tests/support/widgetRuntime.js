import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, renameSync } from 'node:fs';
import { join } from 'node:path';
import { createContext, runInContext } from 'node:vm';

import { ROOT } from '../../launcher/packageInfo.cjs';

const PACKAGE = join(ROOT, 'node_modules/expo-widgets');
const CACHE = join(ROOT, 'node_modules/.cache');

const versionOf = name => JSON.parse(readFileSync(join(ROOT, 'node_modules', name, 'package.json'), 'utf8')).version;

/** The script that the widget extension loads into JavaScriptCore, built as Xcode builds it. */
function runtimeScript() {
    const file = join(CACHE, `widget-runtime-${versionOf('expo-widgets')}-${versionOf('@expo/ui')}.js`);
    if (!existsSync(file)) {
        const env = { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
        execFileSync(process.execPath, [join(PACKAGE, 'scripts/build-bundle.mjs'), ROOT], { env, stdio: 'pipe' });
        mkdirSync(CACHE, { recursive: true });
        renameSync(join(PACKAGE, 'bundle/build/ExpoWidgets.bundle'), file);
    }
    return readFileSync(file, 'utf8');
}

/** Loads a widget's stored text. The result takes props and an environment, and gives the tree that Swift would draw. */
export function loadAppleWidget(layout) {
    const context = createContext({});
    runInContext(runtimeScript(), context);
    runInContext(`__expoWidgetLayout = (${layout})`, context);

    return (...args) =>
        JSON.parse(runInContext(`JSON.stringify(__expoWidgetRender(...${JSON.stringify(args)}))`, context));
}
