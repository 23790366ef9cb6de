import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo } from 'react';

import { routeOf } from '../../lib/route/branches';
import { boardNow, useTimetable } from '../../lib/state/feeds';
import { selectionFromParams } from '../../lib/stops/selection';
import { t } from '../../lib/text';
import { stopName } from '../../lib/timetable/names';
import TimetableGate from '../board/TimetableGate';
import Notice from '../ui/Notice';
import PillButton from '../ui/PillButton';
import ScreenFrame from '../ui/ScreenFrame';
import useScreenSize from '../ui/useScreenSize';
import RouteView from './RouteView';

// On a shorter screen the picture needs the subtitle's room.
const ROOMY_HEIGHT = 660;

/** The frame of Line Map and Full Route, for the selection in the address. `titleOf` gets the first line, once known. */
export default function RouteScreen({ titleOf, ...props }) {
    const navigation = useNavigation();
    const { height, textScale } = useScreenSize();
    const { params } = useRoute();
    const asked = selectionFromParams(params);
    const { timetable } = useTimetable(asked.regionId);
    const route = useMemo(() => timetable && routeOf(timetable, params, boardNow()), [timetable, params]);

    return (
        <ScreenFrame
            wide={Boolean(route)}
            scroll={!route}
            title={titleOf(route && timetable.line(route.selection.lineIds[0]))}
            subtitle={route && height / textScale >= ROOMY_HEIGHT && stopName(timetable.stop(route.selection.stopKey))}
        >
            <TimetableGate regionId={asked.regionId}>
                {() =>
                    route ? (
                        <RouteView timetable={timetable} {...route} {...props} />
                    ) : (
                        <Notice
                            icon="map-marker-question"
                            title={t('route.missing')}
                            message={t('route.missingDetail')}
                        >
                            <PillButton
                                tone="strong"
                                label={t('find.title')}
                                onPress={() => navigation.navigate('FindStop', { region: asked.regionId })}
                            />
                        </Notice>
                    )
                }
            </TimetableGate>
        </ScreenFrame>
    );
}
