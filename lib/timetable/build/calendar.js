import { inBlocks } from '../../steps.js';
import { groupValuesBy } from '../columns.js';

const toArrays = columns =>
    Object.fromEntries(Object.entries(columns).map(([name, column]) => [name, column.toArray()]));

/** The weekly services, the changes to them by date, the frequency windows, the span of days with any trip, and each
 * service's last day. */
export function* buildCalendar(draft, trips) {
    const used = new Uint8Array(draft.serviceIds.size);
    yield* inBlocks(trips.service.length, (from, to) => {
        for (let trip = from; trip < to; trip++) if (trips.pattern[trip] !== 0) used[trips.service[trip]] = 1;
    });

    let firstDay = Infinity;
    let lastDay = -Infinity;
    const lastDays = new Int32Array(used.length);
    function cover(service, from, to) {
        if (!used[service]) return;
        firstDay = Math.min(firstDay, from);
        lastDay = Math.max(lastDay, to);
        lastDays[service] = Math.max(lastDays[service], to);
    }

    const weeks = toArrays(draft.weeks);
    weeks.service.forEach((service, row) => {
        if (weeks.weekdays[row] !== 0) cover(service, weeks.firstDay[row], weeks.lastDay[row]);
    });

    const changedDays = new Int32Array([...draft.exceptions.dayNumbers.keys()]);
    const dayNumber = draft.exceptions.dayNumber.toArray();
    const change = draft.exceptions.change.toArray();
    yield* inBlocks(change.length, (from, to) => {
        for (let row = from; row < to; row++) {
            const day = changedDays[dayNumber[row]];
            if (change[row] & 1) cover(change[row] >> 1, day, day);
        }
    });

    return {
        firstDay,
        lastDay,
        lastDays,
        weeks,
        changedDays,
        changesByDay: yield* groupValuesBy(dayNumber, change, changedDays.length),
        frequencies: toArrays(draft.frequencies),
    };
}
