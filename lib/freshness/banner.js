import { describeDate } from '../arrivals/wording.js';
import { t } from '../text/index.js';
import { DAY, dayAt, HOUR, MINUTE } from '../time.js';
import { isFrozen, isOld } from './status.js';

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

function feedBanner({ status, feed, predicted, now }) {
    // One failed poll is retried in 5 s, long before the data is old.
    const blip = status === 'error' && feed.failures < 2 && !isOld(feed, now);
    if (status === 'fresh' || status === 'loading' || blip) return null;

    const frozen = isFrozen(feed);
    const since = frozen ? feed.dataAt : feed.lastSuccessAt;
    const age = since === null ? t('banner.noData') : t('banner.age', { span: describeSpan(Math.abs(now - since)) });
    const detail = `${age} ${t(predicted ? 'banner.onPredictions' : 'banner.onTimetable')}`;

    if (status === 'offline') return banner('offline', { detail });
    if (feed.fault?.code === 'busy') return banner('busy', { detail });
    if (status === 'error') return banner('error', { detail }, feed.fault);
    return banner(frozen && !feed.fault ? 'frozen' : 'stale', { detail }, feed.fault);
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

/** The one thing that a rider most needs to know about the board's data: `{ kind, title, detail, explanation }` or null. */
export function describeBanner(facts) {
    const { stopLost, timetableFault } = facts;
    if (stopLost) return banner('stopLost');

    return (
        datesBanner(facts) ??
        feedBanner(facts) ??
        clockBanner(facts) ??
        (timetableFault && banner('notUpdated', { cause: timetableFault.message }, timetableFault))
    );
}
