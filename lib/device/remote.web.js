/** In a browser the keyboard stands for the remote. */
import { useEffect, useRef } from 'react';

const KEYS = { ArrowLeft: 'left', ArrowRight: 'right', Escape: 'back', Backspace: 'back' };
const NEIGHBOURS = { ArrowUp: 'previousElementSibling', ArrowDown: 'nextElementSibling' };

export function useRemoteKeys(handlers) {
    useEffect(() => {
        const onKey = event => handlers[KEYS[event.key]]?.();
        window.addEventListener('keydown', onKey);
        return () => window.removeEventListener('keydown', onKey);
    }, [handlers]);
}

function moveFocus(event) {
    if (!NEIGHBOURS[event.key]) return;
    event.preventDefault();
    event.currentTarget[NEIGHBOURS[event.key]]?.focus();
}

export function useRemoteFocus(preferred) {
    const ref = useRef(null);

    useEffect(() => {
        if (preferred) ref.current.focus();
    }, [preferred]);

    return { ref, onKeyDown: moveFocus };
}
