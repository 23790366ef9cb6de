import { requireOptionalNativeModule } from 'expo';

import { isSyncFileName } from '../sync/syncFile';

const keyValue = requireOptionalNativeModule('CloudKeyValue');

export const cloudKind = 'icloud';

/** iCloud's key-value store, with a key for each device's file. */
export const openCloud = () => ({
    async readFiles() {
        const values = await keyValue?.readAll();
        if (!values) return null;

        return Object.entries(values)
            .filter(([name]) => isSyncFileName(name))
            .map(([name, text]) => ({ name, text }));
    },

    async writeFile(name, text) {
        if (!(await keyValue.write(name, text))) throw new Error('iCloud did not take the file.');
    },
});

export const onCloudChanged = listener => keyValue?.addListener('onChange', listener);
