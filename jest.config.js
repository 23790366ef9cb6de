const ES_MODULE_PACKAGES = [
    '(jest-)?react-native',
    '@react-native',
    '@react-navigation',
    'expo',
    '@expo',
    '@shopify',
    'geolib',
    'react-error-boundary',
];

const shared = {
    modulePathIgnorePatterns: ['<rootDir>/tv/'],
    transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`],
};

const onPlatform = platform => ({
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['<rootDir>/tests/support/nativeMocks.js'],
    testMatch: ['<rootDir>/tests/native/**/*.test.js'],
});

export default {
    projects: [
        { ...shared, displayName: 'unit', testMatch: ['<rootDir>/tests/{unit,node}/**/*.test.js'] },
        { ...shared, displayName: 'shared', testMatch: ['<rootDir>/tests/shared/**/*.test.js'] },
        onPlatform('ios'),
        onPlatform('android'),
        {
            ...onPlatform('ios'),
            displayName: 'tv',
            moduleNameMapper: { '^react-native($|/.*)': '<rootDir>/node_modules/react-native-tvos$1' },
            testMatch: ['<rootDir>/tests/tv/*.test.js'],
        },
    ],
};
