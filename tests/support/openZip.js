import { importTimetable } from '../../lib/timetable/import.js';
import { openTimetable } from '../../lib/timetable/Timetable.js';

export const bytesSource = bytes => ({
    size: bytes.length,
    read: (offset, length) => bytes.subarray(offset, offset + length),
});

export const openZip = zip => openTimetable(importTimetable(bytesSource(zip)));
