import { useMemo } from 'react';

import { isSameJson } from '../../lib/compare';
import { useSavedStops, useStopOrSelected } from '../../lib/state/savedStops';
import { useAddressTarget } from '../../lib/state/wallTarget';
import { selectionToParams } from '../../lib/stops/selection';
import { MINUTE } from '../../lib/time';
import usePassingState from './usePassingState';

const VISIT_FOR = MINUTE;
const ADDRESSED = 'addressed';

/**
 * The stop on the wall: its own, from its address or the saved stops, or for a minute another that was chosen. Returns
 * `{ stop, problem, isFound, stops, visit, step }`. Until an address is found, `stop` is its bare Selection.
 */
export default function useWallStop({ selection, details, problems }, savedId, paused) {
    const saved = useSavedStops();
    const savedStop = useStopOrSelected(savedId);
    const { target, problem } = useAddressTarget(problems.length > 0 ? null : selection, paused);
    const [visiting, setVisiting] = usePassingState(VISIT_FOR);
    const base = selection ? (target ?? selection) : savedStop;

    const { own, stops } = useMemo(() => {
        const twin = saved.find(
            stop => stop === base || (target && isSameJson(selectionToParams(stop), selectionToParams(target))),
        );
        const stop = base && { id: twin?.id ?? ADDRESSED, ...base, ...details };
        return {
            own: stop,
            stops: twin ? saved.map(each => (each === twin ? stop : each)) : [...(target ? [stop] : []), ...saved],
        };
    }, [saved, base, target, details]);

    const stop = stops.find(each => each.id === visiting?.id) ?? own;
    const visit = id => setVisiting({ id });
    const step = by => stops.length > 1 && visit(stops.at((stops.indexOf(stop) + by) % stops.length).id);

    return { stop, problem: stop === own ? problem : null, isFound: Boolean(target), stops, visit, step };
}
