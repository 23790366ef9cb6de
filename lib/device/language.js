import { getLocales } from 'expo-localization';

import { chooseLanguage, language, wordingKey } from '../text';
import { hasTwelveHourClock, setPageLanguage } from './display';

/** Takes up the language and the clock format that the system has now, and returns their `wordingKey`. */
export function followSystemLanguage() {
    chooseLanguage(
        getLocales().map(locale => locale.languageCode),
        { twelveHours: hasTwelveHourClock() },
    );
    setPageLanguage(language());
    return wordingKey();
}
