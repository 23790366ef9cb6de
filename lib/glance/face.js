import { t } from '../text/index.js';
import { emptySnapshot, SNAPSHOT_VERSION } from './snapshot.js';
import { entriesFrom } from './timeline.js';

/** The snapshot in `text`. For one that is missing, damaged or of another version, one that says to open the app. */
export function readSnapshot(text) {
    const unwritten = emptySnapshot(t('glance.openApp'));
    try {
        const snapshot = JSON.parse(text);
        return snapshot?.version === SNAPSHOT_VERSION ? snapshot : unwritten;
    } catch {
        return unwritten;
    }
}

/** What a stop, by default the selected one, shows at `now`. Swift picks a `Face` in the same way. */
export function faceAt(snapshot, now, index = snapshot.selected) {
    const { title, url, buses, entries } = snapshot.stops[index];
    const [entry] = entriesFrom(entries, now);
    return { title, url, buses: entry.buses.map(bus => buses[bus]), note: entry.note };
}

/** A face for a drawing that may stay up for longer than a prediction counts, and so calls none of them live. */
export const lastingFace = face => ({
    ...face,
    buses: face.buses.map(bus => (bus.live ? { ...bus, live: false, tag: t('glance.lastEstimate') } : bus)),
});
