import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo } from 'react';

import { routeOf } from '../../lib/route/branches';
import { boardNow, useTimetable } from '../../lib/state/feeds';
import { useSelectedStop } from '../../lib/state/savedStops';
import { resolveTarget } from '../../lib/stops/refind';
import { selectionFromParams, selectionToParams } from '../../lib/stops/selection';
import { t } from '../../lib/text';
import { stopName } from '../../lib/timetable/names';
import TimetableGate from '../board/TimetableGate';
import Notice from '../ui/Notice';
import PillButton from '../ui/PillButton';
import ScreenFrame from '../ui/ScreenFrame';
import useScreenSize from '../ui/useScreenSize';

// On a shorter screen the picture needs the subtitle's room.
const ROOMY_HEIGHT = 660;

/**
 * The frame of Line Map and Full Route, for the selection in the address, or with none, the board's. `titleOf` gets the
 * first line, once known, and `children` draws what `routeOf` gives, with its `timetable`.
 */
export default function RouteScreen({ titleOf, children }) {
    const navigation = useNavigation();
    const { height, textScale } = useScreenSize();
    const { params = null } = useRoute();
    const selected = useSelectedStop();
    const shown = params?.region || params?.stop ? null : selected;
    const { regionId } = shown ?? selectionFromParams(params ?? {});
    const { timetable } = useTimetable(regionId);
    const route = useMemo(() => {
        if (!timetable) return null;
        const now = boardNow();
        return routeOf(
            timetable,
            shown ? selectionToParams(resolveTarget(timetable, shown, now).selection) : params,
            now,
        );
    }, [timetable, params, shown]);

    const missing = (
        <Notice
            icon="map-marker-question"
            title={t('route.missing')}
            message={t(regionId ? 'route.missingDetail' : 'route.noStop')}
        >
            <PillButton
                tone="strong"
                label={t('find.title')}
                onPress={() => navigation.navigate('FindStop', regionId ? { region: regionId } : {})}
            />
        </Notice>
    );

    return (
        <ScreenFrame
            wide={Boolean(route)}
            scroll={!route}
            title={titleOf(route && timetable.line(route.selection.lineIds[0]))}
            subtitle={route && height / textScale >= ROOMY_HEIGHT && stopName(timetable.stop(route.selection.stopKey))}
        >
            {regionId ? (
                <TimetableGate regionId={regionId}>
                    {() => (route ? children({ timetable, ...route }) : missing)}
                </TimetableGate>
            ) : (
                missing
            )}
        </ScreenFrame>
    );
}
