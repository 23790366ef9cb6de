import { memo, useCallback, useMemo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { boxInView, clamp, filledBy, pathData, toScreen } from '../../lib/map/plane';
import { layOutSchematic, placeBuses, skippedRows, TRACK_WIDTH } from '../../lib/route/schematic';
import { t } from '../../lib/text';
import MapFrame from '../map/MapFrame';
import PanZoom from '../map/PanZoom';
import { ZOOM_CORNER } from '../map/ZoomButtons';
import { SPACE } from '../ui/theme';
import useScreenSize from '../ui/useScreenSize';
import { MARKER_WIDTH } from './BusMarker';
import SchematicRow, { SPINE_ROOM } from './SchematicRow';

const SCALES = { least: 0.3, most: 2 };
const NAME_WIDTH = { least: 150, most: 360 };
// A marker covers the spine and hangs to its left, clear of the names.
const MARKER_REACH = 20;
const MARKER_HEIGHT = 40;

/** Puts a box of the plane on the sheet, with its content scaled as a whole. */
function placed({ left, right, y, height }, view, size) {
    const width = right - left;
    const middle = toScreen({ x: left + width / 2, y }, view, size);
    const corner = { left: middle.x - width / 2, top: middle.y - height / 2 };
    return { position: 'absolute', ...corner, width, height, transform: [{ scale: view.scale }] };
}

const Diagram = memo(function Diagram({ timetable, layout, lines, skipped, right, view, size, reveal, onStopPress }) {
    const { top, bottom } = boxInView(view, size);
    const tracks = layout.tracks.filter(({ points }) => points[0].y < bottom && points.at(-1).y > top);
    const rows = layout.rows.filter(({ y, height }) => y - height < bottom && y + height > top);

    return (
        <>
            <Svg aria-hidden {...size}>
                {tracks.map(({ leg, lineId, opacity, points }) => (
                    <Path
                        key={`${leg} ${lineId}`}
                        d={pathData([points], view, size)}
                        fill="none"
                        stroke={lines.get(lineId).ink}
                        strokeOpacity={opacity}
                        strokeWidth={(TRACK_WIDTH - 1) * view.scale}
                        strokeLinejoin="round"
                    />
                ))}
            </Svg>
            {rows.map(row => (
                <View key={row.number} style={placed({ ...row, left: -SPINE_ROOM, right }, view, size)}>
                    <SchematicRow
                        row={row}
                        stop={timetable.stop(row.stopKey)}
                        lines={lines}
                        skippedBy={skipped.get(row.number)}
                        onPress={onStopPress}
                        onFocus={reveal}
                    />
                </View>
            ))}
        </>
    );
});

function SchematicView({ size, timetable, layout, lines, buses, skipped, drawBus, focus, onStopPress, onBusPress }) {
    // The zoom buttons have a gutter of their own, left of the lanes.
    const left = Math.min(layout.left - ZOOM_CORNER.width, MARKER_REACH - MARKER_WIDTH - SPACE.xs);
    const right = SPINE_ROOM + clamp(size.width + left - SPINE_ROOM - SPACE.sm, NAME_WIDTH.least, NAME_WIDTH.most);

    const draw = useCallback(
        ({ view, size: sheet, reveal }) => (
            <>
                <Diagram {...{ timetable, layout, lines, skipped, right, view, reveal, onStopPress }} size={sheet} />
                {buses.map(bus => {
                    const edge = Math.min(bus.x, 0) + MARKER_REACH;
                    const box = { left: edge - MARKER_WIDTH, right: edge, y: bus.y, height: MARKER_HEIGHT };
                    return (
                        <View key={bus.key} style={[styles.bus, placed(box, view, sheet)]}>
                            <Pressable accessible={false} tabIndex={-1} onPress={() => onBusPress(bus.key)}>
                                {drawBus(bus)}
                            </Pressable>
                        </View>
                    );
                })}
            </>
        ),
        [timetable, layout, lines, right, buses, skipped, drawBus, onStopPress, onBusPress],
    );

    const confine = view =>
        filledBy({ left, right: right + SPACE.sm, top: -SPACE.md, bottom: layout.height + SPACE.md }, view, size);

    const followed = buses.find(bus => bus.key === focus.key);

    function aim(view) {
        const { y } = followed ?? layout.home;
        return { x: left, y, scale: view?.scale ?? 1 };
    }

    return (
        <PanZoom
            testID="schematic"
            label={t('route.schematic')}
            size={size}
            draw={draw}
            aim={aim}
            aimKey={focus.turn}
            followed={followed && { y: followed.y }}
            scales={SCALES}
            confine={confine}
            isList
        />
    );
}

/** The watched lines as a diagram, from end to end. */
export default function Schematic({ stop, branches, buses, ...props }) {
    const { textScale } = useScreenSize();
    const layout = useMemo(() => layOutSchematic(branches, stop.stopKey, textScale), [branches, stop, textScale]);
    const placedBuses = useMemo(() => placeBuses(layout, buses, props.focus.key), [layout, buses, props.focus.key]);
    // As text, so that the rows are not drawn again each time a bus moves.
    const skips = JSON.stringify([...skippedRows(layout, buses)]);
    const skipped = useMemo(() => new Map(JSON.parse(skips)), [skips]);

    return (
        <MapFrame>
            {size => <SchematicView size={size} layout={layout} buses={placedBuses} skipped={skipped} {...props} />}
        </MapFrame>
    );
}

const styles = StyleSheet.create({
    bus: { alignItems: 'flex-end', justifyContent: 'center', pointerEvents: 'box-none' },
});
