import { busesInTurn, stepBus } from '../../../lib/route/busOrder.js';

const branches = [
    { pattern: { index: 1 }, calls: [5] },
    { pattern: { index: 2 }, calls: [2, 9] },
];
const bus = (key, index, nextStop, progress = 0.5) => ({ key, pattern: { index }, nextStop, progress });

test('buses come nearest first, then from the far end back, without those on other branches', () => {
    const buses = busesInTurn(
        [
            bus('just past', 1, 6),
            bus('far behind', 1, 0),
            bus('other way', 3, 4),
            bus('near the end', 1, 12),
            bus('second visit', 2, 7),
            bus('close behind', 1, 5, 0.1),
            bus('arriving', 1, 5, 0.9),
            { ...bus('standing there', 1, 6, 0), standing: true },
        ],
        branches,
    );

    expect(buses.map(({ key, stopsAway }) => [key, stopsAway])).toEqual([
        ['standing there', 0],
        ['arriving', 0],
        ['close behind', 0],
        ['second visit', 2],
        ['far behind', 5],
        ['near the end', -7],
        ['just past', -1],
    ]);
});

test.each([
    [null, 1, 'a'],
    [null, -1, 'c'],
    ['a', 1, 'b'],
    ['c', 1, 'a'],
    ['a', -1, 'c'],
    ['a bus that has finished', 1, 'a'],
])('from %s, a step of %i reaches %s', (from, by, to) => {
    expect(stepBus([{ key: 'a' }, { key: 'b' }, { key: 'c' }], from, by).key).toBe(to);
});
