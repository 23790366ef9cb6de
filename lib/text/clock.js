/** Clock times, with 12 or 24 hours as the device writes them. */
import { clockTime } from '../time.js';
import { t, usesTwelveHours } from './index.js';

/** "HH:mm" as `{ figure, unit }`, where `unit` is AM, PM or null. */
export function timeOfDay(time) {
    if (!usesTwelveHours()) return { figure: time, unit: null };

    const hour = Number(time.slice(0, 2));
    return { figure: `${hour % 12 || 12}${time.slice(2)}`, unit: t(hour < 12 ? 'date.am' : 'date.pm') };
}

/** "4 min", "Now", "09:20" or "9:20 AM". */
export const figureText = ({ figure, unit }) => (unit ? `${figure} ${unit}` : figure);

export const clockFigure = (instant, zone) => timeOfDay(clockTime(instant, zone));

export const clockText = (instant, zone) => figureText(clockFigure(instant, zone));
