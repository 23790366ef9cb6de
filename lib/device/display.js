import { getCalendars } from 'expo-localization';
import { Platform } from 'react-native';

/** 'tv', 'watch-round', 'watch-square', or null for a phone, tablet or computer. */
export const deviceKind = Platform.isTV ? 'tv' : Platform.constants?.uiMode === 'watch' ? 'watch-round' : null;

/** How much the app itself must enlarge text. Phones apply the user's text size on their own. */
export const ownTextScale = 1;

export function setPageLanguage() {}

export const hasTwelveHourClock = () => getCalendars()[0].uses24hourClock === false;
