import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import { watchWallInput } from '../../lib/device/wallInput';

const SHOWN_MS = 5000;

/** The ways out of the wall board. `reveal` shows the exit control for five seconds. */
export default function useWallControls() {
    const navigation = useNavigation();
    const [shown, setShown] = useState(false);
    const timer = useRef(null);

    const leave = useCallback(() => navigation.popTo('Board'), [navigation]);
    const reveal = useCallback(() => {
        clearTimeout(timer.current);
        timer.current = setTimeout(() => setShown(false), SHOWN_MS);
        setShown(true);
    }, []);

    useEffect(() => watchWallInput({ onLeave: leave, onStir: reveal }), [leave, reveal]);
    useEffect(() => () => clearTimeout(timer.current), []);

    return { shown, reveal, leave };
}
