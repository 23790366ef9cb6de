import fc from 'fast-check';

import { MAX_SAVED_STOPS } from '../../../lib/stops/savedStop.js';
import { withStopChanged, withStopDeleted, withStopMoved } from '../../../lib/sync/edits.js';
import { EMPTY_LIST, mergeLists, retireOldTombstones, TOMBSTONE_MS } from '../../../lib/sync/stopList.js';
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
    test('a move stamps only the two stops that swap, even after a deletion', () => {
        const moved = withStopMoved(withStopDeleted(listOf('a', 'b', 'c', 'd'), 'b', NOON), 'c', -1, NOON + DAY);

        expect(idsOf(moved)).toEqual(['c', 'a', 'd']);
        expect(moved.stops.map(stop => Date.parse(stop.updatedAt))).toEqual([NOON + DAY, NOON + DAY, NOON]);
    });

    test('stops that share an order can be moved', () => {
        expect(idsOf(withStopMoved(mergeLists(listOf('a'), listOf('b'), listOf('c')), 'a', 1, NOON))).toEqual([
            'b',
            'a',
            'c',
        ]);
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
        let time = NOON;

        steps.forEach(({ action, on, from, place, wait }, index) => {
            time += wait;
            const [list, now] = [lists[on], time + skews[on]];
            const id = action === 'add' ? `stop-${index}` : list.stops[place % list.stops.length]?.id;
            if (action === 'add') neverDeleted.add(id);
            if (action === 'delete') neverDeleted.delete(id);

            lists[on] = {
                add: () => added(list, id, now),
                rename: () => withStopChanged(list, id, { customName: `Name ${index}` }, now),
                move: () => withStopMoved(list, id, from - 1, now),
                delete: () => withStopDeleted(list, id, now),
                sync: () => retireOldTombstones(mergeLists(list, lists[from]), now),
            }[action]();
        });
        return { lists, neverDeleted };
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

    test('no stop is lost unless someone deleted it', () => {
        check(({ lists, neverDeleted }) => {
            expect(idsOf(mergeLists(...lists))).toEqual(expect.arrayContaining([...neverDeleted]));
        });
    });
});
