/** Gives a name that is written all in capitals its normal case. Where a word may be initials, it is left as it is. */

const wordSet = words => new Set(words.split(' '));

const JOINING_WORDS = wordSet(
    'to via and of the at on by for de du des la le les et sur en del di della dei da al alle и на за по до от при към',
);
// The two lists hold what the rules below would get wrong.
const SHORTENED_WORDS = wordSet(
    'st rd dr blvd bl hwy pkwy pky py sq pl plz mt ct ctr ln ft pt pk jct jr sr bch crk brg stn bd blv twrs mkt pte hts',
);
const INITIALS = wordSet(
    'ne nw se sw va mit nyu ucla ymca ywca ikea nasa chu iut fs оу соу су ну ад еад оод еоод тец вец вма',
);

const CONSONANTS = 'bcdfghjklmnpqrstvwxzбвгджзйклмнпрстфхцчшщ';
const NO_VOWEL = new RegExp(`^[${CONSONANTS}]+$`);
// Consonants that can begin a word, and end one.
const ONSET = /^([sсзш].?.?|[^lmnлмн][lrhwvzjлрвн]|.h.|.rz|kn|gd|ps|.?)$/;
const CODA = /^([lmnrsxлмнрсй].?[hs]?|.[hsz]|(.)\2|[фкп]т|ck|ct|ft|pt|ght|tch|w[lnkd]|.?)$/;
const ENDS = new RegExp(`^([${CONSONANTS}]*).*?([${CONSONANTS}]*)$`);
const LONGEST_INITIALS = 4;

const ORDINAL = /^\d+(st|nd|rd|th|er|ère|e|ème)$/;
const ROMAN = /^(?=..)x{0,2}(ix|iv|v?[iі]{0,3})$/;

function isInitials(word) {
    if (INITIALS.has(word) || ROMAN.test(word)) return true;
    if (word.length > LONGEST_INITIALS || SHORTENED_WORDS.has(word)) return false;

    const [, onset, coda] = ENDS.exec(word);
    return NO_VOWEL.test(word) || !ONSET.test(onset) || !CODA.test(coda) || /^[^aeo]w./.test(word.slice(-3));
}

const capitalised = word =>
    word.replace(/^(mc(?=...))?./u, start => start.replace(/^.|.$/gu, each => each.toUpperCase()));

function recase(written, before, after) {
    const word = written.toLowerCase();
    if (/\d/.test(word)) return ORDINAL.test(word) && !/^\d+e$/.test(word) ? word : written;
    // The end of "Lady's" and of "4-ти".
    if (/\p{L}['’]$/u.test(before) && word.length === 1) return word;
    if (/\d-$/.test(before) && /^(ви|ри|ти|ми|то|во|ро|та|ва|ра)$/.test(word)) return word;
    if (/[\p{L}\d][ -]$/u.test(before) && /^[ -][\p{L}\d]/u.test(after) && JOINING_WORDS.has(word)) return word;

    const shortened = after.startsWith('.') && !INITIALS.has(word) && !ROMAN.test(word);
    return !shortened && isInitials(word) ? written : capitalised(word);
}

/** Some feeds write only "via" in small letters. */
const isAllCapitals = text => !/\p{Ll}/u.test(text.replace(/\bvia\b/g, ''));

export function normalCase(name) {
    const text = name.replace(/\s+/g, ' ').trim();
    if (!isAllCapitals(text)) return text;

    return text.replace(/[\p{L}\p{M}\d]+/gu, (word, at) =>
        recase(word, text.slice(Math.max(0, at - 2), at), text.slice(at + word.length, at + word.length + 2)),
    );
}
