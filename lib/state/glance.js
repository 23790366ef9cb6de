export function startGlance() {}
