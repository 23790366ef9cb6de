/** The words of stop names as people spell them, in the languages of the listed regions. */
import { APOSTROPHES, foldText } from './foldText.js';

// The words of a group mean the same in a search. Groups that share a short form, as street and saint do, are one.
const GROUPS = `
    st street str saint ste sainte san sant santa santo|rd road|av ave avenue avenida avda|blvd boulevard bd bl bld boul bulevar
    dr drive doctor docteur|ln lane|ct crt court|cres cr crescent|pl place plac piazza pza pzza plaza plz|sq square|ter terr terrace
    hwy highway hy|pkwy parkway pky py|expy expressway expwy|fwy freeway|tpke turnpike|cir circle crcl|trl trail tr|gdns gardens
    rte route rt|cl close|pde parade|esp esplanade|hts heights|jct junction|ext extension|xing crossing|brg bridge br|bch beach
    mt mount mont monte|ft fort|pt point|pk park|ctr center centre|stn station sta|term terminal|hosp hospital|univ university
    sch school|opp opposite|intl international|bway broadway|jr junior
    n north nord|s south sud|e east|w west|ne northeast|nw northwest|se southeast|sw southwest
    nb northbound|sb southbound|eb eastbound|wb westbound
    ch chemin|all allee|imp impasse|fg faubourg fbg|gal general gen|mal marechal|pdt president|hop hopital
    cso corso|vle viale|ple piazzale pzle|lgo largo|staz stazione|osp ospedale
    ul ulica|al aleja aleje|os osiedle|sw swietego swietej swiety|dw dworzec|sv sveti sveta svetog|ag agios agia agiou agias
    ул улица|бул булевард|пл площад|кв квартал|бл блок|св свети света|ген генерал|проф професор|ман манастир
    1 first premier premiere|2 second|3 third|4 fourth|5 fifth|6 sixth|7 seventh|8 eighth|9 ninth|10 tenth|11 eleventh|12 twelfth`;

/** These may be typed or left out. */
export const JOINING_WORDS = new Set(
    'and at the of on to near corner stop de du des la le les l d et di del della dei y parada arret fermata и на спирка'.split(
        ' ',
    ),
);

const ORDINAL = /^(\d+)(st|nd|rd|th|er|ere|eme)$/;
const DOTTED_INITIALS = /(^|[^\p{L}.])((?:\p{L}\.)+\p{L})(?!\p{L})/gu;
const ELISION = new RegExp(`\\b(l|d|dell|all|sant)${APOSTROPHES}`, 'gi');
const SHORT_FORMS = new RegExp(`\\.|${APOSTROPHES}`);
const SHORTENED_ITALIAN = /\b([cvpl])\.(so|le|zza|za|zle|go)\b/gi;

const groups = new Map();
for (const words of GROUPS.trim()
    .split(/\s*[|\n]\s*/)
    .map(group => group.split(' '))) {
    const group = [...new Set([...words.flatMap(word => groups.get(word) ?? []), ...words])];
    for (const word of group) groups.set(word, group);
}

/** Every spelling of a word, the first of which stands for them all. */
export const spellingsOf = word => groups.get(word) ?? [word];

// Digits sort before a colon.
export const usualSpelling = word => groups.get(word)?.[0] ?? (word < ':' ? word.replace(ORDINAL, '$1') : word);

/** A text's folded words. "I.W.K." is one, and "l'Église" is two. */
export function wordsOf(text) {
    const spaced = SHORT_FORMS.test(text)
        ? text
              .replace(SHORTENED_ITALIAN, '$1$2')
              .replace(DOTTED_INITIALS, (_, before, initials) => before + initials.replaceAll('.', ''))
              .replace(ELISION, '$1 ')
        : text;
    const folded = foldText(spaced);
    return folded === '' ? [] : folded.split(' ');
}

const STREET_TYPES = new Set(
    'st rd av blvd dr ln ct cres pl sq ter hwy pkwy cir trl way rue ch all via cso vle ul al ул бул пл calle'.split(
        ' ',
    ),
);

export const isStreetType = word => STREET_TYPES.has(usualSpelling(word));
