import * as v from 'valibot';

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
export const DIM_LEVELS = { min: 10, max: 60 };

const time = v.pipe(v.string(), v.regex(/^([01]\d|2[0-3]):[0-5]\d$/));

/** The rules for each setting, shared by the form, the stored settings and a board's address. */
export const wallSettingsSchema = v.object({
    enabled: v.boolean(),
    days: v.pipe(v.array(v.picklist(EVERY_DAY)), v.minLength(1)),
    start: time,
    end: time,
    dimStart: time,
    dimEnd: time,
    dimLevel: v.pipe(v.number(), v.integer(), v.minValue(DIM_LEVELS.min), v.maxValue(DIM_LEVELS.max)),
    stayOnWhilePaused: v.boolean(),
});

export const DEFAULT_WALL_SETTINGS = {
    enabled: false,
    days: EVERY_DAY,
    start: '00:00',
    end: '00:00',
    dimStart: '22:00',
    dimEnd: '06:00',
    dimLevel: 30,
    stayOnWhilePaused: false,
};

export const isValidSetting = (name, value) => v.is(wallSettingsSchema.entries[name], value);
