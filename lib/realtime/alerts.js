/**
 * Alerts are plain data, as `{ receivedAt, list }`. An Alert is `{ key, periods, selectors, rank, noService, header,
 * description, url }`.
 * - `key` changes when its text does. `rank` orders it by effect, then severity, least first.
 * - A period is `{ from, to }`, either of which may be null.
 * - A selector has only the fields that the feed sent, of `agencyId`, `routeId`, `routeType`, `direction`, `tripId`,
 *   `day` and `stopId`.
 * - Each text is a list of `{ language, text }`, where a language that is not named is ''.
 */
import { strToU8 } from 'fflate';

import { parseDay } from '../time.js';
import { hashOf } from '../timetable/columns.js';
import { decodeFeed, EFFECT, instantOf, sentField } from './decode.js';

const LONGEST_TEXT = 10_000;
const WORST_FIRST = [
    EFFECT.NO_SERVICE,
    EFFECT.STOP_MOVED,
    EFFECT.DETOUR,
    EFFECT.SIGNIFICANT_DELAYS,
    EFFECT.REDUCED_SERVICE,
    EFFECT.MODIFIED_SERVICE,
    EFFECT.ACCESSIBILITY_ISSUE,
    EFFECT.ADDITIONAL_SERVICE,
    EFFECT.OTHER_EFFECT,
    EFFECT.UNKNOWN_EFFECT,
    EFFECT.NO_EFFECT,
];
const SEVERITIES = 5;

const textsOf = translated =>
    (translated?.translation ?? [])
        .map(({ language, text }) => ({
            language: language.toLowerCase().split(/[-_]/)[0],
            text: text.slice(0, LONGEST_TEXT).trim(),
        }))
        .filter(({ text }) => text !== '');

function selectorOf(entity) {
    const { agencyId, routeId, stopId, trip } = entity;
    const fields = {
        agencyId,
        routeId: routeId || trip?.routeId,
        routeType: sentField(entity, 'routeType'),
        direction: sentField(entity, 'directionId') ?? sentField(trip, 'directionId'),
        tripId: trip?.tripId,
        day: trip?.tripId && parseDay(trip.startDate),
        stopId,
    };
    return Object.fromEntries(Object.entries(fields).filter(([, value]) => (value ?? '') !== ''));
}

function alertOf({ activePeriod, informedEntity, effect, severityLevel, headerText, descriptionText, url }) {
    const texts = { header: textsOf(headerText), description: textsOf(descriptionText) };
    const bytes = strToU8(JSON.stringify(texts));
    const place = WORST_FIRST.indexOf(WORST_FIRST.includes(effect) ? effect : EFFECT.UNKNOWN_EFFECT);

    return {
        key: hashOf(bytes, 0, bytes.length),
        periods: activePeriod.map(range => ({
            from: instantOf(range, 'start') ?? null,
            to: instantOf(range, 'end') ?? null,
        })),
        selectors: informedEntity.map(selectorOf).filter(selector => Object.keys(selector).length > 0),
        rank: place * SEVERITIES - severityLevel,
        noService: effect === EFFECT.NO_SERVICE,
        ...texts,
        url: textsOf(url),
    };
}

/** The Alerts in a feed's bytes. Throws a Fault when it does not decode. */
export const receiveAlerts = ({ alerts, now }) => ({
    receivedAt: now,
    list: decodeFeed(alerts, { wantsAlerts: true }).alerts.map(alertOf),
});
