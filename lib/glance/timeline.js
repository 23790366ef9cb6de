/**
 * A timeline is `{ buses, entries }`. An entry `{ from, buses, note }` holds until the next one begins, and lists indexes
 * in `buses`, soonest first. Times are clock times, which stay true however late a surface is redrawn.
 */
import { lineArrivals, LOOK_AHEAD } from '../arrivals/arrivals.js';
import { destinationOf } from '../timetable/destination.js';
import { describeCall } from '../board/wording.js';
import { textColorOn } from '../lineColors.js';
import { memoByObject } from '../memo.js';
import { keyOf } from '../realtime/Run.js';
import { t } from '../text/index.js';
import { clockTime, SECOND } from '../time.js';

// How many calls of each line are asked for at once. Realtime means asking again often, so fewer then.
const BATCH = { timetable: 64, realtime: 8 };

const textColorOf = memoByObject(line => textColorOn(line.color));

const earliestAfter = (now, times) =>
    times.reduce((first, time) => (time > now && time < first ? time : first), Infinity);

/**
 * The times at which the board must be asked again about a line. For a trip that realtime has `heard` of, more can
 * happen than that it leaves: a prediction lapses or returns, or a vehicle holds it at the stop.
 */
function expiries(calls, now, { limit, perLine, heard }) {
    const lastTrue = calls
        .filter(call => heard.has(call.runKey))
        .flatMap(call => [call.liveUntil, call.scheduledAt, call.leavesAt, heard.get(call.runKey).vehicle?.liveUntil]);
    const runsShort = calls.length === limit ? [Math.max(calls[limit - perLine].at, now + SECOND)] : [];
    return [...lastTrue.filter(Boolean).map(time => time + 1), ...runsShort];
}

/** Yields `{ from, calls }` each time the board's calls may have changed. */
function* moments({ timetable, realtime, selection, from, until, perLine }) {
    const limit = realtime ? BATCH.realtime : BATCH.timetable;
    const heard = new Map(realtime?.runs.map(record => [keyOf(record), record]));

    for (let now = from; now < until;) {
        const asked = now;
        const arrivals = lineArrivals({ timetable, realtime, selection, now, limit, horizon: 2 * LOOK_AHEAD });
        const lines = arrivals.map(line => line.calls);
        const ends = lines.flatMap(calls => expiries(calls, now, { limit, perLine, heard }));
        const end = earliestAfter(now, [until, now + LOOK_AHEAD, ...ends]);

        while (now < end) {
            const coming = lines.flatMap(calls =>
                calls.filter(call => call.leavesAt >= now || call.leavesAt < asked).slice(0, perLine),
            );
            const changes = coming.flatMap(call => [call.at - LOOK_AHEAD, call.leavesAt + 1]);
            yield { from: now, calls: coming.filter(call => call.at <= now + LOOK_AHEAD).sort((a, b) => a.at - b.at) };
            now = earliestAfter(now, [end, ...changes]);
        }
    }
}

function describeBus(call, time, timetable, now) {
    const line = timetable.line(call.lineId);
    const { tag, tone } = describeCall(call, now, timetable.timezone);

    return {
        line: line.shortName,
        color: line.color,
        textColor: textColorOf(line),
        headsign: destinationOf(line, call.headsign),
        time,
        // A lock screen has no colours with which to mute a LIVE tag.
        tag: tone === 'idle' ? t('glance.lastEstimate') : tag,
        live: tone === 'live',
    };
}

export const noteEntry = (from, note) => ({ from, buses: [], note });

/**
 * What a selection's board will show from `from` until `until`, with `perLine` buses a line, if no more news comes.
 * It ends early after `most` entries. Its last entry says to open the app.
 * This is a generator that returns the timeline: it yields wherever its caller may pause to let the screen draw.
 */
export function* buildTimeline({ most, ...query }) {
    const buses = [];
    const entries = [];
    const indexes = new Map();
    let end = Math.max(query.from, query.until);
    let shown;

    // The same clock time on another day is the same bus to draw.
    const indexOfBus = memoByObject((call, now) => {
        const time = clockTime(call.at, query.timetable.timezone);
        const key = [call.lineId, call.headsign, time, call.liveUntil && now > call.liveUntil].join('\n');
        if (!indexes.has(key)) indexes.set(key, buses.push(describeBus(call, time, query.timetable, now)) - 1);
        return indexes.get(key);
    });

    for (const { from, calls } of moments(query)) {
        if (entries.length >= most) {
            end = from;
            break;
        }
        yield;
        const listed = calls.map(call => indexOfBus(call, from));
        if (listed.join() === shown) continue;
        shown = listed.join();
        entries.push(listed.length > 0 ? { from, buses: listed } : noteEntry(from, t('row.noBuses')));
    }
    return { buses, entries: [...entries, noteEntry(end, t('glance.openApp'))] };
}

/** The entries that hold at `now` or later. */
export function entriesFrom(entries, now) {
    const later = entries.findIndex(entry => entry.from > now);
    return entries.slice(later === -1 ? -1 : Math.max(0, later - 1));
}

/** `head` for as long as it lasts, then the rest of `tail`. */
export function joinTimelines(head, tail) {
    const seam = head.entries.at(-1).from;
    const [first, ...rest] = entriesFrom(tail.entries, seam);
    const renumbered = entry => ({ ...entry, buses: entry.buses.map(index => index + tail.buses.length) });

    return {
        buses: [...tail.buses, ...head.buses],
        entries: [...head.entries.slice(0, -1).map(renumbered), { ...first, from: seam }, ...rest],
    };
}
