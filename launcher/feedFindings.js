/** What `check` says about a feed that could be read: `{ facts, notes, problems }`, each a list of texts. */
import { STALE_AFTER } from '../lib/freshness/status.js';
import { receiveAlerts } from '../lib/realtime/alerts.js';
import { decodeFeed } from '../lib/realtime/decode.js';
import { surveyRealtime } from '../lib/realtime/survey.js';
import { regionAt } from '../lib/stops/nearby.js';
import { t } from '../lib/text/index.js';
import { describeProblems } from '../lib/timetable/gtfs/problems.js';
import { DAY, dayAt, HOUR, isoDate, MINUTE, SECOND } from '../lib/time.js';

const LONG_UNITS = Object.entries({ d: DAY, h: HOUR, min: MINUTE });

const say = (key, values) => t(`command.check.${key}`, values);

function spanText(span) {
    const [unit, length] = LONG_UNITS.find(([, each]) => span >= 2 * each) ?? ['s', SECOND];
    return `${Math.floor(span / length)} ${unit}`;
}

export function timetableFindings(timetable, region, now) {
    const { firstDay, lastDay, lines, stops, timezone } = timetable;
    const today = dayAt(now, timezone);

    return {
        facts: [
            say('dates', { first: isoDate(firstDay), last: isoDate(lastDay) }),
            say('lines', { count: lines.length }),
            say('stops', { count: stops.length }),
        ],
        notes: describeProblems(timetable.problems),
        problems: [
            (today < firstDay || today > lastDay) && say('notToday'),
            !stops.some(stop => regionAt([region], stop)) && say('outsideBox'),
        ].filter(Boolean),
    };
}

/** With no timetable the feed is only decoded and dated. */
export function realtimeFindings(bytes, timetable, now) {
    const survey = timetable ? surveyRealtime(timetable, bytes, now) : { headerAt: decodeFeed(bytes, {}).headerAt };
    const { headerAt, trips, matched, vehicles } = survey;
    const age = headerAt ? Math.max(0, now - headerAt) : null;

    return {
        facts: [
            age === null ? say('undated') : say('age', { age: spanText(age) }),
            (trips > 0 || vehicles === 0) && say('trips', { count: trips }),
            trips > 0 && say('matched', { matched, percent: Math.floor((100 * matched) / trips) }),
            vehicles > 0 && say('vehicles', { count: vehicles }),
        ].filter(Boolean),
        problems: [
            age > STALE_AFTER && say('stale', { limit: spanText(STALE_AFTER) }),
            trips > 0 && matched === 0 && say('noMatch'),
        ].filter(Boolean),
    };
}

/** An alerts feed may rightly go unchanged for days, so its age is no problem. */
export function alertFindings(bytes, timetable, now) {
    const { list } = receiveAlerts({ alerts: bytes, now });
    const isKnown = ({ routeId, stopId }) =>
        (routeId === undefined || timetable.line(routeId)) && (stopId === undefined || timetable.stop(stopId));
    const strangers = timetable ? list.filter(({ selectors }) => !selectors.some(isKnown)).length : 0;

    return {
        facts: [say('alerts', { count: list.length })],
        notes: strangers > 0 ? [say('strangeAlerts', { count: strangers })] : [],
        problems: [],
    };
}
