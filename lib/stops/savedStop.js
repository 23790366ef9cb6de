import * as v from 'valibot';

import { dictionaryOf, dictionarySchema, entryOf } from '../dictionary.js';
import { stopName } from '../timetable/names.js';
import { MAX_LINES } from './selection.js';

export const MAX_SAVED_STOPS = 50;
export const MAX_NAME_LENGTH = 40;
export const MAX_WALK_MINUTES = 60;

// Short of the last four-digit year, so that a later stamp always exists.
const LAST_STAMP = Date.UTC(9999, 0, 1);

export const idSchema = v.pipe(v.string(), v.nonEmpty());

export const stampSchema = v.pipe(
    v.string(),
    v.isoTimestamp(),
    v.check(stamp => Date.parse(stamp) < LAST_STAMP),
);

const walkSchema = v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_WALK_MINUTES));

const degrees = limit => v.pipe(v.number(), v.minValue(-limit), v.maxValue(limit));

/** Where a stop was last moved to, and when. A move has a stamp of its own, so that it competes with no edit. */
export const moveFields = {
    rank: v.optional(v.array(v.pipe(v.number(), v.minValue(-1e15), v.maxValue(1e15)))),
    movedAt: v.optional(stampSchema),
};

/**
 * A SavedStop is a Selection as it was when saved, with what it takes to find it again when the ids change. Fields that
 * only a later version knows are kept.
 */
export const savedStopSchema = v.looseObject({
    id: idSchema,
    regionId: idSchema,
    stopKey: idSchema,
    name: v.string(),
    customName: v.nullable(v.string()),
    code: v.nullable(v.string()),
    lat: degrees(90),
    lon: degrees(180),
    lineIds: v.pipe(v.array(v.string()), v.minLength(1), v.maxLength(MAX_LINES)),
    lineNames: v.optional(dictionarySchema(v.string())),
    lineTypes: v.optional(dictionarySchema(v.nullable(v.number()))),
    directions: v.optional(dictionarySchema(v.picklist([0, 1]))),
    walkMinutes: v.optional(walkSchema),
    order: v.pipe(v.number(), v.safeInteger()),
    createdAt: stampSchema,
    updatedAt: stampSchema,
    ...moveFields,
});

/** What `watchedFields` gives, with its region. */
export const targetSchema = v.omit(savedStopSchema, ['id', 'customName', 'order', 'createdAt', 'updatedAt']);

export const stopTitle = savedStop => savedStop.customName ?? stopName(savedStop);

/** A saved stop's line by the name that it had when saved. */
export const savedLineName = (savedStop, lineId) => entryOf(savedStop.lineNames, lineId) ?? lineId;

/** The address of Choose Lines for a saved stop. */
export const editParams = ({ regionId, stopKey, id }) => ({ region: regionId, stop: stopKey, saved: id });

/** The `customName` for what the user typed. Nothing, or the stop's own name, means no custom name. */
export function customNameFrom(text, savedStop) {
    const name = text.replace(/\s+/g, ' ').trim();
    return name === '' || name === stopName(savedStop) ? null : name;
}

/** The `walkMinutes` for what the user typed: undefined for nothing or 0, and NaN for what is no walk time. */
export function walkFrom(text) {
    const digits = text.normalize('NFKC').trim();
    if (/^0*$/.test(digits)) return undefined;
    return /^\d+$/.test(digits) && v.is(walkSchema, Number(digits)) ? Number(digits) : NaN;
}

/** What a saved stop takes from a timetable: the ids, and what it takes to find them again when they change. */
export function watchedFields(timetable, { stopKey, lineIds, directions = {} }) {
    const { name, code, lat, lon } = timetable.stop(stopKey);
    const ofLines = field => dictionaryOf(lineIds.map(id => [id, timetable.line(id)[field]]));
    return {
        stopKey,
        name,
        code,
        // As the feed has it.
        lat: lat ?? 0,
        lon: lon ?? 0,
        lineIds,
        lineNames: ofLines('shortName'),
        lineTypes: ofLines('type'),
        directions,
    };
}
