/** What `arrivals` prints. It needs nothing of Node, so that Hermes can work it out too. */
import { lineArrivals, toArrival } from '../lib/arrivals/arrivals.js';
import { lineOf } from '../lib/realtime/Run.js';
import { describeDayAndTime, describeRows, figureText } from '../lib/board/wording.js';
import { Fault } from '../lib/Fault.js';
import { REALTIME_KINDS } from '../lib/feeds/kinds.js';
import { NO_FEED } from '../lib/freshness/status.js';
import { checkLimit } from '../lib/limits.js';
import { t } from '../lib/text/index.js';
import { instantAt, parseDay } from '../lib/time.js';
import { describeProblems } from '../lib/timetable/gtfs/problems.js';
import { importTimetable } from '../lib/timetable/import.js';
import { openTimetable } from '../lib/timetable/Timetable.js';
import { printable, printableJson } from './terminal.js';

const ISO_TIME = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?)(Z|[+-]\d\d:?\d\d)?$/i;

/** Checks `--at`, and returns its instant as a function of the agency's zone, which a time with no offset is in. */
function parseMoment(text, now) {
    if (text === undefined) return () => now;

    const [, date, time, offset] = ISO_TIME.exec(text.trim()) ?? [];
    const parsed = parseDay(date) === null ? NaN : Date.parse(`${date}T${time}${offset ?? 'Z'}`);
    if (Number.isNaN(parsed)) throw new Fault('badMoment', { text });
    return zone => (offset ? parsed : instantAt(parsed, zone));
}

/** Runs `work` on a file's source, and names the file in any fault. */
const withFile = (withSource, file, work) =>
    withSource(file, async source => {
        try {
            return await work(source);
        } catch (error) {
            throw error instanceof Fault ? new Fault('inFile', { file, cause: error.message }) : error;
        }
    });

/** The Feed that the files make. Each is read only for what its flag names. */
async function readFeed(timetable, flags, now, withSource) {
    const feed = { ...NO_FEED };
    for (const kind of REALTIME_KINDS.filter(({ name }) => flags[name] !== undefined)) {
        // Loaded on demand: their libraries take as long to load as a small town takes to import.
        const { decodeReply } = await import('../lib/feeds/decoders.js');
        await withFile(withSource, flags[kind.name], ({ size, read }) => {
            checkLimit('realtime', size);
            Object.assign(
                feed,
                decodeReply(feed, [kind], read(0, size), {
                    timetable,
                    lineIds: timetable.lineIds,
                    now,
                    onlyAsNamed: true,
                }),
            );
        });
    }
    return feed;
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
    const { stopKey } = selection;
    const { name } = timetable.stop(stopKey);
    const heading = `${name} (${stopKey}), ${describeDayAndTime(now, now, timetable.timezone)}`;
    return [heading, ...(rows.length > 0 ? rows.flat() : [`  ${t('row.noLines')}`])].map(printable).join('\n');
}

/** Resolves to `{ output, warnings }`. `withSource(file, work)` calls `work` with a file as the importer's source. `clock` is the time without `--at`. */
export async function arrivalsReport(flags, { withSource, unpacking, clock }) {
    const momentIn = parseMoment(flags.at, clock);
    const stored = await withFile(withSource, flags.gtfs, source => importTimetable(source, unpacking));
    const timetable = openTimetable(stored);
    const stopKeys = [...new Set(flags.stop)];
    const unknown = stopKeys.find(stopKey => !timetable.stop(stopKey));
    if (unknown !== undefined) throw new Fault('unknownStop', { stop: unknown, file: flags.gtfs });

    const now = momentIn(timetable.timezone);
    const { realtime } = await readFeed(timetable, flags, now, withSource);
    // A diverted or extra trip can bring a line to a stop that its timetable never serves.
    const diverted = (realtime?.runs ?? []).filter(run => run.journey);
    const visitors = diverted.map(run => lineOf(timetable, run));

    const boards = stopKeys.map(stopKey => {
        const selection = { stopKey, lineIds: [...new Set([...timetable.stop(stopKey).lineIds, ...visitors])] };
        const lines = lineArrivals({ timetable, realtime, selection, now });
        return { selection, lines: lines.filter(({ served, calls }) => served || calls.length > 0) };
    });

    const warnings = describeProblems(timetable.problems).map(printable);

    if (flags.json) {
        const records = boards
            .flatMap(({ selection, lines }) =>
                lines.flatMap(({ calls }) => calls.map(call => ({ ...call, ...selection }))),
            )
            .sort((a, b) => a.at - b.at)
            .map(call => ({ stopId: call.stopKey, ...toArrival(call, now) }));
        return { warnings, output: printableJson(records) };
    }
    return {
        warnings,
        output: boards.map(({ selection, lines }) => boardText(timetable, selection, lines, now)).join('\n\n'),
    };
}
