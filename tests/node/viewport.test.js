import { createViewport } from '../../components/map/viewport';
import { clamp } from '../../lib/map/plane.js';

const FRAME_MS = 16;

function open(changes) {
    const onMoved = jest.fn();
    const { store, controls } = createViewport(
        { x: 0, y: 0, scale: 1 },
        {
            size: { width: 300, height: 500 },
            scales: { least: 0.5, most: 4 },
            confine: view => ({ ...view, x: clamp(view.x, -2000, 2000) }),
            glides: true,
            onMoved,
            ...changes,
        },
    );
    return { state: store.getState, controls, onMoved };
}

beforeEach(() => {
    jest.useFakeTimers();
    globalThis.requestAnimationFrame = step => setTimeout(() => step(Date.now()), FRAME_MS);
    globalThis.cancelAnimationFrame = frame => clearTimeout(frame);
});

test('a drag moves the painted sheet, which is painted again when the drag ends', () => {
    const { state, controls, onMoved } = open();
    const { sheet } = state();

    controls.drag(-100, 40);
    expect(state()).toEqual({ view: { x: 100, y: -40, scale: 1 }, sheet });
    expect(onMoved).not.toHaveBeenCalled();

    controls.release();
    expect(state().sheet.view).toEqual({ x: 100, y: -40, scale: 1 });
    expect(onMoved.mock.calls).toEqual([[{ x: 100, y: -40, scale: 1 }]]);
});

test('a long drag paints again before the sheet’s edge shows', () => {
    const { state, controls } = open();

    controls.drag(-400, 0);

    expect(state().sheet.view.x).toBe(400);
});

test('a fling carries on, and stops at the edge of the plane', () => {
    const { state, controls } = open();

    controls.release(-50000, 0);
    jest.runAllTimers();

    expect(state().view.x).toBe(2000);
});

test('quick zoom steps add up, to the limit', () => {
    const { state, controls } = open();

    controls.zoomStep(1.5);
    controls.zoomStep(2);
    jest.runAllTimers();
    expect(state().view.scale).toBe(3);

    controls.zoomStep(2);
    jest.runAllTimers();
    expect(state().view.scale).toBe(4);
});

test('a move that the app makes is not reported as the user’s, and a drag interrupts it', () => {
    const { state, controls, onMoved } = open();

    controls.goTo({ x: 1000, y: 0, scale: 1 });
    jest.advanceTimersByTime(4 * FRAME_MS);
    controls.drag(0, 10);
    jest.runAllTimers();

    expect(state().view.x).toBeGreaterThan(0);
    expect(state().view.x).toBeLessThan(1000);
    expect(onMoved).not.toHaveBeenCalled();
});

test('with reduced motion, moves are immediate', () => {
    const { state, controls } = open({ glides: false });

    controls.goTo({ x: 1000, y: 0, scale: 2 });

    expect(state().view).toEqual({ x: 1000, y: 0, scale: 2 });
});
