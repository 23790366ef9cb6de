import { clockFigure, clockText, figureText } from '../text/clock.js';
import { t } from '../text/index.js';
import { dayAt, isoDate, MINUTE, weekdayOf } from '../time.js';

/** The one formatter: every board, on every device, takes its words from here. */

export const CLOCK_FROM_MINUTES = 60;

export const wholeMinutesLeft = (at, now) => Math.max(0, Math.floor((at - now) / MINUTE));

export function describeDate(day) {
    const [year, month, date] = isoDate(day).split('-').map(Number);
    return t('date.full', { date, month: t('date.months')[month - 1], year });
}

/** "Mon 06:10", with the date in place of the weekday from a week on. */
export function describeDayAndTime(at, now, zone) {
    const day = dayAt(at, zone);
    const name = Math.abs(day - dayAt(now, zone)) < 7 ? t('date.weekdays')[weekdayOf(day)] : describeDate(day);
    return `${name} ${clockText(at, zone)}`;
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
    const time = clockFigure(at, zone);
    return { ...time, spoken: t('arrival.spoken.at', { time: figureText(time) }) };
}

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
