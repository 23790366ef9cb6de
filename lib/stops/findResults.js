import { distance } from '../map/plane.js';
import { boundsOf, project } from '../map/projection.js';
import { t } from '../text/index.js';
import { NEARBY_METRES, nearbyStops } from './nearby.js';
import { isSearchable, searchStops, stopsOfLine } from './search.js';

const heading = title => ({ type: 'heading', key: `heading ${title}`, title });
const note = title => ({ type: 'note', key: `note ${title}`, title });
const stopItem = stop => ({ type: 'stop', key: `stop ${stop.stopKey}`, stop });
const lineItem = line => ({ type: 'line', key: `line ${line.id}`, line });

const section = (title, items) => (items.length > 0 ? [heading(title), ...items] : []);

function cameraOver(stops) {
    if (stops.length === 0) return null;
    if (stops.length === 1) return { lat: stops[0].lat, lon: stops[0].lon, metres: NEARBY_METRES };
    return { bounds: boundsOf(stops) };
}

/** The stops inside `view`, a box of degrees, from its middle out. */
function inArea(timetable, { view: [west, south, east, north], ...camera }) {
    const isInside = ({ lat, lon }) => lat >= south && lat <= north && lon >= west && lon <= east;
    const middle = project(camera.lat, camera.lon);
    const items = timetable.stopPoints
        .filter(isInside)
        .map(({ number, lat, lon }) => ({ number, away: distance(middle, project(lat, lon)) }))
        .sort((a, b) => a.away - b.away)
        .map(({ number }) => stopItem(timetable.stopNumbered(number)));

    return { title: t('find.inArea'), items: items.length > 0 ? items : [note(t('find.noneInArea'))], camera };
}

function onLine(timetable, line) {
    const stops = stopsOfLine(timetable, line.id);
    return { title: t('find.onLine', { line: line.shortName }), items: stops.map(stopItem), stops };
}

function matching(timetable, query) {
    const { lines, stops, similarLines, isExact } = searchStops(timetable, query);
    const items = [
        ...section(t('find.lines'), lines.map(lineItem)),
        ...(isExact || stops.length === 0 ? [] : [note(t('find.nearMatch', { query: query.trim() }))]),
        ...section(t(isExact ? 'find.stops' : 'find.nearest'), stops.map(stopItem)),
        ...section(t('find.similarLines'), similarLines.map(lineItem)),
    ];

    return {
        items: items.length > 0 ? items : [note(t('find.noMatch', { query: query.trim() }))],
        stops: stops.filter(stop => stop.lat !== null),
    };
}

function around(timetable, position, inRegion, typed) {
    const line = typed && timetable.lines.find(({ shortName }) => shortName.toLowerCase() === typed.toLowerCase());
    const hint = typed ? [note(line ? t('find.shortLine', { line: line.shortName }) : t('find.tooShort'))] : [];
    const nearby = position ? nearbyStops(timetable, position) : [];
    const none = inRegion && nearby.length === 0 ? [note(t('find.noneNearby', { metres: NEARBY_METRES }))] : [];

    return {
        items: [
            ...hint,
            ...none,
            ...section(t('find.nearby'), nearby.map(stopItem)),
            ...section(t('find.lines'), timetable.lines.map(lineItem)),
        ],
        camera: inRegion || nearby.length > 0 ? { ...position, metres: NEARBY_METRES } : null,
    };
}

/**
 * What Find Stop lists, as `{ title, items, stops, camera }`: the `focus` that the user picked (`{ area }` or
 * `{ line }`), which has a `title`; else what matches the query; else the stops nearby and the region's lines.
 */
export function findResults({ timetable, focus, query, position, inRegion }) {
    if (focus?.area) return inArea(timetable, focus.area);
    if (focus?.line) return onLine(timetable, focus.line);
    return isSearchable(query) ? matching(timetable, query) : around(timetable, position, inRegion, query.trim());
}

/** The map beside those results: only the stops found, or every stop where the results are a place. */
export const mapOfResults = ({ stops, camera }, timetable, region) => ({
    stops: stops ?? timetable.stops,
    camera: camera ?? cameraOver(stops ?? []) ?? { bounds: region.bbox },
});
