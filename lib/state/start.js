import { startFeeds } from './feeds';
import { startGlance } from './glance';
import { startLanguage } from './language';
import { loadRegions } from './regions';
import { loadStoredState } from './stored';
import { startSync } from './sync';
import { startWall } from './wall';

/** Readies the state for the first screen, and starts what runs behind every screen. */
export async function startApp() {
    startLanguage();
    await loadStoredState();
    await loadRegions();
    startFeeds();
    startWall();
    startSync();
    startGlance();
}
