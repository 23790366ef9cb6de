import { useSavedStops } from '../../lib/state/savedStops';
import { useStopHints } from '../../lib/state/stopHints';
import { t } from '../../lib/text';
import Notice from '../ui/Notice';
import PillButton from '../ui/PillButton';
import RoundButton from '../ui/RoundButton';
import ScreenFrame from '../ui/ScreenFrame';
import SavedStopPanel from './SavedStopPanel';
import SyncPanel from './SyncPanel';
import useKeepInSync from './useKeepInSync';

export default function SavedStopsScreen({ navigation }) {
    const stops = useSavedStops();
    const hints = useStopHints(stops);
    const findStop = () => navigation.navigate('FindStop');

    useKeepInSync();

    return (
        <ScreenFrame
            title={t('saved.title')}
            right={<RoundButton icon="plus" label={t('saved.add')} onPress={findStop} />}
        >
            {stops.map((stop, index) => (
                <SavedStopPanel
                    key={stop.id}
                    stop={stop}
                    hint={hints[index]}
                    first={index === 0}
                    last={index === stops.length - 1}
                />
            ))}
            {stops.length === 0 && (
                <Notice icon="bus-stop" title={t('saved.none')} message={t('saved.noneDetail')}>
                    <PillButton tone="strong" label={t('find.title')} onPress={findStop} />
                </Notice>
            )}
            <SyncPanel />
        </ScreenFrame>
    );
}
