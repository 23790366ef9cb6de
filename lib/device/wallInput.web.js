const STEPS = new Map([
    ['ArrowLeft', -1],
    ['ArrowRight', 1],
]);

/** Calls `onLeave` on Escape, `onStep` on an arrow key, and `onStir` on any other or a move of the mouse. Returns the function that stops. */
export function watchWallInput({ onLeave, onStir, onStep }) {
    const onKey = ({ key }) => (key === 'Escape' ? onLeave() : STEPS.has(key) ? onStep(STEPS.get(key)) : onStir());
    // Browsers also send a move, of no distance, when the page changes under a resting pointer.
    const onMove = event => (event.movementX || event.movementY) && onStir(event.clientY);

    document.addEventListener('keydown', onKey);
    document.addEventListener('mousemove', onMove);
    return () => {
        document.removeEventListener('keydown', onKey);
        document.removeEventListener('mousemove', onMove);
    };
}
