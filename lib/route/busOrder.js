/**
 * The buses that run on `branches`, each with its `branch`, `atStop`, and `stopsAway`, which is negative once it is
 * past the user's stop.
 * The order is a ring up the route: the next bus to come, those behind it, then from the far end back.
 */
export function busesInTurn(buses, branches) {
    const byPattern = new Map(branches.map(branch => [branch.pattern.index, branch]));

    return buses
        .filter(bus => byPattern.has(bus.pattern.index))
        .map(bus => {
            const branch = byPattern.get(bus.pattern.index);
            // A bus that stands at a stop already has the one after as its next.
            const atStop = Boolean(bus.standing) && branch.calls.includes(bus.nextStop - 1);
            const call = branch.calls.find(place => place >= bus.nextStop) ?? branch.calls.at(-1);
            return { ...bus, branch, atStop, stopsAway: atStop ? 0 : call - bus.nextStop };
        })
        .sort(
            (a, b) =>
                (a.stopsAway < 0) - (b.stopsAway < 0) ||
                a.stopsAway - b.stopsAway ||
                b.atStop - a.atStop ||
                b.progress - a.progress,
        );
}

/** The bus one step on (`by` 1) or back (-1) from the bus with `key`, or from the user's stop when no bus has it. */
export function stepBus(buses, key, by) {
    const place = buses.findIndex(bus => bus.key === key);
    if (place < 0) return buses.at(by > 0 ? 0 : -1);
    return buses.at((place + by) % buses.length);
}
