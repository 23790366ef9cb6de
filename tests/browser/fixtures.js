/**
 * The browser tests' harness. Each test has its own launcher, which lists only the demo town, so `page.goto('/')` opens
 * the app. The page is a 360x740 phone, in English and UTC. An uncaught error in any page fails the test.
 *
 * `clock` drives the pages and the demo town together. It starts at `test.use({ startAt })` and runs at normal speed.
 *   clock.now()                 the time, in ms
 *   clock.advance(ms, { step }) lives through the time in steps of 1 s, waiting after each for requests to be answered
 *   clock.jumpTo(time)          skips ahead as if the device had slept: each timer that is due fires once
 *   clock.pause(), resume()     pause before comparing exact minutes; no timer, debounce or animation runs meanwhile
 *
 * `launcher`
 *   launcher.url
 *   launcher.setFault(fault, feeds?)   none, timeout, error, empty, freeze or busy; feeds such as ['vehicle-positions']
 *   launcher.stop(), start(settings?)  on the same port; `start({ syncDir })` restarts it with that setting
 *   launcher.addRegion(feeds, fields?) serves feeds from loopback as a listed region: see tests/support/agency.js
 *
 * `newProfile(options?)` opens a page in another browser profile, with the same launcher and clock.
 * `seedStops(page, stops)` and `seedStore(page, name, state)` go before the first `goto`.
 * `expectAccessible(page)` runs axe-core. tests/support/demoTown.js has stops, a position and the true arrival times.
 * `test.use({ serviceWorkers: 'allow' })` lets the offline shell install.
 */
import { test as base, expect } from '@playwright/test';

import { parseRegions } from '../../launcher/regions.js';
import { startLauncher } from '../../launcher/server.js';
import { startAgency } from '../support/agency.js';
import { TestClock } from './support/clock.js';

export { expectAccessible } from './support/accessibility.js';
export { seedStops, seedStore } from './support/storage.js';
export { expect };

function collectErrors(context, errors) {
    context.on('weberror', event => errors.push(event.error().stack));
    // Playwright's clock catches what a timer throws, and logs it from a script with no address.
    context.on('console', message => {
        if (message.type() === 'error' && !message.location().url && /^\w*(Error|Fault):/.test(message.text())) {
            errors.push(message.text());
        }
    });
}

export const test = base.extend({
    // A Tuesday.
    startAt: ['2026-03-10T08:00:00Z', { option: true }],

    clock: ({ startAt }, use) => use(new TestClock(startAt)),

    async launcher({ clock }, use) {
        const agencies = [];
        const settings = { now: clock.now };
        let running = await startLauncher(settings);
        settings.port = running.port;

        async function stop() {
            await running?.close();
            running = null;
        }

        async function start(changes) {
            await stop();
            running = await startLauncher(Object.assign(settings, changes));
            clock.repliesExpected = true;
        }

        function setFault(fault, feeds) {
            running.setDemoFault(fault, feeds);
            clock.repliesExpected = fault !== 'timeout';
        }

        async function addRegion(feeds, fields) {
            agencies.push(await startAgency(feeds, { now: clock.now, ...fields }));
            const list = agencies.map(agency => agency.region);
            await start({ regions: parseRegions(list, 'the test') });
            return agencies.at(-1);
        }

        await use({ url: running.url, stop, start, setFault, addRegion });
        await stop();
        agencies.forEach(agency => agency.close());
    },

    baseURL: ({ launcher }, use) => use(launcher.url),

    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async pageErrors({}, use) {
        const errors = [];
        await use(errors);
        expect(errors, 'uncaught errors in the page').toEqual([]);
    },

    async context({ context, clock, pageErrors }, use) {
        collectErrors(context, pageErrors);
        await clock.attach(context);
        await use(context);
    },

    async newProfile({ browser, launcher, clock, pageErrors }, use) {
        const contexts = [];
        await use(async options => {
            const context = await browser.newContext({ baseURL: launcher.url, ...options });
            contexts.push(context);
            collectErrors(context, pageErrors);
            await clock.attach(context);
            return context.newPage();
        });
        await Promise.all(contexts.map(context => context.close()));
    },
});
