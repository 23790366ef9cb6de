/** Pauses by key, on the device's clock. Setting the clock back ends one, since it might then last for years. */
export function createPauses() {
    const pauses = new Map();

    return {
        begin: (key, length) => pauses.set(key, { from: Date.now(), until: Date.now() + length }),
        lift: key => pauses.delete(key),

        /** When the key's pause ends, or 0 when there is none. */
        endOf(key) {
            const { from, until } = pauses.get(key) ?? {};
            return from <= Date.now() && Date.now() < until ? until : 0;
        },
    };
}
