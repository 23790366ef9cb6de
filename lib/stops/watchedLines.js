import { withDistinctColors } from '../lineColors.js';
import { memoByObject } from '../memo.js';

const linesOf = memoByObject(
    (timetable, ...lineIds) =>
        new Map(withDistinctColors(lineIds.flatMap(id => timetable.line(id) ?? [])).map(line => [line.id, line])),
);

/** A board's lines by id, in the colours that they have on every screen. */
export const watchedLines = (timetable, lineIds) => linesOf(timetable, ...lineIds);
