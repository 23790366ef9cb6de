/** A phone app carries its own files, and its store updates them. */
export function keepAppOffline() {}

export function checkForNewBuild() {}
