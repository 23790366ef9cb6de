import { AppState, Platform } from 'react-native';

// Loaded on first use, because the import throws on tvOS, and browsers have no use for it.
const brightness = () => require('expo-brightness');

/**
 * The user's own brightness, from 0 to 1, or null where it cannot be known. Android hides it while adaptive brightness
 * is on, and setting a level then could make a dark screen brighter.
 */
export async function readOwnBrightness() {
    if (Platform.OS === 'web' || Platform.isTV) return null;

    const { BrightnessMode, getSystemBrightnessAsync, getSystemBrightnessModeAsync } = brightness();
    return (await getSystemBrightnessModeAsync()) === BrightnessMode.AUTOMATIC ? null : getSystemBrightnessAsync();
}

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
