import { useFirstDownload } from '../../lib/state/feeds';
import { useScreenAwake } from '../../lib/state/screenAwake';

/** A phone that sleeps suspends the app, so the screen stays on until a first timetable is there. */
export default function AwakeForDownload() {
    useScreenAwake(useFirstDownload());
    return null;
}
