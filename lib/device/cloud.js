import { Directory, File } from 'expo-file-system';

import { Fault } from '../Fault';
import { isSyncFileName, MAX_FILE_BYTES } from '../sync/syncFile';

export const cloudKind = 'folder';

// Android numbers a new file whose name is taken: `name (1).json`.
const nameOf = file => file.name.replace(/ \(\d+\)(?=\.json$)/, '');

const syncFilesIn = folder => folder.list().filter(entry => entry instanceof File && isSyncFileName(entry.name));

async function readOne(file) {
    const name = nameOf(file);
    try {
        return file.size > MAX_FILE_BYTES ? { name, problem: 'tooLarge' } : { name, text: await file.text() };
    } catch {
        return { name, problem: 'unreadable' };
    }
}

// A picked folder offers no rename, and writing over a file may leave its old tail. So the new file is written beside
// the old one, which goes only once the new one is whole.
function replaceFile(folder, name, text) {
    const older = syncFilesIn(folder).filter(file => nameOf(file) === name);
    const fresh = folder.createFile(name, 'application/json');
    try {
        // Some cloud apps' own folders show files by opaque ids, so they could never be read back.
        if (nameOf(fresh) !== name) throw new Fault('syncFolderUnfit');
        fresh.write(text);
    } catch (error) {
        fresh.delete();
        throw error;
    }
    older.filter(file => file.uri !== fresh.uri).forEach(file => file.delete());
}

/** Android: the folder that the user picked, which their own cloud app keeps in step. */
export const openCloud = folderUri => ({
    async readFiles() {
        if (!folderUri) return null;

        const folder = new Directory(folderUri);
        if (!folder.exists) throw new Error('The sync folder is gone.');
        return Promise.all(syncFilesIn(folder).map(readOne));
    },

    writeFile: async (name, text) => replaceFile(new Directory(folderUri), name, text),
});

export function onCloudChanged() {}

/** The picked folder's address, or null when the user backs out. */
export async function pickFolder() {
    try {
        return (await Directory.pickDirectoryAsync()).uri;
    } catch (error) {
        if (error.code === 'ERR_PICKER_CANCELLED') return null;
        throw error;
    }
}
