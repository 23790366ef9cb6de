/** A choice of lines at one stop is `{ lineIds, directions }`, with the lines in the order they were ticked. */
import { dictionaryOf, entriesOf, withEntry } from '../dictionary.js';
import { directionChoices } from './describeStop.js';
import { MAX_LINES } from './selection.js';

/** A stop's lines start ticked when a board can show them all. */
export const firstChoice = ({ lineIds }) => ({ lineIds: lineIds.length <= MAX_LINES ? lineIds : [], directions: {} });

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
