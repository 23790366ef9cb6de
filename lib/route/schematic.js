/**
 * Lays watched lines out as a diagram, in pixels. Every stop has a row, with its dot on the spine at x = 0 and its name
 * to the right. Lines that share stops run side by side there. A line that misses a row swings out to a lane on the left.
 */
import { addTo } from '../addTo.js';
import { opacityAt } from './branches.js';
import { mergeIntoRows } from './rows.js';

export const TRACK_WIDTH = 6;

const ROW_HEIGHT = 54;
const BADGES_HEIGHT = 24;
const LANE_GAP = 10;
const FIRST_LANE_EDGE = 22;
const CURVE_STEPS = 8;
const BUS_SPACING = 30;

const legKey = (a, b) => `${Math.min(a, b)}-${Math.max(a, b)}`;

/** How far from the middle of lines that lie side by side one of them lies. */
const slotOf = (lineIds, lineId) => (lineIds.indexOf(lineId) - (lineIds.length - 1) / 2) * TRACK_WIDTH;

/** Each pair of rows that a line joins, with the opacity of each line between them. */
function legsOf(branches, courses) {
    const legs = new Map();

    branches.forEach((branch, index) =>
        courses[index].slice(1).forEach((row, before) => {
            const other = courses[index][before];
            const key = legKey(other, row);
            const [top, bottom] = [Math.min(other, row), Math.max(other, row)];
            if (!legs.has(key)) legs.set(key, { key, top, bottom, opacities: new Map() });

            const { opacities } = legs.get(key);
            opacities.set(branch.lineId, Math.max(opacities.get(branch.lineId) ?? 0, opacityAt(branch, before + 1)));
        }),
    );
    return [...legs.values()];
}

/** The x of each leg that passes rows by. Short legs lie inside long ones, so that few cross. */
function laneOffsets(legs) {
    const span = leg => leg.bottom - leg.top;
    const lanes = [];
    for (const leg of legs.filter(each => span(each) > 1).sort((a, b) => span(a) - span(b))) {
        const free = lanes.find(lane => lane.every(other => other.bottom <= leg.top || other.top >= leg.bottom));
        if (free) free.push(leg);
        else lanes.push([leg]);
    }

    const offsets = new Map();
    let edge = -FIRST_LANE_EDGE;
    for (const lane of lanes) {
        const width = Math.max(...lane.map(leg => leg.opacities.size)) * TRACK_WIDTH;
        lane.forEach(leg => offsets.set(leg, edge - width / 2));
        edge -= width + LANE_GAP;
    }
    return { offsets, left: edge };
}

/** A row shows its lines' badges at the user's stop, at a terminus, and where its lines differ from the row above. */
function rowsOf(branches, { stopKeys, courses }, textScale) {
    const rows = stopKeys.map(stopKey => ({ stopKey, lineIds: [], home: false, terminus: false }));

    branches.forEach(({ lineId, calls }, index) =>
        courses[index].forEach((number, place, course) => {
            const row = rows[number];
            if (!row.lineIds.includes(lineId)) row.lineIds.push(lineId);
            row.home ||= calls.includes(place);
            row.terminus ||= place === 0 || place === course.length - 1;
        }),
    );

    let top = 0;
    return rows.map((row, number) => {
        const badged = row.home || row.terminus || String(row.lineIds) !== String(rows[number - 1].lineIds);
        const height = (ROW_HEIGHT + (badged ? BADGES_HEIGHT : 0)) * textScale;
        top += height;
        return { ...row, number, badged, height, y: top - height / 2 };
    });
}

/** From one point to another below it, leaving and arriving upright. The first point is left out. */
function curve(from, to) {
    if (from.x === to.x) return [to];

    return Array.from({ length: CURVE_STEPS }, (_, i) => {
        const share = (i + 1) / CURVE_STEPS;
        return { x: from.x + (to.x - from.x) * share ** 2 * (3 - 2 * share), y: from.y + (to.y - from.y) * share };
    });
}

