import { useEffect } from 'react';

import { checkForNewBuild } from '../../lib/device/offlineShell';
import { resumeDownload } from '../../lib/state/feeds';
import { useBoard } from '../../lib/state/useBoard';
import { t } from '../../lib/text';
import { HOUR } from '../../lib/time';
import useEvery from '../ui/useEvery';
import useKeepInSync from '../stops/useKeepInSync';
import WallFrame from './WallFrame';

/** It goes on polling under a `message` about its address, since a later timetable or list of regions may put that right. */
function LiveBoard({ stop, message, ...frame }) {
    const board = useBoard(stop);
    const { status, stopName, pending } = board;
    const { regionId, customName } = stop;

    useEffect(() => resumeDownload(regionId), [regionId]);

    if (message) return <WallFrame {...frame} board={board} message={message} />;
    if (pending) {
        const words = status === 'loading' ? pending.message : `${pending.message} ${t('wall.retrying')}`;
        const title = customName ?? (stop.name && stopName);
        return <WallFrame {...frame} title={title} board={board} message={{ ...pending, message: words, regionId }} />;
    }
    return <WallFrame {...frame} title={customName ?? stopName} board={board} />;
}

/** The lit board. Everything that polls is in here, so nothing does while the wall is paused. */
export default function WallBoard({ stop, message, ...frame }) {
    useEvery(HOUR, checkForNewBuild);
    useKeepInSync();

    if (stop) return <LiveBoard {...frame} key={stop.id} stop={stop} message={message} />;
    return (
        <WallFrame
            {...frame}
            message={message ?? { title: t('wall.noStop.title'), message: t('wall.noStop.message') }}
        />
    );
}
