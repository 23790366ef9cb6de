// npm runs this before it packs, and after it installs a checkout or a git URL, so the package carries the web build.
import { existsSync } from 'node:fs';

import { installPackages } from './installPackages.js';
import { toolPath } from './run.js';
import { buildWeb } from './webBuild.js';

const isGlobal = process.env.npm_config_global === 'true';
const fromGitUrl = '_PACOTE_NO_PREPARE_' in process.env;

if (fromGitUrl && isGlobal && process.env.npm_config_install_links !== 'true') {
    // npm would report success, and leave only a link to a clone that it has deleted.
    console.error('To install globally from a git URL, add --install-links.');
    process.exit(1);
}

// A global install, and packing a fresh clone, bring no development packages.
if (fromGitUrl || isGlobal || process.env.npm_command === 'pack') installPackages();
if (existsSync(toolPath('expo'))) buildWeb();
