import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { GRAPHIC_CONTRAST, readableOn } from '../../lib/lineColors';
import { stepBus } from '../../lib/route/buses';
import { useBoard, useBuses } from '../../lib/state/useBoard';
import DataBanner from '../board/DataBanner';
import { SPACE } from '../ui/theme';
import useScreenSize from '../ui/useScreenSize';
import BusList from './BusList';
import BusMarker from './BusMarker';
import BusStepper from './BusStepper';
import Departures, { DEPARTURES_LISTED } from './Departures';

const SIDE_BY_SIDE_WIDTH = 640;

/**
 * Watched lines and their buses, drawn by `Picture` (Schematic or RouteMap), with the controls that step between them.
 * The focus is the `key` of a bus, or null for the user's stop. Its `turn` counts presses, so that each one recentres.
 */
export default function RouteView({ timetable, selection, watched, branches, Picture, switcher, withDepartures }) {
    const navigation = useNavigation();
    const active = useIsFocused();
    const { colors } = useTheme();
    const { width, height } = useScreenSize();
    const board = useBoard(selection, { active, limit: DEPARTURES_LISTED });
    const buses = useBuses(selection, { active });
    const [focus, setFocus] = useState({ key: null, turn: 0 });

    const lines = useMemo(
        () =>
            new Map(
                watched.map(line => [line.id, { ...line, ink: readableOn(line.color, colors.land, GRAPHIC_CONTRAST) }]),
            ),
        [watched, colors],
    );
    const drawBus = useCallback(
        bus => <BusMarker bus={bus} line={lines.get(bus.lineId)} focused={bus.key === focus.key} />,
        [lines, focus.key],
    );
    const onStopPress = useCallback(
        ({ stopKey }) => navigation.navigate('StopCard', { region: selection.regionId, stop: stopKey }),
        [navigation, selection],
    );
    const focusOn = useCallback(key => setFocus(({ turn }) => ({ key, turn: turn + 1 })), []);
    const [drawn, setDrawn] = useState(branches);
    // The view goes back to the stop when its bus ends its trip, or the other way is drawn.
    if (drawn !== branches || (focus.key !== null && !buses.some(bus => bus.key === focus.key))) {
        setDrawn(branches);
        focusOn(null);
    }

    const stop = timetable.stop(selection.stopKey);
    const picture = (
        <Picture {...{ timetable, stop, branches, lines, buses, drawBus, focus, onStopPress }} onBusPress={focusOn} />
    );
    const banner = <DataBanner banner={board.banner} />;
    const departures = withDepartures && board.rows?.[0] && <Departures row={board.rows[0]} />;
    const stepper = (
        <BusStepper
            {...{ timetable, lines, buses }}
            bus={buses.find(bus => bus.key === focus.key)}
            onStep={by => focusOn(stepBus(buses, focus.key, by).key)}
            onMyStop={() => focusOn(null)}
        />
    );

    if (width >= SIDE_BY_SIDE_WIDTH && width > height) {
        return (
            <View style={styles.sideBySide}>
                {picture}
                <ScrollView style={styles.side} contentContainerStyle={styles.sideContent}>
                    {switcher}
                    {banner}
                    {stepper}
                    {departures}
                    <BusList {...{ timetable, lines, buses }} focusKey={focus.key} onPress={focusOn} />
                </ScrollView>
            </View>
        );
    }

    return (
        <ScrollView contentContainerStyle={styles.stacked} bounces={false}>
            {switcher}
            {banner}
            <View style={styles.picture}>{picture}</View>
            {stepper}
            {departures}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    sideBySide: { flex: 1, flexDirection: 'row', gap: SPACE.lg },
    side: { flexGrow: 0, flexShrink: 0, width: 320 },
    sideContent: { gap: SPACE.md },
    stacked: { flexGrow: 1, gap: SPACE.md },
    // With large text on a small phone the screen scrolls, and the picture keeps a usable size.
    picture: { flex: 1, minHeight: 280 },
});
