import { useMemo, useSyncExternalStore } from 'react';

import { boardSource, busSource } from '../feeds/sources';
import { useDismissedAlerts } from './alerts';
import { feeds } from './feeds';

const neverChanges = () => () => {};

/** A source's value. It rests while not `active`, and starts over only when its arguments differ. */
function useSource(sourceOf, target, { active = true, ...options } = {}) {
    const text = JSON.stringify([target, options]);
    const source = useMemo(() => sourceOf(feeds, ...JSON.parse(text)), [sourceOf, text]);
    return useSyncExternalStore(active ? source.subscribe : neverChanges, source.get);
}

/** A target's Board. It polls while `active` and the app is visible. Other options are `describeBoard`'s. */
export const useBoard = (target, options) =>
    useSource(boardSource, target, { ...options, dismissed: useDismissedAlerts(({ keys }) => keys) });

/** The buses under way on a Selection's lines. */
export const useBuses = (selection, options) => useSource(busSource, selection, options);
