import { Fault } from '../Fault.js';
import { BoardClock } from './BoardClock.js';
import { RegionFeeds } from './RegionFeeds.js';
import { Requests } from './Requests.js';

/**
 * Every region's feeds. It is given all that it needs of the outside:
 * - `transport`: `{ getWhole, getStream }`, as lib/device/transport.js.
 * - `files`: `{ readFile, writeFile, createZipFile }`.
 * - `clock`: `{ now(), uptime(), after(ms, action) }`. `uptime` never jumps, and `after` returns the function that cancels.
 * - `regions`: `{ find(id), refresh() }`. `refresh` resolves to whether the list could be had.
 * - `checks`: `{ read(id), note(id, facts) }`, and `clockMemory`: `{ read(), write(ms) }`, which outlast the app.
 * - `savedStopsIn(id)`, and `log(where, error)` for what is no Fault.
 */
export class Feeds {
    constructor(given) {
        const { transport, clock, clockMemory, regions } = given;

        async function listedRegion(id) {
            const listed = regions.find(id) || (await regions.refresh());
            if (!regions.find(id)) throw listed ? new Fault('regionNotListed', { id }) : new Fault('unreachable');
            return regions.find(id);
        }

        this.clock = clock;
        this.boardClock = new BoardClock(clock, clockMemory);
        this.services = {
            ...given,
            listedRegion,
            boardClock: this.boardClock,
            requests: new Requests(transport, clock),
        };
        this.regions = new Map();
        this.listeners = new Set();
        this.visible = true;
        this.connected = true;
        /** From when the device reports no network, until it reports one or a poll gets through. */
        this.offline = false;
    }

    of(regionId) {
        if (!this.regions.has(regionId)) this.regions.set(regionId, new RegionFeeds(regionId, this.services, this));
        return this.regions.get(regionId);
    }

    /** Calls back on every change to any region's state. Returns a function that stops. */
    subscribe = listener => {
        this.listeners.add(listener);
        return () => void this.listeners.delete(listener);
    };

    notify() {
        [...this.listeners].forEach(listener => listener());
    }

    setVisible(visible) {
        this.visible = visible;
        this.regions.forEach(region => (visible ? region.onReturn() : region.wakeIn(0)));
        this.notify();
    }

    setConnected(connected) {
        if (connected === this.connected) return;
        this.connected = connected;
        this.offline = !connected;
        if (connected) this.regions.forEach(region => region.onReconnect());
        this.notify();
    }
}
