import { I18n } from 'i18n-js';

import computer from './drafts/computer.js';
import glance from './drafts/glance.js';
import maps from './drafts/maps.js';
import stops from './drafts/stops.js';
import wall from './drafts/wall.js';
import en from './en.js';
import es from './es.js';

const i18n = new I18n({ en, es }, { defaultLocale: 'en', locale: 'en' });
[computer, glance, maps, stops, wall].forEach(draft => i18n.store(draft));

/** The text for a key, with `%{name}` filled from `values`. A `count` picks between `one` and `other`. */
export const t = (key, values) => i18n.t(key, values);

export const language = () => i18n.locale;

/** Takes the first of the user's language codes that the app speaks. */
export function chooseLanguage(codes) {
    i18n.locale = codes.find(code => Object.hasOwn(i18n.translations, code)) ?? 'en';
}
