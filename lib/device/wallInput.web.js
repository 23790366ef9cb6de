/** Calls `onLeave` on Escape, and `onStir` on any other key or a move of the mouse. Returns the function that stops. */
export function watchWallInput({ onLeave, onStir }) {
    const onKey = event => (event.key === 'Escape' ? onLeave() : onStir());
    // Browsers also send a move, of no distance, when the page changes under a resting pointer.
    const onMove = event => (event.movementX || event.movementY) && onStir();

    document.addEventListener('keydown', onKey);
    document.addEventListener('mousemove', onMove);
    return () => {
        document.removeEventListener('keydown', onKey);
        document.removeEventListener('mousemove', onMove);
    };
}
