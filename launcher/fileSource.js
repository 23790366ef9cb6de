import fs from 'node:fs';

import { Fault } from '../lib/Fault.js';
import { importTimetable } from '../lib/timetable/import.js';
import { NODE_UNPACKING } from './gunzip.js';

const CAUSES = { ENOENT: 'fileMissing', EACCES: 'fileForbidden', EISDIR: 'fileIsFolder' };

/** Calls `work` with a file as the importer's source, which reads it piece by piece. */
export async function withFileSource(path, work) {
    let file;
    try {
        file = fs.openSync(path, 'r');
        return await work({
            size: fs.fstatSync(file).size,
            read(offset, length) {
                const bytes = new Uint8Array(length);
                return bytes.subarray(0, fs.readSync(file, bytes, 0, length, offset));
            },
        });
    } catch (error) {
        throw Object.hasOwn(CAUSES, error.code) ? new Fault(CAUSES[error.code], { file: path }) : error;
    } finally {
        if (file !== undefined) fs.closeSync(file);
    }
}

export const importFile = path => withFileSource(path, source => importTimetable(source, NODE_UNPACKING));
