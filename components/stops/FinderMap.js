import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { mapOfResults } from '../../lib/stops/findResults';
import { t } from '../../lib/text';
import RegionMap from '../map/RegionMap';
import PillButton from '../ui/PillButton';
import { SPACE } from '../ui/theme';

/** The results on a map, which offers "Search this area" once the user has moved it. */
export default function FinderMap({ timetable, region, results, position, onStopPress, onSearchArea }) {
    const { stops, camera } = useMemo(() => mapOfResults(results, timetable, region), [results, timetable, region]);
    const [moved, setMoved] = useState(null);

    return (
        <View style={styles.map}>
            <RegionMap
                timetable={timetable}
                camera={camera}
                stops={stops}
                userPosition={position}
                onStopPress={onStopPress}
                onMoved={area => setMoved({ area, from: results })}
            />
            {moved?.from === results && (
                <PillButton
                    tone="strong"
                    icon="magnify"
                    label={t('find.searchArea')}
                    style={styles.search}
                    onPress={() => onSearchArea(moved.area)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    map: { flex: 1.4 },
    search: { position: 'absolute', top: SPACE.md, alignSelf: 'center', maxWidth: '92%' },
});
