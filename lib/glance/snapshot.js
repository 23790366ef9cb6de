/**
 * The one snapshot that widgets, the Apple Watch and the top shelf draw from: `{ version, selected, stops }`, where a
 * stop is a timeline with a `title` and a `url`. targets/_shared/Snapshot.swift reads it.
 */
import { LOOK_AHEAD } from '../arrivals/arrivals.js';
import { memoByObject } from '../memo.js';
import { resolveTarget } from '../stops/refind.js';
import { stopTitle } from '../stops/savedStop.js';
import { t, wordingKey } from '../text/index.js';
import { dayAt, serviceDayStart } from '../time.js';
import { buildTimeline, entriesFrom, joinTimelines, noteEntry } from './timeline.js';

export const SNAPSHOT_VERSION = 1;

const APP_URL = 'busboard://';
const WHOLE_DAYS = 7;
// These keep a snapshot small enough to send to a watch. The selected stop is the one on widgets and complications.
const MOST_ENTRIES = { selected: 3500, others: 2500 };

const onlyNote = note => ({ buses: [], entries: [noteEntry(0, note)] });

const weeksOf = memoByObject(() => new WeakMap());

/** The costly part. It is kept until the saved stop, the timetable, the day or the wording changes, or half of it is used up. */
function* weekOf(savedStop, { timetable, from, ...query }) {
    const today = dayAt(from, timetable.timezone);
    const key = `${today} ${query.most} ${query.perLine} ${wordingKey()} ${query.selection.lineIds}`;
    const kept = weeksOf(timetable).get(savedStop);
    if (kept?.key === key && kept.from <= from && from < kept.halfway) return kept.week;

    const until = serviceDayStart(Math.min(today + WHOLE_DAYS, timetable.lastDay) + 1, timetable.timezone);
    const week = yield* buildTimeline({ ...query, timetable, realtime: null, from, until });
    weeksOf(timetable).set(savedStop, {
        key,
        from,
        week,
        halfway: week.entries[Math.floor(week.entries.length / 2)].from,
    });
    return week;
}

function* timelineOf(savedStop, { timetable, realtime, alerts, ...rest }) {
    if (!timetable) return onlyNote(t('glance.openApp'));
    const { selection, stopLost } = resolveTarget(timetable, savedStop, rest.from);
    if (stopLost || selection.lineIds.length === 0) return onlyNote(t('glance.stopChanged'));

    const query = { ...rest, timetable, selection };
    const week = yield* weekOf(savedStop, query);
    if (realtime?.timetableId !== timetable.id && !alerts)
        return { ...week, entries: entriesFrom(week.entries, query.from) };

    // Predictions last for minutes, but a cancellation may be hours ahead.
    const until = Math.min(query.from + LOOK_AHEAD, week.entries.at(-1).from);
    return joinTimelines(yield* buildTimeline({ ...query, realtime, alerts, until }), week);
}

/** With no stops, one stands in that says what to do, so that no surface has a case of its own for that. */
export const emptySnapshot = note => ({
    version: SNAPSHOT_VERSION,
    selected: 0,
    stops: [{ title: t('appName'), url: APP_URL, ...onlyNote(note) }],
});

/**
 * Returns the snapshot, and yields as `buildTimeline` does. `feeds` maps a region's id to its `{ timetable, realtime, alerts }`.
 * `clockError` is how far the device's clock, by which surfaces pick their entry, is ahead of `now`.
 */
export function* buildSnapshot({ savedStops, selected, feeds, now, perLine, clockError = 0 }) {
    if (savedStops.length === 0) return emptySnapshot(t('glance.noStops'));
    const stops = [];

    for (const savedStop of savedStops) {
        const share = Math.floor(MOST_ENTRIES.others / (savedStops.length - 1));
        const most = savedStop === selected ? MOST_ENTRIES.selected : share;
        const query = { ...feeds.get(savedStop.regionId), from: now, perLine, most };
        const { buses, entries } = yield* timelineOf(savedStop, query);

        stops.push({
            title: stopTitle(savedStop),
            url: `${APP_URL}?saved=${encodeURIComponent(savedStop.id)}`,
            buses,
            entries: clockError ? entries.map(entry => ({ ...entry, from: entry.from + clockError })) : entries,
        });
    }
    return { version: SNAPSHOT_VERSION, selected: savedStops.indexOf(selected), stops };
}
