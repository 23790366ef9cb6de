import fc from 'fast-check';

import { MAX_SAVED_STOPS } from '../../../lib/stops/savedStop.js';
import { withStopAdded, withStopChanged, withStopDeleted, withStopMoved } from '../../../lib/sync/edits.js';
import { EMPTY_LIST, mergeLists, retireOldTombstones, TOMBSTONE_MS } from '../../../lib/sync/stopList.js';
import { shownStops } from '../../../lib/sync/twins.js';
import { MARKET_SQUARE } from '../../support/demoTown.js';
import { added, DAY, idsOf, listOf, NOON } from '../../support/stopLists.js';

const renamed = (list, customName, now) => withStopChanged(list, 'a', { customName }, now);

describe('merging', () => {
    test('the latest edit of each stop wins', () => {
        const start = listOf('a', 'b');
        const early = withStopChanged(renamed(start, 'Early', NOON + 1000), 'b', { lineIds: ['3'] }, NOON + 1000);
        const late = renamed(start, 'Late', NOON + 2000);

        expect(mergeLists(late, early).stops).toMatchObject([{ customName: 'Late' }, { lineIds: ['3'] }]);
    });

    test('an edit on a slow clock still beats the version it replaced', () => {
        const seen = renamed(listOf('a'), 'Home', NOON + DAY);

        expect(mergeLists(seen, renamed(seen, 'Work', NOON - DAY)).stops[0].customName).toBe('Work');
        expect(mergeLists(seen, withStopDeleted(seen, 'a', NOON - DAY)).stops).toEqual([]);
    });

    test('a deletion beats an earlier or simultaneous edit, and loses to a later one', () => {
        const deleted = withStopDeleted(listOf('a'), 'a', NOON + 2000);
        const afterEditAt = ms => idsOf(mergeLists(deleted, renamed(listOf('a'), 'Home', NOON + ms)));

        expect([1000, 2000, 3000].map(afterEditAt)).toEqual([[], [], ['a']]);
    });

    test('a tombstone lasts 30 days', () => {
        const deleted = withStopDeleted(listOf('a'), 'a', NOON + DAY);

        expect(retireOldTombstones(deleted, NOON + 31 * DAY).tombstones).toHaveLength(1);
        expect(retireOldTombstones(deleted, NOON + 31 * DAY + 1).tombstones).toEqual([]);
    });

    test('a device away for over 30 days brings back no deleted stop, and keeps the one it added', () => {
        const atHome = retireOldTombstones(withStopDeleted(listOf('a', 'b'), 'a', NOON + DAY), NOON + 40 * DAY);
        const away = added(renamed(listOf('a', 'b'), 'Edited while away', NOON + 39 * DAY), 'c');

        expect(idsOf(mergeLists(away, atHome))).toEqual(['b', 'c']);
    });
});

describe('edits', () => {
    test('a move changes only the stop that is moved, and not its stamp', () => {
        const before = listOf('a', 'b', 'c');
        const moved = withStopMoved(before, 'c', -1, NOON + DAY);

        expect(moved.stops).toEqual([before.stops[0], expect.objectContaining(before.stops[2]), before.stops[1]]);
    });

    test.each([
        [
            'an edit',
            list => withStopChanged(list, 'a', { customName: 'Home', lineIds: ['7'] }, NOON + 1),
            [{ id: 'b' }, { customName: 'Home', lineIds: ['7'] }],
        ],
        ['a deletion', list => withStopDeleted(list, 'a', NOON + 1), [{ id: 'b' }]],
    ])('%s survives a later move past that stop, or of it, on another device', (_, change, stops) => {
        for (const move of [
            ['b', -1],
            ['a', 1],
        ]) {
            expect(
                mergeLists(change(listOf('a', 'b')), withStopMoved(listOf('a', 'b'), ...move, NOON + DAY)).stops,
            ).toMatchObject(stops);
        }
    });

    test('any moves give the order asked for, also among stops that were added at one instant', () => {
        const moves = fc.array(fc.tuple(fc.nat(3), fc.constantFrom(-1, 1)), { maxLength: 40 });

        fc.assert(
            fc.property(fc.oneof(moves, fc.constant(Array(120).fill([2, -1]))), steps => {
                let list = mergeLists(...[...'abcd'].map(id => listOf(id)));
                const ids = idsOf(list);
                for (const [place, by] of steps.filter(([from, step]) => ids[from + step])) {
                    list = withStopMoved(list, ids[place], by, NOON);
                    ids.splice(place + by, 0, ...ids.splice(place, 1));
                    expect(idsOf(list)).toEqual(ids);
                }
            }),
            { seed: 17, numRuns: 12 },
        );
    });

    test('a save with no change changes nothing', () => {
        const list = listOf('a');

        expect(withStopChanged(list, 'a', { customName: null, walkMinutes: undefined }, NOON + DAY)).toBe(list);
    });

    test('a stop that two devices saved is shown, edited and deleted as one, and no name is lost', () => {
        const saved = (id, more) => withStopAdded(EMPTY_LIST, { ...MARKET_SQUARE, id, ...more }, NOON);
        const both = mergeLists(saved('a'), saved('b', { lineIds: ['104', '7', '22'], customName: 'Home' }));

        expect(shownStops(both)).toMatchObject([{ customName: 'Home' }]);
        expect(withStopChanged(both, 'a', { lineIds: ['7'] }, NOON).stops).toMatchObject([
            { customName: 'Home', lineIds: ['7'] },
        ]);
        expect(withStopDeleted(both, 'b', NOON).stops).toEqual([]);
        expect(shownStops(mergeLists(both, saved('c', { customName: 'Work' })))).toHaveLength(2);
    });

    test('a move off either end, or an edit of a stop that is gone, changes nothing', () => {
        const list = listOf('b', 'c');

        expect(withStopMoved(list, 'b', -1, NOON)).toBe(list);
        expect(withStopMoved(list, 'c', 1, NOON)).toBe(list);
        expect(renamed(list, 'Gone', NOON)).toBe(list);
        expect(withStopDeleted(list, 'a', NOON)).toBe(list);
    });

    test.each([[[]], [['1', '2', '3', '4']]])('a stop cannot be given the lines %j', lineIds => {
        expect(() => withStopChanged(listOf('a'), 'a', { lineIds }, NOON)).toThrow();
    });

    test('a full list refuses another stop', () => {
        const full = listOf(...Array.from({ length: MAX_SAVED_STOPS }, (_, index) => `stop-${index}`));

        expect(() => added(full, 'more')).toThrow('You can save up to 50 stops');
    });
});

