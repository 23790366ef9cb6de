/** A dim level is the share of its daytime light that the screen gives at night, on every platform. */

// Colour values, and iOS's brightness, go by how bright a thing looks, which is about this root of its light.
const GAMMA = 2.2;

/** What a colour value, or a brightness that goes by looks, is multiplied by to give `level` (0 to 1) of its light. */
export const lookOf = level => level ** (1 / GAMMA);
