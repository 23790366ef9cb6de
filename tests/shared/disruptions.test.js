import { readFileSync } from 'node:fs';

import { describeBoard } from '../../lib/board/board.js';
import { receiveAlerts } from '../../lib/realtime/alerts.js';
import { stateOf } from '../support/feeds.js';
import { openCapture } from '../support/captures.js';

const boardOf = ({ timetable, realtime, now }, stopKey, feed) =>
    describeBoard({
        ...stateOf(timetable, realtime, now, feed),
        target: { stopKey, lineIds: timetable.stop(stopKey).lineIds.slice(0, 3) },
    }).board;

test('no line stops at Halifax 8179, and none is called cancelled', () => {
    const { rows } = boardOf(openCapture('feeds/halifax'), '8179');

    expect(rows.map(row => row.empty)).toEqual(
        Array(3).fill({
            title: 'Not stopping here',
            detail: 'Nearest: Robie St Opposite Binney St, 230 m',
            closed: true,
        }),
    );
    expect(JSON.stringify(rows)).not.toMatch(/cancelled/);
});

test('BART’s alert for the whole agency is on every station’s board', () => {
    const bart = openCapture('feeds-cities/bart', '2019-08-07T10:45:00-07:00');
    const alerts = receiveAlerts({ alerts: readFileSync('../shared/feeds-cities/bart/alerts.pb'), now: bart.now });

    for (const { stopKey } of bart.timetable.stops) {
        expect(boardOf(bart, stopKey, { alerts }).alerts).toMatchObject([
            { title: expect.stringMatching(/^There is a major delay.*station\.$/) },
        ]);
    }
});
