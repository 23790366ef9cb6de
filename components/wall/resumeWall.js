export function resumeWall() {}
