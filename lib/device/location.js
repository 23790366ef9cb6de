import { Platform } from 'react-native';

/**
 * One foreground fix: `{ status: 'found', position }`, or a status of 'denied', 'unasked' or 'unavailable'.
 * It shows a prompt only when `ask`, and may reject.
 */
export async function locate({ ask }) {
    if (Platform.isTV) return { status: 'unavailable' };

    // Loaded here because importing it throws on tvOS.
    const Location = require('expo-location');
    const permission = await (ask
        ? Location.requestForegroundPermissionsAsync()
        : Location.getForegroundPermissionsAsync());
    if (!permission.granted) return { status: permission.status === 'denied' ? 'denied' : 'unasked' };

    const { coords } = await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.High,
        mayShowUserSettingsDialog: ask,
    });
    return { status: 'found', position: { lat: coords.latitude, lon: coords.longitude } };
}
