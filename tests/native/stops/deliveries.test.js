/**
 * Three devices on the real SyncStore and cloud adapter, with a carrier between their copies that is as bad as its docs
 * allow. iCloud delivers each key whole, late or never, and may drop a write made before its first download. A folder's
 * client may also deliver an old version, half a file, or a deletion ahead of the file that replaces it.
 */
import fc from 'fast-check';
import { Platform } from 'react-native';

import { openCloud } from '../../../lib/device/cloud';
import { withStopChanged, withStopDeleted, withStopMoved } from '../../../lib/sync/edits';
import { EMPTY_LIST, mergeLists } from '../../../lib/sync/stopList';
import { SyncStore } from '../../../lib/sync/SyncStore';
import { added, NOON } from '../../support/stopLists';
import { cloud } from './cloudStandIns';

jest.mock('expo', () => ({
    ...jest.requireActual('expo'),
    requireOptionalNativeModule: name => (name === 'CloudKeyValue' ? require('./cloudStandIns').keyValueModule : null),
}));
jest.mock('expo-file-system', () => require('./cloudStandIns').fileSystem);

const MISHAPS = Platform.OS === 'ios' ? ['late', 'drop'] : ['late', 'drop', 'half'];

const filesBy = (files, { id }) => [...files].filter(([name]) => name.startsWith(`bus-board-${id}`));

async function sync(device) {
    cloud.files = device.files;
    const store = new SyncStore(openCloud('folder'), device.id);
    device.list = mergeLists(device.list, (await store.read()).list);
    await store.write(device.list);
    device.versions.push(filesBy(device.files, device));
}

function deliver(to, from, version) {
    filesBy(to.files, from).forEach(([name]) => to.files.delete(name));
    version.forEach(([name, text]) => to.files.set(name, text));
}

const step = fc.record({
    action: fc.constantFrom('add', 'rename', 'move', 'delete', 'deliver', 'deliver', ...MISHAPS),
    on: fc.nat(2),
    other: fc.nat(2),
    pick: fc.nat(),
});

test('once deliveries are through, every device has every stop’s last change', () =>
    fc.assert(
        fc.asyncProperty(fc.array(step, { maxLength: 30, size: 'max' }), async steps => {
            const devices = [...'abc'].map(id => ({ id, list: EMPTY_LIST, files: new Map(), versions: [[]] }));
            const lastNames = new Map();

            for (const [index, { action, on, other, pick }] of steps.entries()) {
                const [device, from, now] = [devices[on], devices[other], NOON + index * 1000];
                const id = action === 'add' ? `stop-${index}` : device.list.stops[pick % device.list.stops.length]?.id;
                const latest = from.versions.at(-1);
                const change = (list, name) => {
                    device.list = list;
                    if (id) lastNames.set(id, name);
                };

                if (action === 'add') change(added(device.list, id, now), null);
                if (action === 'rename')
                    change(withStopChanged(device.list, id, { customName: `Name ${index}` }, now), `Name ${index}`);
                if (action === 'delete') change(withStopDeleted(device.list, id, now), undefined);
                if (action === 'move') device.list = withStopMoved(device.list, id, other - 1, now);
                if (action === 'deliver') deliver(device, from, latest);
                if (action === 'late') deliver(device, from, from.versions[pick % from.versions.length]);
                if (action === 'drop') deliver(device, from, []);
                if (action === 'half')
                    deliver(
                        device,
                        from,
                        latest.map(([name, text]) => [name, text.slice(0, pick % text.length)]),
                    );
                await sync(device);
            }
            for (const device of devices) {
                devices.forEach(from => deliver(device, from, from.versions.at(-1)));
                await sync(device);
            }

            const kept = [...lastNames].filter(([, name]) => name !== undefined);
            expect(new Map(devices[0].list.stops.map(stop => [stop.id, stop.customName]))).toEqual(new Map(kept));
            expect(devices.map(device => device.list)).toEqual(Array(3).fill(devices[0].list));
        }),
        { seed: 17, numRuns: 60 },
    ));
