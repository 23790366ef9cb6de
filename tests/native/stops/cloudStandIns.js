/** Stand-ins for iCloud's key-value module and for a folder picked on Android, over one set of files. */
const FOLDER = 'content://com.android.externalstorage.documents/tree/primary%3ASync';

const listeners = [];

export const cloud = {
    files: new Map(),
    failing: false,
    announceChange: () => Promise.all(listeners.map(listener => listener())),
};

export const keyValueModule = {
    readAll: async () => Object.fromEntries(cloud.files),
    write: async (key, value) => !cloud.failing && Boolean(cloud.files.set(key, value)),
    addListener: (event, listener) => listeners.push(listener),
};

class File {
    constructor(name) {
        this.name = name;
        this.uri = `${FOLDER}/document/${encodeURIComponent(name)}`;
        this.size = cloud.files.get(name).length;
    }

    text = async () => cloud.files.get(this.name);

    delete = () => cloud.files.delete(this.name);

    // As on Android 10 and later, where a write keeps what lay past its end.
    write(text) {
        if (cloud.failing) throw new Error('No space left on device');
        cloud.files.set(this.name, text + cloud.files.get(this.name).slice(text.length));
    }
}

class Directory {
    static pickDirectoryAsync = async () => ({ uri: FOLDER });

    exists = true;

    list = () => [...cloud.files.keys()].map(name => new File(name));

    createFile(name) {
        const free = cloud.files.has(name) ? name.replace('.json', ' (1).json') : name;
        cloud.files.set(free, '');
        return new File(free);
    }
}

export const fileSystem = { Directory, File };
