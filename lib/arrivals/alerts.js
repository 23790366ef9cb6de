/** Which of a region's Alerts apply at a stop. */
import { memoByObject } from '../memo.js';
import { HOUR } from '../time.js';

const LAPSE_AFTER = HOUR;

/** Whether a selector's stop is this stop, its station, or of a station, one of the platforms that the line calls at. */
function fitsStop(timetable, stopId, stopKey, lineId) {
    const [named, stop] = [stopId, stopKey].map(id => timetable.stopNumber(id));
    if (timetable.isAt(stop, named)) return true;
    return timetable.isAt(named, stop) && timetable.patternsAt(stopId).some(pattern => pattern.lineId === lineId);
}

function fitsLineAt(timetable, { agencyId, routeId, routeType, stopId }, stopKey, lineId) {
    const line = timetable.line(lineId);
    return (
        (routeId === undefined || timetable.lineIdOf(routeId) === lineId) &&
        // A timetable with one agency need not give its id.
        (agencyId === undefined || ['', agencyId].includes(line.agencyId)) &&
        (routeType === undefined || routeType === line.type) &&
        (stopId === undefined || fitsStop(timetable, stopId, stopKey, lineId))
    );
}

const siftedOf = memoByObject(() => new Map());

/** The Alerts whose selectors can fit a line at a stop, with only those. A city has hundreds, so each reply is sifted once. */
function sifted(timetable, alerts, stopKey, lineId) {
    const known = siftedOf(alerts, timetable.id, stopKey);
    if (!known.has(lineId)) {
        const fits = selector => fitsLineAt(timetable, selector, stopKey, lineId);
        const all = alerts.list.map(alert => ({ ...alert, selectors: alert.selectors.filter(fits) }));
        known.set(
            lineId,
            all.filter(alert => alert.selectors.length > 0),
        );
    }
    return known.get(lineId);
}

/** When the period that an Alert is in at `now` ends, or null when it is in none. */
function endOfPeriod({ periods }, now) {
    if (periods.length === 0) return Infinity;
    const period = periods.find(({ from, to }) => now >= (from ?? -Infinity) && now < (to ?? Infinity));
    return period ? (period.to ?? Infinity) : null;
}

/** The active Alerts for a line at a stop, with the selectors that fit it so far, and the instant `until` which each holds. */
function activeAlerts({ timetable, alerts, now }, stopKey, lineId) {
    if (!alerts || Math.abs(now - alerts.receivedAt) >= LAPSE_AFTER) return [];

    return sifted(timetable, alerts, stopKey, lineId).flatMap(alert => {
        const end = endOfPeriod(alert, now);
        return end === null ? [] : { ...alert, until: Math.min(end, alerts.receivedAt + LAPSE_AFTER) };
    });
}

const fitsWay = ({ direction }, way) => direction === undefined || way === null || direction === way;

/** The instant until which NO_SERVICE alerts cover a line at a stop in each of the directions `ways`, or null. */
export function noServiceUntil(query, stopKey, lineId, ways) {
    const closing = activeAlerts(query, stopKey, lineId).filter(alert => alert.noService);
    const covering = ways.map(way =>
        closing.find(({ selectors }) => selectors.some(each => each.tripId === undefined && fitsWay(each, way))),
    );
    return ways.length > 0 && covering.every(Boolean) ? Math.min(...covering.map(({ until }) => until)) : null;
}

/** The Alerts that apply to `lineArrivals`' result at a stop, each text once, in the order shown, with their `lineIds`. */
export function alertsAt(query, stopKey, lines) {
    const found = new Map();

    for (const { lineId, ways, calls, notes } of lines) {
        const isShown = ({ tripId, day }) =>
            [...calls, ...notes].some(call => call.tripId === tripId && (day === undefined || call.day === day));
        const fits = selector =>
            selector.tripId === undefined
                ? selector.direction === undefined || ways.some(way => fitsWay(selector, way))
                : isShown(selector);

        for (const alert of activeAlerts(query, stopKey, lineId)) {
            const selectors = alert.selectors.filter(fits);
            if (selectors.length === 0) continue;

            const { lineIds = [], forStop = false, rank = Infinity } = found.get(alert.key) ?? {};
            found.set(alert.key, {
                ...alert,
                lineIds: [...new Set([...lineIds, lineId])],
                forStop: forStop || selectors.some(({ stopId }) => stopId !== undefined),
                rank: Math.min(rank, alert.rank),
            });
        }
    }
    return [...found.values()].sort((a, b) => b.forStop - a.forStop || a.rank - b.rank);
}
