import axios from 'axios';

import { isLoopback } from '../sync/loopback';

const TIMEOUT_MS = 10_000;

const onThisComputer = isLoopback(window.location.hostname);

export const cloudKind = onThisComputer ? 'launcher' : 'otherComputer';

/** The launcher's `--sync-dir`, which it serves only to its own computer. */
export const openCloud = () => ({
    async readFiles() {
        if (!onThisComputer) return null;

        const { data } = await axios.get('/sync', { timeout: TIMEOUT_MS });
        return data.files ?? null;
    },

    writeFile: (name, text) =>
        axios.put(`/sync/${name}`, text, { timeout: TIMEOUT_MS, headers: { 'Content-Type': 'text/plain' } }),
});

export function onCloudChanged() {}
