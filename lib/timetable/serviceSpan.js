import { memoByObject } from '../memo.js';
import { SECOND, serviceDayStart } from '../time.js';

/** The instants `from` a service day's first arrival `to` its last. On a day with no trips, `from` is Infinity. */
export function serviceSpan(timetable, day) {
    const { pattern, start, service } = timetable.data.trips;
    const running = timetable.calendar.servicesOn(day);
    let first = Infinity;
    let last = -Infinity;

    for (let trip = 1; trip < pattern.length; trip++) {
        if (pattern[trip] === 0 || !running[service[trip]]) continue;

        const length = timetable.runningTimesOf(trip).at(-2);
        for (const window of timetable.calendar.frequenciesOf(trip) ?? [{ start: start[trip], end: start[trip] }]) {
            first = Math.min(first, window.start);
            last = Math.max(last, window.end + length);
        }
    }

    const dayStart = serviceDayStart(day, timetable.timezone);
    return { from: dayStart + first * SECOND, to: dayStart + last * SECOND };
}

/** When a line last calls at a stop in this timetable, or -Infinity. */
export const lastCallAt = memoByObject((timetable, stopKey, lineId) => {
    let last = -Infinity;
    for (const pattern of timetable.patternsAt(stopKey).filter(each => each.lineId === lineId)) {
        const place = timetable.callsAt(pattern, stopKey).at(-1);
        for (const trip of pattern.trips) {
            const starts = timetable.calendar.frequenciesOf(trip)?.map(({ end }) => end) ?? [
                timetable.startOfTrip(trip),
            ];
            const seconds = Math.max(...starts) + timetable.runningTimesOf(trip)[place * 2 + 1];
            const lastDay = timetable.data.calendar.lastDays[timetable.serviceOf(trip)];
            last = Math.max(last, serviceDayStart(lastDay, timetable.timezone) + seconds * SECOND);
        }
    }
    return last;
});
