/** Instants are epoch milliseconds. A day is a calendar date, counted in days since 1970-01-01. */
import { offsetAt } from './zones.js';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const DAY_SECONDS = DAY / SECOND;

export const dayAt = (instant, timeZone) => Math.floor((instant + offsetAt(instant, timeZone)) / DAY);

/** The instant at which a zone's clocks read `wallTime`, given as if that were UTC. */
export const instantAt = (wallTime, timeZone) => wallTime - offsetAt(wallTime - offsetAt(wallTime, timeZone), timeZone);

/** The instant from which a service day's times count: noon minus 12 hours, which is not midnight when clocks change. */
export const serviceDayStart = (day, timeZone) => instantAt(day * DAY + 12 * HOUR, timeZone) - 12 * HOUR;

/** 0 is Sunday. */
export const weekdayOf = day => (((day + 4) % 7) + 7) % 7;

export const isoInstant = instant => new Date(instant).toISOString();

export const isoDate = day => isoInstant(day * DAY).slice(0, 10);

export const clockTime = (instant, timeZone) => isoInstant(instant + offsetAt(instant, timeZone)).slice(11, 16);

/** The day of `YYYYMMDD` or `YYYY-MM-DD`, or null. */
export function parseDay(text) {
    const [, year, month, date] = /^(\d{4})-?(\d\d)-?(\d\d)$/.exec(text) ?? [];
    const day = Date.UTC(year, month - 1, date) / DAY;
    return year && isoDate(day) === `${year}-${month}-${date}` ? day : null;
}
