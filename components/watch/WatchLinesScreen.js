import { entryOf } from '../../lib/dictionary';
import { directionChoices, towards, towardsFrom } from '../../lib/stops/describeStop';
import { t } from '../../lib/text';
import useLineChoice from '../stops/useLineChoice';
import WatchButton from './WatchButton';
import WatchFrame from './WatchFrame';
import WatchNote from './WatchNote';
import WatchTimetableGate from './WatchTimetableGate';

function LineButtons({ timetable, regionId, stop }) {
    const { choice, toggle, setDirection, save, canSave } = useLineChoice({ timetable, regionId, stop });

    function lineButtons(lineId) {
        const ticked = choice.lineIds.includes(lineId);
        const ways = ticked ? directionChoices(timetable, stop.stopKey, lineId) : [];
        const isChosen = way => entryOf(choice.directions, lineId) === way.direction;

        return [
            <WatchButton
                key={lineId}
                label={timetable.line(lineId).shortName}
                detail={towardsFrom(timetable, stop.stopKey, lineId)}
                checked={ticked}
                onPress={() => toggle(lineId)}
            />,
            ...ways.map(way => (
                <WatchButton
                    key={`${lineId} ${way.direction}`}
                    detail={t('watch.only', { towards: towards(way.headsigns) })}
                    checked={isChosen(way)}
                    onPress={() => setDirection(lineId, isChosen(way) ? null : way.direction)}
                />
            )),
        ];
    }

    return (
        <>
            {stop.lineIds.flatMap(lineButtons)}
            <WatchButton strong label={t('common.save')} disabled={!canSave} onPress={save} />
        </>
    );
}

export default function WatchLinesScreen({ route }) {
    const { region, stop: stopKey = '' } = route.params ?? {};

    return (
        <WatchFrame title={t('lines.title')}>
            <WatchTimetableGate regionId={region}>
                {timetable =>
                    timetable.stop(stopKey) ? (
                        <LineButtons timetable={timetable} regionId={region} stop={timetable.stop(stopKey)} />
                    ) : (
                        <WatchNote>{t('stop.missing')}</WatchNote>
                    )
                }
            </WatchTimetableGate>
        </WatchFrame>
    );
}
