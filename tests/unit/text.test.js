import licences from '../../data/licences.json';
import en from '../../lib/text/en';
import es from '../../lib/text/es';
import { dependencies, devDependencies } from '../../package.json';

const keysOf = (texts, path = '') =>
    typeof texts === 'string' ? [path] : Object.entries(texts).flatMap(([key, text]) => keysOf(text, `${path}.${key}`));

test('Spanish has every text that English has, and no other', () => {
    expect(keysOf(es).sort()).toEqual(keysOf(en).sort());
});

test("About's licences cover the command's libraries, and name none that is gone", () => {
    const listed = Object.values(licences).flat();

    expect(listed).toEqual(expect.arrayContaining(Object.keys(dependencies)));
    expect(Object.keys({ ...dependencies, ...devDependencies })).toEqual(expect.arrayContaining(listed));
});

test('each Spanish text has the same placeholders as the English', () => {
    const placeholdersOf = texts =>
        typeof texts === 'string'
            ? [...new Set(texts.match(/%\{\w+\}/g))].sort()
            : Object.fromEntries(Object.entries(texts).map(([key, text]) => [key, placeholdersOf(text)]));

    expect(placeholdersOf(es)).toEqual(placeholdersOf(en));
});
