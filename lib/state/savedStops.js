import { useSyncExternalStore } from 'react';
import * as v from 'valibot';
import { create } from 'zustand';

import { isSameJson } from '../compare';
import { newId } from '../device/ids';
import { askToKeepData } from '../device/install';
import { withStopAdded, withStopChanged, withStopDeleted, withStopMoved } from '../sync/edits';
import { EMPTY_LIST, mergeLists, retireOldTombstones, stopListSchema } from '../sync/stopList';
import { boardKeyOf, shownFor, shownStops } from '../sync/twins';
import { createStoredStore } from './stored';

const useList = createStoredStore({ name: 'saved-stops', schema: stopListSchema, initial: EMPTY_LIST });

// Apart from the list, because each device has its own.
const useSelection = createStoredStore({
    name: 'selected-stop',
    schema: v.object({ id: v.nullable(v.string()) }),
    initial: { id: null },
});

/** What this tab has changed. Another tab that stores its list at the same moment would otherwise write over it. */
const useOwnChanges = create(() => EMPTY_LIST);

useList.subscribe(() => {
    const own = useOwnChanges.getState();
    if (own !== EMPTY_LIST) edit(list => mergeLists(list, own));
});

function noteChanges(before, after) {
    const newIn = part => after[part].filter(entry => !before[part].some(each => isSameJson(each, entry)));
    useOwnChanges.setState(own =>
        mergeLists(own, { ...after, stops: newIn('stops'), tombstones: newIn('tombstones') }),
    );
}

function edit(change) {
    const before = useList.getState();
    const after = change(before, Date.now());
    if (isSameJson(before, after)) return;

    // A stop shown only for being first must stay on the board when the order changes.
    const shown = selectedStop();
    if (shown && shown.id !== useSelection.getState().id) selectStop(shown.id);

    // A stop that did not change stays the same object, so that its board does not start over.
    const kept = stop => before.stops.find(each => isSameJson(each, stop)) ?? stop;
    noteChanges(before, after);
    useList.setState({ ...after, stops: after.stops.map(kept) }, true);
}

export const savedStops = () => shownStops(useList.getState());

const stopWithId = id => shownFor(useList.getState()).get(id) ?? null;

export const useSavedStops = () => useList(shownStops);

/** The saved stop with this id, or null. */
export const useSavedStop = id => useList(list => shownFor(list).get(id) ?? null);

/** The stop on the board: the one last selected, else the first, else null. */
export const selectedStop = () => stopWithId(useSelection.getState().id) ?? savedStops()[0] ?? null;

/** Calls back whenever `selectedStop()` may differ. Returns a function that stops listening. */
export function onSelectedStopChanged(listener) {
    const subscriptions = [useList, useSelection].map(store => store.subscribe(() => listener()));
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
}

export const useSelectedStop = () => useSyncExternalStore(onSelectedStopChanged, selectedStop);

/** The saved stop with this id, else the selected one. */
export function useStopOrSelected(id) {
    const selected = useSelectedStop();
    return useSavedStop(id) ?? selected;
}

/** Returns a function that stops listening. */
export const onSavedStopsChanged = listener => useList.subscribe(list => listener(shownStops(list)));

export const selectStop = id => useSelection.setState({ id });

/** Saves a stop and selects it. The same stop with the same lines is saved once. Throws a Fault when the list is full. */
export function addStop(watched) {
    const fields = { id: newId(), ...watched };
    const twin = savedStops().find(stop => boardKeyOf(stop) === boardKeyOf(fields));

    const { customName, walkMinutes } = watched;

    askToKeepData();
    if (!twin) edit((list, now) => withStopAdded(list, fields, now));
    else if (customName || walkMinutes)
        updateStop(twin.id, { ...(customName && { customName }), ...(walkMinutes && { walkMinutes }) });
    selectStop((twin ?? fields).id);
}

export const updateStop = (id, changes) => edit((list, now) => withStopChanged(list, id, changes, now));

export const moveStop = (id, by) => edit((list, now) => withStopMoved(list, id, by, now));

export const deleteStop = id => edit((list, now) => withStopDeleted(list, id, now));

/** Takes in what other devices have, and returns the whole list to hand back to them. */
export function mergeSyncedList(synced) {
    edit((list, now) => retireOldTombstones(mergeLists(list, synced), now));
    return useList.getState();
}
