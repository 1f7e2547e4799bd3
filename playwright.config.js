const { defineConfig } = require('@playwright/test');

const { CHROMIUM_LAUNCH_OPTIONS } = require('./dev/testing/chromium');

module.exports = defineConfig({
  timeout: 180_000,
  expect: { timeout: 30_000 },
  workers: 2,
  reporter: 'list',
  globalSetup: './dev/testing/preview.js',
  use: {
    baseURL: process.env.PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 30_000,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    screenshot: 'only-on-failure',
  },
  // Tests tagged @system need root or further servers.
  projects: [
    { name: 'e2e', testDir: 'client/e2e', grepInvert: /@system/ },
    { name: 'system', testDir: 'client/e2e', grep: /@system/, workers: 1 },
    { name: 'screenshots', testDir: 'dev/screenshots' },
  ],
});
