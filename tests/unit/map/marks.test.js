import fc from 'fast-check';

import { pixelBox } from '../../../lib/map/labels.js';
import { drawnUnder, marksIn } from '../../../lib/map/marks.js';
import { boxesMeet, boxHolds, cornersOf } from '../../../lib/map/plane.js';

const BOX = { left: 0, top: 0, right: 2000, bottom: 2000 };
const stopAt = (x, y, name) => ({ x, y, stop: { stopKey: `${x} ${y}`, name } });
const sightsOf = (stops, more) => ({ stops, towns: [], textScale: 1, ...more });

test('no label covers another or a stop, or is cut by the edge', () => {
    const anyPoints = fc.uniqueArray(fc.tuple(fc.nat(2000), fc.nat(2000), fc.string({ minLength: 1, maxLength: 40 })), {
        selector: ([x, y]) => `${x} ${y}`,
        maxLength: 60,
        size: 'max',
    });

    fc.assert(
        fc.property(anyPoints, anyPoints, fc.constantFrom(0.05, 0.2, 1), (stops, towns, scale) => {
            const landmarks = sightsOf(
                stops.map(each => stopAt(...each)),
                { towns: towns.map(([x, y, name]) => ({ x, y, name })) },
            );
            const marks = marksIn(landmarks, BOX, scale, { window: BOX });
            const window = { ...BOX, right: BOX.right * scale, bottom: BOX.bottom * scale };
            const labels = marks.filter(mark => mark.label).map(mark => pixelBox(mark, scale, mark.label));
            const dots = marks.filter(mark => mark.stop).map(mark => pixelBox(mark, scale, mark.dot));

            expect(labels.filter(a => [...labels, ...dots].some(b => a !== b && boxesMeet(a, b)))).toEqual([]);
            expect(
                labels.filter(
                    box => boxesMeet(box, window) && !cornersOf(box).every(corner => boxHolds(window, corner)),
                ),
            ).toEqual([]);
            expect(new Set(marks.map(mark => mark.key)).size).toBe(marks.length);
        }),
        { seed: 5 },
    );
});

test('thousands of stops are thinned evenly, and the focused one stays, on top', () => {
    const stops = Array.from({ length: 10000 }, (_, i) => stopAt((i % 100) * 20, Math.floor(i / 100) * 20, 'Stop'));
    const marks = marksIn(sightsOf(stops, { focusStopKey: '1020 1020' }), BOX, 0.5);

    expect(marks.length).toBeGreaterThan(60);
    expect(marks.length).toBeLessThanOrEqual(250);
    expect(Math.max(...marks.map(mark => mark.y))).toBeGreaterThan(1700);
    expect(marks.at(-1)).toMatchObject({ kind: 'focus', x: 1020, y: 1020 });
});

test('stops are named only close up', () => {
    const labelAt = scale => marksIn(sightsOf([stopAt(5, 5, 'Quay')]), BOX, scale)[0].label?.text;

    expect([labelAt(0.01), labelAt(0.5)]).toEqual([undefined, 'Quay']);
});

test('a tap picks what is drawn under it, else the nearest stop under the thumb', () => {
    const stops = [
        stopAt(100, 100, 'Mine'),
        stopAt(100, 92, 'Too close to draw'),
        stopAt(300, 100, 'North side'),
        stopAt(300, 118, 'South side'),
    ];
    const marks = marksIn(sightsOf(stops, { focusStopKey: '100 100' }), BOX, 1);
    const bus = { key: 'bus', x: 500, y: 100, patch: { width: 60, height: 32, dx: 0, dy: 0 } };
    const tap = (x, y) => {
        const picked = drawnUnder(marks, [bus], { x, y }, 1);
        return picked?.stop?.name ?? picked?.key;
    };

    expect([tap(100, 75), tap(100, 92), tap(360, 100), tap(285, 125), tap(526, 100), tap(300, 150)]).toEqual([
        'Mine',
        'Mine',
        'North side',
        'South side',
        'bus',
        undefined,
    ]);
});

test('from afar, the largest town is named though its stops lie thick', () => {
    const stops = Array.from({ length: 400 }, (_, i) =>
        stopAt(500 + (i % 20) * 50, 500 + Math.floor(i / 20) * 50, 'Stop'),
    );
    const marks = marksIn(sightsOf(stops, { towns: [{ x: 1000, y: 1000, name: 'City' }] }), BOX, 0.1);

    expect(marks.filter(mark => mark.label).map(mark => mark.label.text)).toEqual(['City']);
});

test('the focused stop’s name is centred above its pin', () => {
    const [{ label }] = marksIn(sightsOf([stopAt(5, 5, 'Quay')], { focusStopKey: '5 5' }), BOX, 0.5);

    expect(label.dx).toBe(0);
    expect(label.dy).toBeLessThan(-40);
});
