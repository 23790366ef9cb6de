import { checkLimit } from '../../limits.js';
import { SliceSet } from '../SliceSet.js';
import { Column } from '../columns.js';

/** Positions are stored as whole millionths of a degree. */
export const DEGREE = 1e6;
export const NO_POSITION = 0x7fffffff;

const columns = (...names) => Object.fromEntries(names.map(name => [name, new Column()]));

/**
 * A feed as it is read. Each kind of id is numbered as it is first met, in whichever file, and columns go by that
 * number. Number 0 is the blank id.
 */
export class Draft {
    constructor() {
        this.timezone = null;
        this.agencyIds = [];
        this.texts = new SliceSet(Uint8Array);
        this.stopIds = new SliceSet(Uint8Array);
        this.lineIds = new SliceSet(Uint8Array);
        this.tripIds = new SliceSet(Uint8Array);
        this.serviceIds = new SliceSet(Uint8Array);
        this.shapeIds = new SliceSet(Uint8Array);

        this.problems = [];
        this.garbledTexts = new Set();
        // What rests on a row that could not be read.
        this.lost = { trips: new Set(), shapes: new Set(), services: new Set() };

        this.lines = [];
        this.stops = columns('listed', 'name', 'code', 'description', 'parent', 'lat', 'lon');
        this.trips = columns('line', 'service', 'headsign', 'direction', 'shape');
        this.weeks = columns('service', 'weekdays', 'firstDay', 'lastDay');
        this.exceptions = { ...columns('dayNumber', 'change'), dayNumbers: new Map() };
        this.frequencies = columns('trip', 'start', 'end', 'headway');
        this.shapePoints = columns('shape', 'sequence', 'lat', 'lon');

        // A stretch is a run of stop_times rows of one trip. A tidy feed has one stretch per trip.
        this.stretches = columns('trip', 'calls', 'times', 'start');
        this.calls = new SliceSet(Int32Array, 1 << 18);
        this.stretchCalls = new SliceSet(Int32Array);
        this.stretchTimes = new SliceSet(Uint16Array);
        this.callCounts = new Column();
    }

    /** Refuses a feed as soon as what has been read of it is past a limit. */
    checkLimits() {
        const idSets = [this.texts, this.stopIds, this.lineIds, this.tripIds, this.serviceIds, this.shapeIds];
        checkLimit(
            'text',
            idSets.reduce((sum, set) => sum + set.members.length, 0),
        );
        checkLimit('stops', this.stopIds.size);
        checkLimit('lines', this.lineIds.size);
        checkLimit('trips', Math.max(this.tripIds.size, this.serviceIds.size, this.shapeIds.size));
        checkLimit('distinctCalls', this.calls.size);
        checkLimit('stretches', this.stretches.trip.length);
        checkLimit('shapePoints', this.shapePoints.shape.length);
        checkLimit('dates', this.weeks.service.length + this.exceptions.change.length);
        checkLimit('windows', this.frequencies.trip.length);
    }
}
