import { useState } from 'react';

import { deleteStop, selectStop, useSavedStops, useSelectedStop } from '../../lib/state/savedStops';
import { useStopHints } from '../../lib/state/stopHints';
import { stopTitle } from '../../lib/stops/savedStop';
import { t } from '../../lib/text';
import WatchButton from './WatchButton';
import WatchFrame from './WatchFrame';

export default function WatchStopsScreen({ navigation }) {
    const stops = useSavedStops();
    const hints = useStopHints(stops);
    const selected = useSelectedStop();
    const [deleting, setDeleting] = useState(false);

    function showBoardAfter(change, { id }) {
        change(id);
        navigation.popTo('Board');
    }

    if (deleting && selected) {
        return (
            <WatchFrame key="question" title={t('saved.confirmDelete', { name: stopTitle(selected) })} back={false}>
                <WatchButton strong label={t('saved.delete')} onPress={() => showBoardAfter(deleteStop, selected)} />
                <WatchButton label={t('common.cancel')} onPress={() => setDeleting(false)} />
            </WatchFrame>
        );
    }

    return (
        <WatchFrame title={t('saved.title')}>
            {stops.map((stop, index) => (
                <WatchButton
                    key={stop.id}
                    label={stopTitle(stop)}
                    detail={hints[index]}
                    strong={stop === selected}
                    aria-current={stop === selected}
                    onPress={() => showBoardAfter(selectStop, stop)}
                />
            ))}
            <WatchButton label={t('watch.addNearby')} onPress={() => navigation.navigate('FindStop')} />
            {selected && (
                <WatchButton label={t('saved.delete')} detail={stopTitle(selected)} onPress={() => setDeleting(true)} />
            )}
        </WatchFrame>
    );
}
