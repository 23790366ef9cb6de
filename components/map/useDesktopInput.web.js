import { useEffect } from 'react';

import { ZOOM_STEP } from './ZoomButtons';

const KEY_PIXELS = 100;
const KEY_DRAGS = { ArrowLeft: [1, 0], ArrowRight: [-1, 0], ArrowUp: [0, 1], ArrowDown: [0, -1] };
const KEY_ZOOMS = { '+': ZOOM_STEP, '=': ZOOM_STEP, '-': 1 / ZOOM_STEP };
const WHEEL_LINE_PIXELS = 16;
// Wheel pixels that double the scale. A trackpad's pinch arrives as a slow wheel with Ctrl held.
const DOUBLING = { wheel: 240, pinch: 100 };
const WHEEL_REST_MS = 120;
const CLICK_SLOP = 8;

function listen(element, controls, isList) {
    const listening = new AbortController();
    const on = (type, listener, options) =>
        element.addEventListener(type, listener, { signal: listening.signal, ...options });
    let resting;
    let pressed;

    function onWheel(event) {
        event.preventDefault();
        const unit = event.deltaMode === event.DOM_DELTA_PIXEL ? 1 : WHEEL_LINE_PIXELS;
        const { left, top } = element.getBoundingClientRect();

        if (isList && !event.ctrlKey) controls.drag(-event.deltaX * unit, -event.deltaY * unit);
        else {
            const factor = 2 ** ((-event.deltaY * unit) / (event.ctrlKey ? DOUBLING.pinch : DOUBLING.wheel));
            controls.zoom(factor, { x: event.clientX - left, y: event.clientY - top });
        }
        clearTimeout(resting);
        resting = setTimeout(controls.release, WHEEL_REST_MS);
    }

    function onKey(event) {
        const [drag, zoom] = [KEY_DRAGS[event.key], KEY_ZOOMS[event.key]];
        if (event.ctrlKey || event.metaKey || event.altKey || !(drag || zoom)) return;

        event.preventDefault();
        if (drag) controls.dragStep(drag[0] * KEY_PIXELS, drag[1] * KEY_PIXELS);
        else controls.zoomStep(zoom);
    }

    // What was grabbed moves with the mouse, so the browser ends a drag by clicking it.
    function onClick(event) {
        const travelled = pressed && Math.hypot(event.clientX - pressed.clientX, event.clientY - pressed.clientY);
        if (event.detail > 0 && travelled > CLICK_SLOP) event.stopPropagation();
    }

    // A map acts on a tap at once, and the click that a browser makes of it would land on the next screen.
    if (!isList) on('touchend', event => event.cancelable && event.preventDefault(), { passive: false });
    on('wheel', onWheel, { passive: false });
    on('keydown', onKey, { capture: true });
    on('pointerdown', event => (pressed = event), { capture: true });
    on('click', onClick, { capture: true });

    return () => {
        listening.abort();
        clearTimeout(resting);
    };
}

/** Moves a viewport by wheel, arrow keys, + and -. The wheel zooms unless `isList`. */
export default function useDesktopInput(frame, controls, isList) {
    useEffect(() => {
        if (controls) return listen(frame.current, controls, isList);
    }, [frame, controls, isList]);
}
