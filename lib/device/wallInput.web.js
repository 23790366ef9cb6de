const STEPS = new Map([
    ['ArrowLeft', -1],
    ['ArrowRight', 1],
]);

/** Calls `onLeave` on Escape, `onStep` on an arrow key, and `onStir` on any other or a move of the mouse. Returns the function that stops. */
export function watchWallInput({ onLeave, onStir, onStep }) {
    function onKey({ key }) {
        // An open sheet has the keys to itself.
        if (document.querySelector('[aria-modal=true]')) return;
        if (key === 'Escape') onLeave();
        else if (STEPS.has(key)) onStep(STEPS.get(key));
        else onStir();
    }
    // Browsers also send a move, of no distance, when the page changes under a resting pointer.
    const onMove = event => (event.movementX || event.movementY) && onStir(event.clientY);

    document.addEventListener('keydown', onKey);
    document.addEventListener('mousemove', onMove);
    return () => {
        document.removeEventListener('keydown', onKey);
        document.removeEventListener('mousemove', onMove);
    };
}
