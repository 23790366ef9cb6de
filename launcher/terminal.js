/** One line with nothing that a terminal would obey: no control codes, and no marks that reorder text. */
export const printable = text => String(text).replace(/[\p{Cc}\p{Bidi_Control}\u2028\u2029]+/gu, ' ');

/** JSON with the same marks escaped. JSON itself escapes only the first 32 control codes. */
export const printableJson = value =>
    JSON.stringify(value, null, 2).replace(
        /[\x7f-\x9f\p{Bidi_Control}\u2028\u2029]/gu,
        mark => `\\u${mark.charCodeAt(0).toString(16).padStart(4, '0')}`,
    );
