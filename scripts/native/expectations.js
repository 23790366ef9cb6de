import assert from 'node:assert/strict';

export const assertSameSet = (actual, expected, what) =>
    assert.deepEqual({ [what]: [...new Set(actual)].sort() }, { [what]: [...expected].sort() });

export function assertHolds(names, { present = [], absent = [] }, what) {
    for (const name of present) assert.ok(names.includes(name), `${what} lacks ${name}`);
    for (const name of absent) assert.ok(!names.includes(name), `${what} must not have ${name}`);
}
