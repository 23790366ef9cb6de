/** A choice of lines at one stop is `{ lineIds, directions }`, with the lines in the order they were ticked. */
import { isSameJson } from '../compare.js';
import { dictionaryOf, entriesOf, entryOf, withEntry } from '../dictionary.js';
import { directionChoices } from './describeStop.js';
import { resolveTarget } from './refind.js';
import { customNameFrom, savedLineName, walkFrom, watchedFields } from './savedStop.js';
import { MAX_LINES } from './selection.js';

/** What a saved stop shows today, if it is this stop and not one that it is to replace. */
function foundHere({ timetable, regionId, stop, saved, now }) {
    const found = saved?.regionId === regionId && resolveTarget(timetable, saved, now);
    return found && !found.stopLost && found.selection.stopKey === stop.stopKey ? found : null;
}

/** The saved lines; or of a stop that replaces another, those of the same names; or all, when a board can show them. */
export function firstChoice(place) {
    const { timetable, stop, saved } = place;
    const names = saved?.lineIds.map(id => savedLineName(saved, id)) ?? [];
    const namesakes = names.flatMap(name => stop.lineIds.find(id => timetable.line(id).shortName === name) ?? []);
    const all = stop.lineIds.length <= MAX_LINES ? stop.lineIds : [];

    return (
        foundHere(place)?.selection ?? { lineIds: namesakes.length > 0 ? [...new Set(namesakes)] : all, directions: {} }
    );
}

/** The fields of a SavedStop that a choice and the `typed` name and walk time change. Untouched ones are left out. */
export function fieldsToSave(place, choice, typed) {
    const { timetable, regionId, stop } = place;
    const { selection, lostLines } = foundHere(place) ?? {};
    const shown = ({ lineIds, directions }) => lineIds.map(id => [id, entryOf(directions, id)]);
    const isAsSaved = selection && lostLines.length === 0 && isSameJson(shown(choice), shown(selection));

    return {
        ...(!isAsSaved && { regionId, ...watchedFields(timetable, { stopKey: stop.stopKey, ...choice }) }),
        ...('name' in typed && { customName: customNameFrom(typed.name, stop) }),
        ...('walk' in typed && { walkMinutes: walkFrom(typed.walk) }),
    };
}

/** A `direction` of null is both. */
export const withDirection = (choice, lineId, direction) => ({
    ...choice,
    directions: withEntry(choice.directions, lineId, direction ?? undefined),
});

/** Ticks or unticks a line. Null when a tick would pass the limit. */
export function withLineToggled(choice, lineId) {
    if (choice.lineIds.includes(lineId)) {
        return { ...withDirection(choice, lineId, null), lineIds: choice.lineIds.filter(id => id !== lineId) };
    }
    return choice.lineIds.length < MAX_LINES ? { ...choice, lineIds: [...choice.lineIds, lineId] } : null;
}

/** The part of a saved choice that the stop still offers, since the rest could not be unticked. */
export function choiceStillOffered(timetable, stop, selection) {
    const lineIds = selection.lineIds.filter(lineId => stop.lineIds.includes(lineId));
    const directions = entriesOf(selection.directions).filter(
        ([lineId]) => lineIds.includes(lineId) && directionChoices(timetable, stop.stopKey, lineId).length > 0,
    );
    return { lineIds, directions: dictionaryOf(directions) };
}
