/** Finds the stop and lines that a wall's address names, by the ids of the feed or the codes and names that people know. */
import { isSameJson } from '../compare.js';
import { dictionaryOf, entriesOf } from '../dictionary.js';
import { directionsOf, towards } from '../stops/describeStop.js';
import { foldText } from '../stops/foldText.js';
import { resolveTarget } from '../stops/refind.js';
import { watchedFields } from '../stops/savedStop.js';
import { t } from '../text/index.js';
import { splitLineName, stopName } from '../timetable/names.js';
import { describeBadParam, shorten } from './address.js';

const refused = problem => ({ target: null, problem });

function stopsNamed(timetable, text) {
    const byId = timetable.stop(text);
    const byCode = timetable.stops.filter(stop => stop.code === text);
    // An id comes first, unless no bus can be boarded there.
    return byId && (byId.lineIds.length > 0 || byCode.length === 0) ? [byId] : byCode;
}

function linesNamed(timetable, stop, text) {
    // In an address, a plus sign arrives as a space.
    const spellings = [text, text.replaceAll(' ', '+')];
    const lines = stop.lineIds.map(id => timetable.line(id));
    const tests = [
        line => spellings.some(each => timetable.lineIdOf(each) === line.id),
        line => spellings.some(each => each.toLowerCase() === line.shortName.toLowerCase()),
        line => !text.endsWith(' ') && foldText(text) !== '' && foldText(text) === foldText(line.shortName),
    ];
    return tests.map(test => lines.filter(test)).find(found => found.length > 0) ?? [];
}

function describeMissingDirection(timetable, stop, line, direction) {
    const ways = directionsOf(timetable, stop.stopKey, line.id);
    if (ways.some(way => way.direction === direction || way.direction === null)) return null;

    const choices = ways.map(way => `${line.shortName}:${way.direction} (${towards(way.headsigns)})`).join(', ');
    return t('wall.address.noDirection', { value: `${line.shortName}:${direction}`, choices });
}

/**
 * `{ target, problem }` for an address's Selection. The target has what it takes to find the stop again, as a SavedStop
 * has. It is null when nothing can be shown; with some of its lines unknown, there is a target and a problem.
 */
export function targetOfAddress(timetable, asked, now) {
    const namedAt = stop => asked.lineIds.map(text => ({ text, lines: linesNamed(timetable, stop, text) }));
    const stops = stopsNamed(timetable, asked.stopKey);
    const served = stops.filter(stop => namedAt(stop).some(({ lines }) => lines.length > 0));
    if (stops.length === 0) return refused(describeBadParam('stop', asked.stopKey));
    if (served.length > 1) {
        const choices = served.map(stop => `${stop.stopKey} (${stopName(stop)})`).join(', ');
        return refused(t('wall.address.severalStops', { value: shorten(asked.stopKey), choices }));
    }

    const [stop] = [...served, ...stops];
    const named = namedAt(stop);
    const unsure = named.find(({ lines }) => lines.some(line => line.type !== lines[0].type));
    if (unsure) {
        const choices = unsure.lines.map(line => `${line.id} (${line.longName ?? line.shortName})`).join(', ');
        return refused(t('wall.address.severalLines', { value: shorten(unsure.text), choices }));
    }

    const lineFor = new Map(named.map(({ text, lines: [line] }) => [text, line]));
    const strangers = asked.lineIds.filter(text => !lineFor.get(text));
    const lines = stop.lineIds.map(id => timetable.line(id).shortName).join(', ');
    const problem =
        strangers.length > 0 ? t('wall.address.notHere', { value: shorten(strangers.join(',')), lines }) : null;
    if (strangers.length === asked.lineIds.length) return refused(problem);

    const ways = entriesOf(asked.directions)
        .map(([text, direction]) => [lineFor.get(text), direction])
        .filter(([line]) => line);
    const wrongWay = ways.map(way => describeMissingDirection(timetable, stop, ...way)).find(Boolean);
    if (wrongWay) return refused(wrongWay);

    const ids = {
        stopKey: stop.stopKey,
        lineIds: [...new Set([...lineFor.values()].filter(Boolean).map(line => line.id))],
        directions: dictionaryOf(ways.map(([line, direction]) => [line.id, direction])),
    };
    const { selection } = resolveTarget(timetable, ids, now);
    return { target: { regionId: asked.regionId, ...watchedFields(timetable, selection) }, problem };
}

/**
 * `targetOfAddress` for a wall that may have found its stop before, as `remembered`. That stands through new ids, as a
 * saved stop does, until the address can do better: a line that was missing has come, or the stop's code has moved.
 */
export function followAddress(timetable, asked, remembered, now) {
    if (!remembered) return targetOfAddress(timetable, asked, now);

    const { selection, stopLost } = resolveTarget(timetable, remembered.target, now);
    if (!stopLost && !remembered.problem) return remembered;

    const found = targetOfAddress(timetable, asked, now);
    const { stopKey, code, lineIds } = found.target ?? {};
    const isBetter = stopLost
        ? code === asked.stopKey && code !== stopKey
        : stopKey === selection.stopKey && lineIds.length > remembered.target.lineIds.length;
    return isBetter ? found : remembered;
}

/** A saved stop as an address names it today: by its code and its lines' names wherever those find it, else by ids. */
export function addressedStop(timetable, saved, now) {
    const { selection, stopLost } = resolveTarget(timetable, saved, now);
    if (stopLost || selection.lineIds.length === 0) return null;

    const nameOf = id => (splitLineName(timetable.line(id).shortName).beside ? id : timetable.line(id).shortName);
    const byNames = {
        lineIds: selection.lineIds.map(nameOf),
        directions: dictionaryOf(entriesOf(selection.directions).map(([id, direction]) => [nameOf(id), direction])),
    };
    const byCode = { stopKey: timetable.stop(selection.stopKey).code ?? selection.stopKey };
    const found = ids => targetOfAddress(timetable, { ...selection, ...ids }, now);
    const plainest = [{ ...byCode, ...byNames }, byNames, byCode].find(ids => isSameJson(found(ids), found({})));

    return { ...selection, ...plainest, customName: saved.customName, walkMinutes: saved.walkMinutes };
}
