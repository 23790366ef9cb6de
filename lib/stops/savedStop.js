import * as v from 'valibot';

import { MAX_LINES } from './selection.js';

export const MAX_SAVED_STOPS = 50;
export const MAX_NAME_LENGTH = 40;

// Short of the last four-digit year, so that a later stamp always exists.
const LAST_STAMP = Date.UTC(9999, 0, 1);

export const idSchema = v.pipe(v.string(), v.nonEmpty());

export const stampSchema = v.pipe(
    v.string(),
    v.isoTimestamp(),
    v.check(stamp => Date.parse(stamp) < LAST_STAMP),
);

const degrees = limit => v.pipe(v.number(), v.minValue(-limit), v.maxValue(limit));

export const savedStopSchema = v.object({
    id: idSchema,
    regionId: idSchema,
    stopKey: idSchema,
    name: v.string(),
    customName: v.nullable(v.string()),
    code: v.nullable(v.string()),
    lat: degrees(90),
    lon: degrees(180),
    lineIds: v.pipe(v.array(v.string()), v.minLength(1), v.maxLength(MAX_LINES)),
    lineNames: v.optional(v.record(v.string(), v.string())),
    directions: v.optional(v.record(v.string(), v.picklist([0, 1]))),
    order: v.pipe(v.number(), v.safeInteger()),
    createdAt: stampSchema,
    updatedAt: stampSchema,
});

export const stopTitle = savedStop => savedStop.customName ?? savedStop.name;

/** A saved stop's line by the name that it had when saved. */
export const savedLineName = (savedStop, lineId) => savedStop.lineNames?.[lineId] ?? lineId;

/** The address of Choose Lines for a saved stop. */
export const editParams = ({ regionId, stopKey, id }) => ({ region: regionId, stop: stopKey, saved: id });

/** The `customName` for what the user typed. Nothing, or the stop's own name, means no custom name. */
export function customNameFrom(text, savedStop) {
    const name = text.replace(/\s+/g, ' ').trim();
    return name === '' || name === savedStop.name ? null : name;
}

/** What a saved stop takes from a timetable: the ids, and what it takes to find them again when they change. */
export function watchedFields({ stop, lineIds, lineNames, directions = {} }) {
    const { stopKey, name, code, lat, lon } = stop;
    return { stopKey, name, code: code || null, lat, lon, lineIds, lineNames, directions };
}
