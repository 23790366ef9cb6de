import { useEffect, useMemo } from 'react';

import { leastBy } from '../../lib/leastBy';
import { recheckLocation, useLocation, useLocationTrouble } from '../../lib/state/location';
import { regionById, useRegions } from '../../lib/state/regions';
import { whichStop } from '../../lib/stops/describeStop';
import { NEARBY_METRES, nearbyStops, regionAt } from '../../lib/stops/nearby';
import { detailLine, t } from '../../lib/text';
import { stopName } from '../../lib/timetable/names';
import WatchButton from './WatchButton';
import WatchFrame from './WatchFrame';
import WatchNote from './WatchNote';
import WatchTimetableGate from './WatchTimetableGate';

const MOST_LISTED = 20;

const busiestStop = timetable => leastBy(timetable.stops, stop => -stop.lineIds.length);

function StopButtons({ timetable, position, onPress }) {
    const stops = useMemo(() => {
        const { lat, lon } = position ?? busiestStop(timetable);
        return nearbyStops(timetable, { lat, lon }).slice(0, MOST_LISTED);
    }, [timetable, position]);
    if (stops.length === 0) return <WatchNote>{t('watch.noneNearby', { metres: NEARBY_METRES })}</WatchNote>;

    return stops.map(({ stopKey, metres, ...stop }) => (
        <WatchButton
            key={stopKey}
            label={stopName(stop)}
            detail={detailLine(t('find.metres', { metres }), whichStop(timetable, stopKey))}
            onPress={() => onPress(stopKey)}
        />
    ));
}

function NoRegion() {
    const state = useLocationTrouble();

    return (
        <>
            <WatchNote role="status">{t(`location.${state}.title`)}</WatchNote>
            {state !== 'locating' && (
                <WatchButton strong label={t('common.retry')} onPress={() => recheckLocation({ ask: true })} />
            )}
        </>
    );
}

/** The stops near the watch, or with `region`, those around that region's busiest stop, as for the demo town. */
export default function WatchNearbyScreen({ navigation, route }) {
    const regions = useRegions(state => state.regions);
    const located = useLocation(state => state.position);
    const opened = regionById(route.params?.region);
    const position = opened ? null : located;
    const region = opened ?? (position && regionAt(regions, position));

    useEffect(() => {
        if (!opened) recheckLocation({ ask: true });
    }, [opened]);

    return (
        <WatchFrame title={opened?.name ?? t('find.nearby')}>
            {region ? (
                <WatchTimetableGate regionId={region.id}>
                    {timetable => (
                        <StopButtons
                            timetable={timetable}
                            position={position}
                            onPress={stop => navigation.navigate('ChooseLines', { region: region.id, stop })}
                        />
                    )}
                </WatchTimetableGate>
            ) : (
                <NoRegion />
            )}
        </WatchFrame>
    );
}
