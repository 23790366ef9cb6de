const CREATED_AT = '2020-01-01T00:00:00.000Z';

/** Gives a stored store its state before the app first starts. Later changes survive a reload. */
export function seedStore(pageOrContext, name, state, version = 1) {
    return pageOrContext.addInitScript(
        ([key, text]) => {
            if (location.protocol === 'http:' && localStorage.getItem(key) === null) localStorage.setItem(key, text);
        },
        [`bus-board/${name}`, JSON.stringify({ version, state })],
    );
}

/** Saves stops, such as those of tests/support/demoTown.js. Their ids are `stop-1`, `stop-2` and so on. */
export function seedStops(pageOrContext, stops) {
    const complete = (stop, order) => ({
        id: `stop-${order + 1}`,
        customName: null,
        code: null,
        order,
        createdAt: CREATED_AT,
        updatedAt: CREATED_AT,
        ...stop,
    });
    return seedStore(pageOrContext, 'saved-stops', { stops: stops.map(complete), tombstones: [], retiredIds: [] });
}
