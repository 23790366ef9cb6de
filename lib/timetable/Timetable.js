import { Calendar } from './Calendar.js';
import { groupOf, groupSize } from './columns.js';
import { unpack } from './format.js';
import { DEGREE, NO_POSITION } from './gtfs/Draft.js';
import { Pattern } from './Pattern.js';
import { findSlice, findText, textOf } from './SliceSet.js';

/** The number of a trip that the timetable lacks. */
export const NO_TRIP = 0;

/** The distinct results of `keysOf(pattern)`, those with most trips first. */
function rankByTrips(patterns, keysOf) {
    const counts = new Map();
    for (const pattern of patterns) {
        for (const key of keysOf(pattern)) counts.set(key, (counts.get(key) ?? 0) + pattern.tripCount);
    }
    return [...counts].sort((a, b) => b[1] - a[1]).map(([key]) => key);
}

/**
 * A stored timetable, read in place. Objects are made only for the stops, lines and patterns that are asked for.
 * Stops, trips and patterns have numbers that hold for this timetable alone; 0 means none. A line may have several
 * route ids and a stop several stop ids. Any of them finds it, and it goes by the first.
 */
class Timetable {
    constructor({ checksum, data }) {
        this.id = checksum;
        this.data = data;
        this.timezone = data.timezone;
        this.problems = data.problems;
        this.firstDay = data.calendar.firstDay;
        this.lastDay = data.calendar.lastDay;
        this.calendar = new Calendar(data.calendar);
        this.lineNumbers = new Map(data.lines.map(({ id, line }) => [id, line]));
        this.made = { texts: [], stopKeys: [], stops: [], patterns: [], lines: [] };
    }

    text(number) {
        return (this.made.texts[number] ??= textOf(this.data.texts, number));
    }

    /** Every line's id, in the natural order of their names. */
    get lineIds() {
        return this.data.lines
            .filter(({ line }, number) => number > 0 && line === number)
            .sort((a, b) => a.rank - b.rank)
            .map(({ id }) => id);
    }

    /** The lines that have trips, in that order. */
    get lines() {
        return (this.linesWithTrips ??= this.lineIds
            .filter(id => groupSize(this.data.patternsByLine, this.lineNumbers.get(id)) > 0)
            .map(id => this.line(id)));
    }

    /** The id of a route's line. An unknown id is given back. */
    lineIdOf(routeId) {
        return this.data.lines[this.lineNumbers.get(routeId)]?.id ?? routeId;
    }

    line(lineId) {
        const number = this.lineNumbers.get(lineId);
        return number ? (this.made.lines[number] ??= this.makeLine(number)) : undefined;
    }

    makeLine(number) {
        const { rank, line, ...fields } = this.data.lines[number];
        return { ...fields, headsigns: rankByTrips(this.patternsOf(fields.id), pattern => [pattern.headsign]) };
    }

    /** `{ number, lat, lon }` for every stop and station that has a position and a bus to board. Far cheaper than `stops`. */
    get stopPoints() {
        return (this.madeStopPoints ??= this.makeStopPoints());
    }

    makeStopPoints() {
        const { stops, patternsByStop } = this.data;
        const points = [];
        for (let number = 1; number < stops.lat.length; number++) {
            const position = groupSize(patternsByStop, number) > 0 && this.stopPosition(number);
            if (position) points.push({ number, lat: position[0], lon: position[1] });
        }
        return points;
    }

    /** The numbers of the stops that can be searched for: also those with no position, or where buses only set down. */
    get calledStops() {
        const { stops, patternsByStop } = this.data;
        const isFound = number =>
            stops.pole[number] === number && (stops.called[number] || groupSize(patternsByStop, number) > 0);
        const numbers = [];
        for (let number = 1; number < stops.pole.length; number++) if (isFound(number)) numbers.push(number);
        return numbers;
    }

    /** The stops of `stopPoints` in full. */
    get stops() {
        return (this.madeStops ??= this.stopPoints.map(({ number }) => this.stopNumbered(number)));
    }

    stopNumber(stopKey) {
        return this.data.stops.pole[findText(this.data.stopIds, stopKey)];
    }

    stopKeyOf(number) {
        return (this.made.stopKeys[number] ??= textOf(this.data.stopIds, number));
    }

    stop(stopKey) {
        const number = this.stopNumber(stopKey);
        return number === 0 ? null : this.stopNumbered(number);
    }

    stopName(number) {
        const { name } = this.data.stops;
        return this.text(name[number] || name[this.stationOf(number)]) || this.stopKeyOf(number);
    }

    /** `[lat, lon]`, or null where the feed gives none. */
    stopPosition(number) {
        const { lat, lon } = this.data.stops;
        return lat[number] === NO_POSITION ? null : [lat[number] / DEGREE, lon[number] / DEGREE];
    }

