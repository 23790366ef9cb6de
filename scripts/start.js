import { installPackages } from './installPackages.js';
import { buildWeb } from './webBuild.js';

installPackages();
buildWeb();

// npm runs scripts in the project's root, and paths in flags are relative to where the user is.
process.chdir(process.env.INIT_CWD ?? '.');
await import('../bin/bus-board.js');
