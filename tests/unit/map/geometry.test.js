import fc from 'fast-check';
import { getDistance, isPointInPolygon } from 'geolib';

import { pathOf, shiftedAside, visiblePaths } from '../../../lib/map/paths.js';
import { boxHolds, boxInView, filledBy, toPlane, zoomed } from '../../../lib/map/plane.js';
import {
    cameraOfView,
    project,
    regionOfView,
    unproject,
    viewOfCamera,
    viewOfRegion,
} from '../../../lib/map/projection.js';

const SIZE = { width: 300, height: 500 };
const between = (min, max) => fc.double({ min, max, noNaN: true });
const anyCamera = fc.record({ lat: between(-60, 60), lon: between(-179, 179), metres: between(100, 50000) });
const check = (...property) => fc.assert(fc.property(...property), { seed: 5 });

describe('cameras', () => {
    test('`metres` is the distance from the middle to the nearer edge', () => {
        const camera = { lat: 44.65, lon: -63.58, metres: 500 };
        const edge = unproject(toPlane({ x: 0, y: 250 }, viewOfCamera(camera, SIZE), SIZE));

        expect(getDistance(camera, edge)).toBe(500);
    });

    test('a camera comes back from a view, and a view from a react-native-maps region', () => {
        check(anyCamera, camera => {
            const view = viewOfRegion(regionOfView(viewOfCamera(camera, SIZE), SIZE), SIZE);
            Object.keys(camera).forEach(name => expect(cameraOfView(view, SIZE)[name]).toBeCloseTo(camera[name], 3));
        });
    });

    test.each([[[-63.87, 44.56, -63.27, 44.9]], [[10, 50, 10, 50]]])('bounds %j fit the screen', bounds => {
        const box = boxInView(viewOfCamera({ bounds }, SIZE), SIZE);

        expect(box.right - box.left).toBeGreaterThan(0);
        expect(boxHolds(box, project(bounds[1], bounds[0])) && boxHolds(box, project(bounds[3], bounds[2]))).toBe(true);
    });

    test('zooming keeps what is under the pointer there', () => {
        check(anyCamera, between(0, 300), between(0, 500), between(0.001, 2), (camera, x, y, scale) => {
            const view = viewOfCamera(camera, SIZE);
            const [before, after] = [view, zoomed(view, scale, { x, y }, SIZE)].map(each =>
                toPlane({ x, y }, each, SIZE),
            );

            expect(Math.hypot(after.x - before.x, after.y - before.y)).toBeLessThan(1e-3);
        });
    });
});

test('a view stops at the ends of a long box, and centres on a narrow one', () => {
    const box = { left: 0, top: 0, right: 200, bottom: 2000 };

    expect(filledBy(box, { x: -90, y: -90, scale: 1 }, SIZE)).toEqual({ x: 100, y: 250, scale: 1 });
    expect(filledBy(box, { x: -90, y: 5000, scale: 2 }, SIZE)).toEqual({ x: 75, y: 1875, scale: 2 });
});

describe('visiblePaths', () => {
    const BOX = { left: 0, top: 0, right: 100, bottom: 100 };
    const pathThrough = (...pairs) => pathOf(pairs.map(([x, y]) => ({ x, y })));

    test('leaves out what is off screen or under a pixel, and points on a straight', () => {
        const paths = [
            pathThrough([200, 0], [300, 50]),
            pathThrough([5, 5], [5.1, 5.1]),
            pathThrough([0, 50], [50, 50.1], [100, 50]),
        ];

        expect(visiblePaths(paths, BOX, 1)).toEqual([pathThrough([0, 50], [100, 50]).points]);
    });

    test('keeps a street that crosses the screen with both ends outside it', () => {
        expect(visiblePaths([pathThrough([-50, 50], [150, 50])], BOX, 1)).toHaveLength(1);
    });

    test('trimming a shore never changes which points on screen are water', () => {
        const corner = fc.tuple(fc.integer({ min: -300, max: 400 }), fc.integer({ min: -300, max: 400 }));
        const holds = (ring, x, y) =>
            isPointInPolygon(
                { lon: x / 10, lat: y / 10 },
                ring.map(point => ({ lon: point.x / 10, lat: point.y / 10 })),
            );

        check(
            fc.array(corner, { minLength: 3, maxLength: 30, size: 'max' }),
            fc.nat(99),
            fc.nat(99),
            (corners, x, y) => {
                const ring = pathThrough(...corners);
                const [drawn = []] = visiblePaths([ring], BOX, 1e6);

                expect(holds(drawn, x + 0.37, y + 0.291)).toBe(holds(ring.points, x + 0.37, y + 0.291));
            },
        );
    });
});

test('a path shifts to the right of its direction of travel', () => {
    const eastward = [0, 10, 20].map(x => ({ x, y: 0 }));

    expect(shiftedAside(eastward, 3)).toEqual(eastward.map(({ x }) => ({ x, y: 3 })));
});