describe('three devices with wrong clocks, editing and syncing at random', () => {
    const device = fc.nat(2);
    const step = fc.record({
        action: fc.constantFrom('add', 'add', 'rename', 'move', 'delete', 'sync', 'sync'),
        on: device,
        from: device,
        place: fc.nat(),
        wait: fc.constantFrom(0, 0, 1000, DAY, TOMBSTONE_MS + DAY),
    });
    const history = fc.record({
        steps: fc.array(step, { maxLength: 40, size: 'max' }),
        skews: fc.array(fc.constantFrom(0, -DAY, 60 * DAY, -400 * DAY), { minLength: 3, maxLength: 3 }),
    });

    function play({ steps, skews }) {
        const lists = [EMPTY_LIST, EMPTY_LIST, EMPTY_LIST];
        const neverDeleted = new Set();
        const lastNames = new Map();
        let time = NOON;

        steps.forEach(({ action, on, from, place, wait }, index) => {
            time += wait;
            const [list, now] = [lists[on], time + skews[on]];
            const id = action === 'add' ? `stop-${index}` : list.stops[place % list.stops.length]?.id;
            if (action === 'add') neverDeleted.add(id);
            if (['add', 'rename', 'delete'].includes(action))
                lastNames.set(id, id && { add: null, rename: `Name ${index}` }[action]);
            if (action === 'delete') neverDeleted.delete(id);

            lists[on] = {
                add: () => added(list, id, now),
                rename: () => withStopChanged(list, id, { customName: `Name ${index}` }, now),
                move: () => withStopMoved(list, id, from - 1, now),
                delete: () => withStopDeleted(list, id, now),
                sync: () => retireOldTombstones(mergeLists(list, lists[from]), now),
            }[action]();
        });
        return { lists, neverDeleted, lastNames };
    }

    const check = property =>
        fc.assert(
            fc.property(history, input => property(play(input))),
            { seed: 1, numRuns: 300 },
        );

    test('merges converge in any order, and repeating one changes nothing', () => {
        check(({ lists: [a, b, c] }) => {
            const all = mergeLists(mergeLists(a, b), c);

            expect(mergeLists(c, mergeLists(b, a))).toEqual(all);
            expect(mergeLists(mergeLists(c, b), a)).toEqual(all);
            expect(mergeLists(b, mergeLists(a, c))).toEqual(all);
            expect(mergeLists(all, a, all)).toEqual(all);
        });
    });

    test('a stop’s last change is never lost to what is done to the others, or to a move', () => {
        const byClock = history.map(({ steps }) => ({
            steps: steps.map(each => ({ ...each, wait: 1000 })),
            skews: [0, 0, 0],
        }));

        fc.assert(
            fc.property(byClock, input => {
                const { lists, lastNames } = play(input);
                const names = new Map(mergeLists(...lists).stops.map(stop => [stop.id, stop.customName]));
                for (const [id, name] of lastNames) expect(names.get(id)).toBe(name);
            }),
            { seed: 17, numRuns: 300 },
        );
    });

    test('no stop is lost unless someone deleted it', () => {
        check(({ lists, neverDeleted }) => {
            expect(idsOf(mergeLists(...lists))).toEqual(expect.arrayContaining([...neverDeleted]));
        });
    });
});
