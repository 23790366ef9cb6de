/** Remembers `compute(owner, ...keys)` for as long as the object `owner` lives. Keys are strings or numbers. */
export function memoByObject(compute) {
    const owners = new WeakMap();

    return (owner, ...keys) => {
        let results = owners.get(owner);
        if (!results) owners.set(owner, (results = new Map()));

        const key = keys.length > 1 ? keys.join('\n') : keys[0];
        if (!results.has(key)) results.set(key, compute(owner, ...keys));
        return results.get(key);
    };
}
