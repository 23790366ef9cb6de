/** The demo town's invented coast, river and districts, in metres east and north of Market Square. */
import { toLatLon } from '../../lib/demo/network.js';

const FAR = 60000;
const ROUNDING_PASSES = 3;

// prettier-ignore
const WEST_SHORE = [
    [-FAR, -3200], [-6000, -2900], [-4200, -2300], [-3000, -2600], [-1800, -2100], [-700, -2250], [200, -1900],
    [600, -1760], [700, -1500], [620, -1150], [850, -850], [880, -450],
];
// prettier-ignore
const RIVER = [
    [880, -250], [860, 100], [780, 500], [800, 900], [450, 1300], [200, 1900], [-250, 2500], [-200, 3400],
    [-900, 4600], [-700, 6500],
];
// prettier-ignore
const EAST_SHORE = [
    [980, -450], [1020, -800], [1350, -950], [1800, -1050], [2200, -1100], [2350, -1380], [2700, -1350], [2900, -800],
    [3500, -300], [3700, 900], [4500, 2200], [5200, 5000], [9000, FAR],
];
const DISTRICTS = {
    Wrenhaven: [100, 300],
    Millbrook: [-2700, 1250],
    Highfield: [-1400, 1800],
    'Orchard Park': [-2300, -1650],
    Harbourside: [1950, -480],
    'College Green': [1800, 780],
    Northfield: [1400, 2300],
    Saltings: [-450, -1300],
};

/** Cuts each corner, again and again, which leaves a curve. */
function rounded(points, passes = ROUNDING_PASSES) {
    if (passes === 0) return points;

    const part = (from, to, share) => from.map((value, axis) => value + (to[axis] - value) * share);
    const cuts = points.slice(1).flatMap((to, i) => [part(points[i], to, 0.25), part(points[i], to, 0.75)]);
    return rounded([points[0], ...cuts, points.at(-1)], passes - 1);
}

const bank = side => RIVER.map(([x, y], i) => [x + side * (40 - i * 4), y]);
const coast = rounded([...WEST_SHORE, ...bank(-1), ...bank(1).reverse(), ...EAST_SHORE]);
const sea = [...coast, [FAR, FAR], [FAR, -FAR], [-FAR, -FAR]].map(([x, y]) => toLatLon({ x, y }));

export const DEMO_TOWN_MAP = {
    shores: [[sea.map(({ lat, lon }) => [lat, lon])]],
    towns: Object.entries(DISTRICTS).map(([name, [x, y]]) => ({ name, ...toLatLon({ x, y }) })),
};
