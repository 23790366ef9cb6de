import { createStore } from 'zustand';

import {
    between,
    boxHolds,
    boxInView,
    clamp,
    cornersOf,
    dragged,
    keptInSight,
    toPlane,
    zoomed,
} from '../../lib/map/plane';

// The sheet reaches this many pixels past each side of the window.
const OVERHANG = 260;
const GLIDE_MS = 320;
const FLING_SECONDS = 0.22;
const LEAST_FLING_SPEED = 250;
const MOST_STRETCH = 2;
const REVEAL_MARGIN = 24;

const sheetAt = (view, { width, height }) => ({
    view,
    size: { width: width + 2 * OVERHANG, height: height + 2 * OVERHANG },
});

function covers(sheet, view, size) {
    const painted = boxInView(sheet.view, sheet.size);
    const holdsWindow = cornersOf(boxInView(view, size)).every(corner => boxHolds(painted, corner));
    return holdsWindow && view.scale / sheet.view.scale <= MOST_STRETCH;
}

/**
 * A store of the `view` on screen and the `sheet` painted for it, with the `controls` that move them.
 * `settings` is `{ size, scales: { least, most }, confine(view), glides, onMoved(view), onTap(point, sheet) }`; `configure` renews it.
 */
export function createViewport(start, settings) {
    const confined = view => settings.confine(view);
    const first = confined(start);
    const store = createStore(() => ({ view: first, sheet: sheetAt(first, settings.size) }));
    const view = () => store.getState().view;
    let frame = null;
    // Where a glide will end. Presses in quick succession add up from there.
    let goal = null;

    function halt() {
        cancelAnimationFrame(frame);
        goal = null;
    }

    function show(next, atRest) {
        const { sheet } = store.getState();
        const repaint = atRest || !covers(sheet, next, settings.size);
        store.setState({ view: next, sheet: repaint ? sheetAt(next, settings.size) : sheet });
    }

    function follow(next) {
        halt();
        show(confined(next));
    }

    function glide(next, onArrival) {
        halt();
        const [from, to] = [view(), confined(next)];
        let began;

        function arrive() {
            goal = null;
            show(to, true);
            onArrival?.(to);
        }
        function step(time) {
            began ??= time;
            const share = (time - began) / GLIDE_MS;
            if (share >= 1) return arrive();
            show(between(from, to, 1 - (1 - share) ** 3));
            frame = requestAnimationFrame(step);
        }

        if (!settings.glides || (from.x === to.x && from.y === to.y && from.scale === to.scale)) return arrive();
        goal = to;
        frame = requestAnimationFrame(step);
    }

    const moveByUser = next => glide(next, arrived => settings.onMoved?.(arrived));

    function scaled(from, factor, pivot = { x: settings.size.width / 2, y: settings.size.height / 2 }) {
        const scale = clamp(from.scale * factor, settings.scales.least, settings.scales.most);
        return zoomed(from, scale, pivot, settings.size);
    }

    const controls = {
        view,
        halt,
        tap: pixel => settings.onTap?.(toPlane(pixel, view(), settings.size), store.getState().sheet),
        goTo: next => glide(next),
        drag: (dx, dy) => follow(dragged(view(), dx, dy)),
        zoom: (factor, pivot) => follow(scaled(view(), factor, pivot)),
        dragStep: (dx, dy) => moveByUser(dragged(goal ?? view(), dx, dy)),
        zoomStep: factor => moveByUser(scaled(goal ?? view(), factor)),

        /** Ends a drag or zoom. A fast drag carries on a little. */
        release(speedX = 0, speedY = 0) {
            const seconds = Math.hypot(speedX, speedY) < LEAST_FLING_SPEED ? 0 : FLING_SECONDS;
            moveByUser(dragged(view(), speedX * seconds, speedY * seconds));
        },

        /** Brings a height of the plane into the window, for the keyboard's focus. */
        reveal(y) {
            const beyond = Math.abs(y - view().y) * view().scale > settings.size.height / 2 - REVEAL_MARGIN;
            if (beyond) glide({ ...view(), y });
        },

        keepInSight(from, to) {
            const next = keptInSight(goal ?? view(), settings.size, from, to);
            if (next) glide(next);
        },

        configure(next) {
            const resized = next.size !== settings.size;
            settings = next;
            if (resized) show(confined(view()), true);
        },
    };

    return { store, controls };
}
