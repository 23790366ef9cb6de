import * as v from 'valibot';

import { stopListSchema } from './stopList.js';

const FORMAT = 'bus-board-stops';
const VERSION = 1;

export const MAX_FILE_BYTES = 256 * 1024;

const headerSchema = v.pipe(
    v.string(),
    v.parseJson(),
    v.looseObject({ format: v.literal(FORMAT), version: v.number() }),
);

export const syncFileName = deviceId => `bus-board-${deviceId}.json`;

/** Also true of the copies that cloud clients make, such as `bus-board-… (1).json`. */
export const isSyncFileName = name => /^bus-board-.+\.json$/.test(name);

export const encodeSyncFile = list => `${JSON.stringify({ format: FORMAT, version: VERSION, ...list }, null, 2)}\n`;

/** `{ list }`, or `{ problem }`: 'tooLarge', 'newer' or 'damaged'. A file counts whole or not at all. */
export function decodeSyncFile(text) {
    if (text.length > MAX_FILE_BYTES) return { problem: 'tooLarge' };

    const header = v.safeParse(headerSchema, text);
    if (!header.success) return { problem: 'damaged' };
    if (header.output.version > VERSION) return { problem: 'newer' };

    const body = v.safeParse(stopListSchema, header.output);
    return body.success && header.output.version === VERSION ? { list: body.output } : { problem: 'damaged' };
}
