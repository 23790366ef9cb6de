import { weekdayOf } from '../time.js';
import { groupOf } from './columns.js';

const MAX_CACHED_DAYS = 64;

/** Says on which days a timetable's services run, and when its frequency trips start. */
export class Calendar {
    constructor(data) {
        this.data = data;
        this.days = new Map();
        this.windowsByTrip = new Map();

        const { trip, start, end, headway } = data.frequencies;
        trip.forEach((number, row) => {
            if (!this.windowsByTrip.has(number)) this.windowsByTrip.set(number, []);
            this.windowsByTrip.get(number).push({ start: start[row], end: end[row], headway: headway[row] });
        });
    }

    /** 1 at the number of each service that runs on `day`. */
    servicesOn(day) {
        if (!this.days.has(day)) {
            if (this.days.size >= MAX_CACHED_DAYS) this.days.clear();
            this.days.set(day, this.findServices(day));
        }
        return this.days.get(day);
    }

    findServices(day) {
        const { lastDays, weeks, changedDays, changesByDay } = this.data;
        const running = new Uint8Array(lastDays.length);
        const weekday = 1 << weekdayOf(day);

        weeks.service.forEach((service, row) => {
            if (weeks.weekdays[row] & weekday && weeks.firstDay[row] <= day && day <= weeks.lastDay[row]) {
                running[service] = 1;
            }
        });
        const changed = changedDays.indexOf(day);
        if (changed >= 0) for (const change of groupOf(changesByDay, changed)) running[change >> 1] = change & 1;
        return running;
    }

    /** `[{ start, end, headway }]` in seconds, or undefined for a trip with times of its own. */
    frequenciesOf(trip) {
        return this.windowsByTrip.get(trip);
    }
}
