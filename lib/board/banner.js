import { isEnding } from '../freshness/timetableChecks.js';
import { t } from '../text/index.js';
import { DAY, dayAt, HOUR, MINUTE } from '../time.js';
import { describeDate } from './wording.js';

const UNSTORED = ['diskFull', 'unwritable'];

export function describeSpan(ms) {
    const [unit, size] = ms < 2 * HOUR ? ['minutes', MINUTE] : ms < 2 * DAY ? ['hours', HOUR] : ['days', DAY];
    return t(`span.${unit}`, { count: Math.floor(ms / size) });
}

/** The explanation is the cause, if one is known, then what it means for the rider. */
function banner(kind, values = {}, fault = null) {
    return {
        kind,
        title: t(`banner.${kind}.title`),
        detail: values.detail ?? t(`banner.${kind}.detail`, values),
        explanation: [fault?.message, t(`banner.${kind}.explanation`, values)].filter(Boolean).join('\n\n'),
    };
}

function feedBanner({ health: { status, troubled }, feed, predicted, now }) {
    if (!troubled) return null;

    const age =
        feed.dataAt === null
            ? t('banner.noData')
            : t('banner.age', { span: describeSpan(Math.abs(now - feed.dataAt)) });
    const detail = `${age} ${t(predicted ? 'banner.onPredictions' : 'banner.onTimetable')}`;

    if (status === 'offline') return banner('offline', { detail });
    if (feed.fault?.code === 'busy') return banner('busy', { detail });
    if (status === 'error') return banner('error', { detail }, feed.fault);
    return banner(feed.fault ? 'stale' : 'frozen', { detail }, feed.fault);
}

function datesBanner({ timetable, timetableFault, now, hasArrivals }) {
    const today = dayAt(now, timetable.timezone);
    if (today < timetable.firstDay) return banner('notBegun', { date: describeDate(timetable.firstDay) });

    // The last day's night buses run into the next.
    const ended = today > timetable.lastDay + (hasArrivals ? 1 : 0);
    return ended ? banner('expired', { date: describeDate(timetable.lastDay) }, timetableFault) : null;
}

function clockBanner({ clockOffset }) {
    if (clockOffset === 0) return null;

    const span = describeSpan(Math.abs(clockOffset) + MINUTE / 2);
    return banner('clock', { detail: t(clockOffset > 0 ? 'banner.clock.slow' : 'banner.clock.fast', { span }) });
}

/** A failed update matters only when the old timetable is about to end or has stopped matching, or nothing could be stored. */
function updateBanner({ timetable, timetableFault: fault, feed, now }) {
    const matters = fault && (UNSTORED.includes(fault.code) || isEnding(timetable, now) || feed.realtime?.mismatched);
    return matters ? banner('notUpdated', { cause: fault.message }, fault) : null;
}

/** The one thing that a rider most needs to know about the board's data: `{ kind, title, detail, explanation }` or null. */
export function describeBanner(facts) {
    if (facts.stopLost) return banner('stopLost');
    return datesBanner(facts) ?? feedBanner(facts) ?? clockBanner(facts) ?? updateBanner(facts);
}
