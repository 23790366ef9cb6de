/**
 * A timeline is `{ buses, entries }`. An entry `{ from, buses, note }` holds until the next one begins, and lists indexes
 * in `buses`, soonest first, then a stand-in for each line that is not stopping. Times are clock times, which stay true however late a surface is redrawn.
 */
import { lineArrivals, LOOK_AHEAD } from '../arrivals/arrivals.js';
import { describeCall } from '../board/wording.js';
import { textColorOn } from '../lineColors.js';
import { memoByObject } from '../memo.js';
import { keyOf } from '../realtime/Run.js';
import { watchedLines } from '../stops/watchedLines.js';
import { clockText } from '../text/clock.js';
import { t } from '../text/index.js';
import { clockTime, SECOND } from '../time.js';
import { destinationOf, splitLineName } from '../timetable/names.js';

// How many calls of each line are asked for at once. Realtime means asking again often, so fewer then.
const BATCH = { timetable: 64, realtime: 8 };

const NO_TIME = '–';
const NO_NUMBER = '•';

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

/** Yields `{ from, calls, closed }` each time the board's calls, or the lines that are not stopping, may have changed. */
function* moments({ timetable, realtime, alerts, selection, from, until, perLine }) {
    const limit = realtime ? BATCH.realtime : BATCH.timetable;
    const heard = new Map(realtime?.runs.map(record => [keyOf(record), record]));

    for (let now = from; now < until;) {
        const asked = now;
        const arrivals = lineArrivals({ timetable, realtime, alerts, selection, now, limit, horizon: 2 * LOOK_AHEAD });
        const lines = arrivals.filter(line => !line.closure).map(line => line.calls);
        const closed = arrivals.filter(line => line.closure);
        const ends = arrivals.flatMap(({ calls }) => expiries(calls, now, { limit, perLine, heard }));
        const end = earliestAfter(now, [
            until,
            now + LOOK_AHEAD,
            ...ends,
            ...closed.map(line => line.closure.until + 1),
        ]);

        while (now < end) {
            const coming = lines.flatMap(calls =>
                calls.filter(call => call.leavesAt >= now || call.leavesAt < asked).slice(0, perLine),
            );
            const changes = coming.flatMap(call => [call.at - LOOK_AHEAD, call.leavesAt + 1]);
            const calls = coming.filter(call => call.at <= now + LOOK_AHEAD).sort((a, b) => a.at - b.at);
            yield { from: now, calls, closed };
            now = earliestAfter(now, [end, ...changes]);
        }
    }
}

function describeBus({ timetable, selection }, lineId, headsign, words) {
    const line = watchedLines(timetable, selection.lineIds).get(lineId);

    return {
        line: splitLineName(line.shortName).badge ?? NO_NUMBER,
        color: line.color,
        textColor: textColorOf(line),
        headsign: destinationOf(timetable, lineId, headsign).to,
        ...words,
    };
}

function timeWords(call, now, zone) {
    const { tag, tone } = describeCall(call, now, zone);
    // A lock screen has no colours with which to mute a LIVE tag.
    return {
        time: clockText(call.at, zone),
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

    function indexOf(parts, describe) {
        const key = parts.join('\n');
        if (!indexes.has(key)) indexes.set(key, buses.push(describe()) - 1);
        return indexes.get(key);
    }

    // The same clock time on another day is the same bus to draw.
    const indexOfBus = memoByObject((call, now) => {
        const { lineId, headsign, at, liveUntil } = call;
        const zone = query.timetable.timezone;
        return indexOf([lineId, headsign, clockTime(at, zone), liveUntil && now > liveUntil], () =>
            describeBus(query, lineId, headsign, timeWords(call, now, zone)),
        );
    });
    const indexOfClosed = ({ lineId, calls }) =>
        indexOf([lineId], () =>
            describeBus(query, lineId, calls[0]?.headsign ?? '', {
                time: NO_TIME,
                tag: t('row.notStopping'),
                live: false,
            }),
        );

    for (const { from, calls, closed } of moments(query)) {
        if (entries.length >= most) {
            end = from;
            break;
        }
        yield;
        const listed = [...calls.map(call => indexOfBus(call, from)), ...closed.map(indexOfClosed)];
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
