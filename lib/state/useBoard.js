import { describeBoard } from '../arrivals/board';
import { isSameJson } from '../compare';
import { SECOND } from '../time';
import { useClock } from './clock';
import { feedOf, useConnection } from './live';
import { liveSource, useLiveSource } from './liveSource';
import { refreshRegion } from './poller';
import { regionById } from './regions';
import { timetableState } from './timetables';

// A bus placed by time passes stops between the changes that `describeBoard` foresees, and a clock can be reset.
const LOOK_AT_LEAST_EVERY = 10 * SECOND;

/** A selection's board as a live source. Its value changes only when something in it does. */
export function boardSource(selection) {
    const { regionId } = selection;
    const refresh = () => refreshRegion(regionId);

    return liveSource(selection, (now, last) => {
        const { board, changesAt } = describeBoard({
            selection,
            region: regionById(regionId),
            stored: timetableState(regionId),
            feed: feedOf(regionId),
            offline: useConnection.getState().offline,
            clockOffset: useClock.getState().offset,
            now,
        });
        const { rows, ...header } = board;
        const { rows: lastRows, ...lastHeader } = last ?? {};
        // Most polls change only the data's age, which is no reason to draw the rows again.
        const keptRows = isSameJson(rows, lastRows) ? lastRows : rows;

        return {
            value:
                keptRows === lastRows && isSameJson(header, lastHeader) ? last : { ...header, rows: keptRows, refresh },
            changesAt: Math.min(changesAt, now + LOOK_AT_LEAST_EVERY),
        };
    });
}

/** What `describeBoard` gives for a selection, with `refresh()`. It polls while `active` and the app is visible. */
export const useBoard = (selection, { active = true } = {}) => useLiveSource(boardSource, selection, active);
