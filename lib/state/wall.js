export function startWall() {}
