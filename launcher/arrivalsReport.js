/** What `arrivals` prints. It needs nothing of Node, so that Hermes can work it out too. */
import { alertsAt } from '../lib/arrivals/alerts.js';
import { lineArrivals, toArrival } from '../lib/arrivals/arrivals.js';
import { lineOf } from '../lib/realtime/Run.js';
import { describeAlert } from '../lib/board/advice.js';
import { describeRow } from '../lib/board/rows.js';
import { describeDayAndTime } from '../lib/board/wording.js';
import { Fault } from '../lib/Fault.js';
import { REALTIME_KINDS } from '../lib/feeds/kinds.js';
import { NO_FEED } from '../lib/freshness/status.js';
import { checkLimit } from '../lib/limits.js';
import { figureText } from '../lib/text/clock.js';
import { t } from '../lib/text/index.js';
import { instantAt, parseDay } from '../lib/time.js';
import { describeProblems } from '../lib/timetable/gtfs/problems.js';
import { importTimetable } from '../lib/timetable/import.js';
import { stopName } from '../lib/timetable/names.js';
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

/** The Feed that the files make, each read only for what its flag names, with `warnings` for the optional ones that fail. */
async function readFeed(timetable, flags, now, withSource) {
    const feed = { ...NO_FEED, warnings: [] };
    const context = { timetable, lineIds: timetable.lineIds, now, onlyAsNamed: true };

    for (const kind of REALTIME_KINDS.filter(({ name }) => flags[name] !== undefined)) {
        // Loaded on demand: their libraries take as long to load as a small town takes to import.
        const { decodeReply } = await import('../lib/feeds/decoders.js');
        await withFile(withSource, flags[kind.name], ({ size, read }) => {
            checkLimit('realtime', size);
            Object.assign(feed, decodeReply(feed, [kind], read(0, size), context));
        }).catch(error => {
            if (!(kind.optional && error instanceof Fault)) throw error;
            feed.warnings.push(error.message);
        });
    }
    return feed;
}

const arrivalText = ({ tag, where, last, headsign, ...time }) =>
    [figureText(time), tag, where && `(${where})`, headsign && `→ ${headsign}`, last && `· ${last}`]
        .filter(Boolean)
        .join(' ');

function rowLines({ line, headsign, via, arrivals, empty, notes }) {
    const details = [...arrivals.map(arrivalText), ...(empty ? [`${empty.title}. ${empty.detail}`] : []), ...notes];
    return [
        `  ${line.shortName} → ${[headsign, via].filter(Boolean).join(' ')}`,
        ...details.map(text => `      ${text}`),
    ];
}

function alertLines(query, { selection, lines }) {
    return alertsAt(query, selection.stopKey, lines)
        .map(describeAlert)
        .flatMap(({ title, detail, url }) => [
            `  ${t('command.alert', { title })}`,
            ...[...(detail?.split(/\s*\n\s*/) ?? []), url].filter(Boolean).map(text => `      ${text}`),
        ]);
}

function boardText(query, board) {
    const { timetable, now } = query;
    const { selection, lines } = board;
    const rows = lines.map(entry => describeRow({ ...query, selection }, entry, timetable.line(entry.lineId)));
    const name = stopName({ ...timetable.stop(selection.stopKey), code: selection.stopKey });
    const heading = `${name} (${selection.stopKey}), ${describeDayAndTime(now, now, timetable.timezone)}`;
    const body = rows.length > 0 ? rows.flatMap(rowLines) : [`  ${t('row.noLines')}`];
    return [heading, ...alertLines(query, board), ...body].map(printable).join('\n');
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
    const { realtime, alerts, warnings: unread } = await readFeed(timetable, flags, now, withSource);
    const query = { timetable, realtime, alerts, now };
    // A diverted or extra trip can bring a line to a stop that its timetable never serves.
    const diverted = (realtime?.runs ?? []).filter(run => run.journey);
    const visitors = diverted.map(run => lineOf(timetable, run));

    const boards = stopKeys.map(stopKey => {
        const selection = { stopKey, lineIds: [...new Set([...timetable.stop(stopKey).lineIds, ...visitors])] };
        const lines = lineArrivals({ ...query, selection });
        return { selection, lines: lines.filter(({ served, calls }) => served || calls.length > 0) };
    });

    const warnings = [...describeProblems(timetable.problems), ...unread].map(printable);

    if (flags.json) {
        const records = boards
            .flatMap(({ selection, lines }) =>
                lines.flatMap(({ calls }) => calls.map(call => ({ ...call, ...selection }))),
            )
            .sort((a, b) => a.at - b.at)
            .map(call => ({ stopId: call.stopKey, ...toArrival(call, now) }));
        // The output is Arrival records alone.
        const notices = boards.flatMap(board => alertLines(query, board)).map(text => printable(text.trim()));
        return { warnings: [...warnings, ...notices], output: printableJson(records) };
    }
    return {
        warnings,
        output: boards.map(board => boardText(query, board)).join('\n\n'),
    };
}
