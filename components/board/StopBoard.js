import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { refreshRegion } from '../../lib/state/feeds';
import { recheckLocation } from '../../lib/state/location';
import { selectStop, useSavedStops } from '../../lib/state/savedStops';
import { syncNow } from '../../lib/state/sync';
import { useBoard } from '../../lib/state/useBoard';
import { editParams, stopTitle } from '../../lib/stops/savedStop';
import { lineMapParams, selectionToParams } from '../../lib/stops/selection';
import { t } from '../../lib/text';
import PillButton from '../ui/PillButton';
import RoundButton from '../ui/RoundButton';
import ScreenHeader from '../ui/ScreenHeader';
import { SPACE } from '../ui/theme';
import useScreenSize from '../ui/useScreenSize';
import AlertSheet from './AlertSheet';
import BoardMenu from './BoardMenu';
import BoardRows, { ROW_GAP } from './BoardRows';
import DataBanner from './DataBanner';
import Freshness from './Freshness';
import PullToRefresh from './PullToRefresh';
import StopChips from './StopChips';
import TimetableGate from './TimetableGate';

const MAX_WIDTH = 760;
// On a shorter screen, at the default text size, the header and footer would leave little room, so they scroll too.
const FIXED_BARS_FROM = 500;

/** A saved stop's board. */
export default function StopBoard({ stop }) {
    const { navigate } = useNavigation();
    const stops = useSavedStops();
    const active = useIsFocused();
    const board = useBoard(stop, { active });
    const { twoPanes, width: screenWidth, height, textScale } = useScreenSize();
    const cramped = height / textScale < FIXED_BARS_FROM;
    const [width, setWidth] = useState(Math.min(screenWidth, MAX_WIDTH));
    const [room, setRoom] = useState(height);
    const [reading, setReading] = useState(false);
    const [refreshing, setRefreshing] = useState(false);
    const { selection } = board;
    if (reading && board.alerts.length === 0) setReading(false);

    async function refresh() {
        setRefreshing(true);
        recheckLocation();
        syncNow();
        await refreshRegion(stop.regionId);
        setRefreshing(false);
    }

    const editLines = () => navigate('ChooseLines', editParams(stop));
    const openRow = ({ line, needsLines }) =>
        needsLines ? editLines() : navigate('LineMap', lineMapParams(selection, line.id));
    const openRoute = () => navigate('FullRoute', selectionToParams(selection ?? stop));
    const actions = [
        { icon: 'refresh', title: t('board.refresh'), run: refresh },
        { icon: 'pencil-outline', title: t('saved.editLines'), run: editLines },
        ...(Platform.OS === 'web'
            ? [
                  {
                      icon: 'picture-in-picture-bottom-right',
                      title: t('board.widget'),
                      run: () => navigate('Widget', { saved: stop.id }),
                  },
              ]
            : []),
        ...(board.alerts.length > 0
            ? [{ icon: 'bullhorn-outline', title: t('alert.title'), run: () => setReading(true) }]
            : []),
    ];

    const header = (
        <View style={!cramped && styles.inset}>
            <ScreenHeader
                title={stopTitle(stop)}
                subtitle={<Freshness board={refreshing ? { ...board, status: 'loading' } : board} active={active} />}
                left={<BoardMenu actions={actions} />}
                // Not on the left, where a double tap would land on the next screen's Back.
                right={
                    <RoundButton icon="transit-connection-variant" label={t('route.fullRoute')} onPress={openRoute} />
                }
            />
            {!twoPanes && (
                <StopChips
                    stops={stops}
                    selectedId={stop.id}
                    style={styles.spaced}
                    onSelect={selectStop}
                    onAdd={() => navigate('FindStop')}
                />
            )}
        </View>
    );
    const footer = (
        <View style={[!cramped && styles.inset, styles.footer]}>
            <PillButton label={t('wall.title')} style={styles.wall} onPress={() => navigate('WallSettings')} />
            {Platform.OS === 'web' && <RoundButton icon="refresh" label={t('board.refresh')} onPress={refresh} />}
        </View>
    );

    return (
        <View
            style={styles.board}
            onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
        >
            {!cramped && header}
            <DataBanner banner={board.banner} style={[styles.banner, styles.spaced]} />
            <PullToRefresh
                key={stop.id}
                onLayout={event => setRoom(event.nativeEvent.layout.height)}
                refreshing={refreshing}
                onRefresh={refresh}
                contentContainerStyle={[styles.inset, styles.rows]}
            >
                {cramped && header}
                {board.banner?.kind === 'stopLost' && (
                    <PillButton
                        tone="strong"
                        label={t('board.findAgain')}
                        onPress={() => navigate('FindStop', { region: stop.regionId, replace: stop.id })}
                    />
                )}
                {board.pending && active && <TimetableGate regionId={stop.regionId}>{() => null}</TimetableGate>}
                {board.rows && (
                    <BoardRows
                        board={board}
                        width={width - 2 * SPACE.lg}
                        height={room}
                        onAlerts={() => setReading(true)}
                        onRow={openRow}
                    />
                )}
                {cramped && footer}
            </PullToRefresh>
            {!cramped && footer}
            {reading && <AlertSheet alerts={board.alerts} onClose={() => setReading(false)} />}
        </View>
    );
}

const styles = StyleSheet.create({
    board: { flex: 1, maxWidth: MAX_WIDTH },
    inset: { paddingHorizontal: SPACE.lg },
    banner: { marginHorizontal: SPACE.lg },
    spaced: { marginBottom: ROW_GAP },
    rows: { gap: ROW_GAP },
    footer: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingVertical: ROW_GAP },
    wall: { flex: 1 },
});
