import { getLocales } from 'expo-localization';

import { setPageLanguage } from '../device/display';
import { chooseLanguage, language } from '../text';
import { startGlance } from './glance';
import { startPolling } from './poller';
import { loadRegions } from './regions';
import { loadStoredState } from './stored';
import { startSync } from './sync';
import { startWall } from './wall';

/** Readies the state for the first screen, and starts what runs behind every screen. */
export async function startApp() {
    chooseLanguage(getLocales().map(locale => locale.languageCode));
    setPageLanguage(language());
    await loadStoredState();
    await loadRegions();
    startPolling();
    startWall();
    startSync();
    startGlance();
}
