import { AppState, Platform } from 'react-native';

import { lookOf } from '../wall/dimming';

// Loaded on first use, because the import throws on tvOS, and browsers have no use for it.
const brightness = () => require('expo-brightness');

// expo-brightness takes Android's setting to end at 255. Where it ends at 1023 or more, a dim screen reads as a bright one.
const MAKERS_WITH_USUAL_SCALE = ['google', 'samsung', 'amazon', 'lenovo', 'motorola'];
// Below this the backlight has too few steps left to dim by.
const DIMMEST = 0.04;

const hasKnownScale = () =>
    Platform.OS === 'ios'
        ? !Platform.isTV
        : MAKERS_WITH_USUAL_SCALE.includes(Platform.constants?.Manufacturer?.toLowerCase());

/**
 * The user's own brightness, from 0 to 1, or null where a share of it might not be dimmer. Android also hides it while
 * adaptive brightness is on.
 */
export async function readOwnBrightness() {
    if (!hasKnownScale()) return null;

    const { BrightnessMode, getSystemBrightnessAsync, getSystemBrightnessModeAsync } = brightness();
    if ((await getSystemBrightnessModeAsync()) === BrightnessMode.AUTOMATIC) return null;
    const own = await getSystemBrightnessAsync();
    return own >= DIMMEST && own <= 1 ? own : null;
}

/** The brightness that gives `level` of the light of `own`. Android's is in proportion to the light. */
export const dimmedBrightness = (own, level) => own * (Platform.OS === 'android' ? level : lookOf(level));

export const setBrightness = level => brightness().setBrightnessAsync(level);

/** Android only drops the app's own override. On iOS the setting is the user's, and has to be written back. */
export const restoreBrightness = own =>
    Platform.OS === 'android' ? brightness().restoreSystemBrightnessAsync() : setBrightness(own);

/** iOS ignores changes from an app in the background, so this turns false as soon as the app starts to leave. */
export const isInFront = () => AppState.currentState !== 'inactive' && AppState.currentState !== 'background';

export function onFrontChange(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
}
