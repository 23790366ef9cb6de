import { parseArgs } from 'node:util';

import { Fault } from '../lib/Fault.js';
import { arrivalsReport } from './arrivalsReport.js';
import { withFileSource } from './fileSource.js';
import { NODE_UNPACKING } from './gunzip.js';

export const FILE_FLAGS = ['gtfs', 'trip-updates', 'vehicle-positions'];

const OPTIONS = {
    ...Object.fromEntries(FILE_FLAGS.map(flag => [flag, { type: 'string' }])),
    stop: { type: 'string', multiple: true },
    at: { type: 'string' },
    json: { type: 'boolean' },
};

const reportInNode = flags =>
    arrivalsReport(flags, { withSource: withFileSource, unpacking: NODE_UNPACKING, clock: Date.now() });

export async function arrivalsCommand(argv, report = reportInNode) {
    const { values: flags } = parseArgs({ args: argv, options: OPTIONS });
    const missing = ['gtfs', 'stop'].find(flag => !flags[flag]);
    if (missing) throw new Fault('flagRequired', { flag: missing });

    console.log(await report(flags));
}
