import { clockFigure, clockText, figureText, timeOfDay } from '../text/clock.js';
import { t } from '../text/index.js';
import { offsetAt } from '../zones.js';

export const WEEK_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

const DAY_GROUPS = { 1234560: 'everyDay', 12345: 'weekdays', 60: 'weekends' };

export const dayName = day => t('date.longWeekdays')[day];
export const shortDayName = day => t('date.weekdays')[day];

/** An "HH:mm" setting as the device writes it. */
export const timeText = time => figureText(timeOfDay(time));

function describeDays(days) {
    const chosen = WEEK_FROM_MONDAY.filter(day => days.includes(day));
    const group = DAY_GROUPS[chosen.join('')];

    return group
        ? t(`wall.summary.${group}`)
        : t('wall.summary.someDays', { days: chosen.map(shortDayName).join(', ') });
}

/** "On weekdays 06:30 to 09:00, dimmed from 22:00". */
export function describeSettings({ days, start, end, dimStart, dimEnd }) {
    const hours = t(`wall.summary.${start === end ? 'allDay' : 'hours'}`, {
        days: describeDays(days),
        start: timeText(start),
        end: timeText(end),
    });

    return t(`wall.summary.${dimStart === dimEnd ? 'neverDimmed' : 'dimmed'}`, { hours, dimStart: timeText(dimStart) });
}

export function describePause({ until, weekday }, zone) {
    const time = clockText(until, zone);

    return weekday === null ? t('wall.paused', { time }) : t('wall.pausedUntilDay', { time, day: dayName(weekday) });
}

/** The wall's clock as `{ figure, unit }`. It is in the buses' zone, which it names when the device's own time differs. */
export function describeClock({ now, zone }, busZone) {
    const { figure, unit } = clockFigure(now, busZone ?? zone);
    const place =
        busZone && offsetAt(now, busZone) !== offsetAt(now, zone) && busZone.split('/').at(-1).replaceAll('_', ' ');
    return { figure, unit: [unit, place].filter(Boolean).join(' ') || null };
}
