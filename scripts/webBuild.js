import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { ROOT, WEB_BUILD } from '../launcher/packageInfo.cjs';
import { writeAppFileList } from './appFileList.js';
import { runTool, TO_STDERR } from './run.js';

const SOURCES = /^(App\.js|index\.js|app\.|babel\.|metro\.|package|(assets|components|data|lib|modules|public)$)/;
const STAMP = path.join(WEB_BUILD, '.sources');

function filesUnder(place) {
    if (!fs.statSync(place).isDirectory()) return [place];
    return fs.readdirSync(place).flatMap(name => filesUnder(path.join(place, name)));
}

function hashOfSources() {
    const places = fs.readdirSync(ROOT).filter(name => SOURCES.test(name));
    const hash = createHash('sha256');
    for (const file of places.flatMap(name => filesUnder(path.join(ROOT, name))).sort()) {
        hash.update(path.relative(ROOT, file)).update(fs.readFileSync(file));
    }
    return hash.digest('hex');
}

/** Makes dist/, unless it was made from these very sources. A build that fails leaves the old one in place. */
export function buildWeb() {
    const sources = hashOfSources();
    if (fs.existsSync(STAMP) && fs.readFileSync(STAMP, 'utf8') === sources) return;

    const output = path.join(ROOT, '.expo', 'web-build');
    runTool('expo', ['export', '--platform', 'web', '--max-workers', '2', '--output-dir', output], {
        stdio: TO_STDERR,
    });
    writeAppFileList(output);

    fs.rmSync(WEB_BUILD, { recursive: true, force: true });
    fs.renameSync(output, WEB_BUILD);
    fs.writeFileSync(STAMP, sources);
}
