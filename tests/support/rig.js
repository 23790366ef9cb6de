/** A Feeds on a clock, a disk and a network of the test's own. It needs no mocks, so it also runs in Hermes. */
import { Feeds } from '../../lib/feeds/Feeds.js';
import { boardSource } from '../../lib/feeds/sources.js';
import { importZip } from './openZip.js';

const settle = () => new Promise(resolve => setImmediate(resolve));

/** `trueTime` is the world's. The device's clock is `error` ahead of it. */
export class ManualClock {
    constructor(trueTime) {
        Object.assign(this, { trueTime, error: 0, timers: new Set() });
    }

    now = () => this.trueTime + this.error;

    uptime = () => this.trueTime;

    after = (ms, action) => {
        const timer = { at: this.trueTime + Math.max(0, ms), action };
        this.timers.add(timer);
        return () => this.timers.delete(timer);
    };

    async advance(ms) {
        const end = this.trueTime + ms;
        for (await settle(); ; await settle()) {
            const [next] = [...this.timers].sort((a, b) => a.at - b.at);
            if (!next || next.at > end) break;
            this.timers.delete(next);
            this.trueTime = next.at;
            next.action();
        }
        this.trueTime = end;
    }
}

function filesOn(disk) {
    function createZipFile() {
        const pieces = [];
        const joined = () => new Uint8Array(pieces.flatMap(piece => [...piece]));
        return { append: piece => pieces.push(piece), import: async () => importZip(joined()), discard() {} };
    }
    return {
        readFile: async name => disk.get(name) ?? null,
        writeFile: async (name, bytes) => void disk.set(name, bytes),
        createZipFile,
    };
}

/**
 * `serve(url, headers)` gives `{ status, bytes, headers }`, or `read` in place of `bytes`, or a promise, or throws.
 * `launch()` starts the app again on the same disk, and `watch(target)` opens a board.
 */
export function createRig({ at, region, serve }) {
    const clock = new ManualClock(at);
    const rig = {
        clock,
        serve,
        regions: [region],
        listed: [region],
        disk: new Map(),
        checks: new Map(),
        lastCorrection: 0,
        requests: [],
        logged: [],
    };

    async function ask(url, { headers: sent } = {}) {
        rig.requests.push({ url, at: clock.trueTime, headers: sent });
        const { status = 200, headers, bytes, read } = await rig.serve(url, sent);
        const all = { date: new Date(clock.trueTime).toUTCString(), ...headers };
        const pieces = [bytes];
        return { status, bytes, header: name => all[name] ?? null, read: read ?? (async () => pieces.pop()) };
    }

    rig.launch = () => {
        clock.timers.clear();
        rig.feeds = new Feeds({
            clock,
            transport: { getWhole: ask, getStream: ask },
            files: filesOn(rig.disk),
            regions: {
                find: id => rig.regions.find(each => each.id === id),
                refresh: async () => Boolean((rig.regions = rig.listed)),
            },
            checks: {
                read: id => rig.checks.get(id),
                note: (id, facts) => rig.checks.set(id, { ...rig.checks.get(id), ...facts }),
            },
            clockMemory: { read: () => rig.lastCorrection, write: ms => (rig.lastCorrection = ms) },
            savedStopsIn: () => [],
            log: (where, error) => rig.logged.push(`${where}: ${error.stack}`),
        });
    };
    rig.watch = (target, options) => {
        const source = boardSource(rig.feeds, { regionId: region.id, ...target }, options);
        return { get: source.get, close: source.subscribe(() => {}) };
    };
    /** The seconds from `since` at which a URL was asked for. */
    rig.asked = (url, since = at) =>
        rig.requests.filter(each => each.url === url && each.at >= since).map(each => (each.at - since) / 1000);

    rig.launch();
    return rig;
}
