/**
 * Stands in for Jest where two engines are compared. `expect` asserts nothing here: it records the value that it is
 * given, and both engines must record the same. Jest itself checks that those values are right.
 */
import { answer } from '../../scripts/hermes/guest.js';

// Engines' sines and logarithms may differ in the last bit.
const DIGITS = 11;
const LONGEST_RECORD = 600;

const tests = [];
const cleanUps = [];
let records = [];

function plain(value, within = []) {
    if (typeof value === 'number' && !Number.isInteger(value)) return `~${+value.toFixed(9).slice(0, DIGITS) + 0}`;
    if (typeof value === 'function' || value === undefined) return typeof value;
    if (typeof value !== 'object' || value === null) return value;
    if (value instanceof Error) return { error: value.name, code: value.code, details: value.details };
    if (within.includes(value)) return 'itself';

    const inner = item => plain(item, [...within, value]);
    if (ArrayBuffer.isView(value) || value[Symbol.iterator]) return [...value].map(inner);
    const fields = Object.entries(value).filter(([name]) => name !== 'timetable');
    return fields.sort(([a], [b]) => (a < b ? -1 : 1)).map(inner);
}

function record(value) {
    const text = JSON.stringify(plain(value));
    let hash = 0;
    for (let i = LONGEST_RECORD; i < text.length; i++) hash = (Math.imul(hash, 31) + text.charCodeAt(i)) | 0;
    records.push(`${text.slice(0, LONGEST_RECORD)} ${hash}`);
}

function outcomeOf(action) {
    try {
        return action();
    } catch (error) {
        return error;
    }
}

const matchers = value =>
    new Proxy(
        {},
        {
            get(_, name) {
                if (['not', 'resolves', 'rejects'].includes(name)) return matchers(value);
                if (value instanceof Promise) return () => value.then(record, record);
                return () => record(name === 'toThrow' ? outcomeOf(value) : value);
            },
        },
    );

function withEach(define) {
    const each = rows => (name, body) =>
        rows.forEach((row, i) => define(`${name} #${i}`, () => body(...(Array.isArray(row) ? row : [row]))));
    return Object.assign(define, { each });
}

globalThis.expect = new Proxy(matchers, { get: () => () => null });
globalThis.describe = withEach((_, body) => body());
globalThis.test = withEach((name, body) => tests.push({ name, body }));
globalThis.afterEach = cleanUp => cleanUps.push(cleanUp);

// Once the test file, which is the next module, has been read.
answer(async () => {
    await null;
    const results = [];
    for (const { name, body } of tests) {
        records = [];
        await body();
        for (const cleanUp of cleanUps) await cleanUp();
        results.push({ name, records });
    }
    return { results, coverage: globalThis.__coverage__ };
});
