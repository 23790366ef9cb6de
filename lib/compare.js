/** Orders texts by code unit, which is the same on every device and in every language. */
export const compareText = (a, b) => (a < b ? -1 : a > b ? 1 : 0);

/** Whether two pieces of plain data are written the same as JSON. */
export const isSameJson = (a, b) => JSON.stringify(a) === JSON.stringify(b);
