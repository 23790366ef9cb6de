import { clockText, figureText, timeOfDay } from '../text/clock.js';
import { t } from '../text/index.js';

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
