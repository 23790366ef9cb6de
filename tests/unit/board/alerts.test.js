import { chooseLanguage } from '../../../lib/text/index.js';
import { alert, feedOf, late, posix, timetableOf, TOWN, update, wholeBoardAt } from '../../support/feeds.js';
import { townRig } from '../../support/townRig.js';

const town = timetableOf({
    agency: ['agency_id,agency_name,agency_timezone', 'TB,Town Buses,America/New_York'],
    stops: [...TOWN.stops.map(row => (row.startsWith('C,') ? `${row},hub` : row)), 'hub,Cedar Station,40,-73.02'],
});
const titles = (entities, options, time = '08:00') =>
    wholeBoardAt(town, time, entities, options).alerts.map(({ title }) => title);

afterEach(() => chooseLanguage(['en']));

test.each([
    ['the agency', { agencyId: 'TB' }, true],
    ['another agency', { agencyId: 'XX' }, false],
    ['the line', { routeId: 'R' }, true],
    ['another line', { routeId: 'Q' }, false],
    ['buses', { routeType: 3 }, true],
    ['trams, whose type is 0', { routeType: 0 }, false],
    ['this direction', { routeId: 'R', directionId: 0 }, true],
    ['the other direction', { routeId: 'R', directionId: 1 }, false],
    ['a shown trip', { trip: { tripId: 't2' } }, true],
    ['that trip tomorrow', { trip: { tripId: 't2', startDate: '20260611' } }, false],
    ['a later trip', { trip: { tripId: 't3' } }, false],
    ['the stop', { stopId: 'C' }, true],
    ['its station', { stopId: 'hub' }, true],
    ['the line at another stop', { routeId: 'R', stopId: 'D' }, false],
    ['another line at the stop', { routeId: 'Q', stopId: 'C' }, false],
    ['a stop that the timetable lacks', { stopId: 'Z' }, false],
    ['nothing', {}, false],
])('an alert for %s', (_, selector, applies) => {
    expect(titles([alert('Notice', selector)])).toEqual(applies ? ['Notice'] : []);
});

test('a station shows the alerts of its platforms, and a cancelled trip its own', () => {
    expect(titles([alert('Lift', { stopId: 'C' })], { target: { stopKey: 'hub' } })).toEqual(['Lift']);
    const cancelled = update({ tripId: 't1', scheduleRelationship: 'CANCELED' });
    expect(titles([cancelled, alert('No driver', { trip: { tripId: 't1' } })])).toEqual(['No driver']);
});

test('an alert holds through each of its periods, from the start up to the end', () => {
    const activePeriod = [
        { end: posix('08:00') },
        { start: posix('08:10'), end: posix('08:20') },
        { start: posix('08:30') },
    ];
    const shown = time => titles([alert('Works', { routeId: 'R' }, { activePeriod })], {}, time).length;

    expect(['07:59', '08:00', '08:10', '08:20', '08:45'].map(shown)).toEqual([1, 0, 1, 0, 1]);
});

test('the stop comes first, then effect, then severity, and a text is shown once', () => {
    const line = { routeId: 'R' };

    expect(
        titles([
            alert('News', line),
            alert('Detour', line, { effect: 'DETOUR', severityLevel: 'INFO' }),
            alert('Long detour', line, { effect: 'DETOUR', severityLevel: 'SEVERE' }),
            alert('News', { routeType: 3 }),
            alert('Bench', { stopId: 'C' }, { effect: 'NO_EFFECT' }),
        ]),
    ).toEqual(['Bench', 'Long detour', 'Detour', 'News']);
});

test.each([
    [['fr', 'es'], 'Travaux'],
    [['es'], 'Obras'],
    [['de'], 'Works'],
])('a device in %s reads "%s"', (codes, title) => {
    chooseLanguage(codes);
    expect(titles([alert({ 'fr-CA': 'Travaux', EN: 'Works', es: 'Obras' }, { routeId: 'R' })])).toEqual([title]);
});

test('a dismissed alert returns when its text changes, and not for a new period or language', () => {
    const works = (text, more) => [alert({ en: text, es: 'Obras' }, { routeId: 'R' }, more)];
    const [{ key }] = wholeBoardAt(town, '08:00', works('Works')).alerts;
    const after = entities => wholeBoardAt(town, '08:00', entities, { dismissed: [key] });

    expect(after(works('More works')).rows[0].spoken).toMatch(/; 1 alert\.$/);
    expect(after(works('Works')).rows[0].spoken).not.toMatch(/alert/);
    chooseLanguage(['es']);
    expect(after(works('Works', { activePeriod: [{ start: 1 }] })).alerts[0].dismissed).toBe(true);
});

describe('fetching', () => {
    const notice = alert('Works', { routeId: 'R' });
    const withAlerts = alerts => townRig({ region: { alertsUrl: 'alerts' }, replies: { alerts } });
    const shown = rig => rig.board.get().alerts.length;

    test('is every 5 minutes, and a lost feed changes no status and lapses after an hour', async () => {
        const rig = await withAlerts(() => ({ bytes: feedOf([notice]) }));
        await rig.wait(610);
        expect(rig.asked('alerts')).toEqual([0, 300, 600]);

        rig.replies.alerts = () => ({ bytes: new Uint8Array([60, 104, 116]) });
        await rig.wait(3500);
        await rig.relaunch();
        expect([shown(rig), rig.board.get().status, rig.banner()]).toEqual([1, 'fresh', null]);
        await rig.wait(110);
        expect([shown(rig), rig.logged]).toEqual([0, []]);
    });

    test('one that hangs holds nothing up', async () => {
        const rig = await withAlerts(() => new Promise(() => {}));
        await rig.wait(65);
        expect([rig.row(), rig.asked('updates')]).toEqual(['8 neutral, 30 live', [0, 30, 60]]);
    });

    test('a feed shared with the trip updates is asked once, and too many alerts cost only themselves', async () => {
        const updates =
            (...alerts) =>
            second => ({ bytes: feedOf([update('t2', [late('A', 120)]), ...alerts], second) });
        const rig = await townRig({ region: { alertsUrl: 'updates' }, replies: { updates: updates(notice) } });
        expect([shown(rig), rig.asked('updates')]).toEqual([1, [0]]);

        rig.replies.updates = updates(alert('x'.repeat(5_000_001), { routeId: 'R' }));
        await rig.wait(31);
        expect([rig.board.get().status, rig.row()]).toEqual(['fresh', '9 neutral, 31 live']);
    });
});
