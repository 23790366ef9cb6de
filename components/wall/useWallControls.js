import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';

import { watchWallInput } from '../../lib/device/wallInput';
import usePassingState from './usePassingState';

const SHOWN_MS = 5000;
const SWIPE_PIXELS = 60;
// The controls lie in this share of the height at the foot, or above it when that is where the finger is.
export const FOOT_SHARE = 0.35;

/**
 * What can be done on the wall. `reveal(y)` shows the controls for five seconds, clear of that height so that a double tap
 * cannot press one: `place` is null, 'foot' or 'raised'. A swipe or an arrow key calls `onStep` with 1 or -1.
 */
export default function useWallControls(onStep) {
    const navigation = useNavigation();
    const { height } = useWindowDimensions();
    const [shown, setShown] = usePassingState(SHOWN_MS);
    const touched = useRef(null);
    const leave = useCallback(() => navigation.popTo('Board'), [navigation]);

    function reveal(y = 0) {
        setShown(last => ({ place: last?.place ?? (y > height * (1 - FOOT_SHARE) ? 'raised' : 'foot') }));
    }

    function step(by) {
        onStep(by);
        reveal();
    }

    const swipeHandlers = {
        onStartShouldSetResponderCapture: ({ nativeEvent }) => {
            touched.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
            return false;
        },
        onMoveShouldSetResponderCapture: ({ nativeEvent: { pageX, pageY } }) =>
            Math.abs(pageX - touched.current?.x) > Math.max(SWIPE_PIXELS, Math.abs(pageY - touched.current?.y)),
        onResponderRelease: ({ nativeEvent }) => step(nativeEvent.pageX < touched.current.x ? 1 : -1),
    };

    useEffect(() => watchWallInput({ onLeave: leave, onStir: reveal, onStep: step }));

    return { place: shown?.place ?? null, reveal, leave, swipeHandlers };
}
