import { useEffect } from 'react';

import { checkForNewBuild } from '../../lib/device/offlineShell';
import { useRegions } from '../../lib/state/regions';
import { useSavedStops, useSelectedStop } from '../../lib/state/savedStops';
import { syncNow } from '../../lib/state/sync';
import { useTimetable } from '../../lib/state/timetables';
import { useBoard } from '../../lib/state/useBoard';
import { stopTitle } from '../../lib/stops/savedStop';
import { t } from '../../lib/text';
import { HOUR, MINUTE } from '../../lib/time';
import { checkAgainstTimetable, describeBadParam } from '../../lib/wall/address';
import WallFrame from './WallFrame';

const SYNC_EVERY_MS = 5 * MINUTE;

const addressMessage = problems => ({ title: t('wall.address.title'), message: problems.join(' ') });

function useEvery(period, task) {
    useEffect(() => {
        const timer = setInterval(task, period);
        return () => clearInterval(timer);
    }, [period, task]);
}

function LiveBoard({ selection, title, ...frame }) {
    const { stopName, demo, banner, rows, pending } = useBoard(selection, { active: true });

    return (
        <WallFrame
            {...frame}
            title={title ?? stopName ?? undefined}
            demo={demo}
            banner={banner}
            rows={rows}
            message={pending}
        />
    );
}

function AddressedBoard({ selection, notes, clock }) {
    const { timetable } = useTimetable(selection.regionId);
    const check = timetable && checkAgainstTimetable(selection, timetable);

    if (check?.fatal) return <WallFrame clock={clock} notes={notes} message={addressMessage([check.problem])} />;
    return <LiveBoard selection={selection} clock={clock} notes={[...notes, check?.problem]} />;
}

/** Follows edits from other devices. If its stop is deleted there, it goes on with the one that the app has selected. */
function SavedBoard({ savedId, ...frame }) {
    const selected = useSelectedStop();
    const stop = useSavedStops().find(({ id }) => id === savedId) ?? selected;
    useEvery(SYNC_EVERY_MS, syncNow);

    if (!stop)
        return <WallFrame {...frame} message={{ title: t('wall.noStop.title'), message: t('wall.noStop.message') }} />;
    return <LiveBoard {...frame} key={stop.id} selection={stop} title={stopTitle(stop)} />;
}

/** The lit board for an address. Everything that fetches is in here, so nothing does while the wall is paused. */
export default function WallBoard({ address: { selection, problems, unknown }, savedId, clock, warning }) {
    const isListed = useRegions(({ regions }) => regions.some(region => region.id === selection?.regionId));
    const notes = [warning, unknown.length > 0 && t('wall.address.unknown', { names: unknown.join(', ') })];
    const frame = { clock, notes };
    useEvery(HOUR, checkForNewBuild);

    if (problems.length > 0) return <WallFrame {...frame} message={addressMessage(problems)} />;
    if (!selection) return <SavedBoard {...frame} savedId={savedId} />;
    if (isListed) return <AddressedBoard {...frame} selection={selection} />;
    return <WallFrame {...frame} message={addressMessage([describeBadParam('region', selection.regionId)])} />;
}
