import { useTimetable } from '../../lib/state/feeds';
import TimetableProgress from './TimetableProgress';

/** Calls `children` with a region's timetable, and shows its download until it is there. */
export default function TimetableGate({ regionId, children }) {
    const state = useTimetable(regionId);

    return state.timetable ? children(state.timetable) : <TimetableProgress regionId={regionId} state={state} />;
}
