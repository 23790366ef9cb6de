import { strToU8, zipSync } from 'fflate';

/** A GTFS zip from `{ agency: [header, ...rows], ... }`, where each is a line of CSV. */
export const zipOfTables = tables =>
    zipSync(
        Object.fromEntries(Object.entries(tables).map(([name, lines]) => [`${name}.txt`, strToU8(lines.join('\n'))])),
    );

export const DAILY_CALENDAR = [
    'service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date',
    'daily,1,1,1,1,1,1,1,20260101,20271231',
];

export const gtfsTime = minutes => `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}:00`;
