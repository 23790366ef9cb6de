// Checks the native apps as far as that goes without Apple's or Google's SDK. Name checks to run only those.
import { checkAndroid, checkWear } from './native/android.js';
import { checkIos, checkTv } from './native/apple.js';
import { checkBundle } from './native/bundles.js';
import { checkSwift } from './native/swift.js';

const CHECKS = {
    swift: checkSwift,
    'ios-project': checkIos,
    'android-project': checkAndroid,
    'wear-project': checkWear,
    'tv-project': checkTv,
    'ios-bundle': () => checkBundle('ios'),
    'android-bundle': () => checkBundle('android'),
    'tv-bundle': () => checkBundle('tv'),
};

const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(CHECKS);
if (!names.every(name => Object.hasOwn(CHECKS, name))) {
    console.error(`Usage: node scripts/checkNative.js [${Object.keys(CHECKS).join('|')}]...`);
    process.exit(2);
}

for (const name of names) {
    try {
        await CHECKS[name]();
        console.log(`ok ${name}`);
    } catch (error) {
        console.error(`FAILED ${name}: ${error.code === 'ERR_ASSERTION' ? error.message : error.stack}`);
        process.exitCode = 1;
    }
}
