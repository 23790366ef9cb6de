import { entryOf } from '../../lib/dictionary';
import { boardNow } from '../../lib/state/feeds';
import { regionById } from '../../lib/state/regions';
import { useSavedStop } from '../../lib/state/savedStops';
import { resolveTarget } from '../../lib/stops/refind';
import { MAX_LINES } from '../../lib/stops/selection';
import { watchedLines } from '../../lib/stops/watchedLines';
import { detailLine, t } from '../../lib/text';
import { stopName } from '../../lib/timetable/names';
import Notice from '../ui/Notice';
import PillButton from '../ui/PillButton';
import ScreenFrame from '../ui/ScreenFrame';
import MutedText from '../ui/MutedText';
import LineOption from './LineOption';
import StopDetailsForm from './StopDetailsForm';
import StopGate from './StopGate';
import useKeepInSync from './useKeepInSync';
import useLineChoice from './useLineChoice';

function LineChecklist({ timetable, regionId, stop, saved }) {
    const { choice, toggle, setDirection, form, save, canSave } = useLineChoice({ timetable, regionId, stop, saved });
    const watched = watchedLines(timetable, choice.lineIds);
    const count = choice.lineIds.length;

    return (
        <ScreenFrame
            title={t('lines.title')}
            subtitle={detailLine(stopName(stop), regionById(regionId).demo && t('common.demo'))}
            footer={<PillButton tone="strong" label={t('common.save')} disabled={!canSave} onPress={save} />}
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

/** `saved` names the saved stop to edit, and `replace` one whose place this stop takes. */
export default function ChooseLinesScreen({ route }) {
    const params = route.params ?? {};
    const edited = useSavedStop(params.saved);
    const saved = useSavedStop(params.saved ?? params.replace);
    const regionId = edited?.regionId ?? params.region;
    useKeepInSync();

    function find(timetable) {
        const { selection, stopLost } = resolveTarget(
            timetable,
            edited ?? { stopKey: params.stop ?? '', lineIds: [] },
            boardNow(),
        );
        return stopLost ? null : timetable.stop(selection.stopKey);
    }

    if (params.saved && !edited) {
        return (
            <ScreenFrame title={t('lines.title')}>
                <Notice icon="bus-stop" title={t('saved.gone')} message={t('saved.goneDetail')} />
            </ScreenFrame>
        );
    }

    return (
        <StopGate title={t('lines.title')} regionId={regionId} find={find}>
            {(timetable, stop) => (
                <LineChecklist key={stop.stopKey} timetable={timetable} regionId={regionId} stop={stop} saved={saved} />
            )}
        </StopGate>
    );
}
