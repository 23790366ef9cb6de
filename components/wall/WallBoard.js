import { useEffect } from 'react';

import { checkForNewBuild } from '../../lib/device/offlineShell';
import { useStopOrSelected } from '../../lib/state/savedStops';
import { syncNow } from '../../lib/state/sync';
import { useTimetable } from '../../lib/state/feeds';
import { useBoard } from '../../lib/state/useBoard';
import { stopTitle } from '../../lib/stops/savedStop';
import { t } from '../../lib/text';
import { HOUR, MINUTE } from '../../lib/time';
import { checkAgainstTimetable } from '../../lib/wall/address';
import WallFrame from './WallFrame';

const SYNC_EVERY_MS = 5 * MINUTE;

const addressMessage = problems => ({ title: t('wall.address.title'), message: problems.join(' ') });

function useEvery(period, task) {
    useEffect(() => {
        const timer = setInterval(task, period);
        return () => clearInterval(timer);
    }, [period, task]);
}

function LiveBoard({ selection, title, message, ...frame }) {
    const board = useBoard(selection);
    const { status, stopName, pending } = board;

    if (message) return <WallFrame {...frame} board={board} message={message} />;
    if (pending) {
        const words = status === 'loading' ? pending.message : `${pending.message} ${t('wall.retrying')}`;
        const waiting = { ...pending, message: words, regionId: selection.regionId };
        return <WallFrame {...frame} title={title} board={board} message={waiting} />;
    }
    return <WallFrame {...frame} title={title ?? stopName} board={board} />;
}

/** Goes on polling under a message about its address, since a later timetable or list of regions may put it right. */
function AddressedBoard({ selection, notes, clock }) {
    const { problem, fatal } = checkAgainstTimetable(selection, useTimetable(selection.regionId));

    return (
        <LiveBoard
            selection={selection}
            clock={clock}
            notes={fatal ? notes : [...notes, problem]}
            message={fatal && addressMessage([problem])}
        />
    );
}

/** Follows edits from other devices. If its stop is deleted there, it goes on with the one that the app has selected. */
function SavedBoard({ savedId, ...frame }) {
    const stop = useStopOrSelected(savedId);
    useEvery(SYNC_EVERY_MS, syncNow);

    if (!stop)
        return <WallFrame {...frame} message={{ title: t('wall.noStop.title'), message: t('wall.noStop.message') }} />;
    return <LiveBoard {...frame} key={stop.id} selection={stop} title={stopTitle(stop)} />;
}

/** The lit board for an address. Everything that fetches is in here, so nothing does while the wall is paused. */
export default function WallBoard({ address: { selection, problems, unknown }, savedId, clock, warning }) {
    const notes = [warning, unknown.length > 0 && t('wall.address.unknown', { names: unknown.join(', ') })];
    const frame = { clock, notes };
    useEvery(HOUR, checkForNewBuild);

    if (problems.length > 0) return <WallFrame {...frame} message={addressMessage(problems)} />;
    return selection ? (
        <AddressedBoard {...frame} selection={selection} />
    ) : (
        <SavedBoard {...frame} savedId={savedId} />
    );
}
