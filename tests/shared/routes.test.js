import { lineArrivals } from '../../lib/arrivals/arrivals.js';
import { describeWhere } from '../../lib/board/wording.js';
import { branchesAt } from '../../lib/route/branches.js';
import { describeBuses } from '../../lib/route/buses.js';
import { layOutSchematic } from '../../lib/route/schematic.js';
import { MAX_LINES } from '../../lib/stops/selection.js';
import { openCapture } from '../support/captures.js';
import { stateOf } from '../support/feeds.js';
import { schematicFaults } from '../support/schematicRules.js';

const ordersOf = items =>
    items.length < 2
        ? [items]
        : items.flatMap(first => ordersOf(items.filter(item => item !== first)).map(rest => [first, ...rest]));

test.each(['feeds/halifax', 'feeds/limassol', 'feeds/redding', 'feeds-cities/sofia'])(
    'every stop in %s has a sound schematic, in every order of its lines',
    folder => {
        const { timetable } = openCapture(folder);
        const faults = timetable.stops.flatMap(({ stopKey, lineIds }) =>
            ordersOf(lineIds.slice(0, MAX_LINES)).flatMap(order => {
                const branches = branchesAt(timetable, { stopKey, lineIds: order });
                return schematicFaults(branches, layOutSchematic(branches, stopKey)).map(
                    fault => `${stopKey} ${order}: ${fault}`,
                );
            }),
        );

        expect(timetable.stops.length).toBeGreaterThan(200);
        expect(faults).toEqual([]);
    },
);

test.each(['feeds/halifax', 'feeds/limassol', 'feeds-cities/sofia'])(
    'at every stop in %s, each line’s map gives the board’s account of its buses',
    folder => {
        const { timetable, realtime, now } = openCapture(folder);
        const faults = [];
        let compared = 0;

        for (const { stopKey, lineIds } of timetable.stops) {
            for (const lineId of lineIds) {
                const selection = { stopKey, lineIds: [lineId] };
                const [{ calls }] = lineArrivals({ timetable, realtime, selection, now, limit: 30 });
                const buses = describeBuses({ ...stateOf(timetable, realtime, now), selection });
                const callOf = bus => calls.find(call => call.runKey === bus.key);
                const fault = what => faults.push(`${stopKey}, line ${lineId}: ${what}`);

                for (const bus of buses) {
                    const call = callOf(bus);
                    compared++;
                    if (call ? describeWhere(call, false).where !== bus.where : bus.stopsAway !== null)
                        fault(`the map says "${bus.where}"`);
                }
                for (const call of calls.slice(0, 2)) {
                    if (call.stopsAway !== null && !buses.some(bus => bus.key === call.runKey))
                        fault(`the map lacks ${call.tripId}`);
                }
            }
        }

        expect(compared).toBeGreaterThan(100);
        expect(faults.slice(0, 20)).toEqual([]);
    },
);
