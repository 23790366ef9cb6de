/** A TV has no widgets: it has the top shelf. */
export function registerWidget() {}
