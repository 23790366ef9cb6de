/**
 * A Row is one watched line: `{ key, line, headsign, via, arrivals, empty, notes, needsLines, spoken }`.
 * - Each of `arrivals` is a Call in words, with its own `headsign` where that is not the row's, `last` ("Last bus" or
 *   null), and `missed` when the walk is too long for it. With none, `empty` has a `title` and a `detail`.
 * - `needsLines` says that the line has left this stop, and `spoken` is all of the row as one sentence.
 */
import { isLastBus } from '../arrivals/outlook.js';
import { entryOf } from '../dictionary.js';
import { clockText } from '../text/clock.js';
import { t } from '../text/index.js';
import { dayAt } from '../time.js';
import { destinationOf, stopName } from '../timetable/names.js';
import { describeCall, describeDate, describeDayAndTime } from './wording.js';

const MOST_NOTES = 2;
const DISTANCE_STEP_METRES = 10;

function describeClosure({ nearest }) {
    if (!nearest) return { title: t('row.notStopping'), detail: t('row.noneNear'), closed: true };

    const metres = Math.max(1, Math.round(nearest.metres / DISTANCE_STEP_METRES)) * DISTANCE_STEP_METRES;
    const detail = t('row.nearest', { name: stopName(nearest.stop), distance: t('find.metres', { metres }) });
    return { title: t('row.notStopping'), detail, closed: true };
}

function describeEmpty({ timetable, now }, { closure, calls, later, served }) {
    const zone = timetable.timezone;
    if (closure) return describeClosure(closure);
    if (calls.length > 0) return null;
    if (!served) return { title: t('row.notServed'), detail: t('row.notServedDetail') };
    if (later)
        return { title: t('row.noBuses'), detail: t('row.nextBus', { when: describeDayAndTime(later.at, now, zone) }) };
    if (dayAt(now, zone) > timetable.lastDay) {
        return { title: t('row.expired'), detail: t('row.expiredDetail', { date: describeDate(timetable.lastDay) }) };
    }
    return { title: t('row.noBuses'), detail: t('row.noneListed') };
}

/** One note for each call that does not come. Of many, the first, then a count for each reason. */
function describeNotes({ notes, calls, closure }, zone) {
    if (closure) {
        const times = calls.slice(0, MOST_NOTES).map(call => clockText(call.at, zone));
        return times.length > 0 ? [t('row.timetabled', { times: times.join(', ') })] : [];
    }

    const named = notes.slice(0, notes.length > MOST_NOTES ? 1 : MOST_NOTES);
    const countOf = status => notes.slice(named.length).filter(note => note.status === status).length;
    return [
        ...named.map(({ status, at }) => t(`row.${status}`, { time: clockText(at, zone) })),
        ...['cancelled', 'skipped'].filter(countOf).map(status => t(`row.more.${status}`, { count: countOf(status) })),
    ];
}

function withSentence(row, destination, more = []) {
    const { line, arrivals, empty, notes } = row;
    const [first, second] = arrivals;
    const then =
        second && t(second.headsign ? 'row.spoken.thenTo' : 'row.spoken.then', { ...second, time: second.spoken });
    const parts = [first?.spoken ?? `${empty.title}, ${empty.detail}`, then, ...notes, ...more].filter(Boolean);
    const subject = t(destination ? 'row.spoken.lineTo' : 'row.spoken.line', {
        line: line.shortName,
        headsign: destination,
    });
    return { ...row, spoken: `${subject}: ${parts.join('; ').replace(/\.$/, '')}.` };
}

/** The row of a saved line that the timetable no longer has. */
export function describeLostLine({ id, name: shortName }) {
    const line = { id, shortName, longName: null, color: '#4b5563', headsigns: [] };
    const empty = { title: t('row.lineLost'), detail: t('row.lineLostDetail') };
    const words = { headsign: '', via: null, arrivals: [], empty, notes: [] };
    return withSentence({ key: `lost ${id}`, line, ...words, needsLines: true });
}

function usualHeadsign(timetable, { stopKey, directions }, lineId) {
    const ways = timetable.directionsAt(stopKey, lineId);
    const way = ways.find(({ direction }) => direction === entryOf(directions, lineId)) ?? ways[0];
    return way?.headsigns[0] ?? timetable.line(lineId).longName ?? '';
}

function describeArrival(query, call, calls, usual) {
    const { timetable, selection, now, muted, walk = 0 } = query;
    const words = describeCall(call, now, timetable.timezone, muted);
    const { to, whole } = destinationOf(timetable, call.lineId, call.headsign);
    const last = isLastBus(query, selection.stopKey, call, calls) ? t('arrival.last') : null;
    const missed = walk > 0 && call.at < now + walk;

    return {
        ...words,
        time: clockText(call.at, timetable.timezone),
        // The way matters only where it is all that differs.
        headsign: whole === usual.whole ? null : to === usual.to ? whole : to,
        last,
        missed,
        spoken: [words.spoken, last?.toLowerCase(), missed && t('arrival.spoken.missed')].filter(Boolean).join(', '),
    };
}

/**
 * One of `lineArrivals`' results as a Row. `query` is what was asked of it, with `muted` and the `walk` in ms. `more` is
 * what else the row's sentence says.
 */
export function describeRow(query, entry, line, more) {
    const { timetable, selection } = query;
    const { lineId, calls, later, closure, served } = entry;
    const headsign = (calls[0] ?? later)?.headsign ?? usualHeadsign(timetable, selection, lineId);
    const destination = destinationOf(timetable, lineId, headsign);
    const row = {
        key: `line ${lineId}`,
        line,
        headsign: destination.to,
        via: destination.via,
        arrivals: closure ? [] : calls.map(call => describeArrival(query, call, calls, destination)),
        empty: describeEmpty(query, entry),
        notes: describeNotes(entry, timetable.timezone),
        needsLines: !served && calls.length === 0,
    };

    return withSentence(row, destination.whole, more);
}
