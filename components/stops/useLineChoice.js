import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Fault } from '../../lib/Fault';
import { boardNow } from '../../lib/state/feeds';
import { addStop, selectStop, updateStop } from '../../lib/state/savedStops';
import { catchUp } from '../../lib/state/sync';
import { hideToast, showToast } from '../../lib/state/toast';
import {
    choiceStillOffered,
    fieldsToSave,
    firstChoice,
    withDirection,
    withLineToggled,
} from '../../lib/stops/lineChoice';
import { MAX_WALK_MINUTES, walkFrom } from '../../lib/stops/savedStop';
import { MAX_LINES } from '../../lib/stops/selection';
import { t } from '../../lib/text';

/**
 * Choosing lines at a stop, for a new saved stop or for `saved`. What the user has not touched follows `saved`, which another
 * device may change meanwhile. Saving returns to the board, with that stop on it.
 */
export default function useLineChoice({ timetable, regionId, stop, saved }) {
    const navigation = useNavigation();
    const [picked, setPicked] = useState(null);
    const [typed, setTyped] = useState({});
    const [saving, setSaving] = useState(false);
    const place = { timetable, regionId, stop, saved, now: boardNow() };
    const choice = choiceStillOffered(timetable, stop, picked ?? firstChoice(place));
    const details = { name: saved?.customName ?? '', walk: String(saved?.walkMinutes ?? ''), ...typed };
    const isWalkValid = !Number.isNaN(walkFrom(details.walk));

    function toggle(lineId) {
        const next = withLineToggled(choice, lineId);
        if (next) setPicked(next);
        else showToast(t('lines.limit', { limit: MAX_LINES }));
    }

    async function save() {
        if (!isWalkValid) return showToast(t('lines.badWalk', { max: MAX_WALK_MINUTES }));

        const fields = fieldsToSave(place, choice, typed);
        setSaving(true);
        try {
            if (saved) {
                await catchUp();
                updateStop(saved.id, fields);
                selectStop(saved.id);
            } else {
                addStop(fields);
            }
            hideToast();
            navigation.popTo('Board');
        } catch (error) {
            showToast(Fault.from(error).message);
            setSaving(false);
        }
    }

    const setDirection = (lineId, direction) => setPicked(withDirection(choice, lineId, direction));
    const form = { details, isWalkValid, onChange: changes => setTyped({ ...typed, ...changes }) };

    return { choice, toggle, setDirection, form, save, canSave: choice.lineIds.length > 0 && !saving };
}
