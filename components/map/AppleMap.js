import { colord } from 'colord';
import { useAssets } from 'expo-asset';
import { Fragment, memo, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { LocalTile, Marker, Polygon, Polyline } from 'react-native-maps';

import blankTile from '../../assets/basemap/tile.png';
import { marksIn, stopUnderThumb } from '../../lib/map/marks';
import { boxInView, cornersOf, widened } from '../../lib/map/plane';
import { cameraOfView, project, regionOfView, unproject, viewOfCamera, viewOfRegion } from '../../lib/map/projection';
import { groundLayers, lineLayers } from '../../lib/map/strokes';
import { t } from '../../lib/text';
import { stopName } from '../../lib/timetable/names';
import { MarkDot, MarkLabel } from './MapMark';

const TILE_SIZE = 256;
const GLIDE_MS = 300;
// MapKit culls and scales overlays itself, so the ground is handed over once, in the detail of a street-level view.
const GROUND_SCALE = 0.1;
const LAND_MARGIN = 1e6;

function coordinateOf(point) {
    const { lat, lon } = unproject(point);
    return { latitude: lat, longitude: lon };
}

const offsetOf = ({ dx, dy }) => ({ x: dx, y: dy });

const overlaysOf = layers =>
    layers.flatMap(({ key, paths, fill, stroke, width, opacity = 1 }) =>
        paths
            .map(points => points.map(coordinateOf))
            .map((coordinates, i) =>
                fill ? (
                    <Polygon key={`${key}-${i}`} coordinates={coordinates} fillColor={fill} strokeColor="transparent" />
                ) : (
                    <Polyline
                        key={`${key}-${i}`}
                        coordinates={coordinates}
                        strokeColor={colord(stroke).alpha(opacity).toRgbString()}
                        strokeWidth={width}
                        lineCap={opacity < 1 ? 'butt' : 'round'}
                    />
                ),
            ),
    );

const Ground = memo(function Ground({ ground, extent }) {
    const box = widened(extent, LAND_MARGIN);
    const land = { key: 'land', fill: ground.colors.land, paths: [cornersOf(box)] };
    return overlaysOf([land, ...groundLayers(ground, box, GROUND_SCALE)]);
});

const Lines = memo(function Lines({ lines, extent, scale }) {
    return overlaysOf(lineLayers(lines, extent, scale));
});

const Marks = memo(function Marks({ landmarks, view, size, onStopPress }) {
    return marksIn(landmarks, boxInView(view, size), view.scale).map(mark => (
        <Fragment key={mark.key}>
            {mark.label && (
                <Marker coordinate={coordinateOf(mark)} centerOffset={offsetOf(mark.label)}>
                    <MarkLabel mark={mark} />
                </Marker>
            )}
            {mark.stop && (
                <Marker
                    coordinate={coordinateOf(mark)}
                    centerOffset={offsetOf(mark.dot)}
                    zIndex={mark.kind === 'focus' ? 3 : 1}
                    accessible
                    role="button"
                    aria-label={stopName(mark.stop)}
                    onAccessibilityTap={() => onStopPress?.(mark.stop)}
                >
                    <MarkDot kind={mark.kind} heading={mark.heading} dot={mark.dot} />
                </Marker>
            )}
        </Fragment>
    ));
});

/** Draws a map's layers with react-native-maps, over a blank tile that takes the town of Apple's map. */
export default function AppleMap({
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
    const [tiles] = useAssets(blankTile);
    const map = useRef(null);
    const touched = useRef(false);
    const [view, setView] = useState(() => viewOfCamera(camera, size));
    const aimedRegion = () => regionOfView(viewOfCamera(camera, size), size);

    const goToCamera = useEffectEvent(() => {
        touched.current = false;
        map.current?.animateToRegion(aimedRegion(), GLIDE_MS);
    });
    useEffect(() => goToCamera(), [cameraKey]);

    function onRest(region) {
        const next = viewOfRegion(region, size);
        setView(next);
        // Apple's map does not say whether a gesture moved it.
        if (touched.current) onMoved?.(cameraOfView(next, size));
    }

    function onPress({ nativeEvent: { coordinate } }) {
        const stop = stopUnderThumb(landmarks, project(coordinate.latitude, coordinate.longitude), view.scale);
        if (stop) onStopPress?.(stop);
    }

    if (!tiles) return null;

    return (
        <MapView
            ref={map}
            testID="map"
            aria-label={t('map.label')}
            style={[StyleSheet.absoluteFill, !interactive && styles.still]}
            initialRegion={aimedRegion()}
            rotateEnabled={false}
            pitchEnabled={false}
            onTouchStart={() => (touched.current = true)}
            onRegionChangeComplete={onRest}
            onPress={onPress}
            onMarkerPress={onPress}
        >
            <LocalTile
                pathTemplate={decodeURIComponent(tiles[0].localUri.replace('file://', ''))}
                tileSize={TILE_SIZE}
            />
            {/* MapKit stacks overlays in the order they arrive, so new ground needs the lines added again. */}
            <Fragment key={`${ground.colors.land} ${ground.basemap.shores.length} ${ground.streets.length}`}>
                <Ground ground={ground} extent={extent} />
                <Lines lines={lines} extent={extent} scale={view.scale} />
            </Fragment>
            <Marks landmarks={landmarks} view={view} size={size} onStopPress={onStopPress} />
            {pins.map(pin => (
                <Marker key={pin.key} coordinate={coordinateOf(pin)} zIndex={2}>
                    {pin.element}
                </Marker>
            ))}
        </MapView>
    );
}

const styles = StyleSheet.create({
    still: { pointerEvents: 'none' },
});
