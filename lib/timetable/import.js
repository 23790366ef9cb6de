import { Fault } from '../Fault.js';
import { runAwaiting } from '../steps.js';
import { buildCalendar } from './build/calendar.js';
import { buildLines, stopColumns, indexPatterns } from './build/network.js';
import { findPoles } from './build/poles.js';
import { buildShapes } from './build/shapes.js';
import { checkLosses, checkRuns } from './build/soundness.js';
import { layOutTrips } from './build/trips.js';
import { pack } from './format.js';
import { readFeed } from './gtfs/readFeed.js';

/** Packed bytes read in one step, few enough for the UI thread of an engine with no JIT. */
export const SHORT_PIECE = 1 << 11;

const LONG_PIECE = 1 << 16;
const platformGunzip = typeof DecompressionStream === 'undefined' ? null : () => new DecompressionStream('gzip');

/**
 * Turns a GTFS zip into the stored timetable's bytes, in short steps. A step yields the share of the zip read so far,
 * or nothing once it is all read. `source` is `{ size, read(offset, length) }`, so the zip is never in memory whole.
 * Steps yield promises only when `read` returns them or there is a `gunzip`.
 */
export function* importSteps(source, { pieceSize = LONG_PIECE, gunzip = null } = {}) {
    const draft = yield* readFeed(source, { pieceSize, gunzip });

    const { shapes, shapeNumbers } = yield* buildShapes(draft);
    const service = yield* layOutTrips(draft, shapeNumbers);
    const calendar = yield* buildCalendar(draft, service.trips);
    checkLosses(draft, calendar);
    checkRuns(draft, calendar);
    if (calendar.firstDay > calendar.lastDay) throw new Fault('noService');

    const listed = stopColumns(draft);
    const stops = { ...listed, ...(yield* findPoles(listed, service)) };
    const lines = buildLines(draft);

    return yield* pack({
        timezone: draft.timezone,
        problems: draft.problems,
        texts: draft.texts.toGroups(),
        stopIds: draft.stopIds.toIndex(),
        tripIds: draft.tripIds.toIndex(),
        stops,
        lines,
        shapes,
        calendar,
        ...service,
        ...(yield* indexPatterns(service, stops, lines)),
    });
}

/** Resolves to the stored timetable's bytes, with the platform inflating where it can. `onProgress` hears every step. */
export const importTimetable = (source, { onProgress, ...unpacking } = {}) =>
    runAwaiting(importSteps(source, { gunzip: platformGunzip, ...unpacking }), share => onProgress?.(share ?? 1));
