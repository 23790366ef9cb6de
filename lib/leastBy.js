/** The first item with the least `measure`, or undefined when there are none. */
export function leastBy(items, measure) {
    let least;
    let lowest = Infinity;
    for (const item of items) {
        const value = measure(item);
        if (least === undefined || value < lowest) [least, lowest] = [item, value];
    }
    return least;
}
