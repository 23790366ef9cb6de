import { shiftedAside, visiblePaths } from './paths.js';
import { clamp } from './plane.js';

/**
 * The drawn layers of a map, bottom first, for either renderer. A layer is `{ key, paths }` with a `fill`, or with a
 * `stroke`, `width` in pixels and `opacity`. `box` is the part of the plane to cover.
 */

const LINE_WIDTH = 5;

/** Water and streets. `colors` has `land`, `water` and `street`. */
export function groundLayers({ basemap, streets, colors }, box, scale) {
    const shores = basemap.shores.map((rings, level) => ({
        key: `shore-${level}`,
        fill: level % 2 === 0 ? colors.water : colors.land,
        paths: visiblePaths(rings, box, scale),
    }));
    const width = clamp(12 * Math.sqrt(scale), 1, 10);

    return [...shores, { key: 'streets', stroke: colors.street, width, paths: visiblePaths(streets, box, scale) }];
}

/** `lines` are `{ id, color, stretches: [{ opacity, paths }] }`. Lines on one street lie side by side. */
export const lineLayers = (lines, box, scale) =>
    lines.flatMap(({ id, color, stretches }, place) => {
        const width = lines.length > 1 ? LINE_WIDTH - 1 : LINE_WIDTH;
        const gap = ((place - (lines.length - 1) / 2) * width) / scale;

        return stretches.map(({ opacity, paths }) => ({
            key: `line-${id}-${opacity}`,
            stroke: color,
            width,
            opacity,
            paths: visiblePaths(paths, box, scale).map(points => shiftedAside(points, gap)),
        }));
    });