function tracksOf(leg, rows, laneX) {
    const lineIds = [...leg.opacities.keys()];

    return lineIds.map(lineId => {
        const onSpine = row => ({ x: slotOf(row.lineIds, lineId), y: row.y });
        const inLane = row => ({ x: laneX + slotOf(lineIds, lineId), y: row.y });
        const lane = laneX === undefined ? [] : [inLane(rows[leg.top + 1]), inLane(rows[leg.bottom - 1])];
        const corners = [onSpine(rows[leg.top]), ...lane, onSpine(rows[leg.bottom])];
        const points = corners.flatMap((corner, i) => (i === 0 ? [corner] : curve(corners[i - 1], corner)));

        return { leg: leg.key, lineId, opacity: leg.opacities.get(lineId), points };
    });
}

/**
 * Takes branchesAt's branches. Returns `rows` (`{ number, stopKey, lineIds, home, terminus, badged, y, height }`, top
 * first), `tracks` (`{ lineId, opacity, points }`), each branch's rows in `courses`, the user's row `home`, the
 * `height`, and the x of the `left` edge.
 */
export function layOutSchematic(branches, stopKey, textScale = 1) {
    const merged = mergeIntoRows(
        branches.map(branch => branch.stopKeys),
        stopKey,
    );
    const rows = rowsOf(branches, merged, textScale);
    const legs = legsOf(branches, merged.courses);
    const { offsets, left } = laneOffsets(legs);
    const [home] = rows.filter(row => row.home).sort((a, b) => b.lineIds.length - a.lineIds.length);

    return {
        rows,
        tracks: legs.flatMap(leg => tracksOf(leg, rows, offsets.get(leg))),
        courses: new Map(branches.map((branch, index) => [branch, merged.courses[index]])),
        home,
        left,
        height: rows.at(-1).y + rows.at(-1).height / 2,
    };
}

function pointOnTrack({ points }, y) {
    const next = Math.max(
        points.findIndex(point => point.y >= y),
        1,
    );
    const [from, to] = [points[next - 1], points[next]];
    return { x: from.x + ((to.x - from.x) * (y - from.y)) / (to.y - from.y), y };
}

/** A bus keeps beside the stop it has left or the one it nears, and never rides past another line's rows. */
function placeBus({ rows, tracks, courses }, { branch, nextStop, progress }) {
    const course = courses.get(branch);
    const [place, share] = nextStop === 0 ? [1, 0] : [nextStop, progress];
    const [from, to] = [course[place - 1], course[place]];
    const step = Math.sign(to - from);
    const [start, end] = share < 0.5 ? [rows[from], rows[from + step]] : [rows[to - step], rows[to]];
    const track = tracks.find(each => each.leg === legKey(from, to) && each.lineId === branch.lineId);

    return { ...pointOnTrack(track, start.y + (end.y - start.y) * share), upward: step < 0 };
}

/**
 * Adds `x`, `y` and `upward` to each Bus, top first. Of buses too close to draw apart, one is given, in its true place and
 * with a count of the `others`: the one with `focusKey`, else the first to come.
 */
export function placeBuses(layout, buses, focusKey) {
    const shown = [];

    for (const bus of [...buses].sort((a, b) => (b.key === focusKey) - (a.key === focusKey))) {
        const spot = placeBus(layout, bus);
        const cover = shown.find(other => Math.abs(other.y - spot.y) < BUS_SPACING);
        if (cover) cover.others++;
        else shown.push({ ...bus, ...spot, others: 0 });
    }
    return shown.sort((a, b) => a.y - b.y);
}

/** For each row that a line's next bus is to pass without stopping, the ids of those lines. `buses` are in `describeBuses`' order. */
export function skippedRows({ courses }, buses) {
    const lineIds = new Map();
    const coming = buses.filter(bus => bus.stopsAway !== null || bus.skips);

    for (const bus of coming.filter(each => each === coming.find(other => other.lineId === each.lineId))) {
        const places = bus.skipped ? bus.skipped.split(',').map(Number) : [];
        for (const place of places.filter(each => each >= bus.nextStop))
            addTo(lineIds, courses.get(bus.branch)[place], bus.lineId);
    }
    return lineIds;
}
