import { defineConfig } from '@playwright/test';

import { launchOptions } from './scripts/browser.js';

export default defineConfig({
    globalSetup: './tests/browser/support/globalSetup.js',
    fullyParallel: true,
    workers: 2,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    // Generous, for slow and busy machines. No test passes or fails by how long it takes.
    timeout: 180_000,
    expect: { timeout: 30_000 },
    use: {
        launchOptions: launchOptions(),
        actionTimeout: 30_000,
        locale: 'en-GB',
        timezoneId: 'UTC',
        viewport: { width: 360, height: 740 },
        serviceWorkers: 'block',
        screenshot: 'only-on-failure',
    },
    projects: [
        { name: 'default', testDir: 'tests/browser', testIgnore: /tests[\\/]browser[\\/]shared[\\/]/ },
        { name: 'shared', testDir: 'tests/browser/shared' },
    ],
});
