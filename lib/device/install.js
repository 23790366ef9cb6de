/** A phone's app is always installed, keeps its data, and has no manifest. */
export const isInstalled = () => true;

export function askToKeepData() {}

export function installOnThisAddress() {}
