import { useMemo, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import useDesktopInput from './useDesktopInput';
import useViewport from './useViewport';
import ZoomButtons from './ZoomButtons';

const DRAG_SLOP = 8;

function gesturesOf(controls, enabled) {
    const drag = Gesture.Pan()
        .withTestId('drag')
        .minDistance(DRAG_SLOP)
        .averageTouches(true)
        .onChange(({ changeX, changeY }) => controls.drag(changeX, changeY))
        .onEnd(({ velocityX, velocityY }) => controls.release(velocityX, velocityY));
    const pinch = Gesture.Pinch()
        .onChange(({ scaleChange, focalX, focalY }) => controls.zoom(scaleChange, { x: focalX, y: focalY }))
        .onEnd(() => controls.release());
    const tap = Gesture.Tap()
        .withTestId('tap')
        .maxDistance(DRAG_SLOP)
        .onEnd((point, finished) => finished && controls.tap(point));

    [drag, pinch, tap].forEach(gesture => gesture.runOnJS(true).enabled(enabled));
    return Gesture.Race(Gesture.Simultaneous(drag, pinch), tap);
}

/**
 * A window of `size` onto a plane, moved by drag, pinch, wheel, keys and buttons. `draw({ view, size, reveal })`
 * paints a sheet larger than the window. While the view moves, that sheet is only transformed; it is painted again when
 * the view comes to rest or nears its edge. With `isList`, the wheel scrolls
 * and the zoom buttons keep off the text. See useViewport for the other props.
 */
export default function PanZoom({ size, draw, label, interactive = true, isList, testID, ...options }) {
    const { view, sheet, controls } = useViewport({ size, ...options });
    const frame = useRef(null);
    const painted = useMemo(() => draw({ ...sheet, reveal: controls.reveal }), [draw, sheet, controls]);
    const gestures = useMemo(() => gesturesOf(controls, interactive), [controls, interactive]);
    useDesktopInput(frame, interactive ? controls : null, isList);

    const placing = {
        ...sheet.size,
        left: (size.width - sheet.size.width) / 2,
        top: (size.height - sheet.size.height) / 2,
        transform: [
            { translateX: (sheet.view.x - view.x) * view.scale },
            { translateY: (sheet.view.y - view.y) * view.scale },
            { scale: view.scale / sheet.view.scale },
        ],
    };

    return (
        <>
            {interactive && <ZoomButtons side={isList ? 'left' : 'right'} onZoom={controls.zoomStep} />}
            <View
                ref={frame}
                testID={testID}
                role="group"
                aria-label={label}
                tabIndex={interactive ? 0 : undefined}
                style={StyleSheet.absoluteFill}
            >
                <GestureDetector gesture={gestures} touchAction={interactive ? 'none' : 'auto'}>
                    <View collapsable={false} style={StyleSheet.absoluteFill}>
                        <View style={[styles.sheet, placing]}>{painted}</View>
                    </View>
                </GestureDetector>
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    sheet: { position: 'absolute', ...Platform.select({ web: { willChange: 'transform' } }) },
});
