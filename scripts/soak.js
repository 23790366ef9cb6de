/** `npm run soak [-- --short] [--seed N]`: 90 simulated days of the feed engine, then a day in Chromium. */
import { parseArgs } from 'node:util';

import { installBrowser } from './browser.js';
import { run, runTool, toolPath } from './run.js';

const { values } = parseArgs({ options: { short: { type: 'boolean' }, seed: { type: 'string', default: '1' } } });
const env = { SOAK_DAYS: values.short ? '12' : '90', SOAK_HOURS: values.short ? '3' : '24', SOAK_SEED: values.seed };

run(process.execPath, ['--expose-gc', toolPath('jest'), '--runInBand', '--config', 'tests/soak/jest.config.js'], {
    env,
});
installBrowser();
runTool('playwright', ['test', '--config', 'tests/soak/playwright.config.js'], { env });
