import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Fault } from '../../lib/Fault';
import { boardNow } from '../../lib/state/feeds';
import { addStop, selectStop, updateStop } from '../../lib/state/savedStops';
import { hideToast, showToast } from '../../lib/state/toast';
import { choiceStillOffered, firstChoice, withDirection, withLineToggled } from '../../lib/stops/lineChoice';
import { resolveTarget } from '../../lib/stops/refind';
import { customNameFrom, MAX_WALK_MINUTES, walkFrom, watchedFields } from '../../lib/stops/savedStop';
import { MAX_LINES } from '../../lib/stops/selection';
import { t } from '../../lib/text';

/** Choosing lines at a stop, for a new saved stop or for `saved`. Saving returns to the board, with that stop on it. */
export default function useLineChoice({ timetable, regionId, stop, saved }) {
    const navigation = useNavigation();
    const [picked, setPicked] = useState(() =>
        saved ? resolveTarget(timetable, saved, boardNow()).selection : firstChoice(stop),
    );
    const [details, setDetails] = useState({ name: saved?.customName ?? '', walk: String(saved?.walkMinutes ?? '') });
    const walkMinutes = walkFrom(details.walk);
    const isWalkValid = !Number.isNaN(walkMinutes);
    const choice = choiceStillOffered(timetable, stop, picked);

    function toggle(lineId) {
        const next = withLineToggled(choice, lineId);
        if (next) setPicked(next);
        else showToast(t('lines.limit', { limit: MAX_LINES }));
    }

    function save() {
        if (!isWalkValid) return showToast(t('lines.badWalk', { max: MAX_WALK_MINUTES }));

        const watched = {
            ...watchedFields(timetable, { stopKey: stop.stopKey, ...choice }),
            customName: customNameFrom(details.name, stop),
            walkMinutes,
        };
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

    const form = { details, isWalkValid, onChange: changes => setDetails({ ...details, ...changes }) };

    return { choice, toggle, setDirection, form, save };
}
