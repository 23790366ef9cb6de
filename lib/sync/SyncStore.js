import { isSameJson } from '../compare.js';
import { EMPTY_LIST, mergeLists } from './stopList.js';
import { decodeSyncFile, encodeSyncFile, syncFileName } from './syncFile.js';

/**
 * Saved stops in the user's own cloud storage. Each device writes one file and reads them all, so no two devices ever
 * write the same one.
 *
 * `cloud.readFiles()` gives `{ name, text }` for each file, or `{ name, problem }` for one it could not read; it gives
 * null when sync is not set up. `cloud.writeFile(name, text)` replaces one whole.
 */
export class SyncStore {
    constructor(cloud, deviceId) {
        this.cloud = cloud;
        this.fileName = syncFileName(deviceId);
        this.written = EMPTY_LIST;
    }

    /**
     * `{ list, skipped }`: every readable file merged, and `{ name, problem }` for the other devices' bad ones.
     * Null when sync is not set up.
     */
    async read() {
        const found = await this.cloud.readFiles();
        if (!found) return null;

        const files = found.map(({ name, text, problem }) => ({
            name,
            ...(problem ? { problem } : decodeSyncFile(text)),
        }));
        const own = files.find(({ name }) => name === this.fileName);
        this.written = own ? own.list : EMPTY_LIST;

        return {
            list: mergeLists(...files.map(({ list }) => list ?? EMPTY_LIST)),
            skipped: files.filter(file => file.problem && file.name !== this.fileName),
        };
    }

    /** Replaces this device's file, unless it already says the same. */
    async write(list) {
        if (isSameJson(list, this.written)) return;

        await this.cloud.writeFile(this.fileName, encodeSyncFile(list));
        this.written = list;
    }
}
