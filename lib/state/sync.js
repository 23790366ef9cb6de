export function startSync() {}
