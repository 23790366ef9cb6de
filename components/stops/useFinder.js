import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { recheckLocation, useLocation } from '../../lib/state/location';
import { regionById, setCurrentRegion, useRegions } from '../../lib/state/regions';
import { useSelectedStop } from '../../lib/state/savedStops';
import { regionAt } from '../../lib/stops/nearby';
import { isSearchable } from '../../lib/stops/search';
import useDebounced from './useDebounced';

const DEBOUNCE_MS = 300;

/** Find Stop's state. A region opened by hand is in the screen's address, where no location fix can change it. */
export default function useFinder(openedId, { mapFitsKeyboard }) {
    const navigation = useNavigation();
    const { regions, currentRegionId } = useRegions();
    const { status, position } = useLocation();
    const selected = useSelectedStop();
    const [text, setText] = useState('');
    const [focus, setFocus] = useState(null);
    const [chosenView, setView] = useState(null);
    const [changingRegion, setChangingRegion] = useState(false);
    const settledText = useDebounced(text, DEBOUNCE_MS);

    const opened = regionById(openedId);
    const region = opened ?? regionById(currentRegionId) ?? regionById(selected?.regionId);
    const mayHaveNearby = status === 'unknown' || Boolean(region && position && regionAt([region], position));
    const query = isSearchable(text) === isSearchable(settledText) && text !== '' ? settledText : '';
    const view = chosenView ?? (mayHaveNearby ? 'list' : 'map');

    // Nobody is in the demo town, so opening it is no reason for a prompt.
    const [ask] = useState(!opened?.demo);
    useEffect(() => {
        recheckLocation({ ask });
    }, [ask]);

    useEffect(() => {
        if (opened) setCurrentRegion(opened.id);
    }, [opened]);

    function type(typed) {
        setText(typed);
        setFocus(null);
        if (typed !== '') setView(mapFitsKeyboard ? view : 'list');
    }

    function openRegion({ id }, stopQuery) {
        navigation.setParams({ region: id });
        setChangingRegion(false);
        setView(null);
        type(stopQuery);
    }

    function focusOn(target) {
        const elsewhere = target?.area && !regionAt([region], target.area) && regionAt(regions, target.area);
        const { id } = elsewhere || region;
        navigation.setParams({ region: id });
        setView(view);
        setFocus(target);
        if (target?.area) setText('');
    }

    function showRegions(shown) {
        setChangingRegion(shown);
        type('');
    }

    return {
        region,
        choosingRegion: changingRegion || !region,
        explainsLocation: !opened && !changingRegion && !focus && text === '',
        text,
        query,
        focus,
        view,
        type,
        setView,
        focusOn,
        openRegion,
        showRegions,
    };
}
