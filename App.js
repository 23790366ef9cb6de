import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Fragment, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import Crash from './components/Crash';
import AwakeForDownload from './components/importer/AwakeForDownload';
import ImportHost from './components/importer/ImportHost';
import { LINKING } from './components/linking';
import { screens } from './components/screens';
import GestureRoot from './components/ui/GestureRoot';
import Glyph, { ICON_FONT } from './components/ui/Glyph';
import { FONT, THEMES } from './components/ui/theme';
import ToastHost from './components/ui/ToastHost';
import { resumeWall } from './components/wall/resumeWall';
import { deviceKind } from './lib/device/display';
import { logged } from './lib/device/log';
import { useLanguage } from './lib/state/language';
import { useSettings } from './lib/state/settings';
import { startApp } from './lib/state/start';
import { t } from './lib/text';

const Stack = createNativeStackNavigator();

const FONT_FILES = {
    [FONT.regular]: Inter_400Regular,
    [FONT.medium]: Inter_600SemiBold,
    [FONT.heavy]: Inter_800ExtraBold,
};
const PAPER_SETTINGS = { icon: props => <Glyph {...props} /> };

// After a crash, the address that led to it is not opened again.
const AT_HOME = { routes: [{ name: screens[0].name }] };

function useChosenTheme() {
    const system = useColorScheme() === 'dark' ? 'dark' : 'light';
    const appearance = useSettings(state => state.appearance);
    const theme = deviceKind ? THEMES.black : THEMES[appearance === 'system' ? system : appearance];

    useEffect(() => {
        setBackgroundColorAsync(theme.colors.background);
    }, [theme]);

    return theme;
}

export default function App() {
    const [started, setStarted] = useState(false);
    const [initialState, setInitialState] = useState();
    const [fontsLoaded, fontError] = useFonts(FONT_FILES);
    // No screen waits for the icons, but a wall may first need one when the launcher is down.
    useFonts(ICON_FONT);
    const navigation = useNavigationContainerRef();
    const theme = useChosenTheme();
    const language = useLanguage(state => state.code);
    const inLanguage = ({ children }) => <Fragment key={language}>{children}</Fragment>;

    useEffect(() => {
        startApp().then(() => setStarted(true));
    }, []);

    if (!started || !(fontsLoaded || fontError)) return null;

    return (
        <GestureRoot style={styles.root}>
            <SafeAreaProvider>
                <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
                    <StatusBar style={theme.dark ? 'light' : 'dark'} />
                    <ErrorBoundary
                        FallbackComponent={Crash}
                        onError={logged('screen')}
                        onReset={() => setInitialState(AT_HOME)}
                    >
                        <NavigationContainer
                            initialState={initialState}
                            ref={navigation}
                            theme={theme.navigator}
                            linking={LINKING}
                            documentTitle={{ formatter: () => t('appName') }}
                            onReady={() => resumeWall(navigation)}
                        >
                            <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={inLanguage}>
                                {screens.map(({ path, ...screen }) => (
                                    <Stack.Screen key={screen.name} {...screen} />
                                ))}
                            </Stack.Navigator>
                        </NavigationContainer>
                    </ErrorBoundary>
                    <ToastHost />
                    <AwakeForDownload />
                    {!deviceKind && <ImportHost />}
                </PaperProvider>
            </SafeAreaProvider>
        </GestureRoot>
    );
}

const styles = StyleSheet.create({
    root: { flex: 1 },
});
