/** One line with nothing that a terminal would obey: no control codes, and no marks that reorder text. */
export const printable = text => String(text).replace(/[\p{Cc}\p{Bidi_Control}\u2028\u2029]+/gu, ' ');
