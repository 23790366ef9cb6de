import { useMemo, useState } from 'react';

import { branchesAt } from '../../lib/route/branches';
import { waysOf } from '../../lib/route/ways';
import { t } from '../../lib/text';
import Segments from '../ui/Segments';
import RouteMap from './RouteMap';
import RouteScreen from './RouteScreen';
import RouteView from './RouteView';
import Schematic from './Schematic';

const PICTURES = { schematic: Schematic, map: RouteMap };

/** A stop that is served both ways is drawn one way at a time. */
function FullRoute({ timetable, selection: whole, watched }) {
    const [picture, setPicture] = useState('schematic');
    const [side, setSide] = useState(0);
    const ways = useMemo(() => waysOf(timetable, whole), [timetable, whole]);
    const drawn = useMemo(() => {
        const selection = { ...whole, directions: (ways[side] ?? whole).directions };
        return { selection, branches: branchesAt(timetable, selection) };
    }, [timetable, whole, ways, side]);

    const pictures = [
        { value: 'schematic', label: t('route.schematic') },
        { value: 'map', label: t('map.label') },
    ];
    const sides = ways.map(({ destinations }, value) => ({
        value,
        label: t('stop.to', { destination: destinations.join(', ') }),
    }));
    const switcher = (
        <>
            <Segments choices={pictures} value={picture} onChange={setPicture} />
            {sides.length > 0 && <Segments choices={sides} value={side} onChange={setSide} />}
        </>
    );

    return <RouteView {...{ timetable, watched, switcher }} {...drawn} Picture={PICTURES[picture]} />;
}

export default function FullRouteScreen() {
    return <RouteScreen titleOf={() => t('route.fullRoute')}>{route => <FullRoute {...route} />}</RouteScreen>;
}
