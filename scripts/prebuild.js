// Generates ios/, android/ or tv/ for one of the native apps.
import { join } from 'node:path';

import { ROOT } from '../launcher/packageInfo.cjs';
import { APPS, prebuild } from './native/apps.js';
import { copyForTv } from './native/tvProject.js';

const [name] = process.argv.slice(2);
if (!Object.hasOwn(APPS, name)) {
    console.error(`Usage: node scripts/prebuild.js ${Object.keys(APPS).join('|')}`);
    process.exit(2);
}
prebuild(APPS[name], name === 'tv' ? copyForTv(join(ROOT, 'tv')) : ROOT);
