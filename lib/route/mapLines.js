import { pointAlong, routePath } from '../timetable/routePath.js';
import { pathOf } from '../map/paths.js';
import { project } from '../map/projection.js';
import { opacityAt } from './branches.js';

function pointsBetween(path, from, to) {
    const inside = path.points.filter((_, i) => path.along[i] > from && path.along[i] < to);
    return [pointAlong(path, from), ...inside, pointAlong(path, to)].map(([lat, lon]) => project(lat, lon));
}

/** A branch's course, cut wherever its opacity changes. */
function stretchesOf(branch) {
    const path = routePath(branch.pattern);
    const stretches = [];

    for (let place = 1, start = 0; place < branch.stopKeys.length; place++) {
        const opacity = opacityAt(branch, place);
        if (place < branch.stopKeys.length - 1 && opacityAt(branch, place + 1) === opacity) continue;

        stretches.push({ opacity, path: pathOf(pointsBetween(path, path.stopAlong[start], path.stopAlong[place])) });
        start = place;
    }
    return stretches;
}

/** A Map of lines, each with its `ink`, in the form that RegionMap draws. */
export const mapLines = (branches, lines) =>
    [...lines.values()].map(({ id, ink }) => {
        const all = branches.filter(branch => branch.lineId === id).flatMap(branch => stretchesOf(branch));
        const opacities = [...new Set(all.map(stretch => stretch.opacity))].sort((a, b) => a - b);
        const pathsAt = opacity => all.filter(stretch => stretch.opacity === opacity).map(stretch => stretch.path);

        return { id, color: ink, stretches: opacities.map(opacity => ({ opacity, paths: pathsAt(opacity) })) };
    });

/** Each stop on the branches that has a position, once. */
export const stopsOn = (timetable, branches) =>
    [...new Set(branches.flatMap(branch => branch.stopKeys))]
        .map(stopKey => timetable.stop(stopKey))
        .filter(stop => stop.lat !== null);
