const { defineConfig } = require('@playwright/test');
const which = require('which');

const STATIC_PREVIEW_PORT = 8087;
// Set PREVIEW_URL to use a running `npm run dev` in place of the exported preview in dev/dist.
const PREVIEW_URL = process.env.PREVIEW_URL;

module.exports = defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  // Some states last only seconds, such as a hang or a toast, and a stalled CI machine can miss them.
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL ?? `http://localhost:${STATIC_PREVIEW_PORT}`,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    timezoneId: 'UTC',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: PREVIEW_URL
    ? undefined
    : { command: `sirv dev/dist --quiet --port ${STATIC_PREVIEW_PORT}`, port: STATIC_PREVIEW_PORT },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e', testMatch: '*.spec.js' },
    { name: 'screenshots', testDir: 'scripts', testMatch: 'captureScreenshots.js' },
    { name: 'bench', testDir: 'scripts/bench', testMatch: '*.bench.js', timeout: 900_000 },
  ],
});
