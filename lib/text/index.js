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

const device = { languages: [], twelveHours: false };

/** Speaks the first of the user's language codes that the app has, and writes clock times as the device does. */
export function chooseLanguage(codes, { twelveHours = false } = {}) {
    Object.assign(device, { languages: codes, twelveHours });
    i18n.locale = codes.find(code => Object.hasOwn(i18n.translations, code)) ?? 'en';
}

export const usesTwelveHours = () => device.twelveHours;

/** The codes of the languages in which to show a feed's text, best first. */
export const readLanguages = () => [...device.languages, i18n.locale];

/** Changes whenever the same things would be worded otherwise. */
export const wordingKey = () => `${readLanguages()} ${device.twelveHours}`;

/** The parts that exist, on one line. */
export const detailLine = (...parts) => parts.filter(Boolean).join(' · ');
