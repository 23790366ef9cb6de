import { receiveRealtime } from '../realtime/receive.js';

/** For each part of a Feed, what makes it from `{ timetable, lineIds, previous, now }` and its kinds' bytes. */
export const DECODERS = { realtime: receiveRealtime };

/** The parts of `feed` that change with a reply, which holds the feeds of all these `kinds`. */
export function decodeReply(feed, kinds, bytes, context) {
    const inputs = Object.fromEntries(kinds.map(({ input }) => [input, bytes]));
    const parts = [...new Set(kinds.map(({ part }) => part))];
    return Object.fromEntries(
        parts.map(part => [part, DECODERS[part]({ ...context, ...inputs, previous: feed[part] })]),
    );
}
