import { useMemo, useSyncExternalStore } from 'react';

import { isAppVisible, onAppVisibility } from '../device/appVisibility';
import { boardNow, useClock } from './clock';
import { useConnection, useLive } from './live';
import { watchSelection } from './poller';
import { useRegions } from './regions';
import { useTimetables } from './timetables';

const STORES = [useLive, useTimetables, useConnection, useClock, useRegions];

/**
 * A value that follows a selection's data and the clock: `{ get, subscribe }`. While it has a subscriber, the selection
 * is polled. `derive(now, last)` returns `{ value, changesAt }`; returning `last` as the value notifies nobody.
 */
export function liveSource(selection, derive) {
    let { value } = derive(boardNow());

    function subscribe(listener) {
        let timer;

        function update() {
            clearTimeout(timer);
            if (!isAppVisible()) return;

            const now = boardNow();
            const next = derive(now, value);
            timer = setTimeout(update, next.changesAt - now);
            if (next.value === value) return;
            value = next.value;
            listener();
        }

        const stops = [
            watchSelection(selection),
            onAppVisibility(update),
            ...STORES.map(store => store.subscribe(update)),
        ];
        update();
        return () => {
            stops.forEach(stop => stop());
            clearTimeout(timer);
        };
    }

    return { get: () => value, subscribe };
}

const neverChanges = () => () => {};

/** The value of `sourceOf(selection)`. It rests while not `active`, and starts over only when the selection differs. */
export function useLiveSource(sourceOf, selection, active) {
    const text = JSON.stringify(selection);
    const source = useMemo(() => sourceOf(JSON.parse(text)), [sourceOf, text]);
    return useSyncExternalStore(active ? source.subscribe : neverChanges, source.get);
}
