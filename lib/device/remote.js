import { useEffect } from 'react';
import { TVEventControl, useTVEventHandler } from 'react-native';

const KEYS = { left: 'left', swipeLeft: 'left', right: 'right', swipeRight: 'right', menu: 'back' };

/** Calls `left`, `right` or `back` for a TV remote's keys. Meanwhile back does not leave the app. */
export function useRemoteKeys(handlers) {
    useTVEventHandler(({ eventType }) => handlers[KEYS[eventType]]?.());

    useEffect(() => {
        TVEventControl.enableTVMenuKey();
        return TVEventControl.disableTVMenuKey;
    }, []);
}

/** The props of a control that the remote can reach. It starts on the one that is `preferred`. */
export const useRemoteFocus = preferred => ({ hasTVPreferredFocus: preferred });
