import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { nearestTownName } from '../../lib/map/towns';
import { useBasemap } from '../../lib/state/mapGround';
import { regionById } from '../../lib/state/regions';
import { codeLabel, stopAddress, towardsFrom, whichStop } from '../../lib/stops/describeStop';
import { headingAt } from '../../lib/stops/heading';
import { detailLine, t } from '../../lib/text';
import { stopName } from '../../lib/timetable/names';
import RegionMap from '../map/RegionMap';
import Glyph from '../ui/Glyph';
import Panel from '../ui/Panel';
import PillButton from '../ui/PillButton';
import ScreenFrame from '../ui/ScreenFrame';
import { SPACE } from '../ui/theme';
import MutedText from '../ui/MutedText';
import LineSummary from './LineSummary';
import StopGate from './StopGate';

const MAP_METRES = 250;

function StopCard({ timetable, regionId, stopKey, replace }) {
    const navigation = useNavigation();
    const { colors } = useTheme();
    const stops = useMemo(() => [timetable.stop(stopKey)], [timetable, stopKey]);
    const [stop] = stops;
    const basemap = useBasemap(timetable);
    const placed = stop.lat !== null;
    const address = stopAddress(stop, placed && nearestTownName(basemap, stop), regionById(regionId).name);
    const boardable = stop.lineIds.length > 0;

    return (
        <ScreenFrame
            title={stopName(stop)}
            subtitle={detailLine(
                codeLabel(stop),
                regionById(regionId).demo && t('common.demo'),
                whichStop(timetable, stopKey),
            )}
            footer={
                boardable && (
                    <PillButton
                        tone="strong"
                        label={t('stop.setUp')}
                        onPress={() =>
                            navigation.navigate('ChooseLines', {
                                region: regionId,
                                stop: stopKey,
                                ...(replace && { replace }),
                            })
                        }
                    />
                )
            }
        >
            {placed ? (
                <RegionMap
                    timetable={timetable}
                    camera={{ lat: stop.lat, lon: stop.lon, metres: MAP_METRES }}
                    stops={stops}
                    focusStopKey={stopKey}
                    interactive={false}
                    focusHeading={headingAt(timetable, stopKey)}
                    style={styles.map}
                />
            ) : (
                <MutedText>{t('stop.noPosition')}</MutedText>
            )}
            {address && (
                <View style={styles.address}>
                    <Glyph name="map-marker-outline" color={colors.mutedText} />
                    <Text variant="bodyLarge" style={styles.addressText}>
                        {address}
                    </Text>
                </View>
            )}
            <Panel title={t('find.lines')}>
                {stop.lineIds.map(lineId => (
                    <LineSummary
                        key={lineId}
                        line={timetable.line(lineId)}
                        detail={towardsFrom(timetable, stopKey, lineId)}
                    />
                ))}
                {!boardable && <MutedText>{t('stop.noLines')}</MutedText>}
            </Panel>
        </ScreenFrame>
    );
}

export default function StopCardScreen({ route }) {
    const { region: regionId, stop: stopKey = '', replace } = route.params ?? {};

    return (
        <StopGate title={t('stop.title')} regionId={regionId} find={timetable => timetable.stop(stopKey)}>
            {timetable => <StopCard timetable={timetable} regionId={regionId} stopKey={stopKey} replace={replace} />}
        </StopGate>
    );
}

const styles = StyleSheet.create({
    map: { flex: 0, minHeight: 200 },
    address: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingHorizontal: SPACE.md },
    addressText: { flex: 1 },
});
