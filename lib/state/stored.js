import { create } from 'zustand';

import { listValues, onValueChangedElsewhere, readValue, writeValue } from '../device/keyValue';
import { logError } from '../device/log';
import { storedFormat } from '../storedFormat';
import { t } from '../text';
import { showToast } from './toast';

/** Every stored text by name, once read. A store that is made later, by a screen that loads late, starts from here. */
const useTexts = create(() => ({ texts: null }));

const reporting = key => error => {
    logError('storage', error);
    showToast(t(key));
    return null;
};
const readOrReport = name => readValue(name).catch(reporting('storage.unreadable'));

/** Resolves once every stored store holds what the device had. */
export async function loadStoredState() {
    const names = (await listValues().catch(reporting('storage.unreadable'))) ?? [];
    useTexts.setState({ texts: new Map(await Promise.all(names.map(async name => [name, await readOrReport(name)]))) });
}

async function keepUnreadable(name, text, error) {
    if (text === useTexts.getState().texts?.get(`${name}.unreadable`)) return;
    reporting('storage.unreadable')(error);
    await writeValue(`${name}.unreadable`, text).catch(reporting('storage.unwritable'));
}

/**
 * A zustand store whose whole state is kept on the device, in a `storedFormat`. A value that cannot be read is copied to
 * `<name>.unreadable` before anything can replace it.
 */
export function createStoredStore({ name, initial, ...formatOptions }) {
    const format = storedFormat(formatOptions);
    const useStore = create(() => initial);
    let onDevice = initial;

    function take(text) {
        if (typeof text !== 'string') return;
        try {
            onDevice = format.decode(text);
        } catch (error) {
            return void keepUnreadable(name, text, error);
        }
        useStore.setState(onDevice, true);
    }

    useStore.subscribe(state => {
        if (state === onDevice) return;
        onDevice = state;
        writeValue(name, format.encode(state)).catch(reporting('storage.unwritable'));
    });
    take(useTexts.getState().texts?.get(name));
    useTexts.subscribe(({ texts }) => take(texts.get(name)));
    onValueChangedElsewhere(name, async () => take(await readOrReport(name)));

    return useStore;
}