    stopNumbered(number) {
        return (this.made.stops[number] ??= this.makeStop(number));
    }

    makeStop(number) {
        const { stops, lines, patterns, patternsByStop } = this.data;
        const [lat, lon] = this.stopPosition(number) ?? [null, null];
        const served = new Set();
        for (const pattern of groupOf(patternsByStop, number))
            served.add(lines[lines[patterns.members[patterns.starts[pattern]]].line]);

        return {
            stopKey: this.stopKeyOf(number),
            name: this.stopName(number),
            code: this.text(stops.code[number]) || null,
            description: this.text(stops.description[number]) || null,
            lat,
            lon,
            lineIds: [...served].sort((a, b) => a.rank - b.rank).map(({ id }) => id),
        };
    }

    pattern(index) {
        return (this.made.patterns[index] ??= this.makePattern(index));
    }

    makePattern(index) {
        const { patterns, lines, callLists, tripsByPattern } = this.data;
        const [route, direction, shape, headsign, callList] = groupOf(patterns, index);

        return new Pattern(this, {
            index,
            routeId: lines[route].id,
            direction,
            shape: shape - 1,
            headsign: this.text(headsign),
            calls: groupOf(callLists, callList),
            trips: groupOf(tripsByPattern, index),
        });
    }

    patternsIn(groups, key) {
        return Array.from(groupOf(groups, key), index => this.pattern(index)).sort((a, b) => b.tripCount - a.tripCount);
    }

    patternsOf(lineId) {
        return this.patternsIn(this.data.patternsByLine, this.lineNumbers.get(lineId) ?? 0);
    }

    /** The patterns that can be boarded at a stop, or at a station's platforms. */
    patternsAt(stopKey) {
        return this.patternsIn(this.data.patternsByStop, this.stopNumber(stopKey));
    }

    /** The station that a platform belongs to, or 0. */
    stationOf(number) {
        return this.data.stops.parent[number];
    }

    /** Whether the stop `number` is the stop or station `wanted`. */
    isAt(number, wanted) {
        return wanted !== 0 && (number === wanted || this.stationOf(number) === wanted);
    }

    /** The places in a pattern at which one can board at a stop or station. Of several platforms in a row, the first. */
    callsAt(pattern, stopKey) {
        const wanted = this.stopNumber(stopKey);
        const places = [];
        for (let place = 0, boardedAt = 0; place < pattern.length; place++) {
            const stop = pattern.stopAt(place);
            if (!this.isAt(stop, wanted)) boardedAt = 0;
            else if (pattern.canBoardAt(place) && (boardedAt === 0 || boardedAt === stop)) {
                places.push(place);
                boardedAt = stop;
            }
        }
        return places;
    }

    directionsAt(stopKey, lineId) {
        const patterns = this.patternsAt(stopKey).filter(pattern => pattern.lineId === lineId);

        return rankByTrips(patterns, pattern => [pattern.direction]).map(direction => ({
            direction,
            headsigns: rankByTrips(
                patterns.filter(pattern => pattern.direction === direction),
                pattern => this.callsAt(pattern, stopKey).map(place => pattern.headsignAt(place)),
            ),
        }));
    }

    /** The number of a trip that can run, or NO_TRIP. */
    tripNumber(tripId) {
        return this.ifRunnable(findText(this.data.tripIds, tripId));
    }

    /** As `tripNumber`, for an id that is still UTF-8. */
    tripNumberIn(bytes, from, to) {
        return this.ifRunnable(findSlice(this.data.tripIds, bytes, from, to));
    }

    ifRunnable(trip) {
        return this.data.trips.pattern[trip] === 0 ? NO_TRIP : trip;
    }

    tripIdOf(trip) {
        return textOf(this.data.tripIds, trip);
    }

    patternOfTrip(trip) {
        return this.pattern(this.data.trips.pattern[trip]);
    }

    /** Seconds from the service day's start to the trip's first arrival. */
    startOfTrip(trip) {
        return this.data.trips.start[trip];
    }

    /** `arrival, departure` for each call, in seconds from the trip's first arrival. */
    runningTimesOf(trip) {
        return groupOf(this.data.runningTimes, this.data.trips.times[trip]);
    }

    serviceOf(trip) {
        return this.data.trips.service[trip];
    }

    runsOn(trip, day) {
        return this.calendar.servicesOn(day)[this.serviceOf(trip)] === 1;
    }

    shapePoints(shape) {
        const pairs = groupOf(this.data.shapes, shape + 1);
        return Array.from({ length: pairs.length / 2 }, (_, i) => [pairs[i * 2] / DEGREE, pairs[i * 2 + 1] / DEGREE]);
    }
}

/** Opens the bytes that `importTimetable` made. Throws a Fault when they are damaged. */
export const openTimetable = bytes => new Timetable(unpack(bytes));
