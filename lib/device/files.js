import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { Fault } from '../Fault';

// tvOS lets an app write only to its caches.
const folder = () => new Directory(Platform.isTV ? Paths.cache : Paths.document, 'feeds');

export const fileNamed = name => new File(folder(), encodeURIComponent(name));

/** Puts a whole new file in its place. iOS deletes the old one first, so a kill can leave this step for the next start. */
function settle(name) {
    const ready = fileNamed(`${name}.ready`);
    if (ready.exists) ready.moveSync(fileNamed(name), { overwrite: true });
}

export async function readFile(name) {
    settle(name);
    const file = fileNamed(name);
    return file.exists ? file.bytes() : null;
}

/** Runs `write`, and names a full disk as the cause when it fails for lack of `size` bytes. */
export function writing(size, write) {
    try {
        return write();
    } catch (error) {
        throw Paths.availableDiskSpace < size * 2
            ? new Fault('diskFull')
            : new Fault('unwritable', { cause: error.message });
    }
}

/** Replaces a file whole or not at all. */
export async function writeFile(name, bytes) {
    const draft = fileNamed(`${name}.draft`);
    writing(bytes.length, () => {
        settle(name);
        draft.create({ intermediates: true, overwrite: true });
        draft.write(bytes);
        draft.moveSync(fileNamed(`${name}.ready`));
        settle(name);
    });
}
