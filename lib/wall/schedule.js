/**
 * What a wall board should be doing. The schedule follows the clock on the wall: the board is on whenever the device's
 * clock reads a time inside it, however that clock got there. A "local minute" counts that clock's minutes from 1970.
 */

import { clockTime, DAY, dayAt, MINUTE, weekdayOf } from '../time.js';
import { EVERY_DAY } from './settings.js';

const DAY_MINUTES = 24 * 60;

const modulo = (value, divisor) => ((value % divisor) + divisor) % divisor;
const minutesOf = time => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
const minutesSince = (time, localMinute) => modulo(localMinute - minutesOf(time), DAY_MINUTES);
const lengthOf = (start, end) => minutesSince(start, minutesOf(end));
const weekdayAt = localMinute => weekdayOf(Math.floor(localMinute / DAY_MINUTES));
const localMinuteAt = (ms, zone) => dayAt(ms, zone) * DAY_MINUTES + minutesOf(clockTime(ms, zone));
const zoneOffset = (ms, zone) => localMinuteAt(ms, zone) - Math.floor(ms / MINUTE);

function isScheduled({ days, start, end }, localMinute) {
    const elapsed = minutesSince(start, localMinute);
    if (start === end) return days.includes(weekdayAt(localMinute));
    return elapsed < lengthOf(start, end) && days.includes(weekdayAt(localMinute - elapsed));
}

const isDimTime = ({ dimStart, dimEnd }, localMinute) =>
    minutesSince(dimStart, localMinute) < lengthOf(dimStart, dimEnd);

/** The first whole minute after `from`, and no later than `to`, at which the zone's clocks change; else `to`. */
function untilClocksChange(from, to, zone) {
    const offset = zoneOffset(from, zone);
    if (zoneOffset(to, zone) === offset) return to;

    let [before, after] = [from, to];
    while (after - before > MINUTE) {
        const middle = before + Math.floor((after - before) / MINUTE / 2) * MINUTE;
        if (zoneOffset(middle, zone) === offset) before = middle;
        else after = middle;
    }
    return after;
}

function nextStart(settings, now, zone) {
    const opening = settings.start === settings.end ? '00:00' : settings.start;
    let at = now - modulo(now, MINUTE);
    while (!isScheduled(settings, localMinuteAt(at, zone))) {
        const wait = DAY_MINUTES - minutesSince(opening, localMinuteAt(at, zone));
        at = untilClocksChange(at, at + wait * MINUTE, zone);
    }
    return at;
}

/**
 * `{ dimmed, keepAwake, pause }` for valid settings. `pause` is null inside the schedule, and otherwise
 * `{ until, weekday }`, where `weekday` is null unless the end of the pause is over 24 hours off.
 */
export function wallPhase(settings, now, zone) {
    const localMinute = localMinuteAt(now, zone);
    const dimmed = isDimTime(settings, localMinute);
    if (isScheduled(settings, localMinute)) return { dimmed, keepAwake: true, pause: null };

    const until = nextStart(settings, now, zone);
    const weekday = until - now > DAY ? weekdayAt(localMinuteAt(until, zone)) : null;
    return { dimmed, keepAwake: settings.stayOnWhilePaused, pause: { until, weekday } };
}

export const hasPause = ({ days, start, end }) => start !== end || EVERY_DAY.some(day => !days.includes(day));

export const endsNextDay = ({ start, end }) => end < start && end !== '00:00';

/** True when dimming is set, but only for hours in which the board is paused. */
export const dimsOnlyWhilePaused = ({ start, end, dimStart, dimEnd }) =>
    start !== end &&
    dimStart !== dimEnd &&
    lengthOf(start, dimStart) >= lengthOf(start, end) &&
    lengthOf(dimStart, start) >= lengthOf(dimStart, dimEnd);
