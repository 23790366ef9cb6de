import * as v from 'valibot';

import { createStoredStore } from './stored';

const MOST_KEPT = 200;

/** The keys of the alerts that were dismissed on this device, oldest first. */
export const useDismissedAlerts = createStoredStore({
    name: 'dismissed-alerts',
    schema: v.object({ keys: v.array(v.number()) }),
    initial: { keys: [] },
});

export const setAlertDismissed = (key, dismissed) =>
    useDismissedAlerts.setState(({ keys }) => ({
        keys: [...keys.filter(each => each !== key), ...(dismissed ? [key] : [])].slice(-MOST_KEPT),
    }));
