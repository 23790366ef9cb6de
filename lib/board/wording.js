import { entryOf } from '../dictionary.js';
import { t } from '../text/index.js';
import { clockTime, dayAt, isoDate, MINUTE, weekdayOf } from '../time.js';
import { destinationOf } from '../timetable/destination.js';

/** The one formatter: every board, on every device, takes its words from here. */

const CLOCK_FROM_MINUTES = 60;
const MOST_NOTES = 2;

export const wholeMinutesLeft = (at, now) => Math.max(0, Math.floor((at - now) / MINUTE));

export function describeDate(day) {
    const [year, month, date] = isoDate(day).split('-').map(Number);
    return t('date.full', { date, month: t('date.months')[month - 1], year });
}

/** "Mon 06:10", with the date in place of the weekday from a week on. */
export function describeDayAndTime(at, now, zone) {
    const day = dayAt(at, zone);
    const name = Math.abs(day - dayAt(now, zone)) < 7 ? t('date.weekdays')[weekdayOf(day)] : describeDate(day);
    return `${name} ${clockTime(at, zone)}`;
}

/** Whether a bus's whereabouts are worded and drawn as a guess. */
export const isEstimate = (placedBy, muted) => muted || placedBy === 'timetable';

export function describeWhere({ stopsAway, atStop, placedBy }, muted) {
    if (stopsAway === null) return { where: null, whereShort: null };

    const words = isEstimate(placedBy, muted) ? 'arrival.estimated' : 'arrival.known';
    if (stopsAway > 0)
        return {
            where: t(`${words}.away`, { count: stopsAway }),
            whereShort: t(`${words}.stops`, { count: stopsAway }),
        };

    const where = t(`${words}.${atStop ? 'atStop' : 'approaching'}`);
    return { where, whereShort: where };
}

function describeTime(at, now, zone) {
    const minutes = wholeMinutesLeft(at, now);
    if (minutes === 0) return { figure: t('arrival.now'), unit: null, spoken: t('arrival.spoken.now') };
    if (minutes < CLOCK_FROM_MINUTES) {
        return {
            figure: String(minutes),
            unit: t('arrival.min'),
            spoken: t('arrival.spoken.minutes', { count: minutes }),
        };
    }
    const time = clockTime(at, zone);
    return { figure: time, unit: null, spoken: t('arrival.spoken.at', { time }) };
}

/** "4 min", "Now" or "09:20". */
export const figureText = ({ figure, unit }) => (unit ? `${figure} ${unit}` : figure);

/** A call in words. `tone` is its tag's: a LIVE tag is grey when the board is `muted` or the prediction has aged out. */
export function describeCall(call, now, zone, muted = false) {
    const live = call.estimatedAt !== null;
    const tone = !live ? 'neutral' : muted || now > call.liveUntil ? 'idle' : 'live';
    const { spoken, ...time } = describeTime(call.at, now, zone);
    const where = describeWhere(call, muted);

    return {
        runKey: call.runKey,
        ...time,
        tag: t(live ? 'arrival.live' : 'arrival.scheduled'),
        tone,
        ...where,
        spoken: [spoken, t(`arrival.spoken.${tone}`), where.where?.toLowerCase()].filter(Boolean).join(', '),
    };
}

function describeEmpty(timetable, { later, served }, now) {
    const zone = timetable.timezone;
    if (!served) return { title: t('row.notServed'), detail: t('row.notServedDetail') };
    if (later)
        return { title: t('row.noBuses'), detail: t('row.nextBus', { when: describeDayAndTime(later.at, now, zone) }) };
    if (dayAt(now, zone) > timetable.lastDay) {
        return { title: t('row.expired'), detail: t('row.expiredDetail', { date: describeDate(timetable.lastDay) }) };
    }
    return { title: t('row.noBuses'), detail: t('row.noneListed') };
}

function describeNotes(notes, zone) {
    const shown = notes.slice(0, MOST_NOTES).map(({ status, at }) => t(`row.${status}`, { time: clockTime(at, zone) }));
    const more = notes.length - MOST_NOTES;
    return more > 0 ? [...shown.slice(0, -1), t('row.moreCancelled', { count: more + 1 })] : shown;
}

/** A row with its `spoken` sentence, for a screen reader. */
function withSentence(row) {
    const { line, headsign, arrivals, empty, notes } = row;
    const [first, second] = arrivals;
    const then =
        second && t(second.headsign ? 'row.spoken.thenTo' : 'row.spoken.then', { ...second, time: second.spoken });
    const parts = [first?.spoken ?? `${empty.title}, ${empty.detail}`, then, ...notes].filter(Boolean);
    const subject = t(headsign ? 'row.spoken.lineTo' : 'row.spoken.line', { line: line.shortName, headsign });
    return { ...row, spoken: `${subject}: ${parts.join('; ')}.` };
}

/** The row of a saved line that the timetable no longer has. */
export function describeLostLine({ id, name: shortName }) {
    const line = { id, shortName, longName: null, color: '#4b5563', headsigns: [] };
    const empty = { title: t('row.lineLost'), detail: t('row.lineLostDetail') };
    return withSentence({ key: `lost ${id}`, line, headsign: '', arrivals: [], empty, notes: [], lost: true });
}

function usualHeadsign(timetable, { stopKey, directions }, lineId) {
    const ways = timetable.directionsAt(stopKey, lineId);
    const way = ways.find(({ direction }) => direction === entryOf(directions, lineId)) ?? ways[0];
    return way?.headsigns[0] ?? timetable.line(lineId).longName ?? '';
}

/** `lineArrivals`' result as a board's rows: `{ line, headsign, arrivals, empty, notes, spoken }`. */
export function describeRows({ timetable, selection, lines, now, muted = false }) {
    const zone = timetable.timezone;

    return lines.map(entry => {
        const { lineId, calls, notes, later } = entry;
        const line = timetable.line(lineId);
        const headsign = destinationOf(
            line,
            (calls[0] ?? later)?.headsign ?? usualHeadsign(timetable, selection, lineId),
        );
        const arrivals = calls.map((call, i) => {
            const own = destinationOf(line, call.headsign);
            return { ...describeCall(call, now, zone, muted), headsign: i > 0 && own === headsign ? null : own };
        });

        return withSentence({
            key: `line ${lineId}`,
            line,
            headsign,
            arrivals,
            empty: calls.length === 0 ? describeEmpty(timetable, entry, now) : null,
            notes: describeNotes(notes, zone),
        });
    });
}
