import { I18n } from 'i18n-js';

import en from './en.js';
import es from './es.js';

const i18n = new I18n({ en, es }, { defaultLocale: 'en', locale: 'en' });

// In one pass, so that a name from a feed which itself reads `%{time}` stays as it is.
i18n.interpolate = (_, text, values) =>
    text.replace(/%\{(\w+)\}/g, (__, name) => String(values[name] ?? `[missing ${name}]`));

/** The text for a key, with `%{name}` filled from `values`. A `count` picks between `one` and `other`. */
export const t = (key, values) => i18n.t(key, values);

export const language = () => i18n.locale;

/** Takes the first of the user's language codes that the app speaks. */
export function chooseLanguage(codes) {
    i18n.locale = codes.find(code => Object.hasOwn(i18n.translations, code)) ?? 'en';
}

/** The parts that exist, on one line. */
export const detailLine = (...parts) => parts.filter(Boolean).join(' · ');
