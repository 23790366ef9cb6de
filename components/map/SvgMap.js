import { Fragment, memo, useCallback } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { drawnUnder, marksIn } from '../../lib/map/marks';
import {
    boxAround,
    boxHolds,
    boxInView,
    cornersOf,
    filledBy,
    pathData,
    toPlane,
    toScreen,
    widened,
} from '../../lib/map/plane';
import { cameraOfView, scalesWithin, viewOfCamera } from '../../lib/map/projection';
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

const cornerOf = ({ width, height }) => ({
    left: width - ZOOM_CORNER.width,
    top: height - ZOOM_CORNER.height,
    right: width,
    bottom: height,
});

/** Whether a button at this pixel of the window shows, clear of the zoom buttons. */
const isInReach = (point, size) =>
    boxHolds({ left: 0, top: 0, right: size.width, bottom: size.height }, point) &&
    !boxHolds(widened(cornerOf(size), TOUCH_TARGET), point);

/** The marks on a sheet, with their names clear of the window's edge and of any zoom buttons. */
function marksOn({ view, size }, landmarks, windowSize, hasButtons) {
    const covered =
        hasButtons && boxAround(cornersOf(cornerOf(windowSize)).map(corner => toPlane(corner, view, windowSize)));
    return marksIn(landmarks, boxInView(view, size), view.scale, { window: boxInView(view, windowSize), covered });
}

/** Stops lie closer than a thumb is wide, so the map itself takes taps. Their buttons serve keys and screen readers. */
const Marks = memo(function Marks({ landmarks, view, size, windowSize, interactive, onStopPress }) {
    const marks = marksOn({ view, size }, landmarks, windowSize, interactive);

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
    core,
    pins,
    followed,
    interactive,
    onStopPress,
    onPick,
    onMoved,
}) {
    const draw = useCallback(
        ({ view, size: sheet }) => (
            <>
                <Layers ground={ground} lines={lines} view={view} size={sheet} />
                <Marks
                    landmarks={landmarks}
                    view={view}
                    size={sheet}
                    windowSize={size}
                    interactive={interactive}
                    onStopPress={onStopPress}
                />
                {pins.map(pin => (
                    <Pinned key={pin.key} at={toScreen(pin, view, sheet)}>
                        {pin.element}
                    </Pinned>
                ))}
            </>
        ),
        [ground, lines, landmarks, pins, size, interactive, onStopPress],
    );
    const onTap = useCallback(
        (point, sheet) => onPick(drawnUnder(marksOn(sheet, landmarks, size, true), pins, point, sheet.view.scale)),
        [landmarks, pins, size, onPick],
    );

    return (
        <PanZoom
            testID="map"
            label={t('map.label')}
            size={size}
            draw={draw}
            aim={() => viewOfCamera(camera, size, interactive ? ZOOM_CORNER.width : 0)}
            followed={followed}
            aimKey={cameraKey}
            scales={scalesWithin(extent, core, size)}
            confine={view => filledBy(extent, view, size)}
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
