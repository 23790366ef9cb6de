import { t } from '../../lib/text';
import RouteMap from './RouteMap';
import RouteScreen from './RouteScreen';

const titleOf = line => (line ? t('route.line', { name: line.shortName }) : t('route.lineMap'));

export default function LineMapScreen() {
    return <RouteScreen titleOf={titleOf} Picture={RouteMap} />;
}
