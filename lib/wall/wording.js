import { t } from '../text/index.js';
import { clockTime } from '../time.js';

export const WEEK_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

const DAY_GROUPS = { 1234560: 'everyDay', 12345: 'weekdays', 60: 'weekends' };

export const dayName = day => t('date.longWeekdays')[day];
export const shortDayName = day => t('date.weekdays')[day];

function describeDays(days) {
    const chosen = WEEK_FROM_MONDAY.filter(day => days.includes(day));
    const group = DAY_GROUPS[chosen.join('')];

    return group
        ? t(`wall.summary.${group}`)
        : t('wall.summary.someDays', { days: chosen.map(shortDayName).join(', ') });
}

/** "On weekdays 06:30 to 09:00, dimmed from 22:00". */
export function describeSettings({ days, start, end, dimStart, dimEnd }) {
    const hours = t(`wall.summary.${start === end ? 'allDay' : 'hours'}`, { days: describeDays(days), start, end });

    return t(`wall.summary.${dimStart === dimEnd ? 'neverDimmed' : 'dimmed'}`, { hours, dimStart });
}

export function describePause({ until, weekday }, zone) {
    const time = clockTime(until, zone);

    return weekday === null ? t('wall.paused', { time }) : t('wall.pausedUntilDay', { time, day: dayName(weekday) });
}
