import { strToU8 } from 'fflate';

import { DAY, HOUR } from '../../../lib/time.js';
import { at, tripTables, zipOf } from '../../support/feeds.js';
import { townRig } from '../../support/townRig.js';
import { DAILY_CALENDAR } from '../../support/zipOfTables.js';

const NO_REALTIME = { tripUpdatesUrl: null, vehiclePositionsUrl: null };
const SIGN_IN = () => ({ bytes: strToU8('<html>Sign in</html>') });

const during =
    (dates, start = '08:00') =>
    () => ({
        bytes: zipOf({ calendar: [DAILY_CALENDAR[0], `daily,1,1,1,1,1,1,1,${dates}`], ...tripTables(['t1', start]) }),
    });
const rigWith = zip => townRig({ region: NO_REALTIME, replies: zip && { zip } });
const keeperOf = rig => rig.feeds.of('town').keeper;

/** The app is closed for so long. */
function later(rig, ms) {
    rig.clock.trueTime += ms;
    return rig.relaunch();
}

test('the zip is checked after a week, with a conditional request', async () => {
    const rig = await rigWith();
    await later(rig, 6 * DAY);
    await later(rig, DAY);
    expect(rig.requests.map(({ headers }) => headers)).toEqual([{}, { 'If-None-Match': '"1"' }]);
});

test('a timetable that the released app stored is imported again, whatever the agency would answer', async () => {
    const rig = await rigWith();
    rig.disk.get('town.timetable')[4] = 1;
    await rig.relaunch();
    expect([rig.requests[1].headers, rig.row(), rig.banner()]).toEqual([{}, '10 neutral, 30 neutral', null]);
});

test('a timetable that is published early waits for its day, even when the device boots in 2020', async () => {
    const rig = await rigWith(during('20260101,20260620'));
    rig.replies.zip = during('20260621,20261231', '08:05');
    rig.clock.error = Date.UTC(2020, 0) - rig.clock.trueTime;
    await rig.relaunch();
    await rig.wait(120);
    expect(rig.asked('zip')).toHaveLength(2);

    rig.clock.error = 0;
    await later(rig, DAY - 120_000);
    expect(rig.row()).toBe('10 neutral');
    await later(rig, at('08:00', '2026-06-21') - rig.clock.trueTime);
    expect(rig.row()).toBe('15 neutral');
});

test('an expired timetable whose URL answers once with a sign-in page is asked for again by the backoff', async () => {
    const rig = await rigWith(during('20260101,20260610'));
    rig.replies.zip = SIGN_IN;
    await later(rig, 2 * DAY);
    expect(rig.banner()).toBe('expired');

    rig.replies.zip = during('20260101,20261231');
    await rig.wait(5);
    expect(rig.banner()).toBeNull();
});

test.each([
    ['has months to run', '20261231', null],
    ['is about to end', '20260619', 'notUpdated'],
])('a maintenance page over the weekly check of a timetable that %s gives the banner %s', async (_, end, banner) => {
    const rig = await rigWith(during(`20260101,${end}`));
    rig.replies.zip = SIGN_IN;
    await later(rig, 7 * DAY);
    expect(rig.banner()).toBe(banner);
});

test('a first download that is cut is tried again after 5 s, and then by what it cost, up to 15 minutes', async () => {
    function cut() {
        const pieces = [new Uint8Array(16e6)];
        return { read: async () => pieces.pop() ?? Promise.reject(new Error('reset')) };
    }
    const rig = await rigWith(cut);
    await rig.clock.advance(HOUR);
    expect(rig.asked('zip')).toEqual([0, 5, 165, 485, 965, 1605, 2405, 3305]);
});

test('a retried download does not show the old error', async () => {
    const rig = await rigWith(SIGN_IN);
    rig.replies.zip = () => new Promise(() => {});
    await rig.wait(5);
    expect(rig.board.get().pending).toEqual({
        title: 'Downloading the Town timetable',
        message: expect.stringContaining('stays on this device'),
    });
});

test('a download that drips for ever is ended', async () => {
    const rig = await rigWith(SIGN_IN);
    rig.replies.zip = () => ({
        read: () => new Promise(resolve => rig.clock.after(9000, () => resolve(new Uint8Array(9)))),
    });
    await rig.wait(69);
    expect(keeperOf(rig).holding.fault.code).toBe('tooSlow');
});

test('a cancelled download stays cancelled, until a board that nobody attends resumes it', async () => {
    const rig = await rigWith(() => new Promise(() => {}));
    keeperOf(rig).cancel();
    rig.replies.zip = during('20260101,20261231');
    await rig.wait(120);
    expect(rig.board.get().pending.title).toBe('No timetable yet');

    rig.feeds.of('town').resumeDownload();
    await rig.wait(0);
    expect(rig.row()).toBe('8 neutral');
});

test('what is stored is read with no request', async () => {
    const rig = await townRig();
    rig.launch();
    const { timetable, realtime } = await rig.feeds.of('town').stored();
    expect([timetable.timezone, realtime.runs.length, rig.asked('zip')]).toEqual(['America/New_York', 1, [0]]);
});
