import { spawnSync } from 'node:child_process';
import { existsSync, statSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import open from 'open';

import { Fault } from '../lib/Fault.js';
import { t } from '../lib/text/index.js';
import { greeting } from './greeting.js';
import { ROOT, WEB_BUILD } from './packageInfo.cjs';
import { readRegions } from './regions.js';
import { DEFAULT_HOST, startLauncher } from './server.js';

const OPTIONS = {
    // A browser keeps saved stops per address, so the port must not change between runs.
    port: { type: 'string', default: '4287' },
    host: { type: 'string', default: DEFAULT_HOST },
    regions: { type: 'string' },
    'sync-dir': { type: 'string' },
    'no-open': { type: 'boolean' },
};

function parsePort(text) {
    if (!/^\d+$/.test(text) || Number(text) > 65535) throw new Fault('badPort', { port: text });
    return Number(text);
}

function existingFolder(folder) {
    if (!existsSync(folder) || !statSync(folder).isDirectory()) throw new Fault('noSyncFolder', { folder });
    return path.resolve(folder);
}

/** An installed package carries the build. A checkout has a script that makes it. */
function ensureWebBuild() {
    const isBuilt = () => existsSync(path.join(WEB_BUILD, 'index.html'));
    const script = path.join(ROOT, 'scripts', 'buildWeb.js');

    if (!isBuilt() && existsSync(script)) spawnSync(process.execPath, [script], { stdio: ['ignore', 2, 2] });
    if (!isBuilt()) throw new Fault('noWebBuild');
}

export async function serveCommand(argv) {
    const { values } = parseArgs({ args: argv, options: OPTIONS });
    // Node takes an empty host to mean every interface.
    const empty = Object.keys(values).find(flag => values[flag] === '');
    if (empty) throw new Fault('emptyFlag', { flag: empty });

    const port = parsePort(values.port);
    const regions = await readRegions(values.regions);
    const syncDir = values['sync-dir'] && existingFolder(values['sync-dir']);
    ensureWebBuild();

    const { url, otherUrls } = await startLauncher({ port, host: values.host, regions, syncDir });
    console.log(greeting(url, otherUrls));

    if (!values['no-open']) await open(url).catch(() => console.error(t('command.noBrowser')));
}
