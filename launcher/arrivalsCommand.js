import { parseArgs } from 'node:util';

import { lineArrivals, toArrival } from '../lib/arrivals/arrivals.js';
import { lineOf } from '../lib/arrivals/Run.js';
import { describeDayAndTime, describeRows, figureText } from '../lib/arrivals/wording.js';
import { Fault } from '../lib/Fault.js';
import { checkLimit } from '../lib/limits.js';
import { receiveRealtime } from '../lib/realtime/receive.js';
import { t } from '../lib/text/index.js';
import { instantAt, parseDay } from '../lib/time.js';
import { importTimetable } from '../lib/timetable/import.js';
import { openTimetable } from '../lib/timetable/Timetable.js';
import { withFileSource } from './fileSource.js';
import { printable } from './terminal.js';

const OPTIONS = {
    gtfs: { type: 'string' },
    stop: { type: 'string', multiple: true },
    'trip-updates': { type: 'string' },
    'vehicle-positions': { type: 'string' },
    at: { type: 'string' },
    json: { type: 'boolean' },
};
const ISO_TIME = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?)(Z|[+-]\d\d:?\d\d)?$/i;

/** Checks `--at`, and returns its instant as a function of the agency's zone, which a time with no offset is in. */
function parseMoment(text) {
    if (text === undefined) return () => Date.now();

    const [, date, time, offset] = ISO_TIME.exec(text.trim()) ?? [];
    const parsed = parseDay(date) === null ? NaN : Date.parse(`${date}T${time}${offset ?? 'Z'}`);
    if (Number.isNaN(parsed)) throw new Fault('badMoment', { text });
    return zone => (offset ? parsed : instantAt(parsed, zone));
}

/** Runs `work` on a file, and names the file in any fault. */
function withFile(file, work) {
    return withFileSource(file, source => {
        try {
            return work(source);
        } catch (error) {
            throw error instanceof Fault ? new Fault('inFile', { file, cause: error.message }) : error;
        }
    });
}

function readRealtime(timetable, flags, now) {
    const feeds = { tripUpdates: flags['trip-updates'], vehiclePositions: flags['vehicle-positions'] };
    const { lineIds } = timetable;
    let previous = null;

    for (const [feed, file] of Object.entries(feeds).filter(([, path]) => path !== undefined)) {
        previous = withFile(file, ({ size, read }) => {
            checkLimit('realtime', size);
            return receiveRealtime({ timetable, lineIds, [feed]: read(0, size), previous, now });
        });
    }
    return previous;
}

const arrivalText = ({ tag, where, headsign, ...time }, i) =>
    [figureText(time), tag, where && `(${where})`, i > 0 && headsign && `→ ${headsign}`].filter(Boolean).join(' ');

function boardText(timetable, selection, lines, now) {
    const rows = describeRows({ timetable, selection, lines, now }).map(
        ({ line, headsign, arrivals, empty, notes }) => [
            `  ${line.shortName} → ${headsign}`,
            ...[...arrivals.map(arrivalText), ...(empty ? [`${empty.title}. ${empty.detail}`] : []), ...notes].map(
                text => `      ${text}`,
            ),
        ],
    );
    const { name, stopKey } = timetable.stop(selection.stopKey);
    const heading = `${name} (${stopKey}), ${describeDayAndTime(now, now, timetable.timezone)}`;
    return [heading, ...(rows.length > 0 ? rows.flat() : [`  ${t('row.noLines')}`])].map(printable).join('\n');
}

export async function arrivalsCommand(argv) {
    const { values: flags } = parseArgs({ args: argv, options: OPTIONS });
    const missing = ['gtfs', 'stop'].find(flag => !flags[flag]);
    if (missing) throw new Fault('flagRequired', { flag: missing });
    const momentIn = parseMoment(flags.at);

    const timetable = openTimetable(withFile(flags.gtfs, importTimetable));
    const stopKeys = [...new Set(flags.stop)];
    const unknown = stopKeys.find(stopKey => !timetable.stop(stopKey));
    if (unknown !== undefined) throw new Fault('unknownStop', { stop: unknown, file: flags.gtfs });

    const now = momentIn(timetable.timezone);
    const realtime = readRealtime(timetable, flags, now);
    // A diverted or extra trip can bring a line to a stop that its timetable never serves.
    const diverted = Object.values(realtime?.runs ?? {}).filter(run => run.journey);
    const visitors = diverted.map(run => lineOf(timetable, run));

    const boards = stopKeys.map(stopKey => {
        const selection = { stopKey, lineIds: [...new Set([...timetable.stop(stopKey).lineIds, ...visitors])] };
        const lines = lineArrivals({ timetable, realtime, selection, now });
        return { selection, lines: lines.filter(({ served, calls }) => served || calls.length > 0) };
    });

    if (flags.json) {
        const records = boards
            .flatMap(({ selection, lines }) =>
                lines.flatMap(({ calls }) => calls.map(call => ({ ...call, ...selection }))),
            )
            .sort((a, b) => a.at - b.at)
            .map(call => ({ stopId: call.stopKey, ...toArrival(call, now) }));
        console.log(JSON.stringify(records, null, 2));
    } else {
        console.log(boards.map(({ selection, lines }) => boardText(timetable, selection, lines, now)).join('\n\n'));
    }
}
