import { installPackages } from './installPackages.js';
import { buildWeb } from './webBuild.js';

installPackages();
buildWeb();
