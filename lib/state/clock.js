import { create } from 'zustand';

import { observeClock, TRUSTED_CLOCK } from '../freshness/clockOffset';

export const useClock = create(() => TRUSTED_CLOCK);

/** The device's time, corrected when the agency's server has shown it to be wrong. */
export const boardNow = () => Date.now() + useClock.getState().offset;

/** Weighs a realtime reply's times against the device's. Returns whether that moved `boardNow`. */
export function checkClock({ serverAt, headerAt }) {
    if (serverAt === null) return false;

    const before = useClock.getState();
    const after = observeClock(before, { serverAt, headerAt, deviceAt: Date.now() });
    useClock.setState(after);
    return after.offset !== before.offset;
}
