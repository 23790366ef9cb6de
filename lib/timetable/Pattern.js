import { groupOf } from './columns.js';

/** The trips of a line that make the same calls under the same headsign. A place counts calls from 0. */
export class Pattern {
    constructor(timetable, index) {
        const { patterns, lines, callLists, tripsByPattern } = timetable.data;
        const [line, direction, shape, headsign, callList] = groupOf(patterns, index);

        this.timetable = timetable;
        this.index = index;
        this.lineId = lines[line].id;
        this.direction = direction === 0 || direction === 1 ? direction : null;
        this.shape = shape - 1;
        this.calls = groupOf(callLists, callList);
        this.length = this.calls.length / 3;
        this.trips = groupOf(tripsByPattern, index);
        this.tripCount = this.trips.length;
        this.headsign = timetable.text(headsign) || timetable.stopName(this.stopAt(this.length - 1));
    }

    get stopKeys() {
        return (this.madeStopKeys ??= Array.from({ length: this.length }, (_, place) =>
            this.timetable.stopKeyOf(this.stopAt(place)),
        ));
    }

    stopAt(place) {
        return this.calls[place * 3];
    }

    sequenceAt(place) {
        return this.calls[place * 3 + 1];
    }

    canBoardAt(place) {
        return (this.calls[place * 3 + 2] & 1) === 0;
    }

    headsignAt(place) {
        return this.timetable.text(this.calls[place * 3 + 2] >> 1) || this.headsign;
    }
}
