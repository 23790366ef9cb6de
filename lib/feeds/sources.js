/** Values that follow a region's data and the clock, as `{ get, subscribe }`. While one has a subscriber, it is polled. */
import { describeBoard } from '../board/board.js';
import { isSameJson } from '../compare.js';
import { describeBuses } from '../route/buses.js';
import { SECOND } from '../time.js';

// A bus placed by time passes stops between the changes that `describeBoard` foresees, and a clock can be reset.
const LOOK_AT_LEAST_EVERY = 10 * SECOND;
const MOVE_EVERY = 3 * SECOND;

/** `derive(state, last)` returns `{ value, changesIn }`. Returning `last` as the value notifies nobody. */
function follow(feeds, target, derive) {
    const region = feeds.of(target.regionId);
    const deriveNow = last => derive({ ...region.state, now: feeds.boardClock.now() }, last);
    let { value } = deriveNow();

    function subscribe(listener) {
        let stopTimer;

        function update() {
            stopTimer?.();
            if (!feeds.visible) return;

            const next = deriveNow(value);
            stopTimer = feeds.clock.after(next.changesIn, update);
            if (next.value === value) return;
            value = next.value;
            listener();
        }

        const stops = [region.watch(target), feeds.subscribe(update), () => stopTimer?.()];
        update();
        return () => stops.forEach(stop => stop());
    }

    return { get: () => value, subscribe };
}

/** A target's Board. */
export const boardSource = (feeds, target, options) =>
    follow(feeds, target, (state, last) => {
        const { board, changesAt } = describeBoard({ ...state, ...options, target });
        const { rows, ...rest } = board;
        const { rows: lastRows, ...lastRest } = last ?? {};
        // Most polls change only the data's age, which is no reason to draw the rows again.
        const keptRows = isSameJson(rows, lastRows) ? lastRows : rows;

        return {
            value: keptRows === lastRows && isSameJson(rest, lastRest) ? last : { ...rest, rows: keptRows },
            changesIn: Math.min(changesAt - state.now, LOOK_AT_LEAST_EVERY),
        };
    });

const isSameBus = (a, b) => Object.keys(a).every(field => a[field] === b[field]);

/** What `describeBuses` gives for a Selection. */
export const busSource = (feeds, selection) =>
    follow(feeds, selection, (state, last) => {
        const buses = describeBuses({ ...state, selection });
        const unmoved = last?.length === buses.length && buses.every((bus, i) => isSameBus(bus, last[i]));
        return { value: unmoved ? last : buses, changesIn: MOVE_EVERY };
    });
