import { runToEnd } from '../../lib/steps.js';
import { importSteps } from '../../lib/timetable/import.js';
import { openTimetable } from '../../lib/timetable/Timetable.js';

export const bytesSource = bytes => ({
    size: bytes.length,
    read: (offset, length) => bytes.subarray(offset, offset + length),
});

export const importZip = (zip, options) => runToEnd(importSteps(bytesSource(zip), options));

export const openZip = zip => openTimetable(importZip(zip));
