import dayjs from 'dayjs';
import { getCalendars } from 'expo-localization';

import { isTimeZone } from '../zones';

/** Asked of the system each time, because Hermes keeps the zone that it started in. */
export function deviceTimeZone() {
    const [{ timeZone }] = getCalendars();
    return isTimeZone(timeZone) ? timeZone : dayjs().format('Z');
}
