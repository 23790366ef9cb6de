/** The feed's names as every surface shows them. The timetable itself keeps the feed's own text. */
import { memoByObject } from '../memo.js';
import { emWidth } from '../text/fitText.js';
import { detailLine } from '../text/index.js';
import { normalCase } from '../text/normalCase.js';

// Room for "B44-SBS" and "PEGASUS".
const WIDEST_BADGE_EMS = 5.5;
const LEADING_NUMBER = /^([A-Z]{0,2}\d{1,3}[A-Z]?)[:：\s]+(.+)$/;
// There "via" is a street.
const ITALIAN_ZONES = ['Europe/Rome', 'Europe/Vatican', 'Europe/San_Marino'];

/** The name of a stop or a SavedStop, without its code, which is shown apart. */
export function stopName({ name, code }) {
    const suffix = code && [`(${code})`, `[${code}]`, `#${code}`].find(each => name.endsWith(each));
    const prefix = code && [`${code} - `, `(${code}) `].find(each => name.startsWith(each));
    return normalCase(name.slice(prefix?.length ?? 0, name.length - (suffix?.length ?? 0))) || name;
}

/** `{ badge, beside }`: what of a line's name goes in its badge, and what is too long for one. Either may be null. */
export function splitLineName(shortName) {
    if (emWidth(shortName) <= WIDEST_BADGE_EMS) return { badge: shortName, beside: null };

    const [, badge = null, rest = shortName] = LEADING_NUMBER.exec(shortName) ?? [];
    return { badge, beside: normalCase(rest) };
}

/** Whether a line's name starts most of its headsigns. Where it starts fewer, it is a street: "86 St" on line 86. */
const namesItself = memoByObject(
    ({ shortName, headsigns }) =>
        headsigns.filter(sign => sign.startsWith(`${shortName} `)).length * 2 > headsigns.length,
);

/** A headsign as `{ to, via, whole }`, as it is shown beside its line's badge. `via` is "via …" or null. */
export const destinationOf = memoByObject((timetable, lineId, headsign) => {
    const line = timetable.line(lineId);
    const prefix = `${line.shortName} `;
    const whole = normalCase(
        namesItself(line) && headsign.startsWith(prefix) ? headsign.slice(prefix.length) : headsign,
    );
    const [, to = whole, way] =
        (!ITALIAN_ZONES.includes(timetable.timezone) && /^(.+?),? (?:- )?(v[ií]a .+)$/i.exec(whole)) || [];

    return { to, via: way ? `v${way.slice(1)}` : null, whole };
});

/** The lighter line under a Row's headsign, or null. */
export const underHeadsign = ({ line, via }) => detailLine(via, splitLineName(line.shortName).beside) || null;
