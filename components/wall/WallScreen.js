import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';

import { enterFullScreen, leaveFullScreen } from '../../lib/device/fullScreen';
import { logged } from '../../lib/device/log';
import { forgetWall, rememberWall, useWall } from '../../lib/state/wall';
import { useScreenAwake } from '../../lib/state/screenAwake';
import { useShiftStep, useWallClock } from '../../lib/state/wallClock';
import { t } from '../../lib/text';
import { clockFigure } from '../../lib/text/clock';
import { readWallAddress } from '../../lib/wall/address';
import { wallPhase } from '../../lib/wall/schedule';
import { describePause } from '../../lib/wall/wording';
import PillButton from '../ui/PillButton';
import { SPACE, THEMES, WALL_COLORS } from '../ui/theme';
import Dimmer from './Dimmer';
import PausedNotice from './PausedNotice';
import Shifted from './Shifted';
import useWallControls from './useWallControls';
import WallBoard from './WallBoard';

const RESTART_MS = 5000;

function Restarting({ resetErrorBoundary }) {
    useEffect(() => {
        const timer = setTimeout(resetErrorBoundary, RESTART_MS);
        return () => clearTimeout(timer);
    }, [resetErrorBoundary]);

    return <PausedNotice text={t('wall.restarting')} step={useShiftStep()} />;
}

function Wall({ params }) {
    const address = useMemo(() => readWallAddress(params), [params]);
    const isSound = address.problems.length === 0;
    const settings = { ...useWall(wall => wall.settings), ...address.settings };
    const { now, zone } = useWallClock();
    const { dimmed, keepAwake, pause } = wallPhase(settings, now, zone);
    const awake = useScreenAwake(keepAwake);
    const step = useShiftStep();
    const controls = useWallControls();
    const warning = awake.maySleep ? t('wall.maySleep') : null;

    useEffect(() => {
        if (isSound) rememberWall(params);
    }, [isSound, params]);

    useEffect(() => {
        enterFullScreen();
        return leaveFullScreen;
    }, []);

    function onTap() {
        controls.reveal();
        awake.retry();
        enterFullScreen();
    }

    return (
        <Pressable
            role="main"
            accessible={false}
            tabIndex={-1}
            onPress={onTap}
            onAccessibilityEscape={controls.leave}
            style={[styles.wall, !controls.shown && styles.untouched]}
        >
            <StatusBar hidden style="light" />
            <SafeAreaView style={styles.fill}>
                <ErrorBoundary FallbackComponent={Restarting} onError={logged('wall')}>
                    {pause && isSound ? (
                        <PausedNotice text={describePause(pause, zone)} warning={warning} step={step} />
                    ) : (
                        <Shifted step={step}>
                            <WallBoard
                                address={address}
                                savedId={params?.saved}
                                clock={clockFigure(now, zone)}
                                warning={warning}
                            />
                        </Shifted>
                    )}
                </ErrorBoundary>
            </SafeAreaView>
            <Dimmer night={dimmed && isSound} lifted={controls.shown} percent={settings.dimLevel} />
            {controls.shown && (
                <SafeAreaView style={styles.exit}>
                    <PillButton icon="close" label={t('wall.exit')} onPress={controls.leave} />
                </SafeAreaView>
            )}
        </Pressable>
    );
}

export default function WallScreen({ navigation, route }) {
    const focused = useIsFocused();

    // Not on unmount: Android also unmounts an app that it means to bring back.
    useEffect(() => navigation.addListener('beforeRemove', forgetWall), [navigation]);

    return (
        <ThemeProvider theme={THEMES.black}>
            {focused ? <Wall params={route.params} /> : <View style={styles.wall} />}
        </ThemeProvider>
    );
}

const styles = StyleSheet.create({
    wall: {
        flex: 1,
        overflow: 'hidden',
        backgroundColor: WALL_COLORS.background,
        ...Platform.select({ web: { cursor: 'default', outlineStyle: 'none', userSelect: 'none' } }),
    },
    untouched: Platform.select({ web: { cursor: 'none' }, default: {} }),
    fill: { flex: 1 },
    exit: { position: 'absolute', top: 0, alignSelf: 'center', padding: SPACE.lg },
});
