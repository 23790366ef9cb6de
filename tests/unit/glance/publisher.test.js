import { Publisher } from '../../../lib/glance/Publisher.js';
import { ManualClock } from '../../support/rig.js';

const timetable = {};

test('the first predictions go out soon, later ones every two minutes, and a waiting one on leaving', async () => {
    const clock = new ManualClock(1e9);
    const sent = [];
    const publisher = new Publisher(clock, async () => sent.push((clock.trueTime - 1e9) / 1000));

    for (let poll = 0; poll < 11; poll++) {
        publisher.observe([{ holding: { timetable }, feed: { dataAt: clock.now() } }]);
        await clock.advance(30_000);
    }
    publisher.flush();
    await clock.advance(600_000);
    expect(sent).toEqual([2, 150, 270, 330]);
});
