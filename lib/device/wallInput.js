import { BackHandler } from 'react-native';

/** Calls `onLeave` on Android's back button, and returns the function that stops listening. */
export function watchWallInput({ onLeave }) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onLeave();
        return true;
    });
    return () => subscription.remove();
}
