import { useNavigation } from '@react-navigation/native';

import { useRegion } from '../../lib/state/regions';
import { useTimetable } from '../../lib/state/feeds';
import { t } from '../../lib/text';
import TimetableGate from '../board/TimetableGate';
import Notice from '../ui/Notice';
import PillButton from '../ui/PillButton';
import ScreenFrame from '../ui/ScreenFrame';

/**
 * A whole screen about one stop. `find(timetable)` gives the stop, and `children(timetable, stop)` draws the screen;
 * until then this shows the download, or that there is no such stop.
 */
export default function StopGate({ title, regionId, find, children }) {
    const navigation = useNavigation();
    const region = useRegion(regionId);
    const { timetable } = useTimetable(region?.id);
    const stop = timetable && find(timetable);
    if (stop) return children(timetable, stop);

    const missing = () => (
        <Notice icon="map-marker-question-outline" title={t('stop.missing')} message={t('stop.missingDetail')}>
            <PillButton
                tone="strong"
                label={t('find.title')}
                onPress={() => navigation.popTo('FindStop', { region: region?.id })}
            />
        </Notice>
    );

    return (
        <ScreenFrame title={title}>
            {region ? <TimetableGate regionId={regionId}>{missing}</TimetableGate> : missing()}
        </ScreenFrame>
    );
}
