/** Rewrites a stop's name as someone might type it. Its word lists are its own, and not the search's. */
const LONG_FORMS = {
    st: 'Street',
    rd: 'Road',
    av: 'Avenue',
    ave: 'Avenue',
    blvd: 'Boulevard',
    dr: 'Drive',
    ln: 'Lane',
    pl: 'Place',
    pkwy: 'Parkway',
    hwy: 'Highway',
    ct: 'Court',
    crt: 'Court',
    cres: 'Crescent',
    sq: 'Square',
    mt: 'Mount',
    n: 'North',
    s: 'South',
    e: 'East',
    w: 'West',
    stn: 'Station',
    ул: 'улица',
    бул: 'булевард',
    пл: 'площад',
    кв: 'квартал',
};
const OTHER_FORM = new Map(
    Object.entries(LONG_FORMS).flatMap(([short, long]) => [
        [short, long],
        [long.toLowerCase(), `${short}.`],
    ]),
);

const ordinal = number =>
    number + (['st', 'nd', 'rd'][(((number % 100) + 90) % 100 < 10 ? 0 : number % 10) - 1] ?? 'th');

function slipIn(word, pick) {
    const i = 1 + pick(word.length - 2);
    const [before, letter, next, after] = [word.slice(0, i), word[i], word[i + 1], word.slice(i + 2)];
    return before + [next + letter, next, letter + letter + next, word[0] + next][pick(4)] + after;
}

/** `pick(n)` gives a whole number below n. */
export function retyped(name, pick) {
    const words = name
        .replace(/\s*\(\d+\)$/, '')
        .replace(/ ?[/&@] ?| at | - /gi, () => [' and ', ' at ', ' & ', ' '][pick(4)])
        .replace(/['’´]/g, () => ['’', "'", ''][pick(3)])
        .replace(/(\d+) (?=(st|av)\b)/gi, (whole, number) => (pick(2) ? `${ordinal(Number(number))} ` : whole))
        .split(' ')
        .map(word => (pick(3) > 0 && OTHER_FORM.get(word.toLowerCase().replace(/\.$/, ''))) || word);
    const place = pick(words.length);
    if (pick(2) && /^[\p{Script=Latin}\p{Script=Cyrillic}]{6,}$/u.test(words[place]))
        words[place] = slipIn(words[place], pick);

    return pick(2) ? words.join(' ').toLowerCase() : words.join(' ');
}
