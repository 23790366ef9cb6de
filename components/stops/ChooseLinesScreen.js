import { entryOf } from '../../lib/dictionary';
import { boardNow } from '../../lib/state/feeds';
import { regionById } from '../../lib/state/regions';
import { useSavedStops } from '../../lib/state/savedStops';
import { resolveTarget } from '../../lib/stops/refind';
import { MAX_LINES } from '../../lib/stops/selection';
import { watchedLines } from '../../lib/stops/watchedLines';
import { detailLine, t } from '../../lib/text';
import { stopName } from '../../lib/timetable/names';
import PillButton from '../ui/PillButton';
import ScreenFrame from '../ui/ScreenFrame';
import MutedText from '../ui/MutedText';
import LineOption from './LineOption';
import StopDetailsForm from './StopDetailsForm';
import StopGate from './StopGate';
import useLineChoice from './useLineChoice';

function LineChecklist({ timetable, regionId, stop, saved }) {
    const { choice, toggle, setDirection, form, save } = useLineChoice({ timetable, regionId, stop, saved });
    const watched = watchedLines(timetable, choice.lineIds);
    const count = choice.lineIds.length;

    return (
        <ScreenFrame
            title={t('lines.title')}
            subtitle={detailLine(stopName(stop), regionById(regionId).demo && t('common.demo'))}
            footer={<PillButton tone="strong" label={t('common.save')} disabled={count === 0} onPress={save} />}
        >
            <MutedText role="status">
                {stop.lineIds.length > 0 ? t('lines.hint', { limit: MAX_LINES, ticked: count }) : t('stop.noLines')}
            </MutedText>
            {stop.lineIds.map(lineId => (
                <LineOption
                    key={lineId}
                    timetable={timetable}
                    stopKey={stop.stopKey}
                    line={watched.get(lineId) ?? timetable.line(lineId)}
                    checked={choice.lineIds.includes(lineId)}
                    direction={entryOf(choice.directions, lineId) ?? null}
                    onToggle={() => toggle(lineId)}
                    onDirection={direction => setDirection(lineId, direction)}
                />
            ))}
            {stop.lineIds.length > 0 && <StopDetailsForm {...form} ownName={stopName(stop)} />}
        </ScreenFrame>
    );
}

export default function ChooseLinesScreen({ route }) {
    const params = route.params ?? {};
    const saved = useSavedStops().find(stop => stop.id === params.saved);
    const regionId = saved?.regionId ?? params.region;

    function find(timetable) {
        const { selection, stopLost } = resolveTarget(
            timetable,
            saved ?? { stopKey: params.stop ?? '', lineIds: [] },
            boardNow(),
        );
        return stopLost ? null : timetable.stop(selection.stopKey);
    }

    return (
        <StopGate title={t('lines.title')} regionId={regionId} find={find}>
            {(timetable, stop) => (
                <LineChecklist key={stop.stopKey} timetable={timetable} regionId={regionId} stop={stop} saved={saved} />
            )}
        </StopGate>
    );
}
