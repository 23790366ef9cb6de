import { t } from '../../lib/text';
import { splitLineName } from '../../lib/timetable/names';
import RouteMap from './RouteMap';
import RouteScreen from './RouteScreen';

const titleOf = line =>
    line ? t('route.line', { name: splitLineName(line.shortName).badge ?? line.shortName }) : t('route.lineMap');

export default function LineMapScreen() {
    return <RouteScreen titleOf={titleOf} Picture={RouteMap} withDepartures />;
}
