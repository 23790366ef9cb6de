import { useTimetables } from '../../lib/state/timetables';
import { useScreenAwake } from '../../lib/state/screenAwake';

const isOnItsWay = ({ phase }) => phase === 'downloading' || phase === 'importing';

/** A phone that sleeps suspends the app, so the screen stays on until a first timetable is there. */
export default function AwakeForDownload() {
    useScreenAwake(useTimetables(regions => Object.values(regions).some(isOnItsWay)));
    return null;
}
