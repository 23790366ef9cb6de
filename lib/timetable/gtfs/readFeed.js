import { Fault } from '../../Fault.js';
import { checkLimit } from '../../limits.js';
import { listZip } from '../zip/directory.js';
import { unzip } from '../zip/unzip.js';
import { CsvReader } from './CsvReader.js';
import { Draft } from './Draft.js';
import { faultOf, noteProblem } from './problems.js';
import { readStopTimes } from './stopTimes.js';
import * as tables from './tables.js';

const READERS = {
    'agency.txt': tables.readAgency,
    'stops.txt': tables.readStops,
    'routes.txt': tables.readRoutes,
    'calendar.txt': tables.readCalendar,
    'calendar_dates.txt': tables.readCalendarDates,
    'trips.txt': tables.readTrips,
    'frequencies.txt': tables.readFrequencies,
    'stop_times.txt': readStopTimes,
    'shapes.txt': tables.readShapes,
};
const REQUIRED = ['stop_times.txt', 'agency.txt', 'stops.txt', 'routes.txt', 'trips.txt'];
// A line that routes.txt lacks goes by its id.
const NEED_ROWS = REQUIRED.filter(name => name !== 'routes.txt');

/** The feed's files by name: those beside the stop_times.txt that lies nearest to the top of the zip. */
function findFiles(entries) {
    const placed = entries.map(entry => {
        const parts = entry.path.toLowerCase().split(/[/\\]/);
        return { entry, name: parts.pop(), depth: parts.length, folder: parts.join('/') };
    });
    const [home, rival] = placed.filter(({ name }) => name === REQUIRED[0]).sort((a, b) => a.depth - b.depth);
    if (rival && rival.depth === home.depth) throw new Fault('severalFeeds');

    const inner = !home && placed.find(({ name, folder }) => name.endsWith('.zip') && !folder.startsWith('__macosx'));
    if (inner) throw new Fault('zipInZip', { file: inner.entry.path });

    const files = new Map(
        placed.filter(({ folder }) => folder === home?.folder).map(({ name, entry }) => [name, entry]),
    );
    const missing = REQUIRED.find(name => !files.has(name));
    if (missing) throw new Fault('missingFile', { file: missing });
    if (!files.has('calendar.txt') && !files.has('calendar_dates.txt')) {
        throw new Fault('missingFile', { file: 'calendar.txt' });
    }
    return files;
}

/** A damaged zip unpacks to nonsense, so a bad header counts only once the CRC has held. */
function* readFile(name, draft, unpack) {
    let readRow;
    let rowFault;
    const csv = new CsvReader(
        name,
        header => (readRow = READERS[name](draft, header)),
        row => noteProblem(draft.problems, row),
    );

    yield* unpack(piece => {
        try {
            if (!rowFault) csv.push(piece);
        } catch (error) {
            if (error.code?.startsWith('tooLarge')) throw error;
            rowFault = error;
        }
        draft.checkLimits();
    });
    if (rowFault) throw rowFault;
    csv.end();
    if (!csv.hasRows && NEED_ROWS.includes(name)) throw new Fault('emptyFile', { file: name });
    readRow?.end?.();
    if (draft.timezone === null) throw faultOf(draft.problems[0].examples[0]);
}

/** Reads a GTFS zip into a Draft, and yields the share of it that is done. `unpacking` is `unzip`'s. */
export function* readFeed(source, unpacking) {
    checkLimit('zip', source.size);
    const files = findFiles(yield* listZip(source));
    const names = Object.keys(READERS).filter(name => files.has(name));
    const total = names.reduce((sum, name) => sum + files.get(name).size, 0);
    checkLimit('unzipped', total);

    const draft = new Draft();
    let done = 0;
    for (const name of names) {
        yield* readFile(name, draft, take =>
            unzip(source, files.get(name), unpacking, piece => {
                take(piece);
                return (done += piece.length) / total;
            }),
        );
    }
    return draft;
}
