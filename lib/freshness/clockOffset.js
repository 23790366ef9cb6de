import { MINUTE, SECOND } from '../time.js';

const TOLERATED = MINUTE;

/** Smaller differences are the network's delay, and following them would make minutes flicker. */
export const JITTER = 10 * SECOND;

/** `offset` is added to the device's clock. `lastCorrection` outlives it. While `inDoubt`, another reply will tell. */
export const TRUSTED_CLOCK = { offset: 0, lastCorrection: 0, lastReply: null, inDoubt: false };

const agrees = ({ serverAt, headerAt }) => headerAt !== null && Math.abs(serverAt - headerAt) <= MINUTE;

/**
 * The clock after a reply `{ deviceAt, serverAt, headerAt }`. A frozen feed or one wrong server must not move the board,
 * so it takes two replies whose HTTP date and feed header agree and both advance, or one that repeats the last correction.
 */
export function observeClock(clock, reply) {
    const { offset, lastCorrection, lastReply } = clock;
    const error = reply.serverAt - reply.deviceAt;
    if (Math.abs(error) <= TOLERATED) return TRUSTED_CLOCK;
    if (!agrees(reply)) return { ...clock, lastReply: null, inDoubt: false };

    const isNear = other => Math.abs(error - other) <= JITTER;
    const ticking = !lastReply || reply.serverAt > lastReply.serverAt;
    const proven = (lastReply && ticking && reply.headerAt > lastReply.headerAt) || isNear(lastCorrection);

    if (isNear(offset)) return { ...clock, lastReply: reply, inDoubt: false };
    if (proven) return { offset: error, lastCorrection: error, lastReply: reply, inDoubt: false };
    return { ...clock, lastReply: reply, inDoubt: ticking && Math.abs(error - offset) > TOLERATED };
}
