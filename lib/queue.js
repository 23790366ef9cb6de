/** Returns a function that runs tasks one after another, and gives each one's outcome. A failure holds up no later task. */
export function createQueue() {
    let last = Promise.resolve();

    return function inTurn(task) {
        const outcome = last.then(task);
        last = outcome.catch(() => {});
        return outcome;
    };
}
