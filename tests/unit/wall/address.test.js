import fc from 'fast-check';

import { readWallAddress, wallAddress } from '../../../lib/wall/address';
import { DEFAULT_WALL_SETTINGS } from '../../../lib/wall/settings';

const BOARD = { region: 'town', stop: 'S1', lines: 'A,B' };

test('an address gives a selection and the settings that it names', () => {
    expect(
        readWallAddress({
            ...BOARD,
            directions: 'A:0',
            start: '7:00',
            days: '1,2,3',
            dimLevel: '10',
            enabled: 'false',
            name: ' Home ',
            walk: '6',
        }),
    ).toEqual({
        selection: { regionId: 'town', stopKey: 'S1', lineIds: ['A', 'B'], directions: { A: 0 } },
        details: { customName: 'Home', walkMinutes: 6 },
        settings: { start: '07:00', days: [1, 2, 3], dimLevel: 10 },
        problems: [],
        unknown: [],
    });
});

test('an address with no stop leaves the choice to the saved stops', () => {
    expect(readWallAddress(undefined)).toMatchObject({ selection: null, problems: [] });
    expect(readWallAddress({ end: '09:00' })).toMatchObject({ selection: null, settings: { end: '09:00' } });
});

test.each([
    ['region', undefined],
    ['stop', ''],
    ['stop', ['S1', 'S2']],
    ['lines', undefined],
    ['lines', null],
    ['lines', 'A,B,C,D'],
    ['directions', 'A:2'],
    ['directions', 'Z:0'],
    ['days', ''],
    ['days', '1,7'],
    ['days', 'mon'],
    ['start', '24:00'],
    ['start', null],
    ['end', '9am'],
    ['dimStart', '22:60'],
    ['dimEnd', '6'],
    ['dimLevel', '9'],
    ['dimLevel', '61'],
    ['dimLevel', '30.5'],
    ['stayOnWhilePaused', 'yes'],
    ['walk', '61'],
    ['walk', '6.5'],
])('%s=%j gets a message that names it', (name, value) => {
    expect(readWallAddress({ ...BOARD, [name]: value }).problems).toEqual([expect.stringContaining(`“${name}”`)]);
});

test('a misspelt parameter is named without stopping the board', () => {
    expect(readWallAddress({ ...BOARD, strat: '07:00' })).toMatchObject({ problems: [], unknown: ['strat'] });
});

test('a long value is quoted only in part', () => {
    expect(readWallAddress({ ...BOARD, start: 'x'.repeat(5000) }).problems[0].length).toBeLessThan(150);
});

test('a board survives the trip through its address, whatever its ids hold', () => {
    const anyId = fc.string({ minLength: 1, unit: fc.constantFrom(...'aZ9 ,:%&=?#+/é駅') });
    const settings = { days: [1, 5], stayOnWhilePaused: true };

    fc.assert(
        fc.property(anyId, fc.uniqueArray(anyId, { minLength: 1, maxLength: 3 }), (stopKey, lineIds) => {
            const selection = { regionId: 'town', stopKey, lineIds, directions: { [lineIds[0]]: 1 } };
            const pairs = wallAddress({ ...selection, customName: 'A&B' }, { ...DEFAULT_WALL_SETTINGS, ...settings })
                .split('?')[1]
                .split('&');
            const searchParams = pairs.map(pair => pair.split('=').map(decodeURIComponent));

            expect(readWallAddress(Object.fromEntries(searchParams))).toEqual({
                selection,
                details: { customName: 'A&B' },
                settings,
                problems: [],
                unknown: [],
            });
        }),
        { seed: 1 },
    );
});
