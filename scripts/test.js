import { installBrowser } from './browser.js';
import { installPackages } from './installPackages.js';
import { runTool } from './run.js';

installPackages();
installBrowser();

runTool('eslint', ['--max-warnings', '0', '.']);
runTool('prettier', ['--check', '.']);
runTool('jest', ['--selectProjects', 'unit', 'ios', 'android', 'tv']);
runTool('playwright', ['test', '--project', 'default']);
