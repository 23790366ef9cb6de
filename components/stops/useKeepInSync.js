import { useEffect } from 'react';

import { syncNow } from '../../lib/state/sync';
import { MINUTE } from '../../lib/time';
import useEvery from '../ui/useEvery';

/** Follows what other devices do to the saved stops, from when a screen opens and for as long as it stays. */
export default function useKeepInSync() {
    useEffect(() => void syncNow(), []);
    useEvery(4 * MINUTE, syncNow);
}
