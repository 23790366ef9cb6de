// npm runs this before it packs, and after it installs a checkout or a git URL, so the package carries the web build.
import { existsSync } from 'node:fs';

import { toolPath } from './run.js';
import { buildWeb } from './webBuild.js';

if (existsSync(toolPath('expo'))) {
    buildWeb();
} else if (process.env.npm_command === 'pack' || process.env.npm_command === 'publish') {
    console.error('The package needs the web build, which needs Expo. Run "npm ci" first.');
    process.exitCode = 1;
}
