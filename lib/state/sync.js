export function startSync() {}

export async function syncNow() {}
