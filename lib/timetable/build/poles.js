import { groupOf } from '../columns.js';
import { DEGREE, NO_POSITION } from '../gtfs/Draft.js';
import { METRES_PER_DEGREE } from '../routePath.js';

const SAME_POLE_METRES = 3;
// A pole has a stop for each mode, and no more.
const MOST_AT_A_POLE = 12;

/** The stops that share a code and a name, in groups. A station is no pole. */
function namesakes({ code, name, lat, parent }) {
    const stations = new Set(parent);
    const groups = new Map();
    code.forEach((number, stop) => {
        if (number === 0 || lat[stop] === NO_POSITION || stations.has(stop)) return;
        const key = `${number} ${name[stop]}`;
        if (!groups.has(key)) groups.set(key, []);
        groups.get(key).push(stop);
    });
    return [...groups.values()].filter(group => group.length > 1 && group.length <= MOST_AT_A_POLE);
}

/**
 * For each stop, the first of those that are one stop with it: the same code and name, within 3 m, and no route in common.
 * Also marks in `called` each stop at which any trip calls.
 */
export function* findPoles(stops, { patterns, callLists }) {
    const groups = namesakes(stops);
    const routesAt = new Map(groups.flat().map(stop => [stop, new Set()]));
    const called = new Uint8Array(stops.code.length);
    yield;

    for (let pattern = 1; pattern < patterns.starts.length - 1; pattern++) {
        const [route, , , , callList] = groupOf(patterns, pattern);
        const calls = groupOf(callLists, callList);
        for (let call = 0; call < calls.length; call += 3) {
            called[calls[call]] = 1;
            routesAt.get(calls[call])?.add(route);
        }
        yield;
    }

    const { lat, lon } = stops;
    const metresApart = (a, b) =>
        (Math.hypot(lat[a] - lat[b], (lon[a] - lon[b]) * Math.cos((lat[a] / DEGREE) * (Math.PI / 180))) / DEGREE) *
        METRES_PER_DEGREE;
    const pole = stops.code.map((_, stop) => stop);

    for (const group of groups) {
        group.forEach((stop, i) => {
            const own = [...routesAt.get(stop)];
            const first = group
                .slice(0, i)
                .find(
                    other =>
                        pole[other] === other &&
                        metresApart(stop, other) <= SAME_POLE_METRES &&
                        !own.some(route => routesAt.get(other).has(route)),
                );
            if (first === undefined) return;
            pole[stop] = first;
            called[first] |= called[stop];
            own.forEach(route => routesAt.get(first).add(route));
        });
    }
    return { pole, called };
}
