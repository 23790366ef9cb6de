import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const PURE_MODULES = ['lib/**/*.js'];
const IMPURE_MODULES = ['lib/state/**', 'lib/device/**'];
const PLATFORM_PACKAGES = ['react', 'react-*', '@react-*/*', 'expo', 'expo-*', '@expo/*', 'zustand', 'axios', 'node:*'];
const IMPORT_ORDER = { groups: ['builtin', 'external', 'parent', 'sibling'], 'newlines-between': 'ignore' };
const TYPED_ARRAY = '/^(Big)?(Int|Uint|Float)\\d+(Clamped)?Array$/';
const EMPTY_IN_HERMES = 'In Hermes, a typed array made from an iterator is empty. Use `new Int32Array([...items])`.';
// A folder of lib/ may import only from itself and the rows above it. lib's own files and lib/text come before them all.
const LAYERS = [
    ['timetable', 'demo'],
    ['realtime', 'map'],
    ['arrivals', 'stops', 'freshness'],
    ['board'],
    ['wall', 'route', 'glance', 'sync'],
    ['feeds'],
    ['device'],
    ['state'],
];
const notBelow = (folder, row) => [
    ...LAYERS.slice(row)
        .flat()
        .filter(other => other !== folder)
        .map(other => `./lib/${other}`),
    './components',
    './launcher',
];
const LAYER_ZONES = [
    { target: ['./lib/*.js', './lib/text/*.js'], from: notBelow(null, 0) },
    ...LAYERS.flatMap((folders, row) =>
        folders.map(folder => ({ target: `./lib/${folder}`, from: notBelow(folder, row) })),
    ),
];
const READS_CLOCK = 'Pure modules take `now` as an argument.';

export default [
    { ignores: ['dist/', 'android/', 'ios/', 'tv/', '.expo/', 'test-results/', 'data/zoneRules.js'] },
    ...expo,
    {
        rules: {
            eqeqeq: ['error', 'always', { null: 'ignore' }],
            'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
            'no-unused-vars': ['error', { ignoreRestSiblings: true }],
            'prefer-const': 'error',
            'react-hooks/exhaustive-deps': 'error',
            'import/order': ['error', IMPORT_ORDER],
            // These parse every imported package, and misread CommonJS ones.
            'import/namespace': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
        },
    },
    {
        files: ['{bench,bin,launcher,plugins,scripts,targets,tests}/**', '*.config.*'],
        languageOptions: { globals: globals.node },
    },
    { files: ['tests/**'], ignores: ['tests/browser/**'], languageOptions: { globals: globals.jest } },
    // Playwright's fixtures call a function named `use`.
    { files: ['tests/browser/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
    { files: ['lib/text/*.js'], rules: { 'max-lines': 'off' } },
    {
        files: PURE_MODULES,
        ignores: IMPURE_MODULES,
        rules: {
            'no-restricted-imports': ['error', { patterns: PLATFORM_PACKAGES }],
            'no-restricted-globals': ['error', 'setTimeout', 'setInterval', 'performance', 'fetch', 'window', 'Intl'],
            'no-restricted-syntax': [
                'error',
                {
                    selector: `MemberExpression[object.name=${TYPED_ARRAY}][property.name='from']`,
                    message: EMPTY_IN_HERMES,
                },
                {
                    selector: `NewExpression[callee.name=${TYPED_ARRAY}] > CallExpression[callee.property.name=/^(keys|values|entries)$/]`,
                    message: EMPTY_IN_HERMES,
                },
                { selector: "MemberExpression[object.name='Date'][property.name='now']", message: READS_CLOCK },
                { selector: "NewExpression[callee.name='Date'][arguments.length=0]", message: READS_CLOCK },
                { selector: "CallExpression[callee.name='dayjs'][arguments.length=0]", message: READS_CLOCK },
            ],
        },
    },
    { files: ['lib/**'], rules: { 'import/no-restricted-paths': ['error', { zones: LAYER_ZONES }] } },
];
