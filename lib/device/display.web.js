const PREVIEWS = ['tv', 'watch-round', 'watch-square'];
const DEFAULT_FONT_SIZE = 16;

const preview = new URLSearchParams(window.location.search).get('device');

/** `?device=tv` and the like show another device's layout in a browser. */
export const deviceKind = PREVIEWS.includes(preview) ? preview : null;

/** Sizes in react-native-web are pixels, which ignore the browser's text size setting. */
export const ownTextScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;

export function setPageLanguage(code) {
    document.documentElement.lang = code;
}

/** A browser tells only what its locale does, as its own time fields show. */
export const hasTwelveHourClock = () =>
    new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12;
