/** A phone's screen, and stand-ins for the modules that reach it, as their Kotlin and Swift sources behave. */
import { Platform } from 'react-native';

const onAndroid = () => Platform.OS === 'android';

/**
 * `slider` is the user's brightness, from 0 to 1. Android's setting ends at `scale`, and `override` is the app's own
 * brightness. `keptOn` is the flag on the activity's window, and `hasActivity` is false once that is destroyed.
 */
export const phone = {};

export function resetPhone(changes) {
    const usual = { slider: 0.8, scale: 255, maker: 'Google', adaptive: false, override: null, hasActivity: true };
    Object.assign(phone, { ...usual, tags: new Set(), keptOn: false, lights: [] }, changes);
    if (onAndroid()) jest.spyOn(Platform, 'constants', 'get').mockReturnValue({ Manufacturer: phone.maker });
}

/** Android's slider is logarithmic (BrightnessUtils): halfway is a twelfth of the light. */
const androidLight = slider =>
    (slider <= 0.5 ? (slider / 0.5) ** 2 : Math.exp((slider - 0.55991073) / 0.17883277) + 0.28466892) / 12;

const ownLight = () => (onAndroid() ? androidLight(phone.slider) : phone.slider ** 2.2);

/** The backlight's share of its most. */
export const backlight = () => phone.override ?? ownLight();

function needActivity() {
    if (onAndroid() && !phone.hasActivity) throw new Error('The current activity is no longer available');
}

export const keepAwake = {
    async activateKeepAwakeAsync(tag) {
        needActivity();
        if (phone.tags.size === 0) phone.keptOn = true;
        phone.tags.add(tag);
    },
    async deactivateKeepAwake(tag) {
        needActivity();
        if (phone.tags.delete(tag) && phone.tags.size === 0) phone.keptOn = false;
    },
};

export const brightness = {
    BrightnessMode: { UNKNOWN: 0, AUTOMATIC: 1, MANUAL: 2 },
    getSystemBrightnessModeAsync: async () => (onAndroid() ? (phone.adaptive ? 1 : 2) : 0),
    getSystemBrightnessAsync: async () =>
        onAndroid() ? (Math.round(ownLight() * phone.scale) - 1) / 254 : phone.slider,
    restoreSystemBrightnessAsync: async () => void (phone.override = null),
    async setBrightnessAsync(level) {
        needActivity();
        phone[onAndroid() ? 'override' : 'slider'] = Math.max(0, Math.min(level, 1));
        phone.lights.push(backlight());
    },
};

/** What a time picker shows and returns. With no zone named, it uses the system's own rules, here an hour off Hermes's. */
export function pickTime({ value, timeZoneName, onValueChange }, hours, minutes) {
    const offset = timeZoneName === 'UTC' ? 0 : (60 - value.getTimezoneOffset()) * 60_000;
    const shown = new Date(value.getTime() + offset);
    const before = shown.toISOString().slice(11, 16);

    onValueChange({}, new Date(shown.setUTCHours(hours, minutes) - offset));
    return before;
}
