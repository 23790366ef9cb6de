import { Fault } from '../Fault.js';
import { receiveAlerts } from '../realtime/alerts.js';
import { receiveRealtime } from '../realtime/receive.js';

/** For each part of a Feed, what makes it from `{ timetable, lineIds, previous, now }` and its kinds' bytes. */
export const DECODERS = { realtime: receiveRealtime, alerts: receiveAlerts };

/** The parts of `feed` that change with a reply, which holds the feeds of all these `kinds`. */
export function decodeReply(feed, kinds, bytes, context) {
    const inputs = Object.fromEntries(kinds.map(({ input }) => [input, bytes]));
    const parts = {};

    for (const { part, optional } of kinds) {
        try {
            parts[part] ??= DECODERS[part]({ ...context, ...inputs, previous: feed[part] });
        } catch (error) {
            if (!(optional && kinds.length > 1 && error instanceof Fault)) throw error;
        }
    }
    return parts;
}
