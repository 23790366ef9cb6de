import { randomUUID } from 'node:crypto';
import { readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { isSyncFileName, MAX_FILE_BYTES } from '../lib/sync/syncFile.js';

const OWNER_ONLY = 0o600;

async function readOne(folder, name) {
    try {
        const path = join(folder, name);
        const info = await stat(path);
        if (!info.isFile()) return { name, problem: 'unreadable' };
        if (info.size > MAX_FILE_BYTES) return { name, problem: 'tooLarge' };
        return { name, text: await readFile(path, 'utf8') };
    } catch {
        return { name, problem: 'unreadable' };
    }
}

/** Every sync file in the folder. Whatever else the user keeps there is left alone. */
export async function readSyncFolder(folder) {
    const files = [];
    for (const name of (await readdir(folder)).filter(isSyncFileName).sort()) files.push(await readOne(folder, name));
    return files;
}

/** A reader, such as the user's cloud client, sees the old file or the new one and never a part. */
export async function writeSyncFile(folder, name, text) {
    const draft = join(folder, `.${randomUUID()}.tmp`);
    try {
        await writeFile(draft, text, { mode: OWNER_ONLY, flush: true });
        await rename(draft, join(folder, name));
    } finally {
        await rm(draft, { force: true });
    }
}
