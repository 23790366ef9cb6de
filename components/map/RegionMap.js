import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';

import { boxAround, cornersOf, widened } from '../../lib/map/plane';
import { project } from '../../lib/map/projection';
import { memoByObject } from '../../lib/memo';
import { useBasemap, useStreets } from '../../lib/state/mapGround';
import useScreenSize from '../ui/useScreenSize';
import MapCanvas from './MapCanvas';
import MapFrame from './MapFrame';
import { UserDot } from './MapMark';

const NONE = [];
// How far a map with no basemap reaches past the region's stops, in units of the plane.
const ROAMING = 40000;
const MOST_TEXT_SCALE = 1.5;

const coreOf = memoByObject(timetable => boxAround(timetable.stopPoints.map(({ lat, lon }) => project(lat, lon))));

/**
 * A region's water, town names and streets, under `lines` (see lineLayers), `stops` and `pins`. A pin is
 * `{ key, lat, lon, element, patch }`, and the one with `followedKey` is kept in sight. The map moves to `camera` (see lib/map/projection.js) whenever `cameraKey` changes,
 * and `onMoved` gets a camera after the user moves it.
 */
export default function RegionMap({
    timetable,
    camera,
    cameraKey = JSON.stringify(camera),
    stops = NONE,
    focusStopKey,
    focusHeading = null,
    lines = NONE,
    pins = NONE,
    followedKey,
    onPinPress,
    userPosition,
    interactive = true,
    style,
    ...props
}) {
    const { colors } = useTheme();
    const textScale = Math.min(useScreenSize().textScale, MOST_TEXT_SCALE);
    const basemap = useBasemap(timetable);
    const streets = useStreets(timetable);
    const core = coreOf(timetable);
    const extent = useMemo(
        () => boxAround([core, basemap.shores[0]?.[0]?.box ?? widened(core, ROAMING)].flatMap(cornersOf)),
        [core, basemap],
    );

    const ground = useMemo(() => ({ basemap, streets, colors }), [basemap, streets, colors]);
    const landmarks = useMemo(() => {
        const points = stops.map(stop => ({ ...project(stop.lat, stop.lon), stop }));
        return { stops: points, towns: basemap.towns, focusStopKey, focusHeading, textScale };
    }, [stops, basemap, focusStopKey, focusHeading, textScale]);
    const placedPins = useMemo(() => {
        const user = userPosition ? [{ ...userPosition, key: 'user', element: <UserDot /> }] : [];
        return [...user, ...pins].map(pin => ({ ...pin, ...project(pin.lat, pin.lon) }));
    }, [userPosition, pins]);
    const { x, y } = placedPins.find(pin => pin.key === followedKey) ?? {};
    const onPick = picked => picked && (picked.stop ? props.onStopPress?.(picked.stop) : onPinPress?.(picked.key));
    const followed = x === undefined ? null : { x, y };
    const scene = { camera, cameraKey, core, extent, ground, lines, landmarks, pins: placedPins, followed, onPick };

    return (
        <MapFrame style={style}>
            {size => <MapCanvas size={size} interactive={interactive} {...scene} {...props} />}
        </MapFrame>
    );
}
