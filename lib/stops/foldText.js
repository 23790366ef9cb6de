// Letters that carry no separable accent, but that people type without their stroke or ligature.
const PLAIN_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ı: 'i', ς: 'σ' };
const ODD_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
const ACCENT = /[\u0300-\u036f]/g;
const NOT_ASCII = /[^ -~]/;
const APOSTROPHE = /['’‘`´ʼ′΄]/g;
const SEPARATORS = /[\s!-/:-@[-^_{-~·\u2010-\u2027、。・「」]+/g;

function withoutAccents(text) {
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(ACCENT, '')
        .replace(ODD_LETTER, letter => PLAIN_LETTERS[letter]);
}

export const APOSTROPHES = APOSTROPHE.source;

/** Text as it is compared: no case, accents or punctuation, and one space between words. */
export function foldText(text) {
    const joined = text.replace(APOSTROPHE, '');
    return (NOT_ASCII.test(joined) ? withoutAccents(joined) : joined.toLowerCase()).replace(SEPARATORS, ' ').trim();
}
