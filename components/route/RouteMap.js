import { useMemo } from 'react';

import { boundsOf } from '../../lib/map/projection';
import { mapLines, stopsOn } from '../../lib/route/mapLines';
import RegionMap from '../map/RegionMap';
import { MARKER_PATCH } from './BusMarker';

const CLOSE_UP_METRES = 600;

/** The watched lines on the region's map. It opens on the whole of them, and closes in when the focus moves. */
export default function RouteMap({ timetable, stop, branches, lines, buses, drawBus, focus, onStopPress, onBusPress }) {
    const drawnLines = useMemo(() => mapLines(branches, lines), [branches, lines]);
    const stops = useMemo(() => stopsOn(timetable, branches), [timetable, branches]);
    const pins = useMemo(
        () =>
            [...buses]
                .sort((a, b) => (a.key === focus.key) - (b.key === focus.key))
                .map(bus => ({ key: bus.key, lat: bus.lat, lon: bus.lon, element: drawBus(bus), patch: MARKER_PATCH })),
        [buses, drawBus, focus.key],
    );
    const { lat, lon } = pins.find(pin => pin.key === focus.key) ?? stop;

    return (
        <RegionMap
            timetable={timetable}
            camera={
                focus.turn === 0 || lat === null ? { bounds: boundsOf(stops) } : { lat, lon, metres: CLOSE_UP_METRES }
            }
            cameraKey={focus.turn}
            lines={drawnLines}
            stops={stops}
            focusStopKey={stop.stopKey}
            pins={pins}
            followedKey={focus.key}
            onPinPress={onBusPress}
            onStopPress={onStopPress}
        />
    );
}
