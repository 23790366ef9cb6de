/**
 * Long work is written as a generator that yields between short steps, so that a caller can pause it. A step that
 * yields a promise is resumed with its outcome, so the same work runs on bytes at hand and on bytes that must be awaited.
 */
import { memoByObject } from './memo.js';

const BLOCK = 1 << 15;

const isPromise = value => typeof value?.then === 'function';

/** Calls `work(from, to)` over 0..length in blocks, and yields between them. */
export function* inBlocks(length, work, block = BLOCK) {
    for (let from = 0; from < length; from += block) {
        work(from, Math.min(from + block, length));
        yield;
    }
}

/** Takes every step at once, and returns the result. `onStep` gets what each one yields. */
export function runToEnd(steps, onStep) {
    for (;;) {
        const { done, value } = steps.next();
        if (done) return value;
        onStep?.(value);
    }
}

/** `value`, or what it resolves to. */
export function* awaited(value) {
    return isPromise(value) ? yield value : value;
}

/** As `runToEnd`, for steps that may yield promises. It also waits for a promise from `onStep`. */
export async function runAwaiting(steps, onStep) {
    let step = steps.next();
    while (!step.done) {
        if (isPromise(step.value)) {
            step = await step.value.then(
                value => steps.next(value),
                error => steps.throw(error),
            );
        } else {
            const pause = onStep?.(step.value);
            if (isPromise(pause)) await pause;
            step = steps.next();
        }
    }
    return step.value;
}

/** Makes `stepsFor(owner)` run once for each object, however many callers take its steps, in turn or together. */
export function sharedSteps(stepsFor) {
    const workOn = memoByObject(owner => ({ steps: stepsFor(owner), done: false }));

    return function* (owner) {
        const work = workOn(owner);
        while (!work.done) yield Object.assign(work, work.steps.next()).value;
        return work.value;
    };
}
