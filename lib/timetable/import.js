import { Fault } from '../Fault.js';
import { finish } from '../steps.js';
import { buildCalendar } from './build/calendar.js';
import { buildLines, buildStops, indexPatterns } from './build/network.js';
import { buildShapes } from './build/shapes.js';
import { buildTrips } from './build/trips.js';
import { pack } from './format.js';
import { readFeed } from './gtfs/readFeed.js';

/** Packed bytes read in one step: the first for speed, the second for steps short enough for a phone's UI thread. */
export const PIECE_SIZE = { fast: 1 << 15, short: 1 << 11 };

/**
 * Turns a GTFS zip into the stored timetable's bytes, in short steps. A step yields the share of the zip read so far,
 * or nothing once it is all read. `source` is `{ size, read(offset, length) }`, so the zip is never in memory whole.
 */
export function* importSteps(source, pieceSize = PIECE_SIZE.fast) {
    const draft = yield* readFeed(source, pieceSize);

    const { shapes, shapeNumbers } = yield* buildShapes(draft);
    const service = yield* buildTrips(draft, shapeNumbers);
    const calendar = yield* buildCalendar(draft, service.trips);
    if (calendar.firstDay > calendar.lastDay) throw new Fault('noService');

    const stops = buildStops(draft);
    yield;
    const lines = buildLines(draft);

    return yield* pack({
        timezone: draft.timezone,
        texts: draft.texts.toGroups(),
        stopIds: draft.stopIds.toIndex(),
        tripIds: draft.tripIds.toIndex(),
        stops,
        lines,
        shapes,
        calendar,
        ...service,
        ...(yield* indexPatterns(service, stops, lines.length)),
    });
}

export const importTimetable = (source, onProgress) =>
    finish(importSteps(source), share => share !== undefined && onProgress?.(share));
