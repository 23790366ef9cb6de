import {
    afterFetches,
    at,
    boardAt,
    due,
    feedOf,
    late,
    lineAt,
    posix,
    receive,
    timetableOf,
    tripTables,
    update,
    vehicle,
} from '../../support/feeds.js';

const town = timetableOf();
const as = (scheduleRelationship, tripId = 't1') => ({ tripId, scheduleRelationship });
const stop = (stopId, scheduleRelationship) => ({ stopId, scheduleRelationship });
const UNCHANGED = 't1 08:10, t2 08:30';
const DELAY = [late('C', 120)];

describe('age', () => {
    const t2 = timestamp => update('t2', [late('C', -60)], { timestamp: timestamp && posix(timestamp) });

    test.each([
        ['its own timestamp', t2('07:55'), '07:59', '08:05'],
        ['else the header’s', t2(), '07:59', '08:09'],
        ['else the fetch', t2(), undefined, '08:10'],
        ['never from the future', t2('09:00'), '07:59', '08:10'],
    ])('a prediction counts for 10 minutes from %s', (_, entity, header, until) => {
        const realtime = receive(town, feedOf([entity], header && posix(header)), at('08:00'));
        expect(boardAt(town, realtime, until)).toBe('t1 08:10, t2 08:29 live');
        expect(boardAt(town, realtime, `${until}:01`)).toBe(UNCHANGED);
    });

    const seen = vehicle('t1', { stopId: 'B', timestamp: posix('08:01') });
    const placedBy = (fetchedAt, times) =>
        times.map(time => lineAt(town, afterFetches(town, [fetchedAt, seen]), at(time)).calls[0].placedBy);

    test('a vehicle counts for 3 minutes', () => {
        expect(placedBy('08:03:30', ['08:04', '08:04:01'])).toEqual(['vehicle', 'timetable']);
    });

    test('and is stated as fact only while its feed has answered within a minute', () => {
        expect(placedBy('08:01', ['08:02', '08:02:01'])).toEqual(['vehicle', 'timetable']);
    });

    test('cancellations and skips do not age', () => {
        const realtime = afterFetches(town, ['07:00', update(as('CANCELED')), update('t2', [stop('C', 'SKIPPED')])]);
        expect(boardAt(town, realtime, '08:00')).toBe('t3 08:50, 08:10 cancelled, 08:30 skipped');
    });
});

describe('between fetches', () => {
    const early = update('t1', [due('C', '08:07')]);
    const slow = update('t1', [due('C', '08:18')]);
    const GONE = 't2 08:30, t3 08:50';

    test.each([
        ['an early bus dropped from the feed does not return', [['08:06:30', early], ['08:07:10']], '08:08', GONE],
        ['nor after more fetches', [['08:06:30', early], ['08:07:10'], ['08:08'], ['08:09']], '08:09', GONE],
        [
            'nor when only its passed stop is dropped',
            [
                ['08:06:30', early],
                ['08:08', update('t1', [due('D', '08:12')])],
            ],
            '08:08',
            GONE,
        ],
        [
            'unless it is predicted again',
            [
                ['08:06:30', early],
                ['08:08', slow],
            ],
            '08:08',
            't1 08:18 live, t2 08:30',
        ],
        ['a bus dropped long before it is due is scheduled', [['08:01', early], ['08:02']], '08:02', UNCHANGED],
        [
            'a late bus dropped from the feed does not vanish',
            [['08:11', slow], ['08:12']],
            '08:13',
            't1 08:18 live, t2 08:30',
        ],
        [
            'nor does it jump to the timetable before it is overdue',
            [['07:55', slow], ['07:56']],
            '07:57',
            't1 08:18 live, t2 08:30',
        ],
        [
            'nor when its update loses its predictions',
            [
                ['08:01', slow],
                ['08:02', update('t1')],
            ],
            '08:03',
            't1 08:18 live, t2 08:30',
        ],
        [
            'nor when it is dropped in its last minute',
            [['08:17', slow], ['08:17:30']],
            '08:17:40',
            't1 08:18 live, t2 08:30',
        ],
        [
            'an older update does not undo a newer',
            [
                ['08:02', slow],
                ['08:03', update('t1', DELAY, { timestamp: posix('08:01') })],
            ],
            '08:03',
            't1 08:18 live, t2 08:30',
        ],
        ['until its estimate passes', [['08:11', slow], ['08:12']], '08:18:31', GONE],
        ['a late bus whose prediction ages out stays', [['08:01', slow]], '08:15', 't1 08:18 live, t2 08:30'],
        [
            'a cancellation dropped before the start is withdrawn',
            [['07:50', update(as('CANCELED'))], ['07:55']],
            '07:55',
            UNCHANGED,
        ],
        [
            'one dropped after the start holds',
            [['07:59', update(as('CANCELED'))], ['08:01']],
            '08:01',
            `${GONE}, 08:10 cancelled`,
        ],
        ['a bus seen past the stop stays gone', [['08:08', vehicle('t1', { stopId: 'D' })], ['08:09']], '08:09', GONE],
    ])('%s', (_, fetches, time, expected) =>
        expect(boardAt(town, afterFetches(town, ...fetches), time)).toBe(expected),
    );

    test('the previous result is not changed', () => {
        const previous = afterFetches(town, ['08:06', early]);
        const before = JSON.stringify(previous);
        receive(town, feedOf([slow, vehicle('t1', { stopId: 'C' })]), at('08:07'), previous);
        expect(JSON.stringify(previous)).toBe(before);
    });

    test('realtime matched to another timetable is not used', () => {
        const other = timetableOf(tripTables(['n1', '08:01']));
        expect(boardAt(other, afterFetches(town, ['08:00', slow]), '08:00')).toBe('n1 08:11');
    });
});
