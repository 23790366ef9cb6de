import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import useFollowing from './useFollowing';
import { createViewport } from './viewport';

/**
 * The state behind PanZoom. The view starts at `aim()`, and goes to `aim(view)` whenever `aimKey` changes.
 * It keeps the point `followed` in sight. The other options are createViewport's settings.
 */
export default function useViewport({ aim, aimKey, followed, ...options }) {
    const settings = { ...options, glides: !useReducedMotion() };
    const [{ store, controls }] = useState(() => createViewport(aim(), settings));
    const goToAim = useEffectEvent(() => controls.goTo(aim(controls.view())));

    useLayoutEffect(() => controls.configure(settings));
    useEffect(() => {
        goToAim();
        return controls.halt;
    }, [aimKey, controls]);

    useFollowing(followed, aimKey, controls.keepInSight);

    return { ...useStore(store), controls };
}
