import { getCalendars } from 'expo-localization';

import { isTimeZone } from '../time';

/** Asked of the system each time, because Hermes keeps the zone that it started in. */
export function deviceTimeZone() {
    const [{ timeZone }] = getCalendars();
    return isTimeZone(timeZone) ? timeZone : 'UTC';
}
