import { requireOptionalNativeModule } from 'expo';
import { strToU8 } from 'fflate';

import { Fault } from '../Fault';
import { isSyncFileName } from '../sync/syncFile';

const keyValue = requireOptionalNativeModule('CloudKeyValue');

const QUOTA_BYTES = 1_000_000;

const sizeOf = values => strToU8(Object.entries(values).flat().join('')).length;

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
        // Past its quota, the store takes a value and never sends it.
        const values = await keyValue.readAll();
        if (sizeOf({ ...values, [name]: text }) > Math.max(QUOTA_BYTES, sizeOf(values))) throw new Fault('icloudFull');
        if (!(await keyValue.write(name, text))) throw new Error('iCloud did not take the file.');
    },
});

export const onCloudChanged = listener => keyValue?.addListener('onChange', listener);
