import { getLocales } from 'expo-localization';

import { chooseLanguage, language } from '../text';
import { setPageLanguage } from './display';

/** Speaks the language that the system has now, and returns its code. */
export function followSystemLanguage() {
    chooseLanguage(getLocales().map(locale => locale.languageCode));
    setPageLanguage(language());
    return language();
}
