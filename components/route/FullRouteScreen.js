import { useState } from 'react';
import { SegmentedButtons } from 'react-native-paper';

import { t } from '../../lib/text';
import RouteMap from './RouteMap';
import RouteScreen from './RouteScreen';
import Schematic from './Schematic';

const PICTURES = { schematic: Schematic, map: RouteMap };

export default function FullRouteScreen() {
    const [picture, setPicture] = useState('schematic');
    const choices = [
        { value: 'schematic', label: t('route.schematic'), showSelectedCheck: true },
        { value: 'map', label: t('map.label'), showSelectedCheck: true },
    ];

    return (
        <RouteScreen
            titleOf={() => t('route.fullRoute')}
            Picture={PICTURES[picture]}
            switcher={<SegmentedButtons buttons={choices} value={picture} onValueChange={setPicture} />}
        />
    );
}
