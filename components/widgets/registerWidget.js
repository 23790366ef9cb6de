/** A browser has no widgets: it has the /widget page. */
export function registerWidget() {}
