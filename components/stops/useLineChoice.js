import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Fault } from '../../lib/Fault';
import { boardNow } from '../../lib/state/feeds';
import { addStop, selectStop, updateStop } from '../../lib/state/savedStops';
import { hideToast, showToast } from '../../lib/state/toast';
import { choiceStillOffered, NO_LINES, withDirection, withLineToggled } from '../../lib/stops/lineChoice';
import { resolveTarget } from '../../lib/stops/refind';
import { watchedFields } from '../../lib/stops/savedStop';
import { MAX_LINES } from '../../lib/stops/selection';
import { t } from '../../lib/text';

/** Choosing lines at a stop, for a new saved stop or for `saved`. Saving returns to the board, with that stop on it. */
export default function useLineChoice({ timetable, regionId, stop, saved }) {
    const navigation = useNavigation();
    const [picked, setPicked] = useState(() =>
        saved ? resolveTarget(timetable, saved, boardNow()).selection : NO_LINES,
    );
    const choice = choiceStillOffered(timetable, stop, picked);

    function toggle(lineId) {
        const next = withLineToggled(choice, lineId);
        if (next) setPicked(next);
        else showToast(t('lines.limit', { limit: MAX_LINES }));
    }

    function save() {
        const watched = watchedFields(timetable, { stopKey: stop.stopKey, ...choice });
        try {
            if (saved) {
                updateStop(saved.id, watched);
                selectStop(saved.id);
            } else {
                addStop({ regionId, ...watched });
            }
            hideToast();
            navigation.popTo('Board');
        } catch (error) {
            showToast(Fault.from(error).message);
        }
    }

    const setDirection = (lineId, direction) => setPicked(withDirection(choice, lineId, direction));

    return { choice, toggle, setDirection, save };
}
