/**
 * Geometry on a flat plane whose y runs down. A point is `{ x, y }` and a box is `{ left, top, right, bottom }`.
 * A view is `{ x, y, scale }`: the point at the middle of the screen, and pixels per unit.
 */

export const clamp = (value, least, most) => Math.min(Math.max(value, least), most);

export const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

export function boxAround(points) {
    const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
    for (const { x, y } of points) {
        if (x < box.left) box.left = x;
        if (x > box.right) box.right = x;
        if (y < box.top) box.top = y;
        if (y > box.bottom) box.bottom = y;
    }
    return box;
}

export const widened = ({ left, top, right, bottom }, by) => ({
    left: left - by,
    top: top - by,
    right: right + by,
    bottom: bottom + by,
});

export const cornersOf = ({ left, top, right, bottom }) => [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
];

export const boxesMeet = (a, b) => a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

export const boxHolds = (box, { x, y }) => x >= box.left && x <= box.right && y >= box.top && y <= box.bottom;

/** The item nearest to `point`, or undefined when none is within `reach`. */
export function nearest(items, point, reach) {
    let best;
    let least = reach;
    for (const item of items) {
        const gap = distance(item, point);
        if (gap < least) [best, least] = [item, gap];
    }
    return best;
}

export const toScreen = ({ x, y }, view, size) => ({
    x: (x - view.x) * view.scale + size.width / 2,
    y: (y - view.y) * view.scale + size.height / 2,
});

export const toPlane = ({ x, y }, view, size) => ({
    x: (x - size.width / 2) / view.scale + view.x,
    y: (y - size.height / 2) / view.scale + view.y,
});

export function boxInView(view, size) {
    const [across, down] = [size.width / 2 / view.scale, size.height / 2 / view.scale];
    return { left: view.x - across, top: view.y - down, right: view.x + across, bottom: view.y + down };
}

/** The view after its content is dragged by so many pixels. */
export const dragged = (view, dx, dy) => ({ ...view, x: view.x - dx / view.scale, y: view.y - dy / view.scale });

/** The view at another scale, with what was under the screen point `pivot` still under it. */
export function zoomed(view, scale, pivot, size) {
    const moved = toScreen(toPlane(pivot, view, size), { ...view, scale }, size);
    return dragged({ ...view, scale }, pivot.x - moved.x, pivot.y - moved.y);
}

/** The view `share` of the way from one to another. */
export const between = (from, to, share) => ({
    x: from.x + (to.x - from.x) * share,
    y: from.y + (to.y - from.y) * share,
    scale: from.scale * (to.scale / from.scale) ** share,
});

/** The view kept from showing anything past `box`, and centred on it in a direction in which all of it shows. */
export function filledBy(box, view, size) {
    const along = (value, from, to, pixels) => {
        const [middle, slack] = [(from + to) / 2, Math.max(to - from - pixels / view.scale, 0) / 2];
        return clamp(value, middle - slack, middle + slack);
    };
    return {
        ...view,
        x: along(view.x, box.left, box.right, size.width),
        y: along(view.y, box.top, box.bottom, size.height),
    };
}

/** An SVG path through lists of points, in the pixels of a view. */
export function pathData(paths, view, size) {
    const pixels = point => {
        const { x, y } = toScreen(point, view, size);
        return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
    };
    return paths.map(points => `M${points.map(pixels).join(' ')}`).join('');
}

const FOLLOWED_WITHIN = 0.6;

/**
 * The view that keeps a moving point in sight, or null while it is well inside this one, or when the user had already
 * moved away from it. A point with no `x` is followed only up and down.
 */
export function keptInSight(view, size, from, to) {
    const holds = (point, share) =>
        boxHolds(boxInView({ ...view, scale: view.scale / share }, size), { ...view, ...point });
    return holds(from, 1) && !holds(to, FOLLOWED_WITHIN) ? { ...view, ...to } : null;
}
