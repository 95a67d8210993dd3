const { defineConfig } = require('@playwright/test');

const { getChromiumLaunchOptions } = require('./scripts/lib/chromium');
const { loadEnvironment } = require('./scripts/lib/project');

loadEnvironment();

// Workers inherit the runner's value. It keeps the output of concurrent runs apart.
process.env.E2E_RUN_ID ??= `${Date.now()}-${process.pid}`;

module.exports = defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.js',
  outputDir: `test-results/${process.env.E2E_RUN_ID}`,
  globalSetup: './e2e/support/globalSetup.js',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
  projects: [
    { name: 'e2e', testIgnore: ['**/e2e/screenshots/**', '**/e2e/benchmarks/**'] },
    { name: 'benchmarks', testDir: 'e2e/benchmarks', timeout: 600_000 },
    ...['light', 'dark'].map((colorScheme) => ({
      name: `screenshots-${colorScheme}`,
      testDir: 'e2e/screenshots',
      use: { colorScheme, deviceScaleFactor: 2, network: 'demo' },
    })),
  ],
});
