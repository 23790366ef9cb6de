import { t } from '../../lib/text';
import { splitLineName } from '../../lib/timetable/names';
import RouteMap from './RouteMap';
import RouteScreen from './RouteScreen';
import RouteView from './RouteView';

const titleOf = line =>
    line ? t('route.line', { name: splitLineName(line.shortName).badge ?? line.shortName }) : t('route.lineMap');

export default function LineMapScreen() {
    return (
        <RouteScreen titleOf={titleOf}>
            {route => <RouteView {...route} Picture={RouteMap} withDepartures />}
        </RouteScreen>
    );
}
