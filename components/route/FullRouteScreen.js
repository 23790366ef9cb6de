import { useState } from 'react';

import { t } from '../../lib/text';
import Segments from '../ui/Segments';
import RouteMap from './RouteMap';
import RouteScreen from './RouteScreen';
import Schematic from './Schematic';

const PICTURES = { schematic: Schematic, map: RouteMap };

export default function FullRouteScreen() {
    const [picture, setPicture] = useState('schematic');
    const choices = [
        { value: 'schematic', label: t('route.schematic') },
        { value: 'map', label: t('map.label') },
    ];

    return (
        <RouteScreen
            titleOf={() => t('route.fullRoute')}
            Picture={PICTURES[picture]}
            switcher={<Segments choices={choices} value={picture} onChange={setPicture} />}
        />
    );
}
