import { Fragment, memo, useCallback } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { marksIn, stopUnderThumb } from '../../lib/map/marks';
import { boxHolds, boxInView, keptIn, pathData, toScreen, widened } from '../../lib/map/plane';
import { cameraOfView, SCALES, viewOfCamera } from '../../lib/map/projection';
import { groundLayers, lineLayers } from '../../lib/map/strokes';
import { t } from '../../lib/text';
import { stopName } from '../../lib/timetable/names';
import Tappable from '../ui/Tappable';
import { RADIUS, TOUCH_TARGET } from '../ui/theme';
import { MarkDot, MarkLabel } from './MapMark';
import PanZoom from './PanZoom';
import Pinned from './Pinned';
import { ZOOM_CORNER } from './ZoomButtons';

const Layers = memo(function Layers({ ground, lines, view, size }) {
    const box = boxInView(view, size);

    return (
        <Svg aria-hidden {...size}>
            {[...groundLayers(ground, box, view.scale), ...lineLayers(lines, box, view.scale)].map(layer => (
                <Path
                    key={layer.key}
                    d={pathData(layer.paths, view, size)}
                    fill={layer.fill ?? 'none'}
                    fillRule="evenodd"
                    stroke={layer.stroke}
                    strokeWidth={layer.width}
                    strokeOpacity={layer.opacity}
                    strokeLinecap={layer.opacity < 1 ? 'butt' : 'round'}
                    strokeLinejoin="round"
                />
            ))}
        </Svg>
    );
});

/** Whether a button at this pixel of the window shows, clear of the zoom buttons. */
function isInReach(point, { width, height }) {
    const whole = { left: 0, top: 0, right: width, bottom: height };
    const corner = { ...whole, left: width - ZOOM_CORNER.width, top: height - ZOOM_CORNER.height };
    return boxHolds(whole, point) && !boxHolds(widened(corner, TOUCH_TARGET), point);
}

/** Stops lie closer than a thumb is wide, so a tap goes to the nearest. Their buttons serve keys and screen readers. */
const Marks = memo(function Marks({ landmarks, view, size, windowSize, onStopPress }) {
    const marks = marksIn(landmarks, boxInView(view, size), view.scale);

    function drawDot(mark) {
        const dot = <MarkDot kind={mark.kind} heading={mark.heading} dot={mark.dot} />;
        if (!onStopPress || !isInReach(toScreen(mark, view, windowSize), windowSize)) return dot;

        return (
            <Tappable style={styles.target} aria-label={stopName(mark.stop)} onPress={() => onStopPress(mark.stop)}>
                {dot}
            </Tappable>
        );
    }

    return marks.map(mark => {
        const at = toScreen(mark, view, size);

        return (
            <Fragment key={mark.key}>
                {mark.label && (
                    <Pinned at={at} patch={mark.label}>
                        <MarkLabel mark={mark} />
                    </Pinned>
                )}
                {mark.stop && (
                    <Pinned at={at} patch={mark.dot} raised={mark.kind === 'focus'}>
                        {drawDot(mark)}
                    </Pinned>
                )}
            </Fragment>
        );
    });
});

/** Draws a map's layers with react-native-svg. RegionMap describes the props. */
export default function SvgMap({
    size,
    camera,
    cameraKey,
    extent,
    ground,
    lines,
    landmarks,
    pins,
    interactive,
    onStopPress,
    onMoved,
}) {
    const draw = useCallback(
        ({ view, size: sheet }) => (
            <>
                <Layers ground={ground} lines={lines} view={view} size={sheet} />
                <Marks landmarks={landmarks} view={view} size={sheet} windowSize={size} onStopPress={onStopPress} />
                {pins.map(pin => (
                    <Pinned key={pin.key} at={toScreen(pin, view, sheet)}>
                        {pin.element}
                    </Pinned>
                ))}
            </>
        ),
        [ground, lines, landmarks, pins, size, onStopPress],
    );
    const onTap = useCallback(
        (point, scale) => {
            const stop = stopUnderThumb(landmarks, point, scale);
            if (stop) onStopPress?.(stop);
        },
        [landmarks, onStopPress],
    );

    return (
        <PanZoom
            testID="map"
            label={t('map.label')}
            size={size}
            draw={draw}
            aim={() => viewOfCamera(camera, size)}
            aimKey={cameraKey}
            scales={SCALES}
            confine={view => keptIn(view, extent)}
            interactive={interactive}
            onTap={onTap}
            onMoved={view => onMoved?.(cameraOfView(view, size))}
        />
    );
}

const styles = StyleSheet.create({
    target: {
        width: TOUCH_TARGET,
        height: TOUCH_TARGET,
        borderRadius: RADIUS.pill,
        alignItems: 'center',
        justifyContent: 'center',
    },
});
