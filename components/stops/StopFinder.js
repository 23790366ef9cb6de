import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocation } from '../../lib/state/location';
import { useSearchIndex } from '../../lib/state/searchIndex';
import { findResults } from '../../lib/stops/findResults';
import { regionAt } from '../../lib/stops/nearby';
import { SPACE } from '../ui/theme';
import useScreenSize from '../ui/useScreenSize';
import ListHeading from '../ui/ListHeading';
import MutedText from '../ui/MutedText';
import FinderMap from './FinderMap';
import LineSummary from './LineSummary';
import OptionRow from './OptionRow';
import ResultList from './ResultList';
import StopResult from './StopResult';

/** One region's results as a list, with the map above or beside it when `showMap`. */
export default function StopFinder({ timetable, region, query, focus, note, showMap, onFocus }) {
    const navigation = useNavigation();
    const { replace } = useRoute().params ?? {};
    const { width, height } = useScreenSize();
    const position = useLocation(state => state.position);
    const inRegion = Boolean(position && regionAt([region], position));
    const results = useMemo(
        () => findResults({ timetable, focus, query, position, inRegion }),
        [timetable, focus, query, position, inRegion],
    );

    useSearchIndex(timetable);

    const openStop = stop =>
        navigation.navigate('StopCard', { region: region.id, stop: stop.stopKey, ...(replace && { replace }) });

    function renderRow({ type, title, stop, line }) {
        if (type === 'heading') return <ListHeading title={title} />;
        if (type === 'note') return <MutedText role="status">{title}</MutedText>;
        if (type === 'stop') return <StopResult timetable={timetable} stop={stop} onPress={() => openStop(stop)} />;
        return (
            <OptionRow testID="line-result" onPress={() => onFocus({ line })}>
                <LineSummary line={line} />
            </OptionRow>
        );
    }

    return (
        <View style={[styles.panes, width > height && styles.sideBySide]}>
            {showMap && (
                <FinderMap
                    timetable={timetable}
                    region={region}
                    results={results}
                    position={position}
                    onStopPress={openStop}
                    onSearchArea={area => onFocus({ area })}
                />
            )}
            <View style={styles.list}>
                {results.title && <ListHeading title={results.title} onClose={() => onFocus(null)} />}
                {/* New results get a new list, which starts at the top. */}
                <ResultList
                    key={JSON.stringify([query, focus, position])}
                    ListHeaderComponent={note}
                    data={results.items}
                    keyExtractor={item => item.key}
                    getItemType={item => item.type}
                    renderRow={renderRow}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    panes: { flex: 1, gap: SPACE.md },
    sideBySide: { flexDirection: 'row' },
    list: { flex: 1 },
});
