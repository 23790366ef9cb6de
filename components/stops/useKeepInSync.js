import { syncNow } from '../../lib/state/sync';
import { MINUTE } from '../../lib/time';
import useEvery from '../ui/useEvery';

/** For a screen that may stay open for hours: follows what other devices do to the saved stops. */
export default function useKeepInSync() {
    useEvery(4 * MINUTE, syncNow);
}
