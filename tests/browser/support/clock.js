import { setTimeout as sleep } from 'node:timers/promises';

// Only a request that a test holds open on purpose takes this long.
const HELD_REQUEST_MS = 5000;

/** Runs in the page. `requestsAnswered()` resolves once the requests sent since it was last called have ended. */
function watchRequests() {
    const sent = [];
    const { send } = XMLHttpRequest.prototype;
    const { fetch } = window;

    XMLHttpRequest.prototype.send = function (body) {
        sent.push(new Promise(resolve => this.addEventListener('loadend', resolve)));
        send.call(this, body);
    };
    window.fetch = (...request) => {
        const reply = fetch(...request);
        sent.push(reply.catch(() => {}));
        return reply;
    };
    window.requestsAnswered = () => Promise.all(sent.splice(0)).then(() => {});
}

/** One clock for the demo town and every browser profile of a test. */
export class TestClock {
    #contexts = [];
    #paused = false;
    #time;
    #setAt;

    /** While false, `advance` does not wait for replies, because none will come. */
    repliesExpected = true;

    constructor(time) {
        this.#set(new Date(time).getTime());
    }

    #set(time) {
        this.#time = time;
        this.#setAt = performance.now();
    }

    #pages = () => this.#contexts.flatMap(context => context.pages());

    #onEvery = action => Promise.all(this.#contexts.map(context => action(context.clock)));

    async #hold(clock) {
        // `pauseAt` refuses a time that has passed, so the time is fixed first.
        await clock.setFixedTime(this.#time);
        await clock.pauseAt(this.#time);
        await clock.setSystemTime(this.#time);
    }

    async #awaitReplies() {
        // A page that is navigating has no requests left to wait for.
        const answered = this.#pages().map(page => page.evaluate(() => window.requestsAnswered?.()).catch(() => {}));
        if (!this.repliesExpected) return;
        await Promise.race([Promise.all(answered), sleep(HELD_REQUEST_MS, null, { ref: false })]);
    }

    async #move(ms, action) {
        this.#set(this.#time + ms);
        await this.#onEvery(action);
        await this.#awaitReplies();
    }

    async #whilePaused(action) {
        const wasPaused = this.#paused;
        await this.pause();
        await this.#awaitReplies();
        await action();
        if (!wasPaused) await this.resume();
    }

    now = () => this.#time + (this.#paused ? 0 : Math.round(performance.now() - this.#setAt));

    async attach(context) {
        await context.addInitScript(watchRequests);
        await context.clock.install({ time: this.now() });
        if (this.#paused) await this.#hold(context.clock);

        this.#contexts.push(context);
        context.once('close', () => (this.#contexts = this.#contexts.filter(other => other !== context)));
    }

    async pause() {
        if (this.#paused) return;
        this.#set(this.now());
        this.#paused = true;
        await this.#onEvery(clock => this.#hold(clock));
    }

    async resume() {
        await this.#onEvery(clock => clock.resume());
        this.#set(this.now());
        this.#paused = false;
    }

    advance(ms, { step = 1000 } = {}) {
        return this.#whilePaused(async () => {
            for (let left = ms; left > 0; left -= step) {
                const part = Math.min(step, left);
                await this.#move(part, clock => clock.runFor(part));
            }
        });
    }

    jumpTo(time) {
        return this.#whilePaused(() => {
            const ms = new Date(time).getTime() - this.#time;
            if (ms < 0) throw new RangeError(`The clock is past ${new Date(time).toISOString()} already`);
            // Playwright cuts a longer `fastForward` to 32 bits.
            return this.#move(ms, clock => clock.pauseAt(this.#time));
        });
    }
}
