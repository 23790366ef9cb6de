import { useEffect, useState, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedReaction, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { isInFront, onFrontChange } from '../../lib/device/backlight';
import { borrowBrightness, dimBacklight, giveBrightnessBack } from '../../lib/state/wallBrightness';
import { lookOf } from '../../lib/wall/dimming';
import { WALL_COLORS } from '../ui/theme';

const FADE_DOWN_MS = 1500;
const FADE_UP_MS = 250;
const BACKLIGHT_STEPS = 25;

/** A shared value that fades to 1 while `dimmed`, and otherwise to 0. */
function useFade(dimmed) {
    const depth = useSharedValue(0);

    useEffect(() => {
        depth.set(withTiming(dimmed ? 1 : 0, { duration: dimmed ? FADE_DOWN_MS : FADE_UP_MS }));
    }, [depth, dimmed]);

    return depth;
}

function BacklightDim({ level, dimmed }) {
    const depth = useFade(dimmed);

    useAnimatedReaction(
        () => Math.round(depth.get() * BACKLIGHT_STEPS),
        (step, last) => {
            if (step !== last) scheduleOnRN(dimBacklight, level, step / BACKLIGHT_STEPS);
        },
        [level],
    );

    return null;
}

function OverlayDim({ level, dimmed }) {
    const depth = useFade(dimmed);
    const darkest = 1 - lookOf(level);
    const fade = useAnimatedStyle(() => ({ opacity: depth.get() * darkest }), [darkest]);

    return <Animated.View testID="dim-overlay" style={[StyleSheet.absoluteFill, styles.overlay, fade]} />;
}

/** Dims by the backlight where the user's own brightness can be known, and else by an overlay. Never both. */
function NightDim({ level, dimmed }) {
    const [hasBacklight, setHasBacklight] = useState(null);

    useEffect(() => {
        borrowBrightness().then(borrowed => setHasBacklight(Boolean(borrowed)));
        return () => void giveBrightnessBack();
    }, []);

    if (hasBacklight === null) return null;
    const Dim = hasBacklight ? BacklightDim : OverlayDim;
    return <Dim level={level} dimmed={dimmed} />;
}

/** Dims the screen to `percent` through the `night`, except while `lifted`. By day the brightness is the user's. */
export default function Dimmer({ night, lifted, percent }) {
    const inFront = useSyncExternalStore(onFrontChange, isInFront);
    // Stays true a moment past the night, for the fade back up.
    const [lingering, setLingering] = useState(false);
    if (night && !lingering) setLingering(true);

    useEffect(() => {
        if (night) return undefined;
        const timer = setTimeout(() => setLingering(false), FADE_UP_MS);
        return () => clearTimeout(timer);
    }, [night]);

    return inFront && (night || lingering) ? <NightDim level={percent / 100} dimmed={night && !lifted} /> : null;
}

const styles = StyleSheet.create({
    overlay: { backgroundColor: WALL_COLORS.background, pointerEvents: 'none' },
});
