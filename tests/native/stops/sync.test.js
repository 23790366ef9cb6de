import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { addStop, deleteStop, moveStop, savedStops, selectedStop } from '../../../lib/state/savedStops';
import { chooseSyncFolder, startSync, syncNow, useSync } from '../../../lib/state/sync';
import { decodeSyncFile, encodeSyncFile } from '../../../lib/sync/syncFile';
import { CENTRAL_STATION, FISH_MARKET } from '../../support/demoTown';
import { idsOf, listOf } from '../../support/stopLists';
import { cloud } from './cloudStandIns';

jest.mock('expo', () => ({
    ...jest.requireActual('expo'),
    requireOptionalNativeModule: name => (name === 'CloudKeyValue' ? require('./cloudStandIns').keyValueModule : null),
}));
jest.mock('expo-file-system', () => require('./cloudStandIns').fileSystem);
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));

const OTHER = 'bus-board-other.json';

const save = addStop;
const names = stops => stops.map(stop => stop.name);
const ownFiles = () => [...cloud.files].filter(([name]) => name !== OTHER).map(([, text]) => decodeSyncFile(text).list);

beforeAll(async () => {
    startSync();
    if (Platform.OS === 'android') await chooseSyncFolder();
});

beforeEach(async () => {
    cloud.failing = false;
    savedStops().forEach(stop => deleteStop(stop.id));
    await syncNow();
    cloud.files.clear();
});

test('edits go out in one file, and are stored on the device', async () => {
    for (const stop of [CENTRAL_STATION, FISH_MARKET]) {
        save(stop);
        await syncNow();
    }
    const stored = JSON.parse(await AsyncStorage.getItem('bus-board/saved-stops'));

    expect(ownFiles().map(list => names(list.stops))).toEqual([['Central Station', 'Fish Market']]);
    expect(stored.state.stops).toEqual(savedStops());
});

test("another device's stop comes in, and the board stays on its own stop", async () => {
    save(CENTRAL_STATION);
    const shown = selectedStop();
    cloud.files.set(OTHER, encodeSyncFile(listOf('theirs')));
    await (Platform.OS === 'ios' ? cloud.announceChange() : syncNow());

    expect(idsOf({ stops: savedStops() })).toEqual(['theirs', shown.id]);
    expect(selectedStop()).toBe(shown);
});

test('a failed write is reported and loses nothing, here or in the cloud', async () => {
    save(CENTRAL_STATION);
    await syncNow();
    cloud.failing = true;
    save(FISH_MARKET);
    await syncNow();

    expect(useSync.getState().status).toBe('failed');
    expect(savedStops()).toHaveLength(2);
    expect(ownFiles().map(list => names(list.stops))).toEqual([['Central Station']]);

    cloud.failing = false;
    await syncNow();
    expect(useSync.getState().status).toBe('synced');
    expect(ownFiles()[0].stops).toHaveLength(2);
});

if (Platform.OS === 'ios') {
    test('passing iCloud’s 1 MB is reported, and loses nothing here', async () => {
        for (let device = 0; device < 4; device++) cloud.files.set(`bus-board-old${device}.json`, ' '.repeat(249_950));
        save(CENTRAL_STATION);
        await syncNow();

        expect(useSync.getState()).toMatchObject({
            status: 'failed',
            fault: { message: expect.stringContaining('1 MB') },
        });
        expect(savedStops()).toHaveLength(1);
    });
}

test('the same stop and lines are saved once, in any order', () => {
    [CENTRAL_STATION, FISH_MARKET, { ...CENTRAL_STATION, lineIds: ['C', '7'] }].forEach(save);

    expect(names(savedStops())).toEqual(['Central Station', 'Fish Market']);
    expect(selectedStop().name).toBe('Central Station');
});

test('a stop that is shown for being first stays shown when it is moved', () => {
    [CENTRAL_STATION, FISH_MARKET, { ...FISH_MARKET, lineIds: ['7'] }].forEach(save);
    deleteStop(selectedStop().id);
    moveStop(selectedStop().id, 1);

    expect(names(savedStops())).toEqual(['Fish Market', 'Central Station']);
    expect(selectedStop().name).toBe('Central Station');
});
