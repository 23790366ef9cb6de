/** The two lines above a board's rows, in words: when to leave, and the agency's alerts. */
import { clockText } from '../text/clock.js';
import { readLanguages, t } from '../text/index.js';
import { destinationOf, splitLineName } from '../timetable/names.js';
import { CLOCK_FROM_MINUTES, describeCall, wholeMinutesLeft } from './wording.js';

const MARKS = { neutral: 'leave.byTimetable', idle: 'leave.byOldData' };

/** `{ lineId, text, mark, spoken }` for the bus to catch. `mark` says when it does not rest on fresh live data, else is null. */
export function describeLeave({ timetable, now, muted, walk }, call) {
    const { lineId } = call;
    const minutes = wholeMinutesLeft(call.at - walk, now);
    const values = { count: minutes, time: clockText(call.at - walk, timetable.timezone) };
    const when = minutes === 0 ? 'now' : minutes < CLOCK_FROM_MINUTES ? 'in' : 'at';
    const { badge } = splitLineName(timetable.line(lineId).shortName);
    const bus = badge
        ? t('leave.forLine', { line: badge })
        : t('leave.forBusTo', { headsign: destinationOf(timetable, lineId, call.headsign).to });
    const { tone } = describeCall(call, now, timetable.timezone, muted);
    const mark = MARKS[tone] ? t(MARKS[tone]) : null;

    return {
        lineId,
        text: `${t(`leave.${when}`, values)} ${bus}`,
        mark,
        spoken: [t(`leave.spoken.${when}`, values), mark].filter(Boolean).join(', '),
    };
}

function inReadLanguage(texts) {
    const best = [...readLanguages(), ''].find(code => texts.some(({ language }) => language === code));
    return (texts.find(({ language }) => language === best) ?? texts[0])?.text ?? null;
}

/** An Alert as `{ key, lineIds, title, detail, url }`. The title is one line, and the other two may be null. */
export function describeAlert({ key, lineIds, header, description, url }) {
    const [heading, body] = [header, description].map(inReadLanguage);
    const title = (heading ?? body ?? t('alert.untitled')).replace(/\s+/g, ' ');
    return { key, lineIds, title, detail: heading && body !== heading ? body : null, url: inReadLanguage(url) };
}
