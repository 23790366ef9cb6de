import { colord } from 'colord';
import { useAssets } from 'expo-asset';
import { Fragment, memo, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { LocalTile, Marker, Polygon, Polyline } from 'react-native-maps';

import blankTile from '../../assets/basemap/tile.png';
import { drawnUnder, marksIn } from '../../lib/map/marks';
import { boxHolds, boxInView, cornersOf, keptInSight, widened } from '../../lib/map/plane';
import { cameraOfView, project, regionOfView, unproject, viewOfCamera, viewOfRegion } from '../../lib/map/projection';
import { groundLayers, lineLayers } from '../../lib/map/strokes';
import { t } from '../../lib/text';
import { stopName } from '../../lib/timetable/names';
import { MarkDot, MarkLabel } from './MapMark';
import useFollowing from './useFollowing';

const TILE_SIZE = 256;
const GLIDE_MS = 300;
// Each path is a native view, so only those within this many pixels of the window are mounted.
const OVERHANG = 160;
const MOST_STRETCH = 2;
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

/** The part of the plane for which paths are mounted, and in what detail. */
const sheetAt = (view, size) => ({
    key: `${view.x} ${view.y} ${view.scale} ${size.width} ${size.height}`,
    box: widened(boxInView(view, size), OVERHANG / view.scale),
    scale: view.scale,
});

const covers = ({ box, scale }, view, size) =>
    view.scale / scale <= MOST_STRETCH && cornersOf(boxInView(view, size)).every(corner => boxHolds(box, corner));

const Ground = memo(function Ground({ ground, extent, sheet }) {
    const land = { key: 'land', fill: ground.colors.land, paths: [cornersOf(widened(extent, LAND_MARGIN))] };
    return overlaysOf([land, ...groundLayers(ground, sheet.box, sheet.scale)]);
});

const Lines = memo(function Lines({ lines, sheet }) {
    return overlaysOf(lineLayers(lines, sheet.box, sheet.scale));
});

function marksOn(landmarks, view, size) {
    const window = boxInView(view, size);
    return marksIn(landmarks, window, view.scale, { window });
}

const Marks = memo(function Marks({ landmarks, view, size, onStopPress }) {
    return marksOn(landmarks, view, size).map(mark => (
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

/** Draws a map's layers with react-native-maps, over a blank tile that takes the place of Apple's map. */
export default function AppleMap({
    size,
    camera,
    cameraKey,
    extent,
    ground,
    lines,
    landmarks,
    pins,
    followed,
    interactive,
    onStopPress,
    onPick,
    onMoved,
}) {
    const [tiles] = useAssets(blankTile);
    const map = useRef(null);
    const touched = useRef(false);
    const [view, setView] = useState(() => viewOfCamera(camera, size));
    const [sheet, setSheet] = useState(() => sheetAt(view, size));
    if (!covers(sheet, view, size)) setSheet(sheetAt(view, size));
    const aimedRegion = () => regionOfView(viewOfCamera(camera, size), size);

    const goToCamera = useEffectEvent(() => {
        touched.current = false;
        map.current?.animateToRegion(aimedRegion(), GLIDE_MS);
    });
    useEffect(() => goToCamera(), [cameraKey]);

    useFollowing(followed, cameraKey, (from, to) => {
        const next = keptInSight(view, size, from, to);
        if (next) map.current?.animateToRegion(regionOfView(next, size), GLIDE_MS);
    });

    function onRest(region) {
        const next = viewOfRegion(region, size);
        setView(next);
        // Apple's map does not say whether a gesture moved it.
        if (touched.current) onMoved?.(cameraOfView(next, size));
    }

    function onPress({ nativeEvent: { coordinate } }) {
        onPick(
            drawnUnder(
                marksOn(landmarks, view, size),
                pins,
                project(coordinate.latitude, coordinate.longitude),
                view.scale,
            ),
        );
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
            <Fragment
                key={`${ground.colors.land} ${ground.basemap.shores.length} ${ground.streets.length} ${sheet.key}`}
            >
                <Ground ground={ground} extent={extent} sheet={sheet} />
                <Lines lines={lines} sheet={sheet} />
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
