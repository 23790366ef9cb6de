import config from '../../playwright.config.js';

export default {
    ...config,
    globalSetup: '../browser/support/globalSetup.js',
    outputDir: '../../test-results',
    projects: [{ name: 'soak', testDir: '.' }],
};
