import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';

import { enterFullScreen, leaveFullScreen } from '../../lib/device/fullScreen';
import { askToKeepData, installOnThisAddress } from '../../lib/device/install';
import { logged } from '../../lib/device/log';
import { leaveWall, noteWorkingAddress, useWall } from '../../lib/state/wall';
import { useScreenAwake } from '../../lib/state/screenAwake';
import { useShiftStep, useWallClock } from '../../lib/state/wallClock';
import { t } from '../../lib/text';
import { readWallAddress } from '../../lib/wall/address';
import { wallPhase } from '../../lib/wall/schedule';
import { describePause } from '../../lib/wall/wording';
import { THEMES, WALL_COLORS } from '../ui/theme';
import Dimmer from './Dimmer';
import PausedNotice from './PausedNotice';
import Shifted from './Shifted';
import useWallControls from './useWallControls';
import useWallStop from './useWallStop';
import WallBoard from './WallBoard';
import WallControls from './WallControls';

const RESTART_MS = 5000;

function Restarting({ resetErrorBoundary }) {
    useEffect(() => {
        const timer = setTimeout(resetErrorBoundary, RESTART_MS);
        return () => clearTimeout(timer);
    }, [resetErrorBoundary]);

    return <PausedNotice text={t('wall.restarting')} step={useShiftStep()} />;
}

/** Keeps the wall's data, and has an installed app reopen on an address once that has proved to work. */
function useLasting(params, isWorkingAddress) {
    useEffect(() => {
        askToKeepData();
        enterFullScreen();
        return leaveFullScreen;
    }, []);

    useEffect(() => {
        if (!isWorkingAddress) return undefined;
        noteWorkingAddress(params);
        return installOnThisAddress();
    }, [isWorkingAddress, params]);
}

function Wall({ params }) {
    const address = useMemo(() => readWallAddress(params), [params]);
    const settings = { ...useWall(wall => wall.settings), ...address.settings };
    const clock = useWallClock();
    const { dimmed, keepAwake, pause } = wallPhase(settings, clock.now, clock.zone);
    const { stop, problem, isFound, stops, visit, step } = useWallStop(address, params?.saved, Boolean(pause));
    const awake = useScreenAwake(keepAwake);
    const shift = useShiftStep();
    const controls = useWallControls(step);
    const isReadable = address.problems.length === 0;
    const refusal = [...address.problems, !isFound && problem].filter(Boolean).join(' ');
    const message = refusal ? { title: t('wall.address.title'), message: refusal } : null;
    const unknown = address.unknown.length > 0 && t('wall.address.unknown', { names: address.unknown.join(', ') });
    const note = [awake.maySleep && t('wall.maySleep'), unknown, isFound && problem].filter(Boolean).join(' ');
    useLasting(params, isFound);

    function onTap(event) {
        controls.reveal(event?.nativeEvent.pageY);
        awake.retry();
        enterFullScreen();
    }

    function onChip(id) {
        visit(id);
        controls.reveal();
    }

    return (
        <View role="main" style={[styles.wall, !controls.place && styles.untouched]}>
            <StatusBar hidden style="light" />
            <View style={styles.fill} {...controls.swipeHandlers}>
                <Pressable
                    accessible={false}
                    tabIndex={-1}
                    onPress={onTap}
                    onAccessibilityEscape={controls.leave}
                    style={[styles.fill, styles.plain]}
                >
                    <SafeAreaView style={styles.fill}>
                        <ErrorBoundary FallbackComponent={Restarting} onError={logged('wall')}>
                            {pause && !message ? (
                                <PausedNotice text={describePause(pause, clock.zone)} warning={note} step={shift} />
                            ) : (
                                <Shifted step={shift}>
                                    <WallBoard
                                        stop={isReadable && !pause ? stop : null}
                                        {...{ message, clock, note }}
                                    />
                                </Shifted>
                            )}
                        </ErrorBoundary>
                    </SafeAreaView>
                </Pressable>
            </View>
            <Dimmer night={dimmed} lifted={Boolean(controls.place)} percent={settings.dimLevel} />
            {controls.place && (
                <WallControls
                    place={controls.place}
                    stops={pause ? [] : stops}
                    selectedId={stop?.id}
                    onSelect={onChip}
                    onLeave={controls.leave}
                />
            )}
        </View>
    );
}

export default function WallScreen({ navigation, route: { params } }) {
    const focused = useIsFocused();

    // Not on unmount: Android also unmounts an app that it means to bring back.
    useEffect(() => navigation.addListener('beforeRemove', () => leaveWall(params)), [navigation, params]);

    return (
        <ThemeProvider theme={THEMES.black}>
            {focused ? <Wall params={params} /> : <View style={styles.wall} />}
        </ThemeProvider>
    );
}

const styles = StyleSheet.create({
    wall: { flex: 1, overflow: 'hidden', backgroundColor: WALL_COLORS.background },
    plain: Platform.select({
        web: { cursor: 'inherit', outlineStyle: 'none', userSelect: 'none', touchAction: 'none' },
        default: {},
    }),
    untouched: Platform.select({ web: { cursor: 'none' }, default: {} }),
    fill: { flex: 1 },
});
