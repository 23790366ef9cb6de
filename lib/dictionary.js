/**
 * Values by an id from a feed or an address, in the form that JSON stores. An id may be `constructor` or `__proto__`,
 * so a dictionary is made and read only here, and never spread or indexed.
 */
import * as v from 'valibot';

export function dictionaryOf(entries) {
    const dictionary = Object.create(null);
    for (const [key, value] of entries) dictionary[key] = value;
    return dictionary;
}

export const entryOf = (dictionary, key) =>
    dictionary && Object.hasOwn(dictionary, key) ? dictionary[key] : undefined;

export const entriesOf = dictionary => Object.entries(dictionary ?? {});

/** A copy with one entry set, or with `value` undefined, left out. */
export const withEntry = (dictionary, key, value) =>
    dictionaryOf([...entriesOf(dictionary), [key, value]].filter(([each]) => each !== key || value !== undefined));

/** Unlike valibot's `record`, this keeps every key. */
export const dictionarySchema = valueSchema =>
    v.pipe(
        v.custom(input => typeof input === 'object' && input !== null && !Array.isArray(input)),
        v.transform(entriesOf),
        v.array(v.tuple([v.string(), valueSchema])),
        v.transform(dictionaryOf),
    );
