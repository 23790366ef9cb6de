import * as v from 'valibot';
import { create } from 'zustand';

import { onValueChangedElsewhere, readValue, writeValue } from '../device/keyValue';
import { t } from '../text';
import { showToast } from './toast';

const loads = [];
let loading = false;

/** Resolves once every stored store holds what the device had. */
export function loadStoredState() {
    loading = true;
    return Promise.all(loads.map(load => load()));
}

/**
 * A zustand store whose whole state is kept on the device as `{ version, state }`.
 * A value that is damaged or of another version is copied to `<name>.unreadable` before anything can replace it.
 */
export function createStoredStore({ name, version, schema, initial }) {
    // Screens load late, and a store that only they import would start empty and overwrite what the device has.
    if (loading) throw new Error(`The store ${name} must be imported before the app starts.`);

    const useStore = create(() => initial);
    const envelope = v.pipe(v.string(), v.parseJson(), v.object({ version: v.literal(version), state: schema }));
    let onDevice = initial;

    async function load() {
        const text = await readValue(name);
        if (text === null) return;

        const parsed = v.safeParse(envelope, text);
        if (parsed.success) {
            onDevice = parsed.output.state;
            useStore.setState(onDevice, true);
        } else if (text !== (await readValue(`${name}.unreadable`))) {
            await writeValue(`${name}.unreadable`, text);
            showToast(t('storage.unreadable'));
        }
    }

    const loadOrReport = () => load().catch(() => showToast(t('storage.unreadable')));

    useStore.subscribe(state => {
        if (state === onDevice) return;
        onDevice = state;
        writeValue(name, JSON.stringify({ version, state })).catch(() => showToast(t('storage.unwritable')));
    });
    onValueChangedElsewhere(name, loadOrReport);
    loads.push(loadOrReport);

    return useStore;
}
