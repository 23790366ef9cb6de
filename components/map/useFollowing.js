import { useEffect, useEffectEvent, useRef } from 'react';

/** Calls `onMove(from, to)` when the point `followed` moves while `aimKey` stays the same. */
export default function useFollowing(followed, aimKey, onMove) {
    const last = useRef(null);
    const moved = useEffectEvent(() => {
        if (followed && last.current?.followed && last.current.aimKey === aimKey)
            onMove(last.current.followed, followed);
        last.current = { followed, aimKey };
    });

    useEffect(() => moved(), [followed?.x, followed?.y, aimKey]);
}
