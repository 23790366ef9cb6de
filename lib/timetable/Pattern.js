/** The trips of a route that make the same calls under the same headsign. A place counts calls from 0. */
export class Pattern {
    /** `calls` holds `stop, sequence, boarding` for each call. A pattern that only realtime knows has no index. */
    constructor(timetable, { index = -1, routeId, direction, shape = -1, headsign, calls, trips = [] }) {
        this.timetable = timetable;
        this.index = index;
        this.routeId = routeId;
        this.lineId = timetable.lineIdOf(routeId);
        this.direction = direction === 0 || direction === 1 ? direction : null;
        this.shape = shape;
        this.calls = calls;
        this.length = calls.length / 3;
        this.trips = trips;
        this.tripCount = trips.length;
        this.headsign = headsign || timetable.stopName(this.stopAt(this.length - 1));
    }

    get stopKeys() {
        return (this.madeStopKeys ??= this.stopNumbers().map(stop => this.timetable.stopKeyOf(stop)));
    }

    stopNumbers() {
        return Array.from({ length: this.length }, (_, place) => this.stopAt(place));
    }

    stopAt(place) {
        return this.timetable.data.stops.pole[this.calls[place * 3]];
    }

    /** The feed's own id for a call's stop, which may be another of its pole's than `stopKeys` has. */
    stopIdAt(place) {
        return this.timetable.stopKeyOf(this.calls[place * 3]);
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
