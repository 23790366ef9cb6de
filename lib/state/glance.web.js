/** A browser has no widgets to feed. Its /widget page reads the board itself. */
export function startGlance() {}
