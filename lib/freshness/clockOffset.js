import { MINUTE, SECOND } from '../time.js';

const TOLERATED = MINUTE;
// Smaller changes are the network's delay, and following them would make minutes flicker.
const JITTER = 10 * SECOND;

export const TRUSTED_CLOCK = { offset: 0, lastReply: null };

const agrees = ({ serverAt, headerAt }) => headerAt !== null && Math.abs(serverAt - headerAt) <= MINUTE;

/**
 * What to add to the device's clock, after a reply `{ deviceAt, serverAt, headerAt }`. A frozen feed or one wrong
 * server must not move the board, so it takes two replies whose HTTP date and feed header agree and both advance.
 */
export function observeClock({ offset, lastReply }, reply) {
    const error = reply.serverAt - reply.deviceAt;
    if (Math.abs(error) <= TOLERATED) return { offset: 0, lastReply: null };
    if (!agrees(reply)) return { offset, lastReply: null };

    const advanced = lastReply && reply.serverAt > lastReply.serverAt && reply.headerAt > lastReply.headerAt;
    return { offset: advanced && Math.abs(error - offset) > JITTER ? error : offset, lastReply: reply };
}
