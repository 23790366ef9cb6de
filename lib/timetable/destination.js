import { memoByObject } from '../memo.js';

/** Whether a line's name starts most of its headsigns. Where it starts fewer, it is a street: "86 St" on line 86. */
const namesItself = memoByObject(
    ({ shortName, headsigns }) =>
        headsigns.filter(sign => sign.startsWith(`${shortName} `)).length * 2 > headsigns.length,
);

/** A headsign as it is shown beside its line's badge. Some feeds start each with the line's name. */
export const destinationOf = (line, headsign) =>
    namesItself(line) && headsign.startsWith(`${line.shortName} `)
        ? headsign.slice(line.shortName.length + 1)
        : headsign;
