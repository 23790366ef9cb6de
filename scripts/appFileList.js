import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const LIST_FILE = 'app-files.js';
const NOT_NEEDED_OFFLINE = [LIST_FILE, 'sw.js', 'metadata.json'];

/** Writes the list of a web build's files that its service worker keeps, with a version that follows their content. */
export function writeAppFileList(distDir) {
    const files = readdirSync(distDir, { recursive: true })
        .filter(file => !NOT_NEEDED_OFFLINE.includes(file) && statSync(path.join(distDir, file)).isFile())
        .sort();
    const hash = createHash('sha256');
    for (const file of files) hash.update(file).update(readFileSync(path.join(distDir, file)));

    const build = {
        version: hash.digest('hex').slice(0, 16),
        paths: files.map(file => encodeURI(`/${file.split(path.sep).join('/')}`)),
    };
    writeFileSync(path.join(distDir, LIST_FILE), `self.APP_BUILD = ${JSON.stringify(build)};\n`);
}
