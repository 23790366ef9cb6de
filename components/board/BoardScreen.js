import { useNavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { selectStop, useSelectedStop } from '../../lib/state/savedStops';
import useKeepInSync from '../stops/useKeepInSync';
import useScreenSize from '../ui/useScreenSize';
import StopBoard from './StopBoard';
import StopPane from './StopPane';
import Welcome from './Welcome';

function Home() {
    const stop = useSelectedStop();
    const { twoPanes } = useScreenSize();
    useKeepInSync();

    return (
        <SafeAreaView role="main" style={styles.screen}>
            {stop && twoPanes && <StopPane selected={stop} />}
            {stop ? <StopBoard stop={stop} /> : <Welcome />}
        </SafeAreaView>
    );
}

export default function BoardScreen({ navigation, route }) {
    const underWall = useNavigationState(state => state.routes[state.index].name === 'Wall');
    const asked = route.params?.saved;

    useEffect(() => {
        if (!asked) return;
        selectStop(asked);
        navigation.setParams({ saved: undefined });
    }, [asked, navigation]);

    // A wall runs for months, so nothing is kept up beneath it.
    return underWall ? null : <Home />;
}

const styles = StyleSheet.create({
    screen: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
});
