/** Instants are epoch milliseconds. A day is a calendar date, counted in days since 1970-01-01. */

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const DAY_SECONDS = DAY / SECOND;

// Every zone changes its offset on a quarter hour, so one look-up serves a whole quarter.
const QUARTER = 15 * MINUTE;
const MAX_CACHED_QUARTERS = 1024;
const zones = new Map();

function zoneNamed(timeZone) {
    if (!zones.has(timeZone)) {
        const numeric = { year: 'numeric', month: 'numeric', day: 'numeric', hour: 'numeric', minute: 'numeric' };
        const format = new Intl.DateTimeFormat('en-US', { ...numeric, hourCycle: 'h23', timeZone });
        zones.set(timeZone, { format, offsets: new Map() });
    }
    return zones.get(timeZone);
}

/** Reads `format`'s text, since Hermes has faults in both `formatToParts` and dayjs's time zone plugin. */
function offsetAt(instant, timeZone) {
    const { format, offsets } = zoneNamed(timeZone);
    const quarter = Math.floor(instant / QUARTER) * QUARTER;

    if (!offsets.has(quarter)) {
        if (offsets.size >= MAX_CACHED_QUARTERS) offsets.clear();
        const [month, day, year, hour, minute] = format.format(quarter).match(/\d+/g).map(Number);
        offsets.set(quarter, Date.UTC(year, month - 1, day, hour % 24, minute) - quarter);
    }
    return offsets.get(quarter);
}

export function isTimeZone(name) {
    try {
        return Boolean(name && zoneNamed(name));
    } catch {
        return false;
    }
}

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
