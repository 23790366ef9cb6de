/** A wall board's address: `/wall?region=ID&stop=STOP&lines=A,B`, with any of the settings as further parameters. */

import { entriesOf } from '../dictionary.js';
import { MAX_NAME_LENGTH, MAX_WALK_MINUTES, walkFrom } from '../stops/savedStop.js';
import { MAX_LINES, selectionFromParams, selectionToParams } from '../stops/selection.js';
import { t } from '../text/index.js';
import { DEFAULT_WALL_SETTINGS, isValidSetting } from './settings.js';

const SELECTION_PARAMS = ['region', 'stop', 'lines', 'directions'];
const LONGEST_QUOTE = 40;

const readNumber = text => (/^\d+$/.test(text) ? Number(text) : NaN);
const readTime = text => text.padStart(5, '0');

const SETTING_READERS = {
    days: text => text.split(',').map(readNumber),
    start: readTime,
    end: readTime,
    dimStart: readTime,
    dimEnd: readTime,
    dimLevel: readNumber,
    stayOnWhilePaused: text => (['true', 'false'].includes(text) ? text === 'true' : undefined),
};

// `saved` names a saved stop in place of a selection. An address opens its board whatever `enabled` says.
const KNOWN_PARAMS = [...SELECTION_PARAMS, ...Object.keys(SETTING_READERS), 'name', 'walk', 'saved', 'enabled'];

export const shorten = text => (text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text);

/** A sentence that names a parameter, quotes its value and says what it needs. */
export function describeBadParam(name, value) {
    const values = {
        name,
        value: shorten(String(value)),
        need: t(`wall.address.needs.${name}`, { max: MAX_LINES, longest: MAX_WALK_MINUTES }),
    };
    return t(value ? 'wall.address.wrong' : 'wall.address.missing', values);
}

function badSelectionParams({ regionId, stopKey, lineIds, directions }) {
    const isBadDirection = ([lineId, direction]) => Number.isNaN(direction) || !lineIds.includes(lineId);

    return [
        !regionId && 'region',
        !stopKey && 'stop',
        (lineIds.length === 0 || lineIds.length > MAX_LINES) && 'lines',
        entriesOf(directions).some(isBadDirection) && 'directions',
    ].filter(Boolean);
}

/**
 * Reads route params into `{ selection, details, settings, problems, unknown }`. `selection` is null when the address names
 * no stop. `details`, which are a SavedStop's name and walk time, and `settings` hold only the valid ones given.
 * `problems` has a sentence for each bad parameter.
 */
export function readWallAddress(params = {}) {
    const given = Object.keys(params).filter(name => params[name] !== undefined);
    const unknown = given.filter(name => !KNOWN_PARAMS.includes(name)).map(shorten);
    const repeated = given.filter(name => KNOWN_PARAMS.includes(name) && Array.isArray(params[name]));
    if (repeated.length > 0) {
        const problems = repeated.map(name => t('wall.address.repeated', { name }));
        return { selection: null, details: {}, settings: {}, problems, unknown };
    }

    const walkMinutes = walkFrom(params.walk ?? '');
    const customName = [...(params.name ?? '').trim()].slice(0, MAX_NAME_LENGTH).join('');
    const details = { ...(customName && { customName }), ...(walkMinutes && { walkMinutes }) };
    const selection = SELECTION_PARAMS.some(name => given.includes(name)) ? selectionFromParams(params) : null;
    const bad = [...(selection ? badSelectionParams(selection) : []), ...(Number.isNaN(walkMinutes) ? ['walk'] : [])];
    const settings = {};
    for (const [name, read] of Object.entries(SETTING_READERS).filter(([name]) => given.includes(name))) {
        const value = read(params[name] ?? '');
        if (isValidSetting(name, value)) settings[name] = value;
        else bad.push(name);
    }

    return { selection, details, settings, problems: bad.map(name => describeBadParam(name, params[name])), unknown };
}

/** The path and query that open a target's board on another screen. Settings that have their defaults are left out. */
export function wallAddress({ customName, walkMinutes, ...selection }, settings) {
    const inOrder = value => String(Array.isArray(value) ? [...value].sort() : value);
    const isChosen = name => inOrder(settings[name]) !== inOrder(DEFAULT_WALL_SETTINGS[name]);
    const params = [
        ...Object.entries({ ...selectionToParams(selection), name: customName, walk: walkMinutes }).filter(
            ([, value]) => value,
        ),
        ...Object.keys(SETTING_READERS)
            .filter(isChosen)
            .map(name => [name, settings[name]]),
    ];
    const encode = value => encodeURIComponent(value).replaceAll('%2C', ',').replaceAll('%3A', ':');

    return `/wall?${params.map(([name, value]) => `${name}=${encode(value)}`).join('&')}`;
}
