import { useCallback, useEffect, useRef, useState } from 'react';

import { holdScreenAwake } from '../device/screenAwake';

/** Keeps the screen awake while `wanted`. Call `retry` on a tap, which is what some browsers wait for. */
export function useScreenAwake(wanted) {
    const [held, setHeld] = useState(true);
    const holder = useRef(null);

    useEffect(() => {
        if (!wanted) return undefined;
        holder.current = holdScreenAwake(setHeld);
        return holder.current.stop;
    }, [wanted]);

    return { maySleep: wanted && !held, retry: useCallback(() => holder.current?.check(), []) };
}
