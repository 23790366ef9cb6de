/** Remembers `compute(owner, ...keys)` for as long as the object `owner` lives. Keys are strings or numbers. */
export function memoByObject(compute) {
    const owners = new WeakMap();

    return (owner, ...keys) => {
        if (!owners.has(owner)) owners.set(owner, new Map());
        const results = owners.get(owner);
        const key = keys.join('\n');
        if (!results.has(key)) results.set(key, compute(owner, ...keys));
        return results.get(key);
    };
}
