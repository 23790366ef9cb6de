import { describePending } from '../../lib/board/board';
import { regionById } from '../../lib/state/regions';
import { cancelTimetable, downloadTimetable, usePercentDone, useTimetable } from '../../lib/state/feeds';
import { detailLine, t } from '../../lib/text';
import WatchButton from './WatchButton';
import WatchNote from './WatchNote';

/** Calls `children` with a region's timetable. Until then it shows the download, in words that fit a watch. */
export default function WatchTimetableGate({ regionId, children }) {
    const state = useTimetable(regionId);
    const percent = usePercentDone(regionId);
    if (state.timetable) return children(state.timetable);
    if (state.phase === 'opening') return null;

    const { title, message } = describePending(state, regionById(regionId));
    const failed = state.phase === 'idle';

    return (
        <>
            <WatchNote role="status">{detailLine(title, failed ? message : percent > 0 && `${percent}%`)}</WatchNote>
            <WatchButton
                label={t(failed ? 'common.retry' : 'common.cancel')}
                onPress={() => (failed ? downloadTimetable : cancelTimetable)(regionId)}
            />
        </>
    );
}
