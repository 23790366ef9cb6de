/** Remembers `compute(owner, ...rest)` for as long as the object `owner` lives. `rest` must follow from `owner`. */
export function memoByObject(compute) {
    const results = new WeakMap();

    return (owner, ...rest) => {
        if (!results.has(owner)) results.set(owner, compute(owner, ...rest));
        return results.get(owner);
    };
}
