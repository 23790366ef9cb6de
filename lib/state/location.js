import { create } from 'zustand';

import { locate } from '../device/location';
import { regionAt } from '../stops/nearby';
import { setCurrentRegion, useRegions } from './regions';

const PATIENCE_MS = 10_000;
const UNAVAILABLE = { status: 'unavailable' };

/**
 * `status` is how the last check ended: 'found', 'denied', 'unasked' or 'unavailable', and 'unknown' before the first.
 * The position is never stored.
 */
export const useLocation = create(() => ({ status: 'unknown', position: null, locating: false }));

let latestCheck = 0;

function settle(check, { status, position = null }) {
    if (check !== latestCheck) return;

    useLocation.setState({ status, position, locating: false });
    const region = position && regionAt(useRegions.getState().regions, position);
    if (region) setCurrentRegion(region.id);
}

/** Updates the position and the current region. Resolves within 10 s; a fix that comes later still counts. */
export function recheckLocation({ ask = false } = {}) {
    const check = ++latestCheck;
    useLocation.setState({ locating: true });

    return new Promise(resolve => {
        const timer = setTimeout(finish, PATIENCE_MS, UNAVAILABLE);
        function finish(result) {
            clearTimeout(timer);
            resolve(settle(check, result));
        }
        locate({ ask }).then(finish, () => finish(UNAVAILABLE));
    });
}

/** Why the location gives no region, as a key under `location` in the language files. */
export const useLocationTrouble = () =>
    useLocation(({ status, position, locating }) =>
        locating || status === 'unknown' ? 'locating' : position ? 'outside' : status,
    );
