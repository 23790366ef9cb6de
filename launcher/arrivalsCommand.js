import { parseArgs } from 'node:util';

import { Fault } from '../lib/Fault.js';
import { REALTIME_KINDS } from '../lib/feeds/kinds.js';
import { arrivalsReport } from './arrivalsReport.js';
import { withFileSource } from './fileSource.js';
import { NODE_UNPACKING } from './gunzip.js';

export const FILE_FLAGS = ['gtfs', ...REALTIME_KINDS.map(({ name }) => name)];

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

    const { output, warnings } = await report(flags);
    warnings.forEach(warning => console.error(`bus-board: ${warning}`));
    console.log(output);
}
