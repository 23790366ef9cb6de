import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSavedStops } from '../../lib/state/savedStops';
import useKeepInSync from '../stops/useKeepInSync';
import useScreenSize from '../ui/useScreenSize';
import TvBoard from './TvBoard';
import TvStopList from './TvStopList';

// The TV's sizes are for a screen 1920 by 1080, and its margins are the part that a television may cut off.
const FULL_HD = { width: 1920, height: 1080 };
const MARGIN = { across: 80, down: 60 };

/** The list of stops, or the board of the one named by `saved`, as a link from the top shelf does. */
export default function TvScreen({ navigation, route }) {
    const stops = useSavedStops();
    const { width, height } = useScreenSize();
    const scale = Math.min(width / FULL_HD.width, height / FULL_HD.height);
    const [lastId, setLastId] = useState(null);
    const index = stops.findIndex(stop => stop.id === route.params?.saved);
    const open = stop => navigation.setParams({ saved: stop.id });

    useKeepInSync();

    function close() {
        setLastId(stops[index].id);
        navigation.setParams({ saved: undefined });
    }

    return (
        <View
            role="main"
            style={[styles.screen, { paddingHorizontal: MARGIN.across * scale, paddingVertical: MARGIN.down * scale }]}
        >
            {index === -1 ? (
                <TvStopList stops={stops} focusId={lastId} scale={scale} onOpen={open} />
            ) : (
                <TvBoard
                    stop={stops[index]}
                    ordinal={index + 1}
                    count={stops.length}
                    scale={scale}
                    onMove={by => open(stops.at((index + by) % stops.length))}
                    onClose={close}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
});
