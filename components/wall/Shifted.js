import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { boardOffset } from '../../lib/wall/shift';

const GLIDE = { duration: 600 };

function useGlide(target) {
    const value = useSharedValue(target);
    useEffect(() => {
        if (value.get() !== target) value.set(withTiming(target, GLIDE));
    }, [value, target]);
    return value;
}

/** Holds everything that is lit, and moves it a few pixels at each `step`. */
export default function Shifted({ step, children }) {
    const offset = boardOffset(step);
    const x = useGlide(offset.x);
    const y = useGlide(offset.y);
    const shift = useAnimatedStyle(() => ({ transform: [{ translateX: x.get() }, { translateY: y.get() }] }));

    return (
        <Animated.View testID="wall-content" style={[styles.fill, shift]}>
            {children}
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
});
